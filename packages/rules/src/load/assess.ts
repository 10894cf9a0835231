import { inertiaAt, isAboard, leverOf, leversOf, massOf, placeOf, roundingKg } from './cargo';
import type { Weighable } from './cargo';
import { limitsOf, tightestOf, type Limit, type LimitRule } from './limits';
import type { LoadCaravan, Place, Spot } from './model';
import { findingStatus, tongueBand, tongueFinding } from './tongue';
import type { LoadStatus, TongueBand, TongueFinding } from './tongue';
import { verdictOf, type LoadVerdict } from './verdict';

export const sideLimitKg = 30;
export const isLopsided = (sideKg: number): boolean => Math.abs(sideKg) > sideLimitKg + roundingKg;

export type PlaceMasses = Record<Place, number>;

export interface LoadFigures {
  totalKg: number;
  tongueKg: number;
  tonguePercent: number;
  /** Positive when the left is heavier. */
  sideKg: number;
  imbalanceKg: number;
  placeKg: PlaceMasses;
  fittedKg: number;
  /** The yaw inertia of luggage and fittings about the middle of the axle, in kg·m². */
  inertia: number;
  axleKg: number;
  /** With the nose load. */
  carKg: number | null;
  trainKg: number | null;
  /** The caravan's permitted mass or what the car may tow, whichever is lower. */
  massLimitKg: number;
  massLimitedBy: 'caravan' | 'car';
  /** Negative when the mass is over that limit. */
  payloadLeftKg: number;
  /** The worse of `tongueStatus` and `massStatus`. Screens show the verdict, which knows more. */
  status: LoadStatus;
  tongueStatus: LoadStatus;
  shareStatus: LoadStatus;
  massStatus: LoadStatus;
  sideStatus: LoadStatus;
  finding: TongueFinding;
  band: TongueBand;
  /** Spots that hold more than their own limit, and by how much. */
  overfull: Spot[];
  excessKg: Partial<Record<Spot, number>>;
  limit: Record<LimitRule, Limit>;
  limits: Limit[];
  tightest: Limit | null;
}

export interface LoadAssessment extends LoadFigures {
  verdict: LoadVerdict;
}

/** The caravan as a beam on its axle and coupling, with each mass at its point. */
function assessPlaces(caravan: LoadCaravan, placeKg: PlaceMasses): LoadAssessment {
  const sum = { kg: 0, forward: 0, leftward: 0, inertia: 0 };
  const add = (kg: number, at: { xMm: number; yMm: number }) => {
    sum.kg += kg;
    sum.forward += kg * at.xMm;
    sum.leftward += kg * at.yMm;
    sum.inertia += kg * inertiaAt(at);
  };
  for (const fitted of caravan.fitted ?? []) add(fitted.massKg, fitted);
  const fittedKg = sum.kg;
  const excessKg: LoadFigures['excessKg'] = {};
  for (const spot of [...caravan.zones, ...(caravan.racks ?? [])]) {
    add(placeKg[spot.code], spot);
    const overKg = placeKg[spot.code] - (spot.limitKg ?? Infinity);
    if (overKg > roundingKg) excessKg[spot.code] = overKg;
  }

  const totalKg = caravan.emptyMassKg + sum.kg;
  const tongueKg = caravan.emptyTongueKg + sum.forward / caravan.axleToCouplingMm;
  const sideKg = sum.leftward / (caravan.widthMm / 2);
  const band = tongueBand(caravan, totalKg);
  const finding = tongueFinding(band, tongueKg);
  const limit = limitsOf(caravan, totalKg, tongueKg, placeKg.car);
  const massLimitKg = Math.min(caravan.gvmKg, limit.towing.limitKg ?? Infinity);
  const overloaded = totalKg > massLimitKg + roundingKg;
  const belowShare = tongueKg < band.leastKg - roundingKg;
  const figures: LoadFigures = {
    totalKg,
    tongueKg,
    tonguePercent: (100 * tongueKg) / totalKg,
    sideKg,
    imbalanceKg: Math.abs(sideKg),
    placeKg,
    fittedKg,
    inertia: sum.inertia,
    axleKg: totalKg - tongueKg,
    carKg: limit.car.valueKg,
    trainKg: limit.train.valueKg,
    massLimitKg,
    massLimitedBy: massLimitKg < caravan.gvmKg ? 'car' : 'caravan',
    payloadLeftKg: massLimitKg - totalKg,
    status: overloaded ? 'red' : findingStatus[finding],
    tongueStatus: findingStatus[finding],
    shareStatus: finding === 'lifting' ? 'red' : belowShare ? 'amber' : 'green',
    massStatus: overloaded ? 'red' : 'green',
    sideStatus: isLopsided(sideKg) ? 'amber' : 'green',
    finding,
    band,
    overfull: Object.keys(excessKg) as Spot[],
    excessKg,
    limit,
    limits: Object.values(limit),
    tightest: tightestOf(limit),
  };
  return Object.assign(figures, { verdict: verdictOf(caravan, figures) });
}

export function assessLoad(caravan: LoadCaravan, items: readonly Weighable[]): LoadAssessment {
  const zoneKg = { Z1: 0, Z2: 0, Z3: 0, Z4: 0, Z5: 0, Z6: 0, Z7: 0 };
  const placeKg = { ...zoneKg, drawbarRack: 0, rearRack: 0, car: 0, home: 0 };
  for (const item of items) placeKg[placeOf(caravan, item)] += item.massKg * item.qty;
  return assessPlaces(caravan, placeKg);
}

/** The load with `kg` taken from one place to another. */
export function assessShift(
  caravan: LoadCaravan,
  now: LoadFigures,
  kg: number,
  from: Place,
  to: Place,
): LoadAssessment {
  const placeKg = { ...now.placeKg };
  placeKg[from] = placeKg[from] - kg > roundingKg ? placeKg[from] - kg : 0;
  placeKg[to] += kg;
  return assessPlaces(caravan, placeKg);
}

export type Previews = Partial<Record<Place, LoadAssessment>>;

/** What putting `qty` of an item at each place would give, from wherever it is now. */
export function previewPlaces(
  caravan: LoadCaravan,
  now: LoadFigures,
  item: Weighable,
  qty = item.qty,
): Previews {
  const from = placeOf(caravan, item);
  const spots = [...caravan.zones, ...(caravan.racks ?? [])].map(({ code }) => code);
  const previews: Previews = {};
  for (const to of [...spots, 'car', 'home'] as const) {
    previews[to] = assessShift(caravan, now, item.massKg * qty, from, to);
  }
  return previews;
}

/** The whole caravan's centre of gravity, taking the empty one to be even from side to side. */
export const centreOfGravity = (caravan: LoadCaravan, load: LoadFigures) => ({
  xMm: (load.tongueKg * caravan.axleToCouplingMm) / load.totalKg,
  yMm: (load.sideKg * caravan.widthMm) / 2 / load.totalKg,
});

/** Each item's term of the tongue-load sum, the largest effect first. */
export function tongueTerms<Item extends Weighable>(caravan: LoadCaravan, items: readonly Item[]) {
  const levers = leversOf(caravan);
  return items
    .filter(isAboard)
    .map((item) => {
      const { xMm, tongue } = leverOf(levers, item);
      return { item, xMm, tongueKg: massOf(item) * tongue };
    })
    .sort((a, b) => Math.abs(b.tongueKg) - Math.abs(a.tongueKg));
}
