import type { Lever } from '../cargo';
import type { Piece, Target } from './problem';

/**
 * A direction in the plane of tongue load and side load. Reaching the target means gaining at least
 * `need` along it, and no piece can gain more than its best move does. So k moves cannot be enough
 * unless the k largest gains add up to the need. `tailPrice` is charged for each kilogram that
 * enters the tail and refunded for the whole allowance, which keeps the bound true and tightens it.
 */
export interface Bound {
  tongue: number;
  side: number;
  tailPrice: number;
  need: number;
  gainOf: (piece: Piece) => number;
}

type Direction = readonly [tongue: number, side: number];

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

/** The outward normals of the zones' convex hull: the best plans share their load along its edges. */
function edgeNormals(levers: readonly Lever[]): Direction[] {
  const normals: Direction[] = [];
  for (const a of levers) {
    for (const b of levers) {
      const tongue = b.side - a.side;
      const side = a.tongue - b.tongue;
      if (tongue === 0 || side === 0) continue;
      const edge = tongue * a.tongue + side * a.side + slack;
      if (levers.every((lever) => tongue * lever.tongue + side * lever.side <= edge)) {
        normals.push([tongue, side]);
      }
    }
  }
  return normals;
}

function boundsAlong([tongue, side]: Direction, levers: readonly Lever[], target: Target): Bound[] {
  const worth = (lever: Lever) => tongue * lever.tongue + side * lever.side;
  let bestBody = -Infinity;
  let bestTail = -Infinity;
  for (const lever of levers) {
    if (lever.inTail) bestTail = Math.max(bestTail, worth(lever));
    else bestBody = Math.max(bestBody, worth(lever));
  }
  const best = Math.max(bestBody, bestTail);
  const distance =
    tongue * (tongue > 0 ? target.tongueFrom : target.tongueTo) +
    side * (side > 0 ? target.sideFrom : target.sideTo);

  const priced = (tailPrice: number): Bound => ({
    tongue,
    side,
    tailPrice,
    need: distance - tailPrice * target.tailKg - slack,
    gainOf({ item: { massKg, qty }, from }) {
      const here = worth(from);
      if (from.inTail) return massKg * qty * (best - here);
      const inBody = Math.max(0, bestBody - here);
      const tailExtra = Math.max(0, bestTail - tailPrice - here - inBody);
      const fitInTail = Math.min(qty, Math.floor(target.tailKg / massKg));
      return massKg * (qty * inBody + fitInTail * tailExtra);
    },
  });
  const tailAdvantage = bestTail - bestBody;
  return tailAdvantage > 0 && tailAdvantage < Infinity
    ? [priced(tailAdvantage), priced(0)]
    : [priced(0)];
}

/** How many moves a bound asks for, the last one counted in part; infinite if it cannot be met. */
function movesFor(bound: Bound, pieces: readonly Piece[]): number {
  if (bound.need <= 0) return 0;
  const gains = new Float64Array(pieces.map(bound.gainOf)).sort().reverse();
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

/** The bounds worth searching with, tightest first, and the fewest moves that they allow. */
export function boundsFor(pieces: readonly Piece[], levers: readonly Lever[], target: Target) {
  const along = (direction: Direction) => boundsAlong(direction, levers, target);
  const onAxes = axes.flatMap(along);
  const slanted = [
    ...edgeNormals(levers),
    ...edgeNormals(levers.filter((lever) => !lever.inTail)),
    ...diagonals,
  ].flatMap(along);
  const ranked = [...onAxes, ...slanted]
    .filter((bound) => bound.need > 0)
    .map((bound) => ({ bound, moves: movesFor(bound, pieces) }))
    .sort((a, b) => b.moves - a.moves || 0)
    .slice(0, tightestKept);
  return {
    // The axes also catch a search that overshoots.
    bounds: [...new Set([...ranked.map(({ bound }) => bound), ...onAxes])],
    fewest: Math.max(1, Math.ceil((ranked[0]?.moves ?? 0) - slack)),
  };
}

/** At `start * (most + 1) + k`: the most that k of the pieces from `start` on can gain. */
export function reachTable(bound: Bound, pieces: readonly Piece[], most: number): Float64Array {
  const width = most + 1;
  const reach = new Float64Array((pieces.length + 1) * width);
  const gains = pieces.map(bound.gainOf);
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
