import { inPartOrder, pickedPoints, unpackPoints, writeGpx } from '@caravan/rules';
import type { DiaryEntry, RoutePart } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { AccountData } from '../../../core/account-data.service';
import { Database } from '../../../core/database/database';
import type { ArchiveFile } from '../../../core/http/zip-stream';
import { RecordsService } from '../../sync/application/records.service';

function* pointsOf(entry: DiaryEntry, parts: RoutePart[]) {
  for (const part of inPartOrder(parts)) yield unpackPoints(part);
  yield pickedPoints(entry.route, parts.length > 0);
}

/** Puts the route of each diary entry into the account's archive. */
@Injectable()
export class RouteFiles {
  constructor(
    private readonly database: Database,
    private readonly records: RecordsService,
    accountData: AccountData,
  ) {
    accountData.add({ files: (userId) => this.filesOf(userId) });
  }

  private async *filesOf(ownerId: string): AsyncIterable<ArchiveFile> {
    const { orm } = this.database;
    for (const trip of await this.records.all(orm, ownerId, 'trip')) {
      for (const entry of await this.records.childrenOf(orm, ownerId, 'diaryEntry', [trip.id])) {
        const parts = await this.records.childrenOf(orm, ownerId, 'routePart', [entry.id]);
        if (parts.length === 0 && !entry.route?.length) continue;
        yield {
          name: `routes/${entry.date}-${entry.id}.gpx`,
          content: writeGpx(`${trip.title}, ${entry.date}`, pointsOf(entry, parts)),
        };
      }
    }
  }
}
