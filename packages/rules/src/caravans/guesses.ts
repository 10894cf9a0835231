// Starting values for figures that nobody publishes, and how far off they may be.
import type { EstimableFigure, Region } from '@caravan/schema';
import { nearLimitKg, tongueShares } from '../load/tongue';
import type { Doubts } from '../load/model';
import { usualDrawbarMm } from './geometry';

export const roundTo = (step: number, value: number) => Math.round(value / step) * step;

/** Rounded up, so that the guess itself never falls short of the region's least share. */
export function estimateEmptyTongueKg(emptyMassKg: number, region: Region = 'europe'): number {
  return Math.max(25, 5 * Math.ceil((tongueShares[region].least * emptyMassKg) / 5 - 1e-9));
}

/** A starting value that puts 55 % of the body ahead of the axle. */
export function estimateAxleToCouplingMm(lengthMm: number, drawbarMm = usualDrawbarMm): number {
  return Math.min(Math.max(roundTo(50, drawbarMm + 0.55 * lengthMm), 2000), 6000);
}

const poundKg = 0.45359237;
const usualLimitsKg: Record<Region, readonly number[]> = {
  europe: [75, 100, 150],
  northAmerica: [350, 500, 750, 1000, 1500].map((pounds) => pounds * poundKg),
  australia: [150, 200, 250, 350],
};
const leastCouplingLimitKg = 100;

/** The limits of the smallest usual towbar that suits a caravan of this permitted mass. */
export function estimateLimits(gvmKg: number, region: Region = 'europe') {
  // European limits are too low for the ideal share of most caravans.
  const share = tongueShares[region][region === 'europe' ? 'least' : 'ideal'];
  const neededKg = 5 * Math.ceil((share * gvmKg) / 5 - 1e-9) + nearLimitKg;
  const carMaxTongueKg = usualLimitsKg[region].find((kg) => kg > neededKg) ?? neededKg + 5;
  return { carMaxTongueKg, couplingMaxTongueKg: Math.max(carMaxTongueKg, leastCouplingLimitKg) };
}

interface Doubtful {
  estimates: readonly EstimableFigure[];
  /** The day on which the nose was last weighed. */
  weighedOn: string | null;
  region: Region;
  emptyMassKg: number;
  carMaxTongueKg: number;
  couplingMaxTongueKg: number;
}

const leastNoseDoubtKg = 15;
const noseDoubtShare = 0.25;
const leverDoubtKg = 5;

export function doubtsOf(caravan: Doubtful): Required<Doubts> {
  const { estimates, region, carMaxTongueKg, couplingMaxTongueKg } = caravan;
  const isGuess = (figure: EstimableFigure) => estimates.includes(figure);
  const leastTongueKg = tongueShares[region].least * caravan.emptyMassKg;
  const leverKg = isGuess('axleToCouplingMm') && !caravan.weighedOn ? leverDoubtKg : 0;
  return {
    tongueKg: isGuess('emptyTongueKg')
      ? Math.max(leastNoseDoubtKg, Math.round(noseDoubtShare * leastTongueKg))
      : leverKg,
    limit:
      isGuess('carMaxTongueKg') ||
      (isGuess('couplingMaxTongueKg') && couplingMaxTongueKg < carMaxTongueKg),
    mass: isGuess('emptyMassKg') || isGuess('gvmKg'),
  };
}
