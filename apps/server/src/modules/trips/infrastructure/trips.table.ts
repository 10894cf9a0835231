import type { TripContent, TripTeaser } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../../core/database/columns';
import { users } from '../../../core/database/users.table';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** The public copy of a trip. A withdrawn one stays, emptied, so that sharing does not unhide it. */
export const sharedTrips = pgTable(
  'shared_trips',
  {
    id: uuid().primaryKey(),
    ownerId: owner(),
    teaser: jsonb().$type<TripTeaser>(),
    content: jsonb().$type<TripContent>(),
    hidden: boolean().notNull().default(false),
    /** The trip has changed since it was shared. */
    isOutdated: boolean().notNull().default(false),
    sharedAt: instant(),
    updatedAt: instant(),
  },
  (table) => [
    index().on(table.ownerId),
    index('shared_trips_newest')
      .on(table.sharedAt, table.id)
      .where(sql`teaser is not null and not hidden`),
  ],
);

/** The centres of the circles that have hidden the ends of an account's trips. */
export const hiddenCircles = pgTable(
  'hidden_circles',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    ownerId: owner(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
