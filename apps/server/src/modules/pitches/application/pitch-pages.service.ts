import { areaLimits, type KeptPitch, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../../../core/database/database';
import { ReviewListsRepository } from '../infrastructure/review-lists.repository';
import { mayEdit } from './pitch-access';
import { PitchDetailsService } from './pitch-details.service';
import { tipOf } from './review-lists.service';

/** All that a pitch's page opens with, for many pitches at once. */
@Injectable()
export class PitchPagesService {
  constructor(
    private readonly database: Database,
    private readonly details: PitchDetailsService,
    private readonly reviews: ReviewListsRepository,
  ) {}

  /** Leaves out those that the viewer cannot see. */
  async load(viewer: User, wanted: readonly string[]): Promise<KeptPitch[]> {
    const { orm } = this.database;
    const ids = [...new Set(wanted)];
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
    return pitches
      .filter((pitch) => !pitch.hidden || mayEdit(pitch, viewer))
      .map((pitch) => ({
        pitch,
        reviews: reviews.filter(({ pitchId }) => pitchId === pitch.id),
        tips: tips.filter(({ pitchId }) => pitchId === pitch.id).map(tipOf),
      }));
  }
}
