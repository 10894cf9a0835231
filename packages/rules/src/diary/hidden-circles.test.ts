import fc from 'fast-check';
import { destinationOf, distanceKm } from '../geo';
import { circlesFor, endsOfTrip } from './hidden-circles';
import { afterRemovals, publicEntries, titleLeft } from './public-trip';

const upTo = (most, least = 0) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => least + (n / 1e6) * (most - least));
const place = fc.record({ lat: upTo(90, -90), lon: upTo(180, -180) });
const hops = (km) => fc.array(fc.tuple(upTo(360), upTo(km)), { minLength: 1, maxLength: 40 });
const chance = fc.infiniteStream(upTo(1)).map((stream) => () => stream.next().value);
const around = (home, steps) =>
  steps.map((step) => ({ ...destinationOf(home, ...step), seconds: null }));
const endsOf = (track) => endsOfTrip([{ date: '', pitch: null, track, picked: [] }]);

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
  expect(new Set(endsOf(route).map(({ lat }) => lat))).toEqual(new Set([5, 4, 1, 9]));
});

const kinds = ['own pitch', 'pitch', 'timed pick', 'untimed pick', 'timed track', 'untimed track'];
const entryKinds = fc.shuffledSubarray(kinds, { minLength: 1 });
const dayKinds = fc.array(entryKinds, { minLength: 1, maxLength: 3 });

/** The journey in its true order, 5 km from place to place, and the diary that tells of it. */
function travel(home, days, isReversed) {
  const journey = [];
  const reach = (isTimed) => {
    const place = destinationOf(home, 90, 5 * journey.length);
    return journey[journey.push({ ...place, seconds: isTimed ? journey.length : null }) - 1];
  };
  const entries = days.flatMap((day, date) => {
    const written = day.map((told) => {
      const entry = { date: String(date), pitch: null, track: [], picked: [] };
      for (const kind of told) {
        const isTimed = kind.startsWith('timed');
        if (kind.endsWith('pitch')) entry.pitch ??= { ...reach(), isOwn: kind === 'own pitch' };
        else if (kind.endsWith('pick'))
          entry.picked[isReversed ? 'unshift' : 'push'](reach(isTimed));
        else if (entry.track.length === 0) entry.track = [1, 2, 3].map(() => reach(isTimed));
      }
      return entry;
    });
    return isReversed ? written.reverse() : written;
  });
  return { journey, entries };
}

test('start and end are hidden in every mix and order of pitches, picked points and tracks', () =>
  fc.assert(
    fc.property(
      fc.array(dayKinds, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      chance,
      (days, isReversed, random) => {
        const { journey, entries } = travel({ lat: 48, lon: 11 }, days, isReversed);
        const unplaced = { date: '', pitch: null, track: [], picked: [] };
        const { centres } = circlesFor(endsOfTrip([unplaced, ...entries]), [], random);
        const whole = entries.map((entry) => ({
          ...entry,
          text: '',
          photoKeys: [],
          route: [...entry.track, ...entry.picked],
        }));
        const shown = publicEntries(whole, centres).entries.flatMap(({ pitch, route }) => [
          ...route,
          ...(pitch ? [pitch] : []),
        ]);
        const nearest = (place) => Math.min(...shown.map((point) => distanceKm(point, place)));
        expect(Math.min(nearest(journey[0]), nearest(journey.at(-1)))).toBeGreaterThan(0.5);
        for (const { track } of entries) if (track[1]) expect(nearest(track[1])).toBe(0);
      },
    ),
    { numRuns: 1000 },
  ));

test.each([
  ['We left. The key is under the mat. Rain!', 'We left. Rain!', 'We left. Rain!'],
  [
    'We left.\n\nAnn was ill. Rain',
    'New. We left.\nWe were tired. Rain all day',
    'We left.\n\nRain',
  ],
  ['Met Ann Smith at 3.30 today.', 'Met Ann at 3.30 today.', ''],
  ['Ann', 'Annual leave', ''],
  ['One.  Two.\n\nThree', 'One.  Two.\n\nThree', 'One.  Two.\n\nThree'],
])('of the public %j, changed to %j, %j stays public', (shown, now, left) => {
  const entry = (text) => ({ text, photoKeys: [], pitch: null, pitchId: null });
  expect(afterRemovals(entry(shown), entry(now)).text).toBe(left);
});

test('a public title loses the words that its trip loses, and gains none', () => {
  expect(titleLeft('Rome with Ann', 'Rome again')).toBe('Rome');
  expect(titleLeft('Rome', 'Italy')).toBe('…');
});
