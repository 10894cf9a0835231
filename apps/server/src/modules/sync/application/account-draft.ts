import { isDeepStrictEqual } from 'node:util';
import { boundStamp, stampAfter, whoWins } from '@caravan/rules';
import {
  parentIdOf,
  recordParents,
  syncLimits,
  type RecordData,
  type RecordType,
  type SyncedRecord,
} from '@caravan/schema';
import { v5 as derivedId } from 'uuid';
import type { Head } from '../infrastructure/history.repository';
import type { RecordRow } from '../infrastructure/records.repository';
import { bytesOf, type CheckedRecord } from './check-record';

type State = Pick<RecordRow, 'type' | 'id' | 'data' | 'updatedAt' | 'deviceId'>;

export interface RecordChange extends SyncedRecord {
  /** The data before the change; null if the record is new or was deleted. */
  before: SyncedRecord['data'];
}

const devicesRemembered = 20;
const keyOf = ({ type, id }: { type: RecordType; id: string }) => `${type}/${id}`;

export function toSynced({ type, id, updatedAt, deviceId, data }: State): SyncedRecord {
  return { type, id, updatedAt, deviceId, deleted: data === null, data };
}

/** The part of an account that one push touches, changed in memory and then stored in bulk. */
export class AccountDraft {
  version: number;
  accountBytes: number;
  private readonly rows = new Map<string, RecordRow>();
  private readonly unstored = new Map<string, RecordRow>();
  private readonly changed = new Map<string, RecordChange>();
  /** The trip of each entry whose deletion, in this push, overruled another device's writing. */
  private readonly overruledEntries = new Map<string, string>();

  constructor(
    head: Head,
    private readonly nowMs: number,
  ) {
    this.version = head.version;
    this.accountBytes = head.accountBytes;
  }

  get changes(): RecordChange[] {
    return [...this.changed.values()];
  }

  learn(rows: readonly RecordRow[]): void {
    for (const row of rows) this.rows.set(keyOf(row), row);
  }

  held(record: { type: RecordType; id: string }): RecordRow | undefined {
    return this.rows.get(keyOf(record));
  }

  takeUnstored(): RecordRow[] {
    const rows = [...this.unstored.values()];
    this.unstored.clear();
    return rows;
  }

  /** A full account still takes deletions and changes that do not grow it. */
  hasRoomFor(record: CheckedRecord): boolean {
    const growth = bytesOf(record.data) - (this.held(record)?.bytes ?? 0);
    return growth <= 0 || this.accountBytes + growth <= syncLimits.bytesPerAccount;
  }

  settle(record: CheckedRecord, deviceId: string): void {
    const held = this.held(record);
    const sentAt = new Date(record.updatedAt).toISOString();
    const change = { ...record, deviceId, updatedAt: boundStamp(sentAt, this.nowMs) };
    const namesItsBase = record.base !== undefined;
    const isRepeat = namesItsBase
      ? held && Object.hasOwn(held.lastSent, deviceId) && sentAt <= (held.lastSent[deviceId] ?? '')
      : held?.updatedAt === change.updatedAt && isDeepStrictEqual(held.data, change.data);
    if (isRepeat) return;

    if (held) this.contest(held, change);
    else this.put(change);
    this.followDeletedParent(change);
    if (namesItsBase) this.noteSent(change, sentAt);
  }

  /** Deletes the record if its parent, as far as this draft knows it, is deleted. */
  followDeletedParent(record: { type: RecordType; id: string }): void {
    const row = this.held(record);
    const parentType = recordParents[record.type]?.type;
    if (!row?.parentId || !parentType) return;
    const parent = this.held({ type: parentType, id: row.parentId });
    if (parent?.data !== null) return;
    const updatedAt = stampAfter(row.updatedAt, Date.parse(parent.updatedAt));
    this.put({ ...row, data: null, updatedAt, deviceId: parent.deviceId });
  }

  private contest(held: RecordRow, change: CheckedRecord & State): void {
    const { changeWins, isContested } = whoWins(toSynced(held), change);
    if (isContested && !isDeepStrictEqual(held.data, change.data)) {
      this.keepLoser(changeWins ? held : change);
      if (changeWins && held.type === 'diaryEntry' && held.parentId && change.data === null) {
        this.overruledEntries.set(held.id, held.parentId);
      }
    }
    if (!changeWins) return;
    // A winner from a slow clock still gets the later stamp.
    const updatedAt =
      change.base === undefined
        ? change.updatedAt
        : stampAfter(held.updatedAt, Date.parse(change.updatedAt));
    this.put({ ...change, updatedAt });
  }

  private keepLoser({ type, id, data, updatedAt, deviceId }: State): void {
    if (type !== 'diaryEntry' || data === null) return;
    this.addKept({
      type: 'diaryEntryVersion',
      id: derivedId(`${updatedAt}/${deviceId}`, id),
      data: { ...(data as RecordData<'diaryEntry'>), entryId: id, writtenAt: updatedAt },
    });
  }

  /** The version that lost to a deletion can be restored, and then needs its route. */
  private keepRouteOfLoser({ type, id, parentId, data }: RecordRow): void {
    const tripId = type === 'routePart' && parentId && this.overruledEntries.get(parentId);
    if (!tripId) return;
    const part = data as RecordData<'routePart'>;
    this.addKept({ type: 'keptRoutePart', id, data: { ...part, tripId } });
  }

  private addKept(record: Pick<State, 'type' | 'id' | 'data'>): void {
    this.put({ ...record, updatedAt: new Date(this.nowMs).toISOString(), deviceId: 'server' });
    this.followDeletedParent(record);
  }

  private noteSent(change: State, sentAt: string): void {
    const row = this.held(change);
    if (!row) return;
    const others = Object.entries(row.lastSent)
      .filter(([deviceId]) => deviceId !== change.deviceId)
      .sort(([, one], [, other]) => other.localeCompare(one))
      .slice(0, devicesRemembered - 1);
    this.keep({ ...row, lastSent: Object.fromEntries([...others, [change.deviceId, sentAt]]) });
  }

  private put({ type, id, data, updatedAt, deviceId }: State): void {
    const held = this.held({ type, id });
    if (held && data === null) this.keepRouteOfLoser(held);
    const row = {
      ...{ type, id, data, updatedAt, deviceId },
      parentId: (data && parentIdOf(type, data)) ?? null,
      lastSent: held?.lastSent ?? {},
      version: ++this.version,
      bytes: bytesOf(data),
    };
    this.accountBytes += row.bytes - (held?.bytes ?? 0);
    const earlier = this.changed.get(keyOf(row));
    const before = earlier ? earlier.before : (held?.data ?? null);
    this.changed.set(keyOf(row), { ...toSynced(row), before });
    this.keep(row);
  }

  private keep(row: RecordRow): void {
    this.rows.set(keyOf(row), row);
    this.unstored.set(keyOf(row), row);
  }
}
