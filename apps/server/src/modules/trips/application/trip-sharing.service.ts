import { isDeepStrictEqual } from 'node:util';
import { photoKeysOf } from '@caravan/rules';
import type { SharedTrip, ShareInput, SharePreview, TripContent, User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import type { Orm } from '../../../core/database/database';
import { Journal, type Note } from '../../../core/journal/journal.service';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { PhotoUsesService } from '../../media/application/photo-uses.service';
import { RecordsService } from '../../sync/application/records.service';
import {
  SharedTripsRepository,
  type SharedTripRow,
} from '../infrastructure/shared-trips.repository';
import { tripChanged, tripIdTaken } from './refusals';
import { TripPreviewService } from './trip-preview.service';
import { TripWithdrawals } from './trip-withdrawals';

const sharesPerAccount = { name: 'trip previews and shares', times: 300, perMinutes: 60 };

const holderOf = (id: string) => ({ type: 'sharedTrip', id });
const audienceOf = (hidden: boolean) => (hidden ? 'moderators' : 'everyone');
const originOf = (author: User, id: string, hidden = false) => ({
  id,
  hidden,
  authorId: author.id,
  authorName: author.displayName,
});

function showsAllOf(next: TripContent, { title, entries }: TripContent): boolean {
  const byId = new Map(next.entries.map((entry) => [entry.id, entry]));
  return (
    next.title === title && entries.every((entry) => isDeepStrictEqual(entry, byId.get(entry.id)))
  );
}

/** Publishes a copy of a trip. The copy grows only by sharing again, and shrinks by itself. */
@Injectable()
export class TripSharingService {
  private readonly noteWithdrawn: Note<string>;

  constructor(
    private readonly allowances: AllowancesService,
    private readonly photoUses: PhotoUsesService,
    private readonly previews: TripPreviewService,
    private readonly records: RecordsService,
    private readonly trips: SharedTripsRepository,
    journal: Journal,
  ) {
    // A backup holds the copy from before, so none of it may be shown until it is shared again.
    this.noteWithdrawn = journal.keep('tripWithdrawn', (tx, id) => this.withdrawWhole(tx, id));
    journal.onLoss(async (tx) => {
      for (const id of await trips.publicIds(tx)) await this.withdrawWhole(tx, id);
    });
    records.onChange(['trip', 'diaryEntry', 'routePart'], (tx, ownerId, changes) =>
      this.withdraw(tx, ownerId, new TripWithdrawals(changes)),
    );
  }

  async preview(author: User, id: string): Promise<SharePreview> {
    await this.allowances.spend(sharesPerAccount, author.id);
    return this.records.inTurn(author.id, async (tx) => {
      const { content, ...details } = await this.previews.compose(tx, author.id, id);
      const [row] = await this.trips.lock(tx, author.id, [id]);
      const ifPublic = isDeepStrictEqual(row?.content, content) ? 'shared' : 'outdated';
      // A push marks the trip for any change, also one that readers would not see.
      if (row?.content) await this.trips.setOutdated(tx, row, ifPublic === 'outdated');
      return {
        ...details,
        state: row?.content ? ifPublic : 'private',
        trip: { ...originOf(author, id, row?.hidden), ...content },
      };
    });
  }

  async share(author: User, id: string, previewed: ShareInput): Promise<SharedTrip> {
    await this.allowances.spend(sharesPerAccount, author.id);
    return this.records.inTurn(author.id, async (tx) => {
      const { content, digest } = await this.previews.compose(tx, author.id, id);
      if ((previewed.digest ?? digest) !== digest) throw tripChanged;
      await this.trips.claim(tx, author.id, id);
      const [row] = await this.trips.lock(tx, author.id, [id]);
      if (!row) throw tripIdTaken;
      await this.publish(tx, row, content);
      await this.trips.setOutdated(tx, row, false);
      return { ...originOf(author, id, row.hidden), ...content };
    });
  }

  unshare(author: User, id: string): Promise<void> {
    return this.records.inTurn(author.id, async (tx) => {
      for (const row of await this.trips.lock(tx, author.id, [id]))
        await this.publish(tx, row, null);
    });
  }

  async setHidden(tx: Orm, id: string, hidden: boolean): Promise<void> {
    await this.trips.setHidden(tx, id, hidden);
    await this.photoUses.setAudience(tx, holderOf(id), audienceOf(hidden));
  }

  private async withdraw(tx: Orm, ownerId: string, withdrawals: TripWithdrawals): Promise<void> {
    const { tripIds, entriesWithLessRoute } = withdrawals;
    const ids =
      entriesWithLessRoute.size > 0
        ? (await this.trips.sharedBy(tx, ownerId)).map(({ id }) => id)
        : [...tripIds];
    if (ids.length === 0) return;
    for (const row of await this.trips.lock(tx, ownerId, ids)) {
      if (!row.content) continue;
      const left = withdrawals.applyTo(row.id, row.content);
      await this.publish(tx, row, left);
      if (tripIds.has(row.id) || !isDeepStrictEqual(left, row.content))
        await this.trips.setOutdated(tx, row, true);
    }
  }

  private async withdrawWhole(tx: Orm, id: string): Promise<void> {
    await this.trips.setContent(tx, id, null);
    await this.photoUses.release(tx, holderOf(id));
  }

  private async publish(tx: Orm, row: SharedTripRow, content: TripContent | null): Promise<void> {
    if (isDeepStrictEqual(row.content, content)) return;
    if (row.content && !(content && showsAllOf(content, row.content)))
      await this.noteWithdrawn(tx, row.id, row.id);
    await this.trips.setContent(tx, row.id, content);
    const keys = content ? photoKeysOf(content) : [];
    await this.photoUses.attach(tx, row.ownerId, [
      { holder: holderOf(row.id), keys, audience: audienceOf(row.hidden) },
    ]);
  }
}
