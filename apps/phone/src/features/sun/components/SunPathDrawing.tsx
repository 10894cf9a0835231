import { isSunUp, sunAtMinute, sunPosition, type SkyDirection } from '@caravan/rules';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Circle, G, Polyline, Text } from 'react-native-svg';
import { DialLayer, movesOften } from '@/components/dial/DialLayer';
import { DIAL_UNITS, pairOf, skyPointAt } from '@/components/dial/geometry';
import { useTranslation } from '@/hooks/useTranslation';
import { fonts, usePalette } from '@/theme';
import { useNow } from '../hooks/useNow';
import type { SunPlan } from '../hooks/useSunPlan';
import { pointOnTrack, trackOf } from './track';

const ZENITH = 96;
const MARKED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
const SUN_UNITS = 38;

const place = (sun: SkyDirection) => skyPointAt(sun, ZENITH);

export function SunPathDrawing({
  plan: { day, path },
  isToday,
}: {
  plan: SunPlan;
  isToday: boolean;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const now = sunPosition(day.position, useNow());
  const marks = MARKED_HOURS.map((hour) => ({ hour, sun: sunAtMinute(day, hour * 60) })).filter(
    ({ sun }) => isSunUp(sun),
  );
  const lettering = {
    textAnchor: 'middle',
    fontFamily: fonts.semibold,
    fontSize: 10,
    y: 3.5,
  } as const;
  return (
    <DialLayer>
      <Polyline
        points={path.map(place).map(pairOf).join(' ')}
        fill="none"
        stroke={palette.sun}
        strokeWidth={2.5}
        strokeDasharray="0.1 6"
        strokeLinecap="round"
      />
      {marks.map(({ hour, sun }) => (
        <G key={hour} transform={`translate(${pairOf(place(sun))})`}>
          <Circle r={9} fill={palette.surface} />
          <Text {...lettering} fill={palette.muted}>
            {hour}
          </Text>
        </G>
      ))}
      {isToday && isSunUp(now) && (
        <G testID="sun-now" transform={`translate(${pairOf(place(now))})`}>
          <Circle r={15} fill={palette.surface} stroke={palette.sun} strokeWidth={2.5} />
          <Text {...lettering} fill={palette.text}>
            {t('sun.nowMark')}
          </Text>
        </G>
      )}
    </DialLayer>
  );
}

/** The sun at the slider's time. */
export function MovingSun({
  plan,
  minute,
  size,
}: {
  plan: SunPlan;
  minute: SharedValue<number>;
  size: number;
}) {
  const { sun } = usePalette();
  const track = useMemo(() => trackOf(plan.path, place), [plan.path]);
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
});
