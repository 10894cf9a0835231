import { distanceKm, foldText } from '@caravan/rules';
import { pitchLimits } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { PitchPhotosRepository } from '../infrastructure/pitch-photos.repository';
import { PitchesRepository } from '../infrastructure/pitches.repository';
import { RepeatedSitesRepository, type Site } from '../infrastructure/repeated-sites.repository';
import { ReviewsRepository } from '../infrastructure/reviews.repository';
import { unnamed } from './osm-place';
import { PitchPhotosService } from './pitch-photos.service';

const sameSiteKm = 0.3;
/** Sites that near each other lie in the same band of latitude, or in neighbouring ones. */
const bandsPerDegree = 300;

/** Each site that has the name of an earlier one nearby, with that one. */
function* repeatsAmong(sites: Site[]): Generator<[repeat: Site, kept: Site]> {
  const kept = new Map<string, Site[]>();
  for (const site of sites) {
    if (site.name.startsWith(unnamed)) continue;
    const name = foldText(site.name).replaceAll(' ', '');
    const keyAt = (step: number) => `${Math.floor(site.lat * bandsPerDegree) + step} ${name}`;
    const first = [0, -1, 1]
      .flatMap((step) => kept.get(keyAt(step)) ?? [])
      .find((other) => distanceKm(site, other) <= sameSiteKm);
    if (first) yield [site, first];
    else kept.set(keyAt(0), [...(kept.get(keyAt(0)) ?? []), site]);
  }
}

/** Maps often hold a site several times: as a point, as an outline, and as each of its fields. */
@Injectable()
export class RepeatedSitesService {
  constructor(
    private readonly database: Database,
    private readonly photos: PitchPhotosRepository,
    private readonly publishing: PitchPhotosService,
    private readonly pitches: PitchesRepository,
    private readonly repeats: RepeatedSitesRepository,
    private readonly reviews: ReviewsRepository,
  ) {}

  /** Returns how many pitches left the list. */
  mergeAll(): Promise<number> {
    return this.database.orm.transaction(async (tx) => {
      const pairs = [...repeatsAmong(await this.repeats.candidates(tx))];
      for (const [repeat, kept] of pairs) await this.merge(tx, repeat.id, kept.id);
      return pairs.length;
    });
  }

  /** The repeat's row stays, so that bookmarks and diary entries still lead somewhere. */
  private async merge(tx: Orm, repeatId: string, keptId: string): Promise<void> {
    await this.repeats.markMerged(tx, repeatId, keptId);
    await this.pitches.lock(tx, keptId);
    await this.reviews.moveAll(tx, repeatId, keptId);
    for (const { uploaderId, photoKey } of await this.photos.of(tx, repeatId)) {
      const kept = await this.pitches.lock(tx, keptId);
      if (kept && kept.photoKeys.length < pitchLimits.photos)
        await this.publishing.addTo(tx, kept, uploaderId, [photoKey]);
    }
  }
}
