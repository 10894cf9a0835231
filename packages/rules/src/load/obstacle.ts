import { assessLoad, type LoadAssessment } from './assess';
import { placementOf } from './cargo';
import { onRearAxle } from './limits';
import type { Cargo, LoadCaravan } from './model';
import { leftOf } from './standing';
import { nearLimitKg } from './tongue';

/** What stands between a load and green, and by how much. */
export interface Obstacle {
  obstacle:
    | 'emptyOverloaded'
    | 'emptyNoseHeavy'
    /** Its `kg` is the nose limit that would give a green band. */
    | 'noGreenBand'
    | 'overloaded'
    | 'overTowingLimit'
    | 'carOverloaded'
    | 'trainOverloaded'
    | 'axleOverloaded'
    | 'placeOverloaded'
    | 'noseHeavy'
    | 'noseLight'
    | 'sides';
  kg: number;
}

/** A green band this wide can be hit with real luggage. */
export const usableBandKg = 1;

/** `best` is the load after the best that moves can do. */
export function obstacleOf(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadAssessment,
  best: LoadAssessment,
): Obstacle {
  const fixed = items.filter((item) => placementOf(item) === 'fixed');
  const empty = assessLoad(caravan, fixed);
  const water = caravan.fitted?.reduce((sum, tank) => sum + (tank.drainableKg ?? 0), 0) ?? 0;
  const { band, limit, tongueKg } = now;
  const over = (rule: keyof typeof limit) => best.limit[rule].status === 'red';
  const [spot] = best.overfull;
  const carKg = Math.max(-leftOf(limit.car), -leftOf(limit.rearAxle) / onRearAxle.boot);
  const overLimit = best.finding === 'overLimit';

  const candidates: [applies: boolean, Obstacle['obstacle'], kg: number][] = [
    [empty.payloadLeftKg + water < 0, 'emptyOverloaded', -empty.payloadLeftKg],
    [over('towing') && now.massLimitedBy === 'car', 'overTowingLimit', -now.payloadLeftKg],
    [over('caravan'), 'overloaded', -now.payloadLeftKg],
    [over('train'), 'trainOverloaded', -leftOf(limit.train)],
    [over('car') || over('rearAxle'), 'carOverloaded', carKg],
    [over('axle'), 'axleOverloaded', -leftOf(limit.axle)],
    [!!spot, 'placeOverloaded', spot ? (now.excessKg[spot] ?? 0) : 0],
    [overLimit && empty.finding === 'overLimit', 'emptyNoseHeavy', empty.tongueKg - band.limitKg],
    [!band.hasGreen, 'noGreenBand', band.leastKg + nearLimitKg + usableBandKg],
    [best.tongueStatus === 'green' || now.tongueStatus === 'green', 'sides', now.imbalanceKg],
    [tongueKg < band.leastKg, 'noseLight', band.leastKg - tongueKg],
  ];
  const heavyKg =
    tongueKg - (now.finding === 'overLimit' ? band.limitKg : band.nearKg - usableBandKg);
  const [, obstacle, kg] = candidates.find(([applies]) => applies) ?? [true, 'noseHeavy', heavyKg];
  return { obstacle, kg };
}
