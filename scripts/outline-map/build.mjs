// Cuts Natural Earth outlines and GeoNames towns into the tiles of the app's outline map.
// Everything is projected, simplified and written as SVG here, so that the phone only draws.
import { writeFileSync } from 'node:fs';
import { shapeSlicer } from './shapes.mjs';
import { isInEurope, placeTowns } from './towns.mjs';

const folder = new URL('../../apps/phone/src/components/map/outline/data/', import.meta.url);
const extent = 8192;
const towns = placeTowns();

/**
 * @param {string} name
 * @param {{ depth: number, lastZoom: number }} level
 * @param {(centre: { lat: number, lon: number }) => ReturnType<typeof shapeSlicer>} slicerAt
 */
function writeLevel(name, { depth, lastZoom }, slicerAt) {
  const count = 2 ** depth;
  /** @type {Record<string, Record<string, string>>} */
  const tiles = {};
  for (let x = 0; x < count; x++) {
    for (let y = 0; y < count; y++) {
      const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y + 1) / count))) * 180) / Math.PI;
      const tile = slicerAt({ lat, lon: ((x + 0.5) / count - 0.5) * 360 })(depth, x, y);
      const named = towns
        .filter((town) => town.minZoom <= lastZoom)
        .filter((town) => Math.floor(town.x * count) === x && Math.floor(town.y * count) === y)
        .map((town) => {
          const place = [town.x * count - x, town.y * count - y].map((n) => Math.round(n * extent));
          return [town.name, ...place, town.minZoom].join('|');
        });
      if (named.length > 0) tile.towns = named.join('\n');
      if (Object.keys(tile).length > 0) tiles[`${x}/${y}`] = tile;
    }
  }
  const text = `${JSON.stringify({ depth, extent, tiles }, null, 1)}\n`;
  writeFileSync(new URL(`${name}.json`, folder), text);
  console.log(`${name}: ${Object.keys(tiles).length} tiles, ${Math.round(text.length / 1000)} kB`);
}

const coarse = shapeSlicer({ coast: '110m', water: '110m', tolerance: 6 }, extent);
const medium = shapeSlicer({ coast: '50m', water: '50m', tolerance: 7 }, extent);
const close = shapeSlicer({ coast: '50m', water: '50m', tolerance: 10 }, extent);
const fine = shapeSlicer({ coast: '10m', water: '50m', tolerance: 2 }, extent);

writeLevel('world', { depth: 1, lastZoom: 3 }, () => coarse);
writeLevel('countries', { depth: 3, lastZoom: 5 }, () => medium);
writeLevel('regions', { depth: 5, lastZoom: Infinity }, (centre) =>
  isInEurope(centre) ? fine : close,
);
