import { recordSchemas, type Entity, type RecordInput, type RecordType } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { AccountData } from '../../../core/account-data.service';
import type { Orm } from '../../../core/database/database';
import { ExportCursors } from '../infrastructure/export-cursors';
import { RecordsRepository, type RecordRow } from '../infrastructure/records.repository';
import { exportSections } from './export-sections';
import { withDefaults } from './field-writes';
import { RecordWriter, type ChangeListener } from './record-writer.service';

/** Null data deletes the record and its children. */
export type RecordToWrite = {
  [Type in RecordType]: { type: Type; id: string; data: RecordInput<Type> | null };
}[RecordType];

function entitiesOf<Type extends RecordType>(type: Type, rows: RecordRow[]): Entity<Type>[] {
  return rows
    .filter((row) => row.type === type && row.data !== null)
    .map(
      ({ id, updatedAt, data }) =>
        ({ ...withDefaults(type, data ?? {}), id, updatedAt }) as Entity<Type>,
    );
}

/** An account's personal records, for other modules. Reads return live records only. */
@Injectable()
export class RecordsService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly writer: RecordWriter,
    accountData: AccountData,
  ) {
    accountData.add({
      export: (orm, ownerId) => exportSections(new ExportCursors(orm, ownerId)),
    });
  }

  /** A transaction in which no push changes the account's records. */
  inTurn<Result>(ownerId: string, work: (transaction: Orm) => Promise<Result>): Promise<Result> {
    return this.writer.inTurn(ownerId, work);
  }

  /** Called inside the transaction of each push or write, also for deleted children. */
  onChange(types: readonly RecordType[], hear: ChangeListener): void {
    this.writer.listeners.push({ types, hear });
  }

  async find<Type extends RecordType>(orm: Orm, ownerId: string, type: Type, id: string) {
    return entitiesOf(type, await this.records.withIds(orm, ownerId, [id])).at(0);
  }

  async all<Type extends RecordType>(orm: Orm, ownerId: string, type: Type) {
    return entitiesOf(type, await this.records.live(orm, ownerId, type));
  }

  async childrenOf<Type extends RecordType>(
    orm: Orm,
    ownerId: string,
    type: Type,
    parentIds: readonly string[],
  ) {
    return entitiesOf(type, await this.records.childrenOf(orm, ownerId, parentIds));
  }

  /** Writes as a device would, so the newest wins. Throws on data that does not fit its type. */
  async write(ownerId: string, records: readonly RecordToWrite[]): Promise<void> {
    const updatedAt = new Date().toISOString();
    const checked = records.map(({ type, id, data }) => ({
      ...{ type, id, updatedAt, deleted: data === null },
      data: data && recordSchemas[type].parse(data),
    }));
    const { withoutRoom } = await this.inTurn(ownerId, (transaction) =>
      this.writer.write(transaction, ownerId, 'server', checked),
    );
    if (withoutRoom.size > 0) throw new Error('The account has no room for these records');
  }
}
