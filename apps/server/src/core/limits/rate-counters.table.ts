import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp({ withTimezone: true }).notNull(),
});
