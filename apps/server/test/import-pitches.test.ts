import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { readPlace } from '../src/modules/pitches/application/osm-place';
import { PitchImportService } from '../src/modules/pitches/application/pitch-import.service';
import { readPrice } from '../src/modules/pitches/infrastructure/read-price';
import { readSeason } from '../src/modules/pitches/infrastructure/read-season';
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
  [{}, { name: expect.stringMatching(/^Camping · [A-Z]/), type: 'campsite', facts: {} }],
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
  [{ fee: 'no', charge: '12 EUR' }, { type: 'campsite' }],
  [{ fee: 'no', charge: '2 EUR/100l water' }, { type: 'free' }],
  [{ fee: 'CHF 14', motorcar: 'no' }, { facts: { price: 'CHF 14', caravansAllowed: false } }],
  ...['30 ft.', '30ft', '30 Feet', '30-foot', "30'", '30′', '29 ft 11 in'].map((maxlength) => [
    { maxlength },
    { facts: { maxLengthM: 9.1 } },
  ]),
  [
    {
      stars: '4S',
      capacity: '320',
      reservation: 'yes',
      swimming_pool: 'outdoor',
      wheelchair: 'yes',
    },
    { facts: { stars: 4, capacity: 320, reservation: 'possible', pool: true, wheelchair: true } },
  ],
  [
    {
      maxstay: '72 hours',
      'power_supply:maxcurrent': '6;10',
      'contact:phone': '+39 045 123;+39 1',
    },
    { facts: { maxStayNights: 3, amperes: 10, phone: '+39 045 123' } },
  ],
  [
    { stars: '1000', capacity: 'many', maxstay: 'no', wheelchair: 'limited', phone: 'ask' },
    { facts: {} },
  ],
  [
    {
      'addr:street': 'Via Lago',
      'addr:housenumber': '2',
      'addr:postcode': '37017',
      'addr:city': 'Lazise',
      'addr:country': 'it',
    },
    { town: 'Lazise', country: 'IT', facts: { address: 'Via Lago 2, 37017 Lazise' } },
  ],
  [
    { name: 'Γλάρος', 'name:en': 'Seagull', old_name: 'Gull;Γλάρος', 'name:signed': 'no' },
    { otherNames: ['Gull', 'Seagull'] },
  ],
])('reads the tags %j', (tags, expected) => {
  const { place } = readPlace(site(tags));
  expect(place).toEqual({ ...place, ...expected });
});

test.each([
  ['w12', 'way/12'],
  ['a24', 'way/12'],
  ['a25', 'relation/12'],
])('reads osmium’s id %s as %s', (id, key) => {
  expect(readPlace(site({}, { id }))).toMatchObject({ key });
});

test.each([{ scout: 'yes' }, { opening_hours: 'closed' }])('does not list %j', (tags) => {
  expect(readPlace(site(tags))).toHaveProperty('skipped');
});

test.each([
  ['Apr-Oct', '04-01 10-31'],
  ['Mar-Oct, 2021 Mar 25-Oct 10', '03-01 10-31'],
  ['2022 Jun 15-2022 Sep 30: open', '06-15 09-30'],
  ['Apr 15-Oct 15, 08:00-12:00, 14:00-22:00', '04-15 10-15'],
  ['24/7; Nov-Apr off', '05-01 10-31'],
  ['PH open, Jun 1-Sep 15', '06-01 09-15'],
  ['May-Sep, Oct-Apr Off', '05-01 09-30'],
  ['Apr-Sep: Mo-Su,PH 07:00-13:00,15:00-22:00', '04-01 09-30'],
  ['Nov-Mar off', '04-01 10-31'],
  ['Dec 20-Apr 10,Jun-Sep', '06-01 09-30, 12-20 04-10'],
  ['April to October', '04-01 10-31'],
  ['vom 1. März bis 15. Okt.', '03-01 10-15'],
  ['01.04. – 31.10.', '04-01 10-31'],
  ['1 May - 31 Sept', '05-01 09-30'],
  ['Ganzjährig', '01-01 12-31'],
  ['Easter-Oct', undefined],
  ['summer', undefined],
  ['maybe closed', undefined],
  ['Mo-Fr 08:00-12:00', undefined],
])('reads the season %s', (text, days) => {
  expect(
    readSeason(text)
      ?.map(({ from, to }) => `${from} ${to}`)
      .join(', '),
  ).toBe(days);
});

test.each([
  ['12 EUR', 12, 'EUR'],
  ['CHF 14', 14, 'CHF'],
  ['18,50 € pro Nacht', 18.5, 'EUR'],
  ['£20 a night', 20, 'GBP'],
  ['10-15 EUR/24 hours', 15, 'EUR'],
  ['5.500 HUF', 5500, 'HUF'],
  ['250 kr', 250, 'NOK'],
  ['8 EUR/person/day'],
  ['12 CHF + 11 CHF/person'],
  ['1 EUR/hour'],
  ['12'],
  ['$30'],
])('reads the price %s in Norway', (text, ...[amount, currency]) => {
  expect(readPrice(text, 'NO')).toEqual(currency ? { amount, currency } : null);
});

test('reads coordinates written as text, but no empty one as 0', () => {
  const placed = (...coordinates) => readPlace(site({}, { geometry: { coordinates } })).place;
  expect(placed('10.5', '45')).toMatchObject({ lat: 45, lon: 10.5 });
  expect(placed('10,5', '45')).toMatchObject({ lat: 45, lon: 10.5 });
  expect([placed('', '45'), placed(0, 0)]).toEqual([undefined, undefined]);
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

const at = (lon, lat = 60) => ({ geometry: { coordinates: [lon, lat] } });

test('a site that the file repeats is listed once, with all its reviews', async () => {
  const [one, other] = [await server.signIn(), await server.signIn()];
  const listed = async () => (await read(one, '/pitches', { lat: 60, lon: 20, radius: 5 })).items;
  const sites = (name) =>
    collection(
      site({ name: 'Camping Blau', toilets: 'yes' }, { id: 'way/21', ...at(20) }),
      site({ name }, { id: 'way/22', ...at(20.004) }),
      site({ name: 'Camping Blau' }, { id: 'way/23', ...at(20.02) }),
    );
  await importing(sites('Field 2'));
  const [kept, repeat, further] = await listed();
  await review(one, kept, { stars: 5 });
  await review(one, repeat, { stars: 1 });
  await review(other, kept, { stars: 4 });
  await review(await server.signIn(), repeat, { stars: 3, tip: 'Use the north gate' });

  expect(await importing(sites('camping-blau'))).toMatchObject({ merged: 1 });
  expect(await importing(sites('camping-blau'))).toMatchObject({ merged: 0, unchanged: 3 });
  expect(await listed()).toMatchObject([
    { id: kept.id, reviewCount: 3, avgRating: 4, topTip: 'Use the north gate' },
    { id: further.id },
  ]);
  expect(await read(one, `/pitches/${repeat.id}`)).toMatchObject({
    mergedInto: kept.id,
    myReview: { stars: 1 },
  });
});

const tags = { tourism: 'camp_site', name: 'Öd & Leer' };
const waypoint = (lon, inner) =>
  `<?xml version="1.0"?>\n<gpx><wpt lat="61" lon="${lon}">${inner}</wpt></gpx>\n`;
const featureLine = (lon) => `${JSON.stringify(site(tags, { id: `n${lon}`, ...at(lon, 61) }))}\n`;

test.each([
  [
    'Overpass JSON',
    31,
    JSON.stringify({ elements: [{ type: 'node', id: 31, lat: 61, lon: 31, tags }] }),
  ],
  [
    'Overpass centres',
    32,
    JSON.stringify({ elements: [{ type: 'way', id: 32, center: { lat: 61, lon: 32 }, tags }] }),
  ],
  ['QuickOSM', 33, collection({ properties: { ...tags, full_id: 'n33' }, ...at(33, 61) })],
  [
    'ids in two columns',
    39,
    collection({ properties: { ...tags, osm_type: 'way', osm_id: 39 }, ...at(39, 61) }),
  ],
  ['a GeoJSON sequence', 34, `\u001e${featureLine(44)}\u001e${featureLine(34)}`],
  ['a list of features', 38, `[${featureLine(38)}]`],
  ['GeoJSON lines', 35, featureLine(45) + featureLine(35)],
  ['GPX waypoints', 36, waypoint(36, '<name>Öd &amp; Leer</name>')],
  [
    'Overpass GPX',
    37,
    waypoint(
      37,
      '<desc>name=Öd &amp; Leer\ntourism=camp_site</desc><link href="http://osm.org/browse/node/37"/>',
    ),
  ],
])('imports %s, also with a BOM and CRLF', async (_, lon, content) => {
  await importing(content);
  const again = await importing(`\ufeff${content.replaceAll('\n', '\r\n')}`);
  expect(again.unchanged).toBe(again.read);
  const { items } = await read(await server.signIn(), '/pitches', { lat: 61, lon, radius: 1 });
  expect(items).toMatchObject([{ name: tags.name, source: lon === 36 ? 'community' : 'osm' }]);
});

test.each([
  [51, '<link href="https://a.de"><type>text/html</type></link><type>Aire</type>'],
  [52, '<url>https://a.de</url><sym>Wohnmobilstellplatz</sym>'],
])('keeps the elements of a waypoint apart (%#)', async (lon, inner) => {
  const phones = ['+49 30 123', '+49 30 456'].map((n) => `<x:PhoneNumber>${n}</x:PhoneNumber>`);
  await importing(
    waypoint(
      lon,
      `<desc>Flat <br/>field</desc>${inner}<extensions>${phones.join('')}</extensions>`,
    ),
  );
  const { items } = await read(await server.signIn(), '/pitches', { lat: 61, lon, radius: 1 });
  expect(items).toMatchObject([
    {
      type: 'aire',
      description: 'Flat field',
      facts: { website: 'https://a.de', phone: '+49 30 123' },
    },
  ]);
});

test('says how to get a position for the outlines of an Overpass query', async () => {
  const { skipped } = await importing(
    JSON.stringify({ elements: [{ type: 'way', id: 9, nodes: [1, 2], tags }] }),
  );
  expect([...skipped.keys()]).toEqual([expect.stringContaining('out center')]);
});

test.each([
  ['an empty file', '', 'has no features'],
  ['OSM XML', '<?xml version="1.0"?><osm/>', 'It is OSM XML'],
  ['a comment', `// Sites, 2027\n${collection(site())}`, 'It is not valid JSON: Unexpected "/".'],
  ['a trailing comma', '{"features":[{"id":1,}]}', 'It is not valid JSON'],
  [
    'a query that timed out',
    JSON.stringify({ elements: [{ type: 'node', id: 1 }], remark: 'runtime error: timed out' }),
    'after feature 1: It is incomplete',
  ],
  ['KML', '<kml/>', 'It is KML'],
  ['CSV', 'name;lat;lon\n', 'It is a CSV table'],
  ['PBF', '\0\0\0\r\n\tOSMHeader', 'It is an OSM PBF'],
  ['a GPX track', '<gpx><trk/></gpx>', 'GPX with waypoints'],
  ['half a GPX file', '<gpx><wpt lat="1" lon="1">', 'It ends in the middle'],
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
  const odd = { name: 'Field', description: 'Flat', website: 'a.de', maxlength: '8', charge: '9' };
  const tooDeep = /^\[{32}/;
  const features = placesIn(site(odd))
    .flatMap(({ fill }) =>
      [...neverValid, ...extreme].filter((bad) => !tooDeep.test(bad)).map(fill),
    )
    .map((feature, nth) => feature.replace('"node/1"', `"node/${1e6 + nth}"`));
  const { read, added, skipped } = await importing(`{"features":[${features.join()}]}`);
  const skips = [...skipped.values()].reduce((sum, { count }) => sum + count, 0);
  expect([read, added + skips]).toEqual([features.length, features.length]);
  expect(Math.min(added, skips)).toBeGreaterThan(100);
});
