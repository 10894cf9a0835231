import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';

// Looser than a review: it may have no stars yet, or be too long to send.
const draftSchema = z.object({ stars: z.int(), text: z.string(), tip: z.string() });
export type ReviewDraft = z.infer<typeof draftSchema>;

/** What was typed and not yet published. It stays on this device, through failures and restarts. */
export function useReviewDraft(pitchId: string) {
  return usePreference(`reviewDraft/${pitchId}`, draftSchema);
}
