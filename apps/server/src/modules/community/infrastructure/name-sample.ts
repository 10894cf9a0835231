import { setImmediate } from 'node:timers/promises';
import { distanceKm } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database, rowsOf } from '../../../core/database/database';
import { hasTrigrams } from './conditions';

const sampleSize = 20_000;
const keptForMs = 15 * 60_000;
/** A further trigram is worth its look-up if it leaves at most this share of the candidates. */
const usefulCut = 0.75;
const mostTrigramsTried = 8;
/** A trigram in more than this share of all names is cheaper to check on the rows found. */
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
  /** The parts of the words to look up in the index. */
  pieces: string[];
  /** The distance that probably holds so many matches; nothing if there are few in all. */
  kmHolding: (count: number, from: Position) => number | undefined;
  /** Likewise, the rank that so many matches probably reach. */
  rankHolding: (count: number) => number | undefined;
}

/** By whole characters: half of a surrogate pair cannot be sent to the database. */
function trigramsOf(text: string): string[] {
  const letters = Array.from(text);
  return letters.slice(2).map((_, at) => letters.slice(at, at + 3).join(''));
}

/**
 * Each trigram costs a pass over its list in the index. This picks the few, rarest first, that
 * narrow the sample nearly as far as all of them would.
 */
function tellingTrigrams(
  { pitches, byTrigram }: Sample,
  words: string[],
): { pieces: string[]; candidates: Sampled[] } {
  const bearersOf = (trigram: string) => byTrigram.get(trigram) ?? [];
  const [rarest = '', ...others] = words
    .flatMap(trigramsOf)
    .sort((a, b) => bearersOf(a).length - bearersOf(b).length);
  const pieces = [rarest];
  let candidates = bearersOf(rarest);
  // The sample has not met this name. The index skips quickly through one that is so rare.
  if (candidates.length === 0) return { pieces: words.filter(hasTrigrams), candidates };

  for (const trigram of others.slice(0, mostTrigramsTried)) {
    if (bearersOf(trigram).length > commonShare * pitches.length) break;
    const narrowed = candidates.filter(({ name }) => name.includes(trigram));
    if (narrowed.length >= usefulCut * candidates.length) continue;
    pieces.push(trigram);
    candidates = narrowed;
  }
  return { pieces, candidates };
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
    if (!words.some(hasTrigrams)) return undefined;
    const sample = await this.current();
    const { pieces, candidates } = tellingTrigrams(sample, words);
    const matches = candidates.filter(({ name }) => words.every((word) => name.includes(word)));
    // Two sampled pitches further than needed, to allow for chance.
    const nthLowest = (count: number, keyOf: (pitch: Sampled) => number) =>
      matches.length * sample.weight > fewMatches
        ? new Float64Array(matches.map(keyOf)).sort()[Math.ceil(count / sample.weight) + 2]
        : undefined;
    return {
      share: matches.length / Math.max(1, sample.pitches.length),
      pieces,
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
    for (const [index, pitch] of pitches.entries()) {
      // In slices, so that other requests are not held up.
      if (index % 500 === 0) await setImmediate();
      for (const trigram of new Set(trigramsOf(pitch.name))) {
        const bearers = byTrigram.get(trigram) ?? [];
        bearers.push(pitch);
        byTrigram.set(trigram, bearers);
      }
    }
    return (this.sample = { pitches, byTrigram, weight });
  }
}
