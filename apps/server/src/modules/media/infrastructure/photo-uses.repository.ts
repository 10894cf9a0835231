import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { afterGracePeriod, photos, photoUses, type Audience } from './photos.table';

export type PhotoUse = typeof photoUses.$inferSelect;

const listOf = (values: string[], type: 'uuid' | 'text') =>
  sql`${sql.param(values)}::${sql.raw(type)}[]`;

function onHolders(tx: Orm, holders: string[], ownerId?: string) {
  const isOwners =
    ownerId === undefined
      ? undefined
      : eq(
          tx.select({ id: photos.ownerId }).from(photos).where(eq(photos.key, photoUses.key)),
          ownerId,
        );
  return and(inArray(photoUses.holder, holders), isOwners);
}

@Injectable()
export class PhotoUsesRepository {
  /** Reserves the keys that nobody has, and keeps the sweep away from the owner's. */
  async claim(tx: Orm, ownerId: string, keys: string[]): Promise<void> {
    await tx.execute(sql`
      insert into photos (key, owner_id, check_at)
      select distinct key, ${ownerId}::uuid, ${afterGracePeriod}
      from unnest(${listOf(keys, 'uuid')}) as key order by key
      on conflict (key) do update set check_at = excluded.check_at
      where photos.owner_id = excluded.owner_id`);
  }

  async add(tx: Orm, ownerId: string, uses: PhotoUse[]): Promise<void> {
    const column = (name: keyof PhotoUse) => uses.map((use) => use[name]);
    await tx.execute(sql`
      insert into photo_uses (holder, key, audience)
      select holder, key, audience
      from unnest(
        ${listOf(column('holder'), 'text')},
        ${listOf(column('key'), 'uuid')},
        ${listOf(column('audience'), 'text')}
      ) as wanted (holder, key, audience)
      join photos using (key) where owner_id = ${ownerId}
      on conflict do nothing`);
  }

  async remove(tx: Orm, holders: string[], ownerId?: string): Promise<void> {
    const removed = await tx
      .delete(photoUses)
      .where(onHolders(tx, holders, ownerId))
      .returning({ key: photoUses.key });
    if (removed.length === 0) return;
    const keys = removed.map(({ key }) => key);
    await tx
      .update(photos)
      .set({ checkAt: afterGracePeriod })
      .where(sql`${photos.key} = any(${listOf(keys, 'uuid')})`);
  }

  async setAudience(tx: Orm, holder: string, audience: Audience, ownerId?: string): Promise<void> {
    await tx
      .update(photoUses)
      .set({ audience })
      .where(onHolders(tx, [holder], ownerId));
  }

  async ownedAmong(tx: Orm, ownerId: string, keys: string[]): Promise<Set<string>> {
    const owned = await tx
      .select({ key: photos.key })
      .from(photos)
      .where(and(eq(photos.ownerId, ownerId), sql`${photos.key} = any(${listOf(keys, 'uuid')})`));
    return new Set(owned.map(({ key }) => key));
  }
}
