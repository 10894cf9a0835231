import { betterWayIn, type ShadeSpell, type WayIn } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { isTurnedByHand, type Compass } from '@/components/dial/compass';
import { usePaced } from '@/components/dial/paced';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';
import type { ShownTime } from '../hooks/useShownTime';
import type { SunPlan } from '../hooks/useSunPlan';
import { TimeSlider } from './TimeSlider';

interface Props {
  plan: SunPlan;
  compass: Compass;
  time: ShownTime;
}

const useHeading = ({ reading }: Compass) => usePaced(reading, ({ headingDeg }) => headingDeg);

function Worth({ plan, compass }: Omit<Props, 'time'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const headingDeg = useHeading(compass);
  const isComparing = usePaced(compass.reading, isTurnedByHand);
  // With a compass, the verdict on a held heading stands in the headline.
  const hasNoCompass = usePaced(compass.reading, ({ sensor }) => sensor === 'missing');
  const [here, reversed] = [plan.worthAt(headingDeg), plan.worthAt(headingDeg + 180)];
  const words = (worth: number) =>
    plan.solar
      ? t('sun.percent', { value: format.number(worth * 100) })
      : t('sun.hours', { value: format.fixed(worth / 60, 1) });
  const verdict = betterWayIn(plan.mode, here, reversed);
  const toneOf = (way: WayIn) => (isComparing && verdict === way ? 'good' : undefined);

  return (
    <>
      <Row wrap spread>
        <Figure
          testID="worth-here"
          label={t('sun.thisWay')}
          value={words(here)}
          tone={toneOf('thisWay')}
        />
        <Figure
          testID="worth-reversed"
          label={t('sun.reversed')}
          value={words(reversed)}
          tone={toneOf('reversed')}
        />
        {plan.targetDeg !== null && (
          <Figure
            testID="worth-suggested"
            label={t('sun.suggested')}
            value={words(plan.worthAt(plan.targetDeg))}
          />
        )}
      </Row>
      {hasNoCompass && <AppText variant="captionStrong">{t(`sun.verdict.${verdict}`)}</AppText>}
    </>
  );
}

function ShadeTimes({ plan, compass, time }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const spells = plan.spellsAt(useHeading(compass));
  const { sunriseMinute, sunsetMinute } = plan.events;
  const wordsFor = ({ fromMinute, toMinute }: ShadeSpell) => {
    const [from, to] = [format.clock(fromMinute), format.clock(toMinute)];
    const [fromStart, toEnd] = [fromMinute - time.first < 1, time.last - toMinute < 1];
    if (fromStart && toEnd) return t('sun.spell.allDay');
    if (fromStart && sunriseMinute !== null) return t('sun.spell.until', { to });
    return t(toEnd && sunsetMinute !== null ? 'sun.spell.from' : 'sun.spell.between', { from, to });
  };
  return (
    <AppText testID="shade-times" variant="captionStrong" style={styles.times}>
      {spells.map(wordsFor).join(', ') || t('sun.spell.none')}
    </AppText>
  );
}

function ShadeOnTrack({ plan, compass, time: { first, last } }: Props) {
  const { primary } = usePalette();
  const share = (minutes: number) => `${(100 * minutes) / (last - first)}%` as const;
  return plan.spellsAt(useHeading(compass)).map(({ fromMinute, toMinute }, index) => (
    <View
      key={index}
      style={[
        styles.spell,
        {
          left: share(fromMinute - first),
          width: share(toMinute - fromMinute),
          backgroundColor: primary,
        },
      ]}
    />
  ));
}

/** What the heading is worth over the day. Each part follows the heading by itself. */
export function DayCard(props: Props) {
  const { t } = useTranslation();
  const { plan, compass, time } = props;
  return (
    <Card style={styles.card}>
      <Row wrap spread style={styles.title}>
        <AppText variant="label" tone="muted">
          {t(`sun.worth.${plan.isFlatPanel ? 'flatPanel' : plan.mode}`)}
        </AppText>
        {!plan.solar && <ShadeTimes {...props} />}
      </Row>
      <TimeSlider time={time} day={plan.day}>
        <ShadeOnTrack {...props} />
      </TimeSlider>
      {!plan.isFlatPanel && (
        <View style={styles.worth}>
          <Worth plan={plan} compass={compass} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md },
  title: { rowGap: 0 },
  times: { flexShrink: 1 },
  spell: { position: 'absolute', top: 0, bottom: 0 },
  worth: { marginTop: space.sm, gap: space.sm },
});
