import { z } from 'zod';
import { idField, instantField, textField } from '../fields';

export const checklistNames = ['departure', 'arrival'] as const;
export type ChecklistName = (typeof checklistNames)[number];

/** How much of its list a run asks for. */
export const runKinds = ['whole', 'home', 'site', 'overnight'] as const;
export type RunKind = (typeof runKinds)[number];

export const checklistItemSchema = z.strictObject({
  list: z.enum(checklistNames),
  text: textField(1, 120),
  order: z.int(),
  isDefault: z.boolean().default(false),
  /** Names the bundled wording that is shown in place of `text`; null once the item is reworded. */
  defaultKey: textField(1, 40).nullable().default(null),
});

export const checklistRunSchema = z.strictObject({
  list: z.enum(checklistNames),
  startedAt: instantField,
  completedAt: instantField.nullable().default(null),
  /** Without one, the whole list. */
  kind: z.enum(runKinds).optional(),
  /** The ticked items that the user had seen on leaving this run. Other ticks came too late. */
  closedWith: z.array(idField).max(2000).optional(),
});

export const checklistTickSchema = z.strictObject({ runId: idField, itemId: idField });
