import type { ZoneCode } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useEffect } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import type { Point, Rect } from '@/components/floor-plan/planFrame';
import { size, usePalette } from '@/theme';

interface Props {
  code: ZoneCode;
  at: Point;
  bounds: Rect;
  isSelected: boolean;
  onSelect: () => void;
  /** How far it was dragged, since a point beyond the bounds is shown at their edge. */
  onDrop: (by: Point) => void;
}

function within({ x, y, width, height }: Rect, point: Point): Point {
  'worklet';
  return {
    x: Math.min(Math.max(point.x, x), x + width),
    y: Math.min(Math.max(point.y, y), y + height),
  };
}

/** A zone's point on the plan. Screen readers use the fields below the plan instead. */
export function ZonePin({ code, at, bounds, isSelected, onSelect, onDrop }: Props) {
  const { primary, background, accent } = usePalette();
  const { x, y } = within(bounds, at);
  const position = useSharedValue({ x, y });
  useEffect(() => position.set({ x, y }), [position, x, y]);

  const pan = usePanGesture({
    minDistance: 2,
    onBegin: () => {
      'worklet';
      scheduleOnRN(onSelect);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      position.set(within(bounds, { x: x + translationX, y: y + translationY }));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDrop, { x: position.get().x - x, y: position.get().y - y });
    },
  });
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));

  const look = { backgroundColor: isSelected ? primary : background, borderColor: accent };
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        aria-hidden
        testID={`pin-${code}`}
        style={[styles.pin, look, isSelected && styles.onTop, place]}
      >
        <AppText
          variant="strong"
          tone={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
          selectable={false}
        >
          {code}
        </AppText>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -size.target / 2,
    top: -size.target / 2,
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onTop: { zIndex: 1 },
});
