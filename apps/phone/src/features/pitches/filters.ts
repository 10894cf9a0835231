import { facilities, nightlyPriceSchema, pitchTypes, type PitchFilters } from '@caravan/schema';
import { z } from 'zod';

/** What the user has switched on. It is remembered on the device. */
export const filterChoiceSchema = z.object({
  type: z.array(z.enum(pitchTypes)),
  facilities: z.array(z.enum(facilities)),
  minRating: z.number().nullable(),
  fits: z.boolean(),
  minStars: z.number().nullable().default(null),
  maxPrice: nightlyPriceSchema.nullable().default(null),
  /** Arrival and departure. */
  dates: z.object({ from: z.string(), to: z.string() }).nullable().default(null),
});
export type FilterChoice = z.infer<typeof filterChoiceSchema>;

export const noFilters = filterChoiceSchema.parse({
  type: [],
  facilities: [],
  minRating: null,
  fits: false,
});

/** With no caravan set up, "fits" can only ask whether caravans are allowed. */
const shortestOutfitM = 1;

export function filtersOf(choice: FilterChoice, outfitM = shortestOutfitM): PitchFilters {
  return {
    type: choice.type,
    facilities: choice.facilities,
    minRating: choice.minRating ?? undefined,
    minStars: choice.minStars ?? undefined,
    outfitM: choice.fits ? outfitM : undefined,
    maxPrice: choice.maxPrice?.amount,
    currency: choice.maxPrice?.currency,
    openOn: choice.dates?.from,
    openUntil: choice.dates?.to,
  };
}

export function countOf({ type, facilities, ...others }: FilterChoice): number {
  return type.length + facilities.length + Object.values(others).filter(Boolean).length;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
