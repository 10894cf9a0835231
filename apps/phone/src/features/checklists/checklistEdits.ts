import { alteredDefaults, nextRun, placeInList, tickIdOf } from '@caravan/rules';
import type { ChecklistItem, RecordData } from '@caravan/schema';
import { changeRecords, dataOf, liveData, newId, type RecordChange } from '@/store/records';
import { asItemChange, type Checklist } from './hooks/useChecklist';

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

/** Stores the first run at its first tick, and notes when a run is completed or reopened. */
function runChanges({ list, run, runId }: Checklist, done: number, total: number): RecordChange[] {
  const isComplete = total > 0 && done === total;
  if (run ? (run.completedAt !== null) === isComplete : done === 0) return [];
  const now = new Date().toISOString();
  const completedAt = isComplete ? now : null;
  if (run) return [runChange(runId, () => ({ completedAt }))];
  return [{ type: 'checklistRun', id: runId, data: { list, startedAt: now, completedAt } }];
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
  const { ticked, late, items } = checklist;
  const done = ticked.size - Number(ticked.has(itemId)) + Number(isTicked);
  changeRecords([
    ...closings(late.filter((tick) => tick.itemId === itemId)),
    ...runChanges(checklist, done, items.length),
    tickChange(checklist, itemId, isTicked),
  ]);
}

export function startNewRun(checklist: Checklist): void {
  const { run, runId, deriveId, ticked, late, items } = checklist;
  if (!run) return;
  const { id, ...data } = nextRun(run, new Date(), deriveId);
  // Ticks from two devices can complete a run without either having seen it happen.
  changeRecords([
    ...runChanges(checklist, ticked.size, items.length),
    ...closings([...late, ...[...ticked].map((itemId) => ({ runId, itemId }))]),
    { type: 'checklistRun', id, data },
  ]);
}

/** Ticks these items in the current run, and puts all late ticks to rest. */
export function settleLateTicks(checklist: Checklist, taken: readonly ChecklistItem[]): void {
  const { ticked, late, items } = checklist;
  changeRecords([
    ...closings(late),
    ...runChanges(checklist, ticked.size + taken.length, items.length),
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
  const { list, items, ticked } = checklist;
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
  changeRecords([
    ...changes,
    ...runChanges(checklist, ticked.size, items.length + (existing ? 0 : 1)),
  ]);
}

export function deleteItem(checklist: Checklist, id: string): void {
  const { ticked, items } = checklist;
  const untick = ticked.has(id) ? [tickChange(checklist, id, false)] : [];
  changeRecords([
    { type: 'checklistItem', id, data: null },
    ...untick,
    ...runChanges(checklist, ticked.size - untick.length, items.length - 1),
  ]);
}

export function restoreDefaults(checklist: Checklist): void {
  const { defaults, items, ticked } = checklist;
  const total = new Set([...items, ...defaults].map(({ id }) => id)).size;
  changeRecords([
    ...alteredDefaults(defaults, items).map(asItemChange),
    ...runChanges(checklist, ticked.size, total),
  ]);
}
