import { randomUUID } from 'node:crypto';
import {
  unknownFacts,
  type FactsChange,
  type PitchChange,
  type PitchInput,
  type PitchSource,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { PitchesRepository, type PitchRow } from '../infrastructure/pitches.repository';
import { writeLimits } from './allowances';
import { mayEdit, visibleTo } from './pitch-access';
import { PitchPhotosService } from './pitch-photos.service';
import { factKnown, idTaken, notYourPitch, pitchInUse } from './refusals';

/** A form sends all its fields. Only those that differ count as the person's edits. */
function differences(pitch: PitchRow, { facts, ...fields }: PitchChange): [string, unknown][] {
  const current: Record<string, unknown> = { ...pitch, ...unknownFacts, ...pitch.facts };
  return Object.entries({ ...fields, ...facts }).filter(([name, value]) => value !== current[name]);
}

@Injectable()
export class PitchEditingService {
  constructor(
    private readonly allowances: AllowancesService,
    private readonly database: Database,
    private readonly photos: PitchPhotosService,
    private readonly pitches: PitchesRepository,
  ) {}

  /** Returns the id. Sent again with the same id, it brings that pitch up to date. */
  async create(user: User, input: PitchInput, source: PitchSource = 'community'): Promise<string> {
    await this.allowances.spend(writeLimits.newPitches, user.id);
    const { id = randomUUID(), photoKeys, ...place } = input;
    await this.database.orm.transaction(async (tx) => {
      const pitch =
        (await this.pitches.lock(tx, id)) ??
        (await this.pitches.insert(tx, { id, source, creatorId: user.id }, place)) ??
        (await this.pitches.lock(tx, id));
      if (pitch?.creatorId !== user.id) throw idTaken;
      await this.apply(tx, pitch, user, place);
      await this.photos.addTo(tx, pitch, user.id, photoKeys);
    });
    return id;
  }

  change(user: User, id: string, change: PitchChange): Promise<void> {
    return this.withPitch(user, id, (tx, pitch) => {
      if (!mayEdit(pitch, user)) throw notYourPitch;
      return this.apply(tx, pitch, user, change);
    });
  }

  fillFacts(user: User, id: string, facts: FactsChange): Promise<void> {
    return this.withPitch(user, id, async (tx, pitch) => {
      const edits = await this.pitches.editsOf(tx, [id]);
      const isOpen = (name: string) =>
        !(name in pitch.facts) ||
        edits.some((edit) => edit.field === name && edit.authorId === user.id);
      if (!mayEdit(pitch, user) && !differences(pitch, { facts }).every(([name]) => isOpen(name)))
        throw factKnown;
      await this.apply(tx, pitch, user, { facts });
    });
  }

  remove(user: User, id: string): Promise<void> {
    return this.withPitch(user, id, async (tx, pitch) => {
      if (pitch.creatorId !== user.id) throw notYourPitch;
      if (await this.pitches.hasOthersWork(tx, id, user.id)) throw pitchInUse;
      await this.pitches.remove(tx, id);
      await this.photos.release(tx, id);
    });
  }

  async setHidden(
    tx: Orm,
    id: string,
    hidden: boolean,
    by: 'moderation' | 'import' = 'moderation',
  ): Promise<void> {
    await this.pitches.lock(tx, id);
    await this.pitches.setHidden(tx, id, hidden, hidden && by === 'import');
    await this.photos.setHidden(tx, id, hidden);
  }

  private async withPitch(
    user: User,
    id: string,
    work: (tx: Orm, pitch: PitchRow) => Promise<void>,
  ): Promise<void> {
    await this.allowances.spend(writeLimits.pitchChanges, user.id);
    await this.database.orm.transaction(async (tx) =>
      work(tx, visibleTo(user, await this.pitches.lock(tx, id))),
    );
  }

  private async apply(tx: Orm, pitch: PitchRow, user: User, change: PitchChange): Promise<void> {
    const changed = differences(pitch, change);
    if (changed.length === 0) return;
    const facts = { ...pitch.facts, ...change.facts };
    await this.pitches.update(tx, pitch.id, { ...pitch, ...change, facts });
    await this.pitches.recordEdits(tx, pitch.id, user.id, changed);
  }
}
