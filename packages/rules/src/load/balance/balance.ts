import { assessLoad, sideLimitKg, statusRank, tongueShares } from '../assess';
import type { LoadAssessment } from '../assess';
import { isMovable, leversOf, roundingKg, tailRoomKg } from '../cargo';
import type { Cargo, LoadCaravan, Move } from '../cargo';
import { applyAdvice, rearrangement, type Rearrangement, type Removal } from '../rearrange';
import { relieveNose, shedMass } from '../take-out';
import { fewestShifts } from './search';

/** Where the tongue load should end, and the most side imbalance to accept. */
interface Goal {
  fromKg: number;
  toKg: number;
  sideKg: number;
}

/** Green ends just short of the amber band below the limit. */
const greenGoal = ({ band }: LoadAssessment, sideKg = sideLimitKg): Goal => ({
  fromKg: band.leastKg,
  toKg: band.nearKg - 1e-6,
  sideKg,
});

function movesTo(caravan: LoadCaravan, items: readonly Cargo[], now: LoadAssessment, goal: Goal) {
  if (goal.fromKg > goal.toKg) return { moves: null, proven: true };
  const levers = leversOf(caravan);
  const edge = roundingKg / 2;
  const { shifts, proven } = fewestShifts(
    items.filter(isMovable).map((item) => ({ item, from: levers[item.zone] })),
    Object.values(levers),
    {
      tongueFrom: goal.fromKg - now.tongueKg - edge,
      tongueTo: goal.toKg - now.tongueKg + edge,
      sideFrom: -goal.sideKg - now.sideKg - edge,
      sideTo: goal.sideKg - now.sideKg + edge,
      tailKg: tailRoomKg(levers, items),
    },
  );
  const moves = shifts?.map(({ piece, qty, to }): Move => ({
    itemId: piece.item.id,
    qty,
    from: piece.from.code,
    to: to.code,
  }));
  return { moves: moves ?? null, proven };
}

/** The fewest moves that reach green with the sides balanced; none if it is there or cannot be. */
export function balanceLoad(caravan: LoadCaravan, items: readonly Cargo[]): Move[] {
  const now = assessLoad(caravan, items);
  if (now.massStatus === 'red') return [];
  return movesTo(caravan, items, now, greenGoal(now)).moves ?? [];
}

/** Why moves alone do not reach green with the sides balanced. */
export type BalanceObstacle =
  'overloaded' | 'overTowingLimit' | 'noGreenBand' | 'noseHeavy' | 'noseLight' | 'sides';

export interface BalancePlan {
  obstacle: BalanceObstacle | null;
  /** The search ruled out fewer moves or, with an obstacle, any way by moves alone. */
  proven: boolean;
  /** Alternatives, the least sacrifice first. Empty if nothing is needed or nothing helps. */
  options: Rearrangement[];
}

/** The best that moves can do: green, else green with uneven sides, else within the limits. */
function bestMoves(caravan: LoadCaravan, items: readonly Cargo[]): Move[] {
  const now = assessLoad(caravan, items);
  const { nearKg, limitKg, legalMinimumKg } = now.band;
  const noWorse = Math.max(sideLimitKg, now.imbalanceKg);
  const goals = [
    greenGoal(now),
    greenGoal(now, noWorse),
    { fromKg: nearKg, toKg: limitKg, sideKg: sideLimitKg },
    { fromKg: nearKg, toKg: limitKg, sideKg: noWorse },
    { fromKg: legalMinimumKg ?? 0, toKg: limitKg, sideKg: noWorse },
  ];
  for (const goal of goals) {
    const { moves } = movesTo(caravan, items, now, goal);
    if (moves) return moves;
  }
  return [];
}

/** A green band this wide can be hit with real luggage. */
const usableBandKg = 1;

function obstacleOf(now: LoadAssessment, best: LoadAssessment): BalanceObstacle {
  if (now.massStatus === 'red')
    return now.massLimitedBy === 'car' ? 'overTowingLimit' : 'overloaded';
  if (!now.band.hasGreen) return 'noGreenBand';
  if (best.tongueStatus === 'green') return 'sides';
  return now.tongueKg < now.band.leastKg ? 'noseLight' : 'noseHeavy';
}

/** "Balance for me": the fewest moves or, where green is out of reach, why and what comes closest. */
export function planBalance(caravan: LoadCaravan, items: readonly Cargo[]): BalancePlan {
  const now = assessLoad(caravan, items);
  const overloaded = now.massStatus === 'red';
  const { moves, proven } = overloaded
    ? { moves: null, proven: true }
    : movesTo(caravan, items, now, greenGoal(now));
  if (moves) {
    const options =
      moves.length > 0 ? [rearrangement(caravan, items, { removals: [], moves })] : [];
    return { obstacle: null, proven, options };
  }

  const after = (removals: Removal[]) =>
    rearrangement(caravan, items, {
      removals,
      moves: bestMoves(caravan, applyAdvice(caravan, items, { removals, moves: [] })),
    });
  const least =
    (overloaded ? shedMass(caravan, items, -now.payloadLeftKg, after) : null) ?? after([]);
  const helps = least.after.status !== 'red' && least.removals.length + least.moves.length > 0;
  const options = helps ? [least] : [];

  if (least.after.status !== 'green') {
    const share = tongueShares[caravan.region ?? 'europe'].least;
    const greenUpToKg = Math.min(now.massLimitKg, (now.band.nearKg - usableBandKg) / share);
    const noseExcessKg = now.tongueKg - now.band.nearKg + usableBandKg / 2;
    const fromNose = noseExcessKg > 0 ? relieveNose(caravan, items, noseExcessKg) : null;
    const lighter =
      now.totalKg > greenUpToKg
        ? shedMass(caravan, items, now.totalKg - greenUpToKg, after)
        : fromNose && after(fromNose);
    if (lighter && statusRank[lighter.after.status] < statusRank[least.after.status]) {
      options.push(lighter);
    }
  }
  return { obstacle: obstacleOf(now, least.after), proven, options };
}
