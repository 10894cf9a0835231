import timeZoneAt from '@photostructure/tz-lookup';
import type { Position } from '@caravan/schema';
import { DAY_MINUTES, MINUTE_MS, MINUTES_PER_DEGREE, type LocalDay } from './sun-day';

/** Zones that an older phone does not know, and one that it does know with the same clocks. */
const olderNames: Record<string, string | undefined> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'Asia/Qostanay': 'Asia/Almaty',
  'Asia/Yangon': 'Asia/Rangoon',
  'Pacific/Kanton': 'Pacific/Enderbury',
};
const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const clocks = new Map<string, Intl.DateTimeFormat | null>();

/** Null if the system has never heard of the zone. */
function clockOf(zone: string): Intl.DateTimeFormat | null {
  if (!clocks.has(zone)) {
    try {
      const timeZone = olderNames[zone] ?? zone;
      const parts = { weekday: 'short', hour: 'numeric', minute: '2-digit' } as const;
      clocks.set(zone, new Intl.DateTimeFormat('en-US', { ...parts, timeZone }));
    } catch {
      clocks.set(zone, null);
    }
  }
  return clocks.get(zone) ?? null;
}

/**
 * Reads the zone's clock as text: Hermes's `formatToParts` is unreliable on iOS, and older
 * Androids cannot name an offset. iOS may show 12 or 24 hours, whichever was asked for.
 */
function offsetAtInstant({ lat, lon }: Position, instantMs: number): number {
  const shown = clockOf(timeZoneAt(lat, lon))?.format(instantMs);
  if (shown === undefined) return Math.round(lon / 15) * 60;
  const [, hour, minute, half] = /(\d+):(\d+)\s*([AP]M)?/.exec(shown) ?? [];
  const localHour = half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : Number(hour) % 24;
  const utc = new Date(instantMs);
  const weekday = weekdays.findIndex((name) => shown.includes(name));
  const daysAhead = ((weekday - utc.getUTCDay() + 8) % 7) - 1;
  const hoursAhead = localHour - utc.getUTCHours();
  return daysAhead * DAY_MINUTES + hoursAhead * 60 + Number(minute) - utc.getUTCMinutes();
}

/** The place's offset from UTC in minutes, at its noon on a YYYY-MM-DD day. */
export function utcOffsetAt(position: Position, date: string): number {
  const atNoon = (offsetMinutes: number) =>
    offsetAtInstant(position, Date.parse(`${date}T12:00:00Z`) - offsetMinutes * MINUTE_MS);
  return atNoon(atNoon(position.lon * MINUTES_PER_DEGREE));
}

export const localDay = (position: Position, date: string): LocalDay => ({
  position,
  date,
  utcOffsetMinutes: utcOffsetAt(position, date),
});

/** The date and the minute that the place's clocks show at an instant. */
export function localTimeAt(position: Position, instant: Date): { date: string; minute: number } {
  const ms = instant.getTime();
  const clock = new Date(ms + offsetAtInstant(position, ms) * MINUTE_MS);
  return {
    date: clock.toISOString().slice(0, 10),
    minute: clock.getUTCHours() * 60 + clock.getUTCMinutes(),
  };
}
