import { z } from 'zod';
import { idField, textField } from '../fields';
import { saying } from '../problems';
import { beyondTheCaravan, type CaravanExtent, fieldsBeyond, offsetMm, zoneCodes } from './caravan';
import { rackCodes } from './load';

const fittingKinds = ['gas', 'tank', 'battery', 'equipment', ...rackCodes] as const;
export type FittingKind = (typeof fittingKinds)[number];

/** Usual places, which follow the caravan's dimensions. `wheels` is just ahead of the tyres. */
export const fittingSpots = ['drawbar', ...zoneCodes, 'wheels', 'middle', 'rearWall'] as const;
export type FittingSpot = (typeof fittingSpots)[number];

/** Pieces or bottles, or the litres in a tank. */
export const fittingAmount = z.number().min(0).max(1_000);

/** Something that belongs to the caravan, and so counts in every plan. */
export const fittingSchema = z.strictObject({
  caravanId: idField,
  kind: z.enum(fittingKinds),
  name: textField(1, 60),
  catalogueId: textField(1, 60).nullable().default(null),
  /** One piece, one full bottle, or what the full tank holds. */
  massKg: z.number().min(0.1).max(1_000),
  /** The amount in plans that set none. */
  usual: fittingAmount.default(1),
  spot: z.enum(fittingSpots),
  /** Taped distances, which take the place of the spot's. */
  xMm: offsetMm.nullable().default(null),
  yMm: offsetMm.nullable().default(null),
  /** The most that a rack may carry. */
  limitKg: z.number().min(1).max(500).nullable().default(null),
});

/** A fitting as it is entered. `since` is the first weighing that it was like this for, if any. */
export const fittingEntrySchema = (caravan: CaravanExtent) =>
  fittingSchema.extend({ since: z.string().nullable() }).superRefine((fitting, context) => {
    const { kind, usual, massKg, xMm, yMm } = fitting;
    const refuse = (field: string, wording: ReturnType<typeof saying>) =>
      context.addIssue({ code: 'custom', path: [field], ...wording });

    if (kind !== 'tank' && !Number.isInteger(usual))
      refuse(
        'usual',
        saying({ en: 'Enter a whole number.', de: 'Bitte eine ganze Zahl eingeben.' }),
      );
    if (kind === 'tank' && usual > massKg)
      refuse(
        'usual',
        saying({ en: 'The tank does not hold that much.', de: 'So viel fasst der Tank nicht.' }),
      );
    for (const field of fieldsBeyond(caravan, { xMm: xMm ?? 0, yMm: yMm ?? 0 }))
      refuse(field, beyondTheCaravan);
  });
