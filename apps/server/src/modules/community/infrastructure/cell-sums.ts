import { finestClusterLevel } from '@caravan/rules';
import { sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';

/** The whole world is seen at level 3. Past level 12 a view holds few enough pitches to count. */
export const summedLevels = { first: 3, last: 12 } as const;

/** Adds the chosen pitches to the sums of their cells, or takes them out. */
export function shiftCellSums(which: SQL, sign: 1 | -1): SQL {
  return sql`
    insert into pitch_cells (level, x, y, type, room_m, count, lat_sum, lon_sum, serial_sum)
    select level, cell_x >> (${finestClusterLevel}::int - level), cell_y >> (${finestClusterLevel}::int - level),
      type, room_m, sum(sign), sum(sign * (lat * 1e6)::int), sum(sign * (lon * 1e6)::int), sum(sign * serial)
    from pitches, generate_series(${summedLevels.first}::int, ${summedLevels.last}::int) as level,
      cast(${sign} as int) as sign
    where not hidden and ${which}
    group by 1, 2, 3, 4, 5
    on conflict (level, x, y, type, room_m) do update set
      count = pitch_cells.count + excluded.count,
      lat_sum = pitch_cells.lat_sum + excluded.lat_sum,
      lon_sum = pitch_cells.lon_sum + excluded.lon_sum,
      serial_sum = pitch_cells.serial_sum + excluded.serial_sum`;
}

/**
 * Wraps every write that adds, removes, moves, hides or retypes pitches, or changes their facts.
 * Lock existing rows first. The widest cells are shared by everyone, so such writes take turns
 * rather than deadlock on them.
 */
export async function keepingCellSums<Result>(
  tx: Orm,
  pitchIds: readonly string[],
  write: () => PromiseLike<Result>,
): Promise<Result> {
  const which = sql`id = any(${idArray(pitchIds)})`;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('pitch cells'))`);
  await tx.execute(shiftCellSums(which, -1));
  const result = await write();
  await tx.execute(shiftCellSums(which, 1));
  return result;
}
