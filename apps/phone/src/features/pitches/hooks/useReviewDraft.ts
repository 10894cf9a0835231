import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';

// Only what was edited, so that it leaves the rest of a review alone that is not loaded yet.
// Looser than a review: it may have no stars, or be too long to send.
const draftSchema = z
  .object({
    stars: z.int(),
    text: z.string(),
    tip: z.string(),
    /** When the review that was on screen had been written. */
    basedOn: z.string(),
  })
  .partial();
export type ReviewDraft = z.infer<typeof draftSchema>;

/** What was typed and not yet published. It stays on this device, through failures and restarts. */
export function useReviewDraft(pitchId: string) {
  return usePreference(`reviewDraft/${pitchId}`, draftSchema);
}
