// Writes the bundled map: tiles for the app's outline map, and the list of towns and lakes.
// Everything is projected, simplified and written as SVG here, so that the phone only draws.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';
import { placeLabels } from './labels.mjs';
import { namedLakes, towns } from './places.mjs';
import { isToured } from './regions.mjs';
import { layers, shapeSlicer } from './shapes.mjs';

/** @type {{ placeKey: (name: string) => string }} */
const { placeKey } = createRequire(import.meta.url)(
  '../../packages/rules/dist/text/place-names.js',
);

const tilesFolder = new URL('../../apps/phone/src/components/map/outline/data/', import.meta.url);
const placesFile = new URL('../../packages/rules/src/places/places.json', import.meta.url);
const extent = 4096;
/** Each level cuts the tiles of the one before into 4 × 4, which make one file. */
const levels = [
  { depth: 1, fromZoom: 0, tolerance: 3, shown: layers.world },
  { depth: 3, fromZoom: 3.5, tolerance: 3.5, shown: layers.countries },
  { depth: 5, fromZoom: 6, tolerance: 4, shown: layers.regions },
  { depth: 7, fromZoom: 8, tolerance: 2, shown: layers.districts },
];
const labels = placeLabels();

let gzippedBytes = 0;
/** @param {URL} file @param {object} content */
function write(file, content) {
  const text = `${JSON.stringify(content, null, 1)}\n`;
  writeFileSync(file, text);
  gzippedBytes += gzipSync(text).length;
}

/** @param {number} depth @param {number} x @param {number} y */
function isTouredTile(depth, x, y) {
  const count = 2 ** depth;
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y + 1) / count))) * 180) / Math.PI;
  return isToured({ lat, lon: ((x + 0.5) / count - 0.5) * 360 });
}

/** @param {number} depth @param {number} x @param {number} y */
function hasCloserLevel(depth, x, y) {
  const children = [0, 1, 2, 3].flatMap((dx) =>
    [0, 1, 2, 3].map((dy) => isTouredTile(depth + 2, 4 * x + dx, 4 * y + dy)),
  );
  return depth < 5 || (depth === 5 && children.includes(true));
}

/** @param {number} depth @param {number} x @param {number} y @param {number} lastZoom */
function labelsIn(depth, x, y, lastZoom) {
  const count = 2 ** depth;
  return labels
    .filter((label) => label.minZoom <= lastZoom)
    .filter((label) => Math.floor(label.x * count) === x && Math.floor(label.y * count) === y)
    .map(({ name, de, minZoom, ...at }) => {
      const place = [at.x * count - x, at.y * count - y].map((n) => Math.round(n * extent));
      return [name, ...place, minZoom, ...(de ? [de] : [])].join('|');
    })
    .join('\n');
}

rmSync(tilesFolder, { recursive: true });
mkdirSync(tilesFolder);
const names = [];
let parents = [{ x: 0, y: 0 }];
for (const [index, { depth, tolerance, shown }] of levels.entries()) {
  const slice = shapeSlicer(await shown(), { extent, tolerance });
  const steps = depth === 1 ? [0, 1] : [0, 1, 2, 3];
  /** @type {typeof parents} */
  const refined = [];
  for (const parent of parents) {
    /** @type {Record<string, Record<string, string>>} */
    const tiles = {};
    for (const x of steps.map((step) => 4 * parent.x + step)) {
      for (const y of steps.map((step) => 4 * parent.y + step)) {
        const isRefined = hasCloserLevel(depth, x, y);
        const named = labelsIn(
          depth,
          x,
          y,
          isRefined ? Number(levels[index + 1]?.fromZoom) : Infinity,
        );
        const tile = { ...slice(depth, x, y), ...(named && { labels: named }) };
        const isEmpty = Object.keys(tile).length === 0;
        if (!isEmpty) tiles[`${x}/${y}`] = tile;
        // A small island may show only on a closer level.
        if (isRefined && (!isEmpty || depth < 5)) refined.push({ x, y });
      }
    }
    if (Object.keys(tiles).length === 0) continue;
    const name = `${depth}-${parent.x}-${parent.y}`;
    write(new URL(`${name}.json`, tilesFolder), tiles);
    names.push(name);
  }
  parents = refined;
  console.log(`To depth ${depth}: ${names.length} files, ${gzippedBytes} bytes gzipped`);
}

writeFileSync(
  new URL('index.ts', tilesFolder),
  `// Written by scripts/outline-map/build.mjs.
export const extent = ${extent};
export const levels = ${JSON.stringify(levels.map(({ depth, fromZoom }) => ({ depth, fromZoom })))};
export const blockLoaders: Partial<Record<string, () => Promise<{ default: object }>>> = {
${names.map((name) => `  '${name}': () => import('./${name}.json'),`).join('\n')}
};
`,
);

const degrees = (/** @type {number} */ value) => Number(value.toFixed(3));
const keysOf = (/** @type {string[]} */ all) =>
  [...new Set(all.filter(Boolean).map(placeKey))].join(',');
write(placesFile, {
  townKeys: towns.map(({ name }) => placeKey(name)).join('\n'),
  towns: towns
    .map(({ name, country, lat, lon }) => [name, country, degrees(lat), degrees(lon)].join('|'))
    .join('\n'),
  lakeKeys: namedLakes.map(({ en, de, others }) => keysOf([en, de, ...others])).join('\n'),
  lakes: namedLakes
    .map(({ en, de, country, box }) =>
      [en, de, country, ...[box.south, box.west, box.north, box.east].map(degrees)].join('|'),
    )
    .join('\n'),
});
console.log(
  `With ${towns.length} towns and ${namedLakes.length} lakes: ${gzippedBytes} bytes gzipped`,
);
