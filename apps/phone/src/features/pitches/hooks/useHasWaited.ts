import { useEffect, useState } from 'react';

/** Turns true once `isWaiting` has held for so long, and stays true. */
export function useHasWaited(ms: number, isWaiting: boolean): boolean {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(setWaited, ms, true);
    return () => clearTimeout(timer);
  }, [ms, isWaiting]);
  return hasWaited;
}
