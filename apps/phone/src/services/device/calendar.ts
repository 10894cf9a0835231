import { dayOnClock, instantOnClock, zoneClock } from '@caravan/rules';

/** A clock keeps its zone, but is too slow to make for every row of a list. */
const clockLifetimeMs = 5000;
let latest: { clock: Intl.DateTimeFormat; madeAt: number } | undefined;

function deviceClock() {
  if (!latest || Math.abs(Date.now() - latest.madeAt) > clockLifetimeMs)
    latest = { clock: zoneClock(), madeAt: Date.now() };
  return latest.clock;
}

/** The day on the device's calendar, as YYYY-MM-DD. */
export const calendarDay = (instant = new Date()): string => dayOnClock(deviceClock(), instant);

/** Local noon, which no clock change moves to another day. */
export const noonOf = (day: string): Date => instantOnClock(deviceClock(), day, 12);
