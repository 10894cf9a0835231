import type { Pitch } from '@caravan/schema';

/** Every rated pitch is ranked as if it also had this many middling reviews. */
export const ratingPrior = { reviews: 5, stars: 3.5 } as const;

/**
 * What "best rated" sorts by: a Bayesian mean, in which one five-star review does not beat two
 * hundred at 4.8. Unrated pitches come last.
 */
export function rankingRating(pitch: Pick<Pitch, 'avgRating' | 'reviewCount'>): number {
  if (pitch.reviewCount === 0) return 0;
  const stars = Math.round(pitch.avgRating * pitch.reviewCount);
  return (
    (stars + ratingPrior.reviews * ratingPrior.stars) / (pitch.reviewCount + ratingPrior.reviews)
  );
}

/** Ratings are shown to one decimal, so "4 and up" must keep a 3.96 that reads 4.0. */
export function lowestMeanShownAs(rating: number): number {
  return (Math.round(rating * 100) - 5) / 100;
}
