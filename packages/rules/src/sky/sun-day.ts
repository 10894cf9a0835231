import type { Position } from '@caravan/schema';
import type { SkyDirection } from './angles';
import { sunHourAngleDeg, sunPosition } from './sun-position';

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
const HALF_DAY_MINUTES = DAY_MINUTES / 2;
export const MINUTES_PER_DEGREE = 4;
/** Refraction and the sun's radius keep it in sight until its centre is this low. */
const HORIZON_DEG = -0.833;
const PATH_STEP_MINUTES = 5;

/** A calendar day at a place. Its times are minutes from midnight, and may pass 0 or 1440. */
export interface LocalDay {
  position: Position;
  /** YYYY-MM-DD */
  date: string;
  utcOffsetMinutes: number;
}

export interface SunDay {
  kind: 'normal' | 'midnightSun' | 'polarNight';
  noonMinute: number;
  noon: SkyDirection;
  /** On the first and last day of the midnight sun, only one of the two is null. */
  sunriseMinute: number | null;
  sunsetMinute: number | null;
}

export interface SunPathPoint extends SkyDirection {
  minute: number;
}

const midnightMs = ({ date, utcOffsetMinutes }: LocalDay) =>
  Date.parse(`${date}T00:00:00Z`) - utcOffsetMinutes * MINUTE_MS;

export const instantOfMinute = (day: LocalDay, minute: number): Date =>
  new Date(midnightMs(day) + minute * MINUTE_MS);

export const sunAtMinute = (day: LocalDay, minute: number): SkyDirection =>
  sunPosition(day.position, instantOfMinute(day, minute));

export const isSunUp = ({ elevationDeg }: SkyDirection): boolean => elevationDeg > HORIZON_DEG;

/** The minute at which the sun crosses the horizon, or null if it is up at both ends. */
function horizonCrossing(day: LocalDay, noonMinute: number, nightMinute: number): number | null {
  if (isSunUp(sunAtMinute(day, nightMinute))) return null;
  let [up, down] = [noonMinute, nightMinute];
  while (Math.abs(up - down) > 0.01) {
    const middle = (up + down) / 2;
    if (isSunUp(sunAtMinute(day, middle))) up = middle;
    else down = middle;
  }
  return up;
}

export function sunDay(day: LocalDay): SunDay {
  const towardNoon = (minute: number) =>
    minute - sunHourAngleDeg(day.position, instantOfMinute(day, minute)) * MINUTES_PER_DEGREE;
  const noonMinute = towardNoon(towardNoon(HALF_DAY_MINUTES));
  const noon = sunAtMinute(day, noonMinute);
  if (!isSunUp(noon)) {
    return { kind: 'polarNight', noonMinute, noon, sunriseMinute: null, sunsetMinute: null };
  }
  const sunriseMinute = horizonCrossing(day, noonMinute, noonMinute - HALF_DAY_MINUTES);
  const sunsetMinute = horizonCrossing(day, noonMinute, noonMinute + HALF_DAY_MINUTES);
  const kind = sunriseMinute === null && sunsetMinute === null ? 'midnightSun' : 'normal';
  return { kind, noonMinute, noon, sunriseMinute, sunsetMinute };
}

/** The sun at even steps from sunrise to sunset, or round the clock. Empty in the polar night. */
export function sunPath(day: LocalDay): SunPathPoint[] {
  const { kind, noonMinute, sunriseMinute, sunsetMinute } = sunDay(day);
  if (kind === 'polarNight') return [];
  const first = sunriseMinute ?? noonMinute - HALF_DAY_MINUTES;
  const span = (sunsetMinute ?? noonMinute + HALF_DAY_MINUTES) - first;
  const steps = Math.max(1, Math.ceil(span / PATH_STEP_MINUTES));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const minute = first + (span * step) / steps;
    return { minute, ...sunAtMinute(day, minute) };
  });
}
