import { useEffect, useState } from 'react';
import { type PitchCache, pitchCache } from '@/services/storage/pitchCache';

/**
 * What `read` finds in the pitches on the device, kept current. Undefined until it has answered,
 * and null if the device cannot be read. Pass a stable function, or none to read nothing.
 */
export function usePitchCache<Value>(
  read: ((cache: PitchCache) => Promise<Value>) | undefined,
): Value | null | undefined {
  const [answer, setAnswer] = useState<{ to: typeof read; value: Value | null }>();
  useEffect(() => {
    if (!read) return;
    const cache = pitchCache();
    let isWanted = true;
    const refresh = () =>
      void read(cache)
        .catch(() => null)
        .then((value) => isWanted && setAnswer({ to: read, value }));
    refresh();
    const unsubscribe = cache.subscribe(refresh);
    return () => {
      isWanted = false;
      unsubscribe();
    };
  }, [read]);
  return answer?.to === read ? answer?.value : undefined;
}
