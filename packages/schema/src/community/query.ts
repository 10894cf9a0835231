import { z } from 'zod';
import { latitudeField, longitudeField, type Position } from '../fields';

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

/** Positions in a query string, as `48.78,9.18;45.6,10.7` or as a repeated parameter. */
export function queryPositions(least: number, most: number) {
  const position = z.strictObject({
    lat: queryNumber(latitudeField),
    lon: queryNumber(longitudeField),
  });
  return z.preprocess(
    (value) =>
      [value]
        .flat()
        .join(';')
        .split(';')
        .filter((pair) => pair.trim())
        .map((pair) => {
          const [lat, ...lon] = pair.split(',');
          return { lat, lon: lon.join(' ') };
        }),
    z.array(position).min(least).max(most),
  );
}

export const cursorField = z.string().max(200);

export const pageQuerySchema = z.object({ cursor: cursorField.optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

type QueryValue = string | number | readonly (string | Position)[] | null | undefined;

function textOf(value: QueryValue): string {
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  const hasPositions = value.some((item) => typeof item !== 'string');
  return value
    .map((item) => (typeof item === 'string' ? item : `${item.lat},${item.lon}`))
    .join(hasPositions ? ';' : ',');
}

/** A query as the server reads it: lists joined, and empty values left out. */
export function toQueryParams(query: Readonly<Record<string, QueryValue>>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(query)
      .map(([name, value]) => [name, textOf(value)] as const)
      .filter(([, value]) => value !== ''),
  );
}
