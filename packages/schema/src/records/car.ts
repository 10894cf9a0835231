import { z } from 'zod';
import { textField } from '../fields';
import { saying } from '../problems';

export const licences = ['B', 'B96', 'BE'] as const;
export type Licence = (typeof licences)[number];

export const tongueLimitKg = z.number().min(20).max(1_500);

const optionalKg = (min: number, max: number) =>
  z.number().min(min).max(max).nullable().default(null);
const optionalMm = (min: number, max: number) => z.int().min(min).max(max).nullable().default(null);

/** Null is unknown, and what rests on it is not checked. */
export const carFigures = z.strictObject({
  emptyMassKg: optionalKg(400, 10_000),
  /** Whether the empty mass counts a driver, as field G of an EU registration paper does. */
  includesDriver: z.boolean().default(false),
  gvmKg: optionalKg(400, 15_000),
  /** The most that car and caravan may weigh together. */
  trainLimitKg: optionalKg(800, 30_000),
  towingLimitKg: optionalKg(100, 15_000),
  maxTongueKg: tongueLimitKg.nullable().default(null),
  rearAxleLimitKg: optionalKg(300, 10_000),
  emptyRearAxleKg: optionalKg(150, 6_000),
  wheelbaseMm: optionalMm(1_500, 5_000),
  /** From the rear axle to the towball. */
  overhangMm: optionalMm(300, 2_500),
  licence: z.enum(licences).nullable().default(null),
});

export const carSchema = carFigures.extend({ name: textField(1, 60) });

export const aboveEmptyMass = saying({
  en: 'This must be more than the empty mass.',
  de: 'Sie muss über der Leermasse liegen.',
});

const rises = (lower: number | null, higher: number | null) =>
  lower === null || higher === null || lower < higher;

/** The editor also catches figures that are valid alone but not together. */
export const carEntrySchema = carSchema
  .refine((car) => rises(car.emptyMassKg, car.gvmKg), { path: ['gvmKg'], ...aboveEmptyMass })
  .refine((car) => rises(car.gvmKg ?? car.emptyMassKg, car.trainLimitKg), {
    path: ['trainLimitKg'],
    ...saying({
      en: 'This must be more than the car’s own mass.',
      de: 'Sie muss über der Masse des Autos liegen.',
    }),
  })
  .refine((car) => rises(car.emptyRearAxleKg, car.rearAxleLimitKg), {
    path: ['emptyRearAxleKg'],
    ...saying({
      en: 'This must be less than the axle’s limit.',
      de: 'Sie muss unter der zulässigen Achslast liegen.',
    }),
  });
