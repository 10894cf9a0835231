import type { FactName } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Orm } from '../../../core/database/database';
import { isSamePerson } from '../../../core/database/mailboxes';
import { idArray } from '../../../core/database/statements';
import { factClaims } from './fact-claims.table';
import { pitches } from './pitches.table';

type NewClaim = Omit<typeof factClaims.$inferSelect, 'claimedAt'>;
/** `isOwn` holds for every account of the viewer's mailbox. */
export type FactClaim = Omit<typeof factClaims.$inferSelect, 'authorId'> & { isOwn: boolean };

const about = (pitchId: string, facts: FactName[]) =>
  and(eq(factClaims.pitchId, pitchId), inArray(factClaims.fact, facts));

/** Writes need the pitch's lock. */
@Injectable()
export class FactClaimsRepository {
  /** Newest first. Of others' equal confirmations, which pile up for years, only the newest. */
  of(orm: Orm, pitchIds: readonly string[], viewerId: string): Promise<FactClaim[]> {
    const isOwn = sql<boolean>`${isSamePerson(sql`author_id`, viewerId)}`;
    const { pitchId, fact, claim, isSuggestion } = factClaims;
    const claimedAt = sql`max(claimed_at)`.mapWith(factClaims.claimedAt);
    return orm
      .select({ isOwn, pitchId, fact, claim, isSuggestion, claimedAt })
      .from(factClaims)
      .where(sql`pitch_id = any(${idArray(pitchIds)})`)
      .groupBy(
        sql`1`,
        pitchId,
        fact,
        claim,
        isSuggestion,
        sql`case when is_suggestion then author_id end`,
      )
      .orderBy(desc(claimedAt));
  }

  madeBy(orm: Orm, authorId: string) {
    return orm.select().from(factClaims).where(eq(factClaims.authorId, authorId));
  }

  /** The pitches that have a suggestion to decide on, in id order. */
  async pitchesWaiting(orm: Orm, limit: number, after?: string): Promise<string[]> {
    const differs = sql`claim -> fact <> coalesce(facts -> fact, 'null')`;
    const rows = await orm
      .selectDistinct({ id: factClaims.pitchId })
      .from(factClaims)
      .innerJoin(pitches, eq(pitches.id, factClaims.pitchId))
      .where(and(sql`is_suggestion`, differs, after ? gt(factClaims.pitchId, after) : undefined))
      .orderBy(factClaims.pitchId)
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  /** Replaces what the same person said about the fact before. */
  async put(tx: Orm, claim: NewClaim): Promise<void> {
    const isTheirs = isSamePerson(sql`author_id`, claim.authorId);
    await tx.delete(factClaims).where(and(about(claim.pitchId, [claim.fact]), isTheirs));
    await tx.insert(factClaims).values(claim);
  }

  async clear(tx: Orm, pitchId: string, facts: FactName[]): Promise<void> {
    await tx.delete(factClaims).where(about(pitchId, facts));
  }

  async dropSuggestions(tx: Orm, pitchId: string, fact: FactName, upTo: string): Promise<void> {
    const isOlder = sql`is_suggestion and claimed_at <= ${upTo}::timestamptz`;
    await tx.delete(factClaims).where(and(about(pitchId, [fact]), isOlder));
  }
}
