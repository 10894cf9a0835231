import { compassPointOf, turnBetween, wholeBearing } from '@caravan/rules';
import { useEffect } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { hapticTick } from '@/services/device/haptics.service';
import type { Compass } from './compass';
import { Headline } from './Headline';
import { usePaced } from './paced';

interface Props {
  compass: Compass;
  targetDeg: number;
  /** How to hold the phone. */
  hint: string;
  /** In place of the two bearings. */
  detail?: string;
  /** Whether turning from this heading to the target is hardly worth it. */
  gainsLittle?: (headingDeg: number) => boolean;
}

export function TurnInstruction({ compass, targetDeg, hint, detail, gainsLittle }: Props) {
  const { t } = useTranslation();
  const { headingDeg, onTarget, sensor, tilted, disturbed } = usePaced(
    compass.reading,
    (reading) => reading,
  );
  useEffect(() => {
    if (onTarget) hapticTick();
  }, [onTarget]);

  const best = wholeBearing(targetDeg);
  if (sensor === 'waiting') {
    const point = t(`dial.points.${compassPointOf(best)}`);
    return (
      <Headline
        words={t('dial.aimFor', { deg: best, point })}
        detail={detail ?? t('dial.waiting')}
        warning={disturbed ? t('dial.figureEight') : undefined}
      />
    );
  }
  if (sensor === 'live' && tilted) {
    return <Headline tone="warning" words={t('dial.holdFlat')} detail={t('dial.holdFlatWhy')} />;
  }

  const turn = turnBetween(headingDeg, best);
  const instruction = t(turn < 0 ? 'dial.turnLeft' : 'dial.turnRight', { deg: Math.abs(turn) });
  const isEnough = !onTarget && gainsLittle?.(headingDeg);
  return (
    <Headline
      tone={onTarget ? 'good' : 'text'}
      words={onTarget ? t('dial.onTarget') : isEnough ? t('dial.goodEnough') : instruction}
      detail={
        isEnough
          ? t('dial.gainsLittle', { best })
          : (detail ?? t('dial.nowAndBest', { now: headingDeg, best }))
      }
      hint={sensor === 'missing' ? t('dial.noCompass') : hint}
      warning={disturbed ? t('dial.figureEight') : undefined}
    />
  );
}
