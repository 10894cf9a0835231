import { finestClusterLevel, type GridCell } from '@caravan/rules';
import type { ClusterQuery, PitchPin, Position } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { Database, rowsOf } from '../../../core/database/database';
import { summedLevels } from './cell-sums';
import {
  allOf,
  detailConditions,
  hasRoom,
  hasTrigrams,
  hasType,
  narrowedTo,
  withinBounds,
  wordsOf,
} from './conditions';
import { cellsUnder } from './name-tags';

/** `pin` is set for a cell with one pitch. */
export type CountedCell = GridCell & Position & { count: number; pin: PitchPin | null };

const pin = sql`json_build_object('id', id, 'name', name, 'lat', lat, 'lon', lon, 'type', type,
  'avgRating', avg_rating, 'reviewCount', review_count)`;

function inView(query: ClusterQuery): SQL {
  return allOf(
    sql`not hidden`,
    narrowedTo(query, wordsOf(query.q).filter(hasTrigrams)),
    withinBounds(query),
    hasType(query),
    hasRoom(query),
    ...detailConditions(query),
  );
}

function fromSums(query: ClusterQuery, level: number): SQL {
  const { columns, rows } = cellsUnder(query, level);
  return sql`
    select x, y, sum(count)::int as count, sum(serial_sum)::bigint as serial,
      sum(lat_sum)::float8 / sum(count) / 1e6 as lat, sum(lon_sum)::float8 / sum(count) / 1e6 as lon
    from pitch_cells
    where level = ${level} and x = any(${sql.param(columns)}::int[])
      and y between ${rows[0]} and ${rows.at(-1)} and ${allOf(sql`count > 0`, hasType(query), hasRoom(query))}
    group by x, y`;
}

function fromPitches(query: ClusterQuery, level: number): SQL {
  const shift = finestClusterLevel - level;
  return sql`
    select cell_x >> ${shift} as x, cell_y >> ${shift} as y, count(*)::int as count,
      min(serial) as serial, avg(lat) as lat, avg(lon) as lon
    from pitches where ${inView(query)} group by 1, 2`;
}

@Injectable()
export class MarkersRepository {
  constructor(private readonly database: Database) {}

  /** Cells read from running sums are whole ones, and so reach past the edges of the view. */
  async cells(
    query: ClusterQuery,
    level: number,
  ): Promise<{ cells: CountedCell[]; isExact: boolean }> {
    const isExact = level > summedLevels.last || detailConditions(query).length > 0;
    const cells = await rowsOf<CountedCell>(
      this.database.orm,
      sql`select x, y, count, lat, lon,
          case when count = 1 then (select ${pin} from pitches where serial = cells.serial) end as pin
        from (${isExact ? fromPitches(query, level) : fromSums(query, level)}) as cells`,
    );
    return { cells, isExact };
  }

  async pins(query: ClusterQuery, most: number): Promise<PitchPin[]> {
    const rows = await rowsOf<{ pin: PitchPin }>(
      this.database.orm,
      sql`select ${pin} as pin from pitches where ${inView(query)} limit ${most}`,
    );
    return rows.map((row) => row.pin);
  }
}
