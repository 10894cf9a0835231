import { z } from 'zod';
import { dateField, idField, odometerField, textField } from '../fields';

export const maintenanceTaskSchema = z.strictObject({
  caravanId: idField,
  name: textField(1, 80),
  intervalMonths: z.int().min(1).max(240).nullable().default(null),
  intervalKm: z.int().min(1).max(500_000).nullable().default(null),
  /** As typed into the task. A newer service record takes its place. */
  lastDoneAt: dateField.nullable().default(null),
  lastDoneKm: odometerField.nullable().default(null),
});

export const serviceRecordSchema = z.strictObject({
  taskId: idField,
  doneAt: dateField,
  km: odometerField.nullable().default(null),
  costCents: z.int().min(0).max(100_000_000).nullable().default(null),
  note: textField(0, 2000).default(''),
});
