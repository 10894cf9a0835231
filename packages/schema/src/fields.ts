import { z } from 'zod';
import { saying } from './problems';

const loneSurrogate = /[\ud800-\udfff]/u;

/** Trimmed text. PostgreSQL can store neither NUL nor half a surrogate pair. */
export function textField(min: number, max: number) {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(
      (value) => !value.includes('\0') && !loneSurrogate.test(value),
      saying({
        en: 'This contains a character that cannot be stored.',
        de: 'Der Text enthält ein Zeichen, das sich nicht speichern lässt.',
      }),
    );
}

export const idField = z.uuid().toLowerCase();
export const dateField = z.iso.date();
export const instantField = z.iso.datetime({ offset: true });
export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);
export const odometerField = z.int().min(0).max(2_000_000);

export const positionSchema = z.strictObject({ lat: latitudeField, lon: longitudeField });
export type Position = z.infer<typeof positionSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
