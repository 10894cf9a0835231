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
import { isListed } from './pitches.table';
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

function hasWord({ exact, slips, halves }: TypedWord, forgiving: boolean): SQL {
  if (!forgiving || slips.length === 0) return like(exact);
  // `is true` keeps the planner from looking up each slip in the index.
  const hasSlip = sql`(folded_name like any(${sql.param(slips)}::text[])) is true`;
  return anyOf([like(exact), allOf(anyOf(halves.map(like)), hasSlip)]);
}

/** All but those on the pitch's place. */
export function passesFilters(filters: PitchFilters & Forgiving): SQL {
  const { type = [], minRating, minStars, outfitM, maxPrice, currency = usualCurrency } = filters;
  const stay = stayOf(filters);
  return allOf(
    isListed,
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
    ...(typedWords(filters.q)?.map((word) => hasWord(word, filters.forgiving ?? false)) ?? [
      sql`false`,
    ]),
  );
}
