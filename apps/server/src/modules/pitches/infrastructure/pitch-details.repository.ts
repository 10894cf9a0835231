import type { FactName, Stay } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import { latestStays } from './latest-stays';
import { listColumns, type ListRow } from './list-columns';

export interface DetailRow extends ListRow {
  hidden: boolean;
  creatorName: string | null;
  osmId: string | null;
  mergedInto: string | null;
  histogram: number[];
  tipCount: number;
  createdAt: string;
  updatedAt: string;
  ownFields: FactName[];
  editedAt: Partial<Record<FactName, string>> | null;
  stays: Stay[];
  reviewStaysHidden: boolean;
  ownPhotoKeys: string[];
}

@Injectable()
export class PitchDetailsRepository {
  /** Hidden ones too. */
  find(orm: Orm, ids: readonly string[], viewerId: string): Promise<DetailRow[]> {
    return rowsOf(
      orm,
      sql`select ${listColumns(viewerId)}, hidden, osm_id as "osmId", merged_into as "mergedInto",
          histogram, tip_count as "tipCount",
          to_json(created_at) as "createdAt", to_json(updated_at) as "updatedAt",
          (select display_name from users where id = creator_id) as "creatorName",
          array(select field from pitch_edits
            where pitch_id = pitches.id and author_id = ${viewerId}) as "ownFields",
          (select json_object_agg(field, edited_at) from pitch_edits
            where pitch_id = pitches.id) as "editedAt",
          ${latestStays} as stays,
          exists(select from reviews
            where pitch_id = pitches.id and author_id = ${viewerId} and hidden) as "reviewStaysHidden",
          array(select photo_key from pitch_photos
            where pitch_id = pitches.id and uploader_id = ${viewerId}) as "ownPhotoKeys"
        from pitches where id = any(${idArray(ids)}) order by id`,
    );
  }
}
