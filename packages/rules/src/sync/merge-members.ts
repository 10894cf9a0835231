import { isFields, isSame, keysOfBoth, type Fields } from './values';

type Choose = (mine: unknown, held: unknown) => unknown;

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});

function mergeValue(from: unknown, mine: unknown, held: unknown, choose: Choose): unknown {
  if (isSame(mine, from) || isSame(mine, held)) return held;
  if (isSame(held, from)) return mine;
  if (!isFields(mine) || !isFields(held)) return choose(mine, held);
  const members = keysOfBoth(held, mine).map((key) => {
    const start = fieldsOf(from)[key];
    return [key, mergeValue(start, mine[key], held[key], choose)] as const;
  });
  return Object.fromEntries(members.filter(([, value]) => value !== undefined));
}

/** Both sides' changes to a set, a map or a list of objects. `choose` settles one member. */
export function mergeMembers(from: unknown, mine: unknown, held: unknown, choose: Choose): unknown {
  if (isSame(mine ?? null, from)) return held;
  if (isSame(held ?? null, from)) return mine;
  if (!Array.isArray(mine ?? held)) return mergeValue(from, mine ?? {}, held ?? {}, choose);

  const [before, own, theirs] = [listOf(from), listOf(mine), listOf(held)];
  if (own.some(isFields))
    return own.map((one, at) => mergeValue(before[at], one, theirs[at], choose));
  const [had, has] = [new Set(before), new Set(own)];
  const kept = theirs.filter((member) => has.has(member) || !had.has(member));
  return [...new Set([...kept, ...own.filter((member) => !had.has(member))])];
}
