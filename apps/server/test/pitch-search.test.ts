// The server's SQL against the rules that the phone applies offline, which scan every pitch.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { boundsAround, markersFor, searchPitches } from '@caravan/rules';
import { facilities, pitchTypes, unknownFacts } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { rowsOf } from '../src/core/database/database';
import { PitchImportService } from '../src/modules/pitches/application/pitch-import.service';
import { listColumns } from '../src/modules/pitches/infrastructure/list-columns';
import { addPitch, around, decide, idsOf, read, readAll, signInModerator } from './community';
import { useTestServer } from './harness';

const server = useTestServer();
let reader, all;

// A lake, the date line and the pole.
const centres = [
  { lat: 45.6, lon: 10.7 },
  { lat: -17, lon: 179.9 },
  { lat: 89.5, lon: 0 },
];
const thousandths = (reach) =>
  fc.integer({ min: -reach * 1000, max: reach * 1000 }).map((n) => n / 1000);
const anyPosition = fc
  .tuple(fc.constantFrom(...centres, centres[0], centres[0]), thousandths(0.5), thousandths(1))
  .map(([{ lat, lon }, north, east]) => ({
    lat: lat + north + 1e-7,
    lon: ((lon + east * (lat > 89 ? 180 : 1) + 540) % 360) - 180 + 1e-7,
  }));
const anywhere = fc.record({ lat: thousandths(90), lon: thousandths(180) });
const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { numRuns, unbiased: true });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const edgeNumber = (most) =>
  fc.oneof(
    fc.constantFrom(0, most, -most, Number.MIN_VALUE, -1e-160, most * (1 - Number.EPSILON)),
    fc.double({ min: -most, max: most, noNaN: true }),
  );

beforeAll(async () => {
  const yesOrNo = fc.constantFrom('yes', 'no', undefined);
  const tags = fc.record({
    tourism: fc.constantFrom('camp_site', 'caravan_site'),
    name: fc.constantFrom('Camping am See', 'Camping Bélâbre', 'Seestraße', 'Aire St-Luc', 'Å'),
    'name:en': maybe(fc.constant('Seagull')),
    maxlength: fc.constantFrom('7.5', '12', '11.96', undefined),
    stars: maybe(fc.constantFrom('2', '4')),
    charge: maybe(fc.constantFrom('12 EUR', '30 EUR', 'CHF 14', '0 CHF', 'ask')),
    opening_hours: maybe(fc.constantFrom('Apr-Oct', 'Dec 15-Mar', 'Dec 20-Jan 10,Jul-Aug', '24/7')),
    ...{ fee: yesOrNo, caravans: yesOrNo, power_supply: yesOrNo, dog: yesOrNo, shower: yesOrNo },
  });
  // Sixty stand on one spot, so that ties cross the end of a page.
  const onEdges = [180, -180].flatMap((lon) => [-17, 90].map((lat) => ({ lat, lon })));
  const positions = [
    ...sample(anyPosition, 3200),
    ...Array(60).fill(centres[0]),
    ...Array(210).fill(centres[1]),
    ...onEdges,
  ];
  const features = sample(tags, positions.length).map((properties, index) => ({
    id: `node/${index}`,
    geometry: { coordinates: [positions[index].lon, positions[index].lat] },
    // Sites of one name on one spot would be listed once.
    properties: { ...properties, name: `${properties.name} ${index}` },
  }));
  const file = join(server.config.DATA_DIR, 'sites.geojson');
  writeFileSync(file, JSON.stringify({ features }));
  await server.app.get(PitchImportService).import(file);
  reader = await signInModerator(server);
  await server.orm.execute(sql`delete from pitches where serial % 50 = 7 and serial < 3000`);
  await server.orm.execute(
    sql`update pitches set (lat, lon) = (lat / 2, -lon) where serial % 20 = 3 and serial < 3000`,
  );
  await server.orm.execute(
    sql`update pitches set histogram = array[serial % 2, 0, serial % 3, serial % 5, serial % 7] where serial % 4 > 0`,
  );
  await server.orm.execute(sql`update pitches set confirmed_length_m = 12.4,
    paid_price = '{"amount": 20, "currency": "EUR"}' where serial % 9 = 0`);
  const stored = () =>
    rowsOf(
      server.orm,
      sql`select ${listColumns(reader.user.id)}, hidden from pitches order by serial`,
    );
  for (const pitch of (await stored()).slice(0, 20)) await decide(reader, 'hide', 'pitch', pitch);
  all = (await stored()).map((pitch) => ({ ...pitch, facts: { ...unknownFacts, ...pitch.facts } }));
});

const anyFilters = fc.oneof(
  fc.record({ type: fc.subarray([...pitchTypes]) }),
  fc.record({
    q: maybe(
      fc.constantFrom(
        'SEE',
        'belabre camping',
        'strasse',
        'å',
        'nowhere',
        '%',
        'e c',
        'saint luc',
        'amsee',
        'campingamsee',
        'seagul',
        'camping belarbe',
        'saegull',
        'verona',
      ),
    ),
    type: maybe(fc.subarray([...pitchTypes])),
    minRating: maybe(fc.constantFrom(1, 3, 3.7, 4, 4.5, 5)),
    facilities: maybe(
      fc.subarray(
        facilities.filter((name) => /power|dogs|showers/.test(name)),
        { maxLength: 2 },
      ),
    ),
    outfitM: maybe(fc.constantFrom(1, 7.5, 7.6, 12, 12.1, 40)),
  }),
  fc
    .record({
      minStars: maybe(fc.constantFrom(2, 3)),
      maxPrice: maybe(fc.constantFrom(0, 14, 20)),
      currency: maybe(fc.constant('CHF')),
      stay: maybe(
        fc.constantFrom(
          { openOn: '2027-10-31' },
          { openOn: '2027-07-15', openUntil: '2027-09-01' },
          { openOn: '2027-12-28', openUntil: '2028-01-03' },
          { openOn: '2027-07-15', openUntil: '2028-07-20' },
        ),
      ),
    })
    .map(({ stay, ...filters }) => ({ ...filters, ...stay })),
  fc.record({
    via: fc.array(fc.oneof(anyPosition, fc.constant(centres[0])), { minLength: 2, maxLength: 4 }),
    within: fc.constantFrom(1, 5, undefined),
    type: maybe(fc.constant(['aire'])),
  }),
);
const anyView = fc
  .tuple(anyPosition, fc.constantFrom(1.01, 10.1, 60.1, 900, 9000))
  .map(([position, km]) => boundsAround(position, km));

test('every search equals a scan of all pitches, page after page', () =>
  fc.assert(
    fc.asyncProperty(
      anyFilters,
      maybe(
        fc.tuple(
          fc.oneof(anyPosition, anyPosition, anywhere),
          fc.constantFrom(5, 30, 500, 15_000, undefined),
        ),
      ),
      maybe(anyView),
      fc.constantFrom('distance', 'rating', undefined),
      async (filters, [position, radius] = [], view, sort) => {
        const search = { ...filters, ...position, radius, ...view, sort };
        const first = await read(reader, '/pitches', search);
        const second =
          first.nextCursor &&
          (await read(reader, '/pitches', { ...search, cursor: first.nextCursor }));
        const found = [...first.items, ...(second?.items ?? [])];
        expect(idsOf(found)).toEqual(idsOf(searchPitches(all, search).slice(0, 100)));
      },
    ),
    { numRuns: 80 },
  ));

test('pitches on one spot are each listed once', async () => {
  const search = { ...centres[0], radius: 0.001 };
  const found = await readAll(reader, '/pitches', search);
  expect(found.length).toBeGreaterThanOrEqual(60);
  expect(idsOf(found).toSorted()).toEqual(idsOf(searchPitches(all, search)).toSorted());
});

test('every set of markers equals a count of all pitches', () =>
  fc.assert(
    fc.asyncProperty(anyFilters, anyView, async (filters, view) => {
      const markers = await read(reader, '/pitches/clusters', { ...filters, ...view });
      const counted = markersFor(all, { ...filters, ...view });
      const byId = (items) => items.toSorted((a, b) => a.id.localeCompare(b.id));
      expect({
        ...markers,
        clusters: byId(markers.clusters),
        pitches: byId(markers.pitches),
      }).toEqual({
        ...counted,
        clusters: byId(counted.clusters).map((cluster) => ({
          ...cluster,
          lat: expect.closeTo(cluster.lat, 8),
          lon: expect.closeTo(cluster.lon, 8),
        })),
        pitches: byId(counted.pitches),
      });
    }),
    { numRuns: 80 },
  ));

test('the whole world counts each listed pitch once, from either side', async () => {
  const total = all.filter(({ hidden }) => !hidden).length;
  for (const [west, east] of [
    [-180, 180],
    [10.7003, 10.7002],
  ])
    expect(
      await read(reader, '/pitches/clusters', { west, east, south: -90, north: 90 }),
    ).toMatchObject({ total });
});

test.each([
  [170, 180],
  [-180, -170],
  [180, -180],
])(
  'a view from %d° to %d° holds the pitches on both names of the date line',
  async (west, east) => {
    const view = { west, east, south: -17, north: -17 };
    expect(await read(reader, '/pitches/clusters', view)).toMatchObject({
      total: markersFor(all, view).total,
    });
    expect(markersFor(all, view).total).toBeGreaterThanOrEqual(2);
  },
);

test('an area comes in pages, and one too large is refused', async () => {
  const view = around(centres[0], 0.4);
  const kept = await readAll(reader, '/pitches/area', view);
  expect(kept.length).toBeGreaterThan(100);
  expect(kept.map(({ pitch }) => pitch.id)).toEqual(idsOf(searchPitches(all, view)).toSorted());
  const { body } = await reader.api
    .get('/pitches/area?west=-180&east=180&south=-90&north=90')
    .expect(422);
  expect(body.message).toContain('Zoom in');
});

test.each([
  ['vendoeuvres', 'Vendœuvres'],
  ['tromso', 'Tromsø'],
  ['leba', 'Łeba'],
  ['σαρτη', 'Κάμπινγκ Σάρτη'],
  ['𠮷野山', '𠮷野山キャンプ場'],
  ['GROSSE  wiese', 'Große Wiese'],
  ['gruenbach', 'Grünbach'],
  ['mühlental', 'Muehlental'],
  ['st jacut', 'Saint-Jacut'],
  ['wolfsschulcht', 'Wolfsschlucht'],
])('%s finds %s', async (q, name) => {
  await addPitch(reader, { name });
  expect((await read(reader, '/pitches', { q })).items).toMatchObject([{ name, distanceKm: null }]);
});

test.each([
  'lat=&lon=',
  'lat=1',
  'radius=5',
  'lat=1&lon=1&radius=-1',
  'lat=NaN&lon=1',
  'type=hotel',
  'west=1',
  'q=%00',
  'cursor=W10',
  'via=1,2',
  'via=1,2;3',
  'via=1,2;3,4,5',
  'openUntil=2027-01-01',
  'openOn=2027-02-01&openUntil=2027-01-01',
])('refuses ?%s', (query) => reader.api.get(`/pitches?${query}`).expect(422));

test('a pitch at any coordinates is stored rounded, and found', () =>
  fc.assert(
    fc.asyncProperty(edgeNumber(90), edgeNumber(180), async (lat, lon) => {
      const pitch = await addPitch(reader, { lat, lon });
      expect([pitch.lat, pitch.lon]).toEqual([expect.closeTo(lat, 6), expect.closeTo(lon, 6)]);
      expect(Number(pitch.lat.toFixed(7))).toBe(pitch.lat);
      expect(idsOf(await readAll(reader, '/pitches', { lat, lon, radius: 0.001 }))).toContain(
        pitch.id,
      );
      await reader.api.delete(`/pitches/${pitch.id}`).expect(204);
    }),
    { numRuns: 15, examples: [[5e-324, 1e-160]] },
  ));

test('no mix of extreme numbers in a search is a fault', () => {
  const size = (most) => edgeNumber(most).map((number) => Math.abs(number) || Number.MIN_VALUE);
  const position = fc.record({ lat: edgeNumber(90), lon: edgeNumber(180) });
  const view = fc.tuple(position, position).map(([a, b]) => ({
    ...{ west: a.lon, east: b.lon, south: Math.min(a.lat, b.lat), north: Math.max(a.lat, b.lat) },
  }));
  const filters = fc.record({
    via: maybe(fc.array(position, { minLength: 2, maxLength: 3 })),
    within: size(200),
    maxPrice: maybe(size(1e6)),
  });
  return fc.assert(
    fc.asyncProperty(
      position,
      maybe(size(20_100)),
      view,
      filters,
      async (at, radius, edges, rest) => {
        await read(reader, '/pitches', { ...at, radius, ...rest });
        await read(reader, '/pitches', { ...at, radius, ...edges, sort: 'rating' });
        await read(reader, '/pitches/clusters', { ...edges, ...rest });
      },
    ),
    { numRuns: 30 },
  );
});
