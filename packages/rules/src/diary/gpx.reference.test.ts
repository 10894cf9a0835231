import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readGpx } from './gpx';
import { routeLengthKm } from './route';

test.each([
  ['etrex20x-car-drive', 104, 104],
  ['gpsbabel-multitrack', 296, 296],
  ['mapsource-multitrack', 117, 117],
  ['gpxpy-route-only', 120, 0],
  ['garmin-connect-activity', 988, 988],
])('%s has %d points, %d of them timed', async (name, count, timed) => {
  const file = join(process.env.REFERENCE_DIR, 'gpx', `${name}.gpx`);
  const { points } = await readGpx(readFileSync(file, 'utf8'));
  expect(points).toHaveLength(count);
  expect(points.filter(({ seconds }) => seconds !== null)).toHaveLength(timed);
});

test.each([
  ['inputs/two-tracks-ferry', 4, 20],
  ['inputs/garmin-route-shape', 4, 52],
  ['inputs/first-point-without-fix', 3, 2.2],
  ['inputs/cut-off', 3, 2.2],
  ['gpx/mapsource-multitrack', 117, 1.7],
  ['gpx/gpsbabel-multitrack', 296, 4.6],
])('%s has %d points over %d km', async (name, count, km) => {
  const { points } = await readGpx(
    readFileSync(join(process.env.REFERENCE_DIR, `${name}.gpx`), 'utf8'),
  );
  expect(points).toHaveLength(count);
  expect(routeLengthKm(points)).toBeCloseTo(km, 1);
});
