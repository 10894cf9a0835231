import { isFields, isSame, keysOfBoth, type Fields } from './values';

type Choose = (mine: unknown, held: unknown) => unknown;

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});

export function memberKeyOf(member: unknown): string | undefined {
  const { id, code } = fieldsOf(member);
  return (typeof member === 'string' ? member : (id ?? code)) as string | undefined;
}

function mergeMap(from: Fields, mine: Fields, held: Fields, choose: Choose): Fields {
  const members = keysOfBoth(held, mine).map(
    (key) => [key, mergeMembers(from[key], mine[key], held[key], choose)] as const,
  );
  return Object.fromEntries(members.filter(([, value]) => value !== undefined));
}

/** Each member of `others` takes one like it away. */
function without(members: unknown[], others: unknown[]): unknown[] {
  return others.reduce<unknown[]>((left, other) => {
    const place = left.findIndex((member) => isSame(member, other));
    return left.filter((_, at) => at !== place);
  }, members);
}

/** Members without a name, such as the people in a car, are added as they were, and leave once. */
function mergeList(from: unknown[], mine: unknown[], held: unknown[], choose: Choose): unknown {
  const members = [...from, ...mine, ...held];
  if (members.every((member) => memberKeyOf(member) !== undefined)) {
    const byKey = (list: unknown[]) =>
      Object.fromEntries(list.map((one) => [memberKeyOf(one) ?? '', one]));
    return Object.values(mergeMap(byKey(from), byKey(mine), byKey(held), choose));
  }
  if (!members.every(isFields)) return choose(mine, held);
  const removed = without(without(from, mine), without(from, held));
  return [...without(held, removed), ...without(mine, from)];
}

/** Both sides' changes to a map or a list. `choose` settles a value that both have changed. */
export function mergeMembers(from: unknown, mine: unknown, held: unknown, choose: Choose): unknown {
  if (isSame(mine ?? null, from ?? null)) return held;
  if (isSame(held ?? null, from ?? null)) return mine;
  if (Array.isArray(mine ?? held))
    return mergeList(listOf(from), listOf(mine), listOf(held), choose);
  if (isFields(mine) && isFields(held)) return mergeMap(fieldsOf(from), mine, held, choose);
  return isSame(mine, held) ? held : choose(mine, held);
}
