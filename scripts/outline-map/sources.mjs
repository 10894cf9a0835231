// The map's large inputs, which are no dependencies of the workspace. docs/map.md says where to get them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { read } from 'shapefile';

/** @typedef {number[][]} Line */

const [naturalEarthFolder, lakesFile] = process.argv.slice(2);
if (!naturalEarthFolder || !lakesFile) {
  throw new Error('Usage: build.mjs NATURAL_EARTH_FOLDER LAKES_GEOJSON');
}

/** @param {import('geojson').Geometry | null} geometry @returns {Line[]} */
function linesOf(geometry) {
  if (geometry?.type === 'LineString') return [geometry.coordinates];
  if (geometry?.type === 'MultiPolygon') return geometry.coordinates.flat();
  return geometry?.type === 'Polygon' || geometry?.type === 'MultiLineString'
    ? geometry.coordinates
    : [];
}

/**
 * One Natural Earth layer: each feature's rings or lines, and its properties as text.
 * @param {string} name
 */
export async function naturalEarth(name) {
  const path = join(String(naturalEarthFolder), `${name}.shp`);
  const { features } = await read(path, undefined, { encoding: 'utf-8' });
  return features.map(({ geometry, properties }) => ({
    lines: linesOf(geometry),
    /** @param {string} field */
    text: (field) => String(properties?.[field] ?? '').replaceAll('\0', ''),
  }));
}

/** @param {Line} ring */
function areaKm2(ring) {
  const twice = ring.reduce((sum, [lon = 0, lat = 0], index) => {
    const [nextLon = 0, nextLat = 0] = ring[(index + 1) % ring.length] ?? [];
    return sum + lon * nextLat - nextLon * lat;
  }, 0);
  return (Math.abs(twice) / 2) * 111.2 ** 2 * Math.cos(((ring[0]?.[1] ?? 0) * Math.PI) / 180);
}

/** @param {Line} ring */
export function measure(ring) {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  const middle = { lat: 0, lon: 0 };
  for (const [lon = 0, lat = 0] of ring) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
    middle.lat += lat / ring.length;
    middle.lon += lon / ring.length;
  }
  return { ring, box, ...middle, km2: areaKm2(ring) };
}

/** OpenStreetMap's lakes, each with its islands. */
export function lakeOutlines() {
  /** @type {{ geometries: { coordinates: Line[][] }[] }} */
  const { geometries } = JSON.parse(readFileSync(String(lakesFile), 'utf8'));
  return geometries
    .flatMap(({ coordinates }) => coordinates)
    .map(([shore = [], ...islands]) => ({ ...measure(shore), islands: islands.map(measure) }));
}
