import {
  changedFields,
  isBlank,
  isSame,
  mergeFields,
  pickFields,
  stampAfter,
  startingValues,
  unlessNoneLeft,
  withNoneLeft,
  type Fields,
  type Side,
} from '@caravan/rules';
import { mergeRulesOf, switchTypes, type Edit } from '@caravan/schema';
import type { AppliedEdit, FieldWrite } from '../infrastructure/merge-state';
import type { Change, Outcome } from './check-record';
import { digestOf, isUnseen, withDefaults, withWrites, writeOf } from './field-writes';
import type { RecordState } from './field-writes';

/** A change, with only that part of its edit which no earlier push has brought. */
export type FreshChange = Change & { edit: Edit };

const latestOf = ({ at }: Edit, atLeast = '') =>
  Object.values(at).reduce((latest, stamp) => (stamp > latest ? stamp : latest), atLeast);

export function freshPart(held: RecordState | undefined, change: FreshChange, now: string) {
  const { type, data, edit } = change;
  const earlier = Object.values(held?.mergeState.applied ?? {}).find(({ id }) => id === edit.id);
  const heardUntil = earlier?.until ?? '';
  const at: Edit['at'] = {};
  // No edit was made later than it arrived.
  for (const [field, stamp] of Object.entries(edit.at))
    if (stamp > heardUntil) at[field] = stamp < now ? stamp : now;
  const isCountedOut = !data && mergeRulesOf(type).counter !== undefined;
  const applied: AppliedEdit = {
    id: edit.id,
    // A deletion brings no fields, and undoing it must still bring them.
    until: isCountedOut ? heardUntil : latestOf(edit, heardUntil),
    from: startingValues(type, data),
  };
  return { applied, fresh: { ...change, edit: { ...edit, at, from: earlier?.from ?? edit.from } } };
}

/** The record as the change has it, whatever it was before. */
export function replacement(held: RecordState | undefined, change: FreshChange): RecordState {
  const { type, id, data, deviceId, edit } = change;
  // A winner from a slow clock still gets the later stamp.
  const updatedAt = stampAfter(held?.updatedAt, Date.parse(change.updatedAt));
  const at = latestOf(edit) || updatedAt;
  // Most records date from their revision, which needs no remembering.
  const origin = at === updatedAt ? undefined : { updatedAt, deviceId, at };
  const defaults = Object.keys(data ?? {}).filter((field) => !held && !(field in edit.at));
  return { type, id, data, updatedAt, deviceId, mergeState: { origin, defaults } };
}

/** A deletion beats all but precious entries made out of its sight, so stale devices revive nothing. */
function mergeExistence(held: RecordState, change: FreshChange): Outcome {
  const { at } = change.edit;
  const { precious = [] } = mergeRulesOf(held.type);
  const filledIn = ({ data }: Pick<Change, 'data'>) =>
    precious.filter((field) => !isBlank(data?.[field]));
  if (filledIn(held).some((field) => isUnseen(held, field, change))) return {};
  if (filledIn(change).some((field) => field in at)) return { next: replacement(held, change) };
  const isOverruled =
    isUnseen(held, 'deleted', change) &&
    (switchTypes.includes(held.type)
      ? (at.deleted ?? '') < writeOf(held, 'deleted').at
      : held.data === null);
  if (isOverruled) return { loser: Object.keys(at).length > 0 ? change : undefined };
  if (!at.deleted && !change.data) return {};
  const isContested = Object.keys(held.data ?? {}).some((field) => isUnseen(held, field, change));
  return { next: replacement(held, change), loser: isContested ? held : undefined };
}

/** Both sides with data. Null unless a deletion among them is a count of zero. */
function sidesOf(held: RecordState, change: FreshChange): [Side, Side] | null {
  const { type } = held;
  const [theirs, own] = [held.data, change.data].map((data) => data && withDefaults(type, data));
  const isCounted = (mergeRulesOf(type).counter?.field ?? '') in change.edit.from;
  const unseen = (data: Fields) =>
    Object.keys(data).filter((field) => isUnseen(held, field, change));
  const { masses = {} } = held.mergeState;
  const lastKnown = pickFields(masses, unseen(masses));
  const noneLike = (data: Fields | null | undefined) =>
    isCounted && data ? withNoneLeft(type, data) : undefined;
  const heldData = theirs ?? noneLike(own && { ...own, ...lastKnown });
  const ownData = own ?? noneLike(theirs);
  if (!heldData || !ownData) return null;
  // A field that was cleared is missing from the data.
  const changedApart = unseen(theirs ? { ...held.mergeState.fields, ...theirs } : lastKnown);
  const heldAt = changedApart.map((field) => [field, writeOf(held, field).at] as const);
  return [
    { data: heldData, at: Object.fromEntries(heldAt) },
    { data: ownData, at: change.edit.at },
  ];
}

/** If a record was emptied and filled again unseen, a removal meant things that are already gone. */
function startOf(held: RecordState, change: FreshChange, mine: Side): Fields {
  const { from } = change.edit;
  const field = mergeRulesOf(held.type).counter?.field ?? '';
  if (!(field in from) || !held.data || !isUnseen(held, 'deleted', change)) return from;
  return { ...from, [field]: Math.min(Number(from[field]), Number(mine.data[field])) };
}

export function mergeEdit(held: RecordState, change: FreshChange): Outcome {
  const { type, id, deviceId, edit } = change;
  const sides = sidesOf(held, change);
  if (!sides) return mergeExistence(held, change);
  const [theirs, mine] = sides;
  const from = startOf(held, change, mine);
  const { data: merged, losers, ...effects } = mergeFields(type, theirs, mine, from);
  const loser = losers.has(mine) ? change : losers.has(theirs) ? held : undefined;
  const changed = changedFields(theirs.data, merged);
  const taken = Object.keys(change.data ? edit.at : {}).filter(
    (field) =>
      isSame(merged[field], mine.data[field]) &&
      (!(field in theirs.at) || (edit.at[field] ?? '') > (theirs.at[field] ?? '')),
  );
  if (changed.length === 0 && taken.length === 0) return { ...effects, loser };

  const updatedAt = stampAfter(held.updatedAt, Date.parse(change.updatedAt));
  const data = unlessNoneLeft(type, { ...(held.data ?? merged), ...pickFields(merged, changed) });
  const writes = [...changed, ...taken].map((field): [string, FieldWrite] => {
    const at = edit.at[field] ?? change.updatedAt;
    return [field, { updatedAt, deviceId, at, was: digestOf(theirs.data[field]) }];
  });
  if (!data !== !held.data) writes.push(['deleted', { updatedAt, deviceId, at: change.updatedAt }]);
  const masses = data ? undefined : pickFields(merged, mergeRulesOf(type).masses ?? []);
  const mergeState = { ...withWrites(held, Object.fromEntries(writes)), masses };
  return { ...effects, loser, next: { type, id, data, updatedAt, deviceId, mergeState } };
}
