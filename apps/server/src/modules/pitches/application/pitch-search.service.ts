import { canForgive, distancesFor } from '@caravan/rules';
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

const cursorSchema = z
  .tuple([z.number().min(-5).max(5), idField, z.int().min(0).max(searchLimits.stops), z.boolean()])
  .transform(([key, id, leg, forgiving]) => ({ key, id, leg, forgiving }));

/** A typing error is forgiven only when nothing matches what was typed. */
@Injectable()
export class PitchSearchService {
  constructor(private readonly found: SearchRepository) {}

  async search(viewer: User, search: PitchSearch): Promise<Page<FoundPitch>> {
    const after = readCursor(search.cursor, cursorSchema);
    let forgiving = after?.forgiving ?? false;
    let rows = await this.found.find({ ...search, forgiving }, viewer.id, after);
    if (rows.length === 0 && !after && canForgive(search.q)) {
      forgiving = true;
      rows = await this.found.find({ ...search, forgiving }, viewer.id);
    }
    const page = pageOf(rows, searchLimits.pageSize, ({ key, id, leg }) => [
      key,
      id,
      leg,
      forgiving,
    ]);
    const distancesOf = distancesFor(search);
    const items = page.items.map(({ key, leg, ...row }) =>
      Object.assign(row, distancesOf(row), {
        facts: { ...unknownFacts, ...row.facts },
        hidden: false,
      }),
    );
    return { items, nextCursor: page.nextCursor };
  }

  async markers(query: ClusterQuery): Promise<PitchMarkers> {
    const exact = await this.found.markers(query);
    return exact.total === 0 && canForgive(query.q)
      ? this.found.markers({ ...query, forgiving: true })
      : exact;
  }
}
