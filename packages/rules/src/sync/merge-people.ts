// People have no names or ids, so two lists of them are matched by kind and mass.
import { occupantKinds, type Occupant } from '@caravan/schema';
import { isSame } from './values';

type People = readonly Occupant[];

/** Each of `others` takes one like it away. */
function without(people: People, others: People): People {
  return others.reduce((left, other) => {
    const place = left.findIndex((one) => isSame(one, other));
    return left.filter((_, at) => at !== place);
  }, people);
}

function mergeKind(from: People, mine: People, held: People): People {
  const inBoth = (one: People, other: People) => without(one, without(one, other));
  const staying = inBoth(inBoth(from, mine), held);
  const [own, theirs] = [without(mine, from), without(held, from)];
  const entered = [...theirs, ...without(own, theirs)].sort((a, b) => b.massKg - a.massKg);
  const seats = Math.max(mine.length, held.length);
  return [...staying, ...entered].slice(0, seats);
}

/**
 * Both sides describe the same car, so it holds no more of a kind than the fuller list. Those that
 * either side entered fill its seats, the heaviest first.
 */
export function mergePeople(from: People, mine: People, held: People): People {
  // The order says who drives, and who sits in front.
  const seatOf = (one: Occupant) =>
    Math.max(...[mine, held].map((side) => side.findIndex((other) => isSame(one, other))));
  return occupantKinds
    .flatMap((kind) => {
      const only = (people: People) => people.filter((one) => one.kind === kind);
      return mergeKind(only(from), only(mine), only(held));
    })
    .sort((a, b) => seatOf(a) - seatOf(b));
}
