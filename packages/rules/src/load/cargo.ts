import type { ZoneCode } from '@caravan/schema';
import type { Cargo, LoadCaravan } from './model';

export type { Cargo, LoadCaravan };

export interface Move {
  itemId: string;
  qty: number;
  from: ZoneCode;
  to: ZoneCode;
}

/** The three sums that decide every colour. `sideKg` is positive when the left is heavier. */
export interface LoadTotals {
  totalKg: number;
  tongueKg: number;
  sideKg: number;
}

/** What one kilogram in a zone adds. */
export interface Lever {
  code: ZoneCode;
  tongue: number;
  side: number;
  /** Yaw inertia about the axle, in kg·m². */
  inertia: number;
  atEnd: boolean;
  inTail: boolean;
}

/** Zones further than this from the axle are the ends; the rear one is the tail. */
const endMm = 1500;
/** Advice puts less than this into the tail: it would cure a heavy nose at the price of sway. */
export const tailAllowanceKg = 20;
/** Sums of decimal masses miss a boundary by a rounding error; this much still counts as on it. */
export const roundingKg = 1e-9;

export type Levers = Record<ZoneCode, Lever>;

export function leversOf(caravan: LoadCaravan): Levers {
  const levers = {} as Levers;
  for (const { code, xMm, yMm } of caravan.zones) {
    levers[code] = {
      code,
      tongue: xMm / caravan.axleToCouplingMm,
      side: yMm / (caravan.widthMm / 2),
      inertia: (xMm / 1000) ** 2,
      atEnd: Math.abs(xMm) > endMm,
      inTail: xMm < -endMm,
    };
  }
  return levers;
}

export const isAboard = (item: Pick<Cargo, 'place'>): boolean =>
  (item.place ?? 'caravan') === 'caravan';

export const isMovable = (item: Cargo): boolean => !item.pinned && isAboard(item);

export const massOf = (item: Pick<Cargo, 'massKg' | 'qty'>): number => item.massKg * item.qty;

export const sumMass = (items: readonly Pick<Cargo, 'massKg' | 'qty'>[]): number =>
  items.reduce((sum, item) => sum + massOf(item), 0);

export const entersTail = (from: Lever, to: Lever): boolean => to.inTail && !from.inTail;

/** The most that advice may still move into the tail. */
export function tailRoomKg(levers: Levers, items: readonly Cargo[]): number {
  const advised = items.filter(
    (item) => item.advisedToTail && isAboard(item) && levers[item.zone].inTail,
  );
  return Math.max(0, tailAllowanceKg - sumMass(advised) - 1e-6);
}

/** The totals with `kg` more at a lever; a negative mass takes it out. */
export const withMass = (totals: LoadTotals, lever: Lever, kg: number): LoadTotals => ({
  totalKg: totals.totalKg + kg,
  tongueKg: totals.tongueKg + kg * lever.tongue,
  sideKg: totals.sideKg + kg * lever.side,
});
