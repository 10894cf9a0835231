import type { Cargo, LoadCaravan, Spot } from './model';

/**
 * Where to put a new item. One that the catalogue does not know goes over the axle, on the lighter
 * side, where it does the least harm.
 */
export function usualPlace(
  caravan: LoadCaravan,
  { sideKg }: { sideKg: number },
  known?: Pick<Cargo, 'zone' | 'placement'>,
): Spot {
  if (!known) return sideKg > 0 ? 'Z5' : 'Z4';
  return (known.placement === 'rack' && caravan.racks?.[0]?.code) || known.zone;
}
