import { syncLimits, type SyncedRecord } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { Database, rowsOf, type Orm } from '../../../core/database/database';
import { users } from '../../../core/database/users.table';
import { syncCommits } from './sync.table';

/** A point in an account's history. */
export interface Commit {
  version: number;
  nonce: string;
}
export interface Head extends Commit {
  accountBytes: number;
}
export const emptyHistory: Head = { version: 0, nonce: '', accountBytes: 0 };

/** How far a device has read, and the latest commit that it has heard of. */
export interface Cursor {
  position: number;
  seen: Commit;
}

export interface HistoryPage {
  head: Commit;
  isKnown: boolean;
  records: SyncedRecord[];
  lastVersion: number | null;
}

/** A device that is further behind than this many changes syncs in full. */
const changesRemembered = 1_000_000;

const isKnown = (ownerId: string, { version, nonce }: Commit) =>
  sql`(${version}::bigint = 0 or exists (select from sync_commits
    where owner_id = ${ownerId} and version = ${version} and nonce = ${nonce}))`;

/**
 * One statement, so that the head and the records come from the same moment. The limit is a
 * subquery so that the planner walks the index: when stale statistics promise fewer rows than a
 * plain limit, it sorts the whole account for every page.
 */
const pageQuery = (ownerId: string, { position, seen }: Cursor) => sql`
  select
    (select json_build_object('version', version, 'nonce', nonce) from sync_commits
      where owner_id = ${ownerId} order by version desc limit 1) as head,
    ${isKnown(ownerId, seen)} as "isKnown",
    coalesce(json_agg(json_build_object('type', type, 'id', id, 'updatedAt', updated_at,
      'deviceId', device_id, 'deleted', data is null, 'data', data) order by version), '[]') as records,
    max(version)::float8 as "lastVersion"
  from (select *, sum(bytes) over (order by version) - bytes as bytes_before from records
    where owner_id = ${ownerId} and version > ${position}
    order by version limit (select ${syncLimits.recordsPerPull}::int)) page
  where bytes_before < ${syncLimits.bytesPerPull}`;

@Injectable()
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  /**
   * Makes the account's writers take turns until the transaction ends, so that versions commit in
   * order. False if the account is gone.
   */
  async lockAccount(transaction: Orm, ownerId: string): Promise<boolean> {
    const locked = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, ownerId))
      .for('no key update');
    return locked.length > 0;
  }

  async head(orm: Orm, ownerId: string): Promise<Head> {
    const [head] = await orm
      .select()
      .from(syncCommits)
      .where(eq(syncCommits.ownerId, ownerId))
      .orderBy(desc(syncCommits.version))
      .limit(1);
    return head ?? emptyHistory;
  }

  async knows(orm: Orm, ownerId: string, commit: Commit): Promise<boolean> {
    const [row] = await rowsOf<{ known: boolean }>(
      orm,
      sql`select ${isKnown(ownerId, commit)} as known`,
    );
    return row?.known === true;
  }

  async append(transaction: Orm, ownerId: string, head: Head): Promise<void> {
    await transaction.insert(syncCommits).values({ ...head, ownerId });
    if (head.version <= changesRemembered) return;
    await transaction
      .delete(syncCommits)
      .where(
        and(
          eq(syncCommits.ownerId, ownerId),
          lt(syncCommits.version, head.version - changesRemembered),
        ),
      );
  }

  /** For a push that changed no record, but what merging remembers. */
  async resize(transaction: Orm, ownerId: string, { version, accountBytes }: Head): Promise<void> {
    await transaction
      .update(syncCommits)
      .set({ accountBytes })
      .where(and(eq(syncCommits.ownerId, ownerId), eq(syncCommits.version, version)));
  }

  async pageAfter(ownerId: string, cursor: Cursor): Promise<HistoryPage> {
    const [page] = await rowsOf<Omit<HistoryPage, 'head'> & { head: Commit | null }>(
      this.database.orm,
      pageQuery(ownerId, cursor),
    );
    if (!page) throw new Error('An aggregate returned no row');
    return { ...page, head: page.head ?? emptyHistory };
  }
}
