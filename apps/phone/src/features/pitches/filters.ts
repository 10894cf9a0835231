import { facilities, pitchTypes, type PitchFilters } from '@caravan/schema';
import { z } from 'zod';

/** What the user has switched on. It is remembered on the device. */
export const filterChoiceSchema = z.object({
  type: z.array(z.enum(pitchTypes)),
  facilities: z.array(z.enum(facilities)),
  minRating: z.number().nullable(),
  fits: z.boolean(),
});
export type FilterChoice = z.infer<typeof filterChoiceSchema>;

export const noFilters: FilterChoice = { type: [], facilities: [], minRating: null, fits: false };

/** With no caravan set up, "fits" can only ask whether caravans are allowed. */
const shortestOutfitM = 1;

export function filtersOf(
  choice: FilterChoice,
  q: string,
  outfitM = shortestOutfitM,
): PitchFilters {
  return {
    q: q || undefined,
    type: choice.type,
    facilities: choice.facilities,
    minRating: choice.minRating ?? undefined,
    outfitM: choice.fits ? outfitM : undefined,
  };
}

export function countOf({ type, facilities, minRating, fits }: FilterChoice): number {
  return type.length + facilities.length + Number(minRating !== null) + Number(fits);
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
