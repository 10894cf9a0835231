import { z } from 'zod';
import { dateField, idField, textField } from '../fields';
import { saying } from '../problems';
import { caravanMassKg, caravanSchema, zoneCodeField } from './caravan';
import { fittingAmount, fittingSchema } from './fitting';

const loadKg = z.number().min(0).max(1_000_000);

/** What was on board, by place, so that later dimensions give it the right levers. */
const weighedLoadSchema = z.strictObject({
  zoneKg: z.partialRecord(zoneCodeField, loadKg),
  fittings: z
    .array(
      fittingSchema
        .pick({ kind: true, massKg: true, spot: true, xMm: true, yMm: true })
        .extend({ id: idField, amount: fittingAmount, cargoKg: loadKg }),
    )
    .max(200),
  carId: idField.nullable(),
  /** People, pets and luggage, with the driver. */
  carLoadKg: loadKg,
});
export type WeighedLoad = z.infer<typeof weighedLoadSchema>;

const seenFittingSchema = fittingSchema
  .pick({ name: true, massKg: true, usual: true, spot: true, xMm: true, yMm: true })
  .extend({ id: idField });

const readingsSchema = z.strictObject({
  tongueKg: z.number().min(1).max(1_500).nullable().default(null),
  /** The whole caravan, unhitched. */
  totalKg: caravanMassKg.nullable().default(null),
  /** The caravan's wheels alone, hitched. */
  axleKg: caravanMassKg.nullable().default(null),
  /** The car's wheels alone, hitched. */
  carKg: z.number().min(400).max(15_000).nullable().default(null),
  trainKg: z.number().min(500).max(30_000).nullable().default(null),
});
export type Readings = z.infer<typeof readingsSchema>;
export const readingNames = readingsSchema.keyof().options;

/** What the scales showed, with the load that it was taken for. */
export const weighingSchema = readingsSchema.extend({
  caravanId: idField,
  date: dateField,
  /** Null for the caravan with nothing packed. */
  planName: textField(1, 60).nullable().default(null),
  load: weighedLoadSchema,
  /** The fittings as last changed in sight of this weighing. The owner is asked about any other change. */
  fittingsSeen: z.array(seenFittingSchema).optional(),
});

/** A weighing as it is entered: which plan was on board, and perhaps a tape measurement too. */
export const weighingEntrySchema = readingsSchema
  .extend({ plan: z.string(), axleToCouplingMm: caravanSchema.shape.axleToCouplingMm.nullable() })
  .refine((entry) => readingNames.some((name) => entry[name] !== null), {
    path: ['tongueKg'],
    ...saying({
      en: 'Enter this, or a figure from a weighbridge ticket.',
      de: 'Gib diesen Wert ein oder einen vom Wiegeschein.',
    }),
  });
