import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

// In core because every module's tables refer to it. Only the accounts module writes to it.
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  isModerator: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
