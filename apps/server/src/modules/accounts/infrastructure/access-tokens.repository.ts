import type { User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { users } from '../../../core/database/users.table';
import { digest } from '../../../core/digest';
import { accessTokens, orphanedTokens } from './sign-in.table';
import { toUser } from './users.repository';

// Longer than a year of disuse, so that an app opened only in summer stays signed in.
const nextExpiry = sql`now() + interval '400 days'`;
const isDueForRenewal = sql<boolean>`${accessTokens.expiresAt} < ${nextExpiry} - interval '7 days'`;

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
      .prepare('token_holder');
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

  async revoke(token: string): Promise<void> {
    await this.database.orm.delete(accessTokens).where(eq(accessTokens.tokenDigest, digest(token)));
  }

  /** Remembers the user's tokens for as long as they would have lasted. */
  async orphan(transaction: Orm, userId: string, deletionReceipt: string): Promise<void> {
    await transaction.execute(sql`
      insert into orphaned_tokens (token_digest, deletion_receipt, expires_at)
      select token_digest, ${deletionReceipt}::uuid, expires_at
      from access_tokens where user_id = ${userId}`);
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
