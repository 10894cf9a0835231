import type { Placement } from '@caravan/schema';
import type { LoadFigures } from '../assess';
import { entersTail, isMovable, leverOf, leversOf, placementOf, roundingKg } from '../cargo';
import { isAdvisable, tailRoomKg, type Lever } from '../cargo';
import type { Cargo, LoadCaravan } from '../model';
import { calmOf, type SwaySlopes } from '../sway/estimate';

/** Where the tongue load should end, and the most side imbalance to accept. */
export interface Goal {
  fromKg: number;
  toKg: number;
  sideKg: number;
  /** A spot that is over its limit may stay so, if it gets no heavier. */
  lenient?: boolean;
}

/** The changes of tongue load and side load that would do, and the mass that may enter the tail. */
export interface Target {
  tongueFrom: number;
  tongueTo: number;
  sideFrom: number;
  sideTo: number;
  tailKg: number;
}

/** A spot as the search sees it. */
export interface Bay extends Lever {
  index: number;
  /** The most that it may gain; negative if it must lose some. */
  roomKg: number;
  /** The damping that one kilogram here adds. */
  calm: number;
}

/** An item that may move. `range` indexes the problem's lists of bays that suit. */
export interface Piece {
  item: Cargo;
  from: Bay;
  range: number;
}

/** A condition: moves must gain `need`, where a kilogram has a `worth` in each bay. */
export interface Row {
  worth: readonly number[];
  need: number;
}

export interface Problem {
  pieces: readonly Piece[];
  bays: readonly Bay[];
  ranges: readonly (readonly Bay[])[];
  /** The bays that have a limit. */
  limited: readonly Bay[];
  target: Target;
  /** The target and the limits again, in one form. */
  rows: readonly Row[];
  /** The damping that a kilogram on the nose is worth. */
  calmPerKg: number;
}

/** One way to move a piece, and what it changes. */
export interface Shift {
  piece: Piece;
  to: Bay;
  qty: number;
  kg: number;
  tongue: number;
  side: number;
  tailKg: number;
  calm: number;
}

export function problemOf(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now: LoadFigures,
  goal: Goal,
  slopes: SwaySlopes,
): Problem {
  const edge = roundingKg / 2;
  const levers = leversOf(caravan);
  const bays = Object.values(levers).map((lever, index): Bay => {
    const roomKg = lever.limitKg - now.placeKg[lever.code];
    return Object.assign(lever, {
      index,
      roomKg: (goal.lenient ? Math.max(0, roomKg) : roomKg) + edge,
      calm: calmOf(slopes, lever),
    });
  });
  const used: Placement[] = [];
  const pieces = items.filter(isMovable).map((item): Piece => {
    const placement = placementOf(item);
    if (!used.includes(placement)) used.push(placement);
    return { item, from: leverOf(levers, item) as Bay, range: used.indexOf(placement) };
  });
  const limited = bays.filter((bay) => bay.roomKg < Infinity);
  const target = {
    tongueFrom: goal.fromKg - now.tongueKg - edge,
    tongueTo: goal.toKg - now.tongueKg + edge,
    sideFrom: -goal.sideKg - now.sideKg - edge,
    sideTo: goal.sideKg - now.sideKg + edge,
    tailKg: tailRoomKg(levers, items),
  };
  const row = (need: number, worthOf: (bay: Bay) => number) => ({ need, worth: bays.map(worthOf) });
  const rows = [
    row(target.tongueFrom, ({ tongue }) => tongue),
    row(-target.tongueTo, ({ tongue }) => -tongue),
    row(target.sideFrom, ({ side }) => side),
    row(-target.sideTo, ({ side }) => -side),
    ...limited.map((full) => row(-full.roomKg, (bay) => (bay === full ? -1 : 0))),
  ];
  return {
    pieces,
    bays,
    ranges: used.map((placement) => bays.filter((bay) => isAdvisable(placement, bay))),
    limited,
    target,
    rows: rows.filter(({ need }) => need > -Infinity),
    calmPerKg: Math.abs(slopes.perTongueKg),
  };
}

/** The problem with like pieces merged into heaps that can be cut anywhere. */
export function inHeaps(problem: Problem): Problem {
  const grainKg = 0.01;
  const heaps = new Map<number, Piece>();
  for (const piece of problem.pieces) {
    const key = piece.range * problem.bays.length + piece.from.index;
    let heap = heaps.get(key);
    if (!heap)
      heaps.set(key, (heap = { ...piece, item: { ...piece.item, massKg: grainKg, qty: 0 } }));
    heap.item.qty += (piece.item.massKg * piece.item.qty) / grainKg;
  }
  return { ...problem, pieces: [...heaps.values()] };
}

export function shiftsOf(piece: Piece, bays: readonly Bay[], tailRoomKg: number): Shift[] {
  const { item, from } = piece;
  const shifts: Shift[] = [];
  for (const to of bays) {
    if (to === from) continue;
    const intoTail = entersTail(from, to);
    const mostKg = Math.min(to.limitKg + roundingKg, intoTail ? tailRoomKg : Infinity);
    for (let qty = item.qty; qty > 0; qty--) {
      const kg = qty * item.massKg;
      if (kg > mostKg) continue;
      shifts.push({
        piece,
        to,
        qty,
        kg,
        tongue: kg * (to.tongue - from.tongue),
        side: kg * (to.side - from.side),
        tailKg: intoTail ? kg : 0,
        calm: kg * (to.calm - from.calm),
      });
    }
  }
  return shifts;
}

/** What a set of shifts changes together. */
export type Sums = Pick<Shift, 'tongue' | 'side' | 'tailKg' | 'calm'>;

export const hits = (target: Target, tongue: number, side: number, tailKg: number): boolean =>
  tongue >= target.tongueFrom &&
  tongue <= target.tongueTo &&
  side >= target.sideFrom &&
  side <= target.sideTo &&
  tailKg <= target.tailKg;

/** Whether every bay ends within its limit. The moves are made together, so things may swap. */
export function fits({ limited }: Problem, shifts: readonly Shift[]): boolean {
  for (const bay of limited) {
    let gainedKg = 0;
    for (const { piece, to, kg } of shifts) {
      gainedKg += to === bay ? kg : piece.from === bay ? -kg : 0;
    }
    if (gainedKg > bay.roomKg) return false;
  }
  return true;
}
