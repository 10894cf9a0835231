import type { Region } from '@caravan/schema';
import { roundingKg } from './cargo';
import type { LoadCaravan } from './model';

export type LoadStatus = 'green' | 'amber' | 'red';
export const statusRank: Record<LoadStatus, number> = { green: 0, amber: 1, red: 2 };

/** The least and the ideal tongue load, as shares of the caravan's actual mass. */
export const tongueShares: Record<Region, { least: number; ideal: number }> = {
  europe: { least: 0.04, ideal: 0.06 },
  northAmerica: { least: 0.1, ideal: 0.125 },
  australia: { least: 0.08, ideal: 0.1 },
};

export const nearLimitKg = 5;
/** German law asks for 4 % of the actual mass, but never for more than this. */
const germanMinimumCapKg = 25;

/** Green runs from `leastKg` up to, but not including, `nearKg`. */
export interface TongueBand {
  leastKg: number;
  nearKg: number;
  limitKg: number;
  aimKg: number;
  hasGreen: boolean;
  /** The German legal minimum; null for owners who live elsewhere. */
  legalMinimumKg: number | null;
  limitedBy: 'car' | 'coupling' | 'both';
}

export function tongueBand(caravan: LoadCaravan, totalKg: number): TongueBand {
  const { carMaxTongueKg: car, couplingMaxTongueKg: coupling, region = 'europe' } = caravan;
  const { least, ideal } = tongueShares[region];
  const germanLaw = region === 'europe' && (caravan.country ?? 'DE') === 'DE';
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
    legalMinimumKg: germanLaw ? Math.min(leastKg, germanMinimumCapKg) : null,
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
