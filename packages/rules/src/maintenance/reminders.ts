import type { MaintenanceTask } from '@caravan/schema';
import { instantOnClock, zoneClock } from '../sky/zone-clock';
import { taskDueDate } from './task-status';

/** iOS keeps 64 pending notifications and Android about 50; the rest would be dropped unseen. */
const mostReminders = 48;
const reminderHour = 9;
const daysAhead = { weekBefore: 7, dueDay: 0 };
export type ReminderKind = keyof typeof daysAhead;

export interface PlannedReminder<Task> {
  /** The same for a task and kind on every rebuild. */
  id: string;
  kind: ReminderKind;
  task: Task;
  dueAt: string;
  at: Date;
}

/** The soonest reminders still to come, each at 09:00 on the device's clock. */
export function planReminders<
  Task extends Pick<MaintenanceTask, 'id' | 'lastDoneAt' | 'intervalMonths'>,
>(tasks: readonly Task[], now: Date): PlannedReminder<Task>[] {
  const clock = zoneClock();
  return tasks
    .flatMap((task) => {
      const dueAt = taskDueDate(task);
      if (dueAt === null) return [];
      return (Object.keys(daysAhead) as ReminderKind[]).map((kind) => ({
        id: `${task.id}:${kind}`,
        kind,
        task,
        dueAt,
        at: instantOnClock(clock, dueAt, reminderHour - 24 * daysAhead[kind]),
      }));
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, mostReminders);
}
