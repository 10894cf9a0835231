import { gainsOf, reachTable, type Bound } from './bounds';
import { fits, hits, shiftsOf, type Piece, type Problem, type Shift, type Sums } from './problem';

/** The damping that a move must bring to be worth the trouble, and again if it shares an item out. */
const trouble = 1e-4;

const scoreOf = (shifts: readonly Shift[]): number =>
  shifts.reduce((sum, { calm, piece }, index) => {
    const shared = shifts.findIndex((shift) => shift.piece === piece) < index;
    return sum + calm - (shared ? 2 * trouble : trouble);
  }, 0);

/**
 * The pieces and their shifts, the most helpful along `lead` first: the first dive is greedy. The
 * shifts are ranked with `tailShare` of the tail's price, so a lower share fills the tail sooner.
 */
export function treeOf(problem: Problem, lead: Bound, mostPieces: number, tailShare = 0.5) {
  const gains = gainsOf(problem, lead, problem.pieces);
  const pieces = problem.pieces
    .map((piece, index) => ({ piece, gain: gains[index] ?? 0 }))
    .sort((a, b) => b.gain - a.gain)
    .slice(0, mostPieces)
    .map(({ piece }) => piece);
  const { worth, tailPrice } = lead;
  const help = ({ kg, to, piece, tailKg }: Shift) =>
    kg * ((worth[to.index] ?? 0) - (worth[piece.from.index] ?? 0)) - tailShare * tailPrice * tailKg;
  const known: Shift[][] = [];
  const sorted = (piece: Piece) =>
    shiftsOf(piece, problem.ranges[piece.range] ?? [], problem.target.tailKg).sort(
      (a, b) => help(b) - help(a),
    );
  const shiftsAt = (index: number) => (known[index] ??= sorted(pieces[index] as Piece));
  return { problem, pieces, known, shiftsAt };
}

export type Tree = ReturnType<typeof treeOf>;

/** Bounds with their tables, for up to `most` moves. */
export function tablesOf({ problem, pieces }: Tree, bounds: readonly Bound[], most: number) {
  const rows = bounds.map((bound) => ({
    worth: bound.worth,
    tailPrice: bound.tailPrice,
    need: bound.need,
    calms: bound.calms,
    reach: reachTable(gainsOf(problem, bound, pieces), most),
    /** What the first k shifts of the path have gained. */
    gained: new Float64Array(most + 1),
  }));
  return { width: most + 1, rows };
}

interface Effort {
  depth: number;
  /** Work is counted in shifts tried, not in time, so every device gives the same answer. */
  budget: number;
  /** A plan to beat. Without one, the search ends at the first that it finds. */
  best?: Shift[];
}

/** Branch and bound over the sets of at most `depth` moves that hit the target. */
export function branchAndBound(
  { problem, pieces, shiftsAt }: Tree,
  { width, rows }: ReturnType<typeof tablesOf>,
  { depth, budget, best }: Effort,
) {
  const { target } = problem;
  const path: Shift[] = [];
  const outcome = { best: best ?? null, left: budget };
  let toBeat = best ? scoreOf(best) + trouble / 100 : -Infinity;

  /** Whether the path, and then `shift`, can be finished with the pieces from `start` on. */
  function canReach(start: number, shift?: Shift): boolean {
    const level = path.length;
    const cell = start * width + depth - level - (shift ? 1 : 0);
    for (const row of rows) {
      let gained = row.gained[level] ?? 0;
      if (shift) {
        const gain = (row.worth[shift.to.index] ?? 0) - (row.worth[shift.piece.from.index] ?? 0);
        gained += shift.kg * gain - row.tailPrice * shift.tailKg - (row.calms ? trouble : 0);
        row.gained[level + 1] = gained;
      }
      if (gained + (row.reach[cell] ?? 0) < (row.calms ? row.need + toBeat : row.need))
        return false;
    }
    return true;
  }

  /** Goes on with the pieces from `start`, of which the first has only `spare` units left. */
  function extend(start: number, spare: number, sums: Sums) {
    const last = path[path.length - 1];
    const mayGoOn = path.length + 1 < depth;
    for (let index = start; index < pieces.length && canReach(index); index++) {
      for (const shift of shiftsAt(index)) {
        if (--outcome.left <= 0) return;
        // An item may be shared out between bays, which are then taken in order.
        const again = shift.piece === last?.piece;
        if (again && (shift.qty > spare || shift.to.index <= last.to.index)) continue;
        const tailKg = sums.tailKg + shift.tailKg;
        if (tailKg > target.tailKg) continue;
        const tongue = sums.tongue + shift.tongue;
        const side = sums.side + shift.side;
        const calm = sums.calm + shift.calm - (again ? 2 * trouble : trouble);

        if (calm > toBeat && hits(target, tongue, side, tailKg)) {
          const plan = [...path, shift];
          if (fits(problem, plan)) {
            outcome.best = plan;
            toBeat = calm + trouble / 100;
            if (!best) outcome.left = 0;
          }
        }
        const rest = (again ? spare : shift.piece.item.qty) - shift.qty;
        const next = rest > 0 ? index : index + 1;
        if (!mayGoOn || !canReach(next, shift)) continue;
        path.push(shift);
        extend(next, rest, { tongue, side, tailKg, calm });
        path.pop();
      }
    }
  }

  extend(0, 0, { tongue: 0, side: 0, tailKg: 0, calm: 0 });
  return outcome;
}
