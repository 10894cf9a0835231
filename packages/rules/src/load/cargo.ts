import type { Placement, ZoneCode } from '@caravan/schema';
import type { Cargo, LoadCaravan, Place, Spot, ZonePosition } from './model';
import { zonesWithRooms } from './rooms';

/** What one kilogram at a spot adds, and what the spot takes. */
export interface Lever {
  code: Spot;
  xMm: number;
  tongue: number;
  side: number;
  /** Yaw inertia about the middle of the axle, in kg·m². */
  inertia: number;
  inTail: boolean;
  kind: 'inside' | 'outside' | 'rack';
  limitKg: number;
  isWashroom: boolean;
}

export type Levers = Record<ZoneCode, Lever> & Partial<Record<Spot, Lever>>;
export type Located = Pick<Cargo, 'zone' | 'place'>;
export type Weighable = Omit<Cargo, 'id'>;

/** Spots further than this behind the axle are the tail. */
const tailMm = 1500;
/** A bike may also be strapped to the floor, this near the axle. */
const overAxleMm = 750;
/** Advice puts less than this into the tail: it would cure a heavy nose at the price of sway. */
export const tailAllowanceKg = 20;
/** Sums of decimal masses miss a boundary by a rounding error; this much still counts as on it. */
export const roundingKg = 1e-9;

export const inertiaAt = ({ xMm, yMm }: { xMm: number; yMm: number }): number =>
  (xMm * xMm + yMm * yMm) / 1e6;

export function leversOf(caravan: LoadCaravan): Levers {
  const levers = {} as Levers;
  const add = (spot: Omit<ZonePosition, 'code'> & { code: Spot }, kind: Lever['kind']) => {
    levers[spot.code] = {
      code: spot.code,
      xMm: spot.xMm,
      tongue: spot.xMm / caravan.axleToCouplingMm,
      side: spot.yMm / (caravan.widthMm / 2),
      inertia: inertiaAt(spot),
      inTail: spot.xMm < -tailMm,
      kind,
      limitKg: spot.limitKg ?? Infinity,
      isWashroom: spot.room === 'washroom',
    };
  };
  for (const zone of zonesWithRooms(caravan)) add(zone, zone.outside ? 'outside' : 'inside');
  for (const rack of caravan.racks ?? []) add(rack, 'rack');
  return levers;
}

export const isAboard = ({ place }: Pick<Cargo, 'place'>): boolean =>
  place !== 'car' && place !== 'home';

/** An item on a rack that is no longer fitted counts in its zone, so that its mass is not lost. */
export function placeOf(caravan: LoadCaravan, { place = 'caravan', zone }: Located): Place {
  if (place === 'caravan') return zone;
  if (place === 'car' || place === 'home') return place;
  return caravan.racks?.some(({ code }) => code === place) ? place : zone;
}

/** The lever of an item that is aboard. */
export const leverOf = (levers: Levers, { place = 'caravan', zone }: Located): Lever =>
  (place !== 'caravan' && levers[place as Spot]) || levers[zone];

const isZone = (place: Place): place is ZoneCode => place.startsWith('Z');

/** The fields that put an item at a place, where it has yet to be packed. */
export const placeFields = (to: Place) => ({
  ...(isZone(to) ? { place: 'caravan' as const, zone: to } : { place: to }),
  packed: false,
  advisedToTail: false,
});

export const placementOf = (item: Pick<Cargo, 'pinned' | 'placement'>): Placement =>
  item.pinned ? 'fixed' : (item.placement ?? 'anywhere');

function suits(placement: Placement, { kind, xMm, isWashroom }: Lever): boolean {
  if (placement === 'anywhere') return kind !== 'rack';
  if (placement === 'rack' && kind === 'inside') return !isWashroom && Math.abs(xMm) <= overAxleMm;
  return placement === kind;
}

/** The washroom must stay usable on the way, and a shower tray is not made to carry luggage. */
export const isAdvisable = (placement: Placement, lever: Lever): boolean =>
  !lever.isWashroom && suits(placement, lever);

/** Whether the item's placement allows this spot. */
export function mayGo(
  caravan: LoadCaravan,
  item: Pick<Cargo, 'pinned' | 'placement'>,
  spot: Spot,
): boolean {
  const lever = leversOf(caravan)[spot];
  return lever !== undefined && suits(placementOf(item), lever);
}

export const isMovable = (item: Cargo): boolean =>
  isAboard(item) && placementOf(item) !== 'fixed' && !item.declined?.includes('move');

export const massOf = (item: Pick<Cargo, 'massKg' | 'qty'>): number => item.massKg * item.qty;

export const sumMass = (items: readonly Pick<Cargo, 'massKg' | 'qty'>[]): number =>
  items.reduce((sum, item) => sum + massOf(item), 0);

export const entersTail = (from: Lever, to: Lever): boolean => to.inTail && !from.inTail;

/** The most that advice may still move into the tail. */
export function tailRoomKg(levers: Levers, items: readonly Cargo[]): number {
  const advised = items.filter(
    (item) => item.advisedToTail && isAboard(item) && leverOf(levers, item).inTail,
  );
  return Math.max(0, tailAllowanceKg - sumMass(advised) - 1e-6);
}
