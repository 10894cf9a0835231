import { nextEntryDay, type PackedPoints } from '@caravan/rules';
import { diaryEntrySchema, type Trip } from '@caravan/schema';
import { useEffect, useRef, useState } from 'react';
import { confirmRevival } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useChildRecords, useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { dataOf, saveRecord } from '@/store/records';
import { saveEntry, type EntryData } from '../entryEdits';
import { useDraftRoute } from './useDraftRoute';
import { useEntryDraft } from './useEntryDraft';

/** An entry's form. It is kept as a draft with each change. */
export function useEntryEditor(openedTrip: Trip, entryId: string | undefined) {
  const today = useToday();
  const tripExists = useRecord('trip', openedTrip.id) !== undefined;
  const stored = useRecord('diaryEntry', entryId);
  const liveParts = useChildRecords('routePart', entryId);
  // If another device deletes the entry meanwhile, its route is saved with the new one.
  const [storedParts, setStoredParts] = useState(liveParts);
  if (stored && storedParts !== liveParts) setStoredParts(liveParts);
  const [draft, setDraft] = useEntryDraft(entryId ?? openedTrip.id);
  const [added, setAdded] = useDraftRoute(entryId ?? openedTrip.id);
  const [dropsStored, setDropsStored] = useState(draft?.dropsRoute ?? false);
  const entries = useChildRecords('diaryEntry', openedTrip.id);
  const [start] = useState(() => {
    const entryDays = entries.map((entry) => entry.date);
    const [tripId, date] = [openedTrip.id, nextEntryDay(openedTrip, entryDays, today)];
    const saved = stored && dataOf<'diaryEntry'>(stored);
    return {
      values: draft?.typed ?? saved ?? diaryEntrySchema.parse({ tripId, date }),
      openedWith: draft ? draft.openedWith : saved,
      isResumed: draft !== undefined,
      proposedDate: saved ? undefined : date,
    };
  });

  const form = useSchemaForm(diaryEntrySchema, start.values);
  const { subscribe } = form;
  // A position or photo may still arrive while the screen slides away.
  const isClosed = useRef(false);
  const keepDraft = useLatestCallback((dropsRoute: boolean = dropsStored) => {
    if (!isClosed.current)
      setDraft({ typed: form.getValues() as EntryData, openedWith: start.openedWith, dropsRoute });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name }) => name && keepDraft() }),
    [subscribe, keepDraft],
  );

  const parts = [...(dropsStored ? [] : storedParts), ...added];

  return {
    form,
    stored,
    parts,
    isResumed: start.isResumed,
    hasUnsavedRoute: dropsStored || added.length > 0,
    /** The first track dates a new entry, unless the user has chosen a day. */
    addTrack: (more: PackedPoints[], day: string | undefined) => {
      if (isClosed.current) return;
      if (day && parts.length === 0 && form.getValues('date') === start.proposedDate)
        form.setValue('date', day);
      setAdded([...added, ...more]);
      keepDraft();
    },
    clearRoute: () => {
      form.setValue('route', undefined);
      setAdded([]);
      setDropsStored(true);
      keepDraft(true);
    },
    isEmpty: ({ text, photoKeys, pitchId, route = [] }: EntryData) =>
      text === '' && pitchId === null && photoKeys.length + route.length + parts.length === 0,
    dropDraft: () => {
      isClosed.current = true;
      setAdded([]);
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
