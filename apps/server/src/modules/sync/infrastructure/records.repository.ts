import type { RecordType } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { records } from './sync.table';

export type RecordRow = Omit<typeof records.$inferSelect, 'ownerId'>;

const rowColumns = sql`r.type, r.id, r.data, r.parent_id as "parentId", r.updated_at as "updatedAt",
  r.device_id as "deviceId", r.last_sent as "lastSent", r.version::float8, r.bytes,
  r.merge_state as "mergeState"`;

/**
 * One index probe for each id. As a plain `= any(…)`, a new account's stale statistics make the
 * planner read the whole account for every push of a first sync. `offset 0` keeps the probes.
 */
function rowsBy(orm: Orm, ownerId: string, column: 'id' | 'parent_id', ids: readonly string[]) {
  return rowsOf<RecordRow>(
    orm,
    sql`select ${rowColumns} from unnest(${sql.param([...new Set(ids)])}::uuid[]) as wanted(id),
      lateral (select * from records
        where owner_id = ${ownerId} and ${sql.raw(column)} = wanted.id offset 0) r`,
  );
}

@Injectable()
export class RecordsRepository {
  /** Of any type, deleted ones included. */
  withIds(orm: Orm, ownerId: string, ids: readonly string[]): Promise<RecordRow[]> {
    return rowsBy(orm, ownerId, 'id', ids);
  }

  /** A deleted record has no parent, so these are all live. */
  childrenOf(orm: Orm, ownerId: string, parentIds: readonly string[]): Promise<RecordRow[]> {
    return rowsBy(orm, ownerId, 'parent_id', parentIds);
  }

  live(orm: Orm, ownerId: string, type: RecordType): Promise<RecordRow[]> {
    return orm
      .select()
      .from(records)
      .where(and(eq(records.ownerId, ownerId), isNotNull(records.data), eq(records.type, type)))
      .orderBy(records.version);
  }

  async store(transaction: Orm, ownerId: string, rows: readonly RecordRow[]): Promise<void> {
    if (rows.length === 0) return;
    await transaction.execute(sql`
      insert into records
        (owner_id, type, id, data, parent_id, updated_at, device_id, last_sent, version, bytes,
          merge_state)
      select ${ownerId}::uuid, * from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
        as given(type text, id uuid, data jsonb, "parentId" uuid, "updatedAt" text,
          "deviceId" text, "lastSent" jsonb, version bigint, bytes int, "mergeState" jsonb)
      on conflict (owner_id, id, type) do update set
        data = excluded.data, parent_id = excluded.parent_id, updated_at = excluded.updated_at,
        device_id = excluded.device_id, last_sent = excluded.last_sent,
        version = excluded.version, bytes = excluded.bytes, merge_state = excluded.merge_state`);
  }
}
