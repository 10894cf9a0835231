import { boundsFor, calmBounds, guardsOf } from './bounds';
import { branchAndBound, tablesOf, treeOf } from './branch';
import { fits, hits, type Problem, type Shift } from './problem';

const work = { firstDepth: 40_000, leastPerDepth: 4_000, inAll: 100_000, calming: 2_000 };
const mostPieces = 200;
const mostMoves = 99;
/** Depths that one set of tables serves. */
const spareDepths = 2;
const polishRounds = 3;
const tightestKept = 3;

export interface SearchResult {
  shifts: Shift[] | null;
  /** No fewer moves would do or, without shifts, no number of them. */
  proven: boolean;
}

/** Swaps one move at a time for any other that damps better or, between equals, evens the sides. */
function polish(problem: Problem, plan: Shift[], others: readonly Shift[]): Shift[] {
  const { target } = problem;
  const evenAt = (target.sideFrom + target.sideTo) / 2;
  for (let round = 0, changed = true; changed && round < polishRounds; round++) {
    changed = false;
    for (const [position, current] of plan.entries()) {
      const rest = plan.filter((shift) => shift !== current);
      const sum = (key: 'tongue' | 'side' | 'tailKg') => rest.reduce((all, s) => all + s[key], 0);
      const [tongue, side, tailKg] = [sum('tongue'), sum('side'), sum('tailKg')];
      const tilt = (shift: Shift) => Math.abs(side + shift.side - evenAt);
      let best = current;
      for (const shift of others) {
        if (
          shift.calm >= best.calm &&
          (shift.calm > best.calm || tilt(shift) < tilt(best)) &&
          hits(target, tongue + shift.tongue, side + shift.side, tailKg + shift.tailKg) &&
          !rest.some(({ piece }) => piece === shift.piece) &&
          fits(problem, [...rest, shift])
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

/** The fewest moves that hit the target and, of those, the best damped that a short search finds. */
export function fewestShifts(problem: Problem): SearchResult {
  const all = problem.pieces;
  if (hits(problem.target, 0, 0, 0) && fits(problem, [])) return { shifts: [], proven: true };
  const { bounds, fewest } = boundsFor(problem);
  const [lead] = bounds;
  if (!lead || fewest > all.length) return { shifts: null, proven: true };

  const tree = treeOf(problem, lead, mostPieces);
  const possible = all.reduce(
    (sum, { item, range }) => sum + Math.min(item.qty, problem.ranges[range]?.length ?? 0),
    0,
  );
  let tables = tablesOf(tree, [], 0);
  let ruledOutFewer = true;
  let left = work.inAll;
  let depth = fewest;
  for (; depth <= Math.min(possible, mostMoves) && left > 0; depth++) {
    if (depth >= tables.width) {
      tables = tablesOf(tree, bounds, depth + Math.max(spareDepths, 2 * (depth - fewest)));
    }
    const budget = Math.max(work.leastPerDepth, Math.min(work.firstDepth, left / 2));
    const found = branchAndBound(tree, tables, { depth, budget });
    if (found.best) {
      const calm = calmBounds(problem, depth).slice(0, 1);
      const { rows } = tablesOf(
        tree,
        calm.map(({ bound }) => bound),
        tables.width - 1,
      );
      const calmest = branchAndBound(
        tree,
        { ...tables, rows: [...rows, ...tables.rows] },
        { depth: found.best.length, budget: work.calming, best: found.best },
      );
      const shifts = polish(problem, calmest.best ?? found.best, tree.known.flat());
      return { shifts, proven: ruledOutFewer };
    }
    ruledOutFewer &&= found.left > 0 && tree.pieces.length === all.length;
    left -= budget - found.left;
  }
  return { shifts: null, proven: ruledOutFewer && depth > possible };
}

export interface Thoroughness {
  pieces: number;
  budget: number;
  /** What the side limit is charged with, as in `calmBounds`. */
  sides: readonly number[];
}

/** The best damped plan of up to `depth` moves, starting from one that hits the target. */
export function calmestShifts(
  problem: Problem,
  known: Shift[],
  depth: number,
  { pieces, budget, sides }: Thoroughness,
): Shift[] {
  const calm = calmBounds(problem, depth, sides).map(({ bound }) => bound);
  const [lead] = calm;
  if (!lead) return known;
  const tree = treeOf(problem, lead, pieces);
  const tables = tablesOf(tree, [...calm.slice(0, tightestKept), ...guardsOf(problem)], depth);
  const { best } = branchAndBound(tree, tables, { depth, budget, best: known });
  return polish(problem, [...(best ?? known)], tree.known.flat());
}
