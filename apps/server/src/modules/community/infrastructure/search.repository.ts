import type { Bounds } from '@caravan/rules';
import type { PitchSearch } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database, rowsOf } from '../../../core/database/database';
import { preparedRowsOf } from '../../../core/database/statements';
import { nearBounds, withinBounds, wordsOf } from './conditions';
import { NameSample } from './name-sample';
import { rowsPerPage, SearchQueries, type FoundRow, type SortKey } from './search-queries';

const shortWalk = 600;
const longWalk = 20_000;
/** With fewer matches than this in the short walk, the long one would not fill a page either. */
const promisingYield = 3;
/** A rarer name than this is not worth walking for. */
const walkableShare = rowsPerPage / shortWalk;

@Injectable()
export class SearchRepository {
  constructor(
    private readonly database: Database,
    private readonly names: NameSample,
  ) {}

  /** A page and, if there is more, at least one row past it. */
  async find(search: PitchSearch, viewerId: string, after?: SortKey): Promise<FoundRow[]> {
    const rows = await this.fetch(new SearchQueries(search, viewerId, after), wordsOf(search.q));
    return rows.sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1));
  }

  /** In id order, unless there are more than `most`. */
  async idsWithin(bounds: Bounds, most: number): Promise<string[]> {
    const rows = await rowsOf<{ id: string }>(
      this.database.orm,
      sql`select id from pitches
        where not hidden and ${nearBounds(bounds)} and ${withinBounds(bounds)} limit ${most + 1}`,
    );
    return rows.map(({ id }) => id).sort();
  }

  /** Tries the cheap ways first. A full page from any of them is the right one. */
  private async fetch(queries: SearchQueries, words: string[]): Promise<FoundRow[]> {
    const { orm } = this.database;
    if (queries.isPlain) return preparedRowsOf(orm, queries.walk(rowsPerPage));

    const name = await this.names.estimate(words);
    let rows: FoundRow[] = [];
    if (!name || name.share >= walkableShare) {
      rows = await rowsOf(orm, queries.walk(shortWalk));
      if (rows.length < rowsPerPage && rows.length >= promisingYield)
        rows = await rowsOf(orm, queries.walk(longWalk));
    }
    const likely = rows.length < rowsPerPage && name && queries.gatherLikely(name);
    if (likely) rows = await rowsOf(orm, likely);
    return rows.length < rowsPerPage ? rowsOf(orm, queries.gather(name?.pieces)) : rows;
  }
}
