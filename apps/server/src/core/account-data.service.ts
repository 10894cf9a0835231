import { Injectable } from '@nestjs/common';
import type { Orm } from './database/database';
import type { ArchiveFile } from './http/zip-stream';

/** What one module holds about an account. */
export interface AccountHolding {
  /**
   * Sections of the export file by name, such as `{ reviews: [...] }`. `soFar` has those of the
   * services that this one is built on; a section of the same name replaces theirs. A section
   * that can be large is given as `Batches`.
   */
  export?: (
    orm: Orm,
    userId: string,
    soFar: Record<string, unknown>,
  ) => Promise<Record<string, unknown>>;
  /** What the archive holds beside the export file. Each is read as it is sent. */
  files?: (userId: string) => AsyncIterable<ArchiveFile>;
  /**
   * Removes or anonymises, inside the transaction that then deletes the user's row. Rows that
   * refer to `users` with `onDelete: 'cascade'` or `'set null'` need nothing here. Files are left
   * to a `Housekeeping` job, which finds them by what this wrote to the database.
   */
  erase?: (transaction: Orm, userId: string) => Promise<unknown>;
}

/** Each module adds its holding in a constructor, and so takes part in export and erasure. */
@Injectable()
export class AccountData {
  private readonly holdings: AccountHolding[] = [];

  add(holding: AccountHolding): void {
    this.holdings.push(holding);
  }

  async export(orm: Orm, userId: string): Promise<Record<string, unknown>> {
    const sections = {};
    for (const holding of this.holdings)
      Object.assign(sections, await holding.export?.(orm, userId, sections));
    return sections;
  }

  async *files(userId: string): AsyncIterable<ArchiveFile> {
    for (const holding of this.holdings) yield* holding.files?.(userId) ?? [];
  }

  async erase(transaction: Orm, userId: string): Promise<void> {
    for (const holding of this.holdings) await holding.erase?.(transaction, userId);
  }
}
