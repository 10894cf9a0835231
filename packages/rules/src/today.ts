import type { Entity, Trip } from '@caravan/schema';

/** The stay with the soonest arrival from today on. One without a date has no place in the order. */
export function nextStay<Stay extends Pick<Entity<'plannedStay'>, 'arrival'>>(
  stays: readonly Stay[],
  today: string,
): (Stay & { arrival: string }) | undefined {
  return stays
    .filter((stay): stay is Stay & { arrival: string } => (stay.arrival ?? '') >= today)
    .sort((a, b) => a.arrival.localeCompare(b.arrival))[0];
}

/** Of the trips that have begun and not ended, the one begun last. */
export function openTrip<Dated extends Pick<Trip, 'startDate' | 'endDate'>>(
  trips: readonly Dated[],
  today: string,
): Dated | undefined {
  return trips
    .filter(({ startDate, endDate }) => startDate <= today && (endDate ?? today) >= today)
    .sort((a, b) => b.startDate.localeCompare(a.startDate))[0];
}
