// Lists are paged by the sort key of the last item, so that a page costs the same at any depth.
import type { Page } from '@caravan/schema';
import { z } from 'zod';
import { Refusal } from '../errors/refusal';

const unknownCursor = new Refusal(422, {
  en: 'This cursor does not belong to this list. Load the list again from its start.',
  de: 'Dieser Cursor gehört nicht zu dieser Liste. Bitte die Liste neu laden.',
});

/** PostgreSQL has no year 0. */
export const cursorInstant = z.iso.datetime().regex(/^[1-9]/);

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw unknownCursor;
  }
}

/** Fetch one row more than `size`: it shows that there is a next page. */
export function pageOf<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
