// How screens read the one copy of each pitch.
import type { Pitch, PitchPin } from '@caravan/schema';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import type { PitchPage } from '@/services/storage/pitchCache';
import { useAppSelector, type RootState } from '@/store';
import { deviceApi, readOnce } from '@/store/community/deviceApi';
import { pitchApi } from '@/store/community/pitchApi';
import { useOnline } from './useOnline';

/** All that is known of a pitch. With only its row, the rest is undefined, which is not "none". */
export type KnownPitch = Pitch & Partial<PitchPage>;

const selectRows = (state: RootState) => state.pitches.rows;
const selectBlocked = (state: RootState) => state.pitches.blockedIds;

const isBlocked = (authorId: string | null, blockedIds: readonly string[]) =>
  authorId !== null && blockedIds.includes(authorId);

/** The same object for as long as nothing changes, so that a row is not drawn again. */
const withoutTip = weakMapMemoize((row: Pitch): Pitch => ({ ...row, topTip: null }));

const shown = (row: Pitch, blockedIds: readonly string[]) =>
  isBlocked(row.topTipAuthorId, blockedIds) ? withoutTip(row) : row;

/** These rows or pins as last heard of from anywhere, without those that are gone. */
export function useLatest<Item extends PitchPin>(items: readonly Item[]): (Item | Pitch)[] {
  const selectLatest = createSelector([selectRows, selectBlocked], (rows, blockedIds) =>
    items.flatMap<Item | Pitch>((item) => {
      const row = rows[item.id];
      return row === null ? [] : row ? shown(row, blockedIds) : item;
    }),
  );
  return useAppSelector(selectLatest, shallowEqual);
}

const selectHeld = createSelector([selectRows, selectBlocked], (rows, blockedIds) =>
  Object.values(rows).flatMap((row) => (row ? shown(row, blockedIds) : [])),
);

/** Every pitch on the device. Undefined until they are read, and while they are not wanted. */
export function useHeldPitches(isWanted: boolean): Pitch[] | undefined {
  const { isSuccess, isError } = deviceApi.useHeldPitchesQuery(undefined, {
    ...readOnce,
    skip: !isWanted,
  });
  const isRead = isWanted && (isSuccess || isError);
  return useAppSelector((state) => (isRead ? selectHeld(state) : undefined));
}

const selectKnown = createSelector(
  [
    (state: RootState, id: string) => state.pitches.rows[id],
    (state: RootState, id: string) => state.pitches.pages[id],
    selectBlocked,
  ],
  (row, page, blockedIds): KnownPitch | null | undefined => {
    const byOthers = ({ authorId }: { authorId: string | null }) =>
      !isBlocked(authorId, blockedIds);
    const rest = page && {
      ...page,
      reviews: page.reviews.filter(byOthers),
      tips: page.tips.filter(byOthers),
    };
    return row && { ...shown(row, blockedIds), ...rest };
  },
);

/** A pitch at once as far as it is known, then from the device and the server. Null if it is gone. */
export function usePitch(id: string | undefined) {
  const pitch = useAppSelector((state) => (id === undefined ? id : selectKnown(state, id)));
  const { isFetching: isReading } = deviceApi.useHeldPitchesQuery(
    id === undefined || pitch?.reviews ? skipToken : [id],
    readOnce,
  );
  const online = useOnline();
  const { error, isFetching, refetch } = pitchApi.usePitchPageQuery(id ?? skipToken, {
    skip: !online && Boolean(pitch),
  });
  return { pitch, query: { error, isFetching: isFetching || isReading, refetch } };
}
