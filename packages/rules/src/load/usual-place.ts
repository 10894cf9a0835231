import type { ZoneCode } from '@caravan/schema';
import { catalogueItemNamed, type CatalogueItem } from '../catalogue/catalogue';
import type { Cargo, LoadCaravan, Room, Spot } from './model';
import { zonesWithRooms } from './rooms';

type Known = Pick<Cargo, 'zone' | 'placement'> & { name: string };

/** A kitchen further than this from the axle gets only what cannot be anywhere else. */
const nearAxleMm = 1500;
const sameRowMm = 500;

function roomFor({ category, id }: CatalogueItem): Room | undefined {
  if (category === 'kitchen' || category === 'food') return 'kitchen';
  return category === 'care' || id === 'towels' ? 'washroom' : undefined;
}

/**
 * The zone where this caravan's layout has room for an item of the catalogue: pans in the kitchen,
 * and the awning not there or in the washroom, but opposite or further forward.
 */
export function usualZone(caravan: Pick<LoadCaravan, 'zones'>, item: Known): ZoneCode {
  const zones = zonesWithRooms(caravan);
  const entry = catalogueItemNamed(item.name);
  const usual = zones.find(({ code }) => code === item.zone);
  if (!entry || !usual || entry.zone !== item.zone) return item.zone;
  const room = roomFor(entry);
  const own = room && zones.find((zone) => zone.room === room);
  if (own && (room === 'washroom' || entry.pinned || Math.abs(own.xMm) <= nearAxleMm))
    return own.code;
  if (!usual.room || usual.room === room || (entry.pinned && usual.room === 'kitchen'))
    return usual.code;
  const [nearest = usual] = zones
    .filter((zone) => !zone.room && !zone.outside && zone.xMm >= usual.xMm - sameRowMm)
    .sort((a, b) => a.xMm - b.xMm);
  return nearest.code;
}

/**
 * Where to put a new item. One that the catalogue does not know goes over the axle, on the lighter
 * side, where it does the least harm.
 */
export function usualPlace(
  caravan: LoadCaravan,
  { sideKg }: { sideKg: number },
  known?: Known,
): Spot {
  if (!known) return sideKg > 0 ? 'Z5' : 'Z4';
  return (known.placement === 'rack' && caravan.racks?.[0]?.code) || usualZone(caravan, known);
}
