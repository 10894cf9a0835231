import {
  type Bounds,
  boundsAround,
  boundsContain,
  boundsOf,
  boundsShowing,
  distanceKm,
  groupCrowded,
  rankingRating,
} from '@caravan/rules';
import type { PitchCluster, PitchMarkers, PitchPin, Position } from '@caravan/schema';
import type { MapView } from '@/components/map/PlaceMap';

export type Spot = PitchPin | PitchCluster;

/** The room that a marker needs to be hit by a thumb, and its count to be read. */
const markerRoom = { width: 54, height: 46 };

export const isCluster = (spot: Spot): spot is PitchCluster => 'count' in spot;

const countOf = (spot: Spot) => (isCluster(spot) ? spot.count : 1);

function cornersOf(spot: Spot): Position[] {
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
  { bounds: shown, zoom }: MapView,
  apartId?: string,
): Spot[] {
  const byImportance: Spot[] = [
    ...[...clusters].sort((a, b) => b.count - a.count),
    ...pitches
      .filter(({ id }) => id !== apartId)
      .sort((a, b) => rankingRating(b) - rankingRating(a)),
  ];
  const inView = byImportance.filter((spot) => boundsContain(shown, spot));
  return groupCrowded(inView, zoom, markerRoom).map((group) => {
    const [{ id, lat, lon }] = group;
    const bounds = group.length > 1 && boundsOf(group.flatMap(cornersOf));
    const count = group.reduce((sum, spot) => sum + countOf(spot), 0);
    return bounds ? { id: `${id}+`, lat, lon, count, bounds } : group[0];
  });
}

const closestViewKm = 0.1;

/** Where a tap on a cluster leads: to what it holds, but always well closer than before. */
export function boundsInside(cluster: PitchCluster, shown: Bounds): Bounds {
  const heightKm = ({ south, north }: Bounds) =>
    distanceKm({ lat: south, lon: 0 }, { lat: north, lon: 0 });
  const held = boundsShowing(cornersOf(cluster), closestViewKm);
  const closer = boundsAround(cluster, Math.max(closestViewKm, heightKm(shown) / 7));
  return held && heightKm(held) < heightKm(closer) ? held : closer;
}
