import { boundsOf, groupCrowded, rankingRating } from '@caravan/rules';
import type { PitchCluster, PitchMarkers, PitchPin, Position } from '@caravan/schema';

export type Spot = PitchPin | PitchCluster;

/** The room that a marker needs to be hit by a thumb, and its count to be read. */
const markerRoom = { width: 54, height: 46 };

export const isCluster = (spot: Spot): spot is PitchCluster => 'count' in spot;

const countOf = (spot: Spot) => (isCluster(spot) ? spot.count : 1);

export function cornersOf(spot: Spot): Position[] {
  if (!isCluster(spot)) return [spot];
  const { south, west, north, east } = spot.bounds;
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

/** The directory's clusters and pins, merged wherever their markers would overlap on screen. */
export function spotsFor(
  { clusters, pitches }: PitchMarkers,
  zoom: number,
  apartId?: string,
): Spot[] {
  const byImportance: Spot[] = [
    ...[...clusters].sort((a, b) => b.count - a.count),
    ...pitches
      .filter(({ id }) => id !== apartId)
      .sort((a, b) => rankingRating(b) - rankingRating(a)),
  ];
  return groupCrowded(byImportance, zoom, markerRoom).map((group) => {
    const [{ id, lat, lon }] = group;
    const bounds = group.length > 1 && boundsOf(group.flatMap(cornersOf));
    const count = group.reduce((sum, spot) => sum + countOf(spot), 0);
    return bounds ? { id: `${id}+`, lat, lon, count, bounds } : group[0];
  });
}
