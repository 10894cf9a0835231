import { setImmediate } from 'node:timers/promises';
import { gridCellOf, type Bounds } from '@caravan/rules';
import { Block, type Entry } from './block';
import { boxAround } from './boxes';

interface Branch {
  box: Bounds;
  bestRank: number;
  quarters: (TreeNode | undefined)[];
}
export type TreeNode = Block | Branch;

const blockSize = 1024;
/** Cells of about a kilometre. One with more pitches than `blockSize` is still one block. */
const deepestLevel = 15;
const nowhere = -1;

/** A pitch that arrives in a cell of the deepest level or, without an entry, leaves it. */
interface Move {
  serial: number;
  cell: number;
  entry: Entry | undefined;
}

function arrivalOf(entry: Entry): Move {
  const { x, y } = gridCellOf(entry, deepestLevel);
  return { serial: entry.serial, cell: (x << deepestLevel) | y, entry };
}

function quarterOf(cell: number, level: number): number {
  const shift = deepestLevel - 1 - level;
  return ((cell >> (shift + deepestLevel)) & 1) * 2 + ((cell >> shift) & 1);
}

async function branchAfter(
  moves: Move[],
  before: Branch['quarters'],
  level: number,
): Promise<Branch | undefined> {
  const shares: Move[][] = [[], [], [], []];
  for (const move of moves) shares[quarterOf(move.cell, level)]?.push(move);
  const quarters = [];
  for (const [nth, share] of shares.entries())
    quarters.push(await nodeAfter(share, before[nth], level + 1));
  const filled = quarters.filter((node) => !!node);
  if (filled.length === 0) return undefined;
  return {
    box: boxAround(filled.map(({ box }) => box)),
    bestRank: Math.max(...filled.map(({ bestRank }) => bestRank)),
    quarters,
  };
}

async function nodeAfter(
  moves: Move[],
  node: TreeNode | undefined,
  level: number,
): Promise<TreeNode | undefined> {
  if (moves.length === 0) return node;
  if (node && !(node instanceof Block)) return branchAfter(moves, node.quarters, level);

  // An import may touch thousands of blocks, and other requests must not wait for them all.
  await setImmediate();
  const moved = new Set(moves.map(({ serial }) => serial));
  const entries = node?.entries().filter(({ serial }) => !moved.has(serial)) ?? [];
  for (const { entry } of moves) if (entry) entries.push(entry);
  if (entries.length > blockSize && level < deepestLevel)
    return branchAfter(entries.map(arrivalOf), [], level);
  return entries.length > 0 ? new Block(entries) : undefined;
}

/** The listed pitches, as a quadtree on the grid of the clusters. A change makes a new root. */
export class PitchTree {
  root: TreeNode | undefined;
  private cellBySerial = new Int32Array(0);

  /** Takes out the pitches with these serials, and puts in those of them that are listed now. */
  async replace(serials: readonly number[], listed: readonly Entry[]): Promise<void> {
    const departures = serials
      .map((serial) => ({ serial, cell: this.cellBySerial[serial] ?? nowhere, entry: undefined }))
      .filter(({ cell }) => cell !== nowhere);
    const arrivals = listed.map(arrivalOf);
    this.root = await nodeAfter([...departures, ...arrivals], this.root, 0);
    for (const { serial, cell } of arrivals) {
      if (serial >= this.cellBySerial.length) {
        const longer = new Int32Array(2 * serial).fill(nowhere);
        longer.set(this.cellBySerial);
        this.cellBySerial = longer;
      }
      this.cellBySerial[serial] = cell;
    }
  }
}
