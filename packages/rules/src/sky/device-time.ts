// On Hermes, `Date` keeps the zone in which the app started. A new Intl formatter asks the system.
import { MINUTE_MS } from './sun-day';
import { offsetOnClock, zoneClock } from './zone-clock';

/** A formatter is too slow to make for every row of a list. */
const clockLifetimeMs = 5000;
let latest: { clock: Intl.DateTimeFormat; madeAt: number } | undefined;

function offsetMsAt(instantMs: number): number {
  if (!latest || Math.abs(Date.now() - latest.madeAt) > clockLifetimeMs)
    latest = { clock: zoneClock(), madeAt: Date.now() };
  return offsetOnClock(latest.clock, instantMs) * MINUTE_MS;
}

/** The day on the device's calendar, as YYYY-MM-DD. */
export function deviceDay(instant: Date): string {
  const ms = instant.getTime();
  return new Date(ms + offsetMsAt(ms)).toISOString().slice(0, 10);
}

/** When the device's clock shows this hour of a YYYY-MM-DD day. Negative hours reach earlier days. */
export function deviceInstant(day: string, hour: number): Date {
  const shownMs = Date.parse(day) + hour * 60 * MINUTE_MS;
  // The second look corrects for a clock change between the first guess and the answer.
  return new Date(shownMs - offsetMsAt(shownMs - offsetMsAt(shownMs)));
}
