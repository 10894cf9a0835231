import { diaryEntrySchema } from '@caravan/schema';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { z } from 'zod';
import { useHasPreference } from '@/hooks/usePreference';
import { decodeJson } from '@/services/storage/decodeJson';
import { useAppDispatch, type RootState } from '@/store';
import { setPreference } from '@/store/preferences';

const draftSchema = z.object({
  // Looser than an entry: the text may be too long to save.
  typed: diaryEntrySchema.extend({ text: z.string() }),
  openedWith: diaryEntrySchema.optional(),
  dropsRoute: z.boolean().optional(),
});

type Draft = z.infer<typeof draftSchema>;

/** A draft goes by its entry's id, or by the trip's for a new entry. */
export const draftName = (id: string) => `diaryDraft/${id}`;

export const useHasDraft = (id: string) => useHasPreference(draftName(id));

/** What was written and not saved when the form opened. Keeping more redraws nothing. */
export function useEntryDraft(id: string): [Draft | undefined, (draft: Draft | undefined) => void] {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [draft] = useState(() =>
    decodeJson(store.getState().preferences[draftName(id)], draftSchema),
  );
  return [draft, (next) => void dispatch(setPreference(draftName(id), next))];
}
