import { recordTypes, type Entity, type RecordType } from '@caravan/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalRecord } from '../services/storage/local-records';

export type Tables = { [Type in RecordType]: Record<string, Entity<Type>> };

interface RecordsState {
  /** A mirror of the live records in `LocalRecords`, for screens. */
  tables: Tables;
  /** Home's records load first, and the rest behind it. */
  allLoaded: boolean;
  unreadable: number;
  saveFailing: boolean;
}

const initialState: RecordsState = {
  tables: Object.fromEntries(recordTypes.map((type) => [type, {}])) as Tables,
  allLoaded: false,
  unreadable: 0,
  saveFailing: false,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<LocalRecord[]>) {
      for (const { type, id, updatedAt, data } of payload) {
        const table: Record<string, object> = state.tables[type];
        if (data) table[id] = { ...data, id, updatedAt };
        else Reflect.deleteProperty(table, id);
      }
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
