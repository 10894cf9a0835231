import type { SunPathPoint } from '@caravan/rules';
import { interpolate } from 'react-native-reanimated';
import type { DialPoint } from '@/components/dial/geometry';

/** Where something lies on the dial through the day, ready to be looked up on the UI thread. */
interface Track {
  minutes: number[];
  xs: number[];
  ys: number[];
}

export function trackOf(path: SunPathPoint[], place: (sun: SunPathPoint) => DialPoint): Track {
  const points = path.map(place);
  return {
    minutes: path.map(({ minute }) => minute),
    xs: points.map(({ x }) => x),
    ys: points.map(({ y }) => y),
  };
}

export function pointOnTrack({ minutes, xs, ys }: Track, minute: number): DialPoint {
  'worklet';
  return {
    x: interpolate(minute, minutes, xs, 'clamp'),
    y: interpolate(minute, minutes, ys, 'clamp'),
  };
}
