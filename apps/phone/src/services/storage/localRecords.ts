import { stampAfter } from '@caravan/rules';
import {
  oldestStamp,
  parentIdOf,
  recordParents,
  recordSchemas,
  type RecordInput,
  type RecordType,
} from '@caravan/schema';
import { readBatches, type KeyValue } from './keyValue';
import { Outbox } from './outbox';
import { decode, encode, keyOf, type LocalRecord } from './storedRecord';
import type { WriteQueue } from './writeQueue';

export type { LocalRecord };

/** `data: null` deletes the record and all below it. */
export type RecordChange = {
  [Type in RecordType]: { type: Type; id: string; data: RecordInput<Type> | null };
}[RecordType];

const parentTypes = new Set(Object.values(recordParents).map(({ type }) => type));

/** One account's personal records: in memory for reading, and one key each on the device. */
export class LocalRecords {
  readonly outbox = new Outbox();
  private readonly records = new Map<string, LocalRecord>();
  private readonly listeners = new Set<(changed: LocalRecord[]) => void>();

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

  all(): LocalRecord[] {
    return [...this.records.values()];
  }

  /** Reads these types from the device, and returns how many records were unreadable. */
  async load(types: readonly RecordType[], storedKeys: readonly string[]): Promise<number> {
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
    const fresh = loaded.filter(({ type, id }) => !this.get(type, id));
    for (const record of fresh) this.hold(record);
    this.announce(fresh);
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

  /** For sync: keeps a version without telling the screens. */
  keep(version: LocalRecord): void {
    this.keepOnDevice(version);
    this.hold(version);
  }

  /** For sync: keeps a version that only a later release of the app can read. */
  keepOnDevice(version: LocalRecord): void {
    this.queue.put(keyOf(version.type, version.id), encode(version));
  }

  /** Tells the screens how these records stand now. */
  announce(records: readonly LocalRecord[]): void {
    if (records.length === 0) return;
    const current = records.map((record) => this.get(record.type, record.id) ?? record);
    for (const listener of this.listeners) listener(current);
  }

  private versionOf({ type, id, data }: RecordChange, updatedAt: string): LocalRecord {
    return {
      type,
      id,
      updatedAt,
      data: data && recordSchemas[type].parse(data),
      pending: true,
      base: this.get(type, id)?.base ?? null,
      ownStamp: updatedAt,
    };
  }

  /** Later than the version it replaces, whatever the device's clock says. */
  private nextStamp({ type, id }: RecordChange): string {
    const { updatedAt = oldestStamp, ownStamp = oldestStamp } = this.get(type, id) ?? {};
    return stampAfter(ownStamp > updatedAt ? ownStamp : updatedAt, this.now());
  }

  private withDescendants(changes: readonly RecordChange[]): RecordChange[] {
    const deleted = new Set(
      changes
        .filter(({ type, data }) => !data && parentTypes.has(type))
        .map(({ type, id }) => keyOf(type, id)),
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
    for (const version of versions) this.keep(version);
    this.announce(versions);
  }

  private hold(version: LocalRecord): void {
    this.records.set(keyOf(version.type, version.id), version);
    this.outbox.note(version);
  }
}
