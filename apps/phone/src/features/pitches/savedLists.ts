import type { Entity } from '@caravan/schema';

export type PlannedStay = Entity<'plannedStay'>;

const undated = '9999';

/** By arrival. Those without a date come last. */
export const inTravelOrder = (stays: readonly PlannedStay[]) =>
  [...stays].sort(
    (a, b) =>
      (a.arrival ?? undated).localeCompare(b.arrival ?? undated) || a.name.localeCompare(b.name),
  );

const dayMs = 86_400_000;

export const nightsOf = ({ arrival, departure }: PlannedStay) =>
  arrival && departure ? (Date.parse(departure) - Date.parse(arrival)) / dayMs : 0;
