import type { LoadFigures } from './assess';
import { roundingKg } from './cargo';
import { ballLeverage, type Limit } from './limits';
import type { LoadCaravan } from './model';
import { statusRank } from './tongue';

export const leftOf = ({ leftKg }: Limit): number => leftKg ?? Infinity;

/** The tongue loads at which the caravan's axle, the car and its rear axle are within their limits. */
export function noseWindow({ towCar }: LoadCaravan, { limit, tongueKg }: LoadFigures) {
  const rearRoomKg = leftOf(limit.rearAxle) / (ballLeverage(towCar ?? {}) ?? 1);
  return {
    fromKg: tongueKg - leftOf(limit.axle),
    toKg: Math.max(0, tongueKg) + Math.min(leftOf(limit.car), rearRoomKg),
  };
}

export const breaksLimit = (load: LoadFigures): boolean =>
  load.overfull.length > 0 || load.limits.some(({ status }) => status === 'red');

/** How good a packing is, from 0 (nothing to put right) to 4 and 5 (red). */
export const rankOf = (load: LoadFigures): number =>
  2 * statusRank[breaksLimit(load) ? 'red' : load.status] + statusRank[load.sideStatus];

export const isRed = (load: LoadFigures): boolean => rankOf(load) >= 2 * statusRank.red;

/** Whether a change takes any mass past its limit, or further past it. */
export const doesHarm = (now: LoadFigures, after: LoadFigures): boolean =>
  after.limits.some(
    (limit) => leftOf(limit) < Math.min(0, leftOf(now.limit[limit.rule])) - roundingKg,
  ) || after.overfull.some((spot) => after.placeKg[spot] > now.placeKg[spot] + roundingKg);
