import { teaserOf } from '@caravan/rules';
import type { ListedTrip, OwnShare, SharedTrip, TripContent } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import { users } from '../../../core/database/users.table';
import { allOf, isNotBlocked } from '../../../core/database/conditions';
import { sharedTrips } from './trips.table';

export type SharedTripRow = typeof sharedTrips.$inferSelect;
export type TripKey = [sharedAt: string, id: string];

const { id, ownerId, teaser, content, hidden, isOutdated, sharedAt, updatedAt } = sharedTrips;
const origin = { id, hidden, authorId: ownerId, authorName: users.displayName };
const among = (ids: readonly string[]) => sql`${id} = any(${idArray(ids)})`;

@Injectable()
export class SharedTripsRepository {
  /** Also the withdrawn ones. */
  lock(tx: Orm, owner: string, ids: readonly string[]): Promise<SharedTripRow[]> {
    return tx
      .select()
      .from(sharedTrips)
      .where(and(eq(ownerId, owner), among(ids)))
      .for('no key update');
  }

  /** Does nothing if the id is taken, by this account or another. */
  async claim(tx: Orm, owner: string, tripId: string): Promise<void> {
    await tx.insert(sharedTrips).values({ id: tripId, ownerId: owner }).onConflictDoNothing();
  }

  async setContent(tx: Orm, tripId: string, next: TripContent | null): Promise<void> {
    await tx
      .update(sharedTrips)
      .set({ content: next, teaser: next && teaserOf(next), updatedAt: sql`now()` })
      .where(eq(id, tripId));
  }

  async setHidden(tx: Orm, tripId: string, isHidden: boolean): Promise<void> {
    await tx.update(sharedTrips).set({ hidden: isHidden }).where(eq(id, tripId));
  }

  async setOutdated(tx: Orm, row: SharedTripRow, next: boolean): Promise<void> {
    if (row.isOutdated !== next)
      await tx.update(sharedTrips).set({ isOutdated: next }).where(eq(id, row.id));
  }

  async publicIds(orm: Orm): Promise<string[]> {
    const rows = await orm.select({ id }).from(sharedTrips).where(isNotNull(teaser));
    return rows.map((row) => row.id);
  }

  sharedBy(orm: Orm, owner: string): Promise<OwnShare[]> {
    return orm
      .select({ id, hidden, isOutdated })
      .from(sharedTrips)
      .where(and(eq(ownerId, owner), isNotNull(teaser)));
  }

  /** Hidden ones too. With a reader, not those of authors whom the reader has blocked. */
  async find(
    orm: Orm,
    ids: readonly string[],
    readerId?: string,
  ): Promise<{ trip: SharedTrip; updatedAt: Date }[]> {
    const rows = await orm
      .select({ ...origin, content, updatedAt })
      .from(sharedTrips)
      .innerJoin(users, eq(users.id, ownerId))
      .where(allOf(among(ids), !!readerId && isNotBlocked(sql`${ownerId}`, readerId)));
    return rows.flatMap(({ content, updatedAt, ...row }) =>
      content ? { trip: { ...row, ...content }, updatedAt } : [],
    );
  }

  async newest(orm: Orm, readerId: string, limit: number, after?: TripKey): Promise<ListedTrip[]> {
    const rows = await orm
      .select({ ...origin, teaser, sharedAt })
      .from(sharedTrips)
      .innerJoin(users, eq(users.id, ownerId))
      .where(
        allOf(
          sql`${teaser} is not null and not ${hidden}`,
          isNotBlocked(sql`${ownerId}`, readerId),
          after && sql`(${sharedAt}, ${id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`,
        ),
      )
      .orderBy(desc(sharedAt), desc(id))
      .limit(limit);
    return rows.flatMap(({ teaser, ...row }) =>
      teaser ? { ...row, ...teaser, sharedAt: row.sharedAt.toISOString() } : [],
    );
  }
}
