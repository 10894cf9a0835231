// Takes what the server says about pitches into the store, and onto the device.
import { pitchSchema, type KeptPitch, type Pitch, type PitchDetail } from '@caravan/schema';
import type { ZodObject, ZodType } from 'zod';
import type { AppThunk } from '..';
import { pitchCache, pitchPageSchema, trimPitchCache } from '@/services/storage/pitchCache';
import { blocksKnown, copiesDropped, copiesServed, type Copies } from './pitchesSlice';
import { followMerges, selectSavedIds } from './savedPitches';

/** Rejects if the device has no room. */
export const storeCopies =
  ({ rows, pages }: Copies, browsedAt: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // While signing out, the account's store is being emptied.
    if (getState().session.phase !== 'signedIn') return;
    dispatch(copiesServed({ rows, pages }));
    await pitchCache.rows.write(rows.map(([id, pitch]) => [id, { pitch, browsedAt }]));
    await pitchCache.pages.write(pages);
  };

/** Leaves out what belongs elsewhere, such as a row's distance in one search. */
function partOf<Part extends object>(
  whole: NoInfer<Part>,
  { shape }: ZodObject & ZodType<Part>,
): Part {
  return Object.fromEntries(Object.entries(whole).filter(([name]) => name in shape)) as Part;
}

const rowOf = (pitch: Pitch) => [pitch.id, partOf(pitch, pitchSchema)] as const;

/** Those that were asked for and did not come are gone. One that repeats another is not listed. */
export function copiesOf(kept: readonly KeptPitch[], askedIds: readonly string[] = []): Copies {
  const gone = askedIds.filter((id) => !kept.some(({ pitch }) => pitch.id === id));
  const rows = kept.map(({ pitch }) =>
    rowOf(pitch.mergedInto ? { ...pitch, hidden: true } : pitch),
  );
  return {
    rows: [...rows, ...gone.map((id) => [id, null] as const)],
    pages: kept.map((one) => [one.pitch.id, partOf({ ...one.pitch, ...one }, pitchPageSchema)]),
  };
}

/** A copy that does not fit costs the user nothing while they are online. */
const noteCopies =
  (copies: Copies): AppThunk =>
  (dispatch) =>
    void dispatch(storeCopies(copies, Date.now())).catch(() => undefined);

export const notePages =
  ({ items }: { items: readonly KeptPitch[] }, askedIds: readonly string[]): AppThunk =>
  (dispatch) => {
    dispatch(noteCopies(copiesOf(items, askedIds)));
    dispatch(followMerges(items));
  };

export const noteRows = ({ items }: { items: readonly Pitch[] }): AppThunk =>
  noteCopies({ rows: items.map(rowOf), pages: [] });

/** For the reply to an edit, which leaves reviews and tips as they were. */
export const noteDetail =
  (pitch: PitchDetail): AppThunk =>
  (dispatch, getState) => {
    const none = pitch.reviewCount === 0 ? { reviews: [], tips: [] } : undefined;
    const lists = getState().pitches.pages[pitch.id] ?? none;
    if (!lists) return dispatch(noteRows({ items: [pitch] }));
    dispatch(noteCopies(copiesOf([{ pitch, reviews: lists.reviews, tips: lists.tips }])));
  };

export const noteBlocks =
  (userIds: string[]): AppThunk =>
  (dispatch) => {
    dispatch(blocksKnown(userIds));
    pitchCache.blocks.write([['authors', userIds]]).catch(() => undefined);
  };

export const trimCopies = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(copiesDropped(await trimPitchCache(selectSavedIds(getState()))));
};
