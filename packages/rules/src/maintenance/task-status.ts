import type { MaintenanceTask } from '@caravan/schema';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { dueDate } from './due-date';

const dueSoonDays = 14;
const dueSoonKm = 500;

/** Most urgent first. `unknown` lacks the date or odometer reading that an interval counts from. */
const taskStates = ['overdue', 'dueSoon', 'neverDone', 'unknown', 'ok'] as const;
export type TaskState = (typeof taskStates)[number];

type Schedule = Pick<
  MaintenanceTask,
  'intervalMonths' | 'intervalKm' | 'lastDoneAt' | 'lastDoneKm'
>;

export interface TaskStatus {
  state: TaskState;
  dueAt: string | null;
  /** Negative once past. */
  daysLeft: number | null;
  dueKm: number | null;
  kmLeft: number | null;
}

export function taskDueDate(task: Pick<Schedule, 'lastDoneAt' | 'intervalMonths'>): string | null {
  const { lastDoneAt, intervalMonths } = task;
  return lastDoneAt === null || intervalMonths === null
    ? null
    : dueDate(lastDoneAt, intervalMonths);
}

function stateOf(task: Schedule, daysLeft: number | null, kmLeft: number | null): TaskState {
  if (task.lastDoneAt === null && task.lastDoneKm === null) return 'neverDone';
  const [days, km] = [daysLeft ?? Infinity, kmLeft ?? Infinity];
  if (days < 0 || km < 0) return 'overdue';
  if (days <= dueSoonDays || km <= dueSoonKm) return 'dueSoon';
  const lacksDate = task.intervalMonths !== null && daysLeft === null;
  const lacksReading = task.intervalKm !== null && kmLeft === null;
  return lacksDate || lacksReading ? 'unknown' : 'ok';
}

/** Whichever of date and distance comes first decides the state. */
export function assessTask(task: Schedule, today: string, odometerKm: number | null): TaskStatus {
  const { lastDoneKm, intervalKm } = task;
  const dueAt = taskDueDate(task);
  const daysLeft =
    dueAt === null ? null : differenceInCalendarDays(parseISO(dueAt), parseISO(today));
  const dueKm = lastDoneKm === null || intervalKm === null ? null : lastDoneKm + intervalKm;
  const kmLeft =
    dueKm === null || odometerKm === null ? null : dueKm - Math.max(odometerKm, lastDoneKm ?? 0);
  return { state: stateOf(task, daysLeft, kmLeft), dueAt, daysLeft, dueKm, kmLeft };
}

export function isDue({ state }: TaskStatus): boolean {
  return state === 'overdue' || state === 'dueSoon';
}

/** The tasks with their status: by urgency, then by due date, then by the distance left. */
export function rankTasks<Task extends Schedule>(
  tasks: readonly Task[],
  today: string,
  odometerKm: number | null,
): (Task & TaskStatus)[] {
  const last = Number.MAX_SAFE_INTEGER;
  return tasks
    .map((task) => ({ ...task, ...assessTask(task, today, odometerKm) }))
    .sort(
      (a, b) =>
        taskStates.indexOf(a.state) - taskStates.indexOf(b.state) ||
        (a.daysLeft ?? last) - (b.daysLeft ?? last) ||
        (a.kmLeft ?? last) - (b.kmLeft ?? last),
    );
}
