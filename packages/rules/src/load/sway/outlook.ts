import { assessLoad } from '../assess';
import { searchGreen, steadiestPlan } from '../balance/balance';
import { isAboard, leverOf, leversOf, massOf, placementOf } from '../cargo';
import type { Cargo, LoadCaravan, Spot } from '../model';
import { indexOfNamed, type Move } from '../rearrange';
import { compareSway } from './compare';
import { calmOf, clearlyBetter, dampingOf, swaySlopes } from './estimate';

/** An item that costs less damping than this is not worth naming. */
const noticeable = clearlyBetter / 10;

/** How a packing sways, what is to blame, and a clearly better packing if there is one. */
export function swayOutlook<Item extends Cargo>(caravan: LoadCaravan, items: readonly Item[]) {
  const now = assessLoad(caravan, items);
  const { word, damping, bestDamping } = compareSway(caravan, items, now);
  const [slopes, levers] = [swaySlopes(caravan, now), leversOf(caravan)];
  const calmAt = (spot: Spot) => (levers[spot] ? calmOf(slopes, levers[spot]) : 0);

  const plan = steadiestPlan(caravan, items, searchGreen(caravan, items, now));
  const indexOf = indexOfNamed(items, plan?.moves ?? []);
  const gainOf = ({ itemId, qty, from, to }: Move) =>
    qty * (items[indexOf.get(itemId) ?? -1]?.massKg ?? 0) * (calmAt(to) - calmAt(from));
  const reachable = plan && { damping: dampingOf(caravan, plan.after), moves: plan.moves };
  // While green is out of reach there are no moves to name, only the best that the cargo allows.
  const rival = reachable ?? { damping: word === 'good' ? damping : bestDamping, moves: [] };
  return {
    word,
    damping,
    /** What costs damping by not being over the axle, the worst first. */
    blamed: items
      .filter((item) => isAboard(item) && placementOf(item) !== 'fixed')
      .map((item) => ({ item, loss: -massOf(item) * calmOf(slopes, leverOf(levers, item)) }))
      .filter(({ loss }) => loss >= noticeable)
      .sort((a, b) => b.loss - a.loss)
      .map(({ item }) => item),
    /** Null where the two are about the same. */
    better:
      rival.damping - damping < clearlyBetter
        ? null
        : {
            damping: rival.damping,
            /** The share of its swings that a gust would be shorter by, up to 1. */
            sooner: damping > 0 ? 1 - damping / rival.damping : 1,
            /** The most helpful first. */
            moves: [...rival.moves].sort((a, b) => gainOf(b) - gainOf(a)),
          },
  };
}

/** The size of a swing that began at 1, so many cycles later. It never grows: that depends on speed. */
export const swingAt = (damping: number, cycles: number): number =>
  Math.exp(-2 * Math.PI * Math.max(0, damping) * cycles) * Math.cos(2 * Math.PI * cycles);
