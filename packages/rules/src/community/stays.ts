import { aspects, type AspectRatings, type NightlyPrice, type Stay } from '@caravan/schema';

/** A pitch is summed up from this many of its latest reviews. */
export const reviewsSummedUp = 100;
/** Prices rise, so fewer of them count. */
const pricesSummedUp = 9;
/** Whoever rated the way in lower barely made it, which recommends it to nobody else. */
const passableAccess = 3;

/** The median in the currency that most paid in, which one slip of the finger does not move. */
function typicalPrice(stays: readonly Stay[]): NightlyPrice | null {
  const prices = stays.flatMap(({ price }) => price ?? []).slice(0, pricesSummedUp);
  const [alike] = prices
    .map(({ currency }) => prices.filter((price) => price.currency === currency))
    .sort((a, b) => b.length - a.length);
  const sorted = alike?.sort((a, b) => a.amount - b.amount) ?? [];
  const middle = (sorted.length - 1) / 2;
  const [lower, upper] = [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];
  return lower && upper ? { ...lower, amount: (lower.amount + upper.amount) / 2 } : null;
}

/** What the stays add up to. They come newest first. */
export function sumUpStays(stays: readonly Stay[]) {
  const lengths = stays.flatMap(({ outfitM, access = passableAccess }) =>
    access >= passableAccess ? (outfitM ?? []) : [],
  );
  const aspectRatings: AspectRatings = {};
  for (const aspect of aspects) {
    const given = stays.flatMap((stay) => stay[aspect] ?? []);
    if (given.length > 0) aspectRatings[aspect] = given.reduce((a, b) => a + b) / given.length;
  }
  return {
    paidPrice: typicalPrice(stays),
    confirmedLengthM: lengths.length > 0 ? Math.max(...lengths) : null,
    aspectRatings,
  };
}
