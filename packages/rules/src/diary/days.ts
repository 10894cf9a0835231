import type { RecordData } from '@caravan/schema';
import { utcOffsetAt } from '../sky';
import type { GpxTrack } from './gpx';

type TripDays = Pick<RecordData<'trip'>, 'startDate' | 'endDate'>;

const dayMs = 86_400_000;
const dayAt = (ms: number) => new Date(ms).toISOString().slice(0, 10);

/** Today while the trip lasts, and otherwise the trip's day after its last entry. */
export function nextEntryDay(
  { startDate, endDate }: TripDays,
  entryDays: readonly string[],
  today: string,
): string {
  const last = entryDays.reduce((a, b) => (a > b ? a : b), '');
  if (today >= startDate && today >= last && today <= (endDate ?? today)) return today;
  const next = last < startDate ? startDate : dayAt(Date.parse(last) + dayMs);
  return endDate !== null && next > endDate ? endDate : next;
}

/** So far, for a trip that has no end yet. */
export const nightsOf = ({ startDate, endDate }: TripDays, today: string): number =>
  Math.max(0, (Date.parse(endDate ?? today) - Date.parse(startDate)) / dayMs);

/** The day on which a track begins, by the clock of that place. Undefined if it has no times. */
export function dayOfTrack({ points, utcOffsetMinutes }: GpxTrack): string | undefined {
  const first = points.find(({ seconds }) => seconds !== null);
  if (!first?.seconds) return undefined;
  const ms = first.seconds * 1000;
  return dayAt(ms + 60_000 * (utcOffsetMinutes ?? utcOffsetAt(first, dayAt(ms))));
}
