import { assessLoad, sideLimitKg, type LoadAssessment } from '../assess';
import type { Cargo, LoadCaravan } from '../model';
import { rearrangement, type Move, type Rearrangement } from '../rearrange';
import { noseWindow } from '../standing';
import { swaySlopes } from '../sway/estimate';
import { problemOf, type Goal, type Problem, type Shift } from './problem';
import { calmestShifts, fewestShifts, someShifts, type Thoroughness } from './search';

/** A goal narrowed to what the car and the caravan's axle bear. */
function bearable(caravan: LoadCaravan, now: LoadAssessment, goal: Goal): Goal {
  const { fromKg, toKg } = noseWindow(caravan, now);
  return { ...goal, fromKg: Math.max(goal.fromKg, fromKg), toKg: Math.min(goal.toKg, toKg) };
}

/** Green ends just short of the amber band below the limit. */
const greenGoal = ({ band }: LoadAssessment, sideKg = sideLimitKg): Goal => ({
  fromKg: band.leastKg,
  toKg: band.nearKg - 1e-6,
  sideKg,
});

const movesOf = (shifts: readonly Shift[]): Move[] =>
  shifts.map(({ piece, qty, to }) => ({
    itemId: piece.item.id,
    qty,
    from: piece.from.code,
    to: to.code,
  }));

export interface Search {
  /** Null if the goal is out of reach. */
  moves: Move[] | null;
  /** Fewer moves are ruled out or, without moves, any number of them. */
  proven: boolean;
  found?: { problem: Problem; shifts: Shift[] };
}

/** Past this many items, the fewest moves take too long to find after every edit. */
const mostLiveItems = 60;

/** `live` is for the advice card, and `brief` for the many ways round an obstacle. */
type Pace = 'full' | 'live' | 'brief';

const swayAside = { damping: 0, perTongueKg: 0, perInertia: 0 };

function search(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadAssessment,
  wanted: Goal,
  pace: Pace,
) {
  const goal = bearable(caravan, now, wanted);
  if (goal.fromKg > goal.toKg) return { moves: null, proven: true };
  const hurried = pace !== 'full' && items.length > mostLiveItems;
  const problem = problemOf(
    caravan,
    items,
    now,
    goal,
    hurried ? swayAside : swaySlopes(caravan, now),
  );
  const { shifts, proven } = (hurried ? someShifts : fewestShifts)(
    problem,
    pace === 'brief' ? 0.1 : 1,
  );
  return shifts
    ? { moves: movesOf(shifts), proven, found: { problem, shifts } }
    : { moves: null, proven };
}

/** No move within the caravan changes these. */
export const isTooHeavy = (load: LoadAssessment): boolean =>
  load.massStatus === 'red' || load.limit.train.status === 'red';

export function searchGreen(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadAssessment,
  pace: Pace = 'full',
): Search {
  if (isTooHeavy(now)) return { moves: null, proven: true };
  return search(caravan, items, now, greenGoal(now), pace);
}

/** The fewest moves that reach green with the sides balanced; none if it is there or cannot be. */
export const balanceLoad = (caravan: LoadCaravan, items: readonly Cargo[]): Move[] =>
  searchGreen(caravan, items, assessLoad(caravan, items)).moves ?? [];

/** The best that moves can do short of that: green with uneven sides, else within the limits. */
export function nextBestMoves(caravan: LoadCaravan, items: readonly Cargo[], now: LoadAssessment) {
  if (isTooHeavy(now)) return [];
  const { nearKg, limitKg, legalMinimumKg } = now.band;
  const sides = [...new Set([sideLimitKg, Math.max(sideLimitKg, now.imbalanceKg)])];
  const goals = [
    ...sides.slice(1).map((sideKg) => greenGoal(now, sideKg)),
    ...sides.map((sideKg) => ({ fromKg: nearKg, toKg: limitKg, sideKg })),
    ...[...sides, now.totalKg].map((sideKg) => ({
      fromKg: Math.max(legalMinimumKg ?? 0, Math.min(now.tongueKg, now.band.leastKg, nearKg)),
      toKg: limitKg,
      sideKg,
    })),
  ];
  for (const goal of goals) {
    const { moves } = search(caravan, items, now, goal, 'brief');
    if (moves) return moves;
  }
  return [];
}

const extraMoves = 3;

export const thoroughness = {
  live: { pieces: 8, rounds: 4, budget: 250 },
  full: { pieces: 60, rounds: 12, budget: 10_000 },
} satisfies Record<string, Thoroughness>;

/** The best damped green plan with up to three moves more than the fewest. */
export function steadiestPlan(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  { found }: Search,
  effort: Thoroughness = thoroughness.full,
): Rearrangement | null {
  if (!found) return null;
  const { problem, shifts } = found;
  const calmest = calmestShifts(problem, shifts, shifts.length + extraMoves, effort);
  return rearrangement(caravan, items, { moves: movesOf(calmest) });
}
