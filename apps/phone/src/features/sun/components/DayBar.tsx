import type { SkyDirection } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme';
import type { ShownTime } from '../hooks/useShownTime';
import { useSunWords } from '../hooks/useSunWords';
import type { SunPlan } from '../sunPlan';

/** The columns of the day card, which the slider lies over. */
export const columns = { label: '37%', worth: '17%' } as const;
/** More would leave no room for the bar. */
export const MOST_TEXT_SCALE = 1.25;

interface Props {
  plan: SunPlan;
  time: ShownTime;
  label: string;
  headingDeg: number;
  isBest?: boolean;
  /** Gives the depth of the shade in this sun, instead of its hours. */
  depthIn?: SkyDirection | null;
  testID: string;
}

/** Sun and shade from sunrise to sunset at one heading, with the wanted hours marked. */
export function DayBar({ plan, time, label, headingDeg, isBest, depthIn, testID }: Props) {
  const { sun, primary, onPrimary } = usePalette();
  const words = useSunWords();
  const { first, last } = time;
  const share = (minutes: number) => `${(100 * minutes) / (last - first)}%` as const;
  const marks = plan.judged ? [plan.judged.fromMinute, plan.judged.toMinute] : [];
  return (
    <View accessible testID={testID} style={styles.row}>
      <AppText
        variant={isBest ? 'captionStrong' : 'caption'}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.bar, { backgroundColor: sun }]}>
        {plan.parking.spellsAt(headingDeg).map(({ fromMinute, toMinute }, index) => (
          <View
            key={index}
            style={[
              styles.part,
              {
                left: share(fromMinute - first),
                width: share(toMinute - fromMinute),
                backgroundColor: primary,
              },
            ]}
          />
        ))}
        {marks.map((minute) => (
          <View
            key={minute}
            style={[
              styles.part,
              styles.mark,
              { left: share(minute - first), backgroundColor: onPrimary },
            ]}
          />
        ))}
      </View>
      <AppText
        variant="captionStrong"
        tone={isBest ? 'good' : 'text'}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={styles.worth}
      >
        {depthIn ? words.depth(plan, depthIn, headingDeg) : words.worth(plan, headingDeg)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 21 },
  label: { width: columns.label },
  bar: { flex: 1, height: 11, borderRadius: 4, overflow: 'hidden' },
  part: { position: 'absolute', top: 0, bottom: 0 },
  mark: { width: 2, marginLeft: -1 },
  worth: { width: columns.worth, textAlign: 'right' },
});
