import { z } from 'zod';
import { idField, instantField } from '../fields';
import { diaryEntrySchema } from './diary';

/**
 * The losing version of a diary entry that two devices changed. The server writes it. It belongs
 * to the trip, so that it outlives an entry that one device deleted while another wrote in it.
 */
export const diaryEntryVersionSchema = z.strictObject({
  ...diaryEntrySchema.shape,
  entryId: idField,
  writtenAt: instantField,
});
