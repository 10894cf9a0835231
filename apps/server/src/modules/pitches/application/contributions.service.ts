import { Injectable } from '@nestjs/common';
import { AccountData } from '../../../core/account-data.service';
import type { Orm } from '../../../core/database/database';
import { BlocksRepository } from '../infrastructure/blocks.repository';
import { ContributionsRepository } from '../infrastructure/contributions.repository';
import { FactClaimsRepository } from '../infrastructure/fact-claims.repository';
import { PitchPhotosRepository } from '../infrastructure/pitch-photos.repository';
import { ReviewListsRepository } from '../infrastructure/review-lists.repository';
import { ReviewsRepository } from '../infrastructure/reviews.repository';
import { PitchDetailsService } from './pitch-details.service';

/** The directory's part in an account's export and erasure. */
@Injectable()
export class ContributionsService {
  constructor(
    private readonly blocks: BlocksRepository,
    private readonly claims: FactClaimsRepository,
    private readonly contributions: ContributionsRepository,
    private readonly details: PitchDetailsService,
    private readonly lists: ReviewListsRepository,
    private readonly photos: PitchPhotosRepository,
    private readonly reviews: ReviewsRepository,
    accountData: AccountData,
  ) {
    accountData.add({
      export: (orm, userId) => this.export(orm, userId),
      erase: (tx, userId) => this.erase(tx, userId),
    });
  }

  private async export(orm: Orm, userId: string): Promise<Record<string, unknown>> {
    const ids = (await this.contributions.pitchesBy(orm, userId)).map(({ id }) => id);
    return {
      pitches: await this.details.load(orm, { id: userId, isModerator: false }, ids),
      pitchEdits: await this.contributions.editsBy(orm, userId),
      factClaims: await this.claims.madeBy(orm, userId),
      pitchPhotos: await this.photos.addedBy(orm, userId),
      reviews: await this.lists.writtenBy(orm, userId),
      helpfulVotes: await this.contributions.votesBy(orm, userId),
      blockedAuthors: await this.blocks.list(orm, userId),
    };
  }

  /** Foreign keys remove the blocks and claims, and take the name off pitches and edits. */
  private async erase(tx: Orm, userId: string): Promise<void> {
    const touched = await this.contributions.lockTouchedPitches(tx, userId);
    for (const photo of await this.photos.addedBy(tx, userId)) await this.photos.remove(tx, photo);
    await this.reviews.unrateRecent(tx, userId);
    await this.contributions.anonymiseReviewsAndVotes(tx, userId);
    await this.reviews.pickTopTips(tx, touched);
  }
}
