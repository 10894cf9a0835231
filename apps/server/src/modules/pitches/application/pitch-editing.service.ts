import { randomUUID } from 'node:crypto';
import {
  factNames,
  unknownFacts,
  type PitchChange,
  type PitchInput,
  type PitchSource,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { Journal, type Note } from '../../../core/journal/journal.service';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { FactClaimsRepository } from '../infrastructure/fact-claims.repository';
import { PitchesRepository, type PitchRow } from '../infrastructure/pitches.repository';
import { writeLimits } from './allowances';
import { mayEdit, visibleTo } from './pitch-access';
import { PitchPhotosService } from './pitch-photos.service';
import { idTaken, notYourPitch, pitchInUse } from './refusals';

/** A form sends all its fields. Only those that differ count as the person's edits. */
function differences(pitch: PitchRow, { facts, ...fields }: PitchChange): [string, unknown][] {
  const current: Record<string, unknown> = { ...pitch, ...unknownFacts, ...pitch.facts };
  return Object.entries({ ...fields, ...facts }).filter(([name, value]) => value !== current[name]);
}

@Injectable()
export class PitchEditingService {
  private readonly noteRemoved: Note<string>;

  constructor(
    private readonly allowances: AllowancesService,
    private readonly claims: FactClaimsRepository,
    private readonly database: Database,
    private readonly photos: PitchPhotosService,
    private readonly pitches: PitchesRepository,
    journal: Journal,
  ) {
    this.noteRemoved = journal.keep('pitchRemoved', (tx, id) => this.takeDown(tx, id));
  }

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
      await this.apply(tx, pitch, user.id, place);
      await this.photos.addTo(tx, pitch, user.id, photoKeys);
    });
    return id;
  }

  change(user: User, id: string, change: PitchChange): Promise<void> {
    return this.withPitch(user, id, async (tx, pitch) => {
      if (!mayEdit(pitch, user)) throw notYourPitch;
      await this.apply(tx, pitch, user.id, change);
    });
  }

  remove(user: User, id: string): Promise<void> {
    return this.withPitch(user, id, async (tx, pitch) => {
      if (pitch.creatorId !== user.id) throw notYourPitch;
      if (await this.pitches.hasOthersWork(tx, id, user.id)) throw pitchInUse;
      await this.takeDown(tx, id);
      await this.noteRemoved(tx, id);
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

  async withPitch(
    user: User,
    id: string,
    work: (tx: Orm, pitch: PitchRow) => Promise<void>,
  ): Promise<void> {
    await this.allowances.spend(writeLimits.pitchChanges, user.id);
    await this.database.orm.transaction(async (tx) =>
      work(tx, visibleTo(user, await this.pitches.lock(tx, id))),
    );
  }

  /** Returns the pitch as it is then. */
  async apply(
    tx: Orm,
    pitch: PitchRow,
    authorId: string | null,
    change: PitchChange,
  ): Promise<PitchRow> {
    const changed = differences(pitch, change);
    if (changed.length === 0) return pitch;
    const next = { ...pitch, ...change, facts: { ...pitch.facts, ...change.facts } };
    await this.pitches.update(tx, pitch.id, next);
    await this.pitches.recordEdits(tx, pitch.id, authorId, changed);
    const facts = factNames.filter((fact) => changed.some(([name]) => name === fact));
    await this.claims.clear(tx, pitch.id, facts);
    return next;
  }

  private async takeDown(tx: Orm, id: string): Promise<void> {
    await this.pitches.remove(tx, id);
    await this.photos.release(tx, id);
  }
}
