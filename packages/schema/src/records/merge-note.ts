import { z } from 'zod';
import { idField, textField } from '../fields';

const reasons = [
  'heavier', // Of two masses, that one stands.
  'lower', // Of two limits, that one stands.
  'later', // Of two values of which neither is the safer, that one stands.
  'aboard', // Of two places, the one on the caravan stands.
  'overdrawn', // Both took the same things.
  'people', // Both changed who is in the car.
  'repacked', // A plan had been changed elsewhere when it was weighed.
  'misfit', // An edit would have made the record invalid.
  'rescued', // What was written in a deleted trip is in this new one.
  'salvaged', // What was added to a deleted plan, list or task is in this new one.
  'orphaned', // It was added to something deleted, and went with it.
  'removed', // Another device deleted something that the figures rested on.
] as const;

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
