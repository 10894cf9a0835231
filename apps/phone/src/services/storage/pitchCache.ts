// Pitches on the device, for use with no signal. A key is only ever replaced whole, so writes need
// no order. They go past the queue of personal records: a cache that does not fit never holds it up.
import {
  keptPitchSchema,
  pitchDetailSchema,
  pitchFactsSchema,
  pitchSchema,
  unknownFacts,
} from '@caravan/schema';
import { z } from 'zod';
import { accountStorage } from './accountStorage';
import { decodeJson } from './decodeJson';
import { keysPerCall, readBatches } from './keyValue';

export const cacheLimits = { browsed: 1000, areas: 20 } as const;

export function* batchesOf<Item>(items: readonly Item[], size = keysPerCall) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Values of one kind, by id. What cannot be read counts as not there: the server still has it. */
export function shelf<Value>(prefix: string, schema: z.ZodType<Value>) {
  const ids = async () =>
    (await accountStorage().keyValue.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  return {
    ids,
    async read(wanted?: readonly string[]): Promise<[string, Value][]> {
      const { keyValue } = accountStorage();
      const keys = (wanted ?? (await ids())).map((id) => prefix + id);
      const found: [string, Value][] = [];
      for await (const batch of readBatches(keyValue, keys)) {
        for (const [key, text] of batch) {
          const value = decodeJson(text, schema);
          if (value) found.push([key.slice(prefix.length), value]);
        }
      }
      return found;
    },
    async write(values: readonly (readonly [string, Value])[]): Promise<void> {
      const { keyValue } = accountStorage();
      for (const batch of batchesOf(values)) {
        const texts = batch.map(([id, value]) => [prefix + id, JSON.stringify(value)] as const);
        await keyValue.setMany(Object.fromEntries(texts));
      }
    },
    async remove(unwanted: readonly string[]): Promise<void> {
      const { keyValue } = accountStorage();
      for (const batch of batchesOf(unwanted))
        await keyValue.removeMany(batch.map((id) => prefix + id));
    },
  };
}

/** A fact that came after the copy was made is not known. */
export const storedPitchSchema = pitchSchema.extend({
  facts: pitchFactsSchema
    .strip()
    .partial()
    .transform((facts) => ({ ...unknownFacts, ...facts })),
});

const inRow = Object.fromEntries(pitchSchema.keyof().options.map((name) => [name, true]));
export const beyondRowSchema = pitchDetailSchema.omit(
  inRow as Record<keyof typeof pitchSchema.shape, true>,
);
/** What a pitch's page shows beyond its row. */
export const pitchPageSchema = beyondRowSchema.extend(keptPitchSchema.omit({ pitch: true }).shape);
export type PitchPage = z.infer<typeof pitchPageSchema>;

const edge = z.number();
const areaSchema = z.object({
  ids: z.array(z.string()),
  /** The small photos that are kept with it. */
  photoKeys: z.array(z.string()).default([]),
  area: z.object({
    name: z.string(),
    keptAt: z.string(),
    bounds: z.object({ south: edge, west: edge, north: edge, east: edge }),
  }),
});
export type StoredArea = z.infer<typeof areaSchema>;

export const pitchCache = {
  /** The pitch is null once the server no longer has it. `browsedAt` is 0 for an area's. */
  rows: shelf(
    'pitches/row/',
    z.object({ pitch: storedPitchSchema.nullable(), browsedAt: z.number() }),
  ),
  pages: shelf('pitches/page/', pitchPageSchema),
  areas: shelf('pitches/shelf/', areaSchema),
  blocks: shelf('pitches/blocks/', z.array(z.string())),
};

/** Leaves what is saved, kept or among the latest browsed. Returns the ids that went. */
export async function trimPitchCache(savedIds: readonly string[]): Promise<string[]> {
  const { rows, pages, areas } = pitchCache;
  const held = new Set([...savedIds, ...(await areas.read()).flatMap(([, { ids }]) => ids)]);
  const loose = (await rows.ids()).filter((id) => !held.has(id));
  const latest = (await rows.read(loose))
    .filter(([, { browsedAt }]) => browsedAt > 0)
    .sort(([, a], [, b]) => b.browsedAt - a.browsedAt)
    .slice(0, cacheLimits.browsed);
  for (const [id] of latest) held.add(id);
  const unwanted = loose.filter((id) => !held.has(id));
  await pages.remove(unwanted);
  await rows.remove(unwanted);
  return unwanted;
}
