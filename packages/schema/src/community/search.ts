import { z } from 'zod';
import { dateField, latitudeField, longitudeField, textField } from '../fields';
import { saying } from '../problems';
import { currencyField } from './stay';
import { facilities, pitchDetailSchema, pitchSchema, pitchTypes } from './pitch';
import { cursorField, pageSchema, queryChoices, queryNumber, queryPositions } from './query';
import { reviewSchema, tipSchema } from './review';

export const searchLimits = {
  pageSize: 50,
  queryLength: 120,
  radiusKm: 20_100,
  stops: 10,
  withinKm: 200,
  usualWithinKm: 20,
} as const;
export const areaLimits = { pitches: 3000, pageSize: 100, reviews: 20, tips: 10 } as const;

/** Send a query through `toQueryParams`. */
const filtersSchema = z.object({
  q: textField(0, searchLimits.queryLength)
    .optional()
    .describe("Words in the pitch's names or town, in any order, as people type them."),
  type: queryChoices(pitchTypes).optional().describe('Any of these.'),
  minRating: queryNumber(z.number().min(1).max(5))
    .optional()
    .describe("The campers' rating as it is shown, from this up."),
  facilities: queryChoices(facilities).optional().describe('All of these, known to be there.'),
  outfitM: queryNumber(z.number().min(1).max(40))
    .optional()
    .describe(
      'Leaves out what is known to refuse caravans or to be shorter, to 10 cm. A length that a reviewer got in with counts.',
    ),
  minStars: queryNumber(z.int().min(1).max(5))
    .optional()
    .describe('At least this many official stars, known to be there.'),
  maxPrice: queryNumber(z.number().min(0).max(1_000_000))
    .optional()
    .describe(
      'Free, or known to cost at most this a night. What reviewers paid counts before the listed price.',
    ),
  currency: currencyField.optional().describe('That of maxPrice; EUR unless given.'),
  openOn: dateField.optional().describe('Leaves out what is known to be closed on this day.'),
  openUntil: dateField
    .optional()
    .describe('With openOn, leaves out what is known to be closed on any day up to this one.'),
  via: queryPositions(2, searchLimits.stops)
    .optional()
    .describe(
      'Only what lies near the great circles between these stops, as 48.78,9.18;45.6,10.7.',
    ),
  within: queryNumber(z.number().positive().max(searchLimits.withinKm))
    .optional()
    .describe(`Km from the way of via; ${searchLimits.usualWithinKm} unless given.`),
});
export type PitchFilters = z.infer<typeof filtersSchema>;

/** `west` is greater than `east` across 180°. */
const edgesSchema = z.object({
  west: queryNumber(longitudeField),
  south: queryNumber(latitudeField),
  east: queryNumber(longitudeField),
  north: queryNumber(latitudeField),
});
export type Edges = z.infer<typeof edgesSchema>;

const isUpright = ({ south = 0, north = 0 }: Partial<Edges>) => south <= north;
const upsideDown = saying({
  en: 'south must not be greater than north.',
  de: 'south darf nicht größer sein als north.',
});
const hasStayInOrder = ({ openOn, openUntil }: PitchFilters) =>
  openUntil === undefined || (openOn !== undefined && openOn <= openUntil);
const stayOutOfOrder = saying({
  en: 'openUntil needs an openOn that is not after it.',
  de: 'openUntil braucht ein openOn, das nicht danach liegt.',
});
const allOrNone = (...values: unknown[]) =>
  new Set(values.map((value) => value === undefined)).size === 1;

export const pitchSorts = ['distance', 'rating'] as const;
export type PitchSort = (typeof pitchSorts)[number];

/** `GET /pitches` → Page<FoundPitch>. In order of travel, or nearest first, or else best rated first. */
export const pitchSearchSchema = z
  .object({
    ...filtersSchema.shape,
    lat: queryNumber(latitudeField).optional(),
    lon: queryNumber(longitudeField).optional(),
    radius: queryNumber(z.number().positive().max(searchLimits.radiusKm))
      .optional()
      .describe('Km around the position. Without it, distance is no limit.'),
    /** "Search this area": only what lies within these edges. */
    ...edgesSchema.partial().shape,
    sort: z.enum(pitchSorts).optional(),
    cursor: cursorField.optional(),
  })
  .refine(
    ({ lat, lon }) => allOrNone(lat, lon),
    saying({ en: 'Give both lat and lon.', de: 'Bitte lat und lon zusammen angeben.' }),
  )
  .refine(
    ({ lat, radius }) => radius === undefined || lat !== undefined,
    saying({ en: 'A radius needs lat and lon.', de: 'Ein Radius braucht lat und lon.' }),
  )
  .refine(
    ({ west, south, east, north }) => allOrNone(west, south, east, north),
    saying({
      en: 'Give all of west, south, east and north.',
      de: 'Bitte west, south, east und north zusammen angeben.',
    }),
  )
  .refine(isUpright, upsideDown)
  .refine(hasStayInOrder, stayOutOfOrder);
export type PitchSearch = z.infer<typeof pitchSearchSchema>;

/** In straight lines: from the start by the stops before it, and from the line to the pitch. */
const onWaySchema = z.object({ alongKm: z.number(), offKm: z.number() });
export type OnWay = z.infer<typeof onWaySchema>;

export const foundPitchSchema = pitchSchema.extend({
  distanceKm: z.number().nullable(),
  way: onWaySchema.nullable(),
});
export type FoundPitch = z.infer<typeof foundPitchSchema>;

/** `GET /pitches/clusters` → PitchMarkers. */
export const clusterQuerySchema = edgesSchema
  .extend(filtersSchema.shape)
  .refine(isUpright, upsideDown)
  .refine(hasStayInOrder, stayOutOfOrder);
export type ClusterQuery = z.infer<typeof clusterQuerySchema>;

export const pitchClusterSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lon: z.number(),
  count: z.int(),
  /** What to zoom to when it is tapped. */
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});
export type PitchCluster = z.infer<typeof pitchClusterSchema>;

export const pitchPinSchema = pitchSchema.pick({
  id: true,
  name: true,
  lat: true,
  lon: true,
  type: true,
  avgRating: true,
  reviewCount: true,
});
export type PitchPin = z.infer<typeof pitchPinSchema>;

export const pitchMarkersSchema = z.object({
  clusters: z.array(pitchClusterSchema),
  /** Those that stand alone in their cell; at street level, all of them. */
  pitches: z.array(pitchPinSchema),
  total: z.int(),
});
export type PitchMarkers = z.infer<typeof pitchMarkersSchema>;

/** `GET /pitches/area` → AreaPage; a 422 that says to zoom in past `areaLimits.pitches`. */
export const areaQuerySchema = edgesSchema
  .extend({ cursor: cursorField.optional() })
  .refine(isUpright, upsideDown);
export type AreaQuery = z.infer<typeof areaQuerySchema>;

/** A pitch with its newest reviews and most helpful tips, as many as `areaLimits` says. */
export const keptPitchSchema = z.object({
  pitch: pitchDetailSchema,
  reviews: z.array(reviewSchema),
  tips: z.array(tipSchema),
});
export type KeptPitch = z.infer<typeof keptPitchSchema>;

export const areaPageSchema = pageSchema(keptPitchSchema).extend({ total: z.int() });
export type AreaPage = z.infer<typeof areaPageSchema>;
