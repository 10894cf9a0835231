import { assessLoad, type LoadAssessment } from '../assess';
import { problemOf } from '../balance/problem';
import { mostCalm } from '../balance/search';
import { isAboard, leverOf, leversOf, massOf, placementOf } from '../cargo';
import type { Cargo, LoadCaravan } from '../model';
import { noseWindow } from '../standing';
import { calmOf, clearlyBetter, swaySlopes } from './estimate';

export type SwayWord = 'good' | 'fair' | 'poor';

export interface SwayComparison {
  word: SwayWord;
  damping: number;
  /** With any number of moves under the owner's constraints. */
  bestDamping: number;
}

/** How far below the best damping ratio a packing may be. Nobody packs the very best. */
const widestGap = { good: 0.02, fair: 0.06 };

/** The packing against the best that the same cargo allows. */
export function compareSway(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadAssessment = assessLoad(caravan, items),
): SwayComparison {
  const slopes = swaySlopes(caravan, now);
  const toKg = Math.max(now.tongueKg, Math.min(now.band.nearKg, noseWindow(caravan, now).toKg));
  const goal = { fromKg: -Infinity, toKg, sideKg: Infinity, lenient: true };
  const { damping } = slopes;
  const bestDamping = damping + Math.max(0, mostCalm(problemOf(caravan, items, now, goal, slopes)));
  const gap = bestDamping - damping;
  const word = gap < widestGap.good ? 'good' : gap < widestGap.fair ? 'fair' : 'poor';
  return { word, damping, bestDamping };
}

/** An item that costs less damping than this is not worth naming. */
const noticeable = clearlyBetter / 10;

/** The items that cost the most damping by not being over the axle, the worst first. */
export function swayBlame<Item extends Cargo>(caravan: LoadCaravan, items: readonly Item[]) {
  const slopes = swaySlopes(caravan, assessLoad(caravan, items));
  const levers = leversOf(caravan);
  return items
    .filter((item) => isAboard(item) && placementOf(item) !== 'fixed')
    .map((item) => ({ item, loss: -massOf(item) * calmOf(slopes, leverOf(levers, item)) }))
    .filter(({ loss }) => loss >= noticeable)
    .sort((a, b) => b.loss - a.loss)
    .map(({ item }) => item);
}

/** How much sooner a swing dies away, from 0 to 1, or null where the two are about the same. */
export const settlesSooner = (damping: number, better: number): number | null =>
  better - damping < clearlyBetter ? null : better > 0 ? Math.min(1, 1 - damping / better) : 1;

/** The size of a swing that started at 1, so many cycles later. */
export const swingAt = (damping: number, cycles: number): number =>
  Math.exp(-2 * Math.PI * damping * cycles) * Math.cos(2 * Math.PI * cycles);
