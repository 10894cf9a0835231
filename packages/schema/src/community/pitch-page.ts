import { z } from 'zod';
import { idField } from '../fields';

export const pagesPerRequest = 50;

/** `GET /pitches/pages?ids=a,b` → Page<KeptPitch>. Those that the caller cannot see are left out. */
export const pagesQuerySchema = z.object({
  ids: z.preprocess(
    (ids) => (typeof ids === 'string' ? ids.match(/[^\s,]+/g) : ids),
    z.array(idField).min(1).max(pagesPerRequest),
  ),
});
export type PagesQuery = z.infer<typeof pagesQuerySchema>;
