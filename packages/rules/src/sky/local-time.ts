import timeZoneAt from '@photostructure/tz-lookup';
import type { Position } from '@caravan/schema';
import { MINUTE_MS, MINUTES_PER_DEGREE, type LocalDay } from './sun-day';
import { offsetOnClock, zoneClock } from './zone-clock';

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

const clocks = new Map<string, Intl.DateTimeFormat | null>();

/** Null if the system has never heard of the zone. */
function clockOf(zone: string): Intl.DateTimeFormat | null {
  if (!clocks.has(zone)) {
    try {
      clocks.set(zone, zoneClock(olderNames[zone] ?? zone));
    } catch {
      clocks.set(zone, null);
    }
  }
  return clocks.get(zone) ?? null;
}

function offsetAtInstant({ lat, lon }: Position, instantMs: number): number {
  const clock = clockOf(timeZoneAt(lat, lon));
  return clock ? offsetOnClock(clock, instantMs) : Math.round(lon / 15) * 60;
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
