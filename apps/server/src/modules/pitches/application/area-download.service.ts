import { areaLimits, idField, type AreaPage, type AreaQuery, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { pageOf, readCursor } from '../../../core/http/paging';
import { SearchRepository } from '../infrastructure/search.repository';
import { PitchPagesService } from './pitch-pages.service';
import { areaTooLarge } from './refusals';

@Injectable()
export class AreaDownloadService {
  constructor(
    private readonly found: SearchRepository,
    private readonly pages: PitchPagesService,
  ) {}

  async page(viewer: User, query: AreaQuery): Promise<AreaPage> {
    const after = readCursor(query.cursor, idField) ?? '';
    const all = await this.found.idsWithin(query, areaLimits.pitches);
    if (!all) throw areaTooLarge;
    const remaining = all.filter((id) => id > after);
    const { items: ids, nextCursor } = pageOf(remaining, areaLimits.pageSize, (id) => id);

    const items = await this.pages.load(viewer, ids);
    return { items, nextCursor, total: all.length };
  }
}
