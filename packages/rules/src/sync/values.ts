import { mergeRulesOf, type RecordType } from '@caravan/schema';

/** A record's data, whatever its type. */
export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isBlank = (value: unknown): boolean => (value ?? '') === '';

export const keysOfBoth = (one: object, other: object) => Object.keys({ ...one, ...other });

/** Equal as JSON, in which an undefined field is a missing one. */
export function isSame(one: unknown, other: unknown): boolean {
  if (Array.isArray(one) && Array.isArray(other))
    return one.length === other.length && one.every((value, at) => isSame(value, other[at]));
  return isFields(one) && isFields(other) ? changedFields(one, other).length === 0 : one === other;
}

export const changedFields = (before: Fields, after: Fields): string[] =>
  keysOfBoth(before, after).filter((field) => !isSame(before[field], after[field]));

export const pickFields = (data: Fields, fields: readonly string[]): Fields =>
  Object.fromEntries(fields.map((field) => [field, data[field]]));

/** What a merge must know of the state that an edit began from. No record counts as none. */
export function startingValues(type: RecordType, data: Fields | null): Fields {
  const { counter, byMember = [] } = mergeRulesOf(type);
  return Object.fromEntries([
    ...byMember.map((field): [string, unknown] => [field, data?.[field] ?? null]),
    ...(counter ? [[counter.field, data?.[counter.field] ?? 0] as const] : []),
  ]);
}
