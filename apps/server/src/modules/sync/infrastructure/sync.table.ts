import type { Fields } from '@caravan/rules';
import type { RecordType } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../../core/database/users.table';
import type { MergeState } from './merge-state';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const records = pgTable(
  'records',
  {
    ownerId: owner(),
    type: text().$type<RecordType>().notNull(),
    id: uuid().notNull(),
    /** Null once deleted. */
    data: jsonb().$type<Fields>(),
    parentId: uuid(),
    /** ISO in UTC. Text, because devices send it back as part of a revision's name. */
    updatedAt: text().notNull(),
    deviceId: text().notNull(),
    /** The last stamp that each device sent, as sent. It tells a repeated push from a new one. */
    lastSent: jsonb().$type<Record<string, string>>().notNull(),
    mergeState: jsonb().$type<MergeState>().notNull().default({}),
    /** The account's counter at the last change. */
    version: bigint({ mode: 'number' }).notNull(),
    bytes: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.type] }),
    index().on(table.ownerId, table.version),
    index()
      .on(table.parentId, table.ownerId)
      .where(sql`${table.parentId} is not null`),
  ],
);

/** One row for each push that changed something. The last one holds the account's counter. */
export const syncCommits = pgTable(
  'sync_commits',
  {
    ownerId: owner(),
    version: bigint({ mode: 'number' }).notNull(),
    /** After a restore the counter reaches the same numbers again, but with other nonces. */
    nonce: text().notNull(),
    accountBytes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.version] })],
);
