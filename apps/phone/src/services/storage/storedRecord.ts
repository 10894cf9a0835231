import { recordSchemas, type RecordType, type Revision } from '@caravan/schema';
import { z } from 'zod';

/** A record as it lies on the device. A deleted one stays as a marker, without data. */
export interface LocalRecord {
  type: RecordType;
  id: string;
  updatedAt: string;
  data: object | null;
  /** The server has not acknowledged this version. */
  pending: boolean;
  /** The server's revision that this version is, or was made from. */
  base: Revision | null;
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
  ownStamp: z.string().optional(),
  isResent: z.boolean().optional(),
});

export const keyOf = (type: RecordType, id: string) => `record/${type}/${id}`;

/** A refusal is not stored, so the record is offered again after a start. */
export function encode({ type, id, refusal, ...stored }: LocalRecord): string {
  return JSON.stringify({ format, ...stored });
}

export function decode(type: RecordType, id: string, text: string | null): LocalRecord | undefined {
  try {
    const { format, data, ...stored } = storedSchema.parse(JSON.parse(text ?? ''));
    return { type, id, ...stored, data: data === null ? null : recordSchemas[type].parse(data) };
  } catch {
    return undefined;
  }
}
