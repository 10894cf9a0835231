import {
  isSunUp,
  sunAtMinute,
  sunPosition,
  type LocalDay,
  type SkyDirection,
  type SunPathPoint,
} from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Circle, Polyline } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { movesOften } from '@/components/dial/DialLayer';
import { DialLabel, DialMark } from '@/components/dial/DialMark';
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

export function SunNow({ plan }: { plan: SunPlan }) {
  const { t } = useTranslation();
  const { surface, sun } = usePalette();
  const instant = useNow();
  const now = sunPosition(plan.question.position, instant);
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

const hourMarks = (day: LocalDay) =>
  MARKED_HOURS.map((hour) => ({ hour, sun: sunAtMinute(day, hour * 60) }))
    .filter(({ sun }) => isSunUp(sun))
    .map(({ hour, sun }) => ({ hour, at: place(sun) }));

/** Shapes for a `DialLayer`, with gaps for the `SunHours`. */
export function SunPathDrawing({ day, path }: { day: LocalDay; path: SunPathPoint[] }) {
  const palette = usePalette();
  return (
    <>
      <Polyline
        points={path.map(place).map(pairOf).join(' ')}
        fill="none"
        stroke={palette.sun}
        strokeWidth={2.5}
        strokeDasharray="0.1 6"
        strokeLinecap="round"
      />
      {hourMarks(day).map(({ hour, at }) => (
        <Circle key={hour} cx={at.x} cy={at.y} r={10} fill={palette.surface} />
      ))}
    </>
  );
}

export function SunHours({ day }: { day: LocalDay }) {
  return hourMarks(day).map(({ hour, at }) => (
    <DialLabel key={hour} at={at} variant="credit" tone="muted">
      {hour}
    </DialLabel>
  ));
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
