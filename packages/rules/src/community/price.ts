import type { NightlyPrice, Pitch } from '@caravan/schema';

/** What campers paid counts before the listed price, which is often old or for one person. */
export function nightlyPriceOf(
  pitch: Pick<Pitch, 'paidPrice' | 'listedPrice'>,
): NightlyPrice | null {
  return pitch.paidPrice ?? pitch.listedPrice;
}

export const usualCurrency = 'EUR';

/** Only a known price passes, and none is converted. A free site passes in any currency. */
export function costsAtMost(pitch: Pitch, most: number, currency: string = usualCurrency): boolean {
  const price = nightlyPriceOf(pitch);
  if (!price) return pitch.type === 'free';
  return price.amount === 0 || (price.currency === currency && price.amount <= most);
}
