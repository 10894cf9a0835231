import type { Position } from '@caravan/schema';

/** The mean radius. Treating the Earth as a sphere costs at most 0.6 % of a distance. */
export const earthRadiusKm = 6371.0088;

const radiansPerDegree = Math.PI / 180;

/** The same meridian, within [-180, 180). Also gives the short way round for a difference. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** The great-circle distance. */
export function distanceKm(from: Position, to: Position): number {
  const north = Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2);
  const east = Math.sin(((to.lon - from.lon) * radiansPerDegree) / 2);
  const narrowing = Math.cos(from.lat * radiansPerDegree) * Math.cos(to.lat * radiansPerDegree);
  const haversine = north * north + narrowing * east * east;
  return 2 * earthRadiusKm * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where a journey ends that sets out on a true bearing and follows the great circle. */
export function destinationOf(from: Position, bearingDeg: number, km: number): Position {
  const arc = km / earthRadiusKm;
  const lat = from.lat * radiansPerDegree;
  const bearing = bearingDeg * radiansPerDegree;
  const northward = Math.sin(arc) * Math.cos(bearing);
  const up = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * northward;
  const ahead = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * northward;
  const east = Math.sin(arc) * Math.sin(bearing);
  return {
    lat: Math.atan2(up, Math.hypot(ahead, east)) / radiansPerDegree,
    lon: wrapLongitude(from.lon + Math.atan2(east, ahead) / radiansPerDegree),
  };
}
