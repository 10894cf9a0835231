import type { Position } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { hiddenCircles } from './trips.table';

@Injectable()
export class HiddenCirclesRepository {
  /** Oldest first. */
  of(orm: Orm, ownerId: string): Promise<Position[]> {
    return orm
      .select({ lat: hiddenCircles.lat, lon: hiddenCircles.lon })
      .from(hiddenCircles)
      .where(eq(hiddenCircles.ownerId, ownerId))
      .orderBy(hiddenCircles.id);
  }

  async add(tx: Orm, ownerId: string, centres: readonly Position[]): Promise<void> {
    if (centres.length === 0) return;
    await tx.insert(hiddenCircles).values(centres.map((centre) => ({ ...centre, ownerId })));
  }
}
