import { type Bounds, boundsCentre, boundsContain, distanceKm } from '@caravan/rules';
import type { PitchFilters, PitchSearch, PitchSort, Position } from '@caravan/schema';

/** A town, a lake or a position that the user has named. A lake has `bounds`. */
export interface Landmark extends Position {
  name: string;
  bounds?: Bounds;
}

export interface Way {
  stops: Landmark[];
  withinKm: number;
}

/** Where the user has asked the list to look. `user` goes wherever they go. */
export type Target =
  | { kind: 'user' }
  | { kind: 'around'; position: Position; name?: string }
  | { kind: 'area'; bounds: Bounds; name?: string };

/** What a target comes to, with the user where they are now. */
export interface Scope {
  /** Distances are measured from here. */
  origin: Position;
  isFromUser: boolean;
  /** Null reaches as far as it takes, and the map follows the results. */
  bounds: Bounds | null;
  name: string | undefined;
}

/** "Best rated near me" must stop somewhere, or it names the best on the continent. */
export const bestNearbyKm = 50;
/** Two fixes this near each other are one place. */
export const samePlaceKm = 0.3;

/** To about ten metres: the server needs no more of anyone's position. */
export const rounded = ({ lat, lon }: Position): Position => ({
  lat: Number(lat.toFixed(4)),
  lon: Number(lon.toFixed(4)),
});

export function targetOf({ name, bounds, lat, lon }: Landmark): Target {
  return bounds ? { kind: 'area', bounds, name } : { kind: 'around', position: { lat, lon }, name };
}

/** Until the user's position is known, what the map shows stands in for it. */
export function scopeOf(
  target: Target,
  user: Position | null,
  mapBounds: Bounds | undefined,
): Scope | null {
  if (target.kind === 'user') {
    if (user) return scopeOf({ kind: 'around', position: user }, user, mapBounds);
    return mapBounds ? scopeOf({ kind: 'area', bounds: mapBounds }, user, mapBounds) : null;
  }
  const { name } = target;
  if (target.kind === 'around') {
    const isFromUser = user !== null && distanceKm(user, target.position) < samePlaceKm;
    return { origin: rounded(target.position), isFromUser, bounds: null, name };
  }
  // From far away every pitch in an area is about equally near, so its middle serves better.
  const { bounds } = target;
  const isFromUser = user !== null && boundsContain(bounds, user);
  return { origin: rounded(isFromUser ? user : boundsCentre(bounds)), isFromUser, bounds, name };
}

export function searchOf(
  { origin, bounds }: Scope,
  filters: PitchFilters,
  sort: PitchSort,
): PitchSearch {
  const isBestNearby = sort === 'rating' && !bounds && !filters.q && !filters.via;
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
