import { shadowLengthMm, type SunPathPoint } from '@caravan/rules';
import { useMemo } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { TurningLayer } from '../../../components/dial/DialLayer';
import { HORIZON, pointAt } from '../../../components/dial/geometry';
import { usePalette } from '../../../theme';
import type { CaravanShape } from './caravanShape';
import { pointOnTrack, trackOf } from './track';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  shape: CaravanShape;
  path: SunPathPoint[];
  headingDeg: SharedValue<number>;
  minute: SharedValue<number>;
}

/** The ground that the body sweeps when pushed away from the sun by its shadow's length, to scale. */
export function CaravanShadow({ shape, path, headingDeg, minute }: Props) {
  const { shadow } = usePalette();
  const { unitsPerMm, corner } = shape;
  const track = useMemo(
    () =>
      trackOf(path, (sun) =>
        pointAt(sun.azimuthDeg + 180, Math.min(2 * HORIZON, shadowLengthMm(sun) * unitsPerMm)),
      ),
    [path, unitsPerMm],
  );
  // The outline is drawn inset, and a round stroke gives it back the body's size and corners.
  const [across, along] = [shape.halfWidth - corner, shape.halfLength - corner];

  const outline = useAnimatedProps(() => {
    const { x, y } = pointOnTrack(track, minute.get());
    const turn = (headingDeg.get() * Math.PI) / 180;
    const dx = x * Math.cos(turn) + y * Math.sin(turn);
    const dy = y * Math.cos(turn) - x * Math.sin(turn);
    const [side, end] = [dx < 0 ? -across : across, dy < 0 ? -along : along];
    const cast = `${dx.toFixed(1)},${dy.toFixed(1)}`;
    return { d: `M${-side},${-end}H${side}l${cast}v${2 * end}h${-2 * side}L${-side},${end}z` };
  });

  return (
    <TurningLayer deg={headingDeg} opacity={0.7} testID="caravan-shadow">
      <Defs>
        <ClipPath id="ground">
          <Circle r={HORIZON} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#ground)">
        <AnimatedPath
          animatedProps={outline}
          fill={shadow}
          stroke={shadow}
          strokeWidth={2 * corner}
          strokeLinejoin="round"
        />
      </G>
    </TurningLayer>
  );
}
