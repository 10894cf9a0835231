import { areaLimits, idField, type AreaPage, type AreaQuery, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../../../core/database/database';
import { pageOf, readCursor } from '../../../core/http/paging';
import { ReviewListsRepository } from '../infrastructure/review-lists.repository';
import { SearchRepository } from '../infrastructure/search.repository';
import { PitchDetailsService } from './pitch-details.service';
import { areaTooLarge } from './refusals';
import { tipOf } from './review-lists.service';

@Injectable()
export class AreaDownloadService {
  constructor(
    private readonly database: Database,
    private readonly details: PitchDetailsService,
    private readonly found: SearchRepository,
    private readonly reviews: ReviewListsRepository,
  ) {}

  async page(viewer: User, query: AreaQuery): Promise<AreaPage> {
    const after = readCursor(query.cursor, idField) ?? '';
    const all = await this.found.idsWithin(query, areaLimits.pitches);
    if (!all) throw areaTooLarge;
    const remaining = all.filter((id) => id > after);
    const { items: ids, nextCursor } = pageOf(remaining, areaLimits.pageSize, (id) => id);

    const { orm } = this.database;
    const [pitches, reviews, tips] = await Promise.all([
      this.details.load(orm, viewer, ids),
      this.reviews.list(orm, ids, viewer.id, {
        part: 'review',
        sort: 'newest',
        limit: areaLimits.reviews,
      }),
      this.reviews.list(orm, ids, viewer.id, {
        part: 'tip',
        sort: 'helpful',
        limit: areaLimits.tips,
      }),
    ]);
    const items = pitches
      .filter(({ hidden }) => !hidden)
      .map((pitch) => ({
        pitch,
        reviews: reviews.filter(({ pitchId }) => pitchId === pitch.id),
        tips: tips.filter(({ pitchId }) => pitchId === pitch.id).map(tipOf),
      }));
    return { items, nextCursor, total: all.length };
  }
}
