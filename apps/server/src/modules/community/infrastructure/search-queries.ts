// The two ways to a page of search results. docs/pitch-search.md says when each is used, and why.
import {
  boundsAround,
  boundsOfSearch,
  earthRadiusKm,
  positionOfSearch,
  type Bounds,
} from '@caravan/rules';
import { searchLimits, type FactsChange, type Pitch, type PitchSearch } from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import {
  allOf,
  chordTo,
  detailConditions,
  hasRoom,
  hasType,
  isNotBlocked,
  narrowedTo,
  nearBounds,
  withinBounds,
} from './conditions';

export type SortKey = [key: number, id: string];
export type FoundRow = Omit<Pitch, 'facts' | 'hidden'> & { facts: FactsChange; key: number };

export const rowsPerPage = searchLimits.pageSize + 1;
const onePage = sql.raw(String(rowsPerPage));

export function listColumns(viewerId: string): SQL {
  return sql`id, creator_id as "creatorId", source, name, lat, lon, type, description, facts,
    photo_keys as "photoKeys", avg_rating as "avgRating", review_count as "reviewCount",
    case when ${isNotBlocked(sql`top_tip_author_id`, viewerId)} then top_tip end as "topTip"`;
}

export class SearchQueries {
  readonly isByDistance: boolean;
  /** Whether the index alone decides what is on the page, so that one walk always settles it. */
  readonly isPlain: boolean;
  /** The box around all that can match. */
  readonly area: Bounds | null;
  private readonly key: SQL;
  private readonly inIndex: SQL;
  private readonly onRow: SQL;

  constructor(
    private readonly search: PitchSearch,
    private readonly viewerId: string,
    after?: SortKey,
  ) {
    const position = positionOfSearch(search);
    const bounds = boundsOfSearch(search);
    const { radius = Infinity } = search;
    const circle = position && radius < Math.PI * earthRadiusKm ? position : null;
    this.area = bounds ?? (circle && boundsAround(circle, radius));
    this.isByDistance = position !== null && search.sort !== 'rating';
    this.key = position && this.isByDistance ? chordTo(position) : sql`(-rank)`;

    const hasOwnIndex = this.isByDistance && search.type?.length === 1;
    const filters = [
      bounds && withinBounds(bounds),
      !hasOwnIndex && hasType(search),
      hasRoom(search),
      ...detailConditions(search),
    ].filter(Boolean);
    this.isPlain = filters.length === 0 && (this.isByDistance || !circle);
    this.inIndex = allOf(
      sql`not hidden`,
      hasOwnIndex && hasType(search),
      after && sql`(${this.key}, id) > (${after[0]}::float8, ${after[1]}::uuid)`,
    );
    this.onRow = allOf(
      ...filters,
      circle && sql`${chordTo(circle)} <= ${2 * Math.sin(radius / earthRadiusKm / 2)}`,
    );
  }

  /**
   * Reads up to `steps` pitches in the order wanted and stops at a full page. The distance index
   * cannot break ties, so they all come along and the caller sorts them by id.
   */
  walk(steps: number): SQL {
    const order = this.isByDistance ? sql`key` : sql`key, id`;
    const box = this.isByDistance && !this.isPlain && this.area && nearBounds(this.area);
    // A limit that the planner cannot read keeps it on the ordered index.
    const limit = this.isPlain ? onePage : sql`(select ${steps}::int)`;
    return sql`
      select ${listColumns(this.viewerId)}, key from (
        select *, ${this.key} as key from pitches where ${allOf(this.inIndex, box)}
        order by ${order} fetch first ${limit} rows with ties
      ) as walked
      where ${this.onRow} order by ${order} fetch first ${onePage} rows with ties`;
  }

  /** Finds every match and sorts them. Adding zero keeps the planner off the ordered index. */
  gather(): SQL {
    return sql`
      select ${listColumns(this.viewerId)}, key from (
        select id, ${this.key} + 0 as key from pitches
        where ${allOf(this.inIndex, narrowedTo(this.area, this.search), this.onRow)}
        order by key, id limit ${onePage}
      ) as best join pitches using (id)`;
  }
}
