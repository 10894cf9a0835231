import type { Page, Pitch, PitchDetail } from '@caravan/schema';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { PagedQuery } from '@/components/QueryStates';
import { usePitchCache } from '@/hooks/usePitchCache';
import type { PitchCache } from '@/services/storage/pitchCache';

/** On a weak signal, the copy serves better than a long wait. */
const patienceMs = 2500;

/** A pitch that was only ever listed. What a list does not say is left empty. */
function detailOf(row: Pitch): PitchDetail {
  return {
    ...row,
    creatorName: null,
    osmId: null,
    mergedInto: null,
    histogram: [],
    tipCount: row.topTip === null ? 0 : 1,
    myReview: null,
    canEdit: false,
    editableFacts: [],
    removablePhotoKeys: [],
    createdAt: '',
    updatedAt: '',
  };
}

/** The device's copy of a pitch, for as long as a query has failed or is slow to give anything. */
export function usePitchCopy(pitchId: string, query: { currentData?: unknown; error?: unknown }) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), patienceMs);
    return () => clearTimeout(timer);
  }, []);

  const isWanted = query.currentData === undefined && (isSlow || query.error !== undefined);
  const find = useCallback((cache: PitchCache) => cache.find([pitchId]), [pitchId]);
  const found = usePitchCache(isWanted ? find : undefined);
  return useMemo(() => {
    const entry = found?.get(pitchId);
    return {
      pitch: entry && (entry.kept?.pitch ?? detailOf(entry.row)),
      kept: entry?.kept,
      isReading: isWanted && found === undefined,
    };
  }, [found, pitchId, isWanted]);
}

/** A paged query with copied items in place of the answer that did not come. */
export function withCopied<Item>(
  query: PagedQuery<Item>,
  items: Item[] | undefined,
): PagedQuery<Item> {
  if (!items?.length) return query;
  const page: Page<Item> = { items, nextCursor: null };
  return { ...query, currentData: { pages: [page] }, error: undefined, hasNextPage: false };
}
