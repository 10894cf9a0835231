import { z } from 'zod';
import { dateField, idField, odometerField, textField } from '../fields';
import { saying } from '../problems';

const mostCostCents = 100_000_000;
const monthsField = z.int().min(1).max(240);

export const maintenanceTaskSchema = z.strictObject({
  caravanId: idField,
  name: textField(1, 80),
  intervalMonths: monthsField.nullable().default(null),
  intervalKm: z.int().min(1).max(500_000).nullable().default(null),
  /** As typed into the task. A newer service record takes its place. */
  lastDoneAt: dateField.nullable().default(null),
  lastDoneKm: odometerField.nullable().default(null),
});

export const serviceRecordSchema = z.strictObject({
  taskId: idField,
  doneAt: dateField,
  km: odometerField.nullable().default(null),
  costCents: z.int().min(0).max(mostCostCents).nullable().default(null),
  note: textField(0, 2000).default(''),
});

const notInFuture = saying({
  en: 'Choose today or an earlier day.',
  de: 'Wähle heute oder einen früheren Tag.',
});

/** A task as its owner enters it on the day `today`, which only the device knows. */
export function maintenanceTaskFormSchema(today: string) {
  return maintenanceTaskSchema
    .refine((task) => task.intervalMonths !== null || task.intervalKm !== null, {
      path: ['intervalMonths'],
      ...saying({
        en: 'Enter an interval in months, a distance, or both.',
        de: 'Gib ein Intervall in Monaten, eine Strecke oder beides an.',
      }),
    })
    .refine(({ lastDoneAt }) => lastDoneAt === null || lastDoneAt <= today, {
      path: ['lastDoneAt'],
      ...notInFuture,
    });
}

/** The suggested tasks as their owner confirms them. */
export function usualTasksFormSchema(today: string) {
  const task = z.object({
    id: idField,
    name: maintenanceTaskSchema.shape.name,
    isChosen: z.boolean(),
    intervalMonths: monthsField,
    lastDoneAt: dateField.nullable(),
  });
  return z.object({
    tasks: z.array(
      task.refine(({ isChosen, lastDoneAt }) => !isChosen || (lastDoneAt ?? today) <= today, {
        path: ['lastDoneAt'],
        ...notInFuture,
      }),
    ),
  });
}

/** A service as its owner enters it, with the cost in whole units of money. */
export function serviceFormSchema(today: string, task: { intervalMonths: number | null }) {
  return serviceRecordSchema
    .pick({ doneAt: true, km: true, note: true })
    .extend({
      cost: z
        .number()
        .min(0)
        .max(mostCostCents / 100)
        .nullable(),
    })
    .refine(({ doneAt }) => doneAt <= today, { path: ['doneAt'], ...notInFuture })
    .refine(({ km }) => km !== null || task.intervalMonths !== null, {
      path: ['km'],
      ...saying({
        en: 'This task counts by distance, so it needs a reading.',
        de: 'Diese Aufgabe zählt nach Strecke und braucht den Kilometerstand.',
      }),
    });
}
