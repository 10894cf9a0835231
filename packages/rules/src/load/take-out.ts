import { assessLoad, assessTotals, statusRank } from './assess';
import { isMovable, leversOf, massOf, roundingKg, withMass } from './cargo';
import type { Cargo, Lever, LoadCaravan, LoadTotals } from './cargo';
import type { Rearrangement, Removal } from './rearrange';

/**
 * Few items whose removal relieves `excessKg`, where a kilogram in a zone relieves `reliefOf`.
 * The largest go first, unless `firstFrom` favours one end (1 the front, -1 the rear). The last is
 * the one that ends in the best colour with the least left behind.
 * Null if everything that may be taken out is not enough.
 */
function takeOut(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  excessKg: number,
  reliefOf: (lever: Lever) => number,
  firstFrom = 0,
): Removal[] | null {
  const levers = leversOf(caravan);
  const candidates = items
    .filter(isMovable)
    .map((item) => ({ item, reliefKg: massOf(item) * reliefOf(levers[item.zone]) }))
    .filter(({ reliefKg }) => reliefKg > 0)
    .sort(
      (a, b) =>
        firstFrom * (levers[b.item.zone].tongue - levers[a.item.zone].tongue) ||
        b.reliefKg - a.reliefKg,
    );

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
    if (reliefKg < leftKg) continue;
    const qty = Math.min(item.qty, Math.max(1, Math.ceil((leftKg / reliefKg) * item.qty)));
    const kg = qty * item.massKg;
    const rank = statusRank[assessTotals(caravan, withMass(totals, levers[item.zone], -kg)).status];
    if (!last || (rank - last.rank || kg - last.kg) < 0) last = { itemId: item.id, qty, rank, kg };
  }
  return last ? [...removals, { itemId: last.itemId, qty: last.qty }] : null;
}

/** What to take out so that the nose is `excessKg` lighter. */
export const relieveNose = (caravan: LoadCaravan, items: readonly Cargo[], excessKg: number) =>
  takeOut(caravan, items, excessKg, (lever) => lever.tongue);

/**
 * What to take out so that the caravan is `excessKg` lighter. Where it comes from changes the tongue
 * load, so up to three selections are tried, and `resultOf` says what each one leads to.
 */
export function shedMass(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  excessKg: number,
  resultOf: (removals: Removal[]) => Rearrangement,
): Rearrangement | null {
  let best: Rearrangement | null = null;
  for (const firstFrom of [0, -1, 1]) {
    const removals = takeOut(caravan, items, excessKg, () => 1, firstFrom);
    if (!removals) break;
    const result = resultOf(removals);
    if (!best || statusRank[result.after.status] < statusRank[best.after.status]) best = result;
    if (best.after.status === 'green') break;
  }
  return best;
}
