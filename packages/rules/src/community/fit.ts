import type { Pitch } from '@caravan/schema';
import { usualDrawbarMm } from '../caravans/geometry';

const typicalCarMm = 4700;

/** An estimate of car, drawbar and body together, rounded up to the next 10 cm. */
export function outfitLengthM(caravan: { lengthMm: number }): number {
  return Math.ceil((caravan.lengthMm + usualDrawbarMm + typicalCarMm) / 100) / 10;
}

/** `lengthUnknown` takes caravans; for `unknown` not even that is known. */
export type CaravanFit = 'fits' | 'lengthUnknown' | 'unknown' | 'tooLong' | 'noCaravans';

/** Lengths count to 10 cm, as they are shown: a limit of 40 ft takes an outfit of 12.2 m. */
const toTenths = (metres: number) => Math.floor(metres * 10 + 0.5) / 10;

/** An outfit fits where a camper got in with one as long, whatever the stated limit. */
export function caravanFit(
  { facts, confirmedLengthM }: Pick<Pitch, 'facts' | 'confirmedLengthM'>,
  outfitM: number,
): CaravanFit {
  const { caravansAllowed, maxLengthM } = facts;
  if (caravansAllowed === false) return 'noCaravans';
  if (confirmedLengthM !== null && toTenths(confirmedLengthM) >= outfitM) return 'fits';
  if (maxLengthM !== null && toTenths(maxLengthM) < outfitM) return 'tooLong';
  if (caravansAllowed === null) return 'unknown';
  return maxLengthM === null ? 'lengthUnknown' : 'fits';
}

/** Most pitches have unknown facts, so "fits my caravan" drops only those known not to. */
export function mayFit(fit: CaravanFit): boolean {
  return fit !== 'noCaravans' && fit !== 'tooLong';
}
