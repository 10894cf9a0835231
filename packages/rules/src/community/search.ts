import type { FoundPitch, Pitch, PitchFilters, PitchSearch, Position } from '@caravan/schema';
import { boundsContain, distanceKm, type Bounds } from '../geo';
import { foldText, matcherFor } from '../text/fold';
import { caravanFit, mayFit } from './fit';
import { lowestMeanShownAs, rankingRating } from './rating';

export function positionOfSearch({ lat, lon }: PitchSearch): Position | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

export function boundsOfSearch({ west, south, east, north }: PitchSearch): Bounds | null {
  if (west === undefined || south === undefined || east === undefined || north === undefined)
    return null;
  return { west, south, east, north };
}

function nameFilter(query = ''): (name: string) => boolean {
  if (query.trim() === '') return () => true;
  if (foldText(query) === '') return () => false;
  const matches = matcherFor(query);
  return (name) => matches(foldText(name));
}

export function pitchFilter(filters: PitchFilters): (pitch: Pitch) => boolean {
  const { type = [], facilities = [], minRating, outfitM } = filters;
  const hasName = nameFilter(filters.q);
  return (pitch) =>
    !pitch.hidden &&
    (type.length === 0 || type.includes(pitch.type)) &&
    (minRating === undefined || pitch.avgRating >= lowestMeanShownAs(minRating)) &&
    facilities.every((facility) => pitch.facts[facility] === true) &&
    (outfitM === undefined || mayFit(caravanFit(pitch, outfitM))) &&
    hasName(pitch.name);
}

/** What `GET /pitches` gives over all its pages, worked out from pitches at hand. */
export function searchPitches(pitches: readonly Pitch[], search: PitchSearch): FoundPitch[] {
  const position = positionOfSearch(search);
  const bounds = boundsOfSearch(search);
  const passes = pitchFilter(search);
  const sortKey =
    position && search.sort !== 'rating'
      ? (pitch: FoundPitch) => pitch.distanceKm ?? 0
      : (pitch: FoundPitch) => -rankingRating(pitch);

  return pitches
    .filter((pitch) => (!bounds || boundsContain(bounds, pitch)) && passes(pitch))
    .map((pitch) => ({ ...pitch, distanceKm: position && distanceKm(position, pitch) }))
    .filter((pitch) => (pitch.distanceKm ?? 0) <= (search.radius ?? Infinity))
    .sort((a, b) => sortKey(a) - sortKey(b) || (a.id < b.id ? -1 : 1));
}
