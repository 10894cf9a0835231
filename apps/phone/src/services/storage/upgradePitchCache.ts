import { keptPitchSchema } from '@caravan/schema';
import { z } from 'zod';
import { batchesOf, beyondRowSchema, pitchCache, shelf, storedPitchSchema } from './pitchCache';

/** Release 0.2.0 held a row and its page under one key. */
const joined = shelf(
  'pitches/entry/',
  z.object({
    row: storedPitchSchema,
    kept: keptPitchSchema.extend({ pitch: beyondRowSchema }).optional(),
  }),
);

export async function upgradePitchCache(): Promise<void> {
  for (const ids of batchesOf(await joined.ids())) {
    const entries = await joined.read(ids);
    await pitchCache.rows.write(
      entries.map(([id, { row, kept }]) => {
        const topTipAuthorId = kept?.tips.find(({ text }) => text === row.topTip)?.authorId ?? null;
        return [id, { pitch: { ...row, topTipAuthorId }, browsedAt: 1 }];
      }),
    );
    await pitchCache.pages.write(
      entries.flatMap(([id, { kept }]) =>
        kept ? [[id, { ...kept.pitch, reviews: kept.reviews, tips: kept.tips }] as const] : [],
      ),
    );
    await joined.remove(ids);
    await pitchCache.areas.remove(['listed', 'opened', 'saved']);
  }
}
