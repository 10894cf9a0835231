import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readGpx } from './gpx';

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
