import {
  boundsOfSearch,
  clusterInCell,
  clusterLevelFor,
  finestClusterLevel,
  positionOfSearch,
  streetLevel,
  wayOfSearch,
  type Bounds,
  type GridCell,
} from '@caravan/rules';
import {
  searchLimits,
  type ClusterQuery,
  type PitchMarkers,
  type PitchPin,
  type PitchSearch,
  type Position,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { allOf } from '../../../core/database/conditions';
import { Database, rowsOf } from '../../../core/database/database';
import { prepare } from '../../../core/database/statements';
import { listColumns, type ListRow } from './list-columns';
import { isListed } from './pitches.table';
import { factConditions, hasName, type Forgiving } from './search-conditions';
import {
  anyOf,
  besideLeg,
  chordTo,
  inBounds,
  inBoxAroundCircle,
  inBoxAroundLeg,
  inBoxAroundView,
  inCircle,
  isWithin,
} from './search-geometry';

/** Lists run upwards by the leg of the way, then by a chord or the negated rank, then by id. */
export interface ListPlace {
  leg: number;
  key: number;
  id: string;
}

type FoundRow = ListRow & ListPlace;
type Cell = GridCell & Position & { count: number; first: number };

type Search = PitchSearch & Forgiving;

function hasFactsAndPlace(search: Search): SQL {
  const bounds = boundsOfSearch(search);
  const position = positionOfSearch(search);
  return allOf(
    ...factConditions(search),
    bounds && inBounds(bounds),
    position && search.radius !== undefined && inCircle(position, search.radius),
  );
}

function matches(search: Search): SQL {
  const way = wayOfSearch(search);
  const onLegs = way?.legs.map((leg) =>
    allOf(inBoxAroundLeg(leg, way.withinKm), besideLeg(leg, way.withinKm)),
  );
  return allOf(isListed, hasName(search), hasFactsAndPlace(search), onLegs && anyOf(onLegs));
}

/**
 * For a walk outwards through the index of `earth`, which ends at the box. The planner takes any
 * box to be nearly empty, and told of more filters would read and sort all of it. `coalesce` hides them.
 */
function matchesInBox(search: Search, box: SQL, ...more: SQL[]): SQL {
  const filters = allOf(hasFactsAndPlace(search), ...more);
  return allOf(isListed, hasName(search), box, sql`coalesce(${filters}, false)`);
}

/** The parts of a list, each nearest to its origin first or else best rated first. A way has several. */
function stretchesOf(search: Search): { where: SQL; origin: Position | null }[] {
  const way = wayOfSearch(search);
  if (way && search.sort !== 'rating') {
    const { legs, withinKm: km } = way;
    return legs.map((leg, index) => {
      const notYetPassed = legs
        .slice(0, index)
        .map((earlier) => sql`not ${besideLeg(earlier, km)}`);
      const box = inBoxAroundLeg(leg, km);
      return {
        origin: leg.from,
        where: matchesInBox(search, box, besideLeg(leg, km), ...notYetPassed),
      };
    });
  }
  const origin = search.sort === 'rating' ? null : positionOfSearch(search);
  const { radius, ...rest } = search;
  if (origin && radius !== undefined) {
    const box = inBoxAroundCircle(origin, radius);
    return [{ origin, where: matchesInBox(rest, box, isWithin(origin, radius)) }];
  }
  const view = boundsOfSearch(search);
  const box = origin && view && inBoxAroundView(view);
  return [{ origin, where: box ? matchesInBox(search, box) : matches(search) }];
}

/** The commonest search has one best plan, whatever its values, so it is planned once. */
const isUnfiltered = (search: Search) =>
  !search.q && !search.via && !boundsOfSearch(search) && factConditions(search).length === 0;

@Injectable()
export class SearchRepository {
  constructor(private readonly database: Database) {}

  /** A page and, if there is more, one row past it. */
  async find(search: Search, viewerId: string, after?: ListPlace): Promise<FoundRow[]> {
    const { orm } = this.database;
    const found: FoundRow[] = [];
    for (const [leg, { where, origin }] of stretchesOf(search).entries()) {
      const wanted = searchLimits.pageSize + 1 - found.length;
      if (wanted <= 0 || leg < (after?.leg ?? 0)) continue;
      const key = origin ? chordTo(origin) : sql`(-rank)`;
      const isNew =
        leg === after?.leg && sql`(${key}, id) > (${after.key}::float8, ${after.id}::uuid)`;
      // Written out, so that a prepared plan knows how few rows are wanted.
      const count = sql.raw(String(wanted));
      // Before PostgreSQL 17 an index cannot order by distance and then by id, so ties are sorted here.
      const order = origin
        ? sql`key fetch first ${count} rows with ties`
        : sql`key, id limit ${count}`;
      const query = sql`select ${listColumns(viewerId)}, ${leg}::int as leg, ${key} as key
        from pitches where ${allOf(where, isNew)} order by ${order}`;
      const rows = await (origin && isUnfiltered(search)
        ? prepare<FoundRow>(orm, query)({})
        : rowsOf<FoundRow>(orm, query));
      found.push(...rows.sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1)).slice(0, wanted));
    }
    return found;
  }

  /** In order, or nothing if there are more than `most`. */
  async idsWithin(
    { west, south, east, north }: Bounds,
    most: number,
  ): Promise<string[] | undefined> {
    const rows = await rowsOf<{ id: string }>(
      this.database.orm,
      sql`select id from pitches where ${matches({ west, south, east, north })} limit ${most + 1}`,
    );
    return rows.length > most ? undefined : rows.map(({ id }) => id).sort();
  }

  async markers(query: ClusterQuery & Forgiving): Promise<PitchMarkers> {
    const level = clusterLevelFor(query);
    const where = matches(query);
    if (level >= streetLevel.level) {
      const pitches = await this.pins(sql`${where} limit ${streetLevel.mostPins + 1}`);
      if (pitches.length <= streetLevel.mostPins)
        return { clusters: [], pitches, total: pitches.length };
    }

    const coarser = finestClusterLevel - level;
    const cells = await rowsOf<Cell>(
      this.database.orm,
      sql`select cell_x >> ${coarser} as x, cell_y >> ${coarser} as y, count(*)::int as count,
          sum(lat) / count(*) as lat, sum(lon) / count(*) as lon, min(serial) as first
        from pitches where ${where} group by 1, 2`,
    );
    const alone = cells.filter(({ count }) => count === 1).map(({ first }) => first);
    return {
      clusters: cells.filter(({ count }) => count > 1).map((cell) => clusterInCell(cell, level)),
      pitches: alone.length > 0 ? await this.pins(sql`${isListed} and serial in ${alone}`) : [],
      total: cells.reduce((total, { count }) => total + count, 0),
    };
  }

  private pins(where: SQL): Promise<PitchPin[]> {
    return rowsOf(
      this.database.orm,
      sql`select id, name, lat, lon, type, avg_rating as "avgRating", review_count as "reviewCount"
        from pitches where ${where}`,
    );
  }
}
