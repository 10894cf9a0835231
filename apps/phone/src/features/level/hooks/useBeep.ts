import { beepGapMs, type LevelStep } from '@caravan/rules';
import { useEffect, useState } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { openBeeper } from '@/services/device/beeper.service';
import type { Level } from './useLevel';

/** Short against the quickest beep, so that a change of pace is heard at once. */
const CHECK_MS = 30;

/** Beeps faster as one step nears level, for an owner who is outside while the phone lies inside. */
export function useBeep({ phone, written, isInView }: Level) {
  const [step, setStep] = useState<LevelStep | 'off'>('off');
  const isOn = step !== 'off' && isInView;
  const gapMs = useLatestCallback(() =>
    phone === 'flat' && step !== 'off' ? beepGapMs(written.latest(), step) : Infinity,
  );

  useEffect(() => {
    if (!isOn) return;
    const beeper = openBeeper();
    let beepedAt = 0;
    const timer = setInterval(() => {
      if (Date.now() - beepedAt < gapMs()) return;
      beepedAt = Date.now();
      beeper.beep();
    }, CHECK_MS);
    return () => {
      clearInterval(timer);
      beeper.close();
    };
  }, [isOn, gapMs]);

  return [step, setStep] as const;
}
