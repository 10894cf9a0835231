import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/api/http';
import type { LocalRecord } from '@/services/storage/localRecords';

interface SyncStatus {
  /** The device has once read the whole account, so a missing caravan is really missing. */
  hasPulled: boolean;
  /** The user chose to go on without that. */
  isWaitSkipped: boolean;
  /** A round has ended since the start. */
  hasTried: boolean;
  /** Why the last round failed. A 401 means that the sign-in has ended. */
  failure: Failure | null;
  waiting: number;
  refused: LocalRecord[];
}

const initialState: SyncStatus = {
  hasPulled: false,
  isWaitSkipped: false,
  hasTried: false,
  failure: null,
  waiting: 0,
  refused: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncStatus>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { syncChanged } = syncSlice.actions;
