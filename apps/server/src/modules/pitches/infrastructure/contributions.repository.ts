import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { pitchEdits, pitches } from './pitches.table';
import { helpfulVotes } from './reviews.table';

/** Everything that one account has added, for its export and erasure. */
@Injectable()
export class ContributionsRepository {
  pitchesBy(orm: Orm, userId: string): Promise<{ id: string }[]> {
    return orm.select({ id: pitches.id }).from(pitches).where(eq(pitches.creatorId, userId));
  }

  editsBy(orm: Orm, userId: string): Promise<object[]> {
    const { pitchId, change, editedAt } = pitchEdits;
    return orm
      .select({ pitchId, change, editedAt })
      .from(pitchEdits)
      .where(eq(pitchEdits.authorId, userId));
  }

  votesBy(orm: Orm, userId: string): Promise<object[]> {
    const { reviewId, part } = helpfulVotes;
    return orm
      .select({ reviewId, part })
      .from(helpfulVotes)
      .where(eq(helpfulVotes.voterId, userId));
  }

  /** All at once and in id order, so that two erasures cannot deadlock. */
  async lockTouchedPitches(tx: Orm, userId: string): Promise<string[]> {
    const rows = await rowsOf<{ id: string }>(
      tx,
      sql`select id from pitches where id = any(array(
          select id from pitches where creator_id = ${userId}
          union select pitch_id from reviews where author_id = ${userId}
          union select pitch_id from pitch_photos where uploader_id = ${userId}
          union select pitch_id from pitch_edits where author_id = ${userId}
          union select pitch_id from helpful_votes join reviews on id = review_id where voter_id = ${userId}))
        order by id for no key update`,
    );
    return rows.map(({ id }) => id);
  }

  /** Public reviews stay without their author. Hidden ones are not public, so they go. */
  async anonymiseReviewsAndVotes(tx: Orm, userId: string): Promise<void> {
    await tx.execute(sql`
      with removed as (delete from helpful_votes where voter_id = ${userId} returning review_id, part)
      update reviews set review_votes = review_votes - on_review, tip_votes = tip_votes - on_tip
      from (
        select review_id, count(*) filter (where part = 'review') as on_review,
          count(*) filter (where part = 'tip') as on_tip
        from removed group by review_id
      ) as lost where id = review_id`);
    await tx.execute(sql`delete from reviews where author_id = ${userId} and hidden`);
    await tx.execute(sql`update reviews set author_id = null where author_id = ${userId}`);
  }
}
