import type { BlockedAuthor } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { users } from '../../../core/database/users.table';
import { blocks } from './reviews.table';

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  async list(orm: Orm, blockerId: string): Promise<BlockedAuthor[]> {
    const rows = await orm
      .select({ userId: users.id, displayName: users.displayName, blockedAt: blocks.blockedAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.blockerId, blockerId))
      .orderBy(desc(blocks.blockedAt));
    return rows.map((row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }));
  }

  count(blockerId: string): Promise<number> {
    return this.database.orm.$count(blocks, eq(blocks.blockerId, blockerId));
  }

  /** Does nothing if there is no such user. */
  async add(blockerId: string, blockedId: string): Promise<void> {
    await this.database.orm.execute(sql`
      insert into blocks (blocker_id, blocked_id)
      select ${blockerId}, id from users where id = ${blockedId} for key share
      on conflict do nothing`);
  }

  async remove(blockerId: string, blockedId: string): Promise<void> {
    await this.database.orm
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  }
}
