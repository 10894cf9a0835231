import { assessLoad, assessShift, type LoadAssessment } from './assess';
import { isAboard, leverOf, leversOf, massOf, placementOf, placeOf, roundingKg } from './cargo';
import { isAdvisable, type Lever } from './cargo';
import { ballLeverage, onRearAxle } from './limits';
import type { Cargo, LoadCaravan } from './model';
import { applyAdvice, drained, type Drain, type Removal } from './rearrange';
import { leftOf, rankOf } from './standing';

/** A load from which things are being taken out. */
export interface Unloading {
  caravan: LoadCaravan;
  items: readonly Cargo[];
  load: LoadAssessment;
  drains: readonly Drain[];
  removals: readonly Removal[];
}

/** Something that is too heavy. */
export interface Excess {
  kgOf: (load: LoadAssessment) => number;
  /** What a kilogram off the caravan relieves. Only a tank has no code. */
  reliefOf: (at: Pick<Lever, 'tongue'> & Partial<Lever>) => number;
  carHelps: boolean;
  /** The margin that is worth carrying one more thing to the car. */
  spareKg?: number;
}

export interface Manner {
  /** The end that is emptied first: 1 the front, -1 the rear, 0 neither. */
  firstFrom: number;
  /** Keeps room in the car for a nose at its limit, and not just for the least that it needs. */
  cautious?: boolean;
}

/** The luggage that advice allows in a car whose limit is unknown. */
const uncheckedCarKg = 100;

export function startUnloading(caravan: LoadCaravan, items: readonly Cargo[]): Unloading {
  return { caravan, items, load: assessLoad(caravan, items), drains: [], removals: [] };
}

function extended(state: Unloading, drains: Drain[], removals: Removal[]): Unloading {
  if (drains.length + removals.length === 0) return state;
  const caravan = drained(state.caravan, drains);
  // A part that splits off has no id yet, so nothing further can be said of it.
  const items = applyAdvice(caravan, state.items, { removals }).map((item) =>
    item.id === '' ? { ...item, pinned: true } : item,
  );
  return {
    ...startUnloading(caravan, items),
    drains: [...state.drains, ...drains],
    removals: [...state.removals, ...removals],
  };
}

const isLoose = (item: Cargo) =>
  placementOf(item) !== 'fixed' && !item.declined?.includes('remove');

interface Candidate {
  item: Cargo;
  /** What one piece relieves, and how much room it takes where it goes. */
  reliefKg: number;
  roomKg: number;
  order: number;
}

/**
 * Few items that relieve `needKg`, or as much of it as `roomKg` allows. The largest go first. The
 * last is the one that ends in the best colour, then one that is optional, then the lightest.
 */
function choose(
  { caravan, load }: Unloading,
  candidates: Candidate[],
  to: 'car' | 'home',
  needKg: number,
  roomKg = Infinity,
): Removal[] {
  const fitting = (each: Candidate) => Math.min(each.item.qty, Math.floor(roomKg / each.roomKg));
  const queue = candidates
    .filter(({ reliefKg }) => reliefKg > 0)
    .sort((a, b) => a.order - b.order || b.reliefKg * b.item.qty - a.reliefKg * a.item.qty);
  const removals: Removal[] = [];
  const placeKg = { ...load.placeKg };
  needKg -= roundingKg / 2;
  let taken = 0;
  for (const each of queue) {
    const qty = Math.max(0, fitting(each));
    if (qty * each.reliefKg >= needKg) break;
    taken++;
    if (qty === 0) continue;
    removals.push({ itemId: each.item.id, qty, to });
    placeKg[placeOf(caravan, each.item)] -= qty * each.item.massKg;
    placeKg[to] += qty * each.item.massKg;
    needKg -= qty * each.reliefKg;
    roomKg -= qty * each.roomKg;
  }
  if (needKg <= 0) return removals;

  // Of things that are alike in place and need, only the lightest that suffices is tried.
  const lightest = new Map<string, { item: Cargo; qty: number; kg: number }>();
  for (const each of queue.slice(taken)) {
    const { item } = each;
    const qty = Math.ceil(needKg / each.reliefKg);
    const [key, kg] = [`${placeOf(caravan, item)} ${item.essential}`, qty * item.massKg];
    if (qty > fitting(each) || kg >= (lightest.get(key)?.kg ?? Infinity)) continue;
    lightest.set(key, { item, qty, kg });
  }
  const [last] = [...lightest.values()]
    .map(({ item, qty, kg }) => {
      const after = assessShift(caravan, { ...load, placeKg }, kg, placeOf(caravan, item), to);
      const rank = 2 * rankOf(after) + (item.essential ? 1 : 0);
      return { removal: { itemId: item.id, qty, to }, kg, rank };
    })
    .sort((a, b) => a.rank - b.rank || a.kg - b.kg);
  return last ? [...removals, last.removal] : removals;
}

/** What the boot may still take, with room kept for the nose load that the caravan needs. */
function carRoomKg({ caravan, load }: Unloading, { cautious }: Manner): number {
  const { band, limit, placeKg, tongueKg } = load;
  const noseKg = cautious ? band.limitKg : Math.min(band.limitKg, band.leastKg + 1);
  const keptKg = Math.max(0, noseKg - Math.max(0, tongueKg));
  const leverage = ballLeverage(caravan.towCar ?? {}) ?? 1;
  return Math.min(
    (limit.car.leftKg ?? uncheckedCarKg + keptKg - placeKg.car) - keptKg,
    (leftOf(limit.rearAxle) - keptKg * leverage) / onRearAxle.boot,
  );
}

function drainFor(state: Unloading, { kgOf, reliefOf }: Excess): Unloading {
  const { fitted = [], axleToCouplingMm } = state.caravan;
  const tanks = fitted
    .map(({ id, xMm, drainableKg: kg = 0 }) => {
      return { fittingId: id, kg, reliefKg: kg * reliefOf({ tongue: xMm / axleToCouplingMm }) };
    })
    // A tank over the axle does nothing for the nose that would be worth the water.
    .filter(({ kg, reliefKg }) => kg > 0 && reliefKg > kg / 10)
    .sort((a, b) => b.reliefKg - a.reliefKg);
  const drains: Drain[] = [];
  let needKg = kgOf(state.load);
  for (const { reliefKg, ...drain } of tanks) {
    if (needKg > roundingKg) drains.push(drain);
    needKg -= reliefKg;
  }
  return extended(state, drains, []);
}

/** Bikes do not fit in a boot. */
const isBulky = (item: Cargo) => item.placement === 'rack';

const mayLeaveFor = (item: Cargo, to: 'car' | 'home'): boolean =>
  isLoose(item) && (to === 'car' ? !isBulky(item) : !item.essential);

function candidatesFor(state: Unloading, excess: Excess, manner: Manner, to: 'car' | 'home') {
  const levers = leversOf(state.caravan);
  const leverage = ballLeverage(state.caravan.towCar ?? {}) ?? 1;
  return state.items
    .filter((item) => isAboard(item) && mayLeaveFor(item, to))
    .map((item): Candidate => {
      const lever = leverOf(levers, item);
      return {
        item,
        reliefKg: item.massKg * excess.reliefOf(lever),
        // What leaves the rear also puts more on the tow ball.
        roomKg: item.massKg * (1 + leverage * Math.max(0, -lever.tongue)),
        order: -manner.firstFrom * lever.tongue,
      };
    });
}

/** Nobody would carry more things than this to the car, down to the kettle, to keep a bike aboard. */
export const mostToCarry = 10;

/** The load with this water let out and the bikes left at home. */
export function withoutBulky(start: Unloading, drains: readonly Drain[]): Unloading {
  const removals = start.items
    .filter((item) => isAboard(item) && isBulky(item) && mayLeaveFor(item, 'home'))
    .map(({ id, qty }): Removal => ({ itemId: id, qty, to: 'home' }));
  return extended(start, [...drains], removals);
}

/** Relieves an excess as far as it can: water first, then the car, then what may stay at home. */
export function relieve(start: Unloading, excess: Excess, manner: Manner): Unloading {
  if (excess.kgOf(start.load) <= roundingKg) return start;
  function step(
    state: Unloading,
    to: 'car' | 'home',
    kg = excess.kgOf(state.load),
    only?: typeof isBulky,
  ) {
    if (kg <= roundingKg) return state;
    const candidates = candidatesFor(state, excess, manner, to).filter(
      ({ item }) => only?.(item) ?? true,
    );
    const roomKg = to === 'car' ? carRoomKg(state, manner) : Infinity;
    return extended(state, [], choose(state, candidates, to, kg, roomKg));
  }
  const dry = drainFor(start, excess);
  if (!excess.carHelps) return step(dry, 'home');

  const carriedKg = candidatesFor(dry, excess, manner, 'car')
    .map(({ item, reliefKg }) => Math.max(0, item.qty * reliefKg))
    .sort((a, b) => b - a)
    .slice(0, mostToCarry)
    .reduce((sum, kg) => sum + kg, 0);
  const state = step(dry, 'home', excess.kgOf(dry.load) - carriedKg, isBulky);
  const carried = step(state, 'car');
  const shortKg = excess.kgOf(carried.load);
  if (shortKg <= roundingKg) {
    const { spareKg = 0 } = excess;
    if (carried === state || -shortKg >= spareKg) return carried;
    const roomier = step(state, 'car', excess.kgOf(state.load) + spareKg);
    const isWorthIt =
      excess.kgOf(roomier.load) < shortKg && roomier.removals.length <= carried.removals.length + 1;
    return isWorthIt ? roomier : carried;
  }
  // What stays at home is chosen first, which keeps the car for what must come along.
  return step(step(step(state, 'home', shortKg), 'car'), 'home');
}

/** Takes `needKg` out of the car: back into the caravan as far as `caravanRoomKg`, else home. */
export function relieveCar(start: Unloading, needKg: number, caravanRoomKg: number): Unloading {
  if (needKg <= roundingKg) return start;
  const inCar = ({ items }: Unloading) =>
    items.filter((item) => item.place === 'car' && isLoose(item));
  const levers = leversOf(start.caravan);
  const placeKg = { ...start.load.placeKg };
  const back: Removal[] = [];
  for (const item of inCar(start).sort((a, b) => massOf(b) - massOf(a))) {
    const [kg, zone] = [massOf(item), levers[item.zone]];
    const fits = kg <= caravanRoomKg && placeKg[item.zone] + kg <= zone.limitKg;
    const belongs = !zone.inTail && isAdvisable(placementOf(item), zone);
    if (needKg <= roundingKg || !fits || !belongs) continue;
    back.push({ itemId: item.id, qty: item.qty, to: 'caravan' });
    placeKg[item.zone] += kg;
    caravanRoomKg -= kg;
    needKg -= kg * (1 - zone.tongue);
  }
  const state = extended(start, [], back);
  if (needKg <= roundingKg) return state;
  const optional = inCar(state)
    .filter((item) => !item.essential)
    .map((item) => ({ item, reliefKg: item.massKg, roomKg: item.massKg, order: 0 }));
  return extended(state, [], choose(state, optional, 'home', needKg));
}
