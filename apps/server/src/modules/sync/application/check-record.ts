import {
  inLanguage,
  pushedRecordSchema,
  recordSchemas,
  summarizeProblems,
  syncLimits,
  type Language,
  type PushedRecord,
  type PushResult,
  type SyncedRecord,
} from '@caravan/schema';

/** A pushed record whose data fits its type. A deletion has none. */
export interface CheckedRecord extends Omit<PushedRecord, 'data'> {
  data: SyncedRecord['data'];
}
export type RefusedRecord = Extract<PushResult, { status: 'refused' }>;

/** Roughly what a row costs besides its data, so that deletions count towards the limit too. */
const rowBytes = 200;
export const bytesOf = (data: object | null): number =>
  rowBytes + Buffer.byteLength(JSON.stringify(data));

const mostKilobytes = syncLimits.bytesPerRecord / 1024;
const tooLarge = {
  en: `This record is larger than ${mostKilobytes} KB. Shorten it.`,
  de: `Dieser Eintrag ist größer als ${mostKilobytes} KB. Bitte kürze ihn.`,
};

export function refuse(pushed: unknown, message: string): RefusedRecord {
  const { type, id } = (pushed ?? {}) as Record<string, unknown>;
  const echo = (value: unknown) => (typeof value === 'string' ? value.slice(0, 100) : null);
  return { type: echo(type), id: echo(id), status: 'refused', message };
}

export function checkRecord(pushed: unknown, language: Language): CheckedRecord | RefusedRecord {
  const envelope = pushedRecordSchema.safeParse(pushed, inLanguage(language));
  if (!envelope.success) return refuse(pushed, summarizeProblems(envelope.error));
  const record = envelope.data;
  if (record.deleted) return { ...record, data: null };

  const content = recordSchemas[record.type].safeParse(record.data, inLanguage(language));
  if (!content.success) return refuse(pushed, summarizeProblems(content.error));
  if (bytesOf(content.data) > syncLimits.bytesPerRecord) return refuse(pushed, tooLarge[language]);
  return { ...record, data: content.data };
}
