import type { Placement } from '@caravan/schema';
import { assessLoad, isLopsided, type LoadAssessment } from './assess';
import { entersTail, isMovable, leverOf, leversOf, placementOf, roundingKg } from './cargo';
import { isAdvisable, tailRoomKg, type Lever, type Levers } from './cargo';
import type { Cargo, LoadCaravan } from './model';
import type { Move } from './rearrange';
import { breaksLimit, noseWindow } from './standing';
import { findingStatus, statusRank, tongueFinding } from './tongue';

const mostSuggestions = 3;
const worthwhileKg = 1;

interface Candidate extends Move {
  /** Limits still broken, then the tongue load's colour, then that of the sides; lower is better. */
  colour: number;
  offAimKg: number;
  inertia: number;
  imbalanceKg: number;
  tilts: boolean;
}

const apart = (difference: number) => (Math.abs(difference) > roundingKg ? difference : 0);

const byMerit = (a: Candidate, b: Candidate) =>
  a.colour - b.colour ||
  apart(a.offAimKg - b.offAimKg) ||
  apart(a.inertia - b.inertia) ||
  a.imbalanceKg - b.imbalanceKg;

/** Rates the move of `qty` of an item, or gives null if it breaks a rule or does not help. */
function judgeFor(caravan: LoadCaravan, now: LoadAssessment) {
  const { band, excessKg } = now;
  const rankNow = statusRank[now.tongueStatus];
  const worstRank = Math.min(rankNow, statusRank.amber);
  const lopsidedNow = isLopsided(now.sideKg);
  const nearerKg = Math.abs(now.tongueKg - band.aimKg) - worthwhileKg + roundingKg;
  const window = noseWindow(caravan, now);
  const [fromKg, toKg] = [window.fromKg - roundingKg, window.toKg + roundingKg];
  const [leastKg, mostKg] = [Math.min(fromKg, now.tongueKg), Math.max(toKg, now.tongueKg)];
  const brokenNow = now.overfull.length + (now.tongueKg < fromKg || now.tongueKg > toKg ? 1 : 0);

  return (item: Cargo, qty: number, from: Lever, to: Lever): Candidate | null => {
    const kg = qty * item.massKg;
    const tongueKg = now.tongueKg + kg * (to.tongue - from.tongue);
    if (tongueKg < leastKg || tongueKg > mostKg) return null;
    const rank = statusRank[findingStatus[tongueFinding(band, tongueKg)]];
    const broken =
      brokenNow &&
      now.overfull.length -
        (kg + roundingKg >= (excessKg[from.code] ?? Infinity) ? 1 : 0) +
        (tongueKg < fromKg || tongueKg > toKg ? 1 : 0);
    const mends = broken < brokenNow;
    if (rank > (mends ? statusRank.amber : worstRank)) return null;

    const imbalanceKg = Math.abs(now.sideKg + kg * (to.side - from.side));
    const lopsided = isLopsided(imbalanceKg);
    const tilts = lopsided && imbalanceKg > now.imbalanceKg + roundingKg;
    const offAimKg = Math.abs(tongueKg - band.aimKg);
    const helps =
      mends ||
      rank < rankNow ||
      (lopsidedNow && !lopsided) ||
      (offAimKg <= nearerKg && !(tilts && rankNow === statusRank.green));
    if (!helps) return null;
    return {
      itemId: item.id,
      qty,
      from: from.code,
      to: to.code,
      colour: 4 * broken + 2 * rank + (lopsided ? 1 : 0),
      offAimKg,
      inertia: (kg * (to.xMm ** 2 - from.xMm ** 2)) / 1e6,
      imbalanceKg,
      tilts,
    };
  };
}

/** The spots worth trying from one spot for one placement, each with the most that it may take. */
function waysFor(now: LoadAssessment, levers: Levers, tailKg: number) {
  const { tongueKg, band } = now;
  const onlyNose = now.sideStatus === 'green' && !breaksLimit(now);
  const mayRise = !onlyNose || tongueKg < band.aimKg;
  const mayFall = !onlyNose || tongueKg >= Math.min(band.aimKg, band.nearKg) - roundingKg;
  const known: Record<string, { to: Lever; mostKg: number }[]> = {};
  return (from: Lever, placement: Placement) =>
    (known[from.code + placement] ??= Object.values(levers)
      .filter((to) => to !== from && isAdvisable(placement, to))
      .filter((to) => (to.tongue > from.tongue ? mayRise : mayFall))
      .map((to) => {
        const roomKg = to.limitKg - now.placeKg[to.code] + roundingKg;
        return { to, mostKg: entersTail(from, to) ? Math.min(roomKg, tailKg) : roomKg };
      }));
}

/** Up to three single moves, best first. They are alternatives, each for a different item. */
export function suggestMoves(caravan: LoadCaravan, items: readonly Cargo[]): Move[] {
  const now = assessLoad(caravan, items);
  const levers = leversOf(caravan);
  const waysFrom = waysFor(now, levers, tailRoomKg(levers, items));
  const judge = judgeFor(caravan, now);

  // Moves that push the sides out of balance are kept apart, as a last resort.
  const even: Candidate[] = [];
  const tilting: Candidate[] = [];
  for (const item of items) {
    if (!isMovable(item)) continue;
    const from = leverOf(levers, item);
    let bestEven: Candidate | undefined;
    let bestTilting: Candidate | undefined;

    for (const { to, mostKg } of waysFrom(from, placementOf(item))) {
      for (let qty = 1; qty <= item.qty && qty * item.massKg <= mostKg; qty++) {
        const candidate = judge(item, qty, from, to);
        if (!candidate) continue;
        const { tilts } = candidate;
        const rival = tilts ? bestTilting : bestEven;
        if (rival && byMerit(candidate, rival) >= 0) continue;
        if (tilts) bestTilting = candidate;
        else bestEven = candidate;
      }
    }
    if (bestEven) even.push(bestEven);
    if (bestTilting) tilting.push(bestTilting);
  }

  return (even.length > 0 ? even : tilting)
    .sort(byMerit)
    .slice(0, mostSuggestions)
    .map(({ itemId, qty, from, to }) => ({ itemId, qty, from, to }));
}
