import type { PitchFacts } from '@caravan/schema';
import { usualDrawbarMm } from '../caravans/geometry';

const typicalCarMm = 4700;

/** An estimate of car, drawbar and body together, rounded up to the next 10 cm. */
export function outfitLengthM(caravan: { lengthMm: number }): number {
  return Math.ceil((caravan.lengthMm + usualDrawbarMm + typicalCarMm) / 100) / 10;
}

/** `lengthUnknown` takes caravans; for `unknown` not even that is known. */
export type CaravanFit = 'fits' | 'lengthUnknown' | 'unknown' | 'tooLong' | 'noCaravans';

export function caravanFit(
  { caravansAllowed, maxLengthM }: Pick<PitchFacts, 'caravansAllowed' | 'maxLengthM'>,
  outfitM: number,
): CaravanFit {
  if (caravansAllowed === false) return 'noCaravans';
  if (maxLengthM !== null && maxLengthM < outfitM) return 'tooLong';
  if (caravansAllowed === null) return 'unknown';
  return maxLengthM === null ? 'lengthUnknown' : 'fits';
}

/** Most pitches have unknown facts, so "fits my caravan" drops only those known not to. */
export function mayFit(fit: CaravanFit): boolean {
  return fit !== 'noCaravans' && fit !== 'tooLong';
}
