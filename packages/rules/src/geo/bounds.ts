import type { Position } from '@caravan/schema';
import { earthRadiusKm, wrapLongitude } from './distance';

/** A box that runs eastward from `west` to `east`, so `west > east` when it crosses 180°. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const degreesPerRadian = 180 / Math.PI;

/** How many degrees of longitude the box covers, from 0 to 360. */
export function longitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function boundsContain(bounds: Bounds, { lat, lon }: Position): boolean {
  const { south, west, north, east } = bounds;
  if (lat < south || lat > north) return false;
  const holds = (meridian: number) =>
    west <= east ? meridian >= west && meridian <= east : meridian >= west || meridian <= east;
  return holds(lon) || (Math.abs(lon) === 180 && holds(-lon));
}

export function boundsCentre(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrapLongitude(bounds.west + longitudeSpan(bounds) / 2),
  };
}

/** The `west` and `east` of a box that reaches so many degrees to each side of a meridian. */
export function meridiansAround(lon: number, reachDeg: number): Pick<Bounds, 'west' | 'east'> {
  return reachDeg >= 180
    ? { west: -180, east: 180 }
    : { west: wrapLongitude(lon - reachDeg), east: wrapLongitude(lon + reachDeg) };
}

/** The smallest box that holds a circle. One that holds a pole takes in every longitude. */
export function boundsAround({ lat, lon }: Position, radiusKm: number): Bounds {
  const arc = radiusKm / earthRadiusKm;
  const arcDeg = arc * degreesPerRadian;
  const reachDeg =
    Math.abs(lat) + arcDeg >= 90
      ? 180
      : Math.asin(Math.sin(arc) / Math.cos(lat / degreesPerRadian)) * degreesPerRadian;
  return {
    south: Math.max(-90, lat - arcDeg),
    north: Math.min(90, lat + arcDeg),
    ...meridiansAround(lon, reachDeg),
  };
}

/** The narrowest box that holds every position: it leaves out the widest empty band of longitude. */
export function boundsOf(positions: readonly Position[]): Bounds | null {
  const meridians = positions.map(({ lon }) => wrapLongitude(lon)).sort((a, b) => a - b);
  const [first] = meridians;
  const last = meridians[meridians.length - 1];
  if (first === undefined || last === undefined) return null;

  const bounds = { south: 90, north: -90, west: first, east: last };
  for (const { lat } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  let widestGap = first + 360 - last;
  let previous = first;
  for (const lon of meridians) {
    if (lon - previous > widestGap) {
      widestGap = lon - previous;
      bounds.west = lon;
      bounds.east = previous;
    }
    previous = lon;
  }
  return bounds;
}

/** A box that holds every position and reaches at least `radiusKm` from its middle. */
export function boundsShowing(positions: readonly Position[], radiusKm: number): Bounds | null {
  const tight = boundsOf(positions);
  if (!tight) return null;
  const least = boundsAround(boundsCentre(tight), radiusKm);
  const { west, east } = longitudeSpan(least) > longitudeSpan(tight) ? least : tight;
  return {
    south: Math.min(tight.south, least.south),
    north: Math.max(tight.north, least.north),
    west,
    east,
  };
}
