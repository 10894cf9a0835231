import { z } from 'zod';
import { idField, instantField, textField } from './fields';
import { recordTypes, tripSchema, type RecordData, type RecordType } from './records';

export const syncLimits = {
  recordsPerPush: 500,
  bytesPerPush: 4 * 2 ** 20,
  bytesPerRecord: 512 * 2 ** 10,
  bytesPerAccount: 256 * 2 ** 20,
  recordsPerPull: 1000,
  bytesPerPull: 2 * 2 ** 20,
};

/** For records that every device seeds alike: any edit or deletion beats it. */
export const oldestStamp = '1970-01-01T00:00:00.000Z';

const deviceIdField = textField(1, 100);
const cursorField = z.string().max(200);

/** Names one state of a record. */
const revisionSchema = z.object({ updatedAt: instantField, deviceId: deviceIdField });
export type Revision = z.infer<typeof revisionSchema>;

/** A record as the server holds it. A deleted one has no data. */
export interface SyncedRecord<Type extends RecordType = RecordType> extends Revision {
  type: Type;
  id: string;
  deleted: boolean;
  data: RecordData<Type> | null;
}

/** What a device has changed in a record since `base`. It grows until the server answers. */
export const editSchema = z.object({
  /** Stays the same while the edit grows, so that the server applies each part of it once. */
  id: textField(1, 40),
  /** When each field was last changed, by the device's clock. `deleted` stands for the whole. */
  at: z.record(z.string().max(60), z.iso.datetime({ precision: 3 })),
  /** The counter and the fields that merge by member, as they were at `base`. */
  from: z.record(z.string().max(60), z.unknown()).default({}),
  /** The record that this one was split from, as the device had it. */
  partOf: z.object({ id: idField, base: revisionSchema.nullable() }).optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** `data` is checked against the schema of `type` in a second step. */
export const pushedRecordSchema = z.object({
  type: z.enum(recordTypes),
  id: idField,
  updatedAt: instantField,
  deleted: z.boolean().default(false),
  data: z.unknown().optional(),
  /** The revision that the change started from; null for a record that the device created. */
  base: revisionSchema.nullable().optional(),
  edit: editSchema.optional(),
  /** The data of the record's parent, for the case that another device has deleted it. */
  parent: z.unknown().optional(),
  /** A diary entry may give its parent here instead. */
  trip: tripSchema.strip().optional(),
});
export type PushedRecord = z.infer<typeof pushedRecordSchema>;

const syncedRecordSchema = pushedRecordSchema
  .omit({ base: true, edit: true, parent: true, trip: true })
  .extend(revisionSchema.shape);

/** Records are checked one by one, so that a bad one does not hold up the rest. */
export const pushRequestSchema = z.object({
  deviceId: deviceIdField,
  records: z
    .array(z.unknown().describe('{ type, id, updatedAt, deleted, data, base?, edit?, parent? }'))
    .max(syncLimits.recordsPerPush),
  since: cursorField.optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** `record` is the winner: the pushed one if `accepted`, another if `superseded`. */
export type PushResult =
  | { type: RecordType; id: string; status: 'accepted' | 'superseded'; record: SyncedRecord }
  | { type: string | null; id: string | null; status: 'refused'; message: string };

export interface PushReply {
  /** One for each record, in the order sent. */
  results: PushResult[];
  /** Replaces `since`, so that a restore which loses this push is noticed. */
  cursor: string;
}
export const pushReplySchema = z.object({
  results: z.array(
    z.object({
      type: z.string().nullable(),
      id: z.string().nullable(),
      status: z.enum(['accepted', 'superseded', 'refused']),
      record: syncedRecordSchema.optional(),
      message: z.string().optional(),
    }),
  ),
  cursor: z.string(),
});

export const pullQuerySchema = z.object({ since: cursorField.optional() });
export type PullQuery = z.infer<typeof pullQuerySchema>;

export interface PullReply {
  records: SyncedRecord[];
  cursor: string;
  more: boolean;
  /** The server did not know `since` and starts from the top. The device offers all it has. */
  restarted: boolean;
}
export const pullReplySchema = z.object({
  records: z.array(syncedRecordSchema),
  cursor: z.string(),
  more: z.boolean(),
  restarted: z.boolean(),
});
