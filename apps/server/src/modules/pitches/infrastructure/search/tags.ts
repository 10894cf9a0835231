// A tag is a number for something that a pitch has. A block tests it for 32 pitches at a time.
import { lowestMeanShownAs } from '@caravan/rules';
import { facilities, pitchTypes } from '@caravan/schema';

/** The first tags. */
export const traits = [...pitchTypes, ...facilities] as const;

/** A number as tags: a pitch has one for each step that it reaches. They span the filter's range. */
export interface Ladder {
  firstTag: number;
  steps: number[];
}

export const ratingLadder: Ladder = {
  firstTag: traits.length,
  steps: [1, 2, 3, 3.5, 4, 4.5, 5].map(lowestMeanShownAs),
};

export const roomLadder: Ladder = {
  firstTag: ratingLadder.firstTag + ratingLadder.steps.length,
  steps: [1, 8, 9, 10, 11, 12, 13, 14, 16, 40],
};

export function stepsReached({ steps }: Ladder, value: number): number {
  let count = 0;
  while (count < steps.length && (steps[count] ?? 0) <= value) count++;
  return count;
}

const firstPairTag = roomLadder.firstTag + roomLadder.steps.length;
const pairBits = 7;
export const tagCount = firstPairTag + 2 ** pairBits;

/**
 * The other tags stand for pairs of neighbouring letters. A name can only hold a word if it has all
 * the word's tags, which spares reading nearly all the names that do not.
 */
export function pairTagAt(text: string, at: number): number {
  const pair = (text.charCodeAt(at) << 16) | text.charCodeAt(at + 1);
  return firstPairTag + (Math.imul(pair, 0x9e3779b1) >>> (32 - pairBits));
}
