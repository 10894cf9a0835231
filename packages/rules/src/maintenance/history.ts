import type { MaintenanceTask, ServiceRecord } from '@caravan/schema';

type LastDone = Pick<MaintenanceTask, 'lastDoneAt' | 'lastDoneKm'>;
type Service = Pick<ServiceRecord, 'taskId' | 'doneAt' | 'km'>;

/** Each task's service records, newest first. */
export function historyByTask<Entry extends Service>(
  records: readonly Entry[],
): Map<string, Entry[]> {
  const newestFirst = [...records].sort((a, b) => {
    if (a.doneAt === b.doneAt) return (b.km ?? -1) - (a.km ?? -1);
    return a.doneAt < b.doneAt ? 1 : -1;
  });
  const histories = new Map<string, Entry[]>();
  for (const record of newestFirst) {
    const history = histories.get(record.taskId);
    if (history) history.push(record);
    else histories.set(record.taskId, [record]);
  }
  return histories;
}

/** Whether a service record replaces the "last done" that was typed into the task. */
export function supersedesLastDone(task: LastDone, record: Service): boolean {
  return task.lastDoneAt === null || record.doneAt >= task.lastDoneAt;
}

/**
 * The tasks with "last done" brought up to their newest service record. Marking a task done only
 * adds a record, so an edit on another device cannot undo it, and deleting the record does.
 */
export function withLastService<Task extends LastDone & { id: string }>(
  tasks: readonly Task[],
  records: readonly Service[],
): Task[] {
  const histories = historyByTask(records);
  return tasks.map((task) => {
    const newest = histories.get(task.id)?.[0];
    return newest && supersedesLastDone(task, newest)
      ? { ...task, lastDoneAt: newest.doneAt, lastDoneKm: newest.km }
      : task;
  });
}
