// `pitchFilter` of the rules in the terms of the index. Tests hold the two equal.
import { foldText, lowestMeanShownAs, type Bounds } from '@caravan/rules';
import { pitchTypes, type PitchFilters } from '@caravan/schema';
import { pairTagAt, ratingLadder, roomLadder, stepsReached, traits, type Ladder } from './tags';

export interface TagTest {
  wanted: number[];
  refused: number[];
}

export interface Sieve {
  /** Every match passes this. */
  tags: TagTest;
  /** Those among them that stand between two steps of a ladder, and so may still fall short. */
  doubts: TagTest[];
  leastRating: number;
  leastRoomM: number;
  words: string[];
  view: Bounds | null;
}

/** The tag that each value from `least` up has, and if that is not proof, the next higher one. */
function stepsAround(ladder: Ladder, least: number): { needed: number[]; proof: number[] } {
  if (least === 0) return { needed: [], proof: [] };
  const step = stepsReached(ladder, least) - 1;
  const tag = ladder.firstTag + step;
  return { needed: [tag], proof: ladder.steps[step] === least ? [] : [tag + 1] };
}

export function sieveFor(filters: PitchFilters, view: Bounds | null): Sieve {
  const { q = '', type = [], facilities = [], minRating, outfitM = 0 } = filters;
  const words = [...new Set(foldText(q).split(' '))].filter(Boolean);
  const hasOnlySigns = words.length === 0 && q.trim() !== '';
  const leastRating = minRating === undefined ? 0 : lowestMeanShownAs(minRating);
  const ladders = [stepsAround(ratingLadder, leastRating), stepsAround(roomLadder, outfitM)];
  const pairTags = words.flatMap((word) =>
    Array.from({ length: word.length - 1 }, (_, at) => pairTagAt(word, at)),
  );
  const wanted = [
    ...new Set(pairTags),
    ...facilities.map((facility) => traits.indexOf(facility)),
    ...ladders.flatMap(({ needed }) => needed),
  ];
  const refused = pitchTypes
    .filter((known) => hasOnlySigns || (type.length > 0 && !type.includes(known)))
    .map((known) => traits.indexOf(known));
  const doubts = ladders
    .flatMap(({ proof }) => proof)
    .map((tag) => ({ wanted, refused: [...refused, tag] }));
  return { tags: { wanted, refused }, doubts, leastRating, leastRoomM: outfitM, words, view };
}
