import type { Pitch, PitchPin, VoteTally } from '@caravan/schema';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { PitchPage } from '@/services/storage/pitchCache';

export interface Copies {
  /** Null once the server no longer has the pitch. */
  rows: Record<string, Pitch | null>;
  pages: Record<string, PitchPage>;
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

/** What has not changed keeps its identity, so that nothing is drawn again for it. */
function renewed<Value>(known: Record<string, Value>, fresh: Record<string, Value>) {
  const changed = Object.entries(fresh)
    .map(([id, value]) => [id, copyWithStructuralSharing(known[id], value)] as const)
    .filter(([id, value]) => value !== known[id]);
  return changed.length > 0 ? { ...known, ...Object.fromEntries(changed) } : known;
}

const initialState: Copies & { blockedIds: string[] } = { rows: {}, pages: {}, blockedIds: [] };

/** The one copy of each pitch, which list, map, Saved and the pitch's page all read. */
export const pitchesSlice = createSlice({
  name: 'pitches',
  initialState,
  reducers: {
    copiesServed(state, { payload }: PayloadAction<Copies>) {
      const { rows, pages } = original(state) ?? initialState;
      state.rows = renewed(rows, payload.rows);
      state.pages = renewed(pages, payload.pages);
    },
    /** What is in memory is never older than what is on the device. */
    copiesRead(state, { payload }: PayloadAction<Partial<Copies>>) {
      const { rows, pages } = original(state) ?? initialState;
      state.rows = renewed(rows, withoutKeys(payload.rows, Object.keys(rows)));
      state.pages = renewed(pages, withoutKeys(payload.pages, Object.keys(pages)));
    },
    copiesDropped(state, { payload }: PayloadAction<string[]>) {
      const { rows, pages } = original(state) ?? initialState;
      state.rows = withoutKeys(rows, payload);
      state.pages = withoutKeys(pages, payload);
    },
    pinsServed({ rows }, { payload }: PayloadAction<PitchPin[]>) {
      for (const pin of payload) Object.assign(rows[pin.id] ?? {}, pin);
    },
    voteCast({ pages }, { payload }: PayloadAction<Vote>) {
      castVote(pages[payload.pitchId]?.[payload.on] ?? [], payload);
    },
    blocksKnown(state, { payload }: PayloadAction<string[]>) {
      state.blockedIds = copyWithStructuralSharing(original(state)?.blockedIds, payload);
    },
  },
});

function withoutKeys<Value>(values: Record<string, Value> = {}, ids: readonly string[]) {
  const unwanted = new Set(ids);
  return Object.fromEntries(Object.entries(values).filter(([id]) => !unwanted.has(id)));
}

export const { copiesServed, copiesRead, copiesDropped, pinsServed, voteCast, blocksKnown } =
  pitchesSlice.actions;
