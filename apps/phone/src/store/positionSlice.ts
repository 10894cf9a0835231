import type { Position } from '@caravan/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PositionProblem, PositionReading } from '@/services/device/position.types';

export interface KnownPosition {
  position: Position;
  source: 'device' | 'manual';
  /** Of a device's fix. */
  accuracyM?: number;
  /** Epoch milliseconds. */
  at: number;
}

interface PositionState {
  known: KnownPosition | null;
  isLocating: boolean;
  /** Why the device's last answer held no position. */
  problem: PositionProblem | null;
}

const initialState: PositionState = { known: null, isLocating: false, problem: null };

/** A fix is kept in memory only, so that a new start never takes the last campsite for this one. */
export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    locatingBegan(state) {
      state.isLocating = true;
    },
    deviceAnswered(
      state,
      { payload }: PayloadAction<{ reading: PositionReading; askedAt: number }>,
    ) {
      const { reading, askedAt } = payload;
      state.isLocating = false;
      state.problem = 'problem' in reading ? reading.problem : null;
      // A place that was picked while the device was still looking is the later word.
      if ('position' in reading && (state.known?.at ?? 0) <= askedAt)
        state.known = { ...reading, source: 'device', at: askedAt };
    },
    positionChosen(state, { payload }: PayloadAction<Omit<KnownPosition, 'source'>>) {
      state.known = { ...payload, source: 'manual' };
    },
    positionExpired(state) {
      state.known = null;
    },
  },
});

export const { locatingBegan, deviceAnswered, positionChosen, positionExpired } =
  positionSlice.actions;
