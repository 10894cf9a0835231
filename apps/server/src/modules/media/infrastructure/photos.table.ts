import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../../core/database/users.table';

/** Who may see a photo besides its owner. Moderators see those of hidden content. */
export type Audience = 'owner' | 'moderators' | 'everyone';

export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey(),
    /** Null once the account is deleted: the photo is no longer served and awaits the sweep. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null while the key is only reserved and its upload is still to come. */
    fileId: uuid(),
    bytes: integer().notNull().default(0),
    /** When to look whether anything still uses the photo. */
    checkAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .on(table.checkAt)
      .where(sql`check_at is not null`),
  ],
);

export const photoUses = pgTable(
  'photo_uses',
  {
    holder: text().notNull(),
    key: uuid()
      .notNull()
      .references(() => photos.key, { onDelete: 'cascade' }),
    audience: text().$type<Audience>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.holder, table.key] }), index().on(table.key)],
);

/** Files to remove from the store. A file is listed before it is written, in case of a crash. */
export const discardedFiles = pgTable('discarded_files', {
  fileId: uuid().primaryKey(),
  removeAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Long enough for a device that was offline to bring the entry that uses a photo. */
export const afterGracePeriod = sql`now() + interval '7 days'`;
