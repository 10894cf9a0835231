// Takes what the server says about pitches into the store, and onto the device.
import { pitchSchema, type KeptPitch, type Pitch, type PitchDetail } from '@caravan/schema';
import type { ZodObject, ZodType } from 'zod';
import type { AppThunk } from '..';
import { pitchCache, pitchPageSchema } from '@/services/storage/pitchCache';
import { blocksKnown, copiesServed, type Copies } from './pitchesSlice';
import { followMerges } from './savedPitches';

/** Rejects if the device has no room. */
export const storeCopies =
  ({ rows, pages }: Copies, browsedAt: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // While signing out, the account's store is being emptied.
    if (getState().session.phase !== 'signedIn') return;
    dispatch(copiesServed({ rows, pages }));
    await pitchCache.rows.write(
      Object.entries(rows).map(([id, pitch]) => [id, { pitch, browsedAt }]),
    );
    await pitchCache.pages.write(Object.entries(pages));
  };

/** Leaves out what belongs elsewhere, such as a row's distance in one search. */
function partOf<Part extends object>(
  whole: NoInfer<Part>,
  { shape }: ZodObject & ZodType<Part>,
): Part {
  return Object.fromEntries(Object.entries(whole).filter(([name]) => name in shape)) as Part;
}

const rowsOf = (pitches: readonly Pitch[]) =>
  Object.fromEntries(pitches.map((pitch) => [pitch.id, partOf(pitch, pitchSchema)]));

/** Those that were asked for and did not come are gone. One that repeats another is not listed. */
export function copiesOf(kept: readonly KeptPitch[], askedIds: readonly string[] = []): Copies {
  const gone = Object.fromEntries(askedIds.map((id) => [id, null]));
  return {
    rows: {
      ...gone,
      ...rowsOf(kept.map(({ pitch }) => (pitch.mergedInto ? { ...pitch, hidden: true } : pitch))),
    },
    pages: Object.fromEntries(
      kept.map(({ pitch, ...lists }) => [
        pitch.id,
        partOf({ ...pitch, ...lists }, pitchPageSchema),
      ]),
    ),
  };
}

/** A copy that does not fit costs the user nothing while they are online. */
export const noteCopies =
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
  noteCopies({ rows: rowsOf(items), pages: {} });

/** For the reply to an edit, which leaves reviews and tips as they were. */
export const noteDetail =
  (pitch: PitchDetail): AppThunk =>
  (dispatch, getState) => {
    const none = pitch.reviewCount === 0 ? { reviews: [], tips: [] } : undefined;
    const lists = getState().pitches.pages[pitch.id] ?? none;
    dispatch(
      lists
        ? noteCopies(copiesOf([{ pitch, reviews: lists.reviews, tips: lists.tips }]))
        : noteRows({ items: [pitch] }),
    );
  };

export const noteBlocks =
  (userIds: string[]): AppThunk =>
  (dispatch) => {
    dispatch(blocksKnown(userIds));
    pitchCache.blocks.write([['authors', userIds]]).catch(() => undefined);
  };
