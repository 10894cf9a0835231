import { headingOfWay, judgeWays } from '@caravan/rules';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { DialScreen } from '@/components/dial/DialScreen';
import { SkylineButton } from '@/components/dial/SkylineButton';
import { useCompass } from '@/components/dial/useCompass';
import { byPitch, usePitchPreference } from '@/components/dial/usePitchPreference';
import type { Place } from '@/components/dial/usePlace';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useTranslation } from '@/hooks/useTranslation';
import { useShownTime } from '../hooks/useShownTime';
import { useSunChoices } from '../hooks/useSunChoices';
import { useSunPlan } from '../hooks/useSunPlan';
import { useSunWords } from '../hooks/useSunWords';
import type { Dates } from '../sunPlan';
import { DatesButton } from './DatesButton';
import { DayCard } from './DayCard';
import { HoldButton } from './HoldButton';
import { skyNoteOf } from './skyNote';
import { SunDial } from './SunDial';
import { SunFigures } from './SunFigures';
import { SunHeadline } from './SunHeadline';
import { WishRow } from './WishRow';

const heldSchema = byPitch(z.number());
const heights = { card: 128, note: 68 };
const STEP_DEG = 5;

interface Props {
  place: Place;
  dates: Dates | undefined;
  onDates: (dates: Dates | undefined) => void;
  action?: ReactNode;
}

export function SunOrientation({ place, dates, onDates, action }: Props) {
  const { t } = useTranslation();
  const words = useSunWords();
  const { position } = place;
  const { caravan } = useActiveCaravan();
  const choices = useSunChoices(caravan);
  const { plan, today } = useSunPlan(position, dates, choices);
  const time = useShownTime(plan);

  const [pitchDeg, setPitchDeg] = usePitchPreference('pitchHeadings', heldSchema, position);
  const heldDeg = plan.isPortable ? null : (pitchDeg ?? null);
  const verdict =
    heldDeg === null || plan.targetDeg === null ? null : judgeWays(plan.parking, heldDeg);
  const targetDeg =
    verdict && heldDeg !== null ? headingOfWay(heldDeg, verdict.way) : plan.targetDeg;
  const compass = useCompass(position, { targetDeg, heldDeg });
  const hold = () => setPitchDeg(compass.shownDeg() ?? pitchDeg);
  const onTurned = heldDeg === null ? undefined : hold;

  const skyNote = skyNoteOf(plan);
  const note = place.warning ?? (skyNote && t(`sun.notes.${skyNote}`));

  return (
    <DialScreen
      title={t('sun.title')}
      subtitle={`${place.name} · ${words.dates(plan.question, today)}`}
      actions={
        <>
          {action}
          <DatesButton dates={dates} today={today} onChange={onDates} />
        </>
      }
      position={position}
      compass={compass}
      stepDeg={STEP_DEG}
      onTurned={onTurned}
      choice={<WishRow choices={choices} />}
      headline={<SunHeadline plan={plan} compass={compass} heldDeg={heldDeg} verdict={verdict} />}
      dial={(size) => (
        <SunDial
          {...{ size, compass, plan, time, caravan, targetDeg, onTurned }}
          isToday={plan.stay.day.date === today}
        />
      )}
      detailsHeight={heights.card + (note ? heights.note : 0)}
      buttons={
        <>
          <SkylineButton position={position} />
          {!plan.isPortable && (
            <HoldButton
              compass={compass}
              isHeld={heldDeg !== null}
              onHold={hold}
              onRelease={() => setPitchDeg(undefined)}
            />
          )}
        </>
      }
    >
      {plan.path.length > 0 && (
        <DayCard plan={plan} compass={compass} time={time} heldDeg={heldDeg} verdict={verdict} />
      )}
      {note && <Banner tone={place.warning ? 'warning' : 'accent'} message={note} />}
      <SunFigures plan={plan} />
    </DialScreen>
  );
}
