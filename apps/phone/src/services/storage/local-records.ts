import {
  parentIdOf,
  recordParents,
  recordSchemas,
  type RecordInput,
  type RecordType,
} from '@caravan/schema';
import { z } from 'zod';
import { readBatches, type KeyValue } from './key-value';
import type { WriteQueue } from './write-queue';

export const oldestStamp = new Date(0).toISOString();

/** A record as it lies on the device. A deleted one stays as a marker, without data. */
export interface LocalRecord {
  type: RecordType;
  id: string;
  updatedAt: string;
  data: object | null;
  /** The server has not acknowledged this version. */
  pending: boolean;
}

/** `data: null` deletes the record and all below it. */
export type RecordChange = {
  [Type in RecordType]: { type: Type; id: string; data: RecordInput<Type> | null };
}[RecordType];

const format = 1;
const storedSchema = z.object({
  format: z.literal(format),
  updatedAt: z.string(),
  data: z.unknown(),
  pending: z.boolean(),
});

const keyOf = (type: RecordType, id: string) => `record/${type}/${id}`;

function decode(type: RecordType, id: string, text: string | null): LocalRecord | undefined {
  try {
    const { updatedAt, data, pending } = storedSchema.parse(JSON.parse(text ?? ''));
    return {
      type,
      id,
      updatedAt,
      pending,
      data: data === null ? null : recordSchemas[type].parse(data),
    };
  } catch {
    return undefined;
  }
}

/** One account's personal records: in memory for reading, and one key each on the device. */
export class LocalRecords {
  private readonly records = new Map<string, LocalRecord>();
  private readonly listeners = new Set<(changed: LocalRecord[]) => void>();
  private storedKeys: Promise<string[]> | undefined;

  constructor(
    private readonly storage: KeyValue,
    private readonly queue: WriteQueue,
    private readonly now: () => number = Date.now,
  ) {}

  subscribe(listener: (changed: LocalRecord[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  get(type: RecordType, id: string): LocalRecord | undefined {
    return this.records.get(keyOf(type, id));
  }

  /** Reads these types from the device, and returns how many records were unreadable. */
  async load(types: readonly RecordType[]): Promise<number> {
    const storedKeys = await (this.storedKeys ??= this.storage.getAllKeys());
    const loaded: LocalRecord[] = [];
    let unreadable = 0;
    for (const type of types) {
      const prefix = keyOf(type, '');
      for await (const batch of readBatches(
        this.storage,
        storedKeys.filter((key) => key.startsWith(prefix)),
      )) {
        for (const [key, text] of batch) {
          const record = decode(type, key.slice(prefix.length), text);
          if (record) loaded.push(record);
          else unreadable += 1;
        }
      }
    }
    this.publish(loaded.filter(({ type, id }) => !this.get(type, id)));
    return unreadable;
  }

  /** Applies the user's edits together. Throws, changing nothing, if one breaks its schema. */
  change(changes: readonly RecordChange[]): void {
    this.store(
      this.withDescendants(changes).map((change) => this.versionOf(change, this.nextStamp(change))),
    );
  }

  /** Adds defaults that this device has never held. Any real edit or deletion outranks them. */
  seed(defaults: readonly RecordChange[]): void {
    this.store(
      defaults
        .filter(({ type, id }) => !this.get(type, id))
        .map((change) => this.versionOf(change, oldestStamp)),
    );
  }

  private versionOf({ type, id, data }: RecordChange, updatedAt: string): LocalRecord {
    return { type, id, updatedAt, pending: true, data: data && recordSchemas[type].parse(data) };
  }

  /** Later than the version it replaces, whatever the device's clock says. */
  private nextStamp({ type, id }: RecordChange): string {
    const previous = Date.parse(this.get(type, id)?.updatedAt ?? oldestStamp);
    return new Date(Math.max(this.now(), previous + 1)).toISOString();
  }

  private withDescendants(changes: readonly RecordChange[]): RecordChange[] {
    const deleted = new Set(
      changes.filter(({ data }) => !data).map(({ type, id }) => keyOf(type, id)),
    );
    if (deleted.size === 0) return [...changes];
    const children: RecordChange[] = [];
    for (const { type, id, data } of this.records.values()) {
      const parent = recordParents[type];
      if (parent && data && deleted.has(keyOf(parent.type, parentIdOf(type, data) ?? '')))
        children.push({ type, id, data: null });
    }
    return [...changes, ...this.withDescendants(children)];
  }

  private store(versions: LocalRecord[]): void {
    for (const { type, id, ...stored } of versions)
      this.queue.put(keyOf(type, id), JSON.stringify({ format, ...stored }));
    this.publish(versions);
  }

  private publish(versions: LocalRecord[]): void {
    if (versions.length === 0) return;
    for (const version of versions) this.records.set(keyOf(version.type, version.id), version);
    for (const listener of this.listeners) listener(versions);
  }
}
