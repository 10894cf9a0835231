import type { RecordData } from '@caravan/schema';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { utcOffsetAt } from '../sky';
import type { GpxTrack } from './gpx';

type TripDays = Pick<RecordData<'trip'>, 'startDate' | 'endDate'>;

const dayAfter = (day: string) => lightFormat(addDays(parseISO(day), 1), 'yyyy-MM-dd');
const utcDay = (instant: Date) => instant.toISOString().slice(0, 10);

/** Today while the trip lasts, and otherwise the trip's day after its last entry. */
export function nextEntryDay(
  { startDate, endDate }: TripDays,
  entryDays: readonly string[],
  today: string,
): string {
  const last = entryDays.reduce((a, b) => (a > b ? a : b), '');
  if (today >= startDate && today >= last && today <= (endDate ?? today)) return today;
  const next = last < startDate ? startDate : dayAfter(last);
  return endDate !== null && next > endDate ? endDate : next;
}

/** So far, for a trip that has no end yet. */
export const nightsOf = ({ startDate, endDate }: TripDays, today: string): number =>
  Math.max(0, differenceInCalendarDays(parseISO(endDate ?? today), parseISO(startDate)));

/** The day on which a track begins, by the clock of that place. Undefined if it has no times. */
export function dayOfTrack({ points, utcOffsetMinutes }: GpxTrack): string | undefined {
  const first = points.find(({ seconds }) => seconds !== null);
  if (!first?.seconds) return undefined;
  const start = new Date(first.seconds * 1000);
  return utcDay(addMinutes(start, utcOffsetMinutes ?? utcOffsetAt(first, utcDay(start))));
}
