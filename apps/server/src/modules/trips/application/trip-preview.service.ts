import { randomInt } from 'node:crypto';
import {
  circlesFor,
  endsOfTrip,
  inDiaryOrder,
  inPartOrder,
  partsByEntry,
  pickedPoints,
  publicEntries,
  unpackPoints,
} from '@caravan/rules';
import { sharingLimits, type TripContent } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import type { Orm } from '../../../core/database/database';
import { digest } from '../../../core/digest';
import { PhotoUsesService } from '../../media/application/photo-uses.service';
import { RecordsService } from '../../sync/application/records.service';
import { HiddenCirclesRepository } from '../infrastructure/hidden-circles.repository';
import { PitchDetailsService } from '../../pitches/application/pitch-details.service';
import { tripNotSynced, tripTooLarge } from './refusals';

const secureRandom = () => randomInt(2 ** 32) / 2 ** 32;

/** The one place that turns a private trip into its public form. */
@Injectable()
export class TripPreviewService {
  constructor(
    private readonly circles: HiddenCirclesRepository,
    private readonly photoUses: PhotoUsesService,
    private readonly pitches: PitchDetailsService,
    private readonly records: RecordsService,
  ) {}

  /** Needs the account's turn, in which it keeps any new hidden circles. */
  async compose(tx: Orm, ownerId: string, tripId: string) {
    const trip = await this.records.find(tx, ownerId, 'trip', tripId);
    if (!trip) throw tripNotSynced;
    const whole = await this.entriesOf(tx, ownerId, tripId);

    const ends = endsOfTrip(whole.map(({ whereabouts }) => whereabouts));
    const { centres, added } = circlesFor(ends, await this.circles.of(tx, ownerId), secureRandom);
    await this.circles.add(tx, ownerId, added);

    const { entries, ...leftOut } = publicEntries(whole, centres);
    const { title, startDate, endDate } = trip;
    const content: TripContent = { title, startDate, endDate, entries };
    const json = JSON.stringify(content);
    if (Buffer.byteLength(json) > sharingLimits.bytes) throw tripTooLarge;
    return { content, digest: digest(json), ...leftOut };
  }

  /** Pitches are taken from the directory, whatever an entry says of them. */
  private async entriesOf(tx: Orm, ownerId: string, tripId: string) {
    const entries = inDiaryOrder(
      await this.records.childrenOf(tx, ownerId, 'diaryEntry', [tripId]),
    );
    const ids = entries.map(({ id }) => id);
    const parts = await this.records.childrenOf(tx, ownerId, 'routePart', ids);
    const partsOf = partsByEntry(parts);
    const pitchIds = entries.flatMap(({ pitchId }) => pitchId ?? []);
    const pitches = await this.pitches.visibleAmong(tx, pitchIds);
    const keys = entries.flatMap(({ photoKeys }) => photoKeys);
    const ownKeys = new Set(await this.photoUses.keysOwnedBy(tx, ownerId, keys));

    let points = 0;
    for (const { route = [] } of entries) points += route.length;
    for (const { lat } of parts) {
      points += lat.split(',').length;
      if (points > sharingLimits.routePoints) break;
    }
    if (points > sharingLimits.routePoints) throw tripTooLarge;

    return entries.map((entry) => {
      const pitch = pitches.get(entry.pitchId ?? '') ?? null;
      // One that the directory no longer shows may still be the home.
      const place = pitch ?? entry.pitch;
      const track = inPartOrder(partsOf.get(entry.id) ?? []).flatMap(unpackPoints);
      const picked = pickedPoints(entry.route, track.length > 0);
      const isOwn = pitch?.creatorId === ownerId;
      return {
        ...entry,
        pitch,
        photoKeys: entry.photoKeys.filter((key) => ownKeys.has(key)),
        route: track.concat(picked),
        whereabouts: { date: entry.date, track, picked, pitch: place ? { ...place, isOwn } : null },
      };
    });
  }
}
