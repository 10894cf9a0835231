import { nothingWorkedOut, unknownFacts, type Entity, type Pitch } from '@caravan/schema';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { usePitchCache } from '@/hooks/usePitchCache';
import { useRecords } from '@/hooks/useRecords';
import type { PitchCache } from '@/services/storage/pitchCache';
import { copySavedPitches } from '@/store/community/pitchCopies';

/** Only the name and place are known of one that was saved elsewhere and is not loaded yet. */
export type ListedPitch = Pitch & { isOutline?: true };

function outlineOf({ pitchId, name, lat, lon }: Entity<'savedPitch'>): ListedPitch {
  return {
    ...nothingWorkedOut,
    id: pitchId,
    name,
    lat,
    lon,
    isOutline: true,
    creatorId: null,
    source: 'community',
    type: 'campsite',
    description: '',
    facts: unknownFacts,
    photoKeys: [],
    avgRating: 0,
    reviewCount: 0,
    topTip: null,
    hidden: false,
  };
}

/** Keeps the saved pitches on the device, and gives them while they are `wanted`. */
export function useSavedPitches(wanted: boolean): ListedPitch[] | undefined {
  const saved = useRecords('savedPitch');
  const online = useOnline();
  const ids = useMemo(() => saved.map(({ pitchId }) => pitchId), [saved]);

  useEffect(() => {
    const copying = new AbortController();
    // It is tried again with the next change or connection.
    copySavedPitches(ids, copying.signal).catch(() => undefined);
    return () => copying.abort();
  }, [ids, online]);

  const find = useCallback((cache: PitchCache) => cache.find(ids), [ids]);
  const found = usePitchCache(wanted ? find : undefined);
  // Removing one bookmark reads the rest again; the list stays up meanwhile.
  const [held, setHeld] = useState(found);
  if (found !== undefined && found !== held) setHeld(found);
  return useMemo(
    () =>
      held === undefined
        ? undefined
        : saved.map((one) => held?.get(one.pitchId)?.row ?? outlineOf(one)),
    [held, saved],
  );
}
