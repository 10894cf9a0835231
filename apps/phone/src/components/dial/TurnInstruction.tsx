import { compassPointOf, turnBetween, wholeBearing } from '@caravan/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hapticTick } from '../../services/device/haptics.service';
import type { Compass } from './compass';
import { Headline } from './Headline';
import { usePaced } from './paced';

interface Props {
  compass: Compass;
  targetDeg: number;
  /** How to hold the phone. */
  hint: string;
}

export function TurnInstruction({ compass, targetDeg, hint }: Props) {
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
  const remark =
    (sensor === 'missing' && 'noCompass') || (held && 'held') || (disturbed && 'disturbed');
  const how = remark ? t(`dial.${remark}`) : hint;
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
