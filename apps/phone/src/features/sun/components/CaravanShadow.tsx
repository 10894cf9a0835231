import { shadowLengthMm, type SunPathPoint } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { movesOften } from '@/components/dial/DialLayer';
import { DIAL_UNITS, HORIZON, pointAt } from '@/components/dial/geometry';
import { usePalette } from '@/theme';
import type { CaravanShape } from './caravanShape';
import { sweptBand } from './shadowShape';
import { pointOnTrack, trackOf } from './track';

const SQUARE = 100;

interface Props {
  size: number;
  shape: CaravanShape;
  path: SunPathPoint[];
  headingDeg: SharedValue<number>;
  minute: SharedValue<number>;
}

/** The roof's shadow and the walls', to scale. Transforms alone move them, so nothing is redrawn. */
export function CaravanShadow({ size, shape, path, headingDeg, minute }: Props) {
  const backgroundColor = usePalette().shadow;
  const scale = size / DIAL_UNITS;
  const { unitsPerMm, corner, halfWidth, halfLength } = shape;
  const track = trackOf(path, (sun) =>
    pointAt(sun.azimuthDeg + 180, Math.min(2 * HORIZON, shadowLengthMm(sun) * unitsPerMm) * scale),
  );
  const footprint = {
    across: (halfWidth - corner) * scale,
    along: (halfLength - corner) * scale,
    corner: corner * scale,
  };

  const cast = useDerivedValue(() => pointOnTrack(track, minute.get()));
  const band = useDerivedValue(() => sweptBand(footprint, headingDeg.get(), cast.get()));
  const roof = useAnimatedStyle(() => ({
    transform: [
      { translateX: cast.get().x },
      { translateY: cast.get().y },
      { rotate: `${headingDeg.get()}deg` },
    ],
  }));
  const stretch = useAnimatedStyle(() => ({
    transform: [
      { translateX: cast.get().x / 2 },
      { translateY: cast.get().y / 2 },
      { rotate: `${band.get().outer}rad` },
      { scaleX: band.get().scaleX / SQUARE },
      { scaleY: band.get().scaleY / SQUARE },
    ],
  }));
  const walls = useAnimatedStyle(() => ({ transform: [{ rotate: `${band.get().inner}rad` }] }));

  const ground = 2 * HORIZON * scale;
  const body = {
    width: 2 * halfWidth * scale,
    height: 2 * halfLength * scale,
    borderRadius: corner * scale,
  };
  return (
    <View style={[styles.ground, { width: ground, height: ground, borderRadius: ground / 2 }]}>
      <Animated.View style={[styles.square, movesOften, stretch]}>
        <Animated.View style={[styles.square, { backgroundColor }, movesOften, walls]} />
      </Animated.View>
      <Animated.View
        testID="caravan-shadow"
        style={[body, { backgroundColor }, movesOften, roof]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  square: { position: 'absolute', width: SQUARE, height: SQUARE },
});
