import { pickFields, type Fields, type Merged } from '@caravan/rules';
import {
  inLanguage,
  mergeRulesOf,
  pushedRecordSchema,
  recordParents,
  recordSchemas,
  summarizeProblems,
  syncLimits,
  type Edit,
  type Language,
  type PushedRecord,
  type PushResult,
  type RecordType,
} from '@caravan/schema';
import type { ZodType } from 'zod';
import type { RecordState } from './field-writes';

/** A pushed record whose data fits its type, and has only the fields that it mentioned. */
export interface CheckedRecord extends Omit<PushedRecord, 'data' | 'trip'> {
  data: Fields | null;
  parent?: Fields | undefined;
}
export type Change = CheckedRecord & { deviceId: string };

/** What a change does to the record that it meets. */
export interface Outcome extends Partial<Pick<Merged, 'findings' | 'parts' | 'shortfall'>> {
  next?: RecordState | undefined;
  /** The version that was overruled, in whole or in part, without its author's knowledge. */
  loser?: Omit<RecordState, 'mergeState'> | undefined;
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

const misfitEdit = {
  en: 'edit names a field or a count that this type of record cannot have.',
  de: 'edit nennt ein Feld oder eine Anzahl, die es bei dieser Art von Eintrag nicht gibt.',
};

function fitsItsType(type: RecordType, { at, from }: Edit): boolean {
  const { counter, byMember = [] } = mergeRulesOf(type);
  const isCount = (value: unknown) =>
    Number.isInteger(value) && Number(value) >= 0 && Number(value) <= (counter?.most ?? 0);
  return (
    Object.keys(at).every(
      (field) => field === 'deleted' || Object.hasOwn(recordSchemas[type].shape, field),
    ) &&
    Object.entries(from).every(([field, value]) =>
      field === counter?.field ? isCount(value) : byMember.includes(field),
    )
  );
}

export function refuse(pushed: unknown, message: string): RefusedRecord {
  const { type, id } = (pushed ?? {}) as Record<string, unknown>;
  const echo = (value: unknown) => (typeof value === 'string' ? value.slice(0, 100) : null);
  return { type: echo(type), id: echo(id), status: 'refused', message };
}

/** Options slow each parse down, and only a refusal needs words. */
function parsed<Value>(schema: ZodType<Value>, value: unknown, language: Language) {
  const result = schema.safeParse(value);
  return result.success ? result : schema.safeParse(value, inLanguage(language));
}

export function checkRecord(pushed: unknown, language: Language): CheckedRecord | RefusedRecord {
  const envelope = parsed(pushedRecordSchema, pushed, language);
  if (!envelope.success) return refuse(pushed, summarizeProblems(envelope.error));
  const { trip, parent: givenParent = trip, ...record } = envelope.data;
  if (record.edit && !fitsItsType(record.type, record.edit))
    return refuse(pushed, misfitEdit[language]);
  if (record.deleted) return { ...record, data: null };

  const content = parsed<Fields>(recordSchemas[record.type], record.data, language);
  if (!content.success) return refuse(pushed, summarizeProblems(content.error));
  if (bytesOf(content.data) > syncLimits.bytesPerRecord) return refuse(pushed, tooLarge[language]);
  const data = pickFields(content.data, Object.keys(record.data as object));

  const parentType = recordParents[record.type]?.type;
  if (!parentType || givenParent === undefined) return { ...record, data };
  const parent = parsed<Fields>(recordSchemas[parentType], givenParent, language);
  if (!parent.success) return refuse(pushed, `parent: ${summarizeProblems(parent.error)}`);
  return { parent: parent.data, ...record, data };
}
