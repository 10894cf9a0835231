import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useInForeground } from '@/hooks/useInForeground';

/** The sun moves an eighth of a degree in this time. */
const REFRESH_MS = 30_000;
/** Spares a screen that has just opened a second render. */
const STILL_NOW_MS = 10_000;

export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  const inForeground = useInForeground();
  useFocusEffect(
    useCallback(() => {
      if (!inForeground) return;
      const refresh = () => {
        const fresh = new Date();
        setNow((shown) => (Math.abs(+fresh - +shown) < STILL_NOW_MS ? shown : fresh));
      };
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, [inForeground]),
  );
  return now;
}
