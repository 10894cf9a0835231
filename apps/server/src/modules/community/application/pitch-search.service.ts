import {
  clusterInCell,
  clusterLevelFor,
  distanceKm,
  positionOfSearch,
  streetLevel,
} from '@caravan/rules';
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
import { MarkersRepository } from '../infrastructure/markers.repository';
import { SearchRepository } from '../infrastructure/search.repository';

const sortKeySchema = z.tuple([z.number(), idField]);

@Injectable()
export class PitchSearchService {
  constructor(
    private readonly found: SearchRepository,
    private readonly marked: MarkersRepository,
  ) {}

  async search(viewer: User, search: PitchSearch): Promise<Page<FoundPitch>> {
    const rows = await this.found.find(search, viewer.id, readCursor(search.cursor, sortKeySchema));
    const page = pageOf(rows, searchLimits.pageSize, ({ key, id }) => [key, id]);
    const position = positionOfSearch(search);
    // Field by field: on this hot path, spreading each row costs as much as parsing it.
    const items = page.items.map((row) => ({
      id: row.id,
      creatorId: row.creatorId,
      source: row.source,
      name: row.name,
      lat: row.lat,
      lon: row.lon,
      type: row.type,
      description: row.description,
      facts: { ...unknownFacts, ...row.facts },
      photoKeys: row.photoKeys,
      avgRating: row.avgRating,
      reviewCount: row.reviewCount,
      topTip: row.topTip,
      hidden: false,
      distanceKm: position && distanceKm(position, row),
    }));
    return { items, nextCursor: page.nextCursor };
  }

  async markers(query: ClusterQuery): Promise<PitchMarkers> {
    const level = clusterLevelFor(query);
    if (level >= streetLevel.level) {
      const pitches = await this.marked.pins(query, streetLevel.mostPins + 1);
      if (pitches.length <= streetLevel.mostPins)
        return { clusters: [], pitches, total: pitches.length, isTotalExact: true };
    }
    const { cells, isExact } = await this.marked.cells(query, level);
    return {
      clusters: cells.filter(({ pin }) => !pin).map((cell) => clusterInCell(cell, level)),
      pitches: cells.flatMap(({ pin }) => pin ?? []),
      total: cells.reduce((sum, { count }) => sum + count, 0),
      isTotalExact: isExact,
    };
  }
}
