import { pitchLimits, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { Journal, type Note } from '../../../core/journal/journal.service';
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
  private readonly noteRemoved: Note<{ pitchId: string; photoKey: string }>;

  constructor(
    private readonly allowances: AllowancesService,
    private readonly database: Database,
    private readonly photos: PitchPhotosRepository,
    private readonly pitches: PitchesRepository,
    private readonly uses: PhotoUsesService,
    journal: Journal,
  ) {
    this.noteRemoved = journal.keep('pitchPhotoRemoved', async (tx, { pitchId, photoKey }) => {
      const pitch = await pitches.lock(tx, pitchId);
      if (pitch) await this.takeDown(tx, pitch, photoKey, () => true);
    });
  }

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
      const mayRemove = (uploaderId: string) => uploaderId === user.id || mayEdit(pitch, user);
      if (await this.takeDown(tx, pitch, photoKey, mayRemove))
        await this.noteRemoved(tx, { pitchId, photoKey });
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

  /** False if the pitch has no such photo. */
  private async takeDown(
    tx: Orm,
    pitch: PitchRow,
    photoKey: string,
    mayRemove: (uploaderId: string) => boolean,
  ): Promise<boolean> {
    const photo = (await this.photos.of(tx, pitch.id)).find((one) => one.photoKey === photoKey);
    if (!photo) return false;
    if (!mayRemove(photo.uploaderId)) throw notYourPhoto;
    await this.photos.remove(tx, photo);
    await this.publish(tx, pitch, photo.uploaderId);
    return true;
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
