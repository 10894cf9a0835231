import {
  idField,
  reviewLimits,
  type Page,
  type Review,
  type ReviewQuery,
  type Tip,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../../core/database/database';
import { cursorInstant, pageOf, readCursor } from '../../../core/http/paging';
import { PitchesRepository } from '../infrastructure/pitches.repository';
import { ReviewListsRepository } from '../infrastructure/review-lists.repository';
import type { ReviewPart } from '../infrastructure/reviews.table';
import { visibleTo } from './pitch-access';

const reviewKeySchema = z.tuple([z.int32(), cursorInstant, idField]);

export function tipOf({ stars, hidden, tip, stay, isRated, ...shared }: Review): Tip {
  return { ...shared, text: tip ?? '' };
}

@Injectable()
export class ReviewListsService {
  constructor(
    private readonly database: Database,
    private readonly pitches: PitchesRepository,
    private readonly lists: ReviewListsRepository,
  ) {}

  reviews(viewer: User, pitchId: string, query: ReviewQuery): Promise<Page<Review>> {
    return this.page(viewer, pitchId, 'review', query);
  }

  async tips(viewer: User, pitchId: string, query: ReviewQuery): Promise<Page<Tip>> {
    const { items, nextCursor } = await this.page(viewer, pitchId, 'tip', query);
    return { items: items.map(tipOf), nextCursor };
  }

  private async page(
    viewer: User,
    pitchId: string,
    part: ReviewPart,
    query: ReviewQuery,
  ): Promise<Page<Review>> {
    const { orm } = this.database;
    visibleTo(viewer, await this.pitches.visibilityOf(orm, pitchId));
    const rows = await this.lists.list(orm, [pitchId], viewer.id, {
      part,
      sort: query.sort ?? (part === 'tip' ? 'helpful' : 'newest'),
      limit: reviewLimits.pageSize + 1,
      after: readCursor(query.cursor, reviewKeySchema),
    });
    return pageOf(rows, reviewLimits.pageSize, (row) => [row.helpfulCount, row.updatedAt, row.id]);
  }
}
