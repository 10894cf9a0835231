import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useInForeground } from '@/hooks/useInForeground';

/** The sun moves an eighth of a degree in this time. */
const REFRESH_MS = 30_000;

export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  const inForeground = useInForeground();
  useFocusEffect(
    useCallback(() => {
      if (!inForeground) return;
      const refresh = () => setNow(new Date());
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, [inForeground]),
  );
  return now;
}
