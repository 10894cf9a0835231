import { randomBytes } from 'node:crypto';
import type { Fields } from '@caravan/rules';
import {
  depthOf,
  parentIdOf,
  parentTypes,
  recordParents,
  type RecordType,
  type SyncedRecord,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { Refusal } from '../../../core/errors/refusal';
import { HistoryRepository, type Head } from '../infrastructure/history.repository';
import { RecordsRepository } from '../infrastructure/records.repository';
import { AccountDraft, toSynced } from './account-draft';
import type { CheckedRecord } from './check-record';
import { withDefaults } from './field-writes';
import { rescueIdOf } from './kept-writing';
import { Settlement } from './settlement';

export interface RecordChange extends SyncedRecord {
  /** The data before the change; null if the record is new or was deleted. */
  before: SyncedRecord['data'];
}

export type ChangeListener = (
  transaction: Orm,
  ownerId: string,
  changes: readonly RecordChange[],
) => Promise<unknown>;

export interface Written {
  draft: AccountDraft;
  before: Head;
  after: Head;
  withoutRoom: Set<CheckedRecord>;
}

const accountGone = new Refusal(401, {
  en: 'This account has been deleted.',
  de: 'Dieses Konto wurde gelöscht.',
});

/** Parents before children, and new records, in the order of their making, before edits. */
function inSettlingOrder(one: CheckedRecord, other: CheckedRecord): number {
  return (
    depthOf(one.type) - depthOf(other.type) ||
    Number(!!one.base) - Number(!!other.base) ||
    (one.edit && other.edit ? Number(one.id > other.id) - Number(one.id < other.id) : 0)
  );
}

/** The records that settling these may read, besides parts. */
function idsAround(records: readonly CheckedRecord[]): string[] {
  const parentIds = new Set<string>();
  const ids = records.flatMap(({ type, id, data, edit, parent }) => {
    const parentType = recordParents[type]?.type;
    const parentId = (data && parentIdOf(type, data)) ?? id;
    const grandparentId = parent && parentType && parentIdOf(parentType, parent);
    if (data ? parentType : parentTypes.has(type)) parentIds.add(parentId);
    return [id, parentId, grandparentId ?? id, edit?.partOf?.id ?? id];
  });
  return [...ids, ...[...parentIds].map(rescueIdOf)];
}

function changesOf(draft: AccountDraft, types: readonly RecordType[]): RecordChange[] {
  return draft.changedRows
    .filter(({ type }) => types.includes(type))
    .map((row) => {
      const whole = (fields: Fields | null) => fields && withDefaults(row.type, fields);
      const before = whole(draft.dataBefore(row));
      return { before, ...toSynced({ ...row, data: whole(row.data) }) } as RecordChange;
    });
}

/** The one path by which records change. */
@Injectable()
export class RecordWriter {
  readonly listeners: { types: readonly RecordType[]; hear: ChangeListener }[] = [];

  constructor(
    private readonly database: Database,
    private readonly history: HistoryRepository,
    private readonly records: RecordsRepository,
  ) {}

  inTurn<Result>(ownerId: string, work: (transaction: Orm) => Promise<Result>): Promise<Result> {
    return this.database.orm.transaction(async (transaction) => {
      if (!(await this.history.lockAccount(transaction, ownerId))) throw accountGone;
      return work(transaction);
    });
  }

  /** Needs the transaction of `inTurn`. */
  async write(
    transaction: Orm,
    ownerId: string,
    deviceId: string,
    records: readonly CheckedRecord[],
  ): Promise<Written> {
    const before = await this.history.head(transaction, ownerId);
    const draft = new AccountDraft(before, Date.now());
    await this.readWithParts(transaction, ownerId, draft, idsAround(records));

    const settlement = new Settlement(draft, deviceId);
    const withoutRoom = new Set<CheckedRecord>();
    for (const record of records.toSorted(inSettlingOrder)) {
      if (draft.hasRoomFor(record)) settlement.settle(record);
      else withoutRoom.add(record);
    }
    await this.storeWithDescendants(transaction, ownerId, draft, settlement);

    const { version, accountBytes } = draft;
    if (version === before.version) {
      if (accountBytes !== before.accountBytes)
        await this.history.resize(transaction, ownerId, { ...before, accountBytes });
      return { draft, before, after: before, withoutRoom };
    }
    const after = { version, accountBytes, nonce: randomBytes(9).toString('base64url') };
    await this.history.append(transaction, ownerId, after);
    for (const { types, hear } of this.listeners) {
      const changes = changesOf(draft, types);
      if (changes.length > 0) await hear(transaction, ownerId, changes);
    }
    return { draft, before, after, withoutRoom };
  }

  private async readWithParts(orm: Orm, ownerId: string, draft: AccountDraft, ids: string[]) {
    for (let wanted = ids; wanted.length > 0;) {
      const rows = await this.records.withIds(orm, ownerId, wanted);
      draft.learn(rows);
      wanted = rows.flatMap(({ type, mergeState: { parts = [] } }) =>
        parts.map(({ id }) => id).filter((id) => !draft.held({ type, id })),
      );
    }
  }

  /** Each pass stores one generation and deletes the children of its deleted records. */
  private async storeWithDescendants(
    transaction: Orm,
    ownerId: string,
    draft: AccountDraft,
    settlement: Settlement,
  ) {
    for (let rows = draft.takeUnstored(); rows.length > 0; rows = draft.takeUnstored()) {
      await this.records.store(transaction, ownerId, rows);
      const deletedIds = rows
        .filter(({ type, data }) => data === null && parentTypes.has(type))
        .map(({ id }) => id);
      if (deletedIds.length === 0) return;
      const children = await this.records.childrenOf(transaction, ownerId, deletedIds);
      draft.learn(children);
      for (const child of children) settlement.followDeletedParent(child);
    }
  }
}
