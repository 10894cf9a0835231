import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect as Box } from 'react-native-svg';
import { middleOf, type Point, type Rect } from '@/components/floor-plan/planFrame';
import { tint, usePalette } from '@/theme';

const markSize = 10;

export function CentreOfGravity({ x, y }: Point) {
  const { muted, background } = usePalette();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x) }, { translateY: withTiming(y) }],
  }));
  return (
    <Animated.View testID="centre-of-gravity" style={[styles.centre, position]}>
      <Svg width={markSize} height={markSize} viewBox="-7 -7 14 14">
        <Circle r={6} fill={background} stroke={muted} strokeWidth={1.5} />
        <Path d="M0 0V-6A6 6 0 0 1 6 0H-6A6 6 0 0 0 0 6Z" fill={muted} />
      </Svg>
    </Animated.View>
  );
}

export interface Arrow {
  from: Point;
  to: Rect;
}

/** A bowed line, so that moves in opposite directions do not cover each other, and its head. */
function curve({ from, to: area }: Arrow) {
  const to = middleOf(area);
  const bow = Math.min(0.25, 44 / Math.hypot(to.x - from.x, to.y - from.y));
  const bend = {
    x: (from.x + to.x) / 2 + (to.y - from.y) * bow,
    y: (from.y + to.y) / 2 - (to.x - from.x) * bow,
  };
  const heading = Math.atan2(to.y - bend.y, to.x - bend.x);
  const barb = (turn: number) =>
    `M${to.x} ${to.y}l${-10 * Math.cos(heading + turn)} ${-10 * Math.sin(heading + turn)}`;
  return {
    line: `M${from.x} ${from.y}Q${bend.x} ${bend.y} ${to.x} ${to.y}`,
    head: barb(0.5) + barb(-0.5),
  };
}

/** Advised moves, each from an item to the place that it should go to. */
export function MoveArrows({ arrows }: { arrows: readonly Arrow[] }) {
  const { goodFill, surface } = usePalette();
  const curves = arrows.map(curve);
  const heads = curves.map(({ head }) => head).join('');
  const lines = curves.map(({ line }) => line).join('');
  return (
    <View testID="move-arrows" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" fill="none" strokeLinecap="round">
        {[...new Set(arrows.map(({ to }) => to))].map(({ x, y, width, height }, index) => (
          <Box
            key={index}
            {...{ x: x + 1, y: y + 1, width: width - 2, height: height - 2 }}
            rx={8}
            fill={tint(goodFill)}
            stroke={goodFill}
            strokeWidth={2}
          />
        ))}
        <Path d={heads} stroke={surface} strokeWidth={5.5} />
        <Path d={lines} stroke={goodFill} strokeWidth={2.5} strokeDasharray="4 6" />
        <Path d={heads} stroke={goodFill} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', left: -markSize / 2, top: -markSize / 2 },
});
