import type { Bounds } from '@caravan/rules';
import type { ClusterQuery, PitchMarkers, PitchSearch } from '@caravan/schema';
import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Logger } from 'pino';
import { Database } from '../../../core/database/database';
import { LOGGER } from '../../../core/logging/logger';
import { findPage, type FoundRow, type ListPlace } from './search/page-search';
import { PitchIndex } from './search/pitch-index';
import { listView, markersIn } from './search/view-search';

@Injectable()
export class SearchRepository implements BeforeApplicationShutdown {
  private readonly index: PitchIndex;

  constructor({ orm }: Database, http: HttpAdapterHost, @Inject(LOGGER) log: Logger) {
    this.index = new PitchIndex(orm);
    // Ahead of the first search, without holding up other routes. Commands never listen.
    http.listen$.subscribe(() => {
      this.index.refresh().catch((err: unknown) => log.warn({ err }, 'pitches not yet indexed'));
    });
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.index.settled();
  }

  /** A page and, if there is more, one row past it. */
  async find(search: PitchSearch, viewerId: string, after?: ListPlace): Promise<FoundRow[]> {
    return findPage(await this.index.read(viewerId), search, after);
  }

  /** In order, or nothing if there are more than `most`. */
  async idsWithin(bounds: Bounds, most: number): Promise<string[] | undefined> {
    const found = listView((await this.index.read()).root, bounds, most);
    return found?.map(({ block, row }) => block.idAt(row)).sort();
  }

  async markers(query: ClusterQuery): Promise<PitchMarkers> {
    return markersIn((await this.index.read()).root, query);
  }
}
