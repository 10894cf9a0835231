import { type Bounds, boundsCentre, boundsContain, distanceKm } from '@caravan/rules';
import type { PitchFilters, PitchSearch, PitchSort, Position } from '@caravan/schema';

/** Where the list looks. */
export interface Scope {
  /** Distances are measured from here. */
  origin: Position;
  isFromUser: boolean;
  /** Null reaches as far as it takes, and the map follows the results. */
  bounds: Bounds | null;
}

/** "Best rated near me" must stop somewhere, or it names the best on the continent. */
export const bestNearbyKm = 50;

/** About ten metres: the server needs no more of anyone's position. */
const rounded = (degrees: number) => Number(degrees.toFixed(4));

export function scopeAround({ lat, lon }: Position, isFromUser: boolean): Scope {
  return { origin: { lat: rounded(lat), lon: rounded(lon) }, isFromUser, bounds: null };
}

/** From far away every pitch in an area is about equally near, so its middle serves better. */
export function scopeWithin(bounds: Bounds, user: Position | null): Scope {
  const isInside = user !== null && boundsContain(bounds, user);
  return { ...scopeAround(isInside ? user : boundsCentre(bounds), isInside), bounds };
}

export function searchOf(
  { origin, bounds }: Scope,
  filters: PitchFilters,
  sort: PitchSort,
): PitchSearch {
  const isBestNearby = sort === 'rating' && !bounds && !filters.q;
  return {
    ...filters,
    ...origin,
    ...bounds,
    sort,
    radius: isBestNearby ? bestNearbyKm : undefined,
  };
}

/** What the map moves to: the first results, but none so much farther off that the rest would merge. */
export function placesToShow(
  results: readonly Position[],
  { origin }: Scope,
  isByName: boolean,
): Position[] {
  const [first] = results;
  if (!first) return isByName ? [] : [origin];
  const anchor = isByName ? first : origin;
  const reachKm = Math.max(bestNearbyKm, 2 * distanceKm(anchor, first));
  return [anchor, ...results.slice(0, 10).filter((place) => distanceKm(anchor, place) <= reachKm)];
}
