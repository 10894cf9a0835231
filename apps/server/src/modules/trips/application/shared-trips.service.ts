import { photoKeysOf } from '@caravan/rules';
import {
  idField,
  sharingLimits,
  type ListedTrip,
  type OwnShare,
  type Page,
  type PageQuery,
  type ReportedContent,
  type SharedTrip,
  type Trip,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { AccountData } from '../../../core/account-data.service';
import { Database, type Orm } from '../../../core/database/database';
import type { Batches } from '../../../core/http/json-stream';
import { cursorInstant, pageOf, readCursor } from '../../../core/http/paging';
import { HiddenCirclesRepository } from '../infrastructure/hidden-circles.repository';
import { PitchDetailsService } from '../../pitches/application/pitch-details.service';
import { SharedTripsRepository } from '../infrastructure/shared-trips.repository';
import { noSuchTrip } from './refusals';
import { ReportTargets } from '../../pitches/application/report-targets.service';
import { TripSharingService } from './trip-sharing.service';

const tripKeySchema = z.tuple([cursorInstant, idField]);
/** The queue shows this much of a trip. A moderator can open the whole. */
const inQueue = { characters: 2000, photos: 20 };

/** Shared trips as readers, moderators and the export see them. */
@Injectable()
export class SharedTripsService {
  constructor(
    private readonly circles: HiddenCirclesRepository,
    private readonly database: Database,
    private readonly pitches: PitchDetailsService,
    private readonly trips: SharedTripsRepository,
    accountData: AccountData,
    sharing: TripSharingService,
    targets: ReportTargets,
  ) {
    targets.add('trip', {
      describe: (orm, ids) => this.describe(orm, ids),
      setHidden: (tx, id, hidden) => sharing.setHidden(tx, id, hidden),
    });
    accountData.add({
      export: (orm, userId, soFar) => this.export(orm, userId, soFar.trips as Batches<Trip>),
    });
  }

  async list(reader: User, { cursor }: PageQuery): Promise<Page<ListedTrip>> {
    const { pageSize } = sharingLimits;
    const after = readCursor(cursor, tripKeySchema);
    const rows = await this.trips.newest(this.database.orm, reader.id, pageSize + 1, after);
    return pageOf(rows, pageSize, ({ sharedAt, id }) => [sharedAt, id]);
  }

  async read(reader: User, id: string): Promise<SharedTrip> {
    const { orm } = this.database;
    const [found] = await this.trips.find(orm, [id], reader.isModerator ? undefined : reader.id);
    if (!found) throw noSuchTrip;
    const { trip } = found;
    if (trip.hidden && !reader.isModerator && trip.authorId !== reader.id) throw noSuchTrip;

    const pitchIds = trip.entries.flatMap(({ pitch }) => pitch?.id ?? []);
    const visible = await this.pitches.visibleAmong(orm, pitchIds);
    const entries = trip.entries.map((entry) =>
      visible.has(entry.pitch?.id ?? '') ? entry : { ...entry, pitch: null },
    );
    return { ...trip, entries };
  }

  async own(author: User): Promise<Page<OwnShare>> {
    return { items: await this.trips.sharedBy(this.database.orm, author.id), nextCursor: null };
  }

  private async describe(orm: Orm, ids: string[]): Promise<Map<string, ReportedContent>> {
    const found = await this.trips.find(orm, ids);
    return new Map(
      found.map(({ trip, updatedAt }) => {
        const { id, title, authorId, authorName, entries } = trip;
        const text = entries.flatMap((entry) => entry.text || []).join('\n\n');
        const content = {
          ...{ title, authorId, authorName, tip: null, stars: null, pitchId: null },
          text: text.length > inQueue.characters ? `${text.slice(0, inQueue.characters)}…` : text,
          photoKeys: photoKeysOf(trip).slice(0, inQueue.photos),
          updatedAt: updatedAt.toISOString(),
        };
        return [id, content];
      }),
    );
  }

  private async export(orm: Orm, userId: string, trips: Batches<Trip>) {
    const shares = await this.trips.sharedBy(orm, userId);
    const isHidden = new Map(shares.map(({ id, hidden }) => [id, hidden]));
    const withSharing = (trip: Trip) => ({
      ...trip,
      shared: isHidden.has(trip.id),
      hidden: isHidden.get(trip.id) ?? false,
    });
    async function* ownTrips() {
      for await (const batch of trips) yield batch.map(withSharing);
    }
    return {
      trips: ownTrips(),
      sharedTrips: this.copiesOf(orm, [...isHidden.keys()]),
      hiddenCircles: await this.circles.of(orm, userId),
    };
  }

  private async *copiesOf(orm: Orm, ids: string[]): Batches<SharedTrip> {
    for (const id of ids) yield (await this.trips.find(orm, [id])).map(({ trip }) => trip);
  }
}
