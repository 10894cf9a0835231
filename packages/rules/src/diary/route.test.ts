import { routePartSchema, syncLimits } from '@caravan/schema';
import fc from 'fast-check';
import {
  beginsAlike,
  isOnEarth,
  packRoute,
  pickedPoints,
  routeLengthKm,
  thinRoute,
  toRoutePoint,
  unpackPoints,
} from './route';

const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
const point = fc.record(
  {
    lat: degrees(90),
    lon: degrees(180),
    seconds: fc.option(fc.nat()),
    afterBreak: fc.constant(true),
  },
  { requiredKeys: ['lat', 'lon', 'seconds'] },
);

test('packed points come back unchanged', () =>
  fc.assert(
    fc.property(fc.array(point), (points) => {
      expect(packRoute(points).flatMap(unpackPoints)).toEqual(points);
    }),
  ));

test('even 50,000 points that leap across the world fit their records', () => {
  const leaps = Array.from({ length: 50_000 }, (_, step) =>
    step % 2 ? { lat: 90, lon: 180, seconds: 253e9 } : { lat: -90, lon: -180, seconds: 0 },
  );
  const parts = packRoute(leaps);
  for (const part of parts) {
    routePartSchema.omit({ entryId: true }).parse(part);
    expect(JSON.stringify(part).length).toBeLessThan(syncLimits.bytesPerRecord / 2);
  }
  expect(parts.flatMap(unpackPoints)).toEqual(leaps);
});

test('any part that the schema lets in unpacks to points that can be exported', () => {
  const steps = fc.stringMatching(/^[-\d,]{0,60}$/);
  fc.assert(
    fc.property(fc.record({ lat: steps, lon: steps, time: steps }), (part) => {
      expect(unpackPoints(part).map(toRoutePoint).every(isOnEarth)).toBe(true);
    }),
  );
});

test('thinning keeps both ends and its limit', () =>
  fc.assert(
    fc.property(
      fc.array(fc.nat(), { size: 'medium' }),
      fc.integer({ min: 2, max: 30 }),
      (route, most) => {
        const thin = thinRoute(route, most);
        expect(thin.length).toBeLessThanOrEqual(most);
        expect([thin[0], thin.at(-1)]).toEqual([route[0], route.at(-1)]);
        if (route.length <= most) expect(thin).toEqual(route);
      },
    ),
  ));

const along = (count, isBreak) =>
  Array.from({ length: count }, (_, step) => ({
    lat: 40 + step / 1000,
    lon: 9,
    seconds: null,
    ...(isBreak(step) && { afterBreak: true }),
  }));

test('a break survives the end of a part, and thinning', () => {
  const route = along(5002, (step) => step === 4999);
  expect(
    packRoute(route)
      .flatMap(unpackPoints)
      .findIndex(({ afterBreak }) => afterBreak),
  ).toBe(4999);
  expect(thinRoute(route, 3).map(({ afterBreak }) => afterBreak)).toEqual([
    undefined,
    undefined,
    true,
  ]);
});

test('a picked position adds no leg to a track', () => {
  const track = along(10, () => false);
  const picked = [
    { lat: 40, lon: 9, t: null },
    { lat: 41, lon: 9, t: null },
  ];
  expect(routeLengthKm([...track, ...pickedPoints(picked, true)])).toBe(routeLengthKm(track));
  expect(routeLengthKm(pickedPoints(picked, false))).toBeCloseTo(111.2, 1);
});

test('an import is known again, also if it was stored without its breaks', () => {
  const [stored] = packRoute(along(30, () => false));
  expect(beginsAlike(stored, packRoute(along(30, (step) => step % 7 === 0))[0])).toBe(true);
  expect(beginsAlike(stored, packRoute(along(30, () => false).slice(1))[0])).toBe(false);
});
