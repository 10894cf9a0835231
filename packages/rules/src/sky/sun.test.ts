import fc from 'fast-check';
import {
  bearingOfSide,
  suggestHeading,
  sunAtMinute,
  sunDay,
  sunPath,
  sunPosition,
  turnBetween,
} from '.';

const at = (lat, lon, date, hours) => ({
  position: { lat, lon },
  date,
  utcOffsetMinutes: hours * 60,
});
const garda = at(45.5, 10.72, '2027-07-15', 2);
const apart = (a, b) => Math.abs(turnBetween(a, b));
const anyDay = fc
  .tuple(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -180, max: 180 }), fc.nat(364))
  .map(([lat, lon, day]) =>
    at(
      lat,
      lon,
      new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10),
      Math.round(lon / 15),
    ),
  );

test('the sun stands where the NREL algorithm puts it', () => {
  const sun = sunPosition({ lat: -51.8212, lon: -97.0286 }, new Date('2032-12-28T11:42:10Z'));
  expect(sun.azimuthDeg).toBeCloseTo(113.615, 1);
  expect(sun.elevationDeg).toBeCloseTo(11.108, 1);
});

describe('a day', () => {
  test('has its sunrise, noon and sunset in local time', () => {
    const { sunriseMinute, noonMinute, sunsetMinute } = sunDay(
      at(2.0076, -29.6963, '2032-03-01', -2),
    );
    expect([sunriseMinute, noonMinute, sunsetMinute].map(Math.round)).toEqual([369, 731, 1093]);
  });

  test('keeps its noon where the clocks are a day from the sun, as on Kiritimati', () => {
    expect(Math.round(sunDay(at(1.87, -157.4, '2027-06-13', 14)).noonMinute / 30)).toBe(25);
  });

  test('may end after midnight, as in Reykjavík', () => {
    expect(sunDay(at(64.15, -21.94, '2027-06-21', 0)).sunsetMinute).toBeGreaterThan(1440);
  });

  test('runs round the clock under the midnight sun, and not at all in the polar night', () => {
    const [summer, winter] = [at(69.65, 18.96, '2027-06-21', 2), at(69.65, 18.96, '2027-12-21', 1)];
    expect(sunDay(summer).kind).toBe('midnightSun');
    expect(sunPath(summer).at(-1).minute - sunPath(summer)[0].minute).toBeCloseTo(1440);
    expect(sunDay(winter).kind).toBe('polarNight');
    expect(sunPath(winter)).toEqual([]);
    expect(suggestHeading({ ...winter, mode: 'solar', panelSide: 'left' })).toBeNull();
    expect(suggestHeading({ ...winter, mode: 'shade', doorSide: 'left' })).toBeNull();
  });
});

describe('the suggested heading', () => {
  test.each([
    ['left panel at Lake Garda', garda, 'left', 270],
    ['right panel at Lake Garda', garda, 'right', 90],
    ['rear panel at Lake Garda', garda, 'rear', 0],
    ['right panel in Sydney', at(-33.87, 151.21, '2027-01-15', 11), 'right', 270],
    ['front panel in Darwin in June', at(-12.46, 130.84, '2027-06-21', 9.5), 'front', 0],
    ['front panel in Darwin in December', at(-12.46, 130.84, '2027-12-21', 9.5), 'front', 180],
  ])('faces the noon sun with a %s', (_, day, panelSide, expected) => {
    expect(
      apart(suggestHeading({ ...day, mode: 'solar', panelSide }).headingDeg, expected),
    ).toBeLessThan(0.01);
  });

  test('turns a right-hand door from the 15:00 sun by default', () => {
    expect(suggestHeading({ ...garda, mode: 'shade' }).headingDeg).toBeCloseTo(317.6, 0);
  });

  test('turns either door straight away from the sun at the chosen hour, anywhere', () => {
    fc.assert(
      fc.property(
        anyDay,
        fc.constantFrom('left', 'right'),
        fc.nat(1439),
        (day, doorSide, shadeMinute) => {
          const suggestion = suggestHeading({ ...day, mode: 'shade', doorSide, shadeMinute });
          fc.pre(suggestion !== null);
          const door = bearingOfSide(suggestion.headingDeg, doorSide);
          expect(apart(door, sunAtMinute(day, shadeMinute).azimuthDeg)).toBeCloseTo(180);
        },
      ),
    );
  });
});
