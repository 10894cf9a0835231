// The name index also holds tags for where a pitch is and how it ranks. A search can so keep to
// the nearby or best rated bearers of a common name without reading the others.
import { gridCellOf, type Bounds } from '@caravan/rules';
import { sql, type SQL } from 'drizzle-orm';

/** Finest first: cells of about 10, 40, 160 and 600 km. */
const taggedLevels = [11, 9, 7, 5];
const mostTags = 24;
const bandsPerStar = 10;

/** Cells are numbered from 4^level up, so levels do not meet. Rank bands are negative. */
export function tagsExpression(
  cellAt: (axis: 'x' | 'y', level: number) => string,
  rank: string,
): string {
  const cells = taggedLevels.map(
    (level) => `${4 ** level} + ${cellAt('x', level)} * ${2 ** level} + ${cellAt('y', level)}`,
  );
  return `array[${cells.join(', ')}, -floor(${rank} * ${bandsPerStar})::int]`;
}

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

/** The columns and rows of the grid that a box touches. 180° is in the first and the last column. */
export function cellsUnder(bounds: Bounds, level: number): { columns: number[]; rows: number[] } {
  const first = gridCellOf({ lat: bounds.south, lon: bounds.west }, level);
  const last = gridCellOf({ lat: bounds.north, lon: bounds.east }, level);
  const around = 2 ** level;
  const from = bounds.west === -180 ? -1 : first.x;
  const to = (bounds.east === 180 ? around : last.x) + (bounds.west > bounds.east ? around : 0);
  return {
    columns: [...new Set(range(from, to).map((x) => (x + around) % around))],
    rows: range(first.y, last.y),
  };
}

const hasAnyTag = (tags: number[]) => sql`tags && ${sql.param(tags)}::int[]`;

/** Nothing for an area so wide that its tags would not narrow the search. */
export function taggedWithin(bounds: Bounds): SQL | undefined {
  for (const level of taggedLevels) {
    const { columns, rows } = cellsUnder(bounds, level);
    if (columns.length * rows.length <= mostTags)
      return hasAnyTag(columns.flatMap((x) => rows.map((y) => 4 ** level + x * 2 ** level + y)));
  }
  return undefined;
}

export function taggedAtLeast(rank: number): SQL | undefined {
  const bands = range(Math.floor(rank * bandsPerStar), 5 * bandsPerStar);
  return bands.length <= mostTags ? hasAnyTag(bands.map((band) => -band)) : undefined;
}
