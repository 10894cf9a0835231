import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { paced } from '@/components/dial/paced';
import type { SunPlan } from './useSunPlan';

/** The time on the slider: every frame of it in `drawn` for the dial, and paced for the words. */
export function useShownTime({ day, path, targetMinute }: SunPlan) {
  const drawn = useSharedValue(targetMinute);
  const [written] = useState(() => paced(targetMinute));
  const first = path[0]?.minute ?? 0;
  const last = path.at(-1)?.minute ?? 0;
  const time = useMemo(
    () => ({
      drawn,
      written,
      first,
      last,
      show: (minute: number) => {
        const inDaylight = Math.min(last, Math.max(first, minute));
        drawn.set(inDaylight);
        written.set(inDaylight);
      },
    }),
    [drawn, written, first, last],
  );

  // A new fix shifts the day by seconds, which must not move the slider from where the user left it.
  const question = `${day.date} ${Math.round(targetMinute)}`;
  const answered = useRef<string>(undefined);
  useEffect(() => {
    time.show(answered.current === question ? time.drawn.get() : targetMinute);
    answered.current = question;
  }, [time, question, targetMinute]);
  return time;
}

export type ShownTime = ReturnType<typeof useShownTime>;
