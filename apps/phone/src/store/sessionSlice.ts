import type { User } from '@caravan/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn' | 'storageFailed';
  user: User | null;
}

const initialState: SessionState = { phase: 'starting', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionBegan: (_state, { payload }: PayloadAction<User>): SessionState => ({
      phase: 'signedIn',
      user: payload,
    }),
    /** Also empties every other slice. */
    sessionEnded: (): SessionState => ({ phase: 'signedOut', user: null }),
    storageFailed: (): SessionState => ({ phase: 'storageFailed', user: null }),
  },
});

export const { sessionBegan, sessionEnded, storageFailed } = sessionSlice.actions;
