import {
  mergeRulesOf,
  recordSchemas,
  type MergeNote,
  type MergeRules,
  type Occupant,
  type RecordType,
} from '@caravan/schema';
import { joinTexts, laterEntry, newerSide, saferFigure, saferSide } from './conflicts';
import type { Finding, Side, Verdict } from './conflicts';
import { mergeCount, type Counted } from './merge-count';
import { mergeMembers } from './merge-members';
import { mergePeople } from './merge-people';
import { changedFields, isSame, pickFields, startingValues, type Fields } from './values';

export interface Merged extends Omit<Counted, 'count'> {
  /** A counter may be zero here. */
  data: Fields;
  /** What the user should be told. */
  findings: Finding[];
  /** The sides that had a change overruled. */
  losers: Set<Side>;
}

type Counter = NonNullable<MergeRules['counter']>;

function groupsOf({ together = [], counter }: MergeRules, fields: readonly string[]): string[][] {
  const declared = counter ? [...together, counter.where] : together;
  return [
    ...new Set(fields.map((field) => declared.find((all) => all.includes(field)) ?? [field])),
  ];
}

/** A tick stands only if a side has it for this place, and for at least this many. */
function withHonestTick({ field, tick, where }: Counter, data: Fields, sides: Side[]): Fields {
  const vouches = ({ data: seen }: Side) =>
    seen[tick] &&
    Number(seen[field]) >= Number(data[field]) &&
    where.every((name) => seen[name] === undefined || seen[name] === data[name]);
  return !data[tick] || sides.some(vouches) ? data : { ...data, [tick]: false };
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
    const newer = newerSide(group, mine, held);
    if (field in from && field === rules.people) {
      const [before = [], one = [], other = []] = [from, own, merged].map(
        (data) => (data[field] ?? []) as Occupant[],
      );
      if (isSame(before, other)) merged[field] = own[field];
      else if (!isSame(before, one) && !isSame(one, other)) {
        merged[field] = mergePeople(before, one, other);
        findings.push({ reason: 'people' });
      }
    } else if (field in from && field !== counter?.field) {
      merged[field] = mergeMembers(
        from[field],
        own[field],
        merged[field],
        (one, other, key = field) => {
          const verdict =
            saferFigure(rules, key, one, other) ??
            saferFigure(rules, field, one, other) ??
            laterEntry(rules, [key], [[one], [other]], newer);
          return decide(verdict) ? one : other;
        },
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
    } else if (field === counter?.field || rules.readings?.includes(field)) {
      merged[field] = Math.max(Number(own[field]), Number(merged[field]));
    } else if (rules.texts?.includes(field)) {
      merged[field] = joinTexts(String(merged[field]), String(own[field]));
    } else {
      const valuesOf = ({ data }: Side) => group.map((member) => data[member]);
      const verdict =
        saferSide(rules, group, mine, held) ??
        laterEntry(rules, group, [valuesOf(mine), valuesOf(held)], newer);
      if (decide(verdict)) Object.assign(merged, own);
    }
  }

  const data = validPart(type, merged, mine, held);
  for (const field of changedFields(data, merged)) {
    findings.push({ reason: 'misfit', field });
    losers.add(isSame(data[field], mine.data[field]) ? held : mine);
  }
  const uncounted = { parts: [], shortfall: 0 };
  if (!counter) return { data, findings, losers, ...uncounted };
  const { count, ...rest } =
    counter.field in from
      ? mergeCount(counter, Number(from[counter.field]), [held.data, mine.data], data)
      : { count: data[counter.field], ...uncounted };
  const counted = withHonestTick(counter, { ...data, [counter.field]: count }, [mine, held]);
  return { data: counted, findings, losers, ...rest };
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
