import type { Bay, Piece, Problem } from './problem';

/**
 * A direction in the space of tongue load, side load and damping. Reaching the target means gaining
 * at least `need` along it, and no piece can gain more than its best move does. So k moves cannot be
 * enough unless the k largest gains add up to the need. A kilogram that enters the tail or a bay with
 * a limit pays a price, which is refunded for all the room there: the bound stays true, and tightens.
 */
export interface Bound {
  /** What a kilogram in each bay is worth, less its price. */
  worth: readonly number[];
  tailPrice: number;
  need: number;
  /** It also counts damping, so its need rises with that of the best plan so far. */
  calms: boolean;
  gainsOf: (pieces: readonly Piece[]) => Float64Array;
}

type Direction = readonly [tongue: number, side: number, calm?: 1];

const slack = 1e-9;

const axes: Direction[] = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

const diagonals = [0.1, 0.25, 0.5, 1, 2].flatMap((slope): Direction[] => [
  [1, slope],
  [1, -slope],
  [-1, slope],
  [-1, -slope],
]);

/** The outward normals of the bays' convex hull: the best plans share their load along its edges. */
function edgeNormals(bays: readonly Bay[]): Direction[] {
  const normals: Direction[] = [];
  for (const a of bays) {
    for (const b of bays) {
      const tongue = b.side - a.side;
      const side = a.tongue - b.tongue;
      if (tongue === 0 || side === 0) continue;
      const edge = tongue * a.tongue + side * a.side + slack;
      if (bays.every((bay) => tongue * bay.tongue + side * bay.side <= edge)) {
        normals.push([tongue, side]);
      }
    }
  }
  return normals;
}

function bestWorth(bays: readonly Bay[], worth: readonly number[], inTail: boolean): number {
  let best = -Infinity;
  for (const bay of bays) if (bay.inTail === inTail) best = Math.max(best, worth[bay.index] ?? 0);
  return best;
}

function boundOf(
  problem: Problem,
  worth: number[],
  tailPrice: number,
  need: number,
  calms = false,
) {
  const { tailKg } = problem.target;
  const body = problem.ranges.map((bays) => bestWorth(bays, worth, false));
  const tail = problem.ranges.map((bays) => bestWorth(bays, worth, true));
  function gainsOf(pieces: readonly Piece[]) {
    const gains = new Float64Array(pieces.length);
    let index = 0;
    for (const { item, from, range } of pieces) {
      const here = worth[from.index] ?? 0;
      const toBody = (body[range] ?? 0) - here;
      const inBody = toBody > 0 ? toBody : 0;
      const extra = (tail[range] ?? 0) - here - inBody - (from.inTail ? 0 : tailPrice);
      let gain = item.qty * inBody;
      if (extra > 0) {
        gain += extra * (from.inTail ? item.qty : Math.min(item.qty, (tailKg / item.massKg) | 0));
      }
      gains[index++] = item.massKg * gain;
    }
    return gains;
  }
  return { worth, tailPrice, need: need - tailPrice * tailKg - slack, calms, gainsOf };
}

const along = (weight: number, from: number, to: number) =>
  weight === 0 ? 0 : weight * (weight > 0 ? from : to);

/** The bounds along a direction: with no prices, and with those that level the best bays. */
function boundsAlong([tongue, side, calm]: Direction, problem: Problem): Bound[] {
  const { bays, limited, target } = problem;
  const plain = bays.map((bay) => tongue * bay.tongue + side * bay.side + (calm ? bay.calm : 0));
  const distance =
    along(tongue, target.tongueFrom, target.tongueTo) + along(side, target.sideFrom, target.sideTo);
  const bounds: Bound[] = [];
  const add = (worth: number[], need: number) => {
    const advantage = bestWorth(bays, worth, true) - bestWorth(bays, worth, false);
    bounds.push(boundOf(problem, worth, 0, need, !!calm));
    if (advantage > 0 && advantage < Infinity) {
      bounds.push(boundOf(problem, worth, advantage, need, !!calm));
    }
  };
  add(plain, distance);
  if (limited.length === 0) return bounds;

  const levels = [...new Set(plain)].sort((a, b) => b - a).slice(1, 4);
  let lastNeed = distance;
  for (const level of levels) {
    const worth = [...plain];
    let need = distance;
    for (const { index, roomKg } of limited) {
      const price = Math.max(0, (plain[index] ?? 0) - level);
      worth[index] = (plain[index] ?? 0) - price;
      need -= price * roomKg;
    }
    if (need !== lastNeed && (calm || need > 0)) add(worth, need);
    lastNeed = need;
  }
  return bounds;
}

/** Each bay that is over its limit must lose the excess. */
const reliefBounds = (problem: Problem): Bound[] =>
  problem.limited
    .filter(({ roomKg }) => roomKg < 0)
    .map((full) => {
      const worth = problem.bays.map((bay) => (bay === full ? -1 : 0));
      return boundOf(problem, worth, 0, -full.roomKg);
    });

/** How many moves a bound asks for, the last one counted in part; infinite if it cannot be met. */
function movesFor(bound: Bound, pieces: readonly Piece[]): number {
  const gains = bound.gainsOf(pieces).sort().reverse();
  let need = bound.need;
  let moves = 0;
  for (const gain of gains) {
    if (gain >= need) return moves + need / gain;
    need -= gain;
    moves++;
  }
  return Infinity;
}

const tightestKept = 4;

/** Bounds that hold the search to the target, and also catch it when it overshoots. */
export const guardsOf = (problem: Problem): Bound[] => [
  ...reliefBounds(problem),
  ...axes.flatMap((axis) => boundsAlong(axis, problem)),
];

/** The bounds worth searching with, tightest first, and the fewest moves that they allow. */
export function boundsFor(problem: Problem) {
  const { bays, ranges, target } = problem;
  const guards = guardsOf(problem);
  const inside = ranges.find((range) => range.length > 2 && range.length < bays.length) ?? bays;
  const slanted = [
    ...edgeNormals(inside),
    ...edgeNormals(bays.filter((bay) => !bay.inTail)),
    ...diagonals,
  ]
    .filter(([tongue, side]) => {
      const forward = along(tongue, target.tongueFrom, target.tongueTo);
      return forward + along(side, target.sideFrom, target.sideTo) > 0;
    })
    .flatMap((direction) => boundsAlong(direction, problem));
  const ranked = [...guards, ...slanted]
    .filter((bound) => bound.need > 0)
    .map((bound) => ({ bound, moves: movesFor(bound, problem.pieces) }))
    .sort((a, b) => b.moves - a.moves || 0)
    .slice(0, tightestKept);
  return {
    bounds: [...new Set([...ranked.map(({ bound }) => bound), ...guards])],
    fewest: Math.max(1, Math.ceil((ranked[0]?.moves ?? 0) - slack)),
  };
}

/** What the nose's band is charged with, as multiples of what a kilogram on the nose is worth. */
const noseCharges = [0, -0.4, -0.7, -1, -1.5, 1];

/** The bounds on the damping that `moves` can gain, tightest first, each with that most. */
export function calmBounds(problem: Problem, moves: number, sides: readonly number[] = [0]) {
  const { pieces, calmPerTongueKg: scale } = problem;
  return noseCharges
    .flatMap((nose) =>
      sides.flatMap((side) => boundsAlong([nose * scale, side * scale, 1], problem)),
    )
    .map((bound) => {
      const gains = bound.gainsOf(pieces).sort().subarray(-moves);
      return { bound, most: gains.reduce((sum, gain) => sum + gain, -bound.need) };
    })
    .sort((a, b) => a.most - b.most);
}

/** The most damping that any number of moves could gain, if items could be cut to fit. */
export function mostCalm(problem: Problem): number {
  const grainKg = 0.1;
  const heaps = new Map<number, Piece>();
  for (const piece of problem.pieces) {
    const key = piece.range * problem.bays.length + piece.from.index;
    let heap = heaps.get(key);
    if (!heap)
      heaps.set(key, (heap = { ...piece, item: { ...piece.item, massKg: grainKg, qty: 0 } }));
    heap.item.qty += (piece.item.massKg * piece.item.qty) / grainKg;
  }
  return calmBounds({ ...problem, pieces: [...heaps.values()] }, heaps.size)[0]?.most ?? 0;
}

/** At `start * (most + 1) + k`: the most that k of the pieces from `start` on can gain. */
export function reachTable(bound: Bound, pieces: readonly Piece[], most: number): Float64Array {
  const width = most + 1;
  const reach = new Float64Array((pieces.length + 1) * width);
  const gains = bound.gainsOf(pieces);
  for (let start = pieces.length - 1; start >= 0; start--) {
    const gain = gains[start] ?? 0;
    for (let cell = start * width + 1; cell < (start + 1) * width; cell++) {
      const without = reach[cell + width] ?? 0;
      const withIt = gain + (reach[cell + width - 1] ?? 0);
      reach[cell] = withIt > without ? withIt : without;
    }
  }
  return reach;
}
