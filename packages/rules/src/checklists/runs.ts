import type { ChecklistName, ChecklistRun, RecordData } from '@caravan/schema';
import type { DeriveId } from './default-items';

export type RunDraft = Omit<ChecklistRun, 'updatedAt'>;

/** The run that every device is in until somebody starts another. It is stored at its first tick. */
export function firstRunId(list: ChecklistName, deriveId: DeriveId): string {
  return deriveId(`checklistRun:${list}`);
}

/** The first run never displaces another, though a new device may restamp it. */
function startOf({ id, list, startedAt }: RunDraft, deriveId: DeriveId): number {
  return id === firstRunId(list, deriveId) ? 0 : Date.parse(startedAt);
}

/** The run started last. */
export function currentRun<Run extends RunDraft>(
  runs: readonly Run[],
  list: ChecklistName,
  deriveId: DeriveId,
): Run | undefined {
  return runs
    .filter((run) => run.list === list)
    .sort((a, b) => startOf(b, deriveId) - startOf(a, deriveId) || (a.id < b.id ? -1 : 1))[0];
}

/**
 * Two devices that move on from the same run on the same day share the new one. With the day in
 * the id, a device that was offline for weeks cannot reopen an old run and inherit its ticks.
 */
export function nextRun(previous: RunDraft, now: Date, deriveId: DeriveId): RunDraft {
  // Later than the previous run even if the device that started it has a fast clock.
  const start = Math.max(now.getTime(), Date.parse(previous.startedAt) + 1);
  return {
    id: deriveId(`checklistRun:${previous.id}:${now.toDateString()}`),
    list: previous.list,
    startedAt: new Date(start).toISOString(),
    completedAt: null,
  };
}

/**
 * Ticks outside the current run that nobody saw when leaving theirs: another device went on
 * ticking, or started a run of its own. Runs from before any was closed are history.
 */
export function lateTicks(
  runs: readonly RunDraft[],
  current: RunDraft | undefined,
  ticks: readonly RecordData<'checklistTick'>[],
  deriveId: DeriveId,
): RecordData<'checklistTick'>[] {
  const left = runs.filter(({ id, list }) => list === current?.list && id !== current.id);
  const closedStarts = left.filter((run) => run.closedWith).map((run) => startOf(run, deriveId));
  const since = Math.min(...closedStarts);
  const seenIn = new Map(
    left
      .filter((run) => startOf(run, deriveId) >= since)
      .map((run) => [run.id, run.closedWith ?? []]),
  );
  return ticks.filter(({ runId, itemId }) => seenIn.get(runId)?.includes(itemId) === false);
}

/** One record for an item in a run, however many devices tick it. */
export function tickIdOf(
  { runId, itemId }: RecordData<'checklistTick'>,
  deriveId: DeriveId,
): string {
  return deriveId(`checklistTick:${runId}:${itemId}`);
}

/** The items ticked in a run. A tick whose item was deleted, here or elsewhere, does not count. */
export function tickedItemIds(
  runId: string,
  items: readonly { id: string }[],
  ticks: readonly RecordData<'checklistTick'>[],
): Set<string> {
  const ticked = new Set(ticks.filter((tick) => tick.runId === runId).map((tick) => tick.itemId));
  return new Set(items.map((item) => item.id).filter((id) => ticked.has(id)));
}
