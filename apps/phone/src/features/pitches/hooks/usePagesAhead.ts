import type { Pitch } from '@caravan/schema';
import { useEffect } from 'react';
import { deviceApi } from '@/store/community/deviceApi';
import { useByValue } from './useByValue';

const firstRows = 5;
/** A list that is still being typed or filtered is not worth a request. */
const restMs = 400;

/** Loads the pages of a list's first pitches, so that they open whole, even if the signal has gone. */
export function usePagesAhead(pitches: readonly Pitch[]): void {
  const prefetch = deviceApi.usePrefetch('pagesAhead');
  const ids = useByValue(pitches.slice(0, firstRows).map(({ id }) => id));
  useEffect(() => {
    if (ids.length === 0) return undefined;
    const timer = setTimeout(() => void prefetch(ids), restMs);
    return () => clearTimeout(timer);
  }, [ids, prefetch]);
}
