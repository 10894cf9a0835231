import { foldText } from '../text/fold';
import { isAboard, massOf, roundingKg } from './cargo';
import type { Cargo, Spot } from './model';

type Named = Omit<Cargo, 'id'> & { name: string };

export interface Stowage {
  kg: number;
  zones: Spot[];
}

/** What two packings carry in different amounts or zones, matched by name, largest change first. */
export function packingDifferences(first: readonly Named[], second: readonly Named[]) {
  const rows = new Map<string, { name: string; first: Stowage; second: Stowage }>();
  const zoneKg = new Map<string, Map<string, number>>();
  for (const [side, items, sign] of [
    ['first', first, 1],
    ['second', second, -1],
  ] as const) {
    for (const item of items.filter(isAboard)) {
      const spot = (item.place && item.place !== 'caravan' ? item.place : item.zone) as Spot;
      const key = foldText(item.name) || item.name;
      const row = rows.get(key) ?? {
        name: item.name,
        first: { kg: 0, zones: [] },
        second: { kg: 0, zones: [] },
      };
      row[side] = {
        kg: row[side].kg + massOf(item),
        zones: [...new Set([...row[side].zones, spot])].sort(),
      };
      rows.set(key, row);
      const change = zoneKg.get(key) ?? new Map<string, number>();
      zoneKg.set(key, change.set(spot, (change.get(spot) ?? 0) + sign * massOf(item)));
    }
  }
  return [...rows]
    .map(([key, row]) => ({
      ...row,
      changeKg: Math.max(...[...(zoneKg.get(key)?.values() ?? [])].map(Math.abs)),
    }))
    .filter(({ changeKg }) => changeKg > roundingKg)
    .sort((a, b) => b.changeKg - a.changeKg);
}
