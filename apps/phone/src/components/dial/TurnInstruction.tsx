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
  /** What to say instead about a heading that is held. */
  heldHint?: (headingDeg: number) => string;
}

export function TurnInstruction({ compass, targetDeg, hint, heldHint }: Props) {
  const { t } = useTranslation();
  const { headingDeg, onTarget, sensor, tilted, disturbed, held } = usePaced(
    compass.reading,
    (reading) => reading,
  );
  useEffect(() => {
    if (onTarget) hapticTick();
  }, [onTarget]);

  const best = wholeBearing(targetDeg);
  if (sensor === 'waiting') {
    const point = t(`dial.points.${compassPointOf(best)}`);
    return <Headline words={t('dial.aimFor', { deg: best, point })} detail={t('dial.waiting')} />;
  }
  if (sensor === 'live' && tilted && !held) {
    return <Headline tone="warning" words={t('dial.holdFlat')} detail={t('dial.holdFlatWhy')} />;
  }

  const turn = turnBetween(headingDeg, best);
  const advice =
    sensor === 'missing' ? t('dial.noCompass') : disturbed ? t('dial.disturbed') : hint;
  const how = held && heldHint ? heldHint(headingDeg) : advice;
  return (
    <Headline
      tone={onTarget ? 'good' : 'text'}
      words={
        onTarget
          ? t('dial.onTarget')
          : t(turn < 0 ? 'dial.turnLeft' : 'dial.turnRight', { deg: Math.abs(turn) })
      }
      detail={`${t('dial.nowAndBest', { now: headingDeg, best })}\n${how}`}
    />
  );
}
