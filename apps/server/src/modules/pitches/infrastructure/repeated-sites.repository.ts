import type { Position } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { importLock } from './imported-pitches.repository';
import { isListed } from './pitches.table';

export interface Site extends Position {
  id: string;
  name: string;
}

@Injectable()
export class RepeatedSitesRepository {
  /**
   * The listed pitches that nobody owns. Of those that repeat each other, the one to keep comes
   * first: by what campers have added to it, by taking caravans, then by its facts.
   */
  async candidates(tx: Orm): Promise<Site[]> {
    await tx.execute(importLock);
    return rowsOf(
      tx,
      sql`select id, name, lat, lon from pitches where ${isListed} and creator_id is null
        order by id in (select pitch_id from pitch_edits) desc, review_count desc, room_m = 0,
          length(facts::text) desc, osm_id, id`,
    );
  }

  async markMerged(tx: Orm, repeatId: string, keptId: string): Promise<void> {
    await tx.execute(
      sql`update pitches set merged_into = ${keptId} where id = ${repeatId} or merged_into = ${repeatId}`,
    );
  }
}
