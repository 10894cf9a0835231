import type { MaintenanceTask, ServiceRecord } from '@caravan/schema';

/** Owners add journeys up by hand, so readings this close do not contradict each other. */
const slackKm = 500;
/** More than most caravans are towed in three years. */
const longestLeapKm = 30_000;

export interface Reading {
  /** The record that holds it. */
  id: string;
  km: number;
  /** Null if only the distance is known. */
  on: string | null;
}

/** Every reading in one caravan's tasks and their histories, highest first. */
export function taskReadings(
  tasks: readonly Pick<MaintenanceTask, 'id' | 'name' | 'lastDoneAt' | 'lastDoneKm'>[],
  services: readonly Pick<ServiceRecord, 'id' | 'taskId' | 'doneAt' | 'km'>[],
): (Reading & { taskName: string })[] {
  const names = new Map(tasks.map(({ id, name }) => [id, name]));
  return [
    ...tasks.map(({ id, lastDoneAt, lastDoneKm }) => ({
      id,
      taskId: id,
      doneAt: lastDoneAt,
      km: lastDoneKm,
    })),
    ...services,
  ]
    .flatMap(({ id, taskId, doneAt, km }) => {
      const taskName = names.get(taskId);
      return km === null || taskName === undefined ? [] : [{ id, km, on: doneAt, taskName }];
    })
    .sort((a, b) => b.km - a.km);
}

/**
 * The odometer is the highest reading, and is never stored as such. So it falls back when a
 * mistaken entry goes, and a device that was offline cannot lower it by marking a task done.
 */
export function highestReading(readings: readonly Reading[]): number | null {
  return readings.length === 0 ? null : readings.reduce((most, { km }) => Math.max(most, km), 0);
}

/** The reading that makes a new or changed one look like a slip, if there is one. */
export function doubtAbout(
  { id, km, on }: Reading,
  readings: readonly Reading[],
): { kind: 'below' | 'above'; km: number } | undefined {
  const others = readings.filter((other) => other.id !== id);
  const before = highestReading(others.filter((other) => on && other.on && other.on <= on));
  if (before !== null && km < before - slackKm) return { kind: 'below', km: before };
  const highest = highestReading(others);
  if (highest !== null && km > highest + longestLeapKm) return { kind: 'above', km: highest };
  return undefined;
}
