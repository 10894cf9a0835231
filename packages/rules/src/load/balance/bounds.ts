import type { Piece, Problem, Row } from './problem';

/**
 * A weighted sum of the problem's rows. A plan must gain at least `need` in it, and no piece can gain
 * more than its best move does. So k moves cannot be enough unless the k largest gains add up to the
 * need. Any weights give a true bound; good ones give a tight one.
 */
export interface Bound extends Row {
  /** The weight of the tail allowance: what a kilogram pays to enter the tail. */
  tailPrice: number;
  /** It also counts damping, so its need rises with that of the best plan so far. */
  calms: boolean;
}

const slack = 1e-9;

/** Each row alone. These also catch a search that overshoots. */
export const guardsOf = ({ rows }: Problem): Bound[] =>
  rows.map(({ worth, need }) => ({ worth, need: need - slack, tailPrice: 0, calms: false }));

/** For each range of bays, the one that is worth most, in the tail or outside it. */
function bestBays({ ranges }: Problem, worth: readonly number[], inTail: boolean) {
  return ranges.map((bays) => {
    const best = { index: 0, worth: -Infinity };
    for (const bay of bays) {
      const own = worth[bay.index] ?? 0;
      if (bay.inTail !== inTail || own <= best.worth) continue;
      best.index = bay.index;
      best.worth = own;
    }
    return best;
  });
}

/** What the moves of some pieces bring to each bay, and into the tail. */
interface Flow {
  shareOf: (piece: number) => number;
  bayKg: number[];
  tailKg: number;
}

/** The most that each piece can gain. With `flow`, also adds up the moves that gain it. */
export function gainsOf(problem: Problem, bound: Bound, pieces: readonly Piece[], flow?: Flow) {
  const { worth, tailPrice } = bound;
  const roomKg = problem.target.tailKg;
  const [bodies, tails] = [bestBays(problem, worth, false), bestBays(problem, worth, true)];
  const gains = new Float64Array(pieces.length);
  for (let index = 0; index < pieces.length; index++) {
    const share = flow ? flow.shareOf(index) : 1;
    if (share === 0) continue;
    const { item, from, range } = pieces[index] as Piece;
    const body = bodies[range] as (typeof bodies)[number];
    const tail = tails[range] as typeof body;
    const here = worth[from.index] as number;
    const inBody = body.worth > here ? body.worth - here : 0;
    const inTail = tail.worth - here - (from.inTail ? 0 : tailPrice);
    const allKg = item.qty * item.massKg;
    let tailKg = inTail > inBody ? allKg : 0;
    if (tailKg > roomKg && !from.inTail) tailKg = item.massKg * Math.floor(roomKg / item.massKg);
    gains[index] = (allKg - tailKg) * inBody + (tailKg && tailKg * inTail);
    if (!flow) continue;
    const bodyKg = inBody > 0 ? allKg - tailKg : 0;
    const add = (bay: number, kg: number) =>
      (flow.bayKg[bay] = (flow.bayKg[bay] ?? 0) + share * kg);
    add(body.index, bodyKg);
    add(tail.index, tailKg);
    add(from.index, -bodyKg - tailKg);
    if (!from.inTail) flow.tailKg += share * tailKg;
  }
  return gains;
}

/** How many of these falling gains meet a need, the last one counted in part. */
function movesFor(falling: Float64Array, need: number): number {
  if (need <= 0) return 0;
  let moves = 0;
  for (const gain of falling) {
    if (gain >= need) return moves + need / gain;
    need -= gain;
    moves++;
  }
  return Infinity;
}

export interface Ranked {
  bound: Bound;
  /** The moves that the bound asks for or, if it counts damping, the most to be had, negated. */
  tightness: number;
}

const byTightness = (a: Ranked, b: Ranked) => b.tightness - a.tightness || 0;

/** The guards, the one that asks for the most moves first. */
export const plainBounds = (problem: Problem): Ranked[] =>
  guardsOf(problem)
    .map((bound) => {
      if (bound.need <= 0) return { bound, tightness: 0 };
      const falling = gainsOf(problem, bound, problem.pieces).sort().reverse();
      return { bound, tightness: movesFor(falling, bound.need) };
    })
    .sort(byTightness);

/** `weights` has one for each row, and then the tail's. */
function blend({ rows, bays, target }: Problem, weights: readonly number[], calms: boolean): Bound {
  const tailPrice = weights[rows.length] ?? 0;
  const worth = bays.map((bay) => (calms ? bay.calm : 0));
  let need = -tailPrice * target.tailKg - slack;
  rows.forEach((row, index) => {
    const weight = weights[index];
    if (!weight) return;
    need += weight * row.need;
    row.worth.forEach((each, bay) => (worth[bay] = (worth[bay] ?? 0) + weight * each));
  });
  return { worth, need, tailPrice, calms };
}

/**
 * Tight bounds, the tightest first, by subgradient ascent: the best moves under the weights so far
 * break some rows and have room in others, and the weights shift towards the broken ones. With
 * `calmMoves`, the bounds are on the damping that so many moves can gain.
 */
export function tightBounds(problem: Problem, rounds: number, calmMoves?: number): Ranked[] {
  const { rows, pieces, target } = problem;
  const calms = calmMoves !== undefined;
  const lacking = Math.hypot(...rows.map(({ need }) => Math.max(0, need)));
  let weights = [...rows.map(({ need }) => (calms ? 0 : Math.max(0, need) / lacking)), 0];
  let step = calms ? problem.calmPerKg / 2 : 0.4;
  const ranked: Ranked[] = [];

  for (let round = 0; round < rounds; round++, step *= 0.03 ** (1 / rounds)) {
    const bound = blend(problem, weights, calms);
    const gains = gainsOf(problem, bound, pieces);
    const falling = gains.slice().sort().reverse();
    const moves = calms ? Math.min(calmMoves, pieces.length) : movesFor(falling, bound.need);
    const whole = falling.subarray(0, Math.floor(moves));
    const tightness = calms ? whole.reduce((rest, gain) => rest - gain, bound.need) : moves;
    ranked.push({ bound, tightness });
    if (moves === Infinity) break;

    // Pieces that gain as much as the last one taken share what is left of the moves.
    const least = falling[Math.ceil(moves) - 1] ?? Infinity;
    const first = falling.indexOf(least);
    const tied = (moves - first) / (falling.lastIndexOf(least) + 1 - first);
    const shareOf = (piece: number) =>
      (gains[piece] ?? 0) > least ? 1 : gains[piece] === least ? tied : 0;
    const flow: Flow = { shareOf, bayKg: [], tailKg: 0 };
    gainsOf(problem, bound, pieces, flow);
    const lacks = [
      ...rows.map(({ worth, need }) =>
        flow.bayKg.reduce((rest, kg, bay) => rest - kg * (worth[bay] ?? 0), need),
      ),
      flow.tailKg - target.tailKg,
    ].map((lack, index) => (lack < 0 && !weights[index] ? 0 : lack));
    const size = Math.hypot(...lacks);
    if (size < slack) break;
    weights = weights.map((weight, index) =>
      Math.max(0, weight + (step * (lacks[index] ?? 0)) / size),
    );
  }
  return ranked.sort(byTightness);
}

/** At `start * (most + 1) + k`: the most that k of the pieces from `start` on can gain. */
export function reachTable(gains: Float64Array, most: number): Float64Array {
  const width = most + 1;
  const reach = new Float64Array((gains.length + 1) * width);
  for (let start = gains.length - 1; start >= 0; start--) {
    const gain = gains[start] ?? 0;
    for (let cell = start * width + 1; cell < (start + 1) * width; cell++) {
      const without = reach[cell + width] ?? 0;
      const withIt = gain + (reach[cell + width - 1] ?? 0);
      reach[cell] = withIt > without ? withIt : without;
    }
  }
  return reach;
}
