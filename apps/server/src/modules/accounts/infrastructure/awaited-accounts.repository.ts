import { Injectable } from '@nestjs/common';
import { eq, lt, sql } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { nextExpiry } from './access-tokens.repository';
import { awaitedAccounts } from './sign-in.table';
import { hasIdHash } from './users.repository';

export type AwaitedAccount = Pick<typeof awaitedAccounts.$inferSelect, 'id' | 'emailDigest'>;

@Injectable()
export class AwaitedAccountsRepository {
  /** Unless the account is there after all. */
  async add(tx: Orm, { id, emailDigest }: AwaitedAccount): Promise<void> {
    await tx.execute(sql`
      insert into awaited_accounts (email_digest, id, expires_at)
      select ${emailDigest}, ${id}::uuid, ${nextExpiry}
      where not exists (select from users where id = ${id})
      on conflict (email_digest) do update set id = excluded.id, expires_at = excluded.expires_at`);
  }

  /** The id that this address had. */
  async take(tx: Orm, emailDigest: string): Promise<string | undefined> {
    const [taken] = await tx
      .delete(awaitedAccounts)
      .where(eq(awaitedAccounts.emailDigest, emailDigest))
      .returning();
    return taken?.id;
  }

  async removeByHash(tx: Orm, idHash: string): Promise<void> {
    await tx.delete(awaitedAccounts).where(hasIdHash(idHash));
  }

  async removeExpired(orm: Orm): Promise<void> {
    await orm.delete(awaitedAccounts).where(lt(awaitedAccounts.expiresAt, sql`now()`));
  }
}
