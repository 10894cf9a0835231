import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export interface JournalEntry {
  kind: string;
  /** An entry replaces the earlier ones about its subject. */
  subject?: string;
  details?: unknown;
}

/** The entries whose change this database holds. */
export const journalEntries = pgTable(
  'journal_entries',
  {
    /** Sorts by time. */
    name: text().primaryKey(),
    subject: text(),
    /** Null once the entry is in the file store. */
    unwritten: jsonb().$type<JournalEntry>(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.subject),
    index().on(table.expiresAt),
    index('journal_unwritten')
      .on(table.name)
      .where(sql`unwritten is not null`),
  ],
);
