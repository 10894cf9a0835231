import { levelToleranceDeg } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { movesOften } from '@/components/dial/DialLayer';
import { usePaced } from '@/components/dial/paced';
import { usePalette } from '@/theme';
import type { Level } from '../hooks/useLevel';

/** Both in hundredths of the vial's width. */
const BUBBLE = 22;
const TRAVEL = (100 - BUBBLE) / 2;
/** The bubble is halfway to the rim at this tilt, so that it moves most where it matters. */
const HALFWAY_DEG = 2;
const RING = BUBBLE + (2 * TRAVEL * levelToleranceDeg) / (levelToleranceDeg + HALFWAY_DEG);

function Bubble({ written }: Pick<Level, 'written'>) {
  const { goodFill, accent } = usePalette();
  const isLevel = usePaced(
    written,
    ({ pitchDeg, rollDeg }) => Math.max(Math.abs(pitchDeg), Math.abs(rollDeg)) <= levelToleranceDeg,
  );
  return <View style={[styles.bubble, { backgroundColor: isLevel ? goodFill : accent }]} />;
}

/** As in a real level, the bubble runs to the high side. */
export function Vial({ level: { drawn, written }, size }: { level: Level; size: number }) {
  const { text } = usePalette();
  const offset = useAnimatedStyle(() => {
    const { pitchDeg, rollDeg } = drawn.get();
    const perDegree = (-TRAVEL * size) / 100 / (Math.hypot(pitchDeg, rollDeg) + HALFWAY_DEG);
    return {
      transform: [{ translateX: rollDeg * perDegree }, { translateY: pitchDeg * perDegree }],
    };
  });
  return (
    <View style={[styles.square, { width: size }]}>
      <Animated.View testID="bubble" style={[styles.square, movesOften, offset]}>
        <Bubble written={written} />
      </Animated.View>
      <View testID="level-ring" style={[styles.ring, { borderColor: text }]} />
    </View>
  );
}

const circle = (width: number) =>
  ({ width: `${width}%`, aspectRatio: 1, borderRadius: 100 }) as const;

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  bubble: circle(BUBBLE),
  ring: { ...circle(RING), position: 'absolute', borderWidth: 1.5 },
});
