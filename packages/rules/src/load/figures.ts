import type { LoadAssessment } from './assess';
import type { LimitRule } from './limits';
import { verdictLimits } from './verdict';

/** A figure typed in pounds and stored in kilograms comes back off by less than this. */
const storedError = 0.03;

/** A mass as a whole number of display units, each of `unitKg`. */
export const shownUp = (kg: number, unitKg = 1): number => Math.ceil(kg / unitKg - storedError) + 0;
const shownDown = (kg: number, unitKg: number) => Math.floor(kg / unitKg + storedError) + 0;

/** The mass goes up and the limit down, but never so that they contradict the colour. */
function against(valueKg: number, limitKg: number, over: boolean, unitKg: number) {
  const limit = shownDown(limitKg, unitKg);
  const rounded = shownUp(valueKg, unitKg);
  const value = over ? Math.max(rounded, limit + 1) : Math.min(rounded, limit);
  return { value, limit, left: limit - value };
}

/** The tongue load rounds away from the green band and, inside it, stays inside. */
function shownTongue({ tongueKg, band, finding }: LoadAssessment, unitKg: number) {
  const least = shownUp(band.leastKg, unitKg);
  const near = shownUp(band.nearKg, unitKg);
  const { value, limit } = against(tongueKg, band.limitKg, finding === 'overLimit', unitKg);
  const below = (bound: number) => Math.min(shownDown(tongueKg, unitKg), bound - 1);
  const tongue = {
    overLimit: value,
    nearLimit: value,
    good: Math.max(least, Math.min(Math.round(tongueKg / unitKg), near - 1)),
    light: below(least),
    belowLegal: below(shownUp(band.legalMinimumKg ?? 0, unitKg)),
    lifting: below(0),
  }[finding];
  return { tongue, limit, least, shortBy: Math.min(least, near) - tongue };
}

const shownTotal = (load: LoadAssessment, unitKg: number) =>
  against(load.totalKg, load.massLimitKg, load.massStatus === 'red', unitKg);

/** The mass that a limit is about. The axle's and the train's are sums of the figures beside them. */
export function shownMass(load: LoadAssessment, rule: LimitRule, unitKg = 1): number | null {
  const { valueKg } = load.limit[rule];
  if (valueKg === null) return null;
  if (rule === 'car' || rule === 'rearAxle') return shownUp(valueKg, unitKg);
  const total = shownTotal(load, unitKg).value;
  const { tongue } = shownTongue(load, unitKg);
  if (rule === 'train') return shownUp(load.carKg ?? 0, unitKg) + total - Math.max(0, tongue);
  return rule === 'axle' ? total - tongue : total;
}

/** Null for a limit that is not checked. */
export function shownLimit(load: LoadAssessment, rule: LimitRule, unitKg = 1) {
  const { limitKg, status } = load.limit[rule];
  const mass = shownMass(load, rule, unitKg);
  if (mass === null || limitKg === null) return null;
  return against(mass * unitKg, limitKg, status === 'red', unitKg);
}

/** A load's figures in whole display units, which agree with each other and err on the safe side. */
export function shownFigures(load: LoadAssessment, unitKg = 1) {
  const { key, spot } = load.verdict;
  const { tongue, limit, least, shortBy } = shownTongue(load, unitKg);
  const mass = shownTotal(load, unitKg);
  const lopsided = load.sideStatus !== 'green';
  const side = against(load.imbalanceKg, lopsided ? 0 : Infinity, lopsided, unitKg).value;

  function amount() {
    if (key in verdictLimits) {
      const rule = verdictLimits[key as keyof typeof verdictLimits];
      return -(shownLimit(load, rule, unitKg)?.left ?? 0);
    }
    if (spot) return Math.max(1, shownUp(load.excessKg[spot] ?? 0, unitKg));
    if (key === 'noseOverLimit') return tongue - limit;
    if (key === 'noseNearLimit') return limit - tongue;
    if (key === 'noseLifting' || key === 'belowLegal' || key === 'noseLight') return shortBy;
    return key === 'lopsided' ? side : 0;
  }
  return {
    tongue,
    limit,
    least,
    total: mass.value,
    massLimit: mass.limit,
    left: mass.left,
    side,
    /** To one decimal, and downwards, so that 3.96 % does not read as the 4 % that it misses. */
    percent: Math.floor(load.tonguePercent * 10 + 1e-6) / 10,
    amount: amount(),
  };
}
