// What `GET /pitches` gives, worked out from pitches at hand. The server's SQL is tested against it.
import {
  searchLimits,
  type FoundPitch,
  type Pitch,
  type PitchFilters,
  type PitchSearch,
  type Position,
} from '@caravan/schema';
import { boundsContain, distanceKm, type Bounds } from '../geo';
import { canForgive, nameMatcher, searchTextOf } from '../text/place-names';
import { caravanFit, mayFit } from './fit';
import { costsAtMost } from './price';
import { lowestMeanShownAs, rankingRating } from './rating';
import { mayBeOpen, stayOf } from './season';
import { legsOf, placeOnWay } from './way';

export function positionOfSearch({ lat, lon }: PitchSearch): Position | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

export function boundsOfSearch({ west, south, east, north }: PitchSearch): Bounds | null {
  if (west === undefined || south === undefined || east === undefined || north === undefined)
    return null;
  return { west, south, east, north };
}

export function wayOfSearch({ via, within = searchLimits.usualWithinKm }: PitchFilters) {
  return via ? { legs: legsOf(via), withinKm: within } : null;
}

type Named = Pick<Pitch, 'name' | 'otherNames' | 'town'>;

export function pitchSearchText({ name, otherNames, town }: Named): string {
  return searchTextOf([name, ...otherNames, ...(town === null ? [] : [town])]);
}

/** Folding the names takes far longer than matching them, and a search runs at every key. */
const searchTexts = new WeakMap<Named, string>();

function rememberedSearchText(pitch: Named): string {
  const text = searchTexts.get(pitch) ?? pitchSearchText(pitch);
  searchTexts.set(pitch, text);
  return text;
}

function named<Item extends Named>(pitches: Item[], query = ''): Item[] {
  if (query === '') return pitches;
  const matching = (forgiving: boolean) => {
    const matches = nameMatcher(query, forgiving);
    return pitches.filter((pitch) => matches(rememberedSearchText(pitch)));
  };
  const exact = matching(false);
  return exact.length === 0 && canForgive(query) ? matching(true) : exact;
}

/** In no order. */
export function matchingPitches<Item extends Pitch>(
  pitches: readonly Item[],
  search: PitchSearch,
): Item[] {
  const { type = [], facilities = [], minRating, minStars, outfitM, maxPrice, radius } = search;
  const position = positionOfSearch(search);
  const bounds = boundsOfSearch(search);
  const way = wayOfSearch(search);
  const stay = stayOf(search);
  const passing = pitches.filter(
    (pitch) =>
      !pitch.hidden &&
      (!bounds || boundsContain(bounds, pitch)) &&
      (type.length === 0 || type.includes(pitch.type)) &&
      (minRating === undefined || pitch.avgRating >= lowestMeanShownAs(minRating)) &&
      (minStars === undefined || (pitch.facts.stars ?? 0) >= minStars) &&
      facilities.every((facility) => pitch.facts[facility] === true) &&
      (outfitM === undefined || mayFit(caravanFit(pitch, outfitM))) &&
      (maxPrice === undefined || costsAtMost(pitch, maxPrice, search.currency)) &&
      (!stay || mayBeOpen(pitch.open, stay)) &&
      (!position || radius === undefined || distanceKm(position, pitch) <= radius) &&
      (!way || placeOnWay(way.legs, way.withinKm, pitch) !== null),
  );
  return named(passing, search.q);
}

/** Gives a pitch's distances from where the search was made. */
export function distancesFor(search: PitchSearch) {
  const position = positionOfSearch(search);
  const way = wayOfSearch(search);
  return (pitch: Position): Pick<FoundPitch, 'distanceKm' | 'way'> => ({
    distanceKm: position && distanceKm(position, pitch),
    way: way && placeOnWay(way.legs, way.withinKm, pitch),
  });
}

/** All pages at once, in order. The pitches are not copied, so a list can tell which rows stay. */
export function orderedPitches<Item extends Pitch>(
  pitches: readonly Item[],
  search: PitchSearch,
): Item[] {
  const distancesOf = distancesFor(search.sort === 'rating' ? {} : search);
  return matchingPitches(pitches, search)
    .map((pitch) => {
      const distances = distancesOf(pitch);
      return {
        pitch,
        key: distances.way?.alongKm ?? distances.distanceKm ?? -rankingRating(pitch),
      };
    })
    .sort((a, b) => a.key - b.key || (a.pitch.id < b.pitch.id ? -1 : 1))
    .map(({ pitch }) => pitch);
}

/** As `orderedPitches`, with the distances. */
export function searchPitches(pitches: readonly Pitch[], search: PitchSearch): FoundPitch[] {
  const distancesOf = distancesFor(search);
  return orderedPitches(pitches, search).map((pitch) => ({ ...pitch, ...distancesOf(pitch) }));
}
