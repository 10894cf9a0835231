import {
  diaryLimits,
  type RecordInput,
  type LinePoint,
  type Position,
  type RoutePart,
  type RoutePoint,
} from '@caravan/schema';
import { distanceKm } from '../geo';

export interface TrackPoint extends LinePoint {
  /** Since 1970. */
  seconds: number | null;
}

export type PackedPoints = Pick<RoutePart, 'lat' | 'lon' | 'time'>;

const unitsPerDegree = 1e6;
const lastSecond = Date.UTC(9999, 11, 31) / 1000;

function toSteps(values: (number | null)[]): string {
  let previous = 0;
  return values
    .map((value) => {
      if (value === null) return '';
      const step = Math.round(value) - previous;
      previous += step;
      return step;
    })
    .join();
}

function fromSteps(steps: string): (number | null)[] {
  let sum = 0;
  return steps.split(',').map((step) => (step === '' ? null : (sum += Number(step))));
}

/** To a millionth of a degree and a second, in parts that are each small enough to sync. */
export function packRoute(points: readonly TrackPoint[]): PackedPoints[] {
  const parts: (TrackPoint | null)[][] = [];
  let rows: (TrackPoint | null)[] | undefined;
  for (const point of points) {
    // A break stays in one part with the point that follows it.
    const added = point.afterBreak ? [null, point] : [point];
    if (!rows || rows.length + added.length > diaryLimits.pointsPerPart) parts.push((rows = []));
    rows.push(...added);
  }
  return parts.map((part) => ({
    lat: toSteps(part.map((row) => row && row.lat * unitsPerDegree)),
    lon: toSteps(part.map((row) => row && row.lon * unitsPerDegree)),
    time: toSteps(part.map((row) => row?.seconds ?? null)),
  }));
}

/** Whether two imports begin with the same points. One may have been stored without its breaks. */
export function beginsAlike(one: PackedPoints, other: PackedPoints): boolean {
  const opening = (steps: string) =>
    steps.slice(0, 400).split(',').filter(Boolean).slice(0, 20).join();
  return (['lat', 'lon', 'time'] as const).every(
    (name) => opening(one[name]) === opening(other[name]),
  );
}

/** Leaves points out, and hands their breaks on to the next one that stays. */
export function keepPoints<Point extends LinePoint>(
  route: readonly Point[],
  stays: (point: Point, index: number) => boolean,
): Point[] {
  const kept: Point[] = [];
  let isBroken = false;
  route.forEach((point, index) => {
    isBroken ||= point.afterBreak === true;
    if (!stays(point, index)) return;
    kept.push(isBroken ? { ...point, afterBreak: true } : point);
    isBroken = false;
  });
  return kept;
}

export const isOnEarth = ({ lat, lon }: Position) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** A part can come from any client, so what is no place or no time is left out. */
export function unpackPoints(part: PackedPoints): TrackPoint[] {
  const [lons, times] = [fromSteps(part.lon), fromSteps(part.time)];
  return fromSteps(part.lat)
    .slice(0, diaryLimits.pointsPerPart)
    .map((lat, index, lats): TrackPoint => {
      const seconds = times[index] ?? NaN;
      return {
        lat: (lat ?? NaN) / unitsPerDegree,
        lon: (lons[index] ?? NaN) / unitsPerDegree,
        seconds: seconds >= 0 && seconds <= lastSecond ? seconds : null,
        ...(lats[index - 1] === null && { afterBreak: true }),
      };
    })
    .filter(isOnEarth);
}

/** The points that were added one at a time. Beside a track they stand alone: it holds the way. */
export function pickedPoints(
  route: RecordInput<'diaryEntry'>['route'] = [],
  hasTrack: boolean,
): TrackPoint[] {
  return route.map(({ lat, lon, t }) => ({
    lat,
    lon,
    seconds: t ? Date.parse(t) / 1000 : null,
    ...(hasTrack && { afterBreak: true }),
  }));
}

export const inPartOrder = (parts: readonly RoutePart[]): RoutePart[] =>
  [...parts].sort((a, b) => (a.id < b.id ? -1 : 1));

export function toRoutePoint({ lat, lon, seconds }: TrackPoint): RoutePoint {
  return {
    lat,
    lon,
    t: seconds === null ? null : new Date(Math.round(seconds * 1000)).toISOString(),
  };
}

export function routeLengthKm(route: readonly LinePoint[]): number {
  return route.reduce(
    (km, point, index) =>
      point.afterBreak ? km : km + distanceKm(route[index - 1] ?? point, point),
    0,
  );
}

/** The unbroken lines of a route. */
export function stretchesOf<Point extends LinePoint>(route: readonly Point[]): Point[][] {
  const stretches: Point[][] = [];
  let stretch: Point[] | undefined;
  for (const point of route) {
    if (!stretch || point.afterBreak) stretches.push((stretch = []));
    stretch.push(point);
  }
  return stretches;
}

/** Evenly spread points of a route, at most `most` of them, and always both ends. */
export function thinRoute<Point extends LinePoint>(route: readonly Point[], most: number): Point[] {
  const stride = Math.max(1, Math.ceil((route.length - 1) / (Math.max(2, most) - 1)));
  return keepPoints(route, (_, index) => index % stride === 0 || index === route.length - 1);
}
