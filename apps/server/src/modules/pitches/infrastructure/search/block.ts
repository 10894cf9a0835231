import { boundsContain, type Bounds } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { covers } from './boxes';
import { RowSet } from './row-set';
import type { Sieve } from './sieve';
import { pairTagAt, ratingLadder, roomLadder, stepsReached, tagCount, type Ladder } from './tags';

/** What the index holds of a listed pitch. */
export interface Entry extends Position {
  serial: number;
  id: string;
  foldedName: string;
  /** One bit for each of `traits`. */
  traits: number;
  avgRating: number;
  rank: number;
  roomM: number;
  /** One line of text, which search passes on unread. */
  card: string;
}

/** Where a pitch is in the index. */
export interface Spot {
  block: Block;
  row: number;
}

const idLength = 36;
const chosen = new RowSet();
const doubtful = new RowSet();

/**
 * Some hundred neighbouring pitches, best rated first. They are held by column, so that a filter
 * reads only what it tests and the garbage collector has next to nothing to visit.
 */
export class Block {
  readonly size: number;
  readonly box: Bounds = { west: 180, south: 90, east: -180, north: -90 };
  readonly bestRank: number;
  private readonly positionSum: Position = { lat: 0, lon: 0 };
  /** For each tag, the set of rows that have it. */
  private readonly tagged: Int32Array;
  /** Latitude and longitude in turn. */
  private readonly positions: Float64Array;
  private readonly ranks: Float64Array;
  private readonly ratings: Float64Array;
  private readonly rooms: Float64Array;
  private readonly serials: Int32Array;
  private readonly traits: Int32Array;
  private readonly ids: string;
  private readonly names: string;
  private readonly nameStarts: Int32Array;
  private readonly cards: Buffer;
  private readonly cardStarts: Int32Array;

  constructor(entries: Entry[]) {
    entries.sort((a, b) => b.rank - a.rank || (a.id < b.id ? -1 : 1));
    const size = (this.size = entries.length);
    this.bestRank = entries[0]?.rank ?? 0;
    this.ids = entries.map(({ id }) => id).join('');
    this.names = entries.map(({ foldedName }) => foldedName).join('');
    this.cards = Buffer.from(entries.map(({ card }) => card).join('\n'));
    this.tagged = new Int32Array(tagCount * RowSet.wordsFor(size));
    this.positions = new Float64Array(2 * size);
    this.ranks = new Float64Array(size);
    this.ratings = new Float64Array(size);
    this.rooms = new Float64Array(size);
    this.serials = new Int32Array(size);
    this.traits = new Int32Array(size);
    this.nameStarts = new Int32Array(size + 1);
    this.cardStarts = new Int32Array(size + 1);
    entries.forEach((entry, row) => this.write(entry, row));
  }

  entries(): Entry[] {
    return this.cards
      .toString()
      .split('\n')
      .map((card, row) => ({
        serial: this.serials[row] ?? 0,
        id: this.idAt(row),
        foldedName: this.nameAt(row),
        lat: this.latAt(row),
        lon: this.lonAt(row),
        traits: this.traits[row] ?? 0,
        avgRating: this.ratingAt(row),
        rank: this.rankAt(row),
        roomM: this.rooms[row] ?? 0,
        card,
      }));
  }

  idAt(row: number): string {
    return this.ids.slice(row * idLength, (row + 1) * idLength);
  }

  latAt(row: number): number {
    return this.positions[2 * row] ?? 0;
  }

  lonAt(row: number): number {
    return this.positions[2 * row + 1] ?? 0;
  }

  positionAt(row: number): Position {
    return { lat: this.latAt(row), lon: this.lonAt(row) };
  }

  rankAt(row: number): number {
    return this.ranks[row] ?? 0;
  }

  ratingAt(row: number): number {
    return this.ratings[row] ?? 0;
  }

  cardAt(row: number): string {
    return this.cards.toString('utf8', this.cardStarts[row], (this.cardStarts[row + 1] ?? 0) - 1);
  }

  /** The rows with the right tags, if any. The next call on any block overwrites them. */
  candidates({ tags }: Sieve): RowSet | undefined {
    return chosen.select(this.tagged, this.size, tags) ? chosen : undefined;
  }

  /** Whether a candidate matches. */
  passes(row: number, { leastRating, leastRoomM, words, view }: Sieve): boolean {
    if (leastRating > 0 && this.ratingAt(row) < leastRating) return false;
    if (leastRoomM > 0 && (this.rooms[row] ?? 0) < leastRoomM) return false;
    if (view && !boundsContain(view, this.positionAt(row))) return false;
    for (const word of words) if (!this.nameAt(row).includes(word)) return false;
    return true;
  }

  /** All candidates that pass. As a rule the tags settle it, and no row is read. */
  matches(sieve: Sieve): RowSet | undefined {
    const rows = this.candidates(sieve);
    if (!rows) return undefined;
    if (sieve.words.length > 0 || (sieve.view && !covers(sieve.view, this.box))) {
      this.dropFailing(rows, sieve);
      return rows;
    }
    for (const doubt of sieve.doubts)
      if (doubtful.select(this.tagged, this.size, doubt)) this.dropFailing(doubtful, sieve);
    return rows;
  }

  /** Adds up the given rows or, if that is less work, takes the others from the sum of all. */
  positionSumOf(rows: RowSet, count: number): Position {
    const isMost = count > this.size / 2;
    if (isMost) rows.invert();
    let lat = 0;
    let lon = 0;
    for (let row = rows.next(0); row >= 0; row = rows.next(row + 1)) {
      lat += this.latAt(row);
      lon += this.lonAt(row);
    }
    if (!isMost) return { lat, lon };
    rows.invert();
    return { lat: this.positionSum.lat - lat, lon: this.positionSum.lon - lon };
  }

  private dropFailing(tested: RowSet, sieve: Sieve): void {
    for (let row = tested.next(0); row >= 0; row = tested.next(row + 1))
      if (!this.passes(row, sieve)) chosen.delete(row);
  }

  private nameAt(row: number): string {
    return this.names.slice(this.nameStarts[row], this.nameStarts[row + 1]);
  }

  private write(entry: Entry, row: number): void {
    const { box, positionSum } = this;
    const { lat, lon, foldedName, traits } = entry;
    box.west = Math.min(box.west, lon);
    box.south = Math.min(box.south, lat);
    box.east = Math.max(box.east, lon);
    box.north = Math.max(box.north, lat);
    positionSum.lat += this.positions[2 * row] = lat;
    positionSum.lon += this.positions[2 * row + 1] = lon;
    this.ranks[row] = entry.rank;
    this.ratings[row] = entry.avgRating;
    this.rooms[row] = entry.roomM;
    this.serials[row] = entry.serial;
    this.traits[row] = traits;
    this.nameStarts[row + 1] = (this.nameStarts[row] ?? 0) + foldedName.length;
    this.cardStarts[row + 1] = (this.cardStarts[row] ?? 0) + Buffer.byteLength(entry.card) + 1;
    for (let tag = 0; traits >> tag !== 0; tag++) if ((traits >> tag) & 1) this.tag(row, tag);
    this.climb(row, ratingLadder, entry.avgRating);
    this.climb(row, roomLadder, entry.roomM);
    for (let at = 0; at < foldedName.length - 1; at++) this.tag(row, pairTagAt(foldedName, at));
  }

  private climb(row: number, ladder: Ladder, value: number): void {
    for (let step = stepsReached(ladder, value) - 1; step >= 0; step--)
      this.tag(row, ladder.firstTag + step);
  }

  private tag(row: number, tag: number): void {
    const at = tag * RowSet.wordsFor(this.size) + (row >> 5);
    this.tagged[at] = (this.tagged[at] ?? 0) | (1 << row);
  }
}
