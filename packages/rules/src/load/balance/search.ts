import { massOf } from '../cargo';
import { guardsOf, plainBounds, tightBounds, type Ranked } from './bounds';
import { branchAndBound, tablesOf, treeOf, type Tree } from './branch';
import { greedyShifts } from './greedy';
import { repairedShifts } from './repair';
import { fits, hits, inHeaps, type Piece, type Problem, type Shift } from './problem';

/** In shifts tried. Most packings are solved at a `glance`, before tight bounds would pay. */
const work = { glance: 600, leastPerDepth: 2_000, inAll: 16_000, calming: 1_500, lastTry: 100_000 };
const rounds = { fewest: 30, calming: 4, heaps: 12, calmHeaps: 6 };
const mostPieces = 200;
const mostMoves = 99;
/** Depths that one set of tables serves. */
const spareDepths = 2;
const polishRounds = 3;
const tightestKept = 4;
const slack = 1e-9;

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

const tightest = (ranked: readonly Ranked[], count = tightestKept) =>
  ranked.slice(0, count).map(({ bound }) => bound);

const isSolved = (problem: Problem) => hits(problem.target, 0, 0, 0) && fits(problem, []);

/** Of the plans with as many moves as this one, the best damped that a short search finds. */
function calmed(tree: Tree, tables: ReturnType<typeof tablesOf>, best: Shift[]): Shift[] {
  const { problem } = tree;
  const depth = best.length;
  const bounds = depth > 1 ? tightest(tightBounds(problem, rounds.calming, depth), 1) : [];
  const rows = [...tablesOf(tree, bounds, tables.width - 1).rows, ...tables.rows];
  const found = branchAndBound(tree, { ...tables, rows }, { depth, budget: work.calming, best });
  return polish(problem, found.best ?? best, tree.known.flat());
}

/**
 * Searches one depth after another, from `fewest` or what the bounds ask for, up to `deepest`.
 * `fewest` comes back as the least number of moves that is not ruled out.
 */
function deepen(problem: Problem, ranked: Ranked[], fewest: number, deepest: number, left: number) {
  const [lead] = ranked;
  fewest = Math.max(fewest, Math.ceil((lead?.tightness ?? 0) - slack));
  if (!lead || fewest > deepest) return { shifts: null, fewest };
  const tree = treeOf(problem, lead.bound, mostPieces);
  const bounds = tightest(ranked, Infinity);
  let tables = tablesOf(tree, [], 0);
  for (let depth = fewest; depth <= deepest && left > 0; depth++) {
    if (depth >= tables.width) tables = tablesOf(tree, bounds, depth + spareDepths);
    const budget = Math.min(left, Math.max(work.leastPerDepth, left / 3));
    const found = branchAndBound(tree, tables, { depth, budget });
    if (found.best) return { shifts: calmed(tree, tables, found.best), fewest };
    const complete = found.left > 0 && tree.pieces.length === problem.pieces.length;
    if (complete) fewest = depth + 1;
    if (!complete && budget > work.leastPerDepth) {
      const sparing = treeOf(problem, lead.bound, mostPieces, 1);
      const other =
        branchAndBound(sparing, tables, { depth, budget: work.leastPerDepth }).best ??
        repairedShifts(tree, depth, 2 * budget);
      if (other) return { shifts: calmed(tree, tables, other), fewest };
    }
    left -= budget - found.left + tree.pieces.length;
  }
  return { shifts: null, fewest };
}

/** The fewest moves that hit the target. `care` is the share of the usual work to spend. */
export function fewestShifts(problem: Problem, care = 1): SearchResult {
  if (isSolved(problem)) return { shifts: [], proven: true };
  const possible = problem.pieces.reduce(
    (sum, { item, range }) => sum + Math.min(item.qty, problem.ranges[range]?.length ?? 0),
    0,
  );
  const plain = plainBounds(problem);
  const glance = deepen(problem, plain, 1, Math.min(possible, 1 + spareDepths), work.glance);
  if (glance.shifts?.length === glance.fewest) return { shifts: glance.shifts, proven: true };
  if (glance.fewest > possible) return { shifts: null, proven: true };

  const ranked = [...tightBounds(problem, rounds.fewest).slice(0, tightestKept), ...plain];
  if (ranked[0]?.tightness === Infinity) return { shifts: null, proven: true };
  const known = glance.shifts ?? greedyShifts(problem);
  const deepest = Math.min(known?.length ?? possible, mostMoves);
  const found = deepen(problem, ranked, glance.fewest, deepest, care * work.inAll);
  const lastTry = () => {
    const [lead] = tightest(ranked);
    if (!lead || care < 1 || found.fewest > deepest) return null;
    const size = Math.ceil(1.15 * found.fewest);
    return repairedShifts(treeOf(problem, lead, mostPieces), size, work.lastTry);
  };
  const shifts = found.shifts ?? known ?? lastTry();
  return { shifts, proven: found.fewest >= (shifts?.length ?? possible + 1) };
}

/** Any plan that hits the target, in time for a live screen however many the pieces. */
export function someShifts(problem: Problem, care = 1): SearchResult {
  if (isSolved(problem)) return { shifts: [], proven: true };
  const shifts = greedyShifts(problem);
  if (shifts) return { shifts, proven: false };
  const hopeless = tightBounds(inHeaps(problem), rounds.heaps)[0]?.tightness === Infinity;
  return hopeless ? { shifts: null, proven: true } : fewestShifts(problem, care);
}

/** The most damping that any number of moves could gain, if items could be cut to fit. */
export function mostCalm(problem: Problem): number {
  const heaps = inHeaps(problem);
  return -(tightBounds(heaps, rounds.calmHeaps, heaps.pieces.length)[0]?.tightness ?? 0);
}

export interface Thoroughness {
  pieces: number;
  rounds: number;
  budget: number;
}

/** The best damped plan of up to `depth` moves, starting from one that hits the target. */
export function calmestShifts(
  whole: Problem,
  known: Shift[],
  depth: number,
  effort: Thoroughness,
): Shift[] {
  // Only what is heavy or far from the axle can matter.
  const weightOf = ({ item, from }: Piece) => massOf(item) * (1 + from.inertia);
  const weighty = whole.pieces
    .map((piece) => ({ piece, weight: weightOf(piece) }))
    .sort((a, b) => b.weight - a.weight);
  const problem = {
    ...whole,
    pieces: weighty.slice(0, 2 * effort.pieces).map(({ piece }) => piece),
  };
  const calm = tightest(tightBounds(problem, effort.rounds, depth));
  const [lead] = calm;
  if (!lead) return known;
  const tree = treeOf(problem, lead, effort.pieces);
  const tables = tablesOf(tree, [...calm, ...guardsOf(problem)], depth);
  const { best } = branchAndBound(tree, tables, { depth, budget: effort.budget, best: known });
  return polish(problem, [...(best ?? known)], tree.known.flat());
}
