import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { mailboxOf } from './mailboxes';

// In core because every module's tables refer to it. Only the accounts module writes to it.
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    mailbox: text()
      .notNull()
      .generatedAlwaysAs(mailboxOf(sql`email`)),
    displayName: text().notNull(),
    isModerator: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.mailbox)],
);
