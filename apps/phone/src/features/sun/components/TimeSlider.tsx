import { sunAtMinute, type LocalDay } from '@caravan/rules';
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
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { size, usePalette } from '@/theme';
import type { ShownTime } from '../hooks/useShownTime';
import { columns, MOST_TEXT_SCALE } from './DayBar';

const THUMB = 8;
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

/** The slider's role, apart from the gestures so that sliding does not render those. */
function SliderValue({ time, children }: { time: ShownTime; children: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const minute = usePaced(time.written, Math.round);
  const step = (name: string) =>
    time.show(time.drawn.get() + (directions[name] ?? 0) * STEP_MINUTES);
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
  };
  return (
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
      style={styles.slider}
      {...keyboard}
    >
      {children}
    </View>
  );
}

function ShownSun({ time, day }: Omit<Props, 'children'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const minute = usePaced(time.written, Math.round);
  return (
    <AppText
      testID="shown-time"
      variant="tab"
      tone="muted"
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={styles.shown}
    >
      {t('sun.sunAt', {
        time: format.clock(minute),
        elevation: format.number(Math.max(0, sunAtMinute(day, minute).elevationDeg)),
      })}
    </AppText>
  );
}

interface Props {
  time: ShownTime;
  day: LocalDay;
  /** The day bars, which are its track. */
  children: ReactNode;
}

export function TimeSlider({ time, day, children }: Props) {
  const palette = usePalette();
  const format = useFormat();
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
    <View>
      <View style={styles.bars}>
        {children}
        <SliderValue time={time}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              collapsable={false}
              style={styles.fill}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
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
      </View>
      <View style={styles.axis}>
        <ShownSun time={time} day={day} />
        <View style={styles.ends}>
          {[first, last].map((minute) => (
            <AppText
              key={minute}
              variant="note"
              tone="muted"
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
            >
              {format.clock(minute)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bars: { minHeight: size.target, justifyContent: 'center' },
  slider: { position: 'absolute', top: 0, bottom: 0, left: columns.label, right: columns.worth },
  thumb: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: 0,
    width: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 2,
  },
  axis: { flexDirection: 'row', alignItems: 'center' },
  shown: { width: columns.label },
  ends: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: columns.worth,
  },
});
