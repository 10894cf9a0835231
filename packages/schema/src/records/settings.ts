import { z } from 'zod';
import { languages } from '../language';

export const unitSystems = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof unitSystems)[number];

/** Every account has one settings record, under this id. */
export const settingsId = '00000000-0000-4000-8000-000000000001';

export const settingsSchema = z.strictObject({
  units: z.enum(unitSystems).default('metric'),
  /** Null follows the device. */
  language: z.enum(languages).nullable().default(null),
});
