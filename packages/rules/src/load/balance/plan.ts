import { assessLoad, type LoadAssessment } from '../assess';
import { roundingKg } from '../cargo';
import { onRearAxle } from '../limits';
import type { Cargo, LoadCaravan } from '../model';
import { obstacleOf, usableBandKg, type Obstacle } from '../obstacle';
import { rearrangement, type Rearrangement } from '../rearrange';
import { breaksLimit, doesHarm, isRed, leftOf, rankOf } from '../standing';
import { clearlyBetter, dampingOf } from '../sway/estimate';
import { mostToCarry, relieve, relieveCar, startUnloading, withoutBulky } from '../take-out';
import type { Excess, Manner, Unloading } from '../take-out';
import { tongueShares } from '../tongue';
import { isTooHeavy, nextBestMoves, searchGreen } from './balance';
import { steadiestPlan, type Search } from './balance';

export interface BalancePlan {
  /** Why moves alone do not reach green with the sides balanced. */
  obstacle: Obstacle | null;
  /** The search ruled out fewer moves or, with an obstacle, any way by moves alone. */
  proven: boolean;
  /** Alternatives, the least sacrifice first. Empty if nothing is needed or nothing helps. */
  options: Rearrangement[];
  /** Up to three more moves than the fewest, where that is clearly better damped. */
  steadiest: Rearrangement | null;
}

const ofMass = (kgOf: Excess['kgOf'], carHelps = true): Excess => ({
  kgOf,
  reliefOf: () => 1,
  carHelps,
});

const ofNose = (mostKgOf: Excess['kgOf']): Excess => ({
  kgOf: (load) => load.tongueKg - mostKgOf(load),
  reliefOf: ({ tongue }) => tongue,
  carHelps: true,
});

/** Nobody knows their luggage to the kilogram, so a caravan is not left right at its limit. */
const spareKg = 3;

/** Takes out what it must for every mass to be within its limit. */
function withinLimits(start: Unloading, manner: Manner): Unloading {
  const { limit, payloadLeftKg } = start.load;
  const inCarKg = Math.max(-leftOf(limit.car), -leftOf(limit.rearAxle) / onRearAxle.boot);
  const caravanRoomKg = Math.min(payloadLeftKg, leftOf(limit.axle));
  const train = ofMass((load) => -leftOf(load.limit.train), false);
  let state = relieve(relieveCar(start, inCarKg, caravanRoomKg), train, manner);
  state = relieveCar(state, train.kgOf(state.load), 0);

  const excesses = [
    { ...ofMass((load) => -load.payloadLeftKg), spareKg },
    { ...ofMass((load) => -leftOf(load.limit.axle)), reliefOf: ({ tongue }) => 1 - tongue },
  ] satisfies Excess[];
  return excesses.reduce((sofar, excess) => relieve(sofar, excess, manner), state);
}

const emptyOverfull = (start: Unloading, manner: Manner): Unloading =>
  start.load.overfull.reduce((state, spot) => {
    const excess = ofMass((load) => load.excessKg[spot] ?? 0);
    return relieve(state, { ...excess, reliefOf: ({ code }) => (code === spot ? 1 : 0) }, manner);
  }, start);

/** Takes out so much more that the nose can be green: for its share of the mass, and for its limit. */
function towardsGreen(start: Unloading, manner: Manner): Unloading {
  const share = tongueShares[start.caravan.region ?? 'europe'].least;
  const mass = ofMass(({ totalKg, band }) => totalKg - (band.nearKg - usableBandKg) / share);
  const nose = ofNose(({ band }) => band.nearKg - usableBandKg / 2);
  return relieve(start, mass.kgOf(start.load) > roundingKg ? mass : nose, manner);
}

/** Where things are taken from changes the tongue load, so several selections are tried. */
const manners: Manner[] = [
  { firstFrom: 0 },
  { firstFrom: -1 },
  { firstFrom: 1 },
  { firstFrom: 0, cautious: true },
];

const stepsIn = ({ drains, removals, moves }: Rearrangement) =>
  drains.length + removals.length + moves.length;
const fewSteps = 4;

type Step = (state: Unloading, manner: Manner) => Unloading;

/** The ways to the best that can be had where moves alone do not reach green. */
function remedies(caravan: LoadCaravan, items: readonly Cargo[], now: LoadAssessment) {
  const start = startUnloading(caravan, items);
  const tried = new Map<string, Rearrangement>();

  function finish({ drains, removals, ...state }: Unloading): Rearrangement {
    const key = JSON.stringify([drains, removals]);
    const known = tried.get(key);
    if (known) return known;
    const untouched = drains.length + removals.length === 0;
    const moves =
      (untouched ? null : searchGreen(state.caravan, state.items, state.load, 'brief').moves) ??
      nextBestMoves(state.caravan, state.items, state.load);
    const result = rearrangement(caravan, items, { drains, removals, moves });
    tried.set(key, result);
    return result;
  }

  function bestOf(...steps: Step[]): Rearrangement | null {
    let best: Rearrangement | null = null;
    for (const manner of manners) {
      const result = finish(steps.reduce((state, step) => step(state, manner), start));
      if (doesHarm(now, result.after)) continue;
      if (
        !best ||
        (rankOf(result.after) - rankOf(best.after) || stepsIn(result) - stepsIn(best)) < 0
      )
        best = result;
      if (rankOf(best.after) === 0 && stepsIn(best) <= fewSteps) break;
    }
    return best;
  }

  /** A long plan gives way to one that leaves the bikes and is at most half as long. */
  function easiestOf(...steps: Step[]): Rearrangement | null {
    const best = bestOf(...steps);
    if (!best || stepsIn(best) <= mostToCarry || withoutBulky(start, []) === start) return best;
    const other = bestOf((state) => withoutBulky(state, best.drains), ...steps);
    const isEasier =
      other && rankOf(other.after) <= rankOf(best.after) && 2 * stepsIn(other) <= stepsIn(best);
    return isEasier ? other : best;
  }

  const underLimit: Step = (state, manner) =>
    relieve(
      state,
      ofNose(({ band }) => band.limitKg),
      manner,
    );
  const byMoves = finish(start);
  let least: Rearrangement | null = byMoves;
  const steps: Step[] = [];
  for (const step of [withinLimits, emptyOverfull, underLimit]) {
    if (least && !isRed(least.after)) break;
    steps.push(step);
    least = easiestOf(...steps);
  }
  if (least && isRed(least.after) && (breaksLimit(least.after) || !breaksLimit(now))) least = null;

  const needed = steps.filter((step) => step !== underLimit);
  const lighter = least?.after.status === 'green' ? null : easiestOf(...needed, towardsGreen);
  const greener =
    lighter && !isRed(lighter.after) && lighter.after.status === 'green' ? lighter : null;
  // If something has to come off the nose anyway, it may as well be enough.
  const first = greener && steps.includes(underLimit) ? null : least;
  const options = [first, greener].filter(
    (option): option is Rearrangement => !!option && stepsIn(option) > 0,
  );
  return { options, byMoves };
}

/** The plan of the fewest moves or, where green is out of reach, why and what comes closest. */
export function planFrom(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadAssessment,
  { moves, proven }: Search,
): Omit<BalancePlan, 'steadiest'> {
  if (moves) {
    const options = moves.length > 0 ? [rearrangement(caravan, items, { moves })] : [];
    return { obstacle: null, proven, options };
  }
  const { options, byMoves } = remedies(caravan, items, now);
  const best = isTooHeavy(now) ? now : byMoves.after;
  return { obstacle: obstacleOf(caravan, items, now, best), proven, options };
}

/** "Balance for me". */
export function planBalance(caravan: LoadCaravan, items: readonly Cargo[]): BalancePlan {
  const now = assessLoad(caravan, items);
  const search = searchGreen(caravan, items, now);
  const plan = planFrom(caravan, items, now, search);
  const steadiest = steadiestPlan(caravan, items, search);
  const fewest = plan.options[0]?.after ?? now;
  const offered =
    steadiest && dampingOf(caravan, steadiest.after) - dampingOf(caravan, fewest) >= clearlyBetter;
  return { ...plan, steadiest: offered ? steadiest : null };
}
