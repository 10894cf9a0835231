// The filters of `matchingPitches` in the rules, as SQL.
import {
  cutAtNewYear,
  lowestMeanShownAs,
  stayOf,
  typedWords,
  usualCurrency,
  type TypedWord,
} from '@caravan/rules';
import { facilities, type OpenSpan, type PitchFilters } from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import { allOf } from '../../../core/database/conditions';
import { anyOf } from './search-geometry';

export interface Forgiving {
  /** Whether a word may have one typing error. */
  forgiving?: boolean;
}

/** The text of an `int4multirange`. */
export function dayRangesOf(spans: readonly OpenSpan[]): string {
  const number = (monthDay: string) => Number(monthDay.replace('-', ''));
  const ranges = spans
    .flatMap(cutAtNewYear)
    .map(({ from, to }) => `[${number(from)},${number(to)}]`);
  return `{${ranges.join()}}`;
}

const like = (pattern: string) => sql`folded_name like ${pattern}`;

function hasWord({ exact, slip }: TypedWord, forgiving: boolean): SQL {
  if (!forgiving || !slip) return like(exact);
  // As a number, the planner takes it to be rare, without trying it on its sample of names.
  const hasSlip = sql`(folded_name ~ ${slip.source})::int = 1`;
  return anyOf([like(exact), allOf(anyOf(slip.halves.map(like)), hasSlip)]);
}

export function hasName({ q, forgiving = false }: PitchFilters & Forgiving): SQL {
  const words = typedWords(q);
  return words ? allOf(...words.map((word) => hasWord(word, forgiving))) : sql`false`;
}

/** All filters but those on the pitch's name and place. */
export function factConditions(filters: PitchFilters): SQL[] {
  const { type = [], minRating, minStars, outfitM, maxPrice, currency = usualCurrency } = filters;
  const stay = stayOf(filters);
  return [
    type.length > 0 && sql`type in ${type}`,
    minRating !== undefined && sql`avg_rating >= ${lowestMeanShownAs(minRating)}`,
    minStars !== undefined && sql`official_stars >= ${minStars}`,
    outfitM !== undefined && sql`room_m >= ${outfitM}`,
    ...(filters.facilities ?? []).map(
      (name) => sql`facility_bits & ${2 ** facilities.indexOf(name)} > 0`,
    ),
    maxPrice !== undefined &&
      sql`(price_amount = 0 or price_currency = ${currency} and price_amount <= ${maxPrice})`,
    stay && sql`(open_days is null or open_days @> ${dayRangesOf([stay])}::int4multirange)`,
  ].filter((condition) => !!condition);
}
