import fc from 'fast-check';
import { boundsAround, boundsCentre, boundsContain, boundsOf, longitudeSpan } from './bounds';
import { groupCrowded } from './crowding';
import { destinationOf, distanceKm } from './distance';
import { boundsInView, cameraShowing, roundLengthWithin } from './projection';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const positions = (limit) => fc.record({ lat: between(-limit, limit), lon: between(-180, 180) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 180 });
const size = { width: 390, height: 500 };

test.each([
  ['Berlin to Paris', { lat: 52.52, lon: 13.405 }, { lat: 48.8566, lon: 2.3522 }, 877.5],
  ['across 180°', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
  ['to the antipode', { lat: 10, lon: 20 }, { lat: -10, lon: -160 }, 20015.1],
])('measures %s', (_, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 1);
});

test('a destination lies at the distance travelled, inside the box around that circle', () => {
  holds(positions(90), between(0, 360), between(0, 9000), (from, bearing, km) => {
    const to = destinationOf(from, bearing, km);
    expect(distanceKm(from, to)).toBeCloseTo(km, 5);
    expect(boundsContain(boundsAround(from, km + 0.001), to)).toBe(true);
  });
});

test('a box around Fiji takes the short way across 180°', () => {
  const bounds = boundsOf([
    { lat: -17, lon: 178 },
    { lat: -16, lon: -179 },
  ]);
  expect(longitudeSpan(bounds)).toBe(3);
  expect(boundsCentre(bounds)).toEqual({ lat: -16.5, lon: 179.5 });
  expect(boundsContain(bounds, { lat: -16.5, lon: 0 })).toBe(false);
  expect(boundsOf([])).toBeNull();
});

test('a camera fitted to positions shows them all', () => {
  holds(fc.array(positions(80), { minLength: 1 }), (all) => {
    const camera = cameraShowing(boundsOf(all), size, 15);
    const inView = boundsInView(camera, { width: size.width + 1, height: size.height + 1 });
    expect(all.filter((position) => !boundsContain(inView, position))).toEqual([]);
  });
});

test('markers that would overlap share one, also across 180°, and part as the map zooms in', () => {
  const [west, east, far] = [179.99, -179.99, 170].map((lon) => ({ lat: -17, lon }));
  const marker = { width: 48, height: 48 };
  expect(groupCrowded([west, far, east], 8, marker)).toEqual([[west, east], [far]]);
  expect(groupCrowded([west, far, east], 13, marker)).toEqual([[west], [far], [east]]);
});

test.each([
  [0.34, 0.2],
  [1, 1],
  [9.9, 5],
  [1999, 1000],
])('a scale bar with room for %d shows %d', (room, length) => {
  expect(roundLengthWithin(room)).toBeCloseTo(length);
});
