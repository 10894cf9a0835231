import type { FactName, FactsChange } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../../core/database/columns';
import { ofPitch } from './pitches.table';
import { ofUser } from './reviews.table';

/** What each person last said about a known fact: that it is right, or what it should be. */
export const factClaims = pgTable(
  'fact_claims',
  {
    pitchId: ofPitch(),
    fact: text().$type<FactName>().notNull(),
    authorId: ofUser(),
    /** `{ [fact]: value }` */
    claim: jsonb().$type<FactsChange>().notNull(),
    isSuggestion: boolean().notNull(),
    claimedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.pitchId, table.fact, table.authorId] }),
    index().on(table.authorId),
    index('open_suggestions')
      .on(table.pitchId)
      .where(sql`is_suggestion`),
  ],
);
