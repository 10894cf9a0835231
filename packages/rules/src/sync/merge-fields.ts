import {
  mergeRulesOf,
  recordSchemas,
  type MergeNote,
  type MergeRules,
  type RecordType,
} from '@caravan/schema';
import { mergeCount, type Counted } from './merge-count';
import { mergeMembers } from './merge-members';
import { changedFields, isSame, pickFields, startingValues, type Fields } from './values';

/** A state of a record, and when it changed each field out of the other side's sight. */
export interface Side {
  data: Fields;
  at: Record<string, string>;
}

export type Finding = Omit<MergeNote, 'recordId' | 'name'>;

export interface Merged extends Omit<Counted, 'count'> {
  /** A counter may be zero here. */
  data: Fields;
  /** What the user should be told. */
  findings: Finding[];
  /** The sides that had a change overruled. */
  losers: Set<Side>;
}

type Counter = NonNullable<MergeRules['counter']>;

interface Verdict {
  mineWins: boolean;
  finding?: Finding;
}

function groupsOf({ together = [], counter }: MergeRules, fields: readonly string[]): string[][] {
  const declared = counter ? [...together, counter.where] : together;
  return [
    ...new Set(fields.map((field) => declared.find((all) => all.includes(field)) ?? [field])),
  ];
}

/** Of two figures, the one that errs on the safe side. An empty one gives way. */
function saferFigure(rules: MergeRules, field: string, mine: unknown, held: unknown) {
  const isMass = rules.masses?.includes(field);
  if ((!isMass && !rules.limits?.includes(field)) || mine === held) return undefined;
  if (typeof mine !== 'number') return typeof held === 'number' ? { mineWins: false } : undefined;
  if (typeof held !== 'number') return { mineWins: true };
  const mineWins = isMass ? mine > held : mine < held;
  const [kept, dropped] = mineWins ? [mine, held] : [held, mine];
  const finding: Finding = { reason: isMass ? 'heavier' : 'lower', field, kept, dropped };
  return { mineWins, finding };
}

function saferSide(rules: MergeRules, fields: string[], mine: Side, held: Side) {
  const { counter } = rules;
  if (fields === counter?.where && counter.isAboard(mine.data) !== counter.isAboard(held.data))
    return { mineWins: counter.isAboard(mine.data), finding: { reason: 'aboard' } } as Verdict;
  return fields
    .map((field) => saferFigure(rules, field, mine.data[field], held.data[field]))
    .find((verdict) => verdict !== undefined);
}

function newerSide(fields: string[], mine: Side, held: Side): Verdict {
  const latest = ({ at }: Side) =>
    fields
      .map((field) => at[field] ?? '')
      .sort()
      .at(-1) ?? '';
  return { mineWins: latest(mine) >= latest(held) };
}

/** Whether one side has moved the things away from where the other ticked them. */
function isTickStale({ tick, where }: Counter, merged: Fields, mine: Side, held: Side): boolean {
  const [ticker, mover] = mine.data[tick] ? [mine, held] : [held, mine];
  const isMoved = (field: string) =>
    field in mover.at && field in ticker.data && !isSame(merged[field], ticker.data[field]);
  return Boolean(merged[tick]) && !mover.data[tick] && where.some(isMoved);
}

/** Starts from the heavier side, which is valid, and takes all of the merge that keeps it so. */
function validPart(type: RecordType, merged: Fields, mine: Side, held: Side): Fields {
  const rules = mergeRulesOf(type);
  const anyCount = rules.counter && { [rules.counter.field]: 1 };
  const fits = (data: Fields) => rules.fits?.(data) ?? true;
  // A side that did not fit before is not this merge's doing.
  const mustFit = fits(mine.data) && fits(held.data);
  const isValid = (data: Fields) =>
    recordSchemas[type].safeParse({ ...data, ...anyCount }).success && (!mustFit || fits(data));
  if (isValid(merged)) return merged;
  const start = saferSide(rules, rules.masses ?? [], mine, held)?.mineWins ? mine : held;
  return groupsOf(rules, changedFields(start.data, merged)).reduce((data, group) => {
    const tried = { ...data, ...pickFields(merged, group) };
    return isValid(tried) ? tried : data;
  }, start.data);
}

/**
 * Applies my changes to the record as it is held now. `from` has the counter and the fields that
 * merge by member as my changes found them; one that it lacks merges like any other field.
 */
export function mergeFields(type: RecordType, held: Side, mine: Side, from: Fields): Merged {
  const rules = mergeRulesOf(type);
  const { counter } = rules;
  const merged = { ...held.data };
  const findings: Finding[] = [];
  const losers = new Set<Side>();
  const decide = ({ mineWins, finding }: Verdict) => {
    if (finding) findings.push(finding);
    losers.add(mineWins ? held : mine);
    return mineWins;
  };

  for (const group of groupsOf(rules, Object.keys(mine.at))) {
    const [field = ''] = group;
    const own = pickFields(mine.data, group);
    if (field in from && field !== counter?.field) {
      merged[field] = mergeMembers(from[field], own[field], merged[field], (one, other) =>
        decide(saferFigure(rules, field, one, other) ?? newerSide(group, mine, held)) ? one : other,
      );
    } else if (field in from || isSame(own, pickFields(merged, group))) {
      continue;
    } else if (!group.some((member) => member in held.at)) {
      Object.assign(
        merged,
        pickFields(
          own,
          group.filter((member) => member in mine.at),
        ),
      );
    } else if (field === counter?.field) {
      merged[field] = Math.max(Number(own[field]), Number(merged[field]));
    } else if (decide(saferSide(rules, group, mine, held) ?? newerSide(group, mine, held))) {
      Object.assign(merged, own);
    }
  }

  if (counter && isTickStale(counter, merged, mine, held)) merged[counter.tick] = false;

  const data = validPart(type, merged, mine, held);
  for (const field of changedFields(data, merged)) {
    findings.push({ reason: 'misfit', field });
    losers.add(isSame(data[field], mine.data[field]) ? held : mine);
  }
  if (!counter || !(counter.field in from))
    return { data, findings, losers, parts: [], shortfall: 0 };
  const start = Number(from[counter.field]);
  const { count, ...rest } = mergeCount(counter, start, [held.data, mine.data], data);
  return { data: { ...data, [counter.field]: count }, findings, losers, ...rest };
}

/** For a counted type, a deleted record is one of which none is left. */
export function withNoneLeft(type: RecordType, like: Fields): Fields | undefined {
  const { counter } = mergeRulesOf(type);
  return counter && { ...like, [counter.field]: 0 };
}

export function unlessNoneLeft(type: RecordType, data: Fields): Fields | null {
  const { counter } = mergeRulesOf(type);
  return counter && data[counter.field] === 0 ? null : data;
}

export const stampedFields = (fields: readonly string[], stamp: string): Side['at'] =>
  Object.fromEntries(fields.map((field) => [field, stamp]));

/** Makes the change from `seen` to `wanted` on a record that has since become `now`. */
export function reapply(
  type: RecordType,
  seen: Fields | null,
  wanted: Fields | null,
  now: Fields | null,
): Pick<Merged, 'parts' | 'findings'> & { data: Fields | null } {
  const like = seen ?? now ?? wanted ?? {};
  const [before, mine, held] = [seen, wanted, now].map((data) => data ?? withNoneLeft(type, like));
  if (isSame(seen, now) || !mine) return { data: wanted, parts: [], findings: [] };
  if (!before || !held) return { data: now, parts: [], findings: [] };
  const since = (data: Fields, order: string) => ({
    data,
    at: stampedFields(changedFields(before, data), order),
  });
  const from = startingValues(type, before);
  const merged = mergeFields(type, since(held, 'earlier'), since(mine, 'later'), from);
  return { ...merged, data: unlessNoneLeft(type, merged.data) };
}

export function noteOn(
  recordId: string,
  { name, title, date }: Fields,
  finding: Finding,
): MergeNote {
  return { ...finding, recordId, name: (name ?? title ?? date ?? '') as string };
}
