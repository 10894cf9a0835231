import { z } from 'zod';
import { idField, instantField, textField } from '../fields';

export const checklistNames = ['departure', 'arrival'] as const;
export type ChecklistName = (typeof checklistNames)[number];

export const checklistItemSchema = z.strictObject({
  list: z.enum(checklistNames),
  text: textField(1, 120),
  order: z.int(),
  isDefault: z.boolean().default(false),
});

export const checklistRunSchema = z.strictObject({
  list: z.enum(checklistNames),
  startedAt: instantField,
  completedAt: instantField.nullable().default(null),
});

export const checklistTickSchema = z.strictObject({ runId: idField, itemId: idField });
