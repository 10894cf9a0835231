import type { Occupant } from '@caravan/schema';
import { roundingKg } from './cargo';
import type { LoadCaravan, TowCar } from './model';

/** `car` and `rearAxle` include the nose load. `axle` is the caravan's. */
export type LimitRule = 'caravan' | 'towing' | 'car' | 'train' | 'axle' | 'rearAxle';

export interface Limit {
  rule: LimitRule;
  status: 'green' | 'red' | 'unchecked';
  valueKg: number | null;
  limitKg: number | null;
  /** Negative when it is exceeded. */
  leftKg: number | null;
}

/** What European papers count for the driver. */
export const driverKg = 75;
export const usualOccupantKg: Record<Occupant['kind'], number> = { adult: 75, child: 30, pet: 20 };

/** Round estimates of the share of a mass that the car's rear axle carries. */
export const onRearAxle = { frontSeat: 0.5, backSeat: 0.85, boot: 1.1 };

/** Everyone in the car. Someone has to drive. */
export const occupantsOf = (listed: readonly Occupant[] = []): readonly Occupant[] =>
  listed.some(({ kind }) => kind === 'adult')
    ? listed
    : [{ kind: 'adult', massKg: driverKg }, ...listed];

/** What people, pets and luggage add to the car's empty figures. */
function carLoad(car: TowCar, luggageKg: number) {
  const countedKg = car.includesDriver ? driverKg : 0;
  let kg = luggageKg - countedKg;
  let rearKg = luggageKg * onRearAxle.boot - countedKg * onRearAxle.frontSeat;
  let adults = 0;
  for (const { kind, massKg } of occupantsOf(car.occupants)) {
    const inFront = kind === 'adult' && ++adults <= 2;
    kg += massKg;
    rearKg += massKg * onRearAxle[inFront ? 'frontSeat' : kind === 'pet' ? 'boot' : 'backSeat'];
  }
  return { kg, rearKg };
}

/** How much one kilogram on the tow ball puts on the car's rear axle. */
export const ballLeverage = ({ overhangMm, wheelbaseMm }: TowCar): number | null =>
  overhangMm && wheelbaseMm ? 1 + overhangMm / wheelbaseMm : null;

function limit(rule: LimitRule, valueKg: number | null, limitKg: number | null = null): Limit {
  if (valueKg === null || limitKg === null) {
    return { rule, status: 'unchecked', valueKg, limitKg, leftKg: null };
  }
  const leftKg = limitKg - valueKg;
  return { rule, status: leftKg < -roundingKg ? 'red' : 'green', valueKg, limitKg, leftKg };
}

/** Every mass of the outfit against its limit. The towing limit is held against the full mass. */
export function limitsOf(
  caravan: LoadCaravan,
  totalKg: number,
  tongueKg: number,
  luggageKg: number,
): Record<LimitRule, Limit> {
  const car = caravan.towCar ?? {};
  const ballKg = Math.max(0, tongueKg);
  const added = carLoad(car, luggageKg);
  const unhitchedKg = car.emptyMassKg ? car.emptyMassKg + added.kg : null;
  const leverage = ballLeverage(car);
  const rearKg =
    car.emptyRearAxleKg && leverage ? car.emptyRearAxleKg + added.rearKg + ballKg * leverage : null;
  return {
    caravan: limit('caravan', totalKg, caravan.gvmKg),
    car: limit('car', unhitchedKg && unhitchedKg + ballKg, car.gvmKg),
    train: limit('train', unhitchedKg && unhitchedKg + totalKg, car.trainLimitKg),
    towing: limit('towing', totalKg, car.towingLimitKg),
    axle: limit('axle', totalKg - tongueKg, caravan.axleLimitKg),
    rearAxle: limit('rearAxle', rearKg, car.rearAxleLimitKg),
  };
}

/** The limit with the least left, the caravan's plate aside. Null is "not checked". */
export function tightestOf(limits: Record<LimitRule, Limit>): Limit | null {
  let tightest: Limit | null = null;
  for (const each of [limits.car, limits.train, limits.towing, limits.axle, limits.rearAxle]) {
    if ((each.leftKg ?? Infinity) < (tightest?.leftKg ?? Infinity)) tightest = each;
  }
  // Room under one limit says nothing while the car's own is unknown.
  return tightest?.status === 'red' || limits.car.status !== 'unchecked' ? tightest : null;
}
