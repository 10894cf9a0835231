import type { Lever } from '../cargo';
import { boundsFor, reachTable, type Bound } from './bounds';
import { hits, shiftsOf, type Piece, type Shift, type Target } from './problem';

/** Work is counted in shifts tried, not in time, so every device gives the same answer. */
const work = { firstDepth: 40_000, leastPerDepth: 4_000, inAll: 100_000, afterSuccess: 1_500 };
const mostPieces = 200;
const mostMoves = 99;
/** Depths that one set of tables serves. */
const spareDepths = 2;
const polishRounds = 3;
/** Of two plans with as many moves, the one that keeps each item together is easier to follow. */
const sharingPenalty = 1e6;

export interface SearchResult {
  shifts: Shift[] | null;
  /** No fewer moves would do or, without shifts, no number of them. */
  proven: boolean;
}

/** Yaw inertia decides between plans of as many moves; between equals, the more even sides do. */
const costOf = (target: Target, inertia: number, side: number) =>
  inertia + 1e-6 * Math.abs(side - (target.sideFrom + target.sideTo) / 2);

type Sums = Pick<Shift, 'tongue' | 'side' | 'tailKg' | 'inertia'>;
type Tabled = Omit<Bound, 'gainOf'> & { reach: Float64Array };

/** Branch and bound over the sets of at most `depth` moves, keeping the one of least yaw inertia. */
function searchDepth(
  shiftsAt: (index: number) => readonly Shift[],
  count: number,
  bounds: readonly Tabled[],
  width: number,
  target: Target,
  depth: number,
  budget: number,
) {
  const path: Shift[] = [];
  const outcome = { best: null as Shift[] | null, cost: Infinity, left: budget };

  function canReach(cell: number, tongue: number, side: number, tailKg: number): boolean {
    for (const bound of bounds) {
      const gained = bound.tongue * tongue + bound.side * side - bound.tailPrice * tailKg;
      if (gained + (bound.reach[cell] ?? 0) < bound.need) return false;
    }
    return true;
  }

  /** Goes on with the pieces from `start`, of which the first has only `spare` units left. */
  function extend(start: number, spare: number, sums: Sums) {
    const moves = depth - path.length;
    const last = path[path.length - 1];
    for (let index = start; index < count && outcome.left > 0; index++) {
      if (!canReach(index * width + moves, sums.tongue, sums.side, sums.tailKg)) return;
      for (const shift of shiftsAt(index)) {
        if (--outcome.left <= 0) return;
        // An item may be shared out between zones, which are then taken in order.
        const again = shift.piece === last?.piece;
        if (again && (shift.qty > spare || shift.to.code <= last.to.code)) continue;
        const tailKg = sums.tailKg + shift.tailKg;
        if (tailKg > target.tailKg) continue;
        const tongue = sums.tongue + shift.tongue;
        const side = sums.side + shift.side;
        const inertia = sums.inertia + shift.inertia + (again ? sharingPenalty : 0);

        if (hits(target, tongue, side, tailKg)) {
          if (!outcome.best) outcome.left = work.afterSuccess;
          const cost = costOf(target, inertia, side);
          if (cost >= outcome.cost) continue;
          outcome.best = [...path, shift];
          outcome.cost = cost;
        } else if (moves > 1) {
          const rest = (again ? spare : shift.piece.item.qty) - shift.qty;
          const next = rest > 0 ? index : index + 1;
          if (!canReach(next * width + moves - 1, tongue, side, tailKg)) continue;
          path.push(shift);
          extend(next, rest, { tongue, side, tailKg, inertia });
          path.pop();
        }
      }
    }
  }

  extend(0, 0, { tongue: 0, side: 0, tailKg: 0, inertia: 0 });
  return outcome;
}

/** Swaps one move at a time for any other that still hits the target with less yaw inertia. */
function polish(plan: Shift[], others: readonly Shift[], target: Target): Shift[] {
  for (let round = 0, changed = true; changed && round < polishRounds; round++) {
    changed = false;
    for (const [position, current] of plan.entries()) {
      const rest = plan.filter((shift) => shift !== current);
      const sum = (key: 'tongue' | 'side' | 'tailKg') => rest.reduce((all, s) => all + s[key], 0);
      const [tongue, side, tailKg] = [sum('tongue'), sum('side'), sum('tailKg')];
      let best = current;
      for (const shift of others) {
        if (
          shift.inertia <= best.inertia &&
          costOf(target, shift.inertia, side + shift.side) <
            costOf(target, best.inertia, side + best.side) &&
          hits(target, tongue + shift.tongue, side + shift.side, tailKg + shift.tailKg) &&
          !rest.some(({ piece }) => piece === shift.piece)
        ) {
          best = shift;
        }
      }
      changed ||= best !== current;
      plan[position] = best;
    }
  }
  return plan;
}

/** The fewest moves that hit the target. */
export function fewestShifts(
  all: readonly Piece[],
  levers: readonly Lever[],
  target: Target,
): SearchResult {
  if (hits(target, 0, 0, 0)) return { shifts: [], proven: true };
  const { bounds, fewest } = boundsFor(all, levers, target);
  const [lead] = bounds;
  if (!lead || fewest > all.length) return { shifts: null, proven: true };

  // The most helpful pieces and shifts come first, so that the first dive is the greedy answer.
  const pieces = all
    .map((piece) => ({ piece, gain: lead.gainOf(piece) }))
    .sort((a, b) => b.gain - a.gain)
    .slice(0, mostPieces)
    .map(({ piece }) => piece);
  const help = (shift: Shift) =>
    lead.tongue * shift.tongue + lead.side * shift.side - (lead.tailPrice * shift.tailKg) / 2;
  const known: Shift[][] = [];
  const shiftsAt = (index: number) =>
    (known[index] ??= shiftsOf(pieces[index] as Piece, levers, target.tailKg).sort(
      (a, b) => help(b) - help(a),
    ));

  let ruledOutFewer = true;
  let left = work.inAll;
  let tabled: Tabled[] = [];
  let width = 0;
  const possible = all.reduce((sum, { item }) => sum + Math.min(item.qty, levers.length - 1), 0);
  const deepest = Math.min(possible, mostMoves);
  let depth = fewest;
  for (; depth <= deepest && left > 0; depth++) {
    if (depth >= width) {
      const most = depth + Math.max(spareDepths, 2 * (depth - fewest));
      tabled = bounds.map((bound) => ({ ...bound, reach: reachTable(bound, pieces, most) }));
      width = most + 1;
    }
    const budget = Math.max(work.leastPerDepth, Math.min(work.firstDepth, left / 2));
    const found = searchDepth(shiftsAt, pieces.length, tabled, width, target, depth, budget);
    if (found.best) {
      return { shifts: polish(found.best, known.flat(), target), proven: ruledOutFewer };
    }
    ruledOutFewer &&= found.left > 0 && pieces.length === all.length;
    left -= budget - found.left;
  }
  return { shifts: null, proven: ruledOutFewer && depth > possible };
}
