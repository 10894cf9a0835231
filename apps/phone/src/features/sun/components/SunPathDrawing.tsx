import {
  isSunUp,
  sunAtMinute,
  sunPosition,
  type SkyDirection,
  type SunPathPoint,
} from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Circle, Polyline } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { DialLayer, movesOften } from '@/components/dial/DialLayer';
import { DialMark } from '@/components/dial/DialMark';
import { DIAL_UNITS, pairOf, skyPointAt } from '@/components/dial/geometry';
import { useNow } from '@/components/dial/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';
import type { SunPlan } from '../sunPlan';
import { pointOnTrack, trackOf } from './track';

/** The room that the caravan takes in the middle of the sky. */
export const ZENITH = 66;
const MARKED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
const SUN_UNITS = 38;

const place = (sun: SkyDirection) => skyPointAt(sun, ZENITH);

function SunNow({ plan }: { plan: SunPlan }) {
  const { t } = useTranslation();
  const { surface, sun } = usePalette();
  const now = sunPosition(plan.question.position, useNow());
  if (!isSunUp(now)) return null;
  return (
    <DialMark at={place(now)}>
      <View testID="sun-now" style={[styles.now, { backgroundColor: surface, borderColor: sun }]}>
        <AppText variant="credit" maxFontSizeMultiplier={1}>
          {t('sun.nowMark')}
        </AppText>
      </View>
    </DialMark>
  );
}

export function SunPathDrawing({ plan, isToday }: { plan: SunPlan; isToday: boolean }) {
  const palette = usePalette();
  const marks = MARKED_HOURS.map((hour) => ({ hour, sun: sunAtMinute(plan.stay.day, hour * 60) }))
    .filter(({ sun }) => isSunUp(sun))
    .map(({ hour, sun }) => ({ hour, at: place(sun) }));
  return (
    <>
      <DialLayer>
        <Polyline
          points={plan.path.map(place).map(pairOf).join(' ')}
          fill="none"
          stroke={palette.sun}
          strokeWidth={2.5}
          strokeDasharray="0.1 6"
          strokeLinecap="round"
        />
        {marks.map(({ hour, at }) => (
          <Circle key={hour} cx={at.x} cy={at.y} r={10} fill={palette.surface} />
        ))}
      </DialLayer>
      {marks.map(({ hour, at }) => (
        <DialMark key={hour} at={at}>
          <AppText variant="credit" tone="muted" maxFontSizeMultiplier={1}>
            {hour}
          </AppText>
        </DialMark>
      ))}
      {isToday && <SunNow plan={plan} />}
    </>
  );
}

interface MovingProps {
  path: SunPathPoint[];
  minute: SharedValue<number>;
  size: number;
}

/** The sun at the slider's time. */
export function MovingSun({ path, minute, size }: MovingProps) {
  const { sun } = usePalette();
  const track = trackOf(path, place);
  const scale = size / DIAL_UNITS;
  const position = useAnimatedStyle(() => {
    const { x, y } = pointOnTrack(track, minute.get());
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });
  const halo = { width: SUN_UNITS * scale, height: SUN_UNITS * scale, backgroundColor: `${sun}40` };
  return (
    <Animated.View testID="moving-sun" style={[styles.halo, halo, movesOften, position]}>
      <View style={[styles.disc, { backgroundColor: sun }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAL_UNITS,
    pointerEvents: 'none',
  },
  disc: { width: '68%', height: '68%', borderRadius: DIAL_UNITS },
  now: { width: 32, alignItems: 'center', borderWidth: 1.5, borderRadius: 9 },
});
