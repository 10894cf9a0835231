import type { Review, ReviewSort } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import { allOf, isNotBlocked } from '../../../core/database/conditions';
import type { ReviewPart } from './reviews.table';

export type ReviewKey = [helpfulCount: number, updatedAt: string, id: string];

export interface Listing {
  part: ReviewPart;
  sort: ReviewSort;
  limit: number;
  after?: ReviewKey | undefined;
}

const votesOn = (part: ReviewPart) => sql.raw(`${part}_votes`);

@Injectable()
export class ReviewListsRepository {
  /** Up to `limit` for each pitch. The votes are those on the listed part. */
  list(
    orm: Orm,
    pitchIds: readonly string[],
    viewerId: string,
    listing: Listing,
  ): Promise<Review[]> {
    const { part, sort, limit, after } = listing;
    const keys = [
      { column: votesOn(part), last: sql`${after?.[0]}::int` },
      { column: sql`updated_at`, last: sql`${after?.[1]}::timestamptz` },
      { column: sql`id`, last: sql`${after?.[2]}::uuid` },
    ].slice(sort === 'helpful' ? 0 : 1);
    const each = (pick: (key: (typeof keys)[number]) => SQL) => sql.join(keys.map(pick), sql`, `);
    const order = each(({ column }) => sql`${column} desc`);
    const wanted = allOf(
      sql`pitch_id = wanted and not hidden`,
      part === 'tip' && sql`tip is not null`,
      isNotBlocked(sql`author_id`, viewerId),
      after && sql`(${each(({ column }) => column)}) < (${each(({ last }) => last)})`,
    );
    const source = sql`unnest(${idArray(pitchIds)}) as wanted,
      lateral (select * from reviews where ${wanted} order by ${order} limit ${limit}) as review
      order by ${order}`;
    return this.read(orm, part, viewerId, source);
  }

  /** Hidden ones too; on every pitch unless some are named. */
  writtenBy(orm: Orm, authorId: string, pitchIds?: readonly string[]): Promise<Review[]> {
    const wanted = allOf(
      sql`author_id = ${authorId} and not withdrawn`,
      pitchIds && sql`pitch_id = any(${idArray(pitchIds)})`,
    );
    return this.read(orm, 'review', authorId, sql`reviews as review where ${wanted}`);
  }

  private async read(orm: Orm, part: ReviewPart, viewerId: string, source: SQL): Promise<Review[]> {
    const rows = await rowsOf<Review>(
      orm,
      sql`select id, pitch_id as "pitchId", author_id as "authorId", stars, text, tip, stay, hidden,
          is_rated as "isRated",
          (select display_name from users where id = author_id) as "authorName",
          to_json(created_at) as "createdAt", to_json(updated_at) as "updatedAt",
          ${votesOn(part)} as "helpfulCount",
          (select count(*) > 0 from helpful_votes
            where review_id = review.id and part = ${part} and voter_id = ${viewerId}) as "votedHelpful"
        from ${source}`,
    );
    return rows.map((row) => ({
      ...row,
      createdAt: new Date(row.createdAt).toISOString(),
      updatedAt: new Date(row.updatedAt).toISOString(),
    }));
  }
}
