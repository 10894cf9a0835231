import {
  currentRun,
  defaultChecklistItems,
  firstRunId,
  inListOrder,
  itemsOfRun,
  lateTicks,
  tickedItemIds,
  type DefaultChecklistItem,
  type DeriveId,
  type RunDraft,
} from '@caravan/rules';
import { checklistNames } from '@caravan/schema';
import type { ChecklistItem, ChecklistName, RecordData, RunKind } from '@caravan/schema';
import { z } from 'zod';
import { derivedId } from '@/store/records';
import { useFormat } from './useFormat';
import { usePreference } from './usePreference';
import { useRecords } from './useRecords';
import { useUserId } from './useUserId';

export interface Checklist {
  list: ChecklistName;
  items: ChecklistItem[];
  defaults: DefaultChecklistItem[];
  runId: string;
  /** Undefined until the first run has a tick or a kind. */
  run: RunDraft | undefined;
  kind: RunKind;
  /** The items that this kind of run asks for, and how many of them are ticked. */
  asked: ChecklistItem[];
  done: number;
  ticked: ReadonlySet<string>;
  late: RecordData<'checklistTick'>[];
  deriveId: DeriveId;
}

const listSchema = z.enum(checklistNames);

/** The list that the Checklists screen shows. */
export function useOpenList() {
  const [list, open] = usePreference('checklist', listSchema);
  return [list ?? 'departure', open] as const;
}

/** A hook of its own, so that a tick neither derives the items' ids nor sorts them again. */
function useItems(list: ChecklistName) {
  const { language } = useFormat();
  const ownerId = useUserId();
  const allItems = useRecords('checklistItem');
  // The screen is drawn once more as the account signs out.
  const deriveId = (name: string) => (ownerId ? derivedId(ownerId, name) : name);
  const defaults = defaultChecklistItems(list, language, deriveId);
  return { deriveId, defaults, items: inListOrder(allItems.filter((item) => item.list === list)) };
}

/** One list and its current run. */
export function useChecklist(list: ChecklistName): Checklist {
  const { deriveId, defaults, items } = useItems(list);
  const runs = useRecords('checklistRun');
  const ticks = useRecords('checklistTick');

  const run = currentRun(runs, list, deriveId);
  const runId = run?.id ?? firstRunId(list, deriveId);
  const kind = run?.kind ?? 'whole';
  const asked = itemsOfRun(items, defaults, kind);
  const ticked = tickedItemIds(runId, items, ticks);
  const done = asked.filter(({ id }) => ticked.has(id)).length;
  const late = lateTicks(runs, run, ticks, deriveId);
  return { list, items, defaults, runId, run, kind, asked, done, ticked, late, deriveId };
}
