import type { NightlyPrice, Pitch } from '@caravan/schema';

/** What campers paid counts before the listed price, which is often old or for one person. */
export function nightlyPriceOf(
  pitch: Pick<Pitch, 'paidPrice' | 'listedPrice'>,
): NightlyPrice | null {
  return pitch.paidPrice ?? pitch.listedPrice;
}
