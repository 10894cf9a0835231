interface Ordered {
  id: string;
  order: number;
}

/** Room between neighbours, so that a move changes one record and merges with moves elsewhere. */
export const orderStep = 1024;

/** Two devices can give two items one order; the id then decides, the same way on both. */
export function inListOrder<Item extends Ordered>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/** The new orders that put an item, new or existing, at `index` of the list. */
export function placeInList(items: readonly Ordered[], id: string, index: number): Ordered[] {
  const others = inListOrder(items).filter((item) => item.id !== id);
  const place = Math.max(0, Math.min(index, others.length));
  const before = others[place - 1]?.order;
  const after = others[place]?.order;
  if (after === undefined) return [{ id, order: (before ?? 0) + orderStep }];
  if (before === undefined) return [{ id, order: after - orderStep }];
  if (after - before > 1) return [{ id, order: Math.floor((before + after) / 2) }];

  return [...others.slice(0, place), { id }, ...others.slice(place)].map((item, position) => ({
    id: item.id,
    order: (position + 1) * orderStep,
  }));
}
