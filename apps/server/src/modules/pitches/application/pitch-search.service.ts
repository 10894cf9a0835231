import { distanceKm, positionOfSearch } from '@caravan/rules';
import {
  idField,
  searchLimits,
  unknownFacts,
  type ClusterQuery,
  type FoundPitch,
  type Page,
  type PitchMarkers,
  type PitchSearch,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { pageOf, readCursor } from '../../../core/http/paging';
import { SearchRepository } from '../infrastructure/search.repository';

const sortKeySchema = z.tuple([z.number(), idField]).transform(([key, id]) => ({ key, id }));

@Injectable()
export class PitchSearchService {
  constructor(private readonly found: SearchRepository) {}

  async search(viewer: User, search: PitchSearch): Promise<Page<FoundPitch>> {
    const after = readCursor(search.cursor, sortKeySchema);
    const rows = await this.found.find(search, viewer.id, after);
    const page = pageOf(rows, searchLimits.pageSize, ({ key, pitch }) => [key, pitch.id]);
    const position = positionOfSearch(search);
    const items = page.items.map(({ pitch: row }) => ({
      ...row,
      facts: { ...unknownFacts, ...row.facts },
      hidden: false,
      distanceKm: position && distanceKm(position, row),
    }));
    return { items, nextCursor: page.nextCursor };
  }

  markers(query: ClusterQuery): Promise<PitchMarkers> {
    return this.found.markers(query);
  }
}
