import { recordParents, type RecordType } from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { RowCursor } from '../../../core/database/row-cursor';
import type { RecordRow } from './records.repository';

export type ExportRow = Pick<RecordRow, 'id' | 'parentId' | 'data' | 'updatedAt'>;

/** An account's live records, type by type. `offset 0` keeps each lookup an index probe. */
export class ExportCursors {
  constructor(
    private readonly transaction: Orm,
    readonly ownerId: string,
  ) {}

  /** In the order of their last change. */
  all(type: RecordType): RowCursor<ExportRow> {
    return this.open(sql`records r where ${this.isLive('r', type)} order by r.version`);
  }

  /** Those of each parent together, with the parents in the order of `all`. */
  byParent(type: RecordType, order: 'version' | 'id'): RowCursor<ExportRow> {
    return this.open(sql`records p, lateral (select * from records c
        where c.parent_id = p.id and ${this.isLive('c', type)} offset 0) r
      where ${this.isLive('p', recordParents[type]?.type)} order by p.version, r.${sql.raw(order)}`);
  }

  /** Those whose parent has not arrived yet. */
  orphans(type: RecordType): RowCursor<ExportRow> {
    return this.open(sql`records r where ${this.isLive('r', type)}
      and not exists (select from records p
        where p.id = r.parent_id and ${this.isLive('p', recordParents[type]?.type)} offset 0)
      order by r.version`);
  }

  private isLive(alias: string, type: RecordType | undefined): SQL {
    const row = sql.raw(alias);
    return sql`${row}.owner_id = ${this.ownerId} and ${row}.type = ${type} and ${row}.data is not null`;
  }

  private open(from: SQL): RowCursor<ExportRow> {
    const columns = sql`r.id, r.parent_id as "parentId", r.data, r.updated_at as "updatedAt"`;
    return new RowCursor(this.transaction, sql`select ${columns} from ${from}`);
  }
}
