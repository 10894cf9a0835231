import type { Position } from '@caravan/schema';
import { boundsAround, boundsContain, longitudeSpan, type Bounds } from '../geo/bounds';
import { distanceKm, wrapLongitude } from '../geo/distance';
import data from './places.json';

export interface Town extends Position {
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

/** Largest first. */
export const townLines = data.towns.split('\n');

export function readTown(line: string): Town {
  const [name = '', country = '', lat, lon] = line.split('|');
  return { name, country, lat: Number(lat), lon: Number(lon) };
}

let townsByDegree: Map<number, Town[]> | undefined;
const degreeOf = (lat: number, lon: number) =>
  Math.floor(lat) * 360 + Math.floor(wrapLongitude(lon));

function indexTowns(): Map<number, Town[]> {
  const cells = new Map<number, Town[]>();
  for (const town of townLines.map(readTown)) {
    const cell = cells.get(degreeOf(town.lat, town.lon));
    if (cell) cell.push(town);
    else cells.set(degreeOf(town.lat, town.lon), [town]);
  }
  return cells;
}

function nearestWithin(position: Position, radiusKm: number): Town | undefined {
  townsByDegree ??= indexTowns();
  const box = boundsAround(position, radiusKm);
  let [nearest, leastKm]: [Town | undefined, number] = [undefined, radiusKm];
  for (let lat = Math.floor(box.south); lat <= box.north; lat++) {
    for (let lon = Math.floor(box.west); lon <= box.west + longitudeSpan(box); lon++) {
      for (const town of townsByDegree.get(degreeOf(lat, lon)) ?? []) {
        const km = boundsContain(box, town) ? distanceKm(position, town) : Infinity;
        if (km < leastKm) [nearest, leastKm] = [town, km];
      }
    }
  }
  return nearest;
}

/** Undefined if there is none within 500 km. */
export const nearestTown = (position: Position): Town | undefined =>
  nearestWithin(position, 12) ?? nearestWithin(position, 60) ?? nearestWithin(position, 500);

/** The largest town within a box. */
export function mainTownIn(bounds: Bounds): Town | undefined {
  const line = townLines.find((town) => boundsContain(bounds, readTown(town)));
  return line === undefined ? undefined : readTown(line);
}
