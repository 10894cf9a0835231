import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Orm } from './database';

const rowsPerFetch = 100;

/** Reads a query's rows a few at a time. It ends with its transaction. */
export class RowCursor<Row> {
  private readonly name = sql.identifier(randomUUID());
  private fetched: Row[] = [];
  private state: 'new' | 'open' | 'spent' = 'new';

  constructor(
    private readonly transaction: Orm,
    private readonly query: SQL,
  ) {}

  async hasMore(): Promise<boolean> {
    if (this.state === 'new') {
      await this.transaction.execute(sql`declare ${this.name} no scroll cursor for ${this.query}`);
      this.state = 'open';
    }
    if (this.fetched.length === 0 && this.state === 'open') {
      const fetch = sql`fetch ${sql.raw(String(rowsPerFetch))} from ${this.name}`;
      this.fetched = await rowsOf<Row>(this.transaction, fetch);
      if (this.fetched.length < rowsPerFetch) this.state = 'spent';
    }
    return this.fetched.length > 0;
  }

  /** The next rows, up to the first that does not belong. That one stays for the next call. */
  async *batches(belongs: (row: Row) => boolean = () => true): AsyncGenerator<Row[]> {
    while (await this.hasMore()) {
      const end = this.fetched.findIndex((row) => !belongs(row));
      if (end === 0) return;
      yield this.fetched.splice(0, end < 0 ? Infinity : end);
    }
  }
}
