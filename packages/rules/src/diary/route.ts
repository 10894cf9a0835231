import {
  diaryLimits,
  type DiaryEntry,
  type Position,
  type RoutePart,
  type RoutePoint,
} from '@caravan/schema';
import { distanceKm } from '../geo';

export interface TrackPoint extends Position {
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
  const parts: PackedPoints[] = [];
  for (let start = 0; start < points.length; start += diaryLimits.pointsPerPart) {
    const stretch = points.slice(start, start + diaryLimits.pointsPerPart);
    parts.push({
      lat: toSteps(stretch.map(({ lat }) => lat * unitsPerDegree)),
      lon: toSteps(stretch.map(({ lon }) => lon * unitsPerDegree)),
      time: toSteps(stretch.map(({ seconds }) => seconds)),
    });
  }
  return parts;
}

export const isOnEarth = ({ lat, lon }: Position) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** A part can come from any client, so what is no place or no time is left out. */
export function unpackPoints(part: PackedPoints): TrackPoint[] {
  const [lons, times] = [fromSteps(part.lon), fromSteps(part.time)];
  return fromSteps(part.lat)
    .slice(0, diaryLimits.pointsPerPart)
    .map((lat, index) => {
      const seconds = times[index] ?? NaN;
      return {
        lat: (lat ?? NaN) / unitsPerDegree,
        lon: (lons[index] ?? NaN) / unitsPerDegree,
        seconds: seconds >= 0 && seconds <= lastSecond ? seconds : null,
      };
    })
    .filter(isOnEarth);
}

/** An entry's imported points, then those that were added one at a time. */
export function routeOf(
  { route = [] }: Pick<DiaryEntry, 'route'>,
  parts: readonly RoutePart[],
): TrackPoint[] {
  return [...parts]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap(unpackPoints)
    .concat(
      route.map(({ lat, lon, t }) => ({ lat, lon, seconds: t ? Date.parse(t) / 1000 : null })),
    );
}

export function toRoutePoint({ lat, lon, seconds }: TrackPoint): RoutePoint {
  return {
    lat,
    lon,
    t: seconds === null ? null : new Date(Math.round(seconds * 1000)).toISOString(),
  };
}

export function routeLengthKm(route: readonly Position[]): number {
  return route.reduce((km, point, index) => km + distanceKm(route[index - 1] ?? point, point), 0);
}

/** Evenly spread points of a route, at most `most` of them, and always both ends. */
export function thinRoute<Point>(route: readonly Point[], most: number): Point[] {
  const stride = Math.max(1, Math.ceil((route.length - 1) / (Math.max(2, most) - 1)));
  return route.filter((_, index) => index % stride === 0 || index === route.length - 1);
}
