import { sunAtMinute, wholeBearing, type LocalDay } from '@caravan/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { movesOften } from '@/components/dial/DialLayer';
import { usePaced } from '@/components/dial/paced';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { size, usePalette } from '@/theme';
import type { ShownTime } from '../hooks/useShownTime';

const THUMB = 26;
const TRACK = 12;
const STEP_MINUTES = 15;
const actions = [{ name: 'increment' }, { name: 'decrement' }];
const directions: Record<string, number | undefined> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** The slider's role and its words, apart from the gestures so that sliding does not render those. */
function SliderValue({ time, day, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const minute = usePaced(time.written, Math.round);
  const sun = sunAtMinute(day, minute);
  const step = (name: string) =>
    time.show(time.drawn.get() + (directions[name] ?? 0) * STEP_MINUTES);
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
  };
  return (
    <View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('sun.timeOfDay')}
        aria-valuemin={Math.round(time.first)}
        aria-valuemax={Math.round(time.last)}
        aria-valuenow={minute}
        aria-valuetext={format.clock(minute)}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...keyboard}
      >
        {children}
      </View>
      <Row spread style={styles.labels}>
        <AppText variant="caption" tone="muted">
          {format.clock(time.first)}
        </AppText>
        <AppText testID="shown-time" variant="captionStrong" style={styles.shown}>
          {t('sun.sunAt', {
            time: format.clock(minute),
            azimuth: wholeBearing(sun.azimuthDeg),
            elevation: format.number(Math.max(0, sun.elevationDeg)),
          })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {format.clock(time.last)}
        </AppText>
      </Row>
    </View>
  );
}

interface Props {
  time: ShownTime;
  day: LocalDay;
  /** Drawn on the track. */
  children: ReactNode;
}

export function TimeSlider({ time, day, children }: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { drawn, first, last } = time;
  const showAt = ({ x }: { x: number }) => time.show(first + ((last - first) * x) / width);
  const gesture = useCompetingGestures(
    usePanGesture({ disableReanimated: true, activeOffsetX: [-4, 4], onUpdate: showAt }),
    useTapGesture({ disableReanimated: true, onActivate: showAt }),
  );
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: ((drawn.get() - first) / (last - first)) * width - THUMB / 2 }],
  }));

  return (
    <SliderValue time={time} day={day}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.target}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={[styles.track, { backgroundColor: palette.sun }]}>{children}</View>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: palette.text, borderColor: palette.surface },
              movesOften,
              thumb,
            ]}
          />
        </View>
      </GestureDetector>
    </SliderValue>
  );
}

const styles = StyleSheet.create({
  target: { height: size.target, justifyContent: 'center' },
  track: { height: TRACK, borderRadius: TRACK / 2, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 3,
  },
  labels: { marginTop: -6 },
  shown: { flexShrink: 1, textAlign: 'center' },
});
