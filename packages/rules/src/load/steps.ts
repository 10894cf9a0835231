// Advice as steps that are ticked off one by one. Whether a step is done is read from the load,
// so undoing it, making it by hand or making it on another device all keep the list true.
import { placeOf, roundingKg } from './cargo';
import type { Cargo, LoadCaravan, Place } from './model';
import { indexOfNamed, type Changes, type Drain, type Move, type Removal } from './rearrange';

type Named = Cargo & { name: string };

interface Draining {
  kind: 'drain';
  fittingId: string;
  kg: number;
  /** The tank's mass afterwards. */
  leftKg: number;
}

interface Carry {
  kind: 'carry';
  itemId: string;
  name: string;
  massKg: number;
  qty: number;
  from: Place;
  to: Place;
  /** How many such pieces were at each end before. Ids would not survive a split or a merge. */
  hereBefore: number;
  thereBefore: number;
}

export type Step = Draining | Carry;

type Piece = Pick<Carry, 'name' | 'massKg'>;

// A plan of many light items can have hundreds of steps, and each asks for its namesakes.
const namesakesIn = new WeakMap<readonly Named[], Map<string, Named[]>>();

function stacksAt<Item extends Named>(
  caravan: LoadCaravan,
  items: readonly Item[],
  { name, massKg }: Piece,
  place: Place,
) {
  let byName = namesakesIn.get(items);
  if (!byName) {
    namesakesIn.set(items, (byName = new Map<string, Named[]>()));
    for (const item of items) {
      const known = byName.get(item.name);
      if (known) known.push(item);
      else byName.set(item.name, [item]);
    }
  }
  const namesakes = (byName.get(name) ?? []) as Item[];
  return namesakes.filter((item) => item.massKg === massKg && placeOf(caravan, item) === place);
}

const countAt = (...where: Parameters<typeof stacksAt>) =>
  stacksAt(...where).reduce((count, { qty }) => count + qty, 0);

const tankKg = ({ fitted = [] }: LoadCaravan, fittingId: string) =>
  fitted.find(({ id }) => id === fittingId)?.massKg ?? 0;

/** The same step with another destination. */
export const leadingTo = (
  caravan: LoadCaravan,
  items: readonly Named[],
  step: Omit<Carry, 'to' | 'thereBefore'>,
  to: Place,
): Carry => ({
  ...step,
  to,
  thereBefore: countAt(caravan, items, step, to),
});

/** In the order to take them: water out, things to the car, things left at home, things moved. */
export function stepsOf(caravan: LoadCaravan, items: readonly Named[], changes: Changes): Step[] {
  const drains = changes.drains.map(({ fittingId, kg }): Draining => ({
    kind: 'drain',
    fittingId,
    kg,
    leftKg: tankKg(caravan, fittingId) - kg,
  }));
  const removals = [...changes.removals].sort(
    (a, b) => Number(a.to === 'home') - Number(b.to === 'home'),
  );
  const carried = [...removals, ...changes.moves];
  const indexOf = indexOfNamed(items, carried);
  const carries = carried.flatMap(({ itemId, qty, to }) => {
    const item = items[indexOf.get(itemId) ?? -1];
    if (!item) return [];
    const { name, massKg, zone } = item;
    const from = placeOf(caravan, item);
    const hereBefore = countAt(caravan, items, item, from);
    const step = { kind: 'carry', itemId, name, massKg, qty, from, hereBefore } as const;
    return [leadingTo(caravan, items, step, to === 'caravan' ? zone : to)];
  });
  return [...drains, ...carries];
}

export function isDone(caravan: LoadCaravan, items: readonly Named[], step: Step): boolean {
  if (step.kind === 'drain') return tankKg(caravan, step.fittingId) <= step.leftKg + roundingKg;
  return (
    countAt(caravan, items, step, step.to) >= step.thereBefore + step.qty &&
    countAt(caravan, items, step, step.from) <= step.hereBefore - step.qty
  );
}

/** The item at one end of a step that holds enough pieces for it. */
export function itemFor<Item extends Named>(
  caravan: LoadCaravan,
  items: readonly Item[],
  step: Carry,
  end: 'from' | 'to',
): Item | undefined {
  const enough = stacksAt(caravan, items, step, step[end]).filter(({ qty }) => qty >= step.qty);
  return enough.find(({ id }) => id === step.itemId) ?? enough[0];
}

/** What taking these steps changes, or nothing if one of them can no longer be taken. */
export function changesFor(
  caravan: LoadCaravan,
  items: readonly Named[],
  steps: readonly Step[],
): Changes | undefined {
  const drains: Drain[] = [];
  const removals: Removal[] = [];
  const moves: Move[] = [];
  for (const step of steps) {
    if (step.kind === 'drain') {
      const { fittingId, leftKg } = step;
      drains.push({ fittingId, kg: tankKg(caravan, fittingId) - leftKg });
      continue;
    }
    const { from, to, qty } = step;
    const itemId = itemFor(caravan, items, step, 'from')?.id;
    if (itemId === undefined) return undefined;
    if (to === 'car' || to === 'home') removals.push({ itemId, qty, to });
    else if (from === 'car' || from === 'home') removals.push({ itemId, qty, to: 'caravan' });
    else moves.push({ itemId, qty, from, to });
  }
  return { drains, removals, moves };
}
