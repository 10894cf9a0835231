import type { LocalRecord } from '@/services/storage/localRecords';

/** Live records in the order of their ids, which is the order of their making. */
export type Table<Row extends { id: string }> = readonly Row[];

/** Where this id is, or would be. */
function placeOf(table: Table<{ id: string }>, id: string): number {
  let [low, high] = [0, table.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((table[middle]?.id ?? id) < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findIn<Row extends { id: string }>(table: Table<Row>, id: string): Row | undefined {
  const row = table[placeOf(table, id)];
  return row?.id === id ? row : undefined;
}

/** A new table, in one pass. Rows that did not change keep their identity. */
export function withChanges(
  table: Table<{ id: string }>,
  changes: readonly Pick<LocalRecord, 'id' | 'updatedAt' | 'data'>[],
): Table<{ id: string }> {
  const latest = [...new Map(changes.map((change) => [change.id, change])).values()];
  const stretches: Table<{ id: string; updatedAt?: string }>[] = [];
  let from = 0;
  for (const { id, updatedAt, data } of latest.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const place = placeOf(table, id);
    stretches.push(table.slice(from, place), data ? [{ ...data, id, updatedAt }] : []);
    from = table[place]?.id === id ? place + 1 : place;
  }
  // Frozen, so that Immer does not walk it.
  return Object.freeze([...stretches, table.slice(from)].flat());
}
