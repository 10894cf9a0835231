import { noteOn, reapply, stampAfter, type Fields } from '@caravan/rules';
import {
  oldestStamp,
  parentIdOf,
  parentTypes,
  recordParents,
  recordSchemas,
  type RecordInput,
  type RecordType,
} from '@caravan/schema';
import { v7 } from 'uuid';
import { readBatches, type KeyValue } from './keyValue';
import { Outbox } from './outbox';
import { editAfter, isLowering, newEdit, sourceOf, type Step } from './recordEdits';
import { planSeenFitting } from './seenFittings';
import { decode, encode, keyOf, type LocalRecord } from './storedRecord';
import type { WriteQueue } from './writeQueue';

export type { LocalRecord };

export type RecordChange = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    /** Null deletes the record and all below it. */
    data: RecordInput<Type> | null;
    /** The record as the user saw it. With it, only the difference to `data` is applied. */
    from?: RecordInput<Type> | null;
  };
}[RecordType];

type Steps = Map<string, Step>;

const parsed = (type: RecordType, data: object | null): Fields | null =>
  data && recordSchemas[type].parse(data);

/** One account's personal records: in memory for reading, and one key each on the device. */
export class LocalRecords {
  readonly outbox = new Outbox();
  private readonly records = new Map<string, LocalRecord>();
  private readonly liveWeighings = new Map<string, LocalRecord>();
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

  weighings(): LocalRecord[] {
    return [...this.liveWeighings.values()];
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

  /**
   * Applies the user's edits together, and returns the changes that undo them. Throws, changing
   * nothing, if one breaks its schema.
   */
  change(changes: readonly RecordChange[]): RecordChange[] {
    const planned: Steps = new Map();
    for (const change of changes) this.plan(planned, change);
    this.planDescendants(planned, [...planned.values()]);
    for (const step of planned.values())
      if (step.type === 'fitting') planSeenFitting(planned, step, this.weighings());
    const steps = [...planned.values()];
    const lowered = steps.filter(isLowering);
    this.store(steps.map((step) => this.versionAfter(step, lowered)));
    return steps
      .filter(({ type }) => type !== 'mergeNote')
      .map(
        ({ type, id, held, data }) =>
          ({ type, id, from: data, data: held?.data ?? null }) as RecordChange,
      );
  }

  /** Adds defaults that this device has never held. Any real edit or deletion outranks them. */
  seed(defaults: readonly RecordChange[]): void {
    this.store(
      defaults
        .filter(({ type, id }) => !this.get(type, id))
        .map(({ type, id, data: given }) => {
          const data = parsed(type, given);
          const edit = newEdit(type, data);
          return { type, id, data, edit, updatedAt: oldestStamp, pending: true, base: null };
        }),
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

  private plan(steps: Steps, { type, id, data, from }: RecordChange): void {
    const held = this.get(type, id);
    const key = keyOf(type, id);
    const wanted = parsed(type, data);
    const given = Object.keys(data ?? {});
    if (from === undefined) {
      steps.set(key, { type, id, held, given, data: wanted });
      return;
    }
    const now = (steps.get(key) ?? held)?.data ?? null;
    const merged = reapply(type, parsed(type, from), wanted, now);
    if (merged.data ?? now) steps.set(key, { type, id, held, given, data: merged.data });
    const notes = merged.findings.map((finding) => noteOn(id, merged.data ?? {}, finding));
    for (const part of merged.parts)
      this.plan(steps, { type, id: v7(), data: part } as RecordChange);
    for (const note of notes) this.plan(steps, { type: 'mergeNote', id: v7(), data: note });
  }

  private planDescendants(steps: Steps, generation: readonly Step[]): void {
    const deleted = new Set(
      generation
        .filter(({ type, data }) => !data && parentTypes.has(type))
        .map(({ type, id }) => keyOf(type, id)),
    );
    if (deleted.size === 0) return;
    const children: Step[] = [];
    for (const held of this.records.values()) {
      const { type, id, data } = held;
      const parent = recordParents[type];
      if (parent && data && deleted.has(keyOf(parent.type, parentIdOf(type, data) ?? '')))
        children.push({ type, id, held, data: null, given: [] });
    }
    for (const child of children) steps.set(keyOf(child.type, child.id), child);
    this.planDescendants(steps, children);
  }

  private versionAfter(step: Step, lowered: readonly Step[]): LocalRecord {
    const { type, id, held, data } = step;
    // Later than the version it replaces, whatever the device's clock says.
    const { updatedAt: heldAt = oldestStamp, ownStamp = oldestStamp } = held ?? {};
    const updatedAt = stampAfter(ownStamp > heldAt ? ownStamp : heldAt, this.now());
    const edit = editAfter(step, this.now());
    return {
      ...{ type, id, data, updatedAt, ownStamp: updatedAt, pending: true },
      base: held?.base ?? null,
      unknown: held?.unknown,
      edit: edit && { partOf: sourceOf(step, lowered), ...edit },
      deletedData: data ? undefined : (held?.data ?? held?.deletedData),
    };
  }

  private store(versions: LocalRecord[]): void {
    for (const version of versions) this.keep(version);
    this.announce(versions);
  }

  private hold(version: LocalRecord): void {
    this.records.set(keyOf(version.type, version.id), version);
    this.outbox.note(version);
    if (version.type !== 'weighing') return;
    if (version.data) this.liveWeighings.set(version.id, version);
    else this.liveWeighings.delete(version.id);
  }
}
