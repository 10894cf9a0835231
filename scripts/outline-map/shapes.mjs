import geojsonvt from 'geojson-vt';
import { isInEurope } from './regions.mjs';
import { lakeOutlines, measure, naturalEarth } from './sources.mjs';

/** @typedef {import('./sources.mjs').Line} Line */

const allLakes = lakeOutlines();
const filled = new Set(['land', 'builtUp', 'lakes']);

/** @param {number} leastKm2 in Europe south of Scandinavia, where lakes are few */
function lakesFrom(leastKm2) {
  return allLakes.flatMap((lake) => {
    const least = leastKm2 * (isInEurope(lake) && lake.lat < 57 ? 1 : lake.lat > 45 ? 12 : 4);
    return [lake, ...lake.islands].flatMap(({ ring, km2 }) => (km2 >= least ? [ring] : []));
  });
}

/**
 * @param {string} name
 * @param {(text: (field: string) => string) => boolean} [isWanted]
 */
async function linesIn(name, isWanted = () => true) {
  return (await naturalEarth(name))
    .filter(({ text }) => isWanted(text))
    .flatMap(({ lines }) => lines)
    .filter((line) => measure(line).lat > -60);
}

/** @param {'110m' | '50m' | '10m'} scale */
async function outlines(scale) {
  return {
    land: await linesIn(`physical/ne_${scale}_land`),
    rivers: await linesIn(
      `physical/ne_${scale}_rivers_lake_centerlines`,
      (text) => text('featurecla') !== 'Lake Centerline',
    ),
    borders: await linesIn(`cultural/ne_${scale}_admin_0_boundary_lines_land`),
  };
}

const roadsFile = 'cultural/ne_10m_roads';
/** @param {(field: string) => string} text */
const isMotorway = (text) => text('expressway') === '1';
/** @param {(field: string) => string} text */
const isMainRoad = (text) => !isMotorway(text) && !/Ferry|Track/.test(text('type'));

/** What each level shows, from the whole world down to a district. */
export const layers = {
  world: async () => ({
    ...(await outlines('110m')),
    lakes: await linesIn('physical/ne_110m_lakes'),
  }),
  countries: async () => ({
    ...(await outlines('50m')),
    lakes: await linesIn('physical/ne_50m_lakes'),
  }),
  regions: async () => ({
    ...(await outlines('10m')),
    lakes: lakesFrom(12),
    builtUp: await linesIn('cultural/ne_10m_urban_areas', (text) => +text('area_sqkm') > 120),
    motorways: await linesIn(roadsFile, isMotorway),
    roads: await linesIn(roadsFile, (text) => isMainRoad(text) && /Major/.test(text('type'))),
  }),
  districts: async () => ({
    ...(await outlines('10m')),
    lakes: lakesFrom(0.4),
    builtUp: await linesIn('cultural/ne_10m_urban_areas'),
    motorways: await linesIn(roadsFile, isMotorway),
    roads: await linesIn(roadsFile, isMainRoad),
  }),
};

export const lakes = allLakes.filter(({ km2 }) => km2 > 0.4);

/**
 * Returns a function that gives one tile's layers as SVG paths. Every ring stands alone: the app
 * fills by the even-odd rule, which restores the holes.
 * @param {Record<string, Line[]>} shown
 * @param {{ extent: number, tolerance: number }} detail
 */
export function shapeSlicer(shown, { extent, tolerance }) {
  const slicers = Object.entries(shown).map(([name, lines]) => {
    const closed = filled.has(name);
    /** @type {import('geojson').Geometry[]} */
    const geometries = lines.map((line) =>
      closed ? { type: 'Polygon', coordinates: [line] } : { type: 'LineString', coordinates: line },
    );
    const index = geojsonvt(
      { type: 'Feature', properties: {}, geometry: { type: 'GeometryCollection', geometries } },
      { extent, tolerance: tolerance * (name === 'builtUp' ? 3 : 1), buffer: extent / 128 },
    );
    return { name, closed, index };
  });

  return (/** @type {number} */ z, /** @type {number} */ x, /** @type {number} */ y) =>
    Object.fromEntries(
      slicers
        .map(({ name, closed, index }) => {
          const lines = (index.getTile(z, x, y)?.features ?? []).flatMap(
            ({ geometry }) => /** @type {Line[]} */ (/** @type {unknown} */ (geometry)),
          );
          return [name, lines.map((line) => pathOf(line, closed)).join('')];
        })
        .filter(([, path]) => path),
    );
}

/**
 * @param {Line} line
 * @param {boolean} closed
 */
function pathOf(line, closed) {
  const steps = line
    .slice(1)
    .map(
      ([x = 0, y = 0], before) => `${x - (line[before]?.[0] ?? 0)} ${y - (line[before]?.[1] ?? 0)}`,
    )
    .filter((step) => step !== '0 0');
  if (steps.length < (closed ? 3 : 1)) return '';
  return `M${line[0]?.join(' ')}l${steps.join(' ')}${closed ? 'z' : ''}`.replaceAll(' -', '-');
}
