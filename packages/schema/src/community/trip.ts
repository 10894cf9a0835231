import { z } from 'zod';
import { dateField, idField, instantField, positionSchema } from '../fields';
import { linePointSchema } from '../records/diary';

export const sharingLimits = {
  pageSize: 30,
  /** A longer route is thinned to about this many public points. */
  publicPoints: 3000,
  routePoints: 1_000_000,
  bytes: 4 * 2 ** 20,
} as const;

/** Times are left out: with a speed, they would tell how far away the hidden start is. */
export const publicEntrySchema = z.object({
  id: idField,
  date: dateField,
  pitch: positionSchema.extend({ id: idField, name: z.string() }).nullable(),
  text: z.string(),
  photoKeys: z.array(idField),
  route: z.array(linePointSchema),
});
export type PublicEntry = z.infer<typeof publicEntrySchema>;

const heading = { title: z.string(), startDate: dateField, endDate: dateField.nullable() };
const origin = { id: idField, authorId: idField, authorName: z.string(), hidden: z.boolean() };

export const tripContentSchema = z.object({ ...heading, entries: z.array(publicEntrySchema) });
export type TripContent = z.infer<typeof tripContentSchema>;

/** `GET /trips/:id`, and the reply to `POST /trips/:id/share`. */
export const sharedTripSchema = tripContentSchema.extend(origin);
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const tripTeaserSchema = z.object({
  ...heading,
  entryCount: z.int(),
  excerpt: z.string(),
  photoKey: idField.nullable(),
});
export type TripTeaser = z.infer<typeof tripTeaserSchema>;

/** `GET /trips` → Page<ListedTrip>, newest first. */
export const listedTripSchema = tripTeaserSchema.extend({ ...origin, sharedAt: instantField });
export type ListedTrip = z.infer<typeof listedTripSchema>;

/** `GET /trips/:id/share`: what sharing would publish now. */
export const sharePreviewSchema = z.object({
  trip: sharedTripSchema,
  digest: z.string(),
  /** `outdated`: an earlier state of the trip is public. */
  state: z.enum(['private', 'shared', 'outdated']),
  hiddenPoints: z.int(),
  hiddenPitches: z.int(),
});
export type SharePreview = z.infer<typeof sharePreviewSchema>;

/** With a preview's `digest`, a trip that has changed since that preview is refused. */
export const shareInputSchema = z.strictObject({ digest: z.string().max(100).optional() });
export type ShareInput = z.infer<typeof shareInputSchema>;

/** `GET /me/shared-trips` → Page<OwnShare>, all on one page. */
export const ownShareSchema = z.object({
  id: idField,
  hidden: z.boolean(),
  /** The trip has changed since it was shared. */
  isOutdated: z.boolean().default(false),
});
export type OwnShare = z.infer<typeof ownShareSchema>;
