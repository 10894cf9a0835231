import { foldText, matcherFor, searchPitches } from '@caravan/rules';
import { searchLimits, type Position } from '@caravan/schema';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useHeldPitches } from '@/hooks/usePitchCache';
import { useRecords } from '@/hooks/useRecords';
import { searchApi } from '@/store/community/searchApi';

export interface PitchChoice extends Position {
  id: string;
  name: string;
  isSaved?: boolean;
}

/** Saved pitches first, then the nearest: from the server, or else from those on the device. */
export function usePitchChoices(q: string, position: Position | null) {
  const saved = useRecords('savedPitch');
  const search = useMemo(
    () => (q || position ? { q, lat: position?.lat, lon: position?.lon } : undefined),
    [q, position],
  );
  const { currentData, isFetching, isError } = searchApi.useFoundPitchesInfiniteQuery(
    search ?? skipToken,
  );
  const cached = useHeldPitches(currentData === undefined);

  const choices = useMemo((): PitchChoice[] => {
    const matches = matcherFor(q);
    const own = saved
      .filter(({ name }) => q === '' || matches(foldText(name)))
      .map((pitch) => ({ ...pitch, id: pitch.pitchId, isSaved: true }));
    const found =
      currentData?.pages[0]?.items ?? (search ? searchPitches(cached ?? [], search) : []);
    const others = found
      .slice(0, searchLimits.pageSize)
      .filter(({ id }) => !own.some((one) => one.id === id));
    return [...own, ...others];
  }, [q, saved, currentData, search, cached]);
  return { choices, isFetching, isOffline: isError };
}
