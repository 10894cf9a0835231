import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Tappable } from '@/components/Tappable';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, size, space, usePalette } from '@/theme';

export const panelStops = ['low', 'half', 'full'] as const;
export type PanelStop = (typeof panelStops)[number];

interface Props {
  heights: Record<PanelStop, number>;
  stop: PanelStop;
  onStop: (stop: PanelStop) => void;
  /** Drags the panel, as the handle does. */
  heading: ReactNode;
  /** Reports the height of handle and heading, which is all that shows at the lowest stop. */
  onGripHeight: (height: number) => void;
  children: ReactNode;
}

const slide = { duration: 220 };
/** A flick counts for as far as the finger would have gone in this many seconds. */
const flickSeconds = 0.15;

/** The list's panel over the map, with three resting heights. */
export function ListPanel({ heights, stop, onStop, heading, onGripHeight, children }: Props) {
  const { t } = useTranslation();
  const { background, border, outline } = usePalette();
  const resting = heights[stop];
  const { full } = heights;
  const height = useSharedValue(resting);
  const lastDragAt = useSharedValue(0);
  // It slides as a whole, laid out for the most that can show until it next comes to rest.
  const [reach, setReach] = useState(resting);
  const slideTo = useCallback(
    (target: number) => {
      'worklet';
      height.set(
        withTiming(target, slide, (finished) => {
          if (finished) scheduleOnRN(setReach, target);
        }),
      );
    },
    [height],
  );
  useEffect(() => slideTo(resting), [slideTo, resting]);

  const drag = usePanGesture({
    activeOffsetY: [-8, 8],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setReach, full);
    },
    onUpdate: ({ changeY }) => {
      'worklet';
      lastDragAt.set(Date.now());
      height.set(Math.min(full, Math.max(heights.low, height.get() - changeY)));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      lastDragAt.set(Date.now());
      const aim = height.get() - velocityY * flickSeconds;
      const nearest = panelStops.reduce((best, next) =>
        Math.abs(heights[next] - aim) < Math.abs(heights[best] - aim) ? next : best,
      );
      slideTo(heights[nearest]);
      scheduleOnRN(onStop, nearest);
    },
  });
  const lowered = useAnimatedStyle(
    () => ({ transform: [{ translateY: full - height.get() }] }),
    [full, height],
  );
  const sized = { height: full, paddingBottom: Math.max(0, full - Math.max(reach, resting)) };

  // Taps go round all three stops, for those who cannot drag. A browser ends a drag with a click.
  const step = () => {
    if (Date.now() - lastDragAt.get() > 100)
      onStop(({ low: 'half', half: 'full', full: 'low' } as const)[stop]);
  };

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: background, borderColor: border }, sized, lowered]}
    >
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => onGripHeight(nativeEvent.layout.height)}
          style={styles.grip}
        >
          {heading}
          <Tappable
            aria-label={t(stop === 'full' ? 'pitches.panel.lower' : 'pitches.panel.raise')}
            onPress={step}
            style={styles.handle}
          >
            <View style={[styles.bar, { backgroundColor: outline }]} />
          </Tappable>
        </View>
      </GestureDetector>
      {stop === 'low' ? null : children}
    </Animated.View>
  );
}

const handleRoom = 22;
/** With a heading of one line. A right guess saves laying the screen out again. */
export const usualGripHeight = handleRoom + size.target + space.sm;

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: -1,
    right: -1,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  grip: { paddingTop: handleRoom },
  // Half of its target lies above the panel's edge.
  handle: {
    position: 'absolute',
    top: handleRoom - size.target,
    alignSelf: 'center',
    width: 96,
    paddingBottom: 8,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: { width: 40, height: 5, borderRadius: 3 },
});
