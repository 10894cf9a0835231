import type { User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { users } from '../../../core/database/users.table';

export function toUser(row: typeof users.$inferSelect): User {
  const { id, email, displayName, isModerator, createdAt } = row;
  return { id, email, displayName, isModerator, createdAt: createdAt.toISOString() };
}

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findOrCreate(email: string, firstDisplayName: string): Promise<User> {
    const [row] = await this.database.orm
      .insert(users)
      .values({ email, displayName: firstDisplayName })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    if (!row) throw new Error('An upsert returned no row');
    return toUser(row);
  }

  /** False if there is no such account. */
  async setModerator(email: string, isModerator: boolean): Promise<boolean> {
    const changed = await this.database.orm
      .update(users)
      .set({ isModerator })
      .where(eq(users.email, email))
      .returning();
    return changed.length > 0;
  }

  async rename(id: string, displayName: string): Promise<void> {
    await this.database.orm.update(users).set({ displayName }).where(eq(users.id, id));
  }

  /** Waits for whatever is being written in the user's name, and holds off anything further. */
  async lock(transaction: Orm, id: string): Promise<void> {
    await transaction.select({ id: users.id }).from(users).where(eq(users.id, id)).for('update');
  }

  async remove(transaction: Orm, id: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, id));
  }
}
