import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { paced } from '@/components/dial/paced';
import type { SunPlan } from '../sunPlan';

/** The time on the slider: every frame of it in `drawn` for the dial, and paced for the words. */
export function useShownTime({ path, firstShownMinute }: SunPlan) {
  const drawn = useSharedValue(firstShownMinute);
  const [written] = useState(() => paced(firstShownMinute));
  const first = path[0]?.minute ?? 0;
  const last = path.at(-1)?.minute ?? 0;
  // Kept apart from what is drawn, which a short day cuts off at its sunset.
  const wanted = useRef(firstShownMinute);
  const show = (minute: number) => {
    const inDaylight = Math.min(last, Math.max(first, minute));
    drawn.set(inDaylight);
    written.set(inDaylight);
  };

  // Rounded, so that a new fix, which shifts noon by a moment, leaves the slider where it is.
  const start = Math.round(firstShownMinute);
  useEffect(() => {
    wanted.current = start;
  }, [start]);
  useEffect(() => show(wanted.current));

  return {
    drawn,
    written,
    first,
    last,
    show: (minute: number) => {
      wanted.current = minute;
      show(minute);
    },
  };
}

export type ShownTime = ReturnType<typeof useShownTime>;
