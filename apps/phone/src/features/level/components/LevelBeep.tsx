import { beepGapMs, levelSteps, type LevelStep, type Tilt } from '@caravan/rules';
import { useEffect, useState } from 'react';
import { Choice } from '@/components/Choice';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { openBeeper } from '@/services/device/beeper.service';

/** Short against the quickest beep, so that a change of pace is heard at once. */
const CHECK_MS = 30;

interface Props {
  /** Null while the phone is not lying flat. */
  tilt: Tilt | null;
  isInView: boolean;
}

/** Beeps faster as one step nears level, for an owner who is outside while the phone lies inside. */
export function LevelBeep({ tilt, isInView }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<LevelStep | 'off'>('off');
  const isOn = step !== 'off' && isInView;
  const gapMs = useLatestCallback(() =>
    tilt && step !== 'off' ? beepGapMs(tilt, step) : Infinity,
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

  return (
    <Choice
      label={t('level.beep.label')}
      hint={step === 'off' ? undefined : t('level.beep.hint')}
      options={(['off', ...levelSteps] as const).map((value) => ({
        value,
        label: t(`level.beep.${value}`),
      }))}
      value={step}
      onChange={setStep}
    />
  );
}
