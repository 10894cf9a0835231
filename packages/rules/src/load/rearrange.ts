import type { AdviceKind } from '@caravan/schema';
import { assessLoad, type LoadAssessment } from './assess';
import { entersTail, leverOf, leversOf, placeFields } from './cargo';
import type { Cargo, LoadCaravan, Spot } from './model';

export interface Move {
  itemId: string;
  qty: number;
  from: Spot;
  to: Spot;
}

export interface Removal {
  itemId: string;
  qty: number;
  /** `caravan` takes it out of an overloaded car, back into its zone. */
  to: 'car' | 'home' | 'caravan';
}

export interface Drain {
  fittingId: string;
  kg: number;
}

export interface Changes {
  drains: readonly Drain[];
  removals: readonly Removal[];
  moves: readonly Move[];
}

/** Changes to make together, and the load that they give. */
export interface Rearrangement extends Changes {
  after: LoadAssessment;
}

/** Changes `qty` of an item. A part splits off as a new item, and the rest keeps the id. */
export function changePart<Item extends Cargo>(
  item: Item,
  qty: number,
  change: Partial<Cargo>,
  newId: () => string,
): Item[] {
  if (qty >= item.qty) return [{ ...item, ...change }];
  return [
    { ...item, qty: item.qty - qty },
    { ...item, ...change, id: newId(), qty },
  ];
}

/** Where the items that these changes name are, in one pass however many the changes. */
export function indexOfNamed(items: readonly Cargo[], changes: readonly { itemId: string }[]) {
  const indexOf = new Map(changes.map(({ itemId }) => [itemId, -1]));
  items.forEach(({ id }, index) => indexOf.get(id) === -1 && indexOf.set(id, index));
  return indexOf;
}

/** The items after following advice. Those that it leaves alone stay the same objects. */
export function applyAdvice<Item extends Cargo>(
  caravan: LoadCaravan,
  items: readonly Item[],
  { removals = [], moves = [] }: Partial<Changes>,
  { newId = () => '' }: { newId?: () => string } = {},
): Item[] {
  const levers = leversOf(caravan);
  const after = [...items];
  const indexOf = indexOfNamed(items, [...removals, ...moves]);
  const apply = ({ itemId, qty }: Removal | Move, changeOf: (item: Item) => Partial<Cargo>) => {
    const index = indexOf.get(itemId) ?? -1;
    const item = after[index];
    if (!item) return;
    const [kept = item, ...split] = changePart(item, qty, changeOf(item), newId);
    after[index] = kept;
    after.push(...split);
  };

  for (const removal of removals) {
    apply(removal, (item) => placeFields(removal.to === 'caravan' ? item.zone : removal.to));
  }
  for (const move of moves) {
    const to = levers[move.to];
    if (!to) continue;
    apply(move, (item) => ({
      ...placeFields(move.to),
      advisedToTail: entersTail(leverOf(levers, item), to) || (to.inTail && !!item.advisedToTail),
    }));
  }
  return after;
}

export function drained(caravan: LoadCaravan, drains: readonly Drain[]): LoadCaravan {
  if (drains.length === 0) return caravan;
  const fitted = caravan.fitted?.map((tank) => {
    const kg = drains.find(({ fittingId }) => fittingId === tank.id)?.kg ?? 0;
    return { ...tank, massKg: tank.massKg - kg, drainableKg: (tank.drainableKg ?? 0) - kg };
  });
  return { ...caravan, fitted };
}

/** Works the promised figures out from the changed items, so that they are what applying gives. */
export function rearrangement(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  { drains = [], removals = [], moves = [] }: Partial<Changes>,
): Rearrangement {
  const changed = applyAdvice(caravan, items, { removals, moves });
  return { drains, removals, moves, after: assessLoad(drained(caravan, drains), changed) };
}

/** "Not that one": the field that keeps advice of this kind off an item. */
export const decline = ({ declined = [] }: Pick<Cargo, 'declined'>, kind: AdviceKind) => ({
  declined: [...new Set([...declined, kind])],
});
