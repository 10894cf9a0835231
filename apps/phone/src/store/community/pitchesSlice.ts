import type { Pitch, PitchPin, VoteTally } from '@caravan/schema';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing as shared } from '@reduxjs/toolkit/query';
import type { PitchPage } from '@/services/storage/pitchCache';

/** By pitch id. A row is null once the server no longer has the pitch. */
export interface Copies<Row = Pitch | null> {
  rows: (readonly [string, Row])[];
  pages: (readonly [string, PitchPage])[];
}

export interface Vote {
  pitchId: string;
  on: 'reviews' | 'tips';
  id: string;
  helpful: boolean;
}

export function castVote(items: (VoteTally & { id: string })[], { id, helpful }: Vote): void {
  const voted = items.find((item) => item.id === id);
  if (!voted || voted.votedHelpful === helpful) return;
  voted.votedHelpful = helpful;
  voted.helpfulCount += helpful ? 1 : -1;
}

const initialState = {
  rows: {} as Record<string, Pitch | null>,
  pages: {} as Record<string, PitchPage>,
  blockedIds: [] as string[],
};

/** The one copy of each pitch, which list, map, Saved and the pitch's page all read. */
export const pitchesSlice = createSlice({
  name: 'pitches',
  initialState,
  reducers: {
    /** What has not changed keeps its identity, so that nothing is drawn again for it. */
    copiesServed(state, { payload }: PayloadAction<Copies>) {
      const { rows, pages } = original(state);
      for (const [id, row] of payload.rows) state.rows[id] = shared(rows[id], row);
      for (const [id, page] of payload.pages) state.pages[id] = shared(pages[id], page);
    },
    /** What is in memory is never older than what is on the device. */
    copiesRead({ rows, pages }, { payload }: PayloadAction<Copies<{ pitch: Pitch | null }>>) {
      for (const [id, { pitch }] of payload.rows) if (!(id in rows)) rows[id] = pitch;
      for (const [id, page] of payload.pages) pages[id] ??= page;
    },
    copiesDropped({ rows, pages }, { payload }: PayloadAction<string[]>) {
      for (const id of payload)
        for (const copies of [rows, pages]) Reflect.deleteProperty(copies, id);
    },
    pinsServed({ rows }, { payload }: PayloadAction<PitchPin[]>) {
      for (const pin of payload) Object.assign(rows[pin.id] ?? {}, pin);
    },
    voteCast({ pages }, { payload }: PayloadAction<Vote>) {
      castVote(pages[payload.pitchId]?.[payload.on] ?? [], payload);
    },
    blocksKnown(state, { payload }: PayloadAction<string[]>) {
      state.blockedIds = shared(original(state).blockedIds, payload);
    },
  },
});

export const { copiesServed, copiesRead, copiesDropped, pinsServed, voteCast, blocksKnown } =
  pitchesSlice.actions;
