import { ratingPrior } from '@caravan/rules';
import type { FactsChange, NightlyPrice, OpenSpan, PitchSource, PitchType } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../../../core/database/columns';
import { users } from '../../../core/database/users.table';

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

const eachStar = [1, 2, 3, 4, 5];
const reviewCount = `(${eachStar.map((stars) => `histogram[${stars}]`).join(' + ')})`;
const starSum = `(${eachStar.map((stars) => `${stars} * histogram[${stars}]`).join(' + ')})`;
const rank = `least(1, ${reviewCount}) * (${starSum} + ${ratingPrior.reviews * ratingPrior.stars})::float8 / (${reviewCount} + ${ratingPrior.reviews})`;

export const pitches = pgTable(
  'pitches',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** What the search index knows the pitch by. */
    serial: integer().generatedAlwaysAsIdentity().unique(),
    source: text().$type<PitchSource>().notNull(),
    osmId: text().unique(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    foldedName: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    type: text().$type<PitchType>().notNull(),
    description: text().notNull().default(''),
    /** Only those that are known. */
    facts: jsonb().$type<FactsChange>().notNull().default({}),
    otherNames: text().array().notNull().default([]),
    town: text(),
    country: text(),
    open: jsonb().$type<OpenSpan[]>(),
    listedPrice: jsonb().$type<NightlyPrice>(),
    /** The pitch that this one repeats. Only that one is listed. */
    mergedInto: uuid().references((): AnyPgColumn => pitches.id, { onDelete: 'set null' }),
    hidden: boolean().notNull().default(false),
    /** Hidden by an import that found it no longer public, rather than by moderation. */
    delisted: boolean().notNull().default(false),
    createdAt: instant(),
    updatedAt: instant(),

    // Copies for lists, changed only while this row is locked.
    photoKeys: uuid().array().notNull().default([]),
    histogram: integer().array().notNull().default([0, 0, 0, 0, 0]),
    tipCount: integer().notNull().default(0),
    topTip: text(),
    topTipAuthorId: uuid(),
    paidPrice: jsonb().$type<NightlyPrice>(),
    confirmedLengthM: doublePrecision(),

    reviewCount: integer().notNull().generatedAlwaysAs(sql.raw(reviewCount)),
    avgRating: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql.raw(`${starSum}::float8 / greatest(1, ${reviewCount})`)),
    /** `rankingRating` of the rules. */
    rank: doublePrecision().generatedAlwaysAs(sql.raw(rank)),
    /** The longest outfit that may fit: `mayFit` of the rules as one number. */
    roomM: doublePrecision().generatedAlwaysAs(
      sql`case when facts->>'caravansAllowed' = 'false' then 0 else coalesce((facts->>'maxLengthM')::float8, 99) end`,
    ),
  },
  (table) => [
    index()
      .on(table.creatorId)
      .where(sql`creator_id is not null`),
  ],
);

/** The transaction that last added, changed or removed each pitch. A trigger writes it. */
export const pitchChanges = pgTable(
  'pitch_changes',
  { serial: integer().primaryKey(), changedIn: transactionId().notNull() },
  (table) => [index().on(table.changedIn)],
);

export const ofPitch = () =>
  uuid()
    .notNull()
    .references(() => pitches.id, { onDelete: 'cascade' });

/** The latest change by a person to each field. An import lays these over its own values. */
export const pitchEdits = pgTable(
  'pitch_edits',
  {
    pitchId: ofPitch(),
    field: text().notNull(),
    /** `{ [field]: value }` */
    change: jsonb().$type<Record<string, unknown>>().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    editedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.pitchId, table.field] }), index().on(table.authorId)],
);

export const pitchPhotos = pgTable(
  'pitch_photos',
  {
    pitchId: ofPitch(),
    photoKey: uuid().notNull(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    addedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.pitchId, table.photoKey] }),
    index().on(table.uploaderId),
  ],
);
