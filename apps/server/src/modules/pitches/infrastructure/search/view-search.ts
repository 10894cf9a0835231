import {
  clusterInCell,
  clusterLevelFor,
  gridCellOf,
  pinOf,
  streetLevel,
  type GridCell,
} from '@caravan/rules';
import type { ClusterQuery, PitchMarkers, Position } from '@caravan/schema';
import { listRowAt } from '../list-columns';
import { Block, type Spot } from './block';
import { touches } from './boxes';
import type { RowSet } from './row-set';
import { sieveFor } from './sieve';
import type { TreeNode } from './tree';

/** Hands over the matching rows of each block in view, until `take` returns false. */
function siftView(
  root: TreeNode | undefined,
  query: ClusterQuery,
  take: (block: Block, rows: RowSet) => boolean,
): void {
  const sieve = sieveFor(query, query);
  const visit = (node: TreeNode | undefined): boolean => {
    if (!node || !touches(query, node.box)) return true;
    if (!(node instanceof Block)) return node.quarters.every(visit);
    const rows = node.matches(sieve);
    return !rows || take(node, rows);
  };
  visit(root);
}

/** Every match in the view, or nothing if there are more than `most`. */
export function listView(
  root: TreeNode | undefined,
  query: ClusterQuery,
  most: number,
): Spot[] | undefined {
  const found: Spot[] = [];
  siftView(root, query, (block, rows) => {
    for (let row = rows.next(0); row >= 0; row = rows.next(row + 1)) found.push({ block, row });
    return found.length <= most;
  });
  return found.length <= most ? found : undefined;
}

interface CellSum extends GridCell {
  count: number;
  sum: Position;
  first: Spot;
}

function sumCells(root: TreeNode | undefined, query: ClusterQuery, level: number): CellSum[] {
  const cells = new Map<number, CellSum>();
  const across = 2 ** level;
  const add = ({ x, y }: GridCell, count: number, sum: Position, block: Block, row: number) => {
    const cell = cells.get(x * across + y);
    if (!cell) return void cells.set(x * across + y, { x, y, count, sum, first: { block, row } });
    cell.count += count;
    cell.sum.lat += sum.lat;
    cell.sum.lon += sum.lon;
  };

  siftView(root, query, (block, rows) => {
    const count = rows.count();
    if (count === 0) return true;
    const first = gridCellOf({ lat: block.box.south, lon: block.box.west }, level);
    const last = gridCellOf({ lat: block.box.north, lon: block.box.east }, level);
    // The tree follows the grid, so in a wide view nearly every block lies within one cell.
    if (first.x === last.x && first.y === last.y) {
      add(first, count, block.positionSumOf(rows, count), block, rows.next(0));
      return true;
    }
    for (let row = rows.next(0); row >= 0; row = rows.next(row + 1)) {
      const position = block.positionAt(row);
      add(gridCellOf(position, level), 1, position, block, row);
    }
    return true;
  });
  return [...cells.values()];
}

export function markersIn(root: TreeNode | undefined, query: ClusterQuery): PitchMarkers {
  const level = clusterLevelFor(query);
  const inStreets = level >= streetLevel.level && listView(root, query, streetLevel.mostPins);
  const cells = inStreets ? [] : sumCells(root, query, level);
  const alone = inStreets || cells.filter(({ count }) => count === 1).map(({ first }) => first);
  const clusters = cells
    .filter(({ count }) => count > 1)
    .map(({ x, y, count, sum }) =>
      clusterInCell({ x, y, count, lat: sum.lat / count, lon: sum.lon / count }, level),
    );
  return {
    clusters,
    pitches: alone.map((spot) => pinOf(listRowAt(spot))),
    total: clusters.reduce((total, { count }) => total + count, alone.length),
  };
}
