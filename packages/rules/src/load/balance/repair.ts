import type { Tree } from './branch';
import type { Piece, Shift } from './problem';

/** Pieces beyond the plan's own that may take a place in it. */
const reserves = 12;

/**
 * Looks for a plan of exactly `size` moves where branching gives up. It starts from the most helpful
 * moves and keeps replacing one by whatever leaves the least unmet. When nothing helps, the rows that
 * are still unmet weigh more.
 */
export function repairedShifts({ problem, pieces, shiftsAt }: Tree, size: number, budget: number) {
  const { rows, target } = problem;
  const options = pieces.slice(0, size + reserves).map((_, index) =>
    shiftsAt(index).map((shift) => ({
      shift,
      gains: [
        ...rows.map(
          ({ worth }) =>
            shift.kg * ((worth[shift.to.index] ?? 0) - (worth[shift.piece.from.index] ?? 0)),
        ),
        -shift.tailKg,
      ],
    })),
  );
  const plan = options.flatMap((own) => own.slice(0, 1)).slice(0, size);
  const lacks = [...rows.map(({ need }) => need), -target.tailKg];
  const weights = lacks.map(() => 1);
  const count = (gains: readonly number[], sign: number) =>
    gains.forEach((gain, row) => (lacks[row] = (lacks[row] as number) - sign * gain));
  for (const { gains } of plan) count(gains, 1);

  function unmetWith(gains: readonly number[], most: number): number {
    let unmet = 0;
    for (let row = 0; row < lacks.length && unmet < most; row++) {
      const lack = (lacks[row] as number) - (gains[row] as number);
      if (lack > 0) unmet += (weights[row] as number) * lack * (1 + lack / 16);
    }
    return unmet;
  }

  while (budget > 0 && plan.length > 0) {
    let changed = false;
    for (const [position, current] of plan.entries()) {
      count(current.gains, -1);
      const others = new Map<Piece | undefined, Shift[]>();
      for (const { shift } of plan) {
        if (shift !== current.shift)
          others.set(shift.piece, [...(others.get(shift.piece) ?? []), shift]);
      }
      let [best, least] = [current, unmetWith(current.gains, Infinity)];
      for (const own of options) {
        budget -= own.length;
        const alike = others.get(own[0]?.shift.piece);
        for (const option of own) {
          if (alike && !isFree(option.shift, alike)) continue;
          const unmet = unmetWith(option.gains, least);
          if (unmet < least) [best, least] = [option, unmet];
        }
      }
      changed ||= best !== current;
      plan[position] = best;
      count(best.gains, 1);
      if (least === 0) return plan.map(({ shift }) => shift);
    }
    if (changed) continue;
    lacks.forEach((lack, row) => (weights[row] = (weights[row] as number) * (lack > 0 ? 2.5 : 1)));
    budget--;
  }
  return null;
}

/** Whether an item's other moves leave enough of it, and take none of it to the same bay. */
function isFree({ piece, to, qty }: Shift, others: readonly Shift[]): boolean {
  let spare = piece.item.qty - qty;
  for (const other of others) spare -= other.to === to ? Infinity : other.qty;
  return spare >= 0;
}
