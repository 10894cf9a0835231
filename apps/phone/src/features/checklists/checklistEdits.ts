import { alteredDefaults, itemsOfRun, nextRun, placeInList, tickIdOf } from '@caravan/rules';
import type { DefaultChecklistItem } from '@caravan/rules';
import type { ChecklistItem, RecordData, RunKind } from '@caravan/schema';
import type { Checklist } from '@/hooks/useChecklist';
import { changeRecords, dataOf, liveData, newId, type RecordChange } from '@/store/records';

export const asItemChange = ({ id, ...data }: DefaultChecklistItem): RecordChange => ({
  type: 'checklistItem',
  id,
  data,
});

function tickChange(
  { runId, deriveId }: Checklist,
  itemId: string,
  isTicked: boolean,
): RecordChange {
  const tick = { runId, itemId };
  return { type: 'checklistTick', id: tickIdOf(tick, deriveId), data: isTicked ? tick : null };
}

type Run = RecordData<'checklistRun'>;

function runChange(id: string, fieldsFor: (run: Run) => Partial<Run>): RecordChange {
  const from = liveData('checklistRun', id) as Run;
  return { type: 'checklistRun', id, from, data: { ...from, ...fieldsFor(from) } };
}

interface After {
  items?: readonly Pick<ChecklistItem, 'id' | 'order'>[];
  ticked?: ReadonlySet<string>;
  kind?: RunKind;
}

/** Stores the first run once it is used, and notes a run's kind and whether it is complete. */
function runChanges(checklist: Checklist, after: After): RecordChange[] {
  const { list, run, runId, defaults, items, ticked, kind } = { ...checklist, ...after };
  const asked = itemsOfRun(items, defaults, kind);
  const isComplete = asked.length > 0 && asked.every(({ id }) => ticked.has(id));
  const now = new Date().toISOString();
  const fields: Partial<Run> = {
    ...(kind !== checklist.kind && { kind }),
    ...(isComplete !== Boolean(run?.completedAt) && { completedAt: isComplete ? now : null }),
  };
  const isChanged = Object.keys(fields).length > 0;
  if (run) return isChanged ? [runChange(runId, () => fields)] : [];
  if (!isChanged && ticked.size === 0) return [];
  return [{ type: 'checklistRun', id: runId, data: { list, startedAt: now, ...fields } }];
}

/** Notes that the user has seen these ticks, in runs that are being left or have been. */
function closings(ticks: readonly RecordData<'checklistTick'>[]): RecordChange[] {
  return [...new Set(ticks.map(({ runId }) => runId))].map((id) => {
    const seen = ticks.filter(({ runId }) => runId === id).map(({ itemId }) => itemId);
    return runChange(id, ({ closedWith = [] }) => ({
      closedWith: [...new Set([...closedWith, ...seen])],
    }));
  });
}

export function setTicked(checklist: Checklist, itemId: string, isTicked: boolean): void {
  const { late } = checklist;
  const ticked = new Set(checklist.ticked);
  if (isTicked) ticked.add(itemId);
  else ticked.delete(itemId);
  changeRecords([
    ...closings(late.filter((tick) => tick.itemId === itemId)),
    ...runChanges(checklist, { ticked }),
    tickChange(checklist, itemId, isTicked),
  ]);
}

/** A run under way keeps its ticks. Those of a finished one belong to an earlier journey. */
export function setRunKind(checklist: Checklist, kind: RunKind): void {
  const { done, asked } = checklist;
  if (done > 0 && done === asked.length) startNewRun(checklist, kind);
  else changeRecords(runChanges(checklist, { kind }));
}

export function startNewRun(checklist: Checklist, kind?: RunKind): void {
  const { run, runId, deriveId, ticked, late } = checklist;
  if (!run) return;
  const { id, ...data } = nextRun(run, new Date(), deriveId);
  // Ticks from two devices can complete a run without either having seen it happen.
  changeRecords([
    ...runChanges(checklist, {}),
    ...closings([...late, ...[...ticked].map((itemId) => ({ runId, itemId }))]),
    { type: 'checklistRun', id, data: { ...data, ...(kind && { kind }) } },
  ]);
}

/** Ticks these items in the current run, and puts all late ticks to rest. */
export function settleLateTicks(checklist: Checklist, taken: readonly ChecklistItem[]): void {
  const { ticked, late } = checklist;
  changeRecords([
    ...closings(late),
    ...runChanges(checklist, { ticked: new Set([...ticked, ...taken.map(({ id }) => id)]) }),
    ...taken.map(({ id }) => tickChange(checklist, id, true)),
  ]);
}

type Wording = Pick<ChecklistItem, 'text' | 'defaultKey'>;

/** Adds an item, or rewords and moves an existing one. `index` is its place in the list. */
export function saveItem(
  checklist: Checklist,
  existing: ChecklistItem | undefined,
  { text, defaultKey }: Wording,
  index: number,
): void {
  const { list, items } = checklist;
  const id = existing?.id ?? newId();
  const orders = existing && items[index] === existing ? [existing] : placeInList(items, id, index);
  const byId = new Map(items.map((item) => [item.id, item]));
  const changes = orders.map(({ id: itemId, order }): RecordChange => {
    const held = byId.get(itemId);
    const data =
      held && itemId !== id
        ? dataOf<'checklistItem'>(held)
        : { list, text, defaultKey, isDefault: held?.isDefault };
    return { type: 'checklistItem', id: itemId, data: { ...data, order } };
  });
  changeRecords([...changes, ...runChanges(checklist, { items: [...items, ...orders] })]);
}

export function deleteItem(checklist: Checklist, id: string): void {
  const { ticked, items } = checklist;
  const untick = ticked.has(id) ? [tickChange(checklist, id, false)] : [];
  changeRecords([
    { type: 'checklistItem', id, data: null },
    ...untick,
    ...runChanges(checklist, { items: items.filter((item) => item.id !== id) }),
  ]);
}

export function restoreDefaults(checklist: Checklist): void {
  const { defaults, items } = checklist;
  changeRecords([
    ...alteredDefaults(defaults, items).map(asItemChange),
    ...runChanges(checklist, { items: [...items, ...defaults] }),
  ]);
}
