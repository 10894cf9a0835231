import type { ZoneCode } from '@caravan/schema';
import { assessLoad, assessTotals, tongueShares, type LoadAssessment } from './assess';
import { leversOf, withMass } from './cargo';
import type { Cargo, Lever, LoadCaravan } from './cargo';
import { rearrangement, type Rearrangement, type Removal } from './rearrange';
import { suggestMoves } from './suggest-moves';
import { relieveNose, shedMass } from './take-out';

export type Recommendation =
  | ({ kind: 'move'; kg: number } & Rearrangement)
  /** `removals` is empty when only pinned items, or none, could make the difference. */
  | ({ kind: 'reduce'; kg: number } & Rearrangement)
  | { kind: 'addAtFront'; kg: number; zone: ZoneCode; after: LoadAssessment };

const mostRecommendations = 3;
/** Aim this far inside the green band, so that the rounded figure reads as inside it too. */
const insideKg = 0.5;

const frontLever = (caravan: LoadCaravan): Lever =>
  Object.values(leversOf(caravan)).reduce((a, b) => (b.tongue > a.tongue ? b : a));

/** What to leave behind so that the mass is permitted or, if it is, so that the nose is not too heavy. */
function reduce(caravan: LoadCaravan, items: readonly Cargo[], now: LoadAssessment) {
  const without = (removals: Removal[]) => rearrangement(caravan, items, { removals, moves: [] });
  if (now.massStatus === 'red') {
    const kg = -now.payloadLeftKg;
    return {
      kind: 'reduce' as const,
      kg,
      ...(shedMass(caravan, items, kg, without) ?? without([])),
    };
  }

  const { limitKg, nearKg, hasGreen } = now.band;
  const downTo = (tongueKg: number) => relieveNose(caravan, items, now.tongueKg - tongueKg);
  const removals =
    (hasGreen ? downTo(nearKg - insideKg) : null) ??
    (now.finding === 'overLimit' ? downTo(limitKg) : null);
  const result = removals && without(removals);
  if (result && result.after.status !== 'red') {
    return { kind: 'reduce' as const, kg: now.totalKg - result.after.totalKg, ...result };
  }
  const { tongue } = frontLever(caravan);
  if (now.finding !== 'overLimit' || tongue <= 0) return null;
  return { kind: 'reduce' as const, kg: (now.tongueKg - limitKg) / tongue, ...without([]) };
}

/** The whole kilograms to add in the front zone for a nose that is too light, if they fit. */
export function addAtFront(caravan: LoadCaravan, now: LoadAssessment) {
  const front = frontLever(caravan);
  const { hasGreen, leastKg, nearKg } = now.band;
  // Added mass also raises the least tongue load, which is a share of the total.
  const gain = front.tongue - (hasGreen ? tongueShares[caravan.region ?? 'europe'].least : 0);
  const shortKg = (hasGreen ? leastKg : nearKg) - now.tongueKg;
  if (gain <= 0 || shortKg <= 0) return null;
  const kg = Math.ceil(shortKg / gain);
  const after = assessTotals(caravan, withMass(now, front, kg));
  return after.status === 'red'
    ? null
    : { kind: 'addAtFront' as const, kg, zone: front.code, after };
}

/** Up to three things to do, best first, each with its result. */
export function recommend(caravan: LoadCaravan, items: readonly Cargo[]): Recommendation[] {
  const now = assessLoad(caravan, items);
  const moves = suggestMoves(caravan, items).map((move): Recommendation => {
    const kg = move.qty * (items.find((item) => item.id === move.itemId)?.massKg ?? 0);
    return { kind: 'move', kg, ...rearrangement(caravan, items, { removals: [], moves: [move] }) };
  });

  const tooHeavy =
    now.finding === 'overLimit' || (now.finding === 'nearLimit' && now.band.hasGreen);
  const stuck = moves.length === 0;
  const remedy =
    now.massStatus === 'red' || (stuck && tooHeavy)
      ? reduce(caravan, items, now)
      : stuck && addAtFront(caravan, now);
  return (remedy ? [remedy, ...moves] : moves).slice(0, mostRecommendations);
}
