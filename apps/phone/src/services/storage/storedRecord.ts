import {
  editSchema,
  readRecordData,
  withUnknownFields,
  type Edit,
  type RecordType,
  type Revision,
  type UnknownField,
} from '@caravan/schema';
import type { Fields } from '@caravan/rules';
import { z } from 'zod';
import { decodeJson } from './decodeJson';

/** A record as it lies on the device. A deleted one stays as a marker, without data. */
export interface LocalRecord {
  type: RecordType;
  id: string;
  updatedAt: string;
  data: Fields | null;
  /** Fields from a later release. Screens do not see them, and every edit keeps them. */
  unknown?: UnknownField[] | undefined;
  /** The server has not acknowledged this version. */
  pending: boolean;
  /** The server's revision that this version is, or was made from. */
  base: Revision | null;
  /** What was changed since `base`. Release 0.2.0 did not note it. */
  edit?: Edit | undefined;
  /** The data before a deletion: for undoing a pending one, or for rescuing pending children. */
  deletedData?: Fields | undefined;
  /** This device's last stamp, which the server may have moved back. The next one is later. */
  ownStamp?: string | undefined;
  /** Pending only because a restored server may have lost it. */
  isResent?: boolean | undefined;
  /** Why the server will not take this version. */
  refusal?: string | undefined;
}

const format = 1;
const storedSchema = z.object({
  format: z.literal(format),
  updatedAt: z.string(),
  data: z.unknown(),
  pending: z.boolean(),
  base: z.object({ updatedAt: z.string(), deviceId: z.string() }).nullable().default(null),
  edit: editSchema.optional(),
  deletedData: z.record(z.string(), z.unknown()).optional(),
  ownStamp: z.string().optional(),
  isResent: z.boolean().optional(),
});

export const keyOf = (type: RecordType, id: string) => `record/${type}/${id}`;

/** A refusal is not stored, so the record is offered again after a start. */
export function encode({ type, id, refusal, unknown, ...stored }: LocalRecord): string {
  return JSON.stringify({ format, ...stored, data: withUnknownFields(stored.data, unknown) });
}

export function decode(type: RecordType, id: string, text: string | null): LocalRecord | undefined {
  const stored = decodeJson(text, storedSchema);
  if (!stored) return undefined;
  const { format, data, ...rest } = stored;
  const content = data === null ? { data } : readRecordData(type, data);
  return content && { type, id, ...rest, ...content };
}
