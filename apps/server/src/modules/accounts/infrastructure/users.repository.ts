import { domainToUnicode } from 'node:url';
import type { User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { mailboxOf } from '../../../core/database/mailboxes';
import { users } from '../../../core/database/users.table';

type UserRow = typeof users.$inferSelect;

export function toUser({ id, email, displayName, isModerator, createdAt }: UserRow): User {
  return {
    ...{ id, displayName, isModerator },
    email: email.replace(/[^@]*xn--[^@]*$/, (domain) => domainToUnicode(domain) || domain),
    createdAt: createdAt.toISOString(),
  };
}

export const hasIdHash = (idHash: string) =>
  sql`sha256(id::text::bytea) = decode(${idHash}, 'hex')`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findOrCreate(tx: Orm, fresh: typeof users.$inferInsert) {
    const [added] = await tx.insert(users).values(fresh).onConflictDoNothing().returning();
    const [row] = added
      ? [added]
      : await tx.select().from(users).where(eq(users.email, fresh.email));
    if (!row) throw new Error('An account could be neither added nor found');
    return { user: toUser(row), isNew: row === added };
  }

  async findByHash(tx: Orm, idHash: string): Promise<UserRow | undefined> {
    return (await tx.select().from(users).where(hasIdHash(idHash)))[0];
  }

  async mailboxOf(email: string): Promise<string> {
    const [row] = await this.database.orm
      .select({ mailbox: mailboxOf(sql`email`) })
      .from(sql`(select ${email}::text as email) as given`);
    return row?.mailbox ?? email;
  }

  /** Gives the account's id, if there is one. */
  async setModerator(tx: Orm, email: string, isModerator: boolean): Promise<string | undefined> {
    const [row] = await tx
      .update(users)
      .set({ isModerator })
      .where(eq(users.email, email))
      .returning();
    return row?.id;
  }

  async rename(id: string, displayName: string): Promise<void> {
    await this.database.orm.update(users).set({ displayName }).where(eq(users.id, id));
  }

  /** Waits for whatever is being written in the user's name, and holds off anything further. */
  async lock(transaction: Orm, id: string): Promise<UserRow | undefined> {
    return (await transaction.select().from(users).where(eq(users.id, id)).for('update'))[0];
  }

  async remove(transaction: Orm, id: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, id));
  }
}
