import { z } from 'zod';

/** A number in a query string. Unlike `z.coerce`, it does not read `lat=` as 0. */
export function queryNumber(field: z.ZodNumber) {
  return z.preprocess(
    (value) =>
      typeof value === 'string' && value.trim() ? Number(value.replace(',', '.')) : value,
    field,
  );
}

/** Choices in a query string, as `type=aire,free` or as a repeated parameter. */
export function queryChoices<const Choice extends string>(choices: readonly Choice[]) {
  return z.preprocess(
    (value) => [
      ...new Set(
        String(value)
          .toLowerCase()
          .match(/[^\s,]+/g),
      ),
    ],
    z.array(z.enum(choices)),
  );
}

export const cursorField = z.string().max(200);

export const pageQuerySchema = z.object({ cursor: cursorField.optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

type QueryValue = string | number | readonly string[] | null | undefined;

/** A query as the server reads it: lists joined by commas, and empty values left out. */
export function toQueryParams(query: Readonly<Record<string, QueryValue>>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(query)
      .map(([name, value]) => [name, String(value ?? '')] as const)
      .filter(([, value]) => value !== ''),
  );
}
