import { z } from 'zod';
import { saying } from '../problems';

/** An ISO 4217 code. */
export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    saying({
      en: 'Give a currency’s code, such as EUR.',
      de: 'Bitte einen Währungscode wie EUR angeben.',
    }),
  );

/** What a review may rate besides the whole. `access` is the way in with a caravan. */
export const aspects = ['access', 'quiet', 'sanitary'] as const;
export type Aspect = (typeof aspects)[number];

const stars = z.int().min(1).max(5);

/** What a review may say about the stay. */
export const staySchema = z
  .strictObject({
    month: z
      .string()
      .refine(
        (month) => /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(month),
        saying({ en: 'Give the month as YYYY-MM.', de: 'Bitte den Monat als JJJJ-MM angeben.' }),
      ),
    /** For one night, everything included. */
    price: z.strictObject({ amount: z.number().min(0).max(100_000), currency: currencyField }),
    /** Car and caravan together. */
    outfitM: z.number().min(3).max(30),
    access: stars,
    quiet: stars,
    sanitary: stars,
  })
  .partial();
export type Stay = z.infer<typeof staySchema>;
