import type { Position } from '@caravan/schema';
import { daylight, type Sunlight } from './daylight';
import { localDay } from './local-time';
import type { SkyObstacle } from './skyline';
import { DAY_MINUTES, MINUTE_MS, sunDay, type LocalDay } from './sun-day';

/** Divides the half hour, so that no step straddles the wanted hours' edge. */
const STEP_MINUTES = 3;
const DAY_MS = DAY_MINUTES * MINUTE_MS;
/** The sun's path changes little in a week. */
const DAYS_APART = 7;
const MOST_DAYS = 5;

export interface Stay {
  /** The day that is drawn: the middle one of those with sun. */
  day: LocalDay;
  steps: Sunlight[];
  /** The steps of all the days that stand for the stay, and how many days those are. */
  allSteps: Sunlight[];
  dayCount: number;
}

/** The middle days of up to five equal parts of a stay. */
function datesStandingFor(from: string, to: string): string[] {
  const days = Math.max(1, (Date.parse(to) - Date.parse(from)) / DAY_MS + 1);
  const parts = Math.min(MOST_DAYS, Math.ceil(days / DAYS_APART));
  return Array.from({ length: parts }, (_, part) => {
    const daysIn = Math.floor((days * (part + 0.5)) / parts);
    return new Date(Date.parse(from) + daysIn * DAY_MS).toISOString().slice(0, 10);
  });
}

/** The sun at a place from one YYYY-MM-DD day to another. A day runs 12 hours each side of noon. */
export function sunOfStay(
  position: Position,
  { from, to }: { from: string; to: string },
  skyline: readonly SkyObstacle[],
): Stay {
  const days = datesStandingFor(from, to).map((date) => {
    const day = localDay(position, date);
    const fromMinute =
      Math.round(sunDay(day).noonMinute / STEP_MINUTES) * STEP_MINUTES - DAY_MINUTES / 2;
    const span = { fromMinute, toMinute: fromMinute + DAY_MINUTES };
    return { day, steps: daylight(day, span, skyline, STEP_MINUTES) };
  });
  const lit = days.filter(({ steps }) => steps.length > 0);
  return {
    ...(lit[Math.floor(lit.length / 2)] ?? { day: localDay(position, from), steps: [] }),
    allSteps: lit.flatMap(({ steps }) => steps),
    dayCount: days.length,
  };
}
