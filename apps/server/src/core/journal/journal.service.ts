import { setTimeout as wait } from 'node:timers/promises';
import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { v7 as timeOrderedId } from 'uuid';
import { Database, type Orm } from '../database/database';
import { FileStore } from '../files/file-store';
import { Housekeeping } from '../housekeeping.service';
import { LOGGER } from '../logging/logger';
import { journalEntries as entries, type JournalEntry } from './journal.table';

const folder = 'journal';
/** Longer than any backup may be kept. infrastructure/backup.sh knows this figure too. */
const expiry = sql`now() + interval '30 days'`;

type Replay<Details> = (tx: Orm, details: Details) => PromiseLike<unknown>;
export type Note<Details> = (tx: Orm, details: Details, subject?: string) => Promise<void>;

/**
 * What restoring a backup must not undo, such as a deleted account. An entry is committed with its
 * change and then copied to the file store, which a restore leaves alone. A file that the database
 * does not know is therefore a change that it has lost, and is made again when a server starts.
 */
@Injectable()
export class Journal implements BeforeApplicationShutdown {
  private readonly replays: { kind: string; replay: Replay<never> }[] = [];
  /** When this process noted each entry that it has not yet written. */
  private readonly noted = new Map<string, number>();
  private writing: Promise<unknown> = Promise.resolve();
  private needsReplay = false;

  constructor(
    @Inject(LOGGER) private readonly log: Logger,
    private readonly database: Database,
    private readonly store: FileStore,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('journal', async () => {
      if (this.needsReplay) await this.catchUp();
      // These were rolled back, or written by another process.
      for (const [name, at] of this.noted) if (at < Date.now() - 10_000) this.noted.delete(name);
      await this.write();
      await this.removeExpired();
    });
  }

  /** Says how a change is made again, and gives the function that notes it in its transaction. */
  keep<Details>(kind: string, replay: Replay<Details>): Note<Details> {
    this.replays.push({ kind, replay });
    return async (tx, details, subject) => {
      const name = `${folder}/${timeOrderedId()}.json`;
      await this.enter(tx, name, subject, { kind, subject, details });
      this.noted.set(name, Date.now());
    };
  }

  /** For a restore that found no journal, so that anything may have been taken back. */
  onLoss(takeBackAll: (tx: Orm) => PromiseLike<unknown>): void {
    this.keep('journalLost', takeBackAll);
  }

  /** Holds a reply until its entries are in the store, but not for long if that is away. */
  beforeReply(send: () => void): void {
    if (this.noted.size === 0) return send();
    void Promise.race([this.writeNoted(), wait(2000, undefined, { ref: false })]).then(send);
  }

  async beforeApplicationShutdown(): Promise<void> {
    if (this.noted.size > 0) await this.writeNoted();
  }

  /** Makes the lost changes again, in order. If the store is away, housekeeping keeps trying. */
  async catchUp(): Promise<void> {
    this.needsReplay = true;
    const stored = await this.store.list(folder).catch((error: unknown) => {
      this.log.error({ err: error }, 'journal not read');
    });
    if (!stored) return;
    const rows = await this.database.orm.select({ name: entries.name }).from(entries);
    const known = new Set(rows.map(({ name }) => name));
    for (const name of stored.sort()) if (!known.has(name)) await this.replay(name);
    this.needsReplay = false;
  }

  private async replay(name: string): Promise<void> {
    const file = await this.store.read(name);
    // A crash can leave a file empty.
    if (!file?.length) return;
    const { kind, subject, details } = JSON.parse(file.toString()) as JournalEntry;
    await this.database.orm.transaction(async (tx) => {
      if (!(await this.enter(tx, name, subject, null))) return;
      for (const one of this.replays) if (one.kind === kind) await one.replay(tx, details as never);
    });
  }

  /** False if another process has entered it. */
  private async enter(
    tx: Orm,
    name: string,
    subject: string | undefined,
    unwritten: JournalEntry | null,
  ) {
    const added = await tx
      .insert(entries)
      .values({ name, subject, unwritten, expiresAt: expiry })
      .onConflictDoNothing()
      .returning({ name: entries.name });
    if (subject) {
      await tx
        .update(entries)
        .set({ expiresAt: sql`now()` })
        .where(sql`${entries.subject} = ${subject} and ${entries.name} < ${name}`);
    }
    return added.length > 0;
  }

  private writeNoted(): Promise<void> {
    return this.write().catch((error: unknown) => {
      // Housekeeping tries again.
      this.noted.clear();
      this.log.error({ err: error }, 'journal not written');
    });
  }

  private write(): Promise<void> {
    const { orm } = this.database;
    const written = this.writing.then(async () => {
      for (const { name, unwritten } of await orm
        .select()
        .from(entries)
        .where(isNotNull(entries.unwritten))) {
        await this.store.write(name, Buffer.from(JSON.stringify(unwritten)), 'application/json');
        await orm.update(entries).set({ unwritten: null }).where(eq(entries.name, name));
        this.noted.delete(name);
      }
    });
    this.writing = written.catch(() => undefined);
    return written;
  }

  private async removeExpired(): Promise<void> {
    const { orm } = this.database;
    for (const { name } of await orm
      .select()
      .from(entries)
      .where(lte(entries.expiresAt, sql`now()`))) {
      await this.store.remove(name);
      await orm.delete(entries).where(eq(entries.name, name));
    }
  }
}
