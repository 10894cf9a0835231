import { type Bounds, markersFor, orderedPitches } from '@caravan/rules';
import type { ClusterQuery, Page, Pitch, PitchMarkers } from '@caravan/schema';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { failureOf } from '@/api/http';
import { useHeldValue } from '@/hooks/useHeldValue';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useOnline } from '@/hooks/useOnline';
import { useHeldPitches, useLatest } from '@/hooks/usePitchCache';
import { searchApi } from '@/store/community/searchApi';
import { useByValue } from './useByValue';
import { usePagesAhead } from './usePagesAhead';
import type { PitchQuery } from './usePitchQuery';
import { type ListedPitch, useSavedPitches } from './useSavedPitches';

const retryEveryMs = 15_000;
const wholeWorld = { west: -180, south: -90, east: 180, north: 90 };
const none: ListedPitch[] = [];

/** A rating that changes between two pages can bring a pitch twice. */
function useListed(pages: Page<Pitch>[] | undefined) {
  const items = pages?.flatMap((page) => page.items) ?? none;
  return useLatest([...new Map(items.map((pitch) => [pitch.id, pitch])).values()]);
}

/** A map under the list keeps its markers, and catches up when it shows again. */
function useUnlessCovered(query: ClusterQuery | null, isCovered: boolean) {
  const wanted = useByValue(query);
  return useHeldValue(wanted, isCovered && wanted !== null);
}

/** The list and the markers: from the server, or by the same rules from what the device holds. */
export function usePitchResults(
  { search, scope, filters, savedOnly }: Omit<PitchQuery, 'changeChoice'>,
  mapBounds: Bounds | undefined,
  isMapCovered: boolean,
) {
  const online = useOnline();
  // It outlasts the next request, so that filters answer at once while the server stays away.
  const [isUnreachable, setUnreachable] = useState(false);
  const found = searchApi.useFoundPitchesInfiniteQuery(
    search && online && !savedOnly ? search : skipToken,
  );
  const failure = found.isError ? failureOf(found.error) : undefined;
  const isOutage = failure !== undefined && (failure.status ?? 500) >= 500;
  if (!found.isFetching && isOutage !== isUnreachable) setUnreachable(isOutage);
  const canRetry = online && !found.isUninitialized;
  const retry = useLatestCallback(() => void (canRetry && found.refetch()));
  useFocusEffect(() => {
    if (!isUnreachable) return undefined;
    const timer = setInterval(retry, retryEveryMs);
    return () => clearInterval(timer);
  });

  const isOffline = !online || isUnreachable;
  const isLocal = isOffline || savedOnly;
  const saved = useSavedPitches(savedOnly);
  const cached = useHeldPitches(isOffline && !savedOnly);
  const atHand = savedOnly ? saved : cached;

  const refusal = failure && !isLocal ? failure.message : undefined;
  // The previous answer stays up until the next is there.
  const listed = useListed(refusal !== undefined || savedOnly ? undefined : found.data?.pages);
  const pitches: ListedPitch[] = useMemo(
    () => (atHand && search ? orderedPitches(atHand, search) : listed),
    [atHand, search, listed],
  );
  usePagesAhead(isLocal ? none : listed);

  const onMap = useUnlessCovered(mapBounds ? { ...filters, ...mapBounds } : null, isMapCovered);
  const { data: served } = searchApi.usePitchMarkersQuery(onMap && !isLocal ? onMap : skipToken, {
    selectFromResult: ({ data }) => ({ data }),
  });
  const pins = useLatest(served?.pitches ?? none);
  const markers: PitchMarkers | undefined =
    atHand && onMap ? markersFor(atHand, onMap) : served && { ...served, pitches: pins };

  const hasMore = !isLocal && found.hasNextPage;
  const toCount = hasMore && (scope?.bounds ?? (filters.via && wholeWorld));
  const { counted } = searchApi.usePitchMarkersQuery(
    toCount ? { ...filters, ...toCount } : skipToken,
    {
      selectFromResult: ({ currentData }) => ({ counted: currentData }),
    },
  );
  const isCurrent = isLocal
    ? atHand !== undefined
    : found.currentData !== undefined || refusal !== undefined;
  const loadMore = useLatestCallback(
    () => void (hasMore && !found.isFetching && found.fetchNextPage()),
  );

  return {
    pitches,
    markers,
    /** Whether `pitches` answers the present query, rather than the one before. */
    isCurrent: isCurrent && search !== null,
    /** How many there are over all pages, where that is known. */
    tally: hasMore ? counted : { total: pitches.length },
    isOffline,
    refusal,
    /** Everything that the device holds, while offline. */
    cached,
    hasSaved: (saved?.length ?? 0) > 0,
    hasMore,
    isLoadingMore: found.isFetchingNextPage,
    loadMore,
    retry: canRetry ? retry : undefined,
  };
}
