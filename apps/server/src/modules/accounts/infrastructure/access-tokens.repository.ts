import type { User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { users } from '../../../core/database/users.table';
import { digest } from '../../../core/digest';
import { accessTokens, orphanedTokens } from './sign-in.table';
import { toUser } from './users.repository';

// Longer than a year of disuse, so that an app opened only in summer stays signed in.
export const nextExpiry = sql`now() + interval '400 days'`;
const isDueForRenewal = sql<boolean>`${accessTokens.expiresAt} < ${nextExpiry} - interval '7 days'`;

export type OrphanedToken = Record<keyof typeof orphanedTokens.$inferSelect, string>;

@Injectable()
export class AccessTokensRepository {
  private readonly holderQuery;

  constructor(private readonly database: Database) {
    this.holderQuery = database.orm
      .select({ ...getTableColumns(users), isDueForRenewal })
      .from(accessTokens)
      .innerJoin(users, eq(users.id, accessTokens.userId))
      .where(
        and(
          eq(accessTokens.tokenDigest, sql.placeholder('digest')),
          gt(accessTokens.expiresAt, sql`now()`),
        ),
      )
      // Unnamed, because a pooler may send the next query over another connection.
      .prepare('');
  }

  async grant(token: string, userId: string): Promise<void> {
    await this.database.orm
      .insert(accessTokens)
      .values({ tokenDigest: digest(token), userId, expiresAt: nextExpiry });
  }

  /** Using a token extends its life. */
  async holderOf(token: string): Promise<User | undefined> {
    const [row] = await this.holderQuery.execute({ digest: digest(token) });
    if (row?.isDueForRenewal) {
      await this.database.orm
        .update(accessTokens)
        .set({ expiresAt: nextExpiry })
        .where(eq(accessTokens.tokenDigest, digest(token)));
    }
    return row && toUser(row);
  }

  /** False if there is no such token. */
  async revoke(tx: Orm, tokenDigest: string): Promise<boolean> {
    const revoked = await tx
      .delete(accessTokens)
      .where(eq(accessTokens.tokenDigest, tokenDigest))
      .returning();
    return revoked.length > 0;
  }

  async revokeAll(tx: Orm): Promise<void> {
    await tx.delete(accessTokens);
  }

  /** Remembers the user's tokens for as long as they would have lasted. */
  async orphan(tx: Orm, userId: string, deletionReceipt: string): Promise<OrphanedToken[]> {
    const held = await tx.select().from(accessTokens).where(eq(accessTokens.userId, userId));
    const orphans = held.map(({ tokenDigest, expiresAt }) => ({
      ...{ tokenDigest, deletionReceipt },
      expiresAt: expiresAt.toISOString(),
    }));
    await this.keepOrphans(tx, orphans);
    return orphans;
  }

  async keepOrphans(tx: Orm, orphans: OrphanedToken[]): Promise<void> {
    await tx.execute(sql`
      insert into orphaned_tokens (token_digest, deletion_receipt, expires_at)
      select * from jsonb_to_recordset(${JSON.stringify(orphans)}::text::jsonb)
        as given ("tokenDigest" text, "deletionReceipt" uuid, "expiresAt" timestamptz)
      on conflict do nothing`);
  }

  async deletionReceiptFor(token: string): Promise<string | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(orphanedTokens)
      .where(eq(orphanedTokens.tokenDigest, digest(token)));
    return row?.deletionReceipt;
  }

  async removeExpired(): Promise<void> {
    for (const table of [accessTokens, orphanedTokens]) {
      await this.database.orm.delete(table).where(lt(table.expiresAt, sql`now()`));
    }
  }

  expiriesOf(orm: Orm, userId: string): Promise<{ expiresAt: Date }[]> {
    return orm
      .select({ expiresAt: accessTokens.expiresAt })
      .from(accessTokens)
      .where(eq(accessTokens.userId, userId));
  }
}
