import type { ItemPlace } from '@caravan/schema';
import { assessLoad, type LoadAssessment } from './assess';
import { entersTail, leversOf } from './cargo';
import type { Cargo, LoadCaravan, Move } from './cargo';

export interface Removal {
  itemId: string;
  qty: number;
}

export interface Changes {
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

interface ApplyOptions {
  newId?: () => string;
  removeTo?: Exclude<ItemPlace, 'caravan'>;
}

/** The items after following advice. Those that it leaves alone stay the same objects. */
export function applyAdvice<Item extends Cargo>(
  caravan: LoadCaravan,
  items: readonly Item[],
  { removals, moves }: Changes,
  { newId = () => '', removeTo = 'home' }: ApplyOptions = {},
): Item[] {
  const levers = leversOf(caravan);
  const byId = new Map(items.map((item) => [item.id, item]));
  const parts: Item[] = [];
  const apply = ({ itemId, qty }: Removal, changeOf: (item: Item) => Partial<Cargo>) => {
    const item = byId.get(itemId);
    if (!item) return;
    const [kept = item, ...split] = changePart(item, qty, changeOf(item), newId);
    byId.set(itemId, kept);
    parts.push(...split);
  };

  for (const removal of removals) apply(removal, () => ({ place: removeTo }));
  for (const move of moves) {
    const to = levers[move.to];
    apply(move, (item) => ({
      zone: move.to,
      advisedToTail: entersTail(levers[item.zone], to) || (to.inTail && !!item.advisedToTail),
    }));
  }
  return [...byId.values(), ...parts];
}

/** Works the promised figures out from the changed items, so that they are what applying gives. */
export const rearrangement = (
  caravan: LoadCaravan,
  items: readonly Cargo[],
  changes: Changes,
): Rearrangement => ({
  ...changes,
  after: assessLoad(caravan, applyAdvice(caravan, items, changes)),
});
