import { assessLoad, findingStatus, isLopsided, statusRank, tongueFinding } from './assess';
import { entersTail, isMovable, leversOf, roundingKg, tailRoomKg } from './cargo';
import type { Cargo, LoadCaravan, Move } from './cargo';

const mostSuggestions = 3;
const worthwhileKg = 1;

interface Candidate extends Move {
  /** The tongue load's colour, then that of the sides; lower is better. */
  colour: number;
  offAimKg: number;
  inertia: number;
  imbalanceKg: number;
}

const apart = (difference: number) => (Math.abs(difference) > roundingKg ? difference : 0);

const byMerit = (a: Candidate, b: Candidate) =>
  a.colour - b.colour ||
  apart(a.offAimKg - b.offAimKg) ||
  apart(a.inertia - b.inertia) ||
  a.imbalanceKg - b.imbalanceKg;

/** Up to three single moves, best first. They are alternatives, each for a different item. */
export function suggestMoves(caravan: LoadCaravan, items: readonly Cargo[]): Move[] {
  const now = assessLoad(caravan, items);
  const { band } = now;
  const levers = leversOf(caravan);
  const destinations = Object.values(levers);
  const tailRoom = tailRoomKg(levers, items);
  const rankNow = statusRank[now.tongueStatus];
  const worstRank = Math.min(rankNow, statusRank.amber);
  const lopsidedNow = isLopsided(now.sideKg);
  const nearerKg = Math.abs(now.tongueKg - band.aimKg) - worthwhileKg + roundingKg;

  // Moves that push the sides out of balance are kept apart, as a last resort.
  const even: Candidate[] = [];
  const tilting: Candidate[] = [];
  for (const item of items) {
    if (!isMovable(item)) continue;
    const from = levers[item.zone];
    let bestEven: Candidate | undefined;
    let bestTilting: Candidate | undefined;

    for (const to of destinations) {
      if (to === from) continue;
      const mostKg = entersTail(from, to) ? tailRoom : Infinity;
      for (let qty = 1; qty <= item.qty && qty * item.massKg <= mostKg; qty++) {
        const kg = qty * item.massKg;
        const tongueKg = now.tongueKg + kg * (to.tongue - from.tongue);
        const rank = statusRank[findingStatus[tongueFinding(band, tongueKg)]];
        if (rank > worstRank) continue;

        const imbalanceKg = Math.abs(now.sideKg + kg * (to.side - from.side));
        const lopsided = isLopsided(imbalanceKg);
        const tilts = lopsided && imbalanceKg > now.imbalanceKg + roundingKg;
        const offAimKg = Math.abs(tongueKg - band.aimKg);
        const helps =
          rank < rankNow ||
          (lopsidedNow && !lopsided) ||
          (offAimKg <= nearerKg && !(tilts && rankNow === statusRank.green));
        if (!helps) continue;

        const candidate = {
          itemId: item.id,
          qty,
          from: from.code,
          to: to.code,
          colour: 2 * rank + (lopsided ? 1 : 0),
          offAimKg,
          inertia: kg * (to.inertia - from.inertia),
          imbalanceKg,
        };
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
