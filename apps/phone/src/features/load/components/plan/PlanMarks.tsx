import type { Place } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect as Box } from 'react-native-svg';
import type { Point, Rect } from '@/components/floor-plan/planFrame';
import { radius, tint, usePalette } from '@/theme';
import type { Drag } from '../../hooks/useDrag';
import type { Disc } from '../../tokenLayout';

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

interface Target {
  place: Place;
  area: Rect;
  color: string;
}

/** Lights the place under a dragged item, in the colour of what a drop there gives. */
export function DropGlow({ targets, drag: { over } }: { targets: readonly Target[]; drag: Drag }) {
  const looks = targets.map(({ place, area: { x, y, width, height }, color }) => ({
    place,
    style: { left: x, top: y, width, height, borderColor: color, backgroundColor: tint(color) },
  }));
  const glow = useAnimatedStyle(() => {
    const lit = over.get();
    const look = looks.find(({ place }) => place === lit);
    return { ...(look ?? looks[0])?.style, opacity: look ? 1 : 0 };
  });
  return <Animated.View testID="drop-glow" style={[styles.glow, glow]} />;
}

export interface Arrow {
  from: Disc;
  to: Point;
}

/** A bowed line from the rim of a disc, and its head. */
function curve({ from, to }: Arrow) {
  const bow = Math.min(0.25, 44 / Math.hypot(to.x - from.x, to.y - from.y));
  const bend = {
    x: (from.x + to.x) / 2 + (to.y - from.y) * bow,
    y: (from.y + to.y) / 2 - (to.x - from.x) * bow,
  };
  const rim = from.size / 2 / Math.hypot(bend.x - from.x, bend.y - from.y);
  const start = `${from.x + rim * (bend.x - from.x)} ${from.y + rim * (bend.y - from.y)}`;
  const heading = Math.atan2(to.y - bend.y, to.x - bend.x);
  const barb = (turn: number) =>
    `M${to.x} ${to.y}l${-10 * Math.cos(heading + turn)} ${-10 * Math.sin(heading + turn)}`;
  return { line: `M${start}Q${bend.x} ${bend.y} ${to.x} ${to.y}`, head: barb(0.5) + barb(-0.5) };
}

const inset = ({ x, y, width, height }: Rect) => ({
  x: x + 1,
  y: y + 1,
  width: width - 2,
  height: height - 2,
});

/** The places that advice fills, and an arrow for its next move. */
export function AdvisedMoves({ areas, arrow }: { areas: readonly Rect[]; arrow: Arrow }) {
  const { goodFill, surface } = usePalette();
  const { line, head } = curve(arrow);
  return (
    <View testID="advised-move" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" fill="none" strokeLinecap="round">
        {areas.map(inset).map((area, index) => (
          <Box
            key={index}
            {...area}
            rx={radius.chip}
            fill={tint(goodFill)}
            stroke={goodFill}
            strokeWidth={2}
          />
        ))}
        <Path d={head} stroke={surface} strokeWidth={5.5} />
        <Path d={line} stroke={goodFill} strokeWidth={2.5} strokeDasharray="4 6" />
        <Path d={head} stroke={goodFill} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', borderWidth: 2, borderRadius: radius.chip, pointerEvents: 'none' },
  centre: { position: 'absolute', left: -markSize / 2, top: -markSize / 2 },
});
