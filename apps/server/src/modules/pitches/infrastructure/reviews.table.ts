import type { Stay } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../../core/database/columns';
import { users } from '../../../core/database/users.table';
import { ofPitch } from './pitches.table';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    pitchId: ofPitch(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    stars: smallint().notNull(),
    text: text().notNull(),
    tip: text(),
    stay: jsonb().$type<Stay>().notNull().default({}),
    reviewVotes: integer().notNull().default(0),
    tipVotes: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    /** Deleted while hidden. The emptied row stays, so that writing it again does not unhide it. */
    withdrawn: boolean().notNull().default(false),
    /** False for a recent review of a deleted account: it is still shown, but not in the rating. */
    isRated: boolean().notNull().default(true),
    createdAt: instant(),
    updatedAt: instant(),
  },
  (table) => [
    uniqueIndex('reviews_one_each').on(table.authorId, table.pitchId),
    index('reviews_newest').on(table.pitchId, table.updatedAt, table.id),
    index('reviews_helpful').on(table.pitchId, table.reviewVotes, table.updatedAt, table.id),
    index('tips_helpful')
      .on(table.pitchId, table.tipVotes, table.updatedAt, table.id)
      .where(sql`tip is not null`),
  ],
);

/** The two parts of a review that are listed and voted on separately. */
export const reviewParts = ['review', 'tip'] as const;
export type ReviewPart = (typeof reviewParts)[number];

export const ofUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const helpfulVotes = pgTable(
  'helpful_votes',
  {
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    part: text().$type<ReviewPart>().notNull(),
    voterId: ofUser(),
  },
  (table) => [
    primaryKey({ columns: [table.reviewId, table.part, table.voterId] }),
    index().on(table.voterId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: ofUser(), blockedId: ofUser(), blockedAt: instant() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
