import { join } from 'node:path';
import { foundPitchSchema } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../src/core/database/database';
import { PitchImportService } from '../src/modules/pitches/application/pitch-import.service';
import { readFeatures } from '../src/modules/pitches/infrastructure/place-files';
import { idsOf, read } from './community';
import { useTestServer } from './harness';

const server = useTestServer();
const referenceFile = (name) => join(process.env.REFERENCE_DIR, name);
const importing = (name) => server.app.get(PitchImportService).import(referenceFile(name));
let summary, user, listed;

beforeAll(async () => {
  summary = await importing('europe-osm.geojson.gz');
  user = await server.signIn();
  const tagsById = new Map();
  for await (const { id, properties } of readFeatures(referenceFile('europe-osm.geojson.gz')))
    tagsById.set(id, properties);
  const rows = await rowsOf(
    server.orm,
    sql`select id, osm_id, name, lat, lon, town, country, facts, open from pitches
      where merged_into is null order by osm_id`,
  );
  listed = rows.map((row) => ({ ...row, tags: tagsById.get(row.osm_id) }));
}, 300_000);

test('the European campsites import, each site once, and can be searched', async () => {
  expect(summary).toMatchObject({ read: 62_386, added: 57_207, merged: 456 });
  expect([...summary.skipped.keys()].filter((reason) => /position|id/.test(reason))).toEqual([]);

  const world = { west: -180, east: 180, south: -90, north: 90 };
  expect((await read(user, '/pitches/clusters', world)).total).toBe(summary.added - summary.merged);
  const { items } = await read(user, '/pitches', {
    lat: 45.5,
    lon: 10.72,
    radius: 30,
    outfitM: 12,
  });
  expect(items.map((pitch) => foundPitchSchema.strict().parse(pitch))).toHaveLength(50);
});

test('pitches have a town and country, and nearly every season that names months has dates', () => {
  // The bundled map has no town on the Azores or Svalbard.
  const placed = listed.filter(({ lat, lon }) => lat < 75 && (lon > -24 || lat > 41));
  expect(placed.filter(({ town, country }) => !town || !country)).toEqual([]);
  const seasons = listed.filter(({ facts }) => /[A-Z][a-z]{2}/.test(facts.season ?? ''));
  expect(seasons.filter(({ open }) => open).length / seasons.length).toBeGreaterThan(0.98);
});

const spelledOut = { ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue' };
const saint = /\b(Sainte?|Sankt)\b/g;
const ifChanged = (name, typed) => (typed === name ? [] : [typed]);

const kinds = {
  'umlauts spelled out': ({ name, country }) =>
    /DE|AT|CH/.test(country)
      ? ifChanged(
          name,
          name.replace(/[äöü]/gi, (letter) => spelledOut[letter]),
        )
      : [],
  'saints as St': ({ name }) => ifChanged(name, name.replace(saint, 'St')),
  'apostrophes left out': ({ name }) => ifChanged(name, name.replace(/['’](?=s\b)/g, '')),
  'other names': ({ name, tags }) =>
    ['name:en', 'name:de', 'name:fr', 'alt_name', 'old_name', 'official_name'].flatMap((key) =>
      tags[key] ? ifChanged(name, tags[key].split(';')[0]) : [],
    ),
  // Each of four kinds of slip, at a place that varies, in the longest word of every 50th name.
  'one typing error': ({ name, tags }, nth) => {
    const [word] = (name.match(/\p{L}{6,}/gu) ?? []).sort((a, b) => b.length - a.length);
    if (nth % 50 !== 0 || !tags.name || !word) return [];
    const at = (nth / 50) % (word.length - 1);
    const pair = word.slice(at, at + 2);
    const slip = [`x${pair[1]}`, pair[1], `${pair[0]}x${pair[1]}`, pair[1] + pair[0]][
      Math.floor(nth / 350) % 4
    ];
    return [name.replace(word, word.slice(0, at) + slip + word.slice(at + 2))];
  },
};

test.each(Object.entries(kinds))(
  '99 %% of names are found with %s',
  async (_, typings) => {
    const cases = listed.flatMap((pitch, nth) => typings(pitch, nth).map((q) => ({ pitch, q })));
    const missed = [];
    for (const { pitch, q } of cases) {
      const { items } = await read(user, '/pitches', {
        q: q.slice(0, 120),
        lat: pitch.lat,
        lon: pitch.lon,
      });
      if (!idsOf(items).includes(pitch.id)) missed.push(`${q} for ${pitch.name}`);
    }
    expect(cases.length).toBeGreaterThan(150);
    expect(missed.slice(Math.floor(cases.length / 100))).toEqual([]);
  },
  300_000,
);

test.each([
  ['inputs/overpass.json', 2],
  ['inputs/quickosm.geojson', 1],
])('%s adds %d', async (name, added) => {
  expect(await importing(name)).toMatchObject({ added });
});
