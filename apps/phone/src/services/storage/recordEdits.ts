import {
  changedFields,
  stampAfter,
  stampedFields,
  startingValues,
  type Fields,
} from '@caravan/rules';
import { mergeRulesOf, type Edit, type RecordType } from '@caravan/schema';
import type { LocalRecord } from './storedRecord';

/** A record's next state. `given` names the fields of a new one that are not mere defaults. */
export interface Step {
  type: RecordType;
  id: string;
  held: LocalRecord | undefined;
  data: Fields | null;
  given: string[];
}

export function newEdit(type: RecordType, from: Fields | null): Edit {
  return { id: Math.random().toString(36).slice(2), at: {}, from: startingValues(type, from) };
}

/** The record's pending edit with this step added. */
export function editAfter({ type, held, data, given }: Step, nowMs: number): Edit | undefined {
  const edit = held?.pending && !held.isResent ? held.edit : newEdit(type, held?.data ?? null);
  if (!edit) return undefined;
  const before = held?.data ?? held?.deletedData;
  const fields = data && before ? changedFields(before, data) : given;
  const whole = !data === !held?.data ? [] : ['deleted'];
  // Only within one edit do these stamps have to rise, so a clock that ran fast is soon forgotten.
  const stamp = stampAfter(Object.values(edit.at).sort().at(-1), nowMs);
  return { ...edit, at: { ...edit.at, ...stampedFields([...fields, ...whole], stamp) } };
}

/** Whether a step takes things out of a counted record. */
export function isLowering({ type, held, data }: Step): boolean {
  const field = mergeRulesOf(type).counter?.field;
  return field !== undefined && Number(data?.[field] ?? 0) < Number(held?.data?.[field] ?? 0);
}

/** A new record is a part of one that is like it and was lowered by the same action. */
export function sourceOf({ type, held, data }: Step, lowered: readonly Step[]): Edit['partOf'] {
  if (held || !data) return undefined;
  const likeness = ['name', ...(mergeRulesOf(type).masses ?? [])];
  const source = lowered.find(
    (other) =>
      other.type === type && likeness.every((field) => other.held?.data?.[field] === data[field]),
  )?.held;
  return source && { id: source.id, base: source.base };
}
