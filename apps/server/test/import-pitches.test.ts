import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { readPlace } from '../src/modules/pitches/application/osm-place';
import { PitchImportService } from '../src/modules/pitches/application/pitch-import.service';
import { extreme, neverValid, placesIn } from './bad-input';
import { around, decide, read, review, signInModerator } from './community';
import { useTestServer } from './harness';

const server = useTestServer();

const site = (tags = {}, fields = {}) => ({
  type: 'Feature',
  id: 'node/1',
  geometry: { type: 'Point', coordinates: [10.7, 45.6] },
  properties: { tourism: 'camp_site', ...tags },
  ...fields,
});
const collection = (...features) =>
  JSON.stringify({ type: 'FeatureCollection', features }, null, 1);

function importing(content) {
  const file = join(server.config.DATA_DIR, 'sites');
  writeFileSync(file, content);
  return server.app.get(PitchImportService).import(file);
}

test.each([
  [{}, { name: 'Camping · 45.600, 10.700', type: 'campsite', facts: {} }],
  [
    { 'addr:city': 'Garda', tourism: ' Caravan_Site ' },
    { name: 'Camping · Garda', type: 'aire' },
  ],
  [
    { name: ' Am\u00a0See\0\r\n', fee: 'no' },
    { name: 'Am See', type: 'free' },
  ],
  [
    { caravans: 'YES', maxlength: '7,5 m', dog: 'leashed' },
    { facts: { caravansAllowed: true, maxLengthM: 7.5, dogs: true } },
  ],
  [{ tents: 'only', maxlength: '26 ft' }, { facts: { caravansAllowed: false, maxLengthM: 7.9 } }],
  [
    { power_supply: 'cee_17_blue;cee_7_4', drinking_water: 'no', water_point: 'yes' },
    { facts: { power: true, water: true } },
  ],
  [
    { toilets: 'unknown', maxlength: '900', website: 'javascript:1', opening_hours: '08:00-20:00' },
    { facts: {} },
  ],
  [
    { opening_hours: 'Apr-Oct', charge: '12 EUR', url: 'see.de' },
    { facts: { season: 'Apr-Oct', price: '12 EUR', website: 'https://see.de' } },
  ],
])('reads the tags %j', (tags, expected) => {
  const { place } = readPlace(site(tags));
  expect(place).toEqual({ ...place, ...expected });
});

test.each([
  ['w12', 'way/12'],
  ['a24', 'way/12'],
  ['a25', 'relation/12'],
])('reads osmium’s id %s as %s', (id, osmId) => {
  expect(readPlace(site({}, { id }))).toMatchObject({ osmId });
});

test('reads coordinates written as text, but no empty one as 0', () => {
  const at = (...coordinates) => readPlace(site({}, { geometry: { coordinates } })).place;
  expect(at('10.5', '45')).toMatchObject({ lat: 45, lon: 10.5 });
  expect(at('', '45')).toBeUndefined();
});

test('places an outline by its middle, across 180° too', () => {
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [179, 1],
        [-177, 1],
        [-177, 3],
        [179, 1],
      ],
    ],
  };
  expect(readPlace(site({}, { geometry })).place).toMatchObject({ lat: 2, lon: -179 });
});

test('says what it skipped and why', async () => {
  const { added, skipped } = await importing(
    collection(
      site({ access: 'private' }, { id: 'way/1' }),
      site({ backcountry: 'yes' }, { id: 'way/2' }),
      site({ group_only: 'yes' }, { id: 'way/3' }),
      site({}, { id: 'way/4', geometry: { coordinates: [1191000, 5716000] } }),
      site({}, { id: 7 }),
      null,
      site({}, { id: 'way/5', geometry: { coordinates: [1, 1] } }),
      site({}, { id: 'w5' }),
    ),
  );
  expect(added).toBe(1);
  expect([...skipped].map(([reason, { first }]) => `${first} ${reason}`)).toEqual([
    '1 private or members only',
    '2 backcountry',
    '3 for groups only',
    '4 no position as [longitude, latitude] in degrees',
    '5 no OpenStreetMap id such as way/123',
    '6 not a feature with properties',
    '8 same id as an earlier feature',
  ]);
});

test('a second import updates in place, and keeps reviews, edits and decisions', async () => {
  const [user, moderator] = [await server.signIn(), await signInModerator(server)];
  const listed = async () =>
    (await read(user, '/pitches', { lat: 45.6, lon: 10.7, radius: 1 })).items;
  const clustered = async () =>
    (await read(user, '/pitches/clusters', around({ lat: 45.6, lon: 10.7 }, 3))).total;
  const first = collection(site({ name: 'Old Name', toilets: 'yes' }));
  await importing(first);
  for (const variant of [gzipSync(first), `\ufeff${first.replaceAll('\n', '\r\n')}\r\n`])
    expect(await importing(variant)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });

  const [pitch] = await listed();
  await review(user, pitch, { stars: 4 });
  await user.api.patch(`/pitches/${pitch.id}/facts`).send({ dogs: true }).expect(200);
  await moderator.api.patch(`/pitches/${pitch.id}`).send({ type: 'aire' }).expect(200);
  const second = collection(site({ name: 'New Name', dog: 'no', shower: 'yes' }));
  const kept = {
    id: pitch.id,
    source: 'osm',
    name: 'New Name',
    type: 'aire',
    reviewCount: 1,
    facts: { dogs: true, showers: true, toilets: null },
  };
  expect(await importing(second)).toMatchObject({ updated: 1 });
  expect(await listed()).toMatchObject([kept]);

  expect(await importing(collection(site({ access: 'private' })))).toMatchObject({ delisted: 1 });
  expect([await listed(), await clustered()]).toEqual([[], 0]);
  await importing(second);
  expect([await listed(), await clustered()]).toMatchObject([[kept], 1]);

  await decide(moderator, 'hide', 'pitch', pitch);
  await importing(first);
  expect([await listed(), await clustered()]).toEqual([[], 0]);
});

test.each([
  ['an empty file', '', 'has no features'],
  ['OSM XML', '<?xml version="1.0"?><osm/>', 'GeoJSON'],
  [
    'half a file',
    collection(site(), site()).slice(0, -30),
    'after feature 1: It ends in the middle',
  ],
  ['half an archive', gzipSync(collection(site())).subarray(0, 60), 'unexpected end of file'],
  ['Latin-1', Buffer.from(collection(site({ name: 'Müritz' })), 'latin1'), 'UTF-8'],
  ['deep nesting', `{"features":${'['.repeat(100_000)}`, 'nested'],
])('refuses %s and names the cause', (_, content, cause) =>
  expect(importing(content)).rejects.toThrow(cause),
);

test('a feature with a bad value anywhere is listed or skipped, and stops no other', async () => {
  const tags = { name: 'Field', description: 'Flat', website: 'a.de', maxlength: '8', charge: '9' };
  const tooDeep = /^\[{32}/;
  const features = placesIn(site(tags))
    .flatMap(({ fill }) =>
      [...neverValid, ...extreme].filter((bad) => !tooDeep.test(bad)).map(fill),
    )
    .map((feature, nth) => feature.replace('"node/1"', `"node/${1e6 + nth}"`));
  const { read, added, skipped } = await importing(`{"features":[${features.join()}]}`);
  const skips = [...skipped.values()].reduce((sum, { count }) => sum + count, 0);
  expect([read, added + skips]).toEqual([features.length, features.length]);
  expect(Math.min(added, skips)).toBeGreaterThan(100);
});
