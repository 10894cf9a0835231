import type { Review } from '@caravan/schema';
import { z } from 'zod';
import { useHasPreference, usePreference } from '@/hooks/usePreference';

const amount = z.number().nullable();
/** Looser than a review: it may have no stars, or be too long to send. */
const valuesSchema = z.object({
  stars: z.int(),
  text: z.string(),
  tip: z.string(),
  month: z.string().nullable(),
  amount,
  currency: z.string(),
  outfitM: amount,
  access: amount,
  quiet: amount,
  sanitary: amount,
});
export type ReviewValues = z.infer<typeof valuesSchema>;

/** Only what was edited, so that it leaves alone the rest of a review that is not loaded yet. */
const draftSchema = valuesSchema.partial().extend({
  /** When the review that was on screen had been written. */
  basedOn: z.string().optional(),
});

export function valuesOfReview(
  review: Review | null | undefined,
  localCurrency: string,
): ReviewValues {
  const { price, ...stay } = review?.stay ?? {};
  return {
    stars: review?.stars ?? 0,
    text: review?.text ?? '',
    tip: review?.tip ?? '',
    month: null,
    outfitM: null,
    access: null,
    quiet: null,
    sanitary: null,
    ...stay,
    amount: price?.amount ?? null,
    currency: price?.currency ?? localCurrency,
  };
}

/** As `reviewInputSchema` takes them. */
export function inputOfValues({ stars, text, tip, amount: paid, currency, ...rest }: ReviewValues) {
  const stay = { ...rest, price: paid === null ? null : { amount: paid, currency } };
  const given = Object.entries(stay).filter(([, value]) => value !== null);
  return { stars, text, tip, stay: Object.fromEntries(given) };
}

const draftName = (pitchId: string) => `reviewDraft/${pitchId}`;

/** What was typed and not yet published. It stays on this device, through failures and restarts. */
export function useReviewDraft(pitchId: string) {
  return usePreference(draftName(pitchId), draftSchema);
}

/** For the page under the form, which must not be drawn again at each keystroke. */
export const useHasReviewDraft = (pitchId: string) => useHasPreference(draftName(pitchId));
