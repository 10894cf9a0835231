import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import { pitches, pitchPhotos } from './pitches.table';

export type PitchPhoto = typeof pitchPhotos.$inferSelect;

/** The pitch's row keeps the order of the keys, and this table who added each. */
@Injectable()
export class PitchPhotosRepository {
  of(tx: Orm, pitchId: string): Promise<PitchPhoto[]> {
    return tx.select().from(pitchPhotos).where(eq(pitchPhotos.pitchId, pitchId));
  }

  addedBy(orm: Orm, uploaderId: string): Promise<PitchPhoto[]> {
    return orm.select().from(pitchPhotos).where(eq(pitchPhotos.uploaderId, uploaderId));
  }

  async add(tx: Orm, pitchId: string, uploaderId: string, keys: string[]): Promise<void> {
    await tx
      .insert(pitchPhotos)
      .values(keys.map((photoKey) => ({ pitchId, uploaderId, photoKey })));
    await tx
      .update(pitches)
      .set({ photoKeys: sql`photo_keys || ${idArray(keys)}`, updatedAt: sql`now()` })
      .where(eq(pitches.id, pitchId));
  }

  async remove(tx: Orm, { pitchId, photoKey }: PitchPhoto): Promise<void> {
    await tx
      .delete(pitchPhotos)
      .where(and(eq(pitchPhotos.pitchId, pitchId), eq(pitchPhotos.photoKey, photoKey)));
    await tx
      .update(pitches)
      .set({ photoKeys: sql`array_remove(photo_keys, ${photoKey}::uuid)` })
      .where(eq(pitches.id, pitchId));
  }
}
