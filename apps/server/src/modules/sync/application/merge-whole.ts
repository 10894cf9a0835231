// For programs that send whole records, and do not say what they changed.
import {
  changedFields,
  isFields,
  isNewer,
  isSame,
  memberKeyOf,
  pickFields,
  stampAfter,
  stampedFields,
  type Fields,
} from '@caravan/rules';
import { mergeRulesOf, recordSchemas, switchTypes, type Edit } from '@caravan/schema';
import type { Change, Outcome } from './check-record';
import { digestOf, isUnseen, withDefaults, withWrites, writeOf } from './field-writes';
import type { RecordState } from './field-writes';

/** The app of release 0.2.0 clears these by leaving them out. */
const clearedByOmission = { pitch: undefined, route: undefined };

function overlay(held: unknown, given: unknown, isByMember = false): unknown {
  if (isByMember && Array.isArray(held) && Array.isArray(given)) {
    const heldByKey = new Map(held.map((member) => [memberKeyOf(member), member as unknown]));
    heldByKey.delete(undefined);
    return given.map((member) => overlay(heldByKey.get(memberKeyOf(member)), member));
  }
  if (!isFields(held) || !isFields(given)) return given;
  const laid = Object.entries(given).map(
    ([key, value]) => [key, overlay(held[key], value)] as const,
  );
  return { ...held, ...Object.fromEntries(laid) };
}

/** A push never resets what it does not mention, at any depth. */
function laidOver({ type, data }: RecordState, given: Fields): Fields {
  const { byMember = [] } = mergeRulesOf(type);
  const laid = Object.entries(given).map(([field, value]) => [
    field,
    overlay(data?.[field], value, byMember.includes(field)),
  ]);
  return { ...data, ...(Object.fromEntries(laid) as Fields) };
}

/** Takes a field to be changed unless it has the value that an unseen change replaced. */
export function withInferredEdit(held: RecordState, change: Change): Change & { edit: Edit } {
  const { type } = held;
  const cleared = type === 'diaryEntry' ? clearedByOmission : {};
  const data = change.data && laidOver(held, { ...cleared, ...change.data });
  const mine = data && withDefaults(type, data);
  const isStale = (field: string) =>
    isUnseen(held, field, change) && writeOf(held, field).was === digestOf(mine?.[field]);
  const fields =
    mine && held.data && !switchTypes.includes(type)
      ? changedFields(withDefaults(type, held.data), mine).filter((field) => !isStale(field))
      : ['deleted', ...Object.keys(data ?? {})];
  return {
    ...change,
    data,
    edit: { id: '', at: stampedFields(fields, change.updatedAt), from: {} },
  };
}

/** Without a base, the later stamp wins in each field. */
export function mergeByStamp(held: RecordState, change: Change): Outcome {
  const { type, id, deviceId, data: given } = change;
  const isLatest = isNewer(change, held);
  const isContested = held.deviceId !== deviceId && !isSame(held.data, given);
  const loser = isContested ? (isLatest ? held : change) : undefined;
  if (!given || !held.data)
    return { loser, next: isLatest ? { ...change, mergeState: {} } : undefined };

  const won = Object.keys(given).filter((field) => {
    const write = writeOf(held, field);
    return isNewer(change, { ...write, updatedAt: write.asOf ?? write.updatedAt });
  });
  const data = laidOver(held, pickFields(given, won));
  const changed = changedFields(withDefaults(type, held.data), withDefaults(type, data));
  if (!isLatest && changed.length === 0) return { loser };
  if (!recordSchemas[type].safeParse(data).success)
    return { loser, next: isLatest ? { ...change, mergeState: {} } : undefined };

  const updatedAt = isLatest ? change.updatedAt : stampAfter(held.updatedAt, 0);
  const write = { updatedAt, deviceId, at: change.updatedAt };
  const writes = won.map((field) => {
    const vouched = changed.includes(field) ? write : writeOf(held, field);
    return [field, { ...vouched, asOf: change.updatedAt }] as const;
  });
  const mergeState = withWrites(held, Object.fromEntries(writes));
  return { loser, next: { type, id, data, updatedAt, deviceId, mergeState } };
}
