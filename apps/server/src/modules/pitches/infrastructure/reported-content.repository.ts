import type { ReportedContent } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { users } from '../../../core/database/users.table';
import { pitches } from './pitches.table';
import { reviews } from './reviews.table';

const about = {
  title: pitches.name,
  pitchId: pitches.id,
  authorId: users.id,
  authorName: users.displayName,
};

@Injectable()
export class ReportedContentRepository {
  async pitches(orm: Orm, ids: string[]): Promise<Map<string, ReportedContent>> {
    const rows = await orm
      .select({
        ...about,
        text: pitches.description,
        photoKeys: pitches.photoKeys,
        updatedAt: pitches.updatedAt,
      })
      .from(pitches)
      .leftJoin(users, eq(users.id, pitches.creatorId))
      .where(inArray(pitches.id, ids));
    return new Map(
      rows.map((row) => [
        row.pitchId,
        { ...row, tip: null, stars: null, updatedAt: row.updatedAt.toISOString() },
      ]),
    );
  }

  async reviews(orm: Orm, ids: string[]): Promise<Map<string, ReportedContent>> {
    const { id, text, tip, stars, updatedAt } = reviews;
    const rows = await orm
      .select({ ...about, id, text, tip, stars, updatedAt })
      .from(reviews)
      .innerJoin(pitches, eq(pitches.id, reviews.pitchId))
      .leftJoin(users, eq(users.id, reviews.authorId))
      .where(and(inArray(id, ids), not(reviews.withdrawn)));
    return new Map(
      rows.map(({ id, ...row }) => [
        id,
        { ...row, photoKeys: [], updatedAt: row.updatedAt.toISOString() },
      ]),
    );
  }
}
