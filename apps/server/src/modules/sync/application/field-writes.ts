import { hash } from 'node:crypto';
import { stampAfter, type Fields } from '@caravan/rules';
import { readRecordData, type RecordType, type Revision } from '@caravan/schema';
import type { FieldWrite, MergeState } from '../infrastructure/merge-state';
import type { RecordRow } from '../infrastructure/records.repository';

export type RecordState = Pick<
  RecordRow,
  'type' | 'id' | 'data' | 'updatedAt' | 'deviceId' | 'mergeState'
>;

/** A device and the revision that it had. */
export interface Viewpoint {
  deviceId: string;
  base?: Revision | null | undefined;
}

/** Stored data has only the fields that some push mentioned, so that older apps can read it. */
export function withDefaults(type: RecordType, data: Fields): Fields {
  return readRecordData(type, data)?.data ?? data;
}

export const digestOf = (value: unknown) =>
  hash('sha256', JSON.stringify(value ?? null), 'base64url').slice(0, 12);

function originOf({ mergeState, updatedAt, deviceId }: RecordState): FieldWrite {
  return mergeState.origin ?? { updatedAt, deviceId, at: updatedAt };
}

export function writeOf(row: RecordState, field: string): FieldWrite {
  return row.mergeState.fields?.[field] ?? originOf(row);
}

/** Another device changed this field, and this one had not seen it. */
export function isUnseen(row: RecordState, field: string, { deviceId, base }: Viewpoint): boolean {
  const { fields, defaults } = row.mergeState;
  if (!fields?.[field] && defaults?.includes(field)) return false;
  const write = writeOf(row, field);
  return write.deviceId !== deviceId && write.updatedAt > (base?.updatedAt ?? '');
}

export function withWrites(row: RecordState, writes: Record<string, FieldWrite>): MergeState {
  const { mergeState } = row;
  return { ...mergeState, origin: originOf(row), fields: { ...mergeState.fields, ...writes } };
}

/** The record after the server itself has changed these fields. */
export function amended(row: RecordState, fields: Fields, nowMs: number): RecordState {
  const revision = { updatedAt: stampAfter(row.updatedAt, nowMs), deviceId: 'server' };
  const write = { ...revision, at: new Date(nowMs).toISOString() };
  const writes = Object.fromEntries(Object.keys(fields).map((field) => [field, write]));
  const mergeState = withWrites(row, writes);
  return { ...row, ...revision, data: { ...row.data, ...fields }, mergeState };
}
