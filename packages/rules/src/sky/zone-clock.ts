import { DAY_MINUTES, MINUTE_MS } from './sun-day';

const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/**
 * Throws for a zone that the system lacks. Without a zone it takes the device's as it is now,
 * whereas Hermes's `Date` keeps the one in which the app started.
 */
export const zoneClock = (timeZone?: string) =>
  new Intl.DateTimeFormat('en-US', {
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
    ...(timeZone && { timeZone }),
  });

/**
 * Minutes ahead of UTC, read from the clock's text: Hermes's `formatToParts` is unreliable on iOS,
 * and older Androids cannot name an offset. iOS may show 12 or 24 hours, whichever was asked for.
 */
export function offsetOnClock(clock: Intl.DateTimeFormat, instantMs: number): number {
  const shown = clock.format(instantMs);
  const [, hour, minute, half] = /(\d+):(\d+)\s*([AP]M)?/.exec(shown) ?? [];
  const localHour = half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : Number(hour) % 24;
  const utc = new Date(instantMs);
  const weekday = weekdays.findIndex((name) => shown.includes(name));
  const daysAhead = ((weekday - utc.getUTCDay() + 8) % 7) - 1;
  const hoursAhead = localHour - utc.getUTCHours();
  return daysAhead * DAY_MINUTES + hoursAhead * 60 + Number(minute) - utc.getUTCMinutes();
}

/** The YYYY-MM-DD day that a clock shows at an instant. */
export function dayOnClock(clock: Intl.DateTimeFormat, instant: Date): string {
  const ms = instant.getTime();
  return new Date(ms + offsetOnClock(clock, ms) * MINUTE_MS).toISOString().slice(0, 10);
}

/** When a clock shows this hour of a YYYY-MM-DD day. Negative hours reach earlier days. */
export function instantOnClock(clock: Intl.DateTimeFormat, day: string, hour: number): Date {
  const shownMs = Date.parse(day) + hour * 60 * MINUTE_MS;
  const withOffsetAt = (ms: number) => shownMs - offsetOnClock(clock, ms) * MINUTE_MS;
  // The second look corrects for a clock change between the first guess and the answer.
  return new Date(withOffsetAt(withOffsetAt(shownMs)));
}
