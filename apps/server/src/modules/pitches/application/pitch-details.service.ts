import { sumUpStays } from '@caravan/rules';
import { factNames, unknownFacts, type PitchDetail, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { FactClaimsRepository } from '../infrastructure/fact-claims.repository';
import { PitchDetailsRepository } from '../infrastructure/pitch-details.repository';
import { PitchesRepository } from '../infrastructure/pitches.repository';
import { ReviewListsRepository } from '../infrastructure/review-lists.repository';
import { standingOf } from './fact-standing';
import { mayEdit, visibleTo, type Viewer } from './pitch-access';

@Injectable()
export class PitchDetailsService {
  constructor(
    private readonly claims: FactClaimsRepository,
    private readonly database: Database,
    private readonly details: PitchDetailsRepository,
    private readonly pitches: PitchesRepository,
    private readonly reviews: ReviewListsRepository,
  ) {}

  async show(viewer: User, id: string): Promise<PitchDetail> {
    const [pitch] = await this.load(this.database.orm, viewer, [id]);
    return visibleTo(viewer, pitch);
  }

  visibleAmong(orm: Orm, ids: readonly string[]) {
    return this.pitches.visibleAmong(orm, ids);
  }

  /** Hidden ones too: the caller decides who sees them. */
  async load(orm: Orm, viewer: Viewer, ids: readonly string[]): Promise<PitchDetail[]> {
    const rows = await this.details.find(orm, ids, viewer.id);
    const written = await this.reviews.writtenBy(orm, viewer.id, ids);
    const ownReviews = new Map(written.map((review) => [review.pitchId, review]));
    const claims = await this.claims.of(orm, ids, viewer.id);
    return rows.map(({ ownFields, ownPhotoKeys, editedAt, stays, ...row }) => {
      const canEdit = mayEdit(row, viewer);
      const facts = { ...unknownFacts, ...row.facts };
      return {
        ...row,
        facts,
        ...standingOf(
          facts,
          (fact) => editedAt?.[fact] ?? (row.source === 'osm' ? undefined : row.createdAt),
          claims.filter(({ pitchId }) => pitchId === row.id),
        ),
        aspectRatings: sumUpStays(stays).aspectRatings,
        createdAt: new Date(row.createdAt).toISOString(),
        updatedAt: new Date(row.updatedAt).toISOString(),
        myReview: ownReviews.get(row.id) ?? null,
        canEdit,
        editableFacts: factNames.filter(
          (name) => canEdit || facts[name] === null || ownFields.includes(name),
        ),
        removablePhotoKeys: canEdit ? row.photoKeys : ownPhotoKeys,
      };
    });
  }
}
