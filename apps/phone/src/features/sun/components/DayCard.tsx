import { headingOfWay, joinedOverMidnight, ways, type Spell, type Verdict } from '@caravan/rules';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Compass } from '@/components/dial/compass';
import { usePaced } from '@/components/dial/paced';
import { useRestingHeading } from '@/components/dial/useRestingHeading';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { ShownTime } from '../hooks/useShownTime';
import type { SunPlan } from '../sunPlan';
import { DayBar } from './DayBar';
import { TimeSlider } from './TimeSlider';

interface LiveProps {
  plan: SunPlan;
  compass: Compass;
  time: ShownTime;
}

function LiveBar({ plan, compass, time }: LiveProps) {
  const { t } = useTranslation();
  const headingDeg = usePaced(compass.reading, (reading) => reading.headingDeg);
  return (
    <DayBar
      testID="worth-thisWay"
      plan={plan}
      time={time}
      label={t(plan.isPortable ? 'sun.onThePitch' : 'sun.ways.thisWay')}
      headingDeg={headingDeg}
      depthIn={plan.sunToAvoid}
    />
  );
}

function ShadeTimes({ plan, compass }: Omit<LiveProps, 'time'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const headingDeg = useRestingHeading(compass);
  const spells = joinedOverMidnight(plan.parking.spellsAt(headingDeg));
  const { steps } = plan.stay;
  const sets = plan.events.kind === 'normal';
  const wordsFor = ({ fromMinute, toMinute }: Spell) => {
    const [from, to] = [format.clock(fromMinute), format.clock(toMinute)];
    const fromStart = fromMinute === steps[0]?.fromMinute;
    const toEnd = toMinute === steps.at(-1)?.toMinute;
    if (fromStart && toEnd) return t('sun.spell.allDay');
    if (fromStart && sets) return t('sun.spell.until', { to });
    return t(toEnd && sets ? 'sun.spell.from' : 'sun.spell.between', { from, to });
  };
  return (
    <AppText testID="shade-times" variant="caption" tone="muted">
      {t(`sun.shadeOn.${plan.sunToAvoid ? 'depth' : plan.question.mode}`, {
        time: format.clock(plan.question.hours.fromMinute),
        spells: spells.map(wordsFor).join(', ') || t('sun.spell.none'),
      })}
    </AppText>
  );
}

interface Props extends LiveProps {
  heldDeg: number | null;
  verdict: Verdict | null;
}

/** The day at the phone's heading and at the best one or, for a held heading, at a pitch's four ways. */
export function DayCard({ plan, compass, time, heldDeg, verdict }: Props) {
  const { t } = useTranslation();
  const { best } = plan.parking;
  const bestFirst = verdict ? [verdict.way, ...ways.filter((way) => way !== verdict.way)] : ways;
  return (
    <Card style={styles.card}>
      <TimeSlider time={time} day={plan.stay.day}>
        {heldDeg === null ? (
          <>
            <LiveBar plan={plan} compass={compass} time={time} />
            {typeof best === 'number' && (
              <DayBar
                isBest
                testID="worth-best"
                plan={plan}
                time={time}
                label={t('sun.bestHeading')}
                headingDeg={best}
                depthIn={plan.sunToAvoid}
              />
            )}
          </>
        ) : (
          bestFirst.map((way) => (
            <DayBar
              key={way}
              testID={`worth-${way}`}
              plan={plan}
              time={time}
              label={t(`sun.ways.${way}`)}
              headingDeg={headingOfWay(heldDeg, way)}
              isBest={way === verdict?.way}
            />
          ))
        )}
      </TimeSlider>
      {heldDeg === null && <ShadeTimes plan={plan} compass={compass} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.sm, paddingHorizontal: space.md },
});
