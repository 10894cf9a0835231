import { entersTail } from '../cargo';
import type { Cargo, Lever } from '../cargo';

/** The changes of tongue load and side load that would do, and the mass that may enter the tail. */
export interface Target {
  tongueFrom: number;
  tongueTo: number;
  sideFrom: number;
  sideTo: number;
  tailKg: number;
}

/** An item that may move. */
export interface Piece {
  item: Cargo;
  from: Lever;
}

/** One way to move a piece, and what it changes. */
export interface Shift {
  piece: Piece;
  to: Lever;
  qty: number;
  tongue: number;
  side: number;
  tailKg: number;
  inertia: number;
}

export function shiftsOf(piece: Piece, levers: readonly Lever[], tailRoomKg: number): Shift[] {
  const { item, from } = piece;
  const shifts: Shift[] = [];
  for (const to of levers) {
    if (to === from) continue;
    const intoTail = entersTail(from, to);
    for (let qty = item.qty; qty > 0; qty--) {
      const kg = qty * item.massKg;
      if (intoTail && kg > tailRoomKg) continue;
      shifts.push({
        piece,
        to,
        qty,
        tongue: kg * (to.tongue - from.tongue),
        side: kg * (to.side - from.side),
        tailKg: intoTail ? kg : 0,
        inertia: kg * (to.inertia - from.inertia),
      });
    }
  }
  return shifts;
}

export const hits = (target: Target, tongue: number, side: number, tailKg: number): boolean =>
  tongue >= target.tongueFrom &&
  tongue <= target.tongueTo &&
  side >= target.sideFrom &&
  side <= target.sideTo &&
  tailKg <= target.tailKg;
