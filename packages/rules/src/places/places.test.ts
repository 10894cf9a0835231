import fc from 'fast-check';
import { boundsAround, boundsContain, distanceKm } from '..';
import { findPlaces, mainTownIn, nearestTown } from '.';
import { placeKey } from '../text/place-names';
import data from './places.json';
import { readTown, townLines } from './towns';

const stuttgart = { lat: 48.78, lon: 9.18 };
const first = (text, language = 'en') => findPlaces(text, { language, near: stuttgart })[0];

test.each([
  ['Lake Garda', 'en', 'Lake Garda', 'IT'],
  ['gardasee', 'de', 'Gardasee', 'IT'],
  ['lago di garda', 'en', 'Lake Garda', 'IT'],
  ['Bodensee', 'en', 'Lake Constance', 'DE'],
  ['comer see', 'de', 'Comer See', 'IT'],
  ['woerthersee', 'de', 'Wörthersee', 'AT'],
  ['Tuebingen', 'de', 'Tübingen', 'DE'],
  ['st malo', 'en', 'Saint-Malo', 'FR'],
  ['St. Niklaas', 'en', 'Sint-Niklaas', 'BE'],
  ['Ålborg', 'en', 'Aalborg', 'DK'],
  ['aarhus', 'en', 'Århus', 'DK'],
  ['  LAZISE ', 'en', 'Lazise', 'IT'],
  ['stuttg', 'en', 'Stuttgart', 'DE'],
  ['paris', 'en', 'Paris', 'FR'],
])('%s in %s finds %s, %s', (text, language, name, country) => {
  expect(first(text, language)).toMatchObject({ name, country });
});

test("a lake's area holds its shore, and not the next city", () => {
  const { bounds } = first('Lake Garda');
  expect(boundsContain(bounds, first('Lazise'))).toBe(true);
  expect(boundsContain(bounds, first('Riva del Garda'))).toBe(true);
  expect(boundsContain(bounds, first('Verona'))).toBe(false);
});

test('text that names nothing finds nothing', () => {
  for (const text of ['', 'a', '|,', 'qqxz']) expect(first(text)).toBeUndefined();
});

const towns = townLines.map(readTown);

test('the bundled keys were made by the rule that queries follow', () => {
  expect(towns.map(({ name }) => placeKey(name)).join('\n') === data.townKeys).toBe(true);
});

test('the nearest town is the one that a scan finds', () => {
  const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  fc.assert(
    fc.property(degrees(37, 70), degrees(-9, 30), (lat, lon) => {
      const here = { lat, lon };
      const leastKm = towns.reduce((km, town) => Math.min(km, distanceKm(here, town)), 500);
      const found = nearestTown(here);
      expect(found ? distanceKm(here, found) : 500).toBe(leastKm);
    }),
    { numRuns: 12 },
  );
  expect(nearestTown({ lat: -50, lon: -130 })).toBeUndefined();
});

test('an area is known by its largest town', () => {
  expect(mainTownIn(boundsAround({ lat: 48.7, lon: 9.1 }, 30)).name).toBe('Stuttgart');
});
