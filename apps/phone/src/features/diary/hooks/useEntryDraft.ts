import { diaryEntrySchema } from '@caravan/schema';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';

const draftSchema = z.object({
  // Looser than an entry: the text may be too long to save.
  typed: diaryEntrySchema.extend({ text: z.string() }),
  openedWith: diaryEntrySchema.optional(),
  dropsRoute: z.boolean().optional(),
});

/** What is written and not saved, by the entry's id, or by the trip's for a new entry. */
export function useEntryDraft(id: string) {
  return usePreference(`diaryDraft/${id}`, draftSchema);
}
