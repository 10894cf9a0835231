import type { PackedPoints } from '@caravan/rules';
import { diaryEntrySchema, type Trip } from '@caravan/schema';
import { useEffect, useRef, useState } from 'react';
import { confirmRevival } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useChildRecords, useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { dataOf, saveRecord } from '@/store/records';
import { saveEntry, type EntryData } from '../entryEdits';
import { useEntryDraft } from './useEntryDraft';

interface PartEdits {
  dropsStored: boolean;
  added: PackedPoints[];
}

const unedited: PartEdits = { dropsStored: false, added: [] };

/** An entry's form. All but an imported route is kept as a draft with each change. */
export function useEntryEditor(openedTrip: Trip, entryId: string | undefined) {
  const today = useToday();
  const tripExists = useRecord('trip', openedTrip.id) !== undefined;
  const stored = useRecord('diaryEntry', entryId);
  const liveParts = useChildRecords('routePart', entryId);
  // If another device deletes the entry meanwhile, its route is saved with the new one.
  const [storedParts, setStoredParts] = useState(liveParts);
  if (stored && storedParts !== liveParts) setStoredParts(liveParts);
  const [draft, setDraft] = useEntryDraft(entryId ?? openedTrip.id);
  const [start] = useState(() => {
    const { id: tripId, startDate, endDate } = openedTrip;
    const date = endDate !== null && endDate < today ? startDate : today;
    const saved = stored && dataOf<'diaryEntry'>(stored);
    return {
      values: draft?.typed ?? saved ?? diaryEntrySchema.parse({ tripId, date }),
      openedWith: draft ? draft.openedWith : saved,
      isResumed: draft !== undefined,
    };
  });

  const form = useSchemaForm(diaryEntrySchema, start.values);
  const { subscribe } = form;
  // A position or photo may still arrive while the screen slides away.
  const isClosed = useRef(false);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          if (!name || isClosed.current) return;
          setDraft({ typed: values as EntryData, openedWith: start.openedWith });
        },
      }),
    [subscribe, setDraft, start],
  );

  const [{ dropsStored, added }, editParts] = useState(unedited);
  const parts = [...(dropsStored ? [] : storedParts), ...added];

  return {
    form,
    stored,
    parts,
    isResumed: start.isResumed,
    hasUnsavedRoute: dropsStored || added.length > 0,
    addParts: (more: PackedPoints[]) =>
      editParts((edits) => ({ ...edits, added: [...edits.added, ...more] })),
    clearRoute: () => {
      editParts({ dropsStored: true, added: [] });
      form.setValue('route', undefined);
    },
    dropDraft: () => {
      isClosed.current = true;
      setDraft(undefined);
    },
    /** False if another device has deleted the entry or its trip, and the user leaves it so. */
    save: async (data: EntryData) => {
      const isDeleted = !stored && (entryId !== undefined || !tripExists);
      if (isDeleted && !(await confirmRevival())) return false;
      const tripId =
        stored?.tripId ??
        (tripExists ? openedTrip.id : saveRecord('trip', dataOf<'trip'>(openedTrip)));
      const route = stored
        ? { dropped: dropsStored ? storedParts : [], added }
        : { dropped: [], added: parts };
      saveEntry({ ...data, tripId }, stored, start.openedWith, route);
      return true;
    },
  };
}

export type EntryEditor = ReturnType<typeof useEntryEditor>;
