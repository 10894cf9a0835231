import { nightsOf as nightsOfTrip } from '@caravan/rules';
import type { Entity } from '@caravan/schema';

export type PlannedStay = Entity<'plannedStay'>;

const undated = '9999';

/** By arrival. Those without a date come last. */
export const inTravelOrder = (stays: readonly PlannedStay[]) =>
  [...stays].sort(
    (a, b) =>
      (a.arrival ?? undated).localeCompare(b.arrival ?? undated) || a.name.localeCompare(b.name),
  );

export const nightsOf = ({ arrival, departure }: PlannedStay) =>
  arrival ? nightsOfTrip({ startDate: arrival, endDate: departure }, arrival) : 0;
