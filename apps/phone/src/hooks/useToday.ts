import { useEffect, useState } from 'react';
import { calendarDay } from '@/services/device/calendar';
import { useInForeground } from './useInForeground';

/** Today as YYYY-MM-DD, kept right past midnight and after days in the background. */
export function useToday(): string {
  const [today, setToday] = useState(() => calendarDay());
  const inForeground = useInForeground();
  useEffect(() => {
    if (!inForeground) return;
    const refresh = () => setToday(calendarDay());
    refresh();
    const timer = setInterval(refresh, 60_000);
    return () => clearInterval(timer);
  }, [inForeground]);
  return today;
}
