import fc from 'fast-check';
import {
  calmField,
  checkField,
  compassPointOf,
  declinationDeg,
  dishAim,
  isOnTarget,
  normalBearing,
  restingAt,
  sightingCorrectionDeg,
  smoothHeading,
  turnBetween,
  wholeBearing,
} from '.';

function filtered(startDeg, readings, stepMs = 20) {
  let state = restingAt(startDeg);
  return readings.map((deg) => (state = smoothHeading(state, deg, stepMs)).deg);
}

test('bearings wrap at north', () => {
  expect([turnBetween(359, 1), turnBetween(1, 359)]).toEqual([2, -2]);
  expect([normalBearing(-90), normalBearing(-1e-20), wholeBearing(359.7)]).toEqual([270, 0, 0]);
  expect([350, 23, 172].map(compassPointOf)).toEqual(['N', 'NE', 'S']);
});

describe('the heading filter', () => {
  test('averages 359° and 1° to north, not south', () => {
    const output = filtered(
      359,
      Array.from({ length: 500 }, (_, at) => (at % 2 ? 359 : 1)),
    );
    expect(output.at(-1)).toBeCloseTo(360, 1);
  });

  test('settles a quarter turn either way within 300 ms, never 2° past it or the long way round', () => {
    fc.assert(
      fc.property(
        fc.nat(359),
        fc.constantFrom(90, -90),
        fc.constantFrom(10, 20, 30),
        (start, turn, stepMs) => {
          const output = filtered(
            start,
            Array(300 / stepMs).fill(normalBearing(start + turn)),
            stepMs,
          );
          expect(Math.abs(output.at(-1) - start - turn)).toBeLessThan(2);
          for (const deg of output) {
            const turned = (deg - start) * Math.sign(turn);
            expect(turned).toBeGreaterThanOrEqual(0);
            expect(turned).toBeLessThan(92);
          }
        },
      ),
    );
  });

  test('keeps up with a steady turn, and comes to rest on the last reading', () => {
    const turn = Array.from({ length: 200 }, (_, at) => at * 0.4);
    const output = filtered(0, [...turn, ...Array(150).fill(80)]);
    expect(Math.abs(output[199] - turn[199])).toBeLessThan(0.5);
    expect(output.at(-1)).toBeCloseTo(80, 1);
  });

  test('is unchanged by two frames at the same instant', () => {
    expect(filtered(10, [20, 20], 0)).toEqual([10, 10]);
  });

  test('cuts ±3° of noise at rest to under 0.5° RMS', () => {
    const noise = fc.sample(fc.noBias(fc.integer({ min: -300, max: 300 })), 5000);
    const output = filtered(
      0,
      noise.map((hundredths) => normalBearing(hundredths / 100)),
    );
    expect(Math.hypot(...output) / Math.sqrt(output.length)).toBeLessThan(0.5);
  });
});

test('the green band spans north, starts at 10° and does not flicker at its edge', () => {
  expect(isOnTarget(357, 5, false)).toBe(true);
  let onTarget = false;
  const states = [10.5, 10, 11, 9.5, 11.5, 12.5, 11].map(
    (deg) => (onTarget = isOnTarget(deg, 0, onTarget)),
  );
  expect(states).toEqual([false, true, true, true, true, false, false]);
});

describe('the field check', () => {
  const after = (start, microtesla, seconds, expected = 50) =>
    Array(seconds * 10)
      .fill(0)
      .reduce((check) => checkField(check, microtesla, expected, 100), start);

  test('prompts after two seconds of a wrong field, and clears after two of a right one', () => {
    expect(after(calmField, 65, 1.5).disturbed).toBe(false);
    const disturbed = after(calmField, 65, 10);
    expect(
      [disturbed, after(disturbed, 52, 1), after(disturbed, 52, 2)].map((check) => check.disturbed),
    ).toEqual([true, true, false]);
  });

  test('without a position accepts any field found on Earth', () => {
    expect([15, 25, 65, 80].map((field) => after(calmField, field, 3, null).disturbed)).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });
});

test('a sighting gives the compass error, and a sun mistaken for a shadow gives none', () => {
  const sun = { azimuthDeg: 175, elevationDeg: 40 };
  expect(sightingCorrectionDeg(168, sun, 'sun')).toBe(7);
  expect(sightingCorrectionDeg(3, sun, 'shadow')).toBe(-8);
  expect(sightingCorrectionDeg(168, sun, 'shadow')).toBeNull();
});

test('declination is east positive', () => {
  expect(declinationDeg({ lat: 52, lon: 13 }, new Date('2027-01-01'))).toBeCloseTo(5.05, 1);
  expect(declinationDeg({ lat: 38.72, lon: -9.14 }, new Date('2027-01-01'))).toBeCloseTo(-0.84, 1);
});

describe('a dish', () => {
  test('at 52° N 13° E points a little east of south for Astra 19.2° E', () => {
    const aim = dishAim({ lat: 52, lon: 13 }, 19.2);
    expect(aim.azimuthDeg).toBeCloseTo(172.146, 2);
    expect(aim.elevationDeg).toBeCloseTo(30.261, 2);
    expect(aim.skewDeg).toBeCloseTo(4.85, 1);
  });

  test('points north from the southern hemisphere, and below the horizon from the far side', () => {
    expect(turnBetween(0, dishAim({ lat: -33.9, lon: 19.2 }, 19.2).azimuthDeg)).toBeCloseTo(0);
    expect(dishAim({ lat: -33.87, lon: 151.21 }, 19.2).elevationDeg).toBeLessThan(0);
  });

  test('has finite angles right under the satellite and at the poles', () => {
    expect(dishAim({ lat: 0, lon: 13 }, 13)).toMatchObject({ elevationDeg: 90, skewDeg: 0 });
    expect(Object.values(dishAim({ lat: 90, lon: 0 }, 13)).every(Number.isFinite)).toBe(true);
  });
});
