import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import {
  atan2Deg,
  calmField,
  checkField,
  declinationDeg,
  dishAim,
  earthFieldMicrotesla,
  instantOfMinute,
  restingAt,
  smoothHeading,
  sunDay,
  sunPosition,
  turnBetween,
} from '.';

const rowsOf = (file) =>
  parse(readFileSync(join(process.env.REFERENCE_DIR, file)), { columns: true, cast: true });
const apart = (a, b) => Math.abs(turnBetween(a, b));
const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

function expectWorst(name, errors, count, limit) {
  const worst = Math.max(...errors);
  process.stdout.write(`${name}: worst ${worst.toPrecision(2)} of ${errors.length}\n`);
  expect(errors.length).toBeGreaterThanOrEqual(count);
  expect(worst).toBeLessThan(limit);
}

test('the sun is within 0.03° of the NREL algorithm', () => {
  const pairs = rowsOf('sun.csv').map((row) => [row, sunPosition(row, new Date(row.utc))]);
  expectWorst(
    'sun azimuth, °',
    pairs.map(([row, sun]) => apart(sun.azimuthDeg, row.azimuth_deg)),
    1000,
    0.03,
  );
  expectWorst(
    'sun elevation, °',
    pairs.map(([row, sun]) => apart(sun.elevationDeg, row.elevation_deg)),
    1000,
    0.03,
  );
});

test('sunrise, noon and sunset are within a minute, and polar days are told apart', () => {
  const kinds = { normal: 'normal', polar_day: 'midnightSun', polar_night: 'polarNight' };
  const seconds = rowsOf('sun-days.csv').flatMap((row) => {
    const day = { position: row, date: row.date, utcOffsetMinutes: row.lon * 4 };
    const { kind, noonMinute, sunriseMinute, sunsetMinute } = sunDay(day);
    expect([row.date, kind]).toEqual([row.date, kinds[row.day_type]]);
    const events = [[noonMinute, row.solar_noon_utc]];
    if (kind === 'normal')
      events.push([sunriseMinute, row.sunrise_utc], [sunsetMinute, row.sunset_utc]);
    return events.map(
      ([minute, utc]) => Math.abs(instantOfMinute(day, minute) - Date.parse(utc)) / 1000,
    );
  });
  expectWorst('day events, s', seconds, 200, 60);
});

test("declination is within 0.05° of NOAA's test values", () => {
  const errors = rowsOf('declination.csv').map((row) => {
    const year = Math.floor(row.decimal_year);
    const [start, end] = [Date.UTC(year, 0), Date.UTC(year + 1, 0)];
    const instant = new Date(start + (row.decimal_year - year) * (end - start));
    return apart(declinationDeg(row, instant, row.altitude_km), row.declination_deg);
  });
  expectWorst('declination, °', errors, 100, 0.05);
});

test('dish angles are within 0.05°, and skew within 0.5°', () => {
  const pairs = rowsOf('satellite.csv').map((row) => [row, dishAim(row, row.sat_lon)]);
  expectWorst(
    'dish azimuth, °',
    pairs.map(([row, aim]) => apart(aim.azimuthDeg, row.azimuth_deg)),
    500,
    0.05,
  );
  expectWorst(
    'dish elevation, °',
    pairs.map(([row, aim]) => apart(aim.elevationDeg, row.elevation_deg)),
    500,
    0.05,
  );
  expectWorst(
    'skew, °',
    pairs.map(([row, aim]) => apart(2 * aim.skewDeg, 2 * row.skew_deg) / 2),
    500,
    0.5,
  );
});

describe.each([
  ['clean', false],
  ['disturbed', true],
])('the %s recording', (name, prompts) => {
  const rows = rowsOf(`sensors/nexus5-handheld-${name}.csv`);
  const STEP_MS = 40;
  const DECLINATION_THEN_DEG = 1.5;
  const cross = ([a, b, c], [x, y, z]) => [b * z - c * y, c * x - a * z, a * y - b * x];

  // The bearing of the top edge from gravity and the field, as the compass library finds it on Android.
  function tiltCompensated(row) {
    const up = [row.ax_ms2, row.ay_ms2, row.az_ms2];
    const east = cross([row.mx_ut, row.my_ut, row.mz_ut], up);
    return atan2Deg(east[1], cross(up, east)[1] / Math.hypot(...up));
  }
  const medianError = (headings) =>
    median(
      rows.flatMap((row, at) =>
        row.true_heading_deg === ''
          ? []
          : [apart(headings[at] + DECLINATION_THEN_DEG, row.true_heading_deg)],
      ),
    );

  test('has no larger a median error after filtering', () => {
    const raw = rows.map(tiltCompensated);
    let state = restingAt(raw[0]);
    const filtered = raw.map((deg) => (state = smoothHeading(state, deg, STEP_MS)).deg);
    const [before, after] = [medianError(raw), medianError(filtered)];
    process.stdout.write(
      `${name}: median error ${before.toFixed(2)}° raw, ${after.toFixed(2)}° filtered\n`,
    );
    expect(after).toBeLessThanOrEqual(before);
  });

  test(`${prompts ? 'brings up' : 'never brings up'} the figure-8 prompt`, () => {
    const expected = earthFieldMicrotesla({ lat: 45.19, lon: 5.72 }, new Date('2025-01-01'));
    let check = calmField;
    const prompted = rows.filter((row) => {
      check = checkField(check, Math.hypot(row.mx_ut, row.my_ut, row.mz_ut), expected, STEP_MS);
      return check.disturbed;
    });
    process.stdout.write(`${name}: prompt shown for ${(prompted.length * STEP_MS) / 1000} s\n`);
    expect(prompted.length > 0).toBe(prompts);
  });
});
