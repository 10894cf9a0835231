// What stands where both sides have changed one value.
import type { MergeNote, MergeRules } from '@caravan/schema';
import { isBlank, type Fields } from './values';

/** A state of a record, and when it changed each field out of the other side's sight. */
export interface Side {
  data: Fields;
  at: Record<string, string>;
}

export type Finding = Omit<MergeNote, 'recordId' | 'name'>;

export interface Verdict {
  mineWins: boolean;
  finding?: Finding;
}

/** Of two figures, the one that errs on the safe side. An empty one gives way. */
export function saferFigure(rules: MergeRules, field: string, mine: unknown, held: unknown) {
  const isMass = rules.masses?.includes(field);
  if ((!isMass && !rules.limits?.includes(field)) || mine === held) return undefined;
  if (typeof mine !== 'number') return typeof held === 'number' ? { mineWins: false } : undefined;
  if (typeof held !== 'number') return { mineWins: true };
  const mineWins = isMass ? mine > held : mine < held;
  const [kept, dropped] = mineWins ? [mine, held] : [held, mine];
  const finding: Finding = { reason: isMass ? 'heavier' : 'lower', field, kept, dropped };
  return { mineWins, finding };
}

export function saferSide(rules: MergeRules, fields: string[], mine: Side, held: Side) {
  const { counter } = rules;
  if (fields === counter?.where && counter.isAboard(mine.data) !== counter.isAboard(held.data))
    return { mineWins: counter.isAboard(mine.data), finding: { reason: 'aboard' } } as Verdict;
  return fields
    .map((field) => saferFigure(rules, field, mine.data[field], held.data[field]))
    .find((verdict) => verdict !== undefined);
}

export function newerSide(fields: string[], mine: Side, held: Side): Verdict {
  const latest = ({ at }: Side) =>
    fields
      .map((field) => at[field] ?? '')
      .sort()
      .at(-1) ?? '';
  return { mineWins: latest(mine) >= latest(held) };
}

/** Settles two values of which neither is the safer. A blank gives way to an entry. */
export function laterEntry(
  rules: MergeRules,
  names: string[],
  values: [unknown[], unknown[]],
  newer: Verdict,
): Verdict {
  const [isMineBlank, isHeldBlank] = values.map((side) => side.every(isBlank));
  if (isMineBlank !== isHeldBlank) return { mineWins: !isMineBlank };
  const field = names.find((name) => rules.watched?.includes(name));
  return field ? { ...newer, finding: { reason: 'later', field } } : newer;
}

/** The lines of both texts, without those that the other text only continues. */
export function joinTexts(held: string, mine: string): string {
  const [first, second] = [held.split('\n'), mine.split('\n')];
  const added = second.filter((line) => !first.some((other) => continues(other, line)));
  const kept = first.filter((line) => !added.some((other) => continues(other, line)));
  return [...kept, ...added].join('\n').trim();
}

const continues = (line: string, start: string) =>
  line.startsWith(start) && /^($|[.,;]? )/.test(line.slice(start.length));
