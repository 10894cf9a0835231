import type { MergeRules } from '@caravan/schema';
import { isSame, pickFields, type Fields } from './values';

export interface Counted {
  count: number;
  /** Records of their own, for things that do not belong in this one. */
  parts: Fields[];
  /** How many more were taken out than there were. */
  shortfall: number;
}

/**
 * Adds up both sides' changes to a counter that both began at `from`. A side that moves a record
 * moves only the things that it saw, so the other side's additions stay where they were put.
 */
export function mergeCount(
  { field, most, where, tick }: NonNullable<MergeRules['counter']>,
  from: number,
  sides: readonly Fields[],
  merged: Fields,
): Counted {
  const parts: Fields[] = [];
  let count = from;
  for (const side of sides) {
    const added = Number(side[field]) - from;
    const place = pickFields(side, where);
    if (added > 0 && !isSame(place, pickFields(merged, where)))
      parts.push({ ...merged, ...place, [field]: added, [tick]: side[tick] });
    else count += added;
  }
  if (count > most) parts.push({ ...merged, [field]: count - most, [tick]: false });
  return { count: Math.max(0, Math.min(count, most)), parts, shortfall: Math.max(0, -count) };
}
