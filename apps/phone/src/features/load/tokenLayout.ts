import { massOf } from '@caravan/rules';
import type { LoadItem } from '@caravan/schema';
import { middleOf, type Point, type Rect } from '@/components/floor-plan/planFrame';

/** A round mark on the plan, by its middle. */
export interface Disc extends Point {
  size: number;
}

export interface Tokens {
  shown: (Disc & { item: LoadItem })[];
  /** Stands for the lightest items when there is no room for all. */
  rest?: Disc & { count: number };
}

const inset = 2;
const cell = { most: 46, least: 16, whenCrowded: 24 };
/** In the densest grid, tokens overlap a little rather than shrink below this. */
const leastSize = 18;
const fullSizeKg = 30;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** The densest grid whose cells are at least `side` wide. */
function gridOf(area: Rect, side: number) {
  const [width, height] = [area.width - 2 * inset, area.height - 2 * inset];
  const columns = Math.max(1, Math.floor(width / side));
  return { width, height, columns, rows: Math.max(1, Math.floor(height / side)) };
}

/** That grid's free cells, the middle first. */
function cellsIn(area: Rect, side: number, taken: readonly Disc[]): Disc[] {
  const { width, height, columns, rows } = gridOf(area, side);
  const size = Math.min(width / columns, height / rows, side + 4) - 2;
  const middle = middleOf(area);
  return Array.from({ length: columns * rows }, (_, index) => ({
    x: area.x + inset + ((index % columns) + 0.5) * (width / columns),
    y: area.y + inset + (Math.floor(index / columns) + 0.5) * (height / rows),
    size,
  }))
    .filter((free) => taken.every((disc) => distance(disc, free) > (disc.size + size) / 2 - 1))
    .sort((a, b) => Math.round(distance(a, middle) - distance(b, middle)));
}

function roomiestCells(area: Rect, count: number, taken: readonly Disc[]): Disc[] {
  for (let side = cell.most; side >= cell.least; side -= 2) {
    const { columns, rows } = gridOf(area, side);
    if (columns * rows < count) continue;
    const cells = cellsIn(area, side, taken);
    if (cells.length >= count) return cells;
  }
  const cells = cellsIn(area, cell.whenCrowded, taken);
  return cells.length > 1 ? cells : cellsIn(area, cell.least, []);
}

/**
 * Spreads a place's items over its area, clear of what is fitted there. Heavy ones are larger.
 * Those in `wanted` are always shown.
 */
export function layOutTokens(
  area: Rect,
  items: readonly LoadItem[],
  taken: readonly Disc[],
  wanted: ReadonlySet<string>,
): Tokens {
  const cells = roomiestCells(area, items.length, taken);
  const last = items.length > cells.length ? cells.pop() : undefined;
  const heaviestFirst = [...items].sort((a, b) => massOf(b) - massOf(a));
  const chosen = new Set([
    ...items.filter(({ id }) => wanted.has(id)),
    ...heaviestFirst.slice(0, cells.length),
  ]);
  const fitting = new Set([...chosen].slice(0, cells.length));
  const shown = heaviestFirst
    .filter((item) => fitting.has(item))
    .map((item, index) => {
      const { x, y, size } = cells[index] as Disc;
      const share = 0.7 + 0.3 * Math.min(1, massOf(item) / fullSizeKg);
      return {
        item,
        x,
        y,
        size: Math.round(Math.max(leastSize, Math.min(size, Math.max(22, size * share)))),
      };
    });
  return { shown, rest: last && { ...last, count: items.length - shown.length } };
}

/** Moves marks sideways, each as little as it takes, until none covers another. */
export function setApart<Mark extends Disc>(marks: readonly Mark[]): Mark[] {
  const placed: Mark[] = [];
  for (const mark of marks) {
    let x = mark.x;
    const isCovering = () => placed.some((disc) => distance(disc, { x, y: mark.y }) < mark.size);
    for (let step = 1; isCovering(); step++) x += 3 * step * (step % 2 ? -1 : 1);
    placed.push({ ...mark, x });
  }
  return placed;
}
