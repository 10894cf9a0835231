import { recordTypes, type Entity, type RecordType } from '@caravan/schema';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalRecord } from '@/services/storage/localRecords';
import { withChanges, type Table } from './recordTable';

export type Tables = { [Type in RecordType]: Table<Entity<Type>> };

interface RecordsState {
  /** A mirror of the live records in `LocalRecords`, for screens. */
  tables: Tables;
  /** Home's records load first, and the rest behind it. */
  allLoaded: boolean;
  unreadable: number;
  saveFailing: boolean;
}

const initialState: RecordsState = {
  tables: Object.fromEntries(recordTypes.map((type) => [type, []])) as Record<RecordType, never[]>,
  allLoaded: false,
  unreadable: 0,
  saveFailing: false,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<LocalRecord[]>) {
      const before = original(state);
      const changed = [...new Set(payload.map(({ type }) => type))].map((type) => {
        const changes = payload.filter((record) => record.type === type);
        return [type, withChanges(before.tables[type], changes)] as const;
      });
      return { ...before, tables: { ...before.tables, ...Object.fromEntries(changed) } };
    },
    allRecordsLoaded(state, { payload }: PayloadAction<{ unreadable: number }>) {
      state.allLoaded = true;
      state.unreadable = payload.unreadable;
    },
    saveHealthChanged(state, { payload }: PayloadAction<boolean>) {
      state.saveFailing = payload;
    },
  },
});

export const { recordsChanged, allRecordsLoaded, saveHealthChanged } = recordsSlice.actions;
