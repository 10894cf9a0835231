import { randomBytes } from 'node:crypto';
import { depthOf, parentIdOf, recordParents, type RecordType } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { Refusal } from '../../../core/errors/refusal';
import { HistoryRepository, type Head } from '../infrastructure/history.repository';
import { RecordsRepository } from '../infrastructure/records.repository';
import { AccountDraft, type RecordChange } from './account-draft';
import type { CheckedRecord } from './check-record';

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
const parentTypes = new Set<RecordType>(Object.values(recordParents).map(({ type }) => type));

/** The one path by which records change. */
@Injectable()
export class RecordWriter {
  readonly listeners: ChangeListener[] = [];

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
    const ids = records.flatMap(({ type, id, data }) => [
      id,
      (data && parentIdOf(type, data)) ?? id,
    ]);
    draft.learn(await this.records.withIds(transaction, ownerId, ids));

    const withoutRoom = new Set<CheckedRecord>();
    for (const record of records.toSorted(
      (one, other) => depthOf(one.type) - depthOf(other.type),
    )) {
      if (draft.hasRoomFor(record)) draft.settle(record, deviceId);
      else withoutRoom.add(record);
    }
    await this.storeWithDescendants(transaction, ownerId, draft);

    const { version, accountBytes, changes } = draft;
    if (version === before.version) return { draft, before, after: before, withoutRoom };
    const after = { version, accountBytes, nonce: randomBytes(9).toString('base64url') };
    await this.history.append(transaction, ownerId, after);
    for (const listener of this.listeners) await listener(transaction, ownerId, changes);
    return { draft, before, after, withoutRoom };
  }

  /** Each pass stores one generation and deletes the children of its deleted records. */
  private async storeWithDescendants(transaction: Orm, ownerId: string, draft: AccountDraft) {
    for (let rows = draft.takeUnstored(); rows.length > 0; rows = draft.takeUnstored()) {
      await this.records.store(transaction, ownerId, rows);
      const deletedIds = rows
        .filter(({ type, data }) => data === null && parentTypes.has(type))
        .map(({ id }) => id);
      if (deletedIds.length === 0) return;
      const children = await this.records.childrenOf(transaction, ownerId, deletedIds);
      draft.learn(children);
      for (const child of children) draft.followDeletedParent(child);
    }
  }
}
