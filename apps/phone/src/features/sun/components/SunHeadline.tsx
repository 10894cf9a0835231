import {
  bearingOfSide,
  compassPointOf,
  headingOfWay,
  lengthOf,
  wholeBearing,
  type Verdict,
} from '@caravan/rules';
import type { Compass } from '@/components/dial/compass';
import { Headline } from '@/components/dial/Headline';
import { TurnInstruction } from '@/components/dial/TurnInstruction';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useSunWords } from '../hooks/useSunWords';
import type { SunPlan } from '../sunPlan';

/** Which way to stand on a pitch that runs in a known direction, and what that is worth. */
function WayIn({ plan, pitchDeg, verdict }: { plan: SunPlan; pitchDeg: number; verdict: Verdict }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useSunWords();
  const { question, parking, isMoment } = plan;
  const { way, lengthwise } = verdict;
  const headingDeg = headingOfWay(pitchDeg, way);
  const isAcross = way === 'acrossLeft' || way === 'acrossRight';
  const door = t(`sun.door.${compassPointOf(bearingOfSide(headingDeg, question.doorSide))}`);
  const hours = words.hoursIn;
  const shadeMinutes = parking.worthAt(headingDeg);

  const worth = t(`sun.verdict.worth.${isMoment ? 'moment' : question.mode}`, {
    worth: words.worth(plan, headingDeg),
    hours: hours(shadeMinutes),
    wanted: hours(lengthOf(question.hours)),
    time: format.clock(question.hours.fromMinute),
  });
  const hint = isAcross
    ? `${t(`sun.verdict.${way}`)} ${t(`sun.verdict.ifNarrow.${lengthwise}`)}`
    : question.mode === 'shade' && question.sunAtBreakfast
      ? t('sun.verdict.breakfast', { hours: hours(parking.scoreAt(headingDeg) - shadeMinutes) })
      : t(`sun.verdict.drawbar.${lengthwise}`);
  return (
    <Headline
      words={t(`sun.verdict.title.${isAcross ? 'across' : lengthwise}`)}
      detail={`${door} · ${worth}`}
      hint={hint}
    />
  );
}

interface Props {
  plan: SunPlan;
  compass: Compass;
  heldDeg: number | null;
  verdict: Verdict | null;
}

export function SunHeadline({ plan, compass, heldDeg, verdict }: Props) {
  const { t } = useTranslation();
  const words = useSunWords();
  const { question, parking, portable } = plan;
  const { best } = parking;

  if (verdict && heldDeg !== null)
    return <WayIn plan={plan} pitchDeg={heldDeg} verdict={verdict} />;
  if (portable && !portable.isFlat) {
    return (
      <TurnInstruction
        compass={compass}
        targetDeg={portable.facingDeg}
        detail={t(`sun.portable.${portable.isForRest ? 'restOfDay' : 'wholeDay'}`, {
          deg: wholeBearing(portable.facingDeg),
          point: t(`dial.points.${compassPointOf(portable.facingDeg)}`),
          tilt: Math.round(portable.tiltDeg),
        })}
        hint={t('sun.portable.hint')}
      />
    );
  }
  if (typeof best === 'number') {
    const enough = parking.scoreAt(best) - parking.noticeable;
    return (
      <TurnInstruction
        compass={compass}
        targetDeg={best}
        hint={t('sun.hint')}
        gainsLittle={plan.isMoment ? undefined : (deg) => parking.scoreAt(deg) > enough}
      />
    );
  }

  const panelReasons = {
    none: 'noPanel',
    roof: 'roofPanel',
    portable: portable ? 'layFlat' : 'noDirectSun',
  } as const;
  const { mode, panelSide } = question;
  const hasPanelReason = mode === 'solar' && best === 'anyWay' && panelSide in panelReasons;
  const reason = hasPanelReason ? panelReasons[panelSide as keyof typeof panelReasons] : best;
  return (
    <Headline
      words={t(`sun.noHeading.${reason}.title`, { hours: words.hours(question.hours) })}
      detail={t(`sun.noHeading.${reason}.detail`)}
    />
  );
}
