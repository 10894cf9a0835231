// Pitches are clustered on a grid of 2^level by 2^level cells over longitude and latitude.
import type {
  ClusterQuery,
  Pitch,
  PitchCluster,
  PitchMarkers,
  PitchPin,
  Position,
} from '@caravan/schema';
import { longitudeSpan, type Bounds } from '../geo';
import { matchingPitches } from './search';

export const finestClusterLevel = 20;
const mostCellsAcross = 8;
/** From a view of about forty kilometres down, each pitch has its own marker, up to this many. */
export const streetLevel = { level: 12, mostPins: 200 } as const;

export interface GridCell {
  x: number;
  y: number;
}

/** The level at which a view is four to eight cells across. */
export function clusterLevelFor(view: Bounds): number {
  const share = Math.max(longitudeSpan(view) / 360, (view.north - view.south) / 180);
  return Math.min(finestClusterLevel, Math.floor(Math.log2(mostCellsAcross / share)));
}

function gridCellOf({ lat, lon }: Position, level: number): GridCell {
  const cells = 1 << level;
  return {
    x: Math.min(cells - 1, Math.floor(((lon + 180) / 360) * cells)),
    y: Math.min(cells - 1, Math.floor(((lat + 90) / 180) * cells)),
  };
}

export function clusterInCell(
  { x, y, lat, lon, count }: GridCell & Position & { count: number },
  level: number,
): PitchCluster {
  const width = 360 / 2 ** level;
  const height = width / 2;
  const west = x * width - 180;
  const south = y * height - 90;
  const bounds = { west, south, east: west + width, north: south + height };
  return { id: `${level}/${x}/${y}`, lat, lon, count, bounds };
}

function pinOf({ id, name, lat, lon, type, avgRating, reviewCount }: PitchPin): PitchPin {
  return { id, name, lat, lon, type, avgRating, reviewCount };
}

/** What `GET /pitches/clusters` gives, worked out from pitches at hand. */
export function markersFor(pitches: readonly Pitch[], query: ClusterQuery): PitchMarkers {
  const shown = matchingPitches(pitches, query);
  const level = clusterLevelFor(query);
  const counted = { total: shown.length };
  if (level >= streetLevel.level && shown.length <= streetLevel.mostPins)
    return { clusters: [], pitches: shown.map(pinOf), ...counted };

  const cells = new Map<number, GridCell & { members: Pitch[] }>();
  for (const pitch of shown) {
    const { x, y } = gridCellOf(pitch, level);
    const key = x * 2 ** level + y;
    const cell = cells.get(key) ?? { x, y, members: [] };
    cell.members.push(pitch);
    cells.set(key, cell);
  }

  const markers: PitchMarkers = { clusters: [], pitches: [], ...counted };
  for (const { x, y, members } of cells.values()) {
    const count = members.length;
    const mean = (axis: keyof Position) => members.reduce((sum, at) => sum + at[axis], 0) / count;
    if (count === 1) markers.pitches.push(...members.map(pinOf));
    else
      markers.clusters.push(
        clusterInCell({ x, y, count, lat: mean('lat'), lon: mean('lon') }, level),
      );
  }
  return markers;
}
