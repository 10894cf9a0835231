import type { PitchSource } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import { pitchEdits, pitches } from './pitches.table';
import { columnsOf, type Place } from './place-columns';

export type PitchRow = typeof pitches.$inferSelect;
export type PitchEdit = typeof pitchEdits.$inferSelect;

@Injectable()
export class PitchesRepository {
  /** Every write to a pitch, its reviews, votes or photos takes this lock first. */
  async lock(tx: Orm, id: string): Promise<PitchRow | undefined> {
    const [row] = await tx.select().from(pitches).where(eq(pitches.id, id)).for('no key update');
    return row;
  }

  async visibilityOf(
    orm: Orm,
    id: string,
  ): Promise<Pick<PitchRow, 'hidden' | 'creatorId'> | undefined> {
    const [row] = await orm
      .select({ hidden: pitches.hidden, creatorId: pitches.creatorId })
      .from(pitches)
      .where(eq(pitches.id, id));
    return row;
  }

  /** Those of the pitches that readers can see, by id. */
  async visibleAmong(orm: Orm, ids: readonly string[]) {
    const { id, name, lat, lon, creatorId, hidden } = pitches;
    const rows = await orm
      .select({ id, name, lat, lon, creatorId })
      .from(pitches)
      .where(sql`${id} = any(${idArray(ids)}) and not ${hidden}`);
    return new Map(rows.map((row) => [row.id, row]));
  }

  /** Undefined if the id is taken. */
  async insert(
    tx: Orm,
    origin: { id: string; source: PitchSource; creatorId: string },
    place: Place,
  ): Promise<PitchRow | undefined> {
    const [row] = await tx
      .insert(pitches)
      .values({ ...origin, ...columnsOf(place) })
      .onConflictDoNothing()
      .returning();
    return row;
  }

  async update(tx: Orm, id: string, place: Place): Promise<void> {
    const before = await this.lock(tx, id);
    const isMoved = before?.lat !== place.lat || before.lon !== place.lon;
    await tx
      .update(pitches)
      .set({
        ...columnsOf(isMoved ? { ...place, town: null, country: null } : place),
        updatedAt: sql`now()`,
      })
      .where(eq(pitches.id, id));
  }

  async setHidden(tx: Orm, id: string, hidden: boolean, delisted: boolean): Promise<void> {
    await tx.update(pitches).set({ hidden, delisted }).where(eq(pitches.id, id));
  }

  async remove(tx: Orm, id: string): Promise<void> {
    await tx.delete(pitches).where(eq(pitches.id, id));
  }

  async hasOthersWork(tx: Orm, id: string, userId: string): Promise<boolean> {
    const found = await rowsOf(
      tx,
      sql`select from reviews where pitch_id = ${id} and author_id is distinct from ${userId}
        union all select from pitch_photos where pitch_id = ${id} and uploader_id <> ${userId}
        union all select from pitch_edits where pitch_id = ${id} and author_id is distinct from ${userId}
        limit 1`,
    );
    return found.length > 0;
  }

  editsOf(orm: Orm, pitchIds: readonly string[]): Promise<PitchEdit[]> {
    return orm
      .select()
      .from(pitchEdits)
      .where(sql`${pitchEdits.pitchId} = any(${idArray(pitchIds)})`);
  }

  async recordEdits(
    tx: Orm,
    pitchId: string,
    authorId: string | null,
    changes: [string, unknown][],
  ): Promise<void> {
    const fields = changes.map(([field]) => field);
    await tx
      .delete(pitchEdits)
      .where(and(eq(pitchEdits.pitchId, pitchId), inArray(pitchEdits.field, fields)));
    await tx
      .insert(pitchEdits)
      .values(
        changes.map(([field, value]) => ({ pitchId, authorId, field, change: { [field]: value } })),
      );
  }
}
