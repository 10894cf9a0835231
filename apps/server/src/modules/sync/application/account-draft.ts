import { stampAfter, type Fields } from '@caravan/rules';
import {
  parentIdOf,
  recordParents,
  syncLimits,
  type MergeNote,
  type RecordType,
  type SyncedRecord,
} from '@caravan/schema';
import { v7 as newId } from 'uuid';
import type { Head } from '../infrastructure/history.repository';
import type { AppliedEdit, MergeState } from '../infrastructure/merge-state';
import type { RecordRow } from '../infrastructure/records.repository';
import { bytesOf, type CheckedRecord } from './check-record';
import type { RecordState } from './field-writes';

export interface RecordKey {
  type: RecordType;
  id: string;
}

const devicesRemembered = 20;
/** Even an edit that adds no data adds to what merging remembers. */
const mostBytesWithEdits = 1.1 * syncLimits.bytesPerAccount;
const keyOf = ({ type, id }: RecordKey) => `${type}/${id}`;

export function toSynced({ type, id, updatedAt, deviceId, data }: RecordState): SyncedRecord {
  return { type, id, updatedAt, deviceId, deleted: data === null, data } as SyncedRecord;
}

/** The part of an account that one push touches, changed in memory and then stored in bulk. */
export class AccountDraft {
  version: number;
  /** Of what has been taken to be stored. */
  accountBytes: number;
  private readonly rows = new Map<string, RecordRow>();
  private readonly unstored = new Map<string, RecordRow>();
  /** The data that each changed record had before the push. */
  private readonly changed = new Map<string, Fields | null>();
  private readonly told = new Set<string>();

  constructor(
    head: Head,
    readonly nowMs: number,
  ) {
    this.version = head.version;
    this.accountBytes = head.accountBytes;
  }

  get changedRows(): RecordRow[] {
    return [...this.changed.keys()].flatMap((key) => this.rows.get(key) ?? []);
  }

  dataBefore(record: RecordKey): Fields | null {
    return this.changed.get(keyOf(record)) ?? null;
  }

  learn(rows: readonly RecordRow[]): void {
    for (const row of rows) this.rows.set(keyOf(row), row);
  }

  held(record: RecordKey): RecordRow | undefined {
    return this.rows.get(keyOf(record));
  }

  parentOf(type: RecordType, data: Fields): RecordRow | undefined {
    const parent = recordParents[type];
    return parent && this.held({ type: parent.type, id: String(data[parent.field]) });
  }

  takeUnstored(): RecordRow[] {
    const rows = [...this.unstored.values()];
    for (const row of rows) {
      const bytes = bytesOf([row.data, row.mergeState, row.lastSent]);
      this.accountBytes += bytes - row.bytes;
      row.bytes = bytes;
    }
    this.unstored.clear();
    return rows;
  }

  /** A full account still takes deletions and changes that do not grow it. */
  hasRoomFor(record: CheckedRecord): boolean {
    if (this.accountBytes < syncLimits.bytesPerAccount) return true;
    const held = this.held(record);
    if (!held || !record.data) return held !== undefined;
    return this.accountBytes < mostBytesWithEdits && bytesOf(record.data) <= bytesOf(held.data);
  }

  /** True for a push that is repeated, or that arrives after its successor. */
  hasHeard(record: RecordKey, deviceId: string, sentAt: string): boolean {
    const { lastSent = {} } = this.held(record) ?? {};
    return Object.hasOwn(lastSent, deviceId) && sentAt <= (lastSent[deviceId] ?? '');
  }

  noteHeard(record: RecordKey, deviceId: string, sentAt: string, edit?: AppliedEdit): void {
    const row = this.held(record);
    if (!row) return;
    const others = Object.entries(row.lastSent)
      .filter(([other]) => other !== deviceId)
      .sort(([, one], [, other]) => other.localeCompare(one))
      .slice(0, devicesRemembered - 1);
    const lastSent = Object.fromEntries([...others, [deviceId, sentAt]]);
    // After a new sign-in, a device goes on with its edit under another id.
    const edits = Object.entries(row.mergeState.applied ?? {}).filter(
      ([other, { id }]) => Object.hasOwn(lastSent, other) && id !== edit?.id,
    );
    const applied = Object.fromEntries(edit ? [...edits, [deviceId, edit]] : edits);
    this.keep({ ...row, lastSent, mergeState: { ...row.mergeState, applied } });
  }

  /** Changes what merging remembers, which is no change to the record. */
  remember(record: RecordKey, state: MergeState): void {
    const row = this.held(record);
    if (row) this.keep({ ...row, mergeState: { ...row.mergeState, ...state } });
  }

  /** A record that the server makes. */
  add(record: RecordKey & { data: Fields }): void {
    const updatedAt = stampAfter(this.held(record)?.updatedAt, this.nowMs);
    this.put({ ...record, updatedAt, deviceId: 'server', mergeState: {} });
  }

  tell(note: MergeNote): void {
    const words = JSON.stringify(note);
    if (!this.told.has(words)) this.add({ type: 'mergeNote', id: newId(), data: note });
    this.told.add(words);
  }

  put({ type, id, data, updatedAt, deviceId, mergeState }: RecordState): void {
    const key = keyOf({ type, id });
    const held = this.rows.get(key);
    if (!this.changed.has(key)) this.changed.set(key, held?.data ?? null);
    const { applied, parts } = held?.mergeState ?? {};
    this.keep({
      type,
      id,
      data,
      updatedAt,
      deviceId,
      mergeState: Object.assign({}, mergeState, { applied, parts }),
      parentId: (data && parentIdOf(type, data)) ?? null,
      lastSent: held?.lastSent ?? {},
      version: ++this.version,
      bytes: held?.bytes ?? 0,
    });
  }

  private keep(row: RecordRow): void {
    const key = keyOf(row);
    this.rows.set(key, row);
    this.unstored.set(key, row);
  }
}
