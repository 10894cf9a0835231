import {
  factNames,
  idField,
  type FactName,
  type FactsChange,
  type Page,
  type PageQuery,
  type PitchDetail,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { pageOf, readCursor } from '../../../core/http/paging';
import { FactClaimsRepository, type FactClaim } from '../infrastructure/fact-claims.repository';
import { PitchesRepository, type PitchRow } from '../infrastructure/pitches.repository';
import { agree } from './fact-standing';
import { mayEdit } from './pitch-access';
import { PitchDetailsService } from './pitch-details.service';
import { PitchEditingService } from './pitch-editing.service';
import { moderatorsOnly } from './refusals';

const pageSize = 20;

/** Facts are filled in by anyone. A known one is changed, or upheld, by two people. */
@Injectable()
export class CorrectionsService {
  constructor(
    private readonly claims: FactClaimsRepository,
    private readonly database: Database,
    private readonly details: PitchDetailsService,
    private readonly editing: PitchEditingService,
    private readonly pitches: PitchesRepository,
  ) {}

  /** Each answer stands alone: it fills in, confirms, suggests or seconds. */
  answer(user: User, id: string, answers: FactsChange): Promise<void> {
    return this.editing.withPitch(user, id, async (tx, pitch) => {
      const edits = await this.pitches.editsOf(tx, [id]);
      const byOthers = (await this.claims.of(tx, [id], user.id)).filter(({ isOwn }) => !isOwn);
      const [alone, seconded]: [FactsChange, FactsChange] = [{}, {}];

      for (const fact of factNames.filter((name) => name in answers)) {
        const claim = { [fact]: answers[fact] };
        const alike = byOthers.find((one) => one.fact === fact && agree(fact, one.claim, claim));
        const isTheirs = edits.some((edit) => edit.field === fact && edit.authorId === user.id);
        const isOpen = mayEdit(pitch, user) || isTheirs || !(fact in pitch.facts);
        if (isOpen && (pitch.facts[fact] ?? null) !== answers[fact]) Object.assign(alone, claim);
        else if (agree(fact, pitch.facts, claim)) await this.confirm(tx, pitch, user, fact, alike);
        else if (alike?.isSuggestion) Object.assign(seconded, claim);
        else
          await this.claims.put(tx, {
            pitchId: id,
            fact,
            authorId: user.id,
            claim,
            isSuggestion: true,
          });
      }
      const changed = await this.editing.apply(tx, pitch, user.id, { facts: alone });
      // What two people settled is nobody's own to change again.
      await this.editing.apply(tx, changed, null, { facts: seconded });
    });
  }

  async waiting(user: User, { cursor }: PageQuery): Promise<Page<PitchDetail>> {
    if (!user.isModerator) throw moderatorsOnly;
    const { orm } = this.database;
    const ids = await this.claims.pitchesWaiting(orm, pageSize + 1, readCursor(cursor, idField));
    const { items, nextCursor } = pageOf(ids, pageSize, (id) => id);
    return { items: await this.details.load(orm, user, items), nextCursor };
  }

  /** A suggestion falls once two people, or one who may edit the pitch, uphold the fact after it. */
  private async confirm(tx: Orm, pitch: PitchRow, user: User, fact: FactName, earlier?: FactClaim) {
    const upTo = mayEdit(pitch, user) ? 'infinity' : earlier?.claimedAt.toISOString();
    if (upTo) await this.claims.dropSuggestions(tx, pitch.id, fact, upTo);
    if (!(fact in pitch.facts)) return;
    const claim = { [fact]: pitch.facts[fact] };
    await this.claims.put(tx, {
      pitchId: pitch.id,
      fact,
      authorId: user.id,
      claim,
      isSuggestion: false,
    });
  }
}
