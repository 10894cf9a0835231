import { finestClusterLevel, ratingPrior } from '@caravan/rules';
import { pitchTypes, type FactsChange, type PitchSource, type PitchType } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../../core/database/columns';
import { users } from '../../../core/database/users.table';
import { tagsExpression } from './name-tags';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

const eachStar = [1, 2, 3, 4, 5];
const reviewCount = `(${eachStar.map((stars) => `histogram[${stars}]`).join(' + ')})`;
const starSum = `(${eachStar.map((stars) => `${stars} * histogram[${stars}]`).join(' + ')})`;
const rank = `least(1, ${reviewCount}) * (${starSum} + ${ratingPrior.reviews * ratingPrior.stars})::float8 / (${reviewCount} + ${ratingPrior.reviews})`;
const gridShare = { x: '(lon + 180) / 360', y: '(lat + 90) / 180' };
const cellAt = (axis: 'x' | 'y', level = finestClusterLevel) =>
  `least(${2 ** level - 1}, floor(${gridShare[axis]} * ${2 ** level}))::int`;
const isListed = sql`not hidden`;

export const pitches = pgTable(
  'pitches',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Lets a grid cell that holds one pitch name it: see `pitchCells`. */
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
    /** The position on the unit sphere, where straight distance orders as great circles do. */
    earth: cube().generatedAlwaysAs(
      sql`cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])`,
    ),
    cellX: integer().generatedAlwaysAs(sql.raw(cellAt('x'))),
    cellY: integer().generatedAlwaysAs(sql.raw(cellAt('y'))),
    tags: integer()
      .array()
      .generatedAlwaysAs(sql.raw(tagsExpression(cellAt, rank))),
  },
  (table) => [
    index('pitches_earth').using('gist', table.earth).where(isListed),
    ...pitchTypes.map((type) =>
      index(`pitches_earth_${type}`)
        .using('gist', table.earth)
        .where(sql.raw(`not hidden and type = '${type}'`)),
    ),
    index('pitches_name_tags')
      .using('gin', table.foldedName.op('gin_trgm_ops'), table.tags)
      .with({ fastupdate: 'off' })
      .where(isListed),
    index('pitches_rank')
      .on(sql`(-rank)`, table.id)
      .where(isListed),
    index()
      .on(table.creatorId)
      .where(sql`creator_id is not null`),
  ],
);

/** Running sums of the listed pitches in each cell of the wider grid levels. */
export const pitchCells = pgTable(
  'pitch_cells',
  {
    level: smallint().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    type: text().notNull(),
    roomM: doublePrecision().notNull(),
    count: integer().notNull(),
    // In millionths of a degree: sums of whole numbers do not drift.
    latSum: bigint({ mode: 'number' }).notNull(),
    lonSum: bigint({ mode: 'number' }).notNull(),
    /** With a count of one, the serial of that pitch. */
    serialSum: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.level, table.x, table.y, table.type, table.roomM] })],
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
