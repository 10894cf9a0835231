import { rankTasks, withLastService, type TaskStatus } from '@caravan/rules';
import type { Caravan, MaintenanceTask } from '@caravan/schema';
import { useMemo } from 'react';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

export type RankedTask = MaintenanceTask & TaskStatus;

/** The tasks of every caravan, each last done as its history says. */
export function useServicedTasks(): MaintenanceTask[] {
  const tasks = useRecords('maintenanceTask');
  const services = useRecords('serviceRecord');
  return useMemo(() => withLastService(tasks, services), [tasks, services]);
}

/** One caravan's tasks, the most urgent first. */
export function useRankedTasks({ id, odometerKm }: Caravan): RankedTask[] {
  const tasks = useServicedTasks();
  const today = useToday();
  return useMemo(
    () =>
      rankTasks(
        tasks.filter((task) => task.caravanId === id),
        today,
        odometerKm,
      ),
    [tasks, id, today, odometerKm],
  );
}
