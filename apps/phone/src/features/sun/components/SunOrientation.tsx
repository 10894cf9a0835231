import { betterWayIn, sunModes } from '@caravan/rules';
import type { Caravan, Position } from '@caravan/schema';
import { memo, useDeferredValue } from 'react';
import { Choice } from '@/components/Choice';
import { DialScreen } from '@/components/dial/DialScreen';
import { Headline } from '@/components/dial/Headline';
import { TurnInstruction } from '@/components/dial/TurnInstruction';
import { useCompass } from '@/components/dial/useCompass';
import { useTranslation } from '@/hooks/useTranslation';
import { useShownTime } from '../hooks/useShownTime';
import { useSunChoices } from '../hooks/useSunChoices';
import { useSunPlan } from '../hooks/useSunPlan';
import { DayButton } from './DayButton';
import { DayCard } from './DayCard';
import { SkyNotes } from './SkyNotes';
import { SunDial } from './SunDial';
import { SunFigures } from './SunFigures';
import { SunOptions } from './SunOptions';

interface Props {
  position: Position;
  caravan: Caravan | undefined;
}

export const SunOrientation = memo(function SunOrientation({ position, caravan }: Props) {
  const { t } = useTranslation();
  const choices = useSunChoices(position, caravan);
  // A control shows its new setting first; the drawing and the figures follow together.
  const shown = useDeferredValue(choices);
  const plan = useSunPlan(position, shown);
  const compass = useCompass(position, plan.targetDeg);
  const time = useShownTime(plan);
  const isDark = plan.events.kind === 'polarNight';
  const whyNoTarget = isDark ? 'polarNight' : 'flatPanel';
  const verdictAt = (deg: number) =>
    t(`sun.verdict.${betterWayIn(plan.mode, plan.worthAt(deg), plan.worthAt(deg + 180))}`);

  return (
    <DialScreen
      reversible
      title={t('sun.title')}
      actions={<DayButton date={choices.date} onChange={choices.setDate} />}
      position={position}
      compass={compass}
      choice={
        <Choice
          hideLabel
          label={t('sun.mode')}
          options={sunModes.map((value) => ({ value, label: t(`sun.modes.${value}`) }))}
          value={choices.mode}
          onChange={choices.setMode}
        />
      }
      headline={
        plan.targetDeg === null ? (
          <Headline words={t(`sun.${whyNoTarget}.title`)} detail={t(`sun.${whyNoTarget}.detail`)} />
        ) : (
          <TurnInstruction
            compass={compass}
            targetDeg={plan.targetDeg}
            hint={t('sun.hint')}
            heldHint={verdictAt}
          />
        )
      }
      dial={(size) => <SunDial {...{ size, compass, plan, time, caravan }} choices={shown} />}
    >
      {!isDark && <DayCard plan={plan} compass={compass} time={time} />}
      <SkyNotes plan={plan} choices={shown} />
      <SunFigures plan={plan} />
      <SunOptions choices={choices} />
    </DialScreen>
  );
});
