import type { Bounds } from '@caravan/rules';
import { keptPitchSchema, pitchSchema, type KeptPitch, type Pitch } from '@caravan/schema';
import { z } from 'zod';
import { accountStorage, type AccountStorage } from './accountStorage';
import { keysPerCall, readBatches, type KeyValue } from './keyValue';

export const cacheLimits = { listed: 1000, opened: 100, areas: 20 } as const;

export interface KeptArea {
  id: string;
  name: string;
  bounds: Bounds;
  keptAt: string;
  count: number;
}

const edge = z.number();
/** A reason to hold pitches. One that is on no shelf is deleted. */
const shelfSchema = z.object({
  ids: z.array(z.string()),
  area: z
    .object({
      name: z.string(),
      keptAt: z.string(),
      bounds: z.object({ south: edge, west: edge, north: edge, east: edge }),
    })
    .optional(),
});
type Shelf = z.infer<typeof shelfSchema>;

/** A list gives only the row. Opening or keeping a pitch adds the rest. */
const entrySchema = z.object({ row: pitchSchema, kept: keptPitchSchema.optional() });
export type CachedPitch = z.infer<typeof entrySchema>;

const shelfPrefix = 'pitches/shelf/';
const entryPrefix = 'pitches/entry/';

/** What cannot be read counts as not cached: the server still has it. */
function decode<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

const entryOf = (kept: KeptPitch): CachedPitch => ({ row: pitchSchema.parse(kept.pitch), kept });

/**
 * Pitches on the device, for use with no signal. It writes past the queue of personal records,
 * so that a cache that does not fit never holds those up.
 */
export class PitchCache {
  private shelves: Map<string, Shelf> | undefined;
  /** Read only when a search needs them. */
  private rows: Map<string, Pitch> | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValue) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  allPitches(): Promise<Pitch[]> {
    return this.inTurn(async (shelves) => {
      if (!this.rows) {
        const rows = new Map<string, Pitch>();
        for await (const { row } of this.readEach(
          [...heldIds(shelves)],
          entrySchema.pick({ row: true }),
        ))
          rows.set(row.id, row);
        this.rows = rows;
      }
      return [...this.rows.values()];
    });
  }

  find(ids: readonly string[]): Promise<Map<string, CachedPitch>> {
    return this.inTurn(() => this.read(ids));
  }

  /** Newest first. */
  areas(): Promise<KeptArea[]> {
    return this.inTurn((shelves) =>
      [...shelves]
        .flatMap(([id, { ids, area }]) => (area ? [{ id, count: ids.length, ...area }] : []))
        .sort((a, b) => (a.keptAt < b.keptAt ? 1 : -1)),
    );
  }

  noteListed(pitches: readonly Pitch[]): Promise<void> {
    return this.change(async (shelves) => {
      const ids = pitches.map(({ id }) => id);
      const before = await this.read(ids);
      const entries = pitches.map((pitch) => {
        const row = pitchSchema.parse(pitch);
        const kept = before.get(row.id)?.kept;
        return { row, kept: kept && { ...kept, pitch: { ...kept.pitch, ...row } } };
      });
      await this.shelve(
        shelves,
        'listed',
        latest(ids, shelves.get('listed'), cacheLimits.listed),
        entries,
      );
    });
  }

  /** Reviews and tips that have not come yet stay as they were. */
  noteOpened({
    pitch,
    reviews,
    tips,
  }: Pick<KeptPitch, 'pitch'> & Partial<KeptPitch>): Promise<void> {
    return this.change(async (shelves) => {
      const before = (await this.read([pitch.id])).get(pitch.id)?.kept;
      const kept = {
        pitch,
        reviews: reviews ?? before?.reviews ?? [],
        tips: tips ?? before?.tips ?? [],
      };
      const shelf = latest([pitch.id], shelves.get('opened'), cacheLimits.opened);
      await this.shelve(shelves, 'opened', shelf, [entryOf(kept)]);
    });
  }

  holdSaved(ids: readonly string[]): Promise<void> {
    return this.change((shelves) => this.shelve(shelves, 'saved', { ids: [...ids] }, []));
  }

  /** Replaces the area of this id. If the device refuses, the area stays as it was. */
  keepArea({ id, ...area }: Omit<KeptArea, 'count'>, pitches: readonly KeptPitch[]): Promise<void> {
    const ids = pitches.map(({ pitch }) => pitch.id);
    return this.change((shelves) => this.shelve(shelves, id, { ids, area }, pitches.map(entryOf)));
  }

  removeArea(id: string): Promise<void> {
    return this.change(async (shelves) => {
      const ids = shelves.get(id)?.ids ?? [];
      await this.storage.removeMany([shelfPrefix + id]);
      shelves.delete(id);
      await this.removeUnheld(shelves, ids);
    });
  }

  /** For a pitch that the server has deleted or hidden. */
  forget(id: string): Promise<void> {
    return this.change(() => this.remove([id]));
  }

  /** Takes out the reviews and tips of an author whom the user has blocked. */
  dropAuthor(authorId: string): Promise<void> {
    return this.change(async (shelves) => {
      const changed: CachedPitch[] = [];
      const byOthers = (written: { authorId: string | null }) => written.authorId !== authorId;
      for await (const { row, kept } of this.readEach([...heldIds(shelves)], entrySchema)) {
        if (!kept || [...kept.reviews, ...kept.tips].every(byOthers)) continue;
        const tips = kept.tips.filter(byOthers);
        const pitch = { ...kept.pitch, ...row, topTip: tips[0]?.text ?? null };
        changed.push(entryOf({ pitch, reviews: kept.reviews.filter(byOthers), tips }));
      }
      await this.write(changed);
    });
  }

  private async shelve(
    shelves: Map<string, Shelf>,
    name: string,
    shelf: Shelf,
    entries: CachedPitch[],
  ) {
    const before = shelves.get(name)?.ids ?? [];
    try {
      await this.write(entries);
      await this.storage.setMany({ [shelfPrefix + name]: JSON.stringify(shelf) });
      shelves.set(name, shelf);
    } finally {
      await this.removeUnheld(shelves, [...before, ...entries.map(({ row }) => row.id)]);
    }
  }

  private async write(entries: readonly CachedPitch[]) {
    for (const batch of batchesOf(entries)) {
      await this.storage.setMany(
        Object.fromEntries(
          batch.map((entry) => [entryPrefix + entry.row.id, JSON.stringify(entry)]),
        ),
      );
      for (const { row } of batch) this.rows?.set(row.id, row);
    }
  }

  private removeUnheld(shelves: Map<string, Shelf>, ids: readonly string[]) {
    const held = heldIds(shelves);
    return this.remove(ids.filter((id) => !held.has(id)));
  }

  private async remove(ids: readonly string[]) {
    for (const batch of batchesOf(ids))
      await this.storage.removeMany(batch.map((id) => entryPrefix + id));
    for (const id of ids) this.rows?.delete(id);
  }

  private async read(ids: readonly string[]) {
    const entries = new Map<string, CachedPitch>();
    for await (const entry of this.readEach(ids, entrySchema)) entries.set(entry.row.id, entry);
    return entries;
  }

  private async *readEach<Value>(ids: readonly string[], schema: z.ZodType<Value>) {
    for await (const batch of readBatches(
      this.storage,
      ids.map((id) => entryPrefix + id),
    ))
      yield* batch.flatMap(([, text]) => decode(text, schema) ?? []);
  }

  private async readShelves() {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(shelfPrefix));
    const shelves = new Map<string, Shelf>();
    for await (const batch of readBatches(this.storage, keys)) {
      for (const [key, text] of batch)
        shelves.set(key.slice(shelfPrefix.length), decode(text, shelfSchema) ?? { ids: [] });
    }
    return shelves;
  }

  /** One at a time, since most steps read what they then write. */
  private inTurn<Result>(
    step: (shelves: Map<string, Shelf>) => Result | Promise<Result>,
  ): Promise<Result> {
    const turn = this.lastTurn.then(async () => step((this.shelves ??= await this.readShelves())));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async change(step: (shelves: Map<string, Shelf>) => Promise<void>): Promise<void> {
    await this.inTurn(step);
    for (const listener of this.listeners) listener();
  }
}

function heldIds(shelves: Map<string, Shelf>): Set<string> {
  return new Set([...shelves.values()].flatMap(({ ids }) => ids));
}

function latest(ids: readonly string[], shelf: Shelf | undefined, limit: number): Shelf {
  return { ids: [...new Set([...ids, ...(shelf?.ids ?? [])])].slice(0, limit) };
}

function* batchesOf<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length; start += keysPerCall)
    yield items.slice(start, start + keysPerCall);
}

const caches = new WeakMap<AccountStorage, PitchCache>();

/** The open account's cache. */
export function pitchCache(): PitchCache {
  const account = accountStorage();
  const cache = caches.get(account) ?? new PitchCache(account.keyValue);
  caches.set(account, cache);
  return cache;
}
