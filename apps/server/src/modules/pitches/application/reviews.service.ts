import type { Review, ReviewInput, User, VoteTally } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { Journal, type Note } from '../../../core/journal/journal.service';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { PitchesRepository } from '../infrastructure/pitches.repository';
import { ReviewListsRepository } from '../infrastructure/review-lists.repository';
import { ReviewsRepository, type ReviewRow } from '../infrastructure/reviews.repository';
import type { ReviewPart } from '../infrastructure/reviews.table';
import { writeLimits } from './allowances';
import { visibleTo } from './pitch-access';
import { mailboxReviewed, mailboxVoted, noSuchReview, ownVote, stayInFuture } from './refusals';

@Injectable()
export class ReviewsService {
  private readonly noteRemoved: Note<string>;

  constructor(
    private readonly allowances: AllowancesService,
    private readonly database: Database,
    private readonly lists: ReviewListsRepository,
    private readonly pitches: PitchesRepository,
    private readonly reviews: ReviewsRepository,
    journal: Journal,
  ) {
    this.noteRemoved = journal.keep('reviewRemoved', async (tx, id) => {
      const { review } = await this.lock(tx, id);
      if (review) await this.takeDown(tx, review);
    });
  }

  /** Replaces the author's earlier review, which stays hidden if it was. */
  async write(author: User, pitchId: string, input: ReviewInput): Promise<Review> {
    if (Date.parse(`${input.stay.month ?? '1970-01'}-01T00:00+14:00`) > Date.now())
      throw stayInFuture;
    await this.allowances.spend(writeLimits.reviews, author.id);
    return this.database.orm.transaction(async (tx) => {
      visibleTo(author, await this.pitches.lock(tx, pitchId));
      const earlier = await this.reviews.findOwn(tx, pitchId, author.id);
      if (earlier) await this.reviews.update(tx, earlier, { ...input, withdrawn: false });
      else if (await this.reviews.hasOneFromMailbox(tx, pitchId, author.id)) throw mailboxReviewed;
      else await this.reviews.insert(tx, pitchId, author.id, input);

      const [written] = await this.lists.writtenBy(tx, author.id, [pitchId]);
      if (!written) throw noSuchReview;
      return written;
    });
  }

  /** Works on a hidden pitch too, and when there is nothing to remove. */
  async remove(author: User, pitchId: string): Promise<void> {
    await this.database.orm.transaction(async (tx) => {
      await this.pitches.lock(tx, pitchId);
      const review = await this.reviews.findOwn(tx, pitchId, author.id);
      if (!review) return;
      await this.takeDown(tx, review);
      await this.noteRemoved(tx, review.id);
    });
  }

  async vote(
    voter: User,
    reviewId: string,
    part: ReviewPart,
    votedHelpful: boolean,
  ): Promise<VoteTally> {
    await this.allowances.spend(writeLimits.votes, voter.id);
    return this.database.orm.transaction(async (tx) => {
      const { review, isPitchHidden } = await this.lock(tx, reviewId);
      if (!review || review.hidden || isPitchHidden || (part === 'tip' && !review.tip))
        throw noSuchReview;
      if (await this.reviews.isByMailbox(tx, review, voter.id)) throw ownVote;
      if (votedHelpful && (await this.reviews.hasVoteFromAlias(tx, reviewId, part, voter.id)))
        throw mailboxVoted;
      const helpfulCount = await this.reviews.setVote(tx, review, part, voter.id, votedHelpful);
      return { helpfulCount, votedHelpful };
    });
  }

  async setHidden(tx: Orm, reviewId: string, hidden: boolean): Promise<void> {
    const { review } = await this.lock(tx, reviewId);
    if (review && !review.withdrawn) await this.reviews.update(tx, review, { hidden });
  }

  private takeDown(tx: Orm, review: ReviewRow): Promise<void> {
    return review.hidden
      ? this.reviews.update(tx, review, { text: '', tip: null, stay: {}, withdrawn: true })
      : this.reviews.remove(tx, review);
  }

  private async lock(
    tx: Orm,
    reviewId: string,
  ): Promise<{ review?: ReviewRow; isPitchHidden?: boolean }> {
    const unlocked = await this.reviews.find(tx, reviewId);
    if (!unlocked) return {};
    const pitch = await this.pitches.lock(tx, unlocked.pitchId);
    // It may have changed while we waited for the lock.
    return { review: await this.reviews.find(tx, reviewId), isPitchHidden: pitch?.hidden };
  }
}
