// A box here is that of a node of the tree, and never crosses 180°. A view may.
import { boundsContain, earthRadiusKm, type Bounds } from '@caravan/rules';
import type { Position } from '@caravan/schema';

export function boxAround(boxes: readonly Bounds[]): Bounds {
  const all = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { west, south, east, north } of boxes) {
    all.west = Math.min(all.west, west);
    all.south = Math.min(all.south, south);
    all.east = Math.max(all.east, east);
    all.north = Math.max(all.north, north);
  }
  return all;
}

/** Two stretches of a circle meet if either holds the start of the other. */
export function touches(view: Bounds, box: Bounds): boolean {
  const lat = Math.max(view.south, box.south);
  if (lat > Math.min(view.north, box.north)) return false;
  return boundsContain(view, { lat, lon: box.west }) || boundsContain(box, { lat, lon: view.west });
}

export function covers(view: Bounds, box: Bounds): boolean {
  if (box.south < view.south || box.north > view.north) return false;
  return view.west <= view.east
    ? box.west >= view.west && box.east <= view.east
    : box.west >= view.west || box.east <= view.east;
}

const earthDiameterKm = 2 * earthRadiusKm;
const radiansPerDegree = Math.PI / 180;

/** Far more than rounding can shift a distance by, even on the other side of the Earth. */
const slackKm = 0.001;

const halfAngle = (degrees: number) => (degrees * radiansPerDegree) / 2;

/** From 0 to 180. */
function degreesApart(lon: number, other: number): number {
  const apart = Math.abs(lon - other);
  return apart > 180 ? 360 - apart : apart;
}

/** What the haversine formula weighs longitude by, at its least between a position and a box. */
export function leastNarrowing({ lat }: Position, { south, north }: Bounds): number {
  return Math.cos(lat * radiansPerDegree) * Math.cos(Math.max(-south, north) * radiansPerDegree);
}

/** Nothing in the box is nearer: the haversine formula, with each of its terms at its least. */
export function leastKmTo(box: Bounds, from: Position): number {
  const { west, south, east, north } = box;
  const { lat, lon } = from;
  const northward = Math.max(0, south - lat, lat - north);
  const eastward =
    lon >= west && lon <= east ? 0 : Math.min(degreesApart(lon, west), degreesApart(lon, east));
  const haversine =
    Math.sin(halfAngle(northward)) ** 2 +
    leastNarrowing(from, box) * Math.sin(halfAngle(eastward)) ** 2;
  return earthDiameterKm * Math.asin(Math.min(1, Math.sqrt(haversine))) - slackKm;
}

/** Never more than the sine, and for small angles nearly the same. */
const roughSine = (angle: number) => angle - (angle * angle * angle) / 6;

/** Never more than the distance, close to it nearby, and several times quicker to work out. */
export function roughKm(from: Position, lat: number, lon: number, narrowing: number): number {
  const north = roughSine(halfAngle(lat - from.lat));
  const east = roughSine(halfAngle(degreesApart(lon, from.lon)));
  return earthDiameterKm * Math.sqrt(north * north + narrowing * east * east) - slackKm;
}
