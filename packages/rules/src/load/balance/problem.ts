import type { Placement } from '@caravan/schema';
import type { LoadFigures } from '../assess';
import { entersTail, isMovable, leverOf, leversOf, placementOf, roundingKg } from '../cargo';
import { suits, tailRoomKg, type Lever } from '../cargo';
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

export interface Problem {
  pieces: readonly Piece[];
  bays: readonly Bay[];
  ranges: readonly (readonly Bay[])[];
  /** The bays whose limit could bind. */
  limited: readonly Bay[];
  target: Target;
  calmPerTongueKg: number;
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
  return {
    pieces,
    bays,
    ranges: used.map((placement) => bays.filter((bay) => suits(placement, bay))),
    limited: bays.filter((bay) => bay.roomKg < Infinity),
    target: {
      tongueFrom: goal.fromKg - now.tongueKg - edge,
      tongueTo: goal.toKg - now.tongueKg + edge,
      sideFrom: -goal.sideKg - now.sideKg - edge,
      sideTo: goal.sideKg - now.sideKg + edge,
      tailKg: tailRoomKg(levers, items),
    },
    calmPerTongueKg: slopes.perTongueKg,
  };
}

export function shiftsOf(piece: Piece, { ranges, target }: Problem): Shift[] {
  const { item, from } = piece;
  const shifts: Shift[] = [];
  for (const to of ranges[piece.range] ?? []) {
    if (to === from) continue;
    const intoTail = entersTail(from, to);
    const mostKg = Math.min(to.limitKg + roundingKg, intoTail ? target.tailKg : Infinity);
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
