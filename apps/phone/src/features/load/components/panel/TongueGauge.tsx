import type { LoadAssessment } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/theme';
import type { Drag } from '../../hooks/useDrag';

interface Props {
  load: LoadAssessment;
  /** How far off the tongue load may be, either way. */
  doubtKg: number;
  /** The limit is a guess, so the bands that hang on it are drawn faintly. */
  isLimitGuessed: boolean;
  drag: Drag;
  /** Where the advice would end. */
  advisedKg?: number;
}

const knob = 16;
/** The scale runs this far past the limit. */
const overrun = 1.25;

/** The tongue load and its doubt on the bands, with a ring where a drag or advice would put it. */
export function TongueGauge({
  load: { band, tongueKg },
  doubtKg,
  isLimitGuessed,
  drag,
  advisedKg,
}: Props) {
  const palette = usePalette();
  const fullKg = band.limitKg * overrun;
  const leastKg = Math.min(band.leastKg, band.nearKg);
  const { over, tongueByPlace } = drag;

  const percentOf = (kg: number) => {
    'worklet';
    return Math.max(0, Math.min(100, (100 * kg) / fullKg));
  };
  // Each knob rides on a rail as long as the track, so that a share of the rail's length places it.
  const now = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(`${percentOf(tongueKg)}%`, { duration: 180 }) }],
  }));
  const preview = useAnimatedStyle(() => {
    const place = over.get();
    const kg = place ? tongueByPlace.get()[place] : advisedKg;
    return {
      opacity: kg === undefined ? 0 : 1,
      transform: [{ translateX: `${percentOf(kg ?? 0)}%` }],
    };
  });

  const bands = [
    [leastKg, palette.warningFill, false],
    [band.nearKg - leastKg, palette.goodFill, false],
    [band.limitKg - band.nearKg, palette.warningFill, isLimitGuessed],
    [fullKg - band.limitKg, palette.badFill, isLimitGuessed],
  ] as const;
  const [lowest, highest] = [percentOf(tongueKg - doubtKg), percentOf(tongueKg + doubtKg)];
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        {bands.map(([kg, backgroundColor, isFaint], index) => (
          <View
            key={index}
            style={[
              { width: `${percentOf(kg)}%`, backgroundColor, borderColor: palette.surface },
              index > 0 && kg > 0 && styles.divided,
              isFaint && styles.faint,
            ]}
          />
        ))}
      </View>
      {highest > lowest && (
        <View
          testID="gauge-doubt"
          style={[
            styles.doubt,
            { left: `${lowest}%`, width: `${highest - lowest}%`, borderColor: palette.text },
          ]}
        />
      )}
      <Animated.View testID="gauge-preview" style={[styles.rail, preview]}>
        <View style={[styles.knob, { borderColor: palette.text }]} />
      </Animated.View>
      <Animated.View style={[styles.rail, now]}>
        <View
          style={[styles.knob, { backgroundColor: palette.text, borderColor: palette.surface }]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: knob, justifyContent: 'center', pointerEvents: 'none' },
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
  divided: { borderLeftWidth: 2 },
  faint: { opacity: 0.5 },
  doubt: {
    position: 'absolute',
    height: knob,
    borderRadius: knob / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  rail: { position: 'absolute', width: '100%' },
  knob: {
    width: knob,
    height: knob,
    marginLeft: -knob / 2,
    borderRadius: knob / 2,
    borderWidth: 2,
  },
});
