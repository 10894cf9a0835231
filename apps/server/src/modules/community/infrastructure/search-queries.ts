// The ways to a page of search results. docs/pitch-search.md says when each is used, and why.
import {
  boundsAround,
  boundsOfSearch,
  earthRadiusKm,
  positionOfSearch,
  type Bounds,
} from '@caravan/rules';
import {
  searchLimits,
  type FactsChange,
  type Pitch,
  type PitchSearch,
  type Position,
} from '@caravan/schema';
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
  type Condition,
} from './conditions';
import type { NameEstimate } from './name-sample';
import { taggedAtLeast, taggedWithin } from './name-tags';

export type SortKey = [key: number, id: string];
export type FoundRow = Omit<Pitch, 'facts' | 'hidden'> & { facts: FactsChange; key: number };

export const rowsPerPage = searchLimits.pageSize + 1;
const smallRadiusKm = 10;
const onePage = sql.raw(String(rowsPerPage));

export function listColumns(viewerId: string): SQL {
  return sql`id, creator_id as "creatorId", source, name, lat, lon, type, description, facts,
    photo_keys as "photoKeys", avg_rating as "avgRating", review_count as "reviewCount",
    case when ${isNotBlocked(sql`top_tip_author_id`, viewerId)} then top_tip end as "topTip"`;
}

function withinKm(centre: Position, km: number): SQL {
  return sql`${chordTo(centre)} <= ${2 * Math.sin(km / earthRadiusKm / 2)}`;
}

export class SearchQueries {
  /** Whether the index alone decides what is on the page, so that one walk always settles it. */
  readonly isPlain: boolean;
  /** The box around all that can match. */
  private readonly area: Bounds | null;
  /** Null when the order is by rating. */
  private readonly origin: Position | null;
  private readonly key: SQL;
  private readonly inIndex: SQL;
  private readonly onRow: SQL;
  private readonly walkedBox: Condition;

  constructor(
    search: PitchSearch,
    private readonly viewerId: string,
    after?: SortKey,
  ) {
    const position = positionOfSearch(search);
    const bounds = boundsOfSearch(search);
    const { radius = Infinity } = search;
    const circle = position && radius < Math.PI * earthRadiusKm ? position : null;
    this.area = bounds ?? (circle && boundsAround(circle, radius));
    this.origin = search.sort === 'rating' ? null : position;
    const isByDistance = this.origin !== null;
    this.key = this.origin ? chordTo(this.origin) : sql`(-rank)`;

    const hasOwnIndex = isByDistance && search.type?.length === 1;
    const inBounds = bounds && withinBounds(bounds);
    const filters = [
      !isByDistance && inBounds,
      !hasOwnIndex && hasType(search),
      hasRoom(search),
      ...detailConditions(search),
    ].filter(Boolean);
    this.isPlain = filters.length === 0 && (isByDistance || !circle);
    this.inIndex = allOf(
      sql`not hidden`,
      hasOwnIndex && hasType(search),
      isByDistance && inBounds,
      after && sql`(${this.key}, id) > (${after[0]}::float8, ${after[1]}::uuid)`,
    );
    this.onRow = allOf(...filters, circle && withinKm(circle, radius));

    // A page of the nearest ends long before the rim of a wide circle, so its box only costs time.
    const needsBox = !this.isPlain || bounds !== null || radius <= smallRadiusKm;
    this.walkedBox = isByDistance && needsBox && this.area && nearBounds(this.area);
  }

  /**
   * Reads up to `steps` pitches in the order wanted and stops at a full page. The distance index
   * cannot break ties, so they all come along and the caller sorts them by id.
   */
  walk(steps: number): SQL {
    const order = this.origin ? sql`key` : sql`key, id`;
    // A limit that the planner cannot read keeps it on the ordered index.
    const limit = sql`(select ${sql.raw(String(steps))})`;
    return sql`
      select ${listColumns(this.viewerId)}, key from (
        select *, ${this.key} as key from pitches where ${allOf(this.inIndex, this.walkedBox)}
        order by ${order} fetch first ${limit} rows with ties
      ) as walked
      where ${this.onRow} order by ${order} fetch first ${onePage} rows with ties`;
  }

  /** Finds every match and sorts them. Adding zero keeps the planner off the ordered index. */
  gather(pieces: string[] = [], inReach?: SQL): SQL {
    return sql`
      select ${listColumns(this.viewerId)}, key from (
        select id, ${this.key} + 0 as key from pitches
        where ${allOf(this.inIndex, narrowedTo(this.area, pieces), inReach, this.onRow)}
        order by key, id limit ${onePage}
      ) as best join pitches using (id)`;
  }

  /** Like `gather`, but only as far down the order as a page probably reaches. A full one is right. */
  gatherLikely(name: NameEstimate): SQL | undefined {
    if (this.origin) {
      const km = name.kmHolding(rowsPerPage, this.origin);
      const tagged = km !== undefined && taggedWithin(boundsAround(this.origin, km));
      return tagged
        ? this.gather(name.pieces, allOf(tagged, withinKm(this.origin, km)))
        : undefined;
    }
    const rank = name.rankHolding(rowsPerPage);
    const tagged = rank !== undefined && taggedAtLeast(rank);
    return tagged ? this.gather(name.pieces, allOf(tagged, sql`rank >= ${rank}`)) : undefined;
  }
}
