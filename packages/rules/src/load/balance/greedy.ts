import { massOf } from '../cargo';
import { shiftsOf, type Problem, type Shift } from './problem';

/** Each pass takes the moves whose every kilogram closes at least this much of the gap. */
const passes = [1, 0.7, 0.5, 0.35, 0.2, 0.1, 0.01];
/** Aiming a little inside every limit keeps the last steps from shrinking without end. */
const marginKg = 0.5;

/** A plan that hits the target, found in a few passes over the pieces. It need not be the shortest. */
export function greedyShifts(problem: Problem): Shift[] | null {
  const { rows, bays, ranges } = problem;
  const lacks = rows.map(({ need }) => need);
  let tailRoomKg = problem.target.tailKg;
  const gainOf = (row: number, { kg, to, piece }: Shift) => {
    const { worth } = rows[row] as (typeof rows)[number];
    return kg * ((worth[to.index] as number) - (worth[piece.from.index] as number));
  };

  function gapAfter(shift?: Shift): number {
    let squares = 0;
    for (let row = 0; row < lacks.length; row++) {
      const lack = (lacks[row] as number) + marginKg - (shift ? gainOf(row, shift) : 0);
      if (lack > 0) squares += lack * lack;
    }
    return Math.sqrt(squares);
  }

  /** How much of the gap a kilogram in each bay closes, and the most in each range of bays. */
  function slopes() {
    const gap = gapAfter();
    const pull = bays.map(() => 0);
    rows.forEach(({ worth }, row) => {
      const weight = ((lacks[row] as number) + marginKg) / gap;
      if (weight > 0)
        worth.forEach((each, bay) => (pull[bay] = (pull[bay] as number) + weight * each));
    });
    const best = ranges.map((range) => {
      let most = -Infinity;
      for (const { index } of range) most = Math.max(most, pull[index] as number);
      return most;
    });
    return { gap, pull, best };
  }

  const plan: Shift[] = [];
  const waiting = new Set([...problem.pieces].sort((a, b) => massOf(b.item) - massOf(a.item)));
  let now = slopes();
  for (const least of passes) {
    for (const piece of waiting) {
      const here = now.pull[piece.from.index] as number;
      if ((now.best[piece.range] as number) - here < least) continue;
      const steep = (ranges[piece.range] ?? []).filter(
        ({ index }) => (now.pull[index] as number) - here >= least,
      );
      let chosen: Shift | undefined;
      let gap = now.gap - (least / 2) * Math.min(now.gap, massOf(piece.item));
      for (const shift of shiftsOf(piece, steep, tailRoomKg)) {
        const after = gapAfter(shift);
        if (after < gap) [chosen, gap] = [shift, after];
      }
      if (!chosen) continue;
      plan.push(chosen);
      waiting.delete(piece);
      tailRoomKg -= chosen.tailKg;
      for (let row = 0; row < lacks.length; row++)
        lacks[row] = (lacks[row] as number) - gainOf(row, chosen);
      if (lacks.every((lack) => lack <= 0)) return plan;
      now = slopes();
    }
  }
  return null;
}
