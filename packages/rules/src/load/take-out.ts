import { assessLoad, assessTotals, statusRank } from './assess';
import { isMovable, leversOf, massOf, roundingKg, withMass } from './cargo';
import type { Cargo, Lever, LoadCaravan, LoadTotals } from './cargo';
import type { Removal } from './rearrange';

/**
 * Few items whose removal relieves `excessKg`, where a kilogram in a zone relieves `reliefOf`.
 * The largest go first; the last is the one that ends in the best colour with the least left behind.
 * Null if everything that may be taken out is not enough.
 */
export function takeOut(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  excessKg: number,
  reliefOf: (lever: Lever) => number = () => 1,
): Removal[] | null {
  const levers = leversOf(caravan);
  const candidates = items
    .filter(isMovable)
    .map((item) => ({ item, reliefKg: massOf(item) * reliefOf(levers[item.zone]) }))
    .filter(({ reliefKg }) => reliefKg > 0)
    .sort((a, b) => b.reliefKg - a.reliefKg);

  const removals: Removal[] = [];
  let totals: LoadTotals = assessLoad(caravan, items);
  let leftKg = excessKg - roundingKg / 2;
  for (const { item, reliefKg } of candidates) {
    if (reliefKg >= leftKg) break;
    removals.push({ itemId: item.id, qty: item.qty });
    totals = withMass(totals, levers[item.zone], -massOf(item));
    leftKg -= reliefKg;
  }

  let last: (Removal & { rank: number; kg: number }) | undefined;
  for (const { item, reliefKg } of candidates.slice(removals.length)) {
    if (reliefKg < leftKg) break;
    const qty = Math.min(item.qty, Math.max(1, Math.ceil((leftKg / reliefKg) * item.qty)));
    const kg = qty * item.massKg;
    const rank = statusRank[assessTotals(caravan, withMass(totals, levers[item.zone], -kg)).status];
    if (!last || (rank - last.rank || kg - last.kg) < 0) last = { itemId: item.id, qty, rank, kg };
  }
  return last ? [...removals, { itemId: last.itemId, qty: last.qty }] : null;
}
