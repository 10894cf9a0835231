import { finestClusterLevel, ratingPrior } from '@caravan/rules';
import {
  facilities,
  type FactsChange,
  type NightlyPrice,
  type OpenSpan,
  type PitchSource,
  type PitchType,
} from '@caravan/schema';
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

const cube = customType<{ data: string }>({ dataType: () => 'cube' });
const multirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });

const eachStar = [1, 2, 3, 4, 5];
const reviewCount = `(${eachStar.map((stars) => `histogram[${stars}]`).join(' + ')})`;
const starSum = `(${eachStar.map((stars) => `${stars} * histogram[${stars}]`).join(' + ')})`;
const rank = `least(1, ${reviewCount}) * (${starSum} + ${ratingPrior.reviews * ratingPrior.stars})::float8 / (${reviewCount} + ${ratingPrior.reviews})`;

const cells = 2 ** finestClusterLevel;
const cell = (share: string) => sql.raw(`least(${cells - 1}, floor(${share} * ${cells}))::int`);
const facilityBits = facilities
  .map((name, bit) => `(facts @> '{"${name}": true}')::int * ${2 ** bit}`)
  .join(' + ');
const price = 'coalesce(paid_price, listed_price)';

/** Every search has this condition, so that it can use the indexes. */
export const isListed = sql`not hidden and merged_into is null`;

export const pitches = pgTable(
  'pitches',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Unlike an id, it has a minimum, by which a cluster of one finds its pitch. */
    serial: integer().generatedAlwaysAsIdentity().unique(),
    source: text().$type<PitchSource>().notNull(),
    osmId: text().unique(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    /** `pitchSearchText` of the rules. */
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
    /** `open` as ranges of month × 100 + day. */
    openDays: multirange(),
    listedPrice: jsonb().$type<NightlyPrice>(),
    /** Set by a migration: the next start works out the name's text, town, dates and price anew. */
    outdated: boolean().notNull().default(false),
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
      sql`case when facts->>'caravansAllowed' = 'false' then 0 else floor(greatest(coalesce((facts->>'maxLengthM')::float8, 99), confirmed_length_m) * 10 + 0.5) / 10 end`,
    ),
    /** A bit for each of `facilities` that is known to be there. */
    facilityBits: integer().generatedAlwaysAs(sql.raw(facilityBits)),
    officialStars: integer().generatedAlwaysAs(sql`(facts->>'stars')::int`),
    /** What `costsAtMost` of the rules compares. */
    priceAmount: doublePrecision().generatedAlwaysAs(
      sql.raw(`coalesce((${price}->>'amount')::float8, case when type = 'free' then 0 end)`),
    ),
    priceCurrency: text().generatedAlwaysAs(sql.raw(`${price}->>'currency'`)),
    /** `vectorOf` of the rules: nearness has no special case at 180° or the poles. */
    earth: cube().generatedAlwaysAs(
      sql`cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])`,
    ),
    cellX: integer().generatedAlwaysAs(cell('(lon + 180) / 360')),
    cellY: integer().generatedAlwaysAs(cell('(lat + 90) / 180')),
  },
  (table) => [
    index()
      .on(table.creatorId)
      .where(sql`creator_id is not null`),
    index()
      .on(table.mergedInto)
      .where(sql`merged_into is not null`),
    index('pitches_outdated')
      .on(table.id)
      .where(sql`outdated`),
    index('pitches_nearest').using('gist', table.earth).where(isListed),
    index('pitches_best')
      .on(sql`(-rank)`, table.id)
      .where(isListed),
    index('pitches_named')
      .using('gin', table.foldedName.op('gin_trgm_ops'))
      // In kB. Every search reads the pending list, and without one an import takes far longer.
      .with({ gin_pending_list_limit: 256 })
      .where(isListed),
    // It holds all that clusters count by, so that they are counted without reading the table.
    index('pitches_in_view')
      .on(
        table.lon,
        table.lat,
        table.cellX,
        table.cellY,
        table.serial,
        table.roomM,
        table.avgRating,
        table.facilityBits,
        table.type,
        table.officialStars,
        table.priceAmount,
        table.priceCurrency,
        table.openDays,
      )
      .where(isListed),
  ],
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
