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
  type Leg,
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
import { listColumns, type ListRow } from './list-columns';
import { passesFilters, type Forgiving } from './search-conditions';
import { anyOf, besideLeg, chordTo, inBounds, inBoxAroundLeg, withinKm } from './search-geometry';

/** Lists run upwards by the leg of the way, then by a chord or the negated rank, then by id. */
export interface ListPlace {
  leg: number;
  key: number;
  id: string;
}

type FoundRow = ListRow & ListPlace;
type Cell = GridCell & Position & { count: number; pin: PitchPin | null };

const pinColumns = sql`id, name, lat, lon, type, avg_rating as "avgRating", review_count as "reviewCount"`;

const onLeg = (leg: Leg, km: number) => allOf(inBoxAroundLeg(leg, km), besideLeg(leg, km));

function matches(search: PitchSearch & Forgiving, walksOutwards = false): SQL {
  const bounds = boundsOfSearch(search);
  const position = positionOfSearch(search);
  const way = wayOfSearch(search);
  return allOf(
    passesFilters(search),
    bounds && inBounds(bounds),
    position && search.radius !== undefined && withinKm(position, search.radius, walksOutwards),
    way && anyOf(way.legs.map((leg) => onLeg(leg, way.withinKm))),
  );
}

/** The parts of a list, each nearest to its origin first or else best rated first. A way has several. */
function stretchesOf(search: PitchSearch & Forgiving): { where: SQL; origin: Position | null }[] {
  const position = positionOfSearch(search);
  const way = wayOfSearch(search);
  if (way && search.sort !== 'rating') {
    const { legs, withinKm: km } = way;
    return legs.map((leg, index) => ({
      origin: leg.from,
      where: allOf(
        matches({ ...search, via: undefined }),
        onLeg(leg, km),
        ...legs.slice(0, index).map((earlier) => sql`not ${besideLeg(earlier, km)}`),
      ),
    }));
  }
  const origin = search.sort === 'rating' ? null : position;
  return [{ where: matches(search, origin !== null), origin }];
}

@Injectable()
export class SearchRepository {
  constructor(private readonly database: Database) {}

  /** A page and, if there is more, one row past it. */
  async find(
    search: PitchSearch & Forgiving,
    viewerId: string,
    after?: ListPlace,
  ): Promise<FoundRow[]> {
    const found: FoundRow[] = [];
    for (const [leg, { where, origin }] of stretchesOf(search).entries()) {
      const wanted = searchLimits.pageSize + 1 - found.length;
      if (wanted <= 0 || leg < (after?.leg ?? 0)) continue;
      const key = origin ? chordTo(origin) : sql`(-rank)`;
      const isNew =
        leg === after?.leg && sql`(${key}, id) > (${after.key}::float8, ${after.id}::uuid)`;
      // Before PostgreSQL 17 an index cannot order by distance and then by id, so ties are sorted here.
      const order = origin
        ? sql`key fetch first ${wanted} rows with ties`
        : sql`key, id limit ${wanted}`;
      const rows = await rowsOf<FoundRow>(
        this.database.orm,
        sql`select ${listColumns(viewerId)}, ${leg}::int as leg, ${key} as key from pitches
          where ${allOf(where, isNew)} order by ${order}`,
      );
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
    const { orm } = this.database;
    const level = clusterLevelFor(query);
    const where = matches(query);
    if (level >= streetLevel.level) {
      const pitches = await rowsOf<PitchPin>(
        orm,
        sql`select ${pinColumns} from pitches where ${where} limit ${streetLevel.mostPins + 1}`,
      );
      if (pitches.length <= streetLevel.mostPins)
        return { clusters: [], pitches, total: pitches.length };
    }

    const coarser = finestClusterLevel - level;
    const cells = await rowsOf<Cell>(
      orm,
      sql`select x, y, count, lat, lon, case when count = 1 then
          (select to_json(pin) from (select ${pinColumns} from pitches where serial = first) as pin) end as pin
        from (
          select cell_x >> ${coarser} as x, cell_y >> ${coarser} as y, count(*)::int as count,
            sum(lat) / count(*) as lat, sum(lon) / count(*) as lon, min(serial) as first
          from pitches where ${where} group by 1, 2
        ) as cells`,
    );
    return {
      clusters: cells.filter(({ pin }) => !pin).map((cell) => clusterInCell(cell, level)),
      pitches: cells.flatMap(({ pin }) => pin ?? []),
      total: cells.reduce((total, { count }) => total + count, 0),
    };
  }
}
