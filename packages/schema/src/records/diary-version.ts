import { z } from 'zod';
import { idField, instantField } from '../fields';
import { diaryEntrySchema, routePartSchema } from './diary';

/**
 * The losing version of a diary entry that two devices changed. The server writes it. It belongs
 * to the trip, so that it outlives an entry that one device deleted while another wrote in it.
 */
export const diaryEntryVersionSchema = z.strictObject({
  ...diaryEntrySchema.shape,
  entryId: idField,
  writtenAt: instantField,
});

/**
 * A route part of an entry that one device deleted while another wrote in it, kept for the version
 * that lost. It has the id of the part, so the server and a device that both keep it agree.
 */
export const keptRoutePartSchema = routePartSchema.extend({ tripId: idField });
