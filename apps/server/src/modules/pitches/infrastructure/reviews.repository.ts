import { foldText, sumUpStays } from '@caravan/rules';
import type { ReviewInput, Stay } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { isSamePerson } from '../../../core/database/mailboxes';
import { idArray } from '../../../core/database/statements';
import { latestStays } from './latest-stays';
import { pitches } from './pitches.table';
import { helpfulVotes, reviewParts, reviews, type ReviewPart } from './reviews.table';
import { bestTip } from './top-tip';

export type ReviewRow = typeof reviews.$inferSelect;
type ReviewChange = Partial<
  Pick<ReviewRow, keyof ReviewInput | 'hidden' | 'withdrawn' | 'isRated'>
>;

/** Writes to reviews and votes. The caller holds the pitch's lock, which keeps its totals exact. */
@Injectable()
export class ReviewsRepository {
  async find(tx: Orm, id: string): Promise<ReviewRow | undefined> {
    const [row] = await tx.select().from(reviews).where(eq(reviews.id, id));
    return row;
  }

  async findOwn(tx: Orm, pitchId: string, authorId: string): Promise<ReviewRow | undefined> {
    const [row] = await tx
      .select()
      .from(reviews)
      .where(and(eq(reviews.pitchId, pitchId), eq(reviews.authorId, authorId)));
    return row;
  }

  async hasOneFromMailbox(tx: Orm, pitchId: string, authorId: string): Promise<boolean> {
    const isTheirs = isSamePerson(sql`${reviews.authorId}`, authorId);
    return (await tx.$count(reviews, and(eq(reviews.pitchId, pitchId), isTheirs))) > 0;
  }

  /**
   * Nothing ties an anonymous review to its mailbox, which could sign up and rate again. So only
   * reviews that have stood for a season go on counting once their author is gone.
   */
  async unrateRecent(tx: Orm, authorId: string): Promise<void> {
    const isRecent = sql`${reviews.createdAt} > now() - interval '90 days'`;
    const recent = await tx
      .select()
      .from(reviews)
      .where(and(eq(reviews.authorId, authorId), isRecent));
    for (const review of recent) await this.update(tx, review, { isRated: false });
  }

  async insert(tx: Orm, pitchId: string, authorId: string, input: ReviewInput): Promise<void> {
    const [added] = await tx
      .insert(reviews)
      .values({ ...input, pitchId, authorId })
      .returning();
    await this.retotal(tx, pitchId, undefined, added);
  }

  async update(tx: Orm, before: ReviewRow, change: ReviewChange): Promise<void> {
    const next = { ...before, ...change };
    // Votes were for what it said then.
    const differs = (part: 'text' | 'tip') =>
      foldText(next[part] ?? '') !== foldText(before[part] ?? '');
    const outdated = reviewParts.filter((part) =>
      part === 'tip' ? differs('tip') : differs('text') || next.stars !== before.stars,
    );
    await tx
      .delete(helpfulVotes)
      .where(and(eq(helpfulVotes.reviewId, before.id), inArray(helpfulVotes.part, outdated)));
    const [after] = await tx
      .update(reviews)
      .set({
        ...change,
        ...Object.fromEntries(outdated.map((part) => [`${part}Votes`, 0])),
        ...('text' in change && { updatedAt: sql`now()` }),
      })
      .where(eq(reviews.id, before.id))
      .returning();
    await this.retotal(tx, before.pitchId, before, after);
  }

  /** Whoever reviewed both pitches keeps their review of each where it is. */
  async moveAll(tx: Orm, fromId: string, toId: string): Promise<void> {
    const moved = await tx
      .update(reviews)
      .set({ pitchId: toId })
      .where(
        sql`pitch_id = ${fromId} and not exists (
          select from reviews as there where there.pitch_id = ${toId} and there.author_id = reviews.author_id)`,
      )
      .returning();
    for (const review of moved) {
      await this.retotal(tx, fromId, review, undefined);
      await this.retotal(tx, toId, undefined, review);
    }
  }

  async remove(tx: Orm, review: ReviewRow): Promise<void> {
    await tx.delete(reviews).where(eq(reviews.id, review.id));
    await this.retotal(tx, review.pitchId, review, undefined);
  }

  async isByMailbox(tx: Orm, review: ReviewRow, userId: string): Promise<boolean> {
    const isTheirs = isSamePerson(sql`${reviews.authorId}`, userId);
    return (await tx.$count(reviews, and(eq(reviews.id, review.id), isTheirs))) > 0;
  }

  async hasVoteFromAlias(tx: Orm, reviewId: string, part: ReviewPart, voterId: string) {
    const isAlias = and(ne(helpfulVotes.voterId, voterId), isSamePerson(sql`voter_id`, voterId));
    const isOnPart = and(eq(helpfulVotes.reviewId, reviewId), eq(helpfulVotes.part, part));
    return (await tx.$count(helpfulVotes, and(isOnPart, isAlias))) > 0;
  }

  /** Returns how many votes the part has now. */
  async setVote(
    tx: Orm,
    review: ReviewRow,
    part: ReviewPart,
    voterId: string,
    isHelpful: boolean,
  ): Promise<number> {
    const changed = isHelpful
      ? await tx
          .insert(helpfulVotes)
          .values({ reviewId: review.id, part, voterId })
          .onConflictDoNothing()
          .returning()
      : await tx
          .delete(helpfulVotes)
          .where(
            and(
              eq(helpfulVotes.reviewId, review.id),
              eq(helpfulVotes.part, part),
              eq(helpfulVotes.voterId, voterId),
            ),
          )
          .returning();
    const column = `${part}Votes` as const;
    const votes = review[column] + changed.length * (isHelpful ? 1 : -1);
    if (changed.length > 0) {
      await tx
        .update(reviews)
        .set({ [column]: votes })
        .where(eq(reviews.id, review.id));
      if (part === 'tip') await this.pickTopTips(tx, [review.pitchId]);
    }
    return votes;
  }

  async pickTopTips(tx: Orm, pitchIds: readonly string[]): Promise<void> {
    await tx.execute(sql`
      update pitches set (top_tip, top_tip_author_id) = ${bestTip(sql`tip, author_id`)}
      where id = any(${idArray(pitchIds)})`);
  }

  /** Brings the price paid and the longest outfit in the pitch's row up to date. */
  async sumUp(tx: Orm, pitchId: string): Promise<void> {
    const [found] = await rowsOf<{ stays: Stay[] }>(
      tx,
      sql`select ${latestStays} as stays from pitches where id = ${pitchId}`,
    );
    const { paidPrice, confirmedLengthM } = sumUpStays(found?.stays ?? []);
    await tx.update(pitches).set({ paidPrice, confirmedLengthM }).where(eq(pitches.id, pitchId));
  }

  private async retotal(
    tx: Orm,
    pitchId: string,
    before?: ReviewRow,
    after?: ReviewRow,
  ): Promise<void> {
    const gain = (counts: (review: ReviewRow) => boolean) => {
      const one = (review?: ReviewRow) => (review && !review.hidden && counts(review) ? 1 : 0);
      return one(after) - one(before);
    };
    const bars = [1, 2, 3, 4, 5].map(
      (stars) =>
        sql`histogram[${stars}] + ${gain((review) => review.isRated && review.stars === stars)}`,
    );
    await tx
      .update(pitches)
      .set({
        histogram: sql`array[${sql.join(bars, sql`, `)}]`,
        tipCount: sql`tip_count + ${gain((review) => review.tip !== null)}`,
      })
      .where(eq(pitches.id, pitchId));
    if (Object.keys({ ...before?.stay, ...after?.stay }).length > 0) await this.sumUp(tx, pitchId);
    if (before?.tip || after?.tip) await this.pickTopTips(tx, [pitchId]);
  }
}
