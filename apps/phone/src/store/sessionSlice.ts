import type { User } from '@caravan/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn' | 'storageFailed';
  user: User | null;
  /** While signing in again: the user whose token has ended, and whose data is still here. */
  lapsedUser?: User | undefined;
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
    profileChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    /** Takes the screens away while the device is being cleared. */
    sessionClosing(state) {
      state.phase = 'starting';
    },
    /** Also empties every other slice. */
    sessionEnded: (_state, { payload }: PayloadAction<User | undefined>): SessionState => ({
      phase: 'signedOut',
      user: null,
      lapsedUser: payload,
    }),
    storageFailed: (): SessionState => ({ phase: 'storageFailed', user: null }),
  },
});

export const { sessionBegan, profileChanged, sessionClosing, sessionEnded, storageFailed } =
  sessionSlice.actions;
