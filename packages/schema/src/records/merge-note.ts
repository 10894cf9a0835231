import { z } from 'zod';
import { idField, textField } from '../fields';

/**
 * `heavier` and `lower`: of two figures, that one stands. `aboard`: of two places, the one on the
 * caravan stands. `overdrawn`: both took the same things. `misfit`: an edit would have made the
 * record invalid. `rescued`: what was written in a deleted trip is in this new one.
 */
const reasons = ['heavier', 'lower', 'aboard', 'overdrawn', 'misfit', 'rescued'] as const;

/** Tells the user what a merge had to decide. Reading it deletes it, on all devices. */
export const mergeNoteSchema = z.strictObject({
  reason: z.enum(reasons),
  recordId: idField,
  name: textField(0, 200),
  field: textField(1, 60).optional(),
  kept: z.number().optional(),
  dropped: z.number().optional(),
});
export type MergeNote = z.infer<typeof mergeNoteSchema>;
