import { boundsOfSearch, distanceKm, positionOfSearch } from '@caravan/rules';
import { searchLimits, type PitchSearch, type Position } from '@caravan/schema';
import { listRowAt, type ListRow } from '../list-columns';
import { Block, type Spot } from './block';
import { leastKmTo, leastNarrowing, roughKm, touches } from './boxes';
import type { Directory } from './pitch-index';
import { sieveFor, type Sieve } from './sieve';
import type { TreeNode } from './tree';

/** Lists run upwards by `key`, which is the distance in km or the negated rank, then by id. */
export interface ListPlace {
  key: number;
  id: string;
}

type Hit = ListPlace & Spot;

export interface FoundRow {
  key: number;
  pitch: ListRow;
}

/** One more than a page shows that there is a next one. */
export const hitsPerPage = searchLimits.pageSize + 1;

const isBefore = (a: ListPlace, b: ListPlace) => a.key < b.key || (a.key === b.key && a.id < b.id);

/** Descends into the most promising node first, and skips those that cannot improve the page. */
class PageSearch {
  readonly hits: Hit[] = [];
  /** What a pitch must come before to get on the page. */
  private last: ListPlace = { key: Infinity, id: '' };
  private readonly sieve: Sieve;
  /** Null when the order is by rating. */
  private readonly origin: Position | null;
  /** Null without a radius. */
  private readonly centre: Position | null;
  private readonly radius: number;

  constructor(
    search: PitchSearch,
    private readonly after: ListPlace | undefined,
  ) {
    const position = positionOfSearch(search);
    this.sieve = sieveFor(search, boundsOfSearch(search));
    this.origin = search.sort === 'rating' ? null : position;
    this.centre = search.radius === undefined ? null : position;
    this.radius = search.radius ?? Infinity;
  }

  visit(nodes: readonly (TreeNode | undefined)[]): void {
    const candidates = [];
    for (const node of nodes) if (node) candidates.push({ node, least: this.leastKeyIn(node) });
    for (const { node, least } of candidates.sort((a, b) => a.least - b.least)) {
      if (least === Infinity || least > this.last.key) return;
      if (!(node instanceof Block)) this.visit(node.quarters);
      else if (this.origin) this.readNearest(node, this.origin);
      else this.readBestRated(node);
    }
  }

  /** Infinity if nothing in it can match. */
  private leastKeyIn({ box, bestRank }: TreeNode): number {
    if (this.sieve.view && !touches(this.sieve.view, box)) return Infinity;
    const from = this.origin ?? this.centre;
    const km = from ? leastKmTo(box, from) : 0;
    if (km > this.radius) return Infinity;
    return this.origin ? km : -bestRank;
  }

  private readNearest(block: Block, origin: Position): void {
    const rows = block.candidates(this.sieve);
    if (!rows) return;
    const narrowing = leastNarrowing(origin, block.box);
    for (let row = rows.next(0); row >= 0; row = rows.next(row + 1)) {
      const reach = Math.min(this.radius, this.last.key);
      const lat = block.latAt(row);
      const lon = block.lonAt(row);
      if (roughKm(origin, lat, lon, narrowing) > reach) continue;
      if (!block.passes(row, this.sieve)) continue;
      const key = distanceKm(origin, { lat, lon });
      if (key <= reach) this.offer({ key, id: block.idAt(row), block, row });
    }
  }

  private readBestRated(block: Block): void {
    const { centre, radius, sieve } = this;
    const rows = block.candidates(sieve);
    if (!rows) return;
    for (let row = rows.next(0); row >= 0; row = rows.next(row + 1)) {
      const hit = { key: -block.rankAt(row), id: block.idAt(row), block, row };
      if (!isBefore(hit, this.last)) return;
      if (!block.passes(row, sieve)) continue;
      if (!centre || distanceKm(centre, block.positionAt(row)) <= radius) this.offer(hit);
    }
  }

  private offer(hit: Hit): void {
    const { hits, after } = this;
    if (after && !isBefore(after, hit)) return;
    let place = hits.length;
    for (let ahead; place > 0 && (ahead = hits[place - 1]) && isBefore(hit, ahead); place--)
      hits[place] = ahead;
    hits[place] = hit;
    if (hits.length > hitsPerPage) hits.pop();
    this.last = hits[hitsPerPage - 1] ?? this.last;
  }
}

/** The first `hitsPerPage` matches that come after the given place, in order. */
export function findPage(
  { root, blockedIds }: Directory,
  search: PitchSearch,
  after?: ListPlace,
): FoundRow[] {
  const page = new PageSearch(search, after);
  page.visit([root]);
  return page.hits.map((hit) => ({ key: hit.key, pitch: listRowAt(hit, blockedIds) }));
}
