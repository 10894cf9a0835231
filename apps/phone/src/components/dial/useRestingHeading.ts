import { turnBetween } from '@caravan/rules';
import { startTransition, useEffect, useState } from 'react';
import type { Compass } from './compass';

const REST_MS = 300;
/** A hand that holds still wavers by this much. */
const WAVER_DEG = 4;

/** The heading once a turn has stopped, for what nobody reads in mid-turn. */
export function useRestingHeading({ reading }: Compass): number {
  const [restingDeg, setResting] = useState(() => reading.get().headingDeg);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let sinceDeg = reading.get().headingDeg;
    const rest = () => {
      timer = undefined;
      startTransition(() => setResting(reading.get().headingDeg));
    };
    const wait = () => {
      const { headingDeg } = reading.get();
      if (timer !== undefined && Math.abs(turnBetween(sinceDeg, headingDeg)) <= WAVER_DEG) return;
      clearTimeout(timer);
      sinceDeg = headingDeg;
      timer = setTimeout(rest, REST_MS);
    };
    rest();
    const unsubscribe = reading.subscribe(wait);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [reading]);
  return restingDeg;
}
