// The search rules of `@caravan/rules` as SQL over `pitches`. Tests hold the two equal.
import { boundsContain, foldText, lowestMeanShownAs, type Bounds } from '@caravan/rules';
import { pitchTypes, type PitchFilters, type Position } from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import { taggedWithin } from './name-tags';

export type Condition = SQL | false | null | undefined;

export function allOf(...conditions: Condition[]): SQL {
  const given = conditions.filter((condition) => !!condition);
  return given.length > 0 ? sql.join(given, sql` and `) : sql`true`;
}

export function isNotBlocked(authorId: SQL, viewerId: string): SQL {
  return sql`coalesce(${authorId} <> all(array(select blocked_id from blocks where blocker_id = ${viewerId})), true)`;
}

function onSphere({ lat, lon }: Position): [number, number, number] {
  const [north, east] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

export function chordTo(position: Position): SQL {
  return sql`(earth <-> ${`(${onSphere(position).join()})`}::cube)`;
}

/** What the index can test: the box in space that holds this part of the sphere, and a bit more. */
export function nearBounds(bounds: Bounds): SQL {
  const { west, south, east, north } = bounds;
  // Each coordinate has its extremes on an edge, on the equator or on a quarter meridian.
  const extremes = [south, north, 0]
    .flatMap((lat) => [west, east, -90, 0, 90, 180].map((lon) => ({ lat, lon })))
    .filter((position) => boundsContain(bounds, position))
    .map(onSphere);
  const corner = (pick: typeof Math.min, margin: number) =>
    ([0, 1, 2] as const).map((axis) => pick(...extremes.map((at) => at[axis])) + margin).join();
  return sql`earth <@ ${`(${corner(Math.min, -1e-9)}),(${corner(Math.max, 1e-9)})`}::cube`;
}

/** `coalesce` hides this from the planner, which would count it again on top of the index's box. */
export function withinBounds({ west, south, east, north }: Bounds): SQL {
  const between = sql.raw(west <= east ? 'and' : 'or');
  const onEitherSide = (west === -180 || east === 180) && sql` or abs(lon) = 180`;
  return sql`coalesce(lat between ${south} and ${north}
    and (lon >= ${west} ${between} lon <= ${east}${onEitherSide || sql``}), false)`;
}

export function wordsOf(query = ''): string[] {
  return [...new Set(foldText(query).split(' '))].filter(Boolean);
}

export const hasTrigrams = (word: string): boolean => Array.from(word).length >= 3;

/** The types are written into the query, so that a prepared plan can use their partial indexes. */
export function hasType({ type = [] }: PitchFilters): Condition {
  const wanted = pitchTypes.filter((known) => type.includes(known));
  const names = wanted.map((name) => `'${name}'`).join();
  return wanted.length % pitchTypes.length !== 0 && sql.raw(`type in (${names})`);
}

export function hasRoom({ outfitM }: PitchFilters): Condition {
  return outfitM !== undefined && sql`room_m >= ${outfitM}`;
}

/** The filters that the grid's running sums know nothing of. */
export function detailConditions({ q, minRating, facilities = [] }: PitchFilters): SQL[] {
  const words = wordsOf(q);
  const wanted = Object.fromEntries(facilities.map((facility) => [facility, true]));
  return [
    minRating !== undefined && sql`avg_rating >= ${lowestMeanShownAs(minRating)}`,
    facilities.length > 0 && sql`facts @> ${JSON.stringify(wanted)}::text::jsonb`,
    !!q && words.length === 0 && sql`false`,
    ...words.map((word) => sql`strpos(folded_name, ${word}) > 0`),
  ].filter((condition) => !!condition);
}

/** Leads a scan to the name index if there are pieces of a name, and otherwise to the index of places. */
export function narrowedTo(area: Bounds | null, pieces: string[]): Condition {
  if (pieces.length === 0) return area && nearBounds(area);
  return allOf(
    // Folded words hold only letters and digits, so there is nothing to escape.
    ...pieces.map((piece) => sql`folded_name like ${`%${piece}%`}`),
    area && taggedWithin(area),
  );
}
