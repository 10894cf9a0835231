// The server's index against the rules that the phone applies offline, which scan every pitch.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { boundsAround, markersFor, searchPitches } from '@caravan/rules';
import { facilities, pitchTypes, unknownFacts } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { rowsOf } from '../src/core/database/database';
import { PitchImportService } from '../src/modules/pitches/application/pitch-import.service';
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

beforeAll(async () => {
  const yesOrNo = fc.constantFrom('yes', 'no', undefined);
  const tags = fc.record({
    tourism: fc.constantFrom('camp_site', 'caravan_site'),
    name: fc.constantFrom('Camping am See', 'Camping Bélâbre', 'Seestraße', 'Aire du Lac', 'Å'),
    maxlength: fc.constantFrom('7.5', '12', undefined),
    ...{ fee: yesOrNo, caravans: yesOrNo, power_supply: yesOrNo, dog: yesOrNo, shower: yesOrNo },
  });
  // Sixty stand on one spot, so that ties cross the end of a page. Another has more than a block holds.
  const onEdges = [180, -180].flatMap((lon) => [-17, 90].map((lat) => ({ lat, lon })));
  const positions = [
    ...sample(anyPosition, 3200),
    ...Array(60).fill(centres[0]),
    ...Array(1100).fill(centres[1]),
    ...onEdges,
  ];
  const features = sample(tags, positions.length).map((properties, index) => ({
    id: `node/${index}`,
    geometry: { coordinates: [positions[index].lon, positions[index].lat] },
    properties,
  }));
  const file = join(server.config.DATA_DIR, 'sites.geojson');
  writeFileSync(file, JSON.stringify({ features }));
  await server.app.get(PitchImportService).import(file);
  reader = await signInModerator(server);
  // The index is built now, and must follow all that happens below.
  await read(reader, '/pitches');
  await server.orm.execute(sql`delete from pitches where serial % 50 = 7 and serial < 3000`);
  await server.orm.execute(
    sql`update pitches set (lat, lon) = (lat / 2, -lon) where serial % 20 = 3 and serial < 3000`,
  );
  await server.orm.execute(
    sql`update pitches set histogram = array[serial % 2, 0, serial % 3, serial % 5, serial % 7] where serial % 4 > 0`,
  );
  const stored = () =>
    rowsOf(
      server.orm,
      sql`select id, name, lat, lon, type, facts, hidden,
    avg_rating as "avgRating", review_count as "reviewCount" from pitches order by serial`,
    );
  for (const pitch of (await stored()).slice(0, 20)) await decide(reader, 'hide', 'pitch', pitch);
  all = (await stored()).map((pitch) => ({ ...pitch, facts: { ...unknownFacts, ...pitch.facts } }));
});

const anyFilters = fc.oneof(
  fc.record({ type: fc.subarray([...pitchTypes]) }),
  fc.record({
    q: maybe(
      fc.constantFrom('SEE', 'belabre camping', 'strasse', 'å', 'nowhere', '%', 'e c', 'du'),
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
    { numRuns: 150 },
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
    { numRuns: 150 },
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
])('refuses ?%s', (query) => reader.api.get(`/pitches?${query}`).expect(422));
