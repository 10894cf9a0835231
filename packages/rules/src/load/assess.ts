import type { Region, ZoneCode } from '@caravan/schema';
import { isAboard, leversOf, massOf, roundingKg, withMass } from './cargo';
import type { Cargo, LoadCaravan, LoadTotals } from './cargo';

export type LoadStatus = 'green' | 'amber' | 'red';
export const statusRank: Record<LoadStatus, number> = { green: 0, amber: 1, red: 2 };

/** The least and the ideal tongue load, as shares of the caravan's actual mass. */
export const tongueShares: Record<Region, { least: number; ideal: number }> = {
  europe: { least: 0.04, ideal: 0.06 },
  northAmerica: { least: 0.1, ideal: 0.125 },
  australia: { least: 0.08, ideal: 0.1 },
};

export const nearLimitKg = 5;
export const sideLimitKg = 30;
/** German law asks for 4 % of the actual mass, but never for more than this. */
const germanMinimumCapKg = 25;

/** Green runs from `leastKg` up to, but not including, `nearKg`. */
export interface TongueBand {
  leastKg: number;
  nearKg: number;
  limitKg: number;
  aimKg: number;
  hasGreen: boolean;
  /** The German legal minimum; null outside Europe. */
  legalMinimumKg: number | null;
  limitedBy: 'car' | 'coupling' | 'both';
}

export function tongueBand(caravan: LoadCaravan, totalKg: number): TongueBand {
  const { carMaxTongueKg: car, couplingMaxTongueKg: coupling, region = 'europe' } = caravan;
  const { least, ideal } = tongueShares[region];
  const limitKg = Math.min(car, coupling);
  const leastKg = least * totalKg;
  const nearKg = limitKg - nearLimitKg;
  const hasGreen = leastKg < nearKg - roundingKg;
  return {
    leastKg,
    nearKg,
    limitKg,
    hasGreen,
    aimKg: hasGreen ? ideal * totalKg : limitKg - 1,
    legalMinimumKg: region === 'europe' ? Math.min(leastKg, germanMinimumCapKg) : null,
    limitedBy: car === coupling ? 'both' : car < coupling ? 'car' : 'coupling',
  };
}

export type TongueFinding = 'overLimit' | 'lifting' | 'belowLegal' | 'light' | 'nearLimit' | 'good';

export function tongueFinding(band: TongueBand, tongueKg: number): TongueFinding {
  if (tongueKg > band.limitKg + roundingKg) return 'overLimit';
  if (tongueKg < -roundingKg) return 'lifting';
  if (tongueKg < (band.legalMinimumKg ?? 0) - roundingKg) return 'belowLegal';
  if (tongueKg >= band.nearKg - roundingKg) return 'nearLimit';
  return tongueKg < band.leastKg - roundingKg ? 'light' : 'good';
}

export const findingStatus: Record<TongueFinding, LoadStatus> = {
  overLimit: 'red',
  lifting: 'red',
  belowLegal: 'amber',
  light: 'amber',
  nearLimit: 'amber',
  good: 'green',
};

export const isLopsided = (sideKg: number): boolean => Math.abs(sideKg) > sideLimitKg + roundingKg;

export interface LoadAssessment extends LoadTotals {
  tonguePercent: number;
  imbalanceKg: number;
  /** The caravan's permitted mass or what the car may tow, whichever is lower. */
  massLimitKg: number;
  massLimitedBy: 'caravan' | 'car';
  /** Negative when the mass is over that limit. */
  payloadLeftKg: number;
  /** The worse of `tongueStatus` and `massStatus`. The sides have a colour of their own. */
  status: LoadStatus;
  tongueStatus: LoadStatus;
  shareStatus: LoadStatus;
  massStatus: LoadStatus;
  sideStatus: LoadStatus;
  finding: TongueFinding;
  band: TongueBand;
}

export function assessTotals(caravan: LoadCaravan, totals: LoadTotals): LoadAssessment {
  const { totalKg, tongueKg, sideKg } = totals;
  const band = tongueBand(caravan, totalKg);
  const finding = tongueFinding(band, tongueKg);
  const massLimitKg = Math.min(caravan.gvmKg, caravan.towCar?.towingLimitKg ?? Infinity);
  const overloaded = totalKg > massLimitKg + roundingKg;
  const belowShare = tongueKg < band.leastKg - roundingKg;
  return {
    totalKg,
    tongueKg,
    sideKg,
    tonguePercent: (100 * tongueKg) / totalKg,
    imbalanceKg: Math.abs(sideKg),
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
  };
}

type Weighable = Omit<Cargo, 'id'>;

/** The caravan as a beam on its axle and coupling, with each item at the centre of its zone. */
export function assessLoad(caravan: LoadCaravan, items: readonly Weighable[]): LoadAssessment {
  const zoneKg = massByZone(items);
  let [cargoKg, forward, leftward] = [0, 0, 0];
  for (const { code, xMm, yMm } of caravan.zones) {
    cargoKg += zoneKg[code];
    forward += zoneKg[code] * xMm;
    leftward += zoneKg[code] * yMm;
  }
  return assessTotals(caravan, {
    totalKg: caravan.emptyMassKg + cargoKg,
    tongueKg: caravan.emptyTongueKg + forward / caravan.axleToCouplingMm,
    sideKg: leftward / (caravan.widthMm / 2),
  });
}

export function massByZone(items: readonly Weighable[]): Record<ZoneCode, number> {
  const zoneKg = { Z1: 0, Z2: 0, Z3: 0, Z4: 0, Z5: 0, Z6: 0, Z7: 0 };
  for (const item of items) if (isAboard(item)) zoneKg[item.zone] += massOf(item);
  return zoneKg;
}

/** What putting `qty` of an item into each zone would give, from wherever it is now. */
export function previewZones(
  caravan: LoadCaravan,
  now: LoadTotals,
  item: Weighable,
  qty = item.qty,
): Record<ZoneCode, LoadAssessment> {
  const levers = leversOf(caravan);
  const kg = item.massKg * qty;
  const without = isAboard(item) ? withMass(now, levers[item.zone], -kg) : now;
  const previews = {} as Record<ZoneCode, LoadAssessment>;
  for (const lever of Object.values(levers)) {
    previews[lever.code] = assessTotals(caravan, withMass(without, lever, kg));
  }
  return previews;
}

/** The whole caravan's centre of gravity, taking the empty one to be even from side to side. */
export const centreOfGravity = (caravan: LoadCaravan, totals: LoadTotals) => ({
  xMm: (totals.tongueKg * caravan.axleToCouplingMm) / totals.totalKg,
  yMm: (totals.sideKg * caravan.widthMm) / 2 / totals.totalKg,
});

/** The share of the cargo, 0 to 1, that sits far from the axle. A hint at sway, not a simulation. */
export function shareAtEnds(caravan: LoadCaravan, items: readonly Weighable[]): number {
  const zoneKg = massByZone(items);
  let [endsKg, cargoKg] = [0, 0];
  for (const lever of Object.values(leversOf(caravan))) {
    cargoKg += zoneKg[lever.code];
    if (lever.atEnd) endsKg += zoneKg[lever.code];
  }
  return cargoKg === 0 ? 0 : endsKg / cargoKg;
}

/** Each item's term of the tongue-load sum, the largest effect first. */
export function tongueTerms<Item extends Weighable>(caravan: LoadCaravan, items: readonly Item[]) {
  const levers = leversOf(caravan);
  return items
    .filter(isAboard)
    .map((item) => ({
      item,
      xMm: levers[item.zone].tongue * caravan.axleToCouplingMm,
      tongueKg: massOf(item) * levers[item.zone].tongue,
    }))
    .sort((a, b) => Math.abs(b.tongueKg) - Math.abs(a.tongueKg));
}
