import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../../core/database/users.table';

export const signInCodes = pgTable('sign_in_codes', {
  emailDigest: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenDigest: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The tokens of deleted accounts, so that their other devices can be told. It names no user. */
export const orphanedTokens = pgTable(
  'orphaned_tokens',
  {
    tokenDigest: text().primaryKey(),
    deletionReceipt: uuid().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** Accounts that a restored backup lacks. Each gets its id back at its next sign-in. */
export const awaitedAccounts = pgTable('awaited_accounts', {
  emailDigest: text().primaryKey(),
  id: uuid().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
