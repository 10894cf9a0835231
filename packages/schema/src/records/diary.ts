import { z } from 'zod';
import { dateField, idField, instantField, positionSchema, textField } from '../fields';
import { saying } from '../problems';

export const diaryLimits = { photos: 20, positions: 1000, pointsPerPart: 5000 } as const;

export const tripSchema = z.strictObject({
  title: textField(1, 120),
  startDate: dateField,
  endDate: dateField.nullable().default(null),
});

export const tripFormSchema = tripSchema.refine(
  ({ startDate, endDate }) => endDate === null || endDate >= startDate,
  {
    ...saying({
      en: 'The trip cannot end before it starts.',
      de: 'Die Reise kann nicht vor ihrem Beginn enden.',
    }),
    path: ['endDate'],
  },
);

/** `afterBreak`: no leg leads here from the point before, as after a ferry. */
export const linePointSchema = positionSchema.extend({ afterBreak: z.literal(true).optional() });
export type LinePoint = z.infer<typeof linePointSchema>;

export const routePointSchema = positionSchema.extend({ t: instantField.nullable().default(null) });
export type RoutePoint = z.infer<typeof routePointSchema>;

export const diaryEntrySchema = z.strictObject({
  tripId: idField,
  date: dateField,
  pitchId: idField.nullable().default(null),
  /** Names and places the pitch with no signal. */
  pitch: positionSchema.extend({ name: textField(1, 200) }).optional(),
  text: textField(0, 20_000).default(''),
  photoKeys: z.array(idField).max(diaryLimits.photos).default([]),
  /** Points added one at a time. They follow those of the entry's route parts. */
  route: z.array(routePointSchema).max(diaryLimits.positions).optional(),
});

const stepsField = z
  .string()
  .max(diaryLimits.pointsPerPart * 14)
  .regex(/^[-\d,]*$/);

/**
 * A stretch of an imported route. Each column holds whole numbers between commas, each the step
 * from the one before: millionths of a degree, and seconds since 1970 (empty where unknown).
 * A row with no position is a break. Parts follow each other in the order of their ids.
 */
export const routePartSchema = z.strictObject({
  entryId: idField,
  lat: stepsField,
  lon: stepsField,
  time: stepsField,
});
