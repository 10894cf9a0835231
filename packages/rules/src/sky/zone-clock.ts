import { DAY_MINUTES } from './sun-day';

const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Without a zone, the one that the device has now. Throws for a zone that the system lacks. */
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
