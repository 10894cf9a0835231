import { highestReading, rankTasks, taskReadings, withLastService } from '@caravan/rules';
import type { TaskStatus } from '@caravan/rules';
import type { Caravan, MaintenanceTask } from '@caravan/schema';
import { useChildRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

export type RankedTask = MaintenanceTask & TaskStatus;

/** The tasks of every caravan, each last done as its history says. */
export function useServicedTasks(): MaintenanceTask[] {
  return withLastService(useRecords('maintenanceTask'), useRecords('serviceRecord'));
}

/** A caravan's odometer, and the readings behind it. The one typed by hand stands for today. */
export function useOdometer({ id, odometerKm }: Caravan) {
  const today = useToday();
  const tasks = useChildRecords('maintenanceTask', id);
  const services = useRecords('serviceRecord');
  const inTasks = taskReadings(tasks, services);
  const readings = odometerKm === null ? inTasks : [{ id, km: odometerKm, on: today }, ...inTasks];
  return { odometerKm: highestReading(readings), readings, highestInTasks: inTasks[0] };
}

/** One caravan's tasks, the most urgent first. */
export function useRankedTasks(caravan: Caravan): RankedTask[] {
  const today = useToday();
  const { odometerKm } = useOdometer(caravan);
  const tasks = useChildRecords('maintenanceTask', caravan.id);
  const services = useRecords('serviceRecord');
  return rankTasks(withLastService(tasks, services), today, odometerKm);
}
