import { pitchLimits, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { PhotoUsesService } from '../../media/application/photo-uses.service';
import { PitchPhotosRepository } from '../infrastructure/pitch-photos.repository';
import { PitchesRepository, type PitchRow } from '../infrastructure/pitches.repository';
import { writeLimits } from './allowances';
import { mayEdit, visibleTo } from './pitch-access';
import { notYourPhoto, tooManyPhotos, unknownPhoto } from './refusals';

const holderOf = (id: string) => ({ type: 'pitch', id });
const audienceOf = (hidden: boolean) => (hidden ? 'moderators' : 'everyone');

/** Anyone may add photos, since imported pitches have no creator to do it. */
@Injectable()
export class PitchPhotosService {
  constructor(
    private readonly allowances: AllowancesService,
    private readonly database: Database,
    private readonly photos: PitchPhotosRepository,
    private readonly pitches: PitchesRepository,
    private readonly uses: PhotoUsesService,
  ) {}

  async add(user: User, pitchId: string, photoKey: string): Promise<void> {
    await this.allowances.spend(writeLimits.pitchChanges, user.id);
    await this.database.orm.transaction(async (tx) => {
      const pitch = visibleTo(user, await this.pitches.lock(tx, pitchId));
      await this.addTo(tx, pitch, user.id, [photoKey]);
    });
  }

  async remove(user: User, pitchId: string, photoKey: string): Promise<void> {
    await this.database.orm.transaction(async (tx) => {
      const pitch = visibleTo(user, await this.pitches.lock(tx, pitchId));
      const photo = (await this.photos.of(tx, pitchId)).find((one) => one.photoKey === photoKey);
      if (!photo) return;
      if (photo.uploaderId !== user.id && !mayEdit(pitch, user)) throw notYourPhoto;
      await this.photos.remove(tx, photo);
      await this.publish(tx, pitch, photo.uploaderId);
    });
  }

  async addTo(tx: Orm, pitch: PitchRow, uploaderId: string, keys: string[]): Promise<void> {
    const added = [...new Set(keys)].filter((key) => !pitch.photoKeys.includes(key));
    if (added.length === 0) return;
    if (pitch.photoKeys.length + added.length > pitchLimits.photos) throw tooManyPhotos;
    const owned = await this.uses.keysOwnedBy(tx, uploaderId, added);
    if (owned.length < added.length) throw unknownPhoto;
    await this.photos.add(tx, pitch.id, uploaderId, added);
    await this.publish(tx, pitch, uploaderId);
  }

  setHidden(tx: Orm, pitchId: string, hidden: boolean): Promise<void> {
    return this.uses.setAudience(tx, holderOf(pitchId), audienceOf(hidden));
  }

  release(tx: Orm, pitchId: string): Promise<void> {
    return this.uses.release(tx, holderOf(pitchId));
  }

  private async publish(tx: Orm, pitch: PitchRow, uploaderId: string): Promise<void> {
    const keys = (await this.photos.of(tx, pitch.id))
      .filter((photo) => photo.uploaderId === uploaderId)
      .map((photo) => photo.photoKey);
    await this.uses.attach(tx, uploaderId, [
      { holder: holderOf(pitch.id), keys, audience: audienceOf(pitch.hidden) },
    ]);
  }
}
