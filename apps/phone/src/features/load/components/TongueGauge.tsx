import type { LoadAssessment } from '@caravan/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import type { Drag } from '../hooks/useDrag';

interface Props {
  load: LoadAssessment;
  drag: Drag;
  /** Where advice that is being previewed would end. */
  proposedKg?: number;
}

const knob = 18;
const tickWidth = 48;
/** The scale runs this far past the limit. */
const overrun = 1.25;

/** The tongue load on its bands, with a hollow knob for where a drag or advice would put it. */
export function TongueGauge({ load: { band, tongueKg }, drag, proposedKg }: Props) {
  const palette = usePalette();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const fullKg = band.limitKg * overrun;
  const leastKg = Math.min(band.leastKg, band.nearKg);
  const { over, tongueByZone } = drag;

  const knobAt = (kg: number) => {
    'worklet';
    return Math.max(0, Math.min(width - knob, (kg / fullKg) * width - knob / 2));
  };
  const now = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(knobAt(tongueKg), { duration: 180 }) }],
  }));
  const preview = useAnimatedStyle(() => {
    const zone = over.get();
    const kg = zone ? tongueByZone.get()[zone] : proposedKg;
    return { opacity: kg === undefined ? 0 : 1, transform: [{ translateX: knobAt(kg ?? 0) }] };
  });

  const bands = [
    [leastKg, palette.warningFill],
    [band.nearKg - leastKg, palette.goodFill],
    [band.limitKg - band.nearKg, palette.warningFill],
    [fullKg - band.limitKg, palette.badFill],
  ] as const;
  const hasRoomForLeast = ((band.limitKg - leastKg) / fullKg) * width > tickWidth * 0.6;
  return (
    <View aria-hidden style={styles.gauge} onLayout={(e) => setWidth(e.nativeEvent.layout.width)}>
      <View style={styles.track}>
        {bands.map(([flex, backgroundColor], index) => (
          <View
            key={index}
            style={[
              { width: `${(100 * flex) / fullKg}%`, backgroundColor, borderColor: palette.surface },
              index > 0 && flex > 0 && styles.divided,
            ]}
          />
        ))}
      </View>
      {[...(hasRoomForLeast ? [leastKg] : []), band.limitKg].map((kg, index) => (
        <AppText
          key={index}
          variant="label"
          tone="muted"
          maxFontSizeMultiplier={1.1}
          style={[styles.tick, { left: `${(100 * kg) / fullKg}%` }]}
        >
          {format.amount(kg, 'mass', 0)}
        </AppText>
      ))}
      <Animated.View
        testID="gauge-preview"
        style={[styles.knob, styles.hollow, { borderColor: palette.text }, preview]}
      />
      <Animated.View
        style={[styles.knob, { backgroundColor: palette.text, borderColor: palette.surface }, now]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: knob + 14 },
  track: { flexDirection: 'row', height: 8, marginTop: 5, borderRadius: 4, overflow: 'hidden' },
  divided: { borderLeftWidth: 2 },
  tick: {
    position: 'absolute',
    top: knob - 1,
    width: tickWidth,
    marginLeft: -tickWidth / 2,
    textAlign: 'center',
  },
  knob: { position: 'absolute', width: knob, height: knob, borderRadius: knob / 2, borderWidth: 2 },
  hollow: { borderStyle: 'dashed' },
});
