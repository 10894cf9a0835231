import { isFields, isSame, keysOfBoth, type Fields } from './values';

/** `key` is the innermost name that the value goes by. */
type Choose = (mine: unknown, held: unknown, key?: string) => unknown;

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});

export function memberKeyOf(member: unknown): string | undefined {
  const { id, code } = fieldsOf(member);
  return (typeof member === 'string' ? member : (id ?? code)) as string | undefined;
}

function mergeMap(from: Fields, mine: Fields, held: Fields, choose: Choose): Fields {
  const members = keysOfBoth(held, mine).map(
    (key) => [key, mergeMembers(from[key], mine[key], held[key], choose, key)] as const,
  );
  return Object.fromEntries(members.filter(([, value]) => value !== undefined));
}

function mergeList(from: unknown[], mine: unknown[], held: unknown[], choose: Choose): unknown {
  const members = [...from, ...mine, ...held];
  if (members.some((member) => memberKeyOf(member) === undefined)) return choose(mine, held);
  const byKey = (list: unknown[]) =>
    Object.fromEntries(list.map((one) => [memberKeyOf(one) ?? '', one]));
  return Object.values(mergeMap(byKey(from), byKey(mine), byKey(held), choose));
}

/** Both sides' changes to a map or a list. `choose` settles a value that both have changed. */
export function mergeMembers(
  from: unknown,
  mine: unknown,
  held: unknown,
  choose: Choose,
  key?: string,
): unknown {
  if (isSame(mine ?? null, from ?? null)) return held;
  if (isSame(held ?? null, from ?? null)) return mine;
  if (Array.isArray(mine ?? held))
    return mergeList(listOf(from), listOf(mine), listOf(held), choose);
  if (isFields(mine) && isFields(held)) return mergeMap(fieldsOf(from), mine, held, choose);
  return isSame(mine, held) ? held : choose(mine, held, key);
}
