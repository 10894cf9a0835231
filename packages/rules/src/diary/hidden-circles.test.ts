import fc from 'fast-check';
import { destinationOf, distanceKm } from '../geo';
import { circlesFor, endsOf } from './hidden-circles';
import { publicEntries } from './public-trip';

const upTo = (most, least = 0) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => least + (n / 1e6) * (most - least));
const place = fc.record({ lat: upTo(90, -90), lon: upTo(180, -180) });
const hops = (km) => fc.array(fc.tuple(upTo(360), upTo(km)), { minLength: 1, maxLength: 40 });
const chance = fc.infiniteStream(upTo(1)).map((stream) => () => stream.next().value);
const around = (home, steps) =>
  steps.map((step) => ({ ...destinationOf(home, ...step), seconds: null }));

test('no point or pitch within 500 m of an end is public, and all beyond 1.5 km are', () =>
  fc.assert(
    fc.property(place, hops(3), hops(1), chance, (home, steps, keptSteps, random) => {
      const route = around(home, steps);
      const { centres } = circlesFor(endsOf(route), around(home, keptSteps), random);
      const stops = route.map((point) => ({
        text: 'x',
        photoKeys: [],
        pitch: point,
        route: [point],
      }));
      publicEntries(stops, centres).entries.forEach((shown, index) => {
        const km = Math.min(
          ...[route[0], route.at(-1)].map((end) => distanceKm(end, route[index])),
        );
        if (km <= 0.5) expect(shown).toMatchObject({ pitch: null, route: [] });
        if (km > 1.5) expect([shown.pitch?.lat, shown.route.length]).toEqual([route[index].lat, 1]);
      });
    }),
    { numRuns: 300 },
  ));

test('every start within 100 m of the first uses its circle', () =>
  fc.assert(
    fc.property(place, hops(0.099), chance, (home, steps, random) => {
      const { centres } = circlesFor([home], [], random);
      expect(circlesFor(around(home, steps), centres, random)).toEqual({ centres, added: [] });
    }),
  ));

test('the centre lies off the home, by as much as chance says', () => {
  const home = { lat: 48, lon: 11 };
  const [centre] = circlesFor([home], [], () => 0.25).centres;
  expect(distanceKm(home, centre)).toBeCloseTo(0.2);
});

test('tracks out of order also hide where the journey began and ended in time', () => {
  const route = [5, 9, 1, 4].map((seconds) => ({ lat: seconds, lon: 0, seconds }));
  expect(endsOf(route).map(({ lat }) => lat)).toEqual([5, 4, 1, 9]);
});
