import {
  currentRun,
  defaultChecklistItems,
  firstRunId,
  inListOrder,
  lateTicks,
  tickedItemIds,
  type DefaultChecklistItem,
  type DeriveId,
  type RunDraft,
} from '@caravan/rules';
import type { ChecklistItem, ChecklistName, RecordData } from '@caravan/schema';
import { useLayoutEffect } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/store';
import { derivedId, seedRecords, type RecordChange } from '@/store/records';

export interface Checklist {
  list: ChecklistName;
  items: ChecklistItem[];
  defaults: DefaultChecklistItem[];
  runId: string;
  /** Undefined until the first run has a tick. */
  run: RunDraft | undefined;
  ticked: ReadonlySet<string>;
  late: RecordData<'checklistTick'>[];
  deriveId: DeriveId;
}

export const asItemChange = ({ id, ...data }: DefaultChecklistItem): RecordChange => ({
  type: 'checklistItem',
  id,
  data,
});

/** One list and its current run. Seeds the default items that this device has never held. */
export function useChecklist(list: ChecklistName): Checklist {
  const { language } = useFormat();
  const ownerId = useAppSelector((state) => state.session.user?.id);
  const [allItems, runs, ticks] = [
    useRecords('checklistItem'),
    useRecords('checklistRun'),
    useRecords('checklistTick'),
  ];

  // The screen is drawn once more as the account signs out.
  const deriveId = (name: string) => (ownerId ? derivedId(ownerId, name) : name);
  const defaults = defaultChecklistItems(list, language, deriveId);
  useLayoutEffect(() => {
    if (ownerId) seedRecords(defaults.map(asItemChange));
  }, [ownerId, defaults]);

  const items = inListOrder(allItems.filter((item) => item.list === list));
  const run = currentRun(runs, list, deriveId);
  const runId = run?.id ?? firstRunId(list, deriveId);
  const ticked = tickedItemIds(runId, items, ticks);
  const late = lateTicks(runs, run, ticks, deriveId);
  return { list, items, defaults, runId, run, ticked, late, deriveId };
}
