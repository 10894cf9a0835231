import type { QueueName, TargetType } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { moderationCases as cases } from './moderation.table';

export type CaseRow = typeof cases.$inferSelect;
export type CaseKey = [updatedAt: string, id: string];
export interface Target {
  targetType: TargetType;
  targetId: string;
}

@Injectable()
export class CasesRepository {
  constructor(private readonly database: Database) {}

  /** Locks the item's case, and makes one if there is none. */
  async lock(tx: Orm, { targetType, targetId }: Target, authorId: string | null): Promise<CaseRow> {
    const [row] = await tx
      .insert(cases)
      .values({ targetType, targetId, authorId })
      .onConflictDoUpdate({ target: [cases.targetType, cases.targetId], set: { authorId } })
      .returning();
    if (!row) throw new Error('An upsert returned no row');
    return row;
  }

  async update(tx: Orm, id: string, change: Partial<CaseRow>): Promise<void> {
    await tx
      .update(cases)
      .set({ ...change, updatedAt: sql`now()` })
      .where(eq(cases.id, id));
  }

  inQueue(status: QueueName, limit: number, after?: CaseKey): Promise<CaseRow[]> {
    return this.list(eq(cases.status, status), limit, after);
  }

  toTell(
    authorId: string,
    withRestored: boolean,
    limit: number,
    after?: CaseKey,
  ): Promise<CaseRow[]> {
    const isNews = or(cases.hidden, withRestored ? isNotNull(cases.restoredAt) : undefined);
    return this.list(and(eq(cases.authorId, authorId), isNews), limit, after);
  }

  async markSeen(id: string, authorId: string): Promise<void> {
    await this.database.orm
      .update(cases)
      .set({ seen: true })
      .where(and(eq(cases.id, id), eq(cases.authorId, authorId)));
  }

  /** The case of a hidden item stays as it is, since the item is still hidden if it comes back. */
  async closeUnlessHidden(ids: string[]): Promise<void> {
    await this.database.orm
      .update(cases)
      .set({ status: 'closed' })
      .where(and(inArray(cases.id, ids), not(cases.hidden)));
  }

  private list(which: SQL | undefined, limit: number, after?: CaseKey): Promise<CaseRow[]> {
    const isOlder =
      after &&
      sql`(${cases.updatedAt}, ${cases.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`;
    return this.database.orm
      .select()
      .from(cases)
      .where(and(which, isOlder))
      .orderBy(desc(cases.updatedAt), desc(cases.id))
      .limit(limit);
  }
}
