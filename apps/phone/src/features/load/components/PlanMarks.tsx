import type { Move } from '@caravan/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PlanFrame, Point } from '@/components/floor-plan/planFrame';
import { usePalette } from '@/theme';

const markSize = 14;

export const CentreOfGravity = memo(function CentreOfGravity({ x, y }: Point) {
  const { text, background } = usePalette();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x) }, { translateY: withTiming(y) }],
  }));
  return (
    <Animated.View aria-hidden testID="centre-of-gravity" style={[styles.centre, position]}>
      <Svg width={markSize} height={markSize} viewBox="-7 -7 14 14">
        <Circle r={6} fill={background} stroke={text} strokeWidth={1.5} />
        <Path d="M0 0V-6A6 6 0 0 1 6 0H-6A6 6 0 0 0 0 6Z" fill={text} />
      </Svg>
    </Animated.View>
  );
});

/** A bowed line, so that moves in opposite directions do not cover each other, with its head. */
function arrow(from: Point, to: Point): string {
  const along = (share: number, bow = 0) => ({
    x: from.x + (to.x - from.x) * share - (to.y - from.y) * bow,
    y: from.y + (to.y - from.y) * share + (to.x - from.x) * bow,
  });
  const [start, bend, end] = [along(0.08), along(0.5, 0.2), along(0.88)];
  const heading = Math.atan2(end.y - bend.y, end.x - bend.x);
  const barb = (turn: number) =>
    `M${end.x} ${end.y}l${-11 * Math.cos(heading + turn)} ${-11 * Math.sin(heading + turn)}`;
  return `M${start.x} ${start.y}Q${bend.x} ${bend.y} ${end.x} ${end.y}${barb(0.5)}${barb(-0.5)}`;
}

export function MoveArrows({ frame, moves }: { frame: PlanFrame; moves: readonly Move[] }) {
  const { accent, surface } = usePalette();
  const middles = frame.zones.map(({ code, x, y, width, height }) => ({
    code,
    x: x + width / 2,
    y: y + height / 2,
  }));
  const path = middles
    .flatMap((from) =>
      middles
        .filter((to) => moves.some((move) => move.from === from.code && move.to === to.code))
        .map((to) => arrow(from, to)),
    )
    .join('');
  return (
    <View aria-hidden testID="move-arrows" style={styles.layer}>
      <Svg width={frame.width} height={frame.height} fill="none" strokeLinecap="round">
        <Path d={path} stroke={surface} strokeWidth={6} />
        <Path d={path} stroke={accent} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  centre: { position: 'absolute', left: -markSize / 2, top: -markSize / 2, pointerEvents: 'none' },
});
