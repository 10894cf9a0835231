import type { QueueName, Report, ReportCategory, TargetType } from '@caravan/schema';
import { boolean, index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../../core/database/columns';
import { users } from '../../../core/database/users.table';

/** One for each item that was ever reported or hidden. Its row is the lock for its reports. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text().$type<QueueName | 'closed'>().notNull().default('closed'),
    hidden: boolean().notNull().default(false),
    /** What the author is told while the item is hidden. */
    categories: text().array().$type<ReportCategory[]>().notNull().default([]),
    note: text().notNull().default(''),
    seen: boolean().notNull().default(false),
    /** When the item came back from being hidden, which its author is told too. */
    restoredAt: timestamp({ withTimezone: true }),
    updatedAt: instant(),
  },
  (table) => [
    unique().on(table.targetType, table.targetId),
    index().on(table.status, table.updatedAt, table.id),
    index().on(table.authorId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    caseId: uuid()
      .notNull()
      .references(() => moderationCases.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    category: text().$type<ReportCategory>().notNull(),
    status: text().$type<Report['status']>().notNull(),
    /** Sent again after a decision, about the same content. Moderators read it; it hides nothing. */
    isRepeat: boolean().notNull().default(false),
    /** When it last helped to hide its item. */
    hidAt: timestamp({ withTimezone: true }),
    createdAt: instant(),
    /** When its status last changed. */
    updatedAt: instant(),
  },
  (table) => [unique().on(table.caseId, table.reporterId), index().on(table.reporterId)],
);
