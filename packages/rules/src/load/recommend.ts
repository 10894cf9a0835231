import type { ZoneCode } from '@caravan/schema';
import { assessLoad, assessShift, type LoadAssessment } from './assess';
import { isTooHeavy, searchGreen } from './balance/balance';
import { steadiestPlan, thoroughness } from './balance/balance';
import { planFrom } from './balance/plan';
import { leversOf } from './cargo';
import type { Cargo, LoadCaravan } from './model';
import type { Obstacle } from './obstacle';
import { rearrangement, type Move, type Rearrangement } from './rearrange';
import { isRed, rankOf } from './standing';
import { suggestMoves } from './suggest-moves';
import { compareSway } from './sway/compare';
import { clearlyBetter, dampingOf, swaySlopes } from './sway/estimate';
import { tongueShares } from './tongue';

export type Recommendation =
  /** `fineTuning`: the load is green already, and this only brings it nearer the aim. */
  | ({ kind: 'move'; kg: number; fineTuning: boolean } & Rearrangement)
  /** No single move is enough. */
  | ({ kind: 'plan' } & Rearrangement)
  /** The load is green, but these moves clearly calm its sway. */
  | ({ kind: 'steady' } & Rearrangement)
  /** `kg` is the excess over a limit or, for a heavy nose, what comes out. */
  | ({ kind: 'reduce'; kg: number } & Rearrangement)
  | { kind: 'addAtFront'; kg: number; zone: ZoneCode; after: LoadAssessment }
  | ({ kind: 'explain' } & Obstacle);

const mostRecommendations = 3;

/** The whole kilograms to add in the foremost zone that takes them, for a nose that is too light. */
export function addAtFront(caravan: LoadCaravan, now: LoadAssessment) {
  const levers = leversOf(caravan);
  const { hasGreen, leastKg, nearKg } = now.band;
  const shortKg = (hasGreen ? leastKg : nearKg) - now.tongueKg;
  // Added mass also raises the least tongue load, which is a share of the total.
  const share = hasGreen ? tongueShares[caravan.region ?? 'europe'].least : 0;
  for (const { code: zone } of [...caravan.zones].sort((a, b) => b.xMm - a.xMm)) {
    const gain = levers[zone].tongue - share;
    if (gain <= 0 || shortKg <= 0) break;
    const kg = Math.ceil(shortKg / gain);
    const after = assessShift(caravan, now, kg, 'home', zone);
    if (!isRed(after)) return { kind: 'addAtFront' as const, kg, zone, after };
  }
  return null;
}

/** The card rests on a green load, unless it is poorly damped or has its mass at both ends. */
function steadying(caravan: LoadCaravan, items: readonly Cargo[], now: LoadAssessment) {
  const { word } = compareSway(caravan, items, now);
  if (word === 'good') return [];
  const plan = steadiestPlan(caravan, items, searchGreen(caravan, items, now), thoroughness.live);
  if (!plan) return [];
  const { damping, perInertia } = swaySlopes(caravan, now);
  const atBothEnds = perInertia * (plan.after.inertia - now.inertia) >= 2 * clearlyBetter;
  const helps =
    (word === 'poor' || atBothEnds) && dampingOf(caravan, plan.after) - damping >= clearlyBetter;
  return helps ? [{ kind: 'steady' as const, ...plan }] : [];
}

const massObstacles: readonly Obstacle['obstacle'][] = [
  'overloaded',
  'overTowingLimit',
  'carOverloaded',
  'trainOverloaded',
  'axleOverloaded',
  'placeOverloaded',
];

/** These come back with every packing, so they are named even where this one can be put right. */
const lasting: readonly Obstacle['obstacle'][] = ['emptyNoseHeavy', 'noGreenBand'];

const reachesGreen = (advice: Recommendation) => 'after' in advice && rankOf(advice.after) === 0;

function adviceFor(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadAssessment,
): Recommendation[] {
  const fineTuning = rankOf(now) === 0;
  const single = (move: Move) => ({
    kind: 'move' as const,
    kg: move.qty * (items.find((item) => item.id === move.itemId)?.massKg ?? 0),
    fineTuning,
    ...rearrangement(caravan, items, { moves: [move] }),
  });
  const singles = isTooHeavy(now) ? [] : suggestMoves(caravan, items).map(single);
  if (fineTuning) {
    const green = singles.filter(reachesGreen);
    return [...steadying(caravan, items, now), ...green];
  }
  if (singles[0] && reachesGreen(singles[0])) return singles;

  const { obstacle, options } = planFrom(
    caravan,
    items,
    now,
    searchGreen(caravan, items, now, 'live'),
  );
  const plans = options.map((option): Recommendation => {
    const [move, ...more] = option.moves;
    if (option.drains.length + option.removals.length === 0) {
      return move && more.length === 0 ? single(move) : { kind: 'plan', ...option };
    }
    const overMass = obstacle && massObstacles.includes(obstacle.obstacle);
    const kg = overMass ? obstacle.kg : now.totalKg - option.after.totalKg;
    return { kind: 'reduce', kg, ...option };
  });
  const planned = new Set(
    plans.flatMap((plan) => (plan.kind === 'move' ? plan.moves.map(({ itemId }) => itemId) : [])),
  );
  const others = singles.filter(({ moves }) => !planned.has(moves[0]?.itemId ?? ''));
  if (!obstacle) return [...plans, ...others];

  const explanation = { kind: 'explain' as const, ...obstacle };
  const ballast = obstacle.obstacle === 'noseLight' ? addAtFront(caravan, now) : null;
  const steps = [...plans, ...others.filter(({ after }) => !isRed(after))];
  if (obstacle.obstacle === 'noGreenBand' && now.finding === 'nearLimit') {
    return [explanation, ...plans];
  }
  if (plans.some(reachesGreen) && !lasting.includes(obstacle.obstacle)) return plans;
  return [...steps.slice(0, mostRecommendations - 1), ballast ?? explanation];
}

/** Up to three things to do, best first, each with its result. */
export const recommend = (
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now = assessLoad(caravan, items),
): Recommendation[] => adviceFor(caravan, items, now).slice(0, mostRecommendations);
