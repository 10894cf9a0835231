import { distanceKm } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database, rowsOf } from '../../../core/database/database';
import { hasTrigrams } from './conditions';

const sampleSize = 20_000;
const keptForMs = 15 * 60_000;
/** A further word this common costs more to match in the index than to check on the rows found. */
const commonShare = 0.1;
/** Up to this many matches are quicker to sort than to narrow down. */
const fewMatches = 600;

interface Sampled extends Position {
  name: string;
  rank: number;
}

interface Sample {
  pitches: Sampled[];
  /** For each three letters, the pitches that have them in their name. */
  byTrigram: Map<string, Sampled[]>;
  /** How many pitches each one stands for. */
  weight: number;
}

export interface NameEstimate {
  /** Of all pitches, those that match. */
  share: number;
  /** The words to look up in the index. */
  indexedWords: string[];
  /** The distance that probably holds so many matches; nothing if there are few in all. */
  kmHolding: (count: number, from: Position) => number | undefined;
  /** Likewise, the rank that so many matches probably reach. */
  rankHolding: (count: number) => number | undefined;
}

const trigramsOf = (text: string) =>
  Array.from({ length: text.length - 2 }, (_, at) => text.slice(at, at + 3));

function bearersOf({ byTrigram }: Sample, word: string): Sampled[] {
  return trigramsOf(word)
    .map((trigram) => byTrigram.get(trigram) ?? [])
    .reduce((a, b) => (a.length <= b.length ? a : b))
    .filter(({ name }) => name.includes(word));
}

/**
 * An even sample of the pitches, from which to guess how common a name is and where it occurs.
 * It only chooses how to search: a stale or unlucky guess costs time and never changes a result.
 */
@Injectable()
export class NameSample {
  private sample: Sample = { pitches: [], byTrigram: new Map(), weight: 1 };
  private staleAt = 0;

  constructor(private readonly database: Database) {}

  /** Nothing if no word is long enough for the index. */
  async estimate(words: string[]): Promise<NameEstimate | undefined> {
    if (words.length === 0) return undefined;
    const sample = await this.current();
    const counted = words
      .filter(hasTrigrams)
      .map((word) => ({ word, bearers: bearersOf(sample, word) }))
      .sort((a, b) => a.bearers.length - b.bearers.length);
    const [rarest, ...others] = counted;
    if (!rarest) return undefined;

    const shareOf = (some: Sampled[]) => some.length / Math.max(1, sample.pitches.length);
    const matches = rarest.bearers.filter(({ name }) => words.every((word) => name.includes(word)));
    const isFew = (some: Sampled[]) => some.length * sample.weight <= fewMatches;
    const helping = others.filter(
      ({ bearers }) => !isFew(rarest.bearers) && shareOf(bearers) < commonShare,
    );
    const nthLowest = (count: number, keyOf: (pitch: Sampled) => number) =>
      isFew(matches)
        ? undefined
        : Float64Array.from(matches, keyOf).sort()[Math.ceil(count / sample.weight) + 2];
    return {
      share: shareOf(matches),
      indexedWords: [rarest, ...helping].map(({ word }) => word),
      kmHolding: (count, from) => nthLowest(count, (pitch) => distanceKm(from, pitch)),
      rankHolding: (count) => {
        const key = nthLowest(count, ({ rank }) => -rank);
        return key && -key;
      },
    };
  }

  /** One request pays for a new sample, while the others carry on with the old one. */
  private async current(): Promise<Sample> {
    if (Date.now() < this.staleAt) return this.sample;
    this.staleAt = Date.now() + keptForMs;
    const { orm } = this.database;
    const [{ last } = { last: 0 }] = await rowsOf<{ last: number }>(
      orm,
      sql`select coalesce(max(serial), 0) as last from pitches`,
    );
    const weight = Math.max(1, Math.ceil(last / sampleSize));
    const pitches = await rowsOf<Sampled>(
      orm,
      sql`select folded_name as name, lat, lon, rank from pitches
        where not hidden and serial = any(array(select generate_series(1, ${last}::int, ${weight}::int)))`,
    );
    const byTrigram = new Map<string, Sampled[]>();
    for (const pitch of pitches) {
      for (const trigram of new Set(trigramsOf(pitch.name))) {
        const bearers = byTrigram.get(trigram) ?? [];
        bearers.push(pitch);
        byTrigram.set(trigram, bearers);
      }
    }
    return (this.sample = { pitches, byTrigram, weight });
  }
}
