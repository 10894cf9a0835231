import fc from 'fast-check';
import {
  bearingOfSide,
  betterWayIn,
  likelyUtcOffset,
  minutesOfShade,
  panelShadeSpells,
  shadeSpells,
  shadowLengthMm,
  solarYield,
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

  test.each([
    ['western Spain in summer', -9, 120, { minutes: 120, guessed: false }],
    ['Samoa', -172, 780, { minutes: 780, guessed: false }],
    ['Sydney, planned from Berlin', 151.2, 60, { minutes: 600, guessed: true }],
  ])("takes the device's UTC offset only where it fits: %s", (_, lon, device, expected) => {
    expect(likelyUtcOffset({ lat: 0, lon }, device)).toEqual(expected);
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

describe('shade', () => {
  test('is as long as the caravan is high when the sun stands at 45°', () => {
    expect(shadowLengthMm({ azimuthDeg: 0, elevationDeg: 45 })).toBeCloseTo(2600);
  });

  test('lasts from early afternoon to sunset at the suggested heading, and is over by noon reversed', () => {
    const [afternoon, ...others] = shadeSpells(sunPath(garda), 318, 'right');
    expect(others).toEqual([]);
    expect(afternoon.fromMinute).toBeGreaterThan(13 * 60);
    expect(afternoon.fromMinute).toBeLessThan(15 * 60);
    expect(afternoon.toMinute).toBeCloseTo(sunDay(garda).sunsetMinute);
    expect(shadeSpells(sunPath(garda), 138, 'right').at(-1).toMinute).toBeLessThan(12 * 60);
  });

  test('agrees with a count made minute by minute', () => {
    fc.assert(
      fc.property(anyDay, fc.nat(359), (day, heading) => {
        const path = sunPath(day);
        fc.pre(path.length > 0);
        let counted = 0;
        for (let minute = path[0].minute; minute < path.at(-1).minute; minute++) {
          const sun = sunAtMinute(day, minute);
          const behind = Math.cos(((sun.azimuthDeg - heading - 90) * Math.PI) / 180);
          if (shadowLengthMm(sun) * behind >= 1000) counted++;
        }
        expect(Math.abs(minutesOfShade(shadeSpells(path, heading, 'left')) - counted)).toBeLessThan(
          6,
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('solar yield', () => {
  const winter = sunPath(at(52, 13, '2027-12-21', 1));

  test('in winter is best facing south and poor facing north', () => {
    const { shareAt, bestHeadingDeg } = solarYield(winter, 'right', 'tilted');
    expect(bestHeadingDeg).toBe(90);
    expect(shareAt(90)).toBe(1);
    expect(shareAt(270)).toBeLessThan(0.2);
  });

  test('of an upright panel under a high summer sun is better facing east or west than south', () => {
    const { shareAt, bestHeadingDeg } = solarYield(
      sunPath(at(37, -6, '2027-06-21', 2)),
      'front',
      'upright',
    );
    expect(apart(bestHeadingDeg, 180)).toBeGreaterThan(60);
    expect(shareAt(180)).toBeLessThan(0.8);
  });

  test('has a panel that faces north shaded all day in winter, and one that faces south never', () => {
    const day = winter.at(-1).minute - winter[0].minute;
    expect(minutesOfShade(panelShadeSpells(winter, 270, 'right', 'tilted'))).toBeCloseTo(day);
    expect(panelShadeSpells(winter, 90, 'right', 'upright')).toEqual([]);
  });

  test('of a flat roof panel is the same at every heading', () => {
    expect([0, 77, 200].map(solarYield(winter, 'roof', 'tilted').shareAt)).toEqual([1, 1, 1]);
  });

  test('is a share between 0 and 1 everywhere', () => {
    fc.assert(
      fc.property(anyDay, fc.nat(359), (day, heading) => {
        const share = solarYield(sunPath(day), 'left', 'upright').shareAt(heading);
        expect(share >= 0 && share <= 1).toBe(true);
      }),
      { numRuns: 30 },
    );
  });
});

test('one way in is better only by a difference that can be noticed', () => {
  expect([
    betterWayIn('shade', 400, 390),
    betterWayIn('shade', 400, 380),
    betterWayIn('solar', 0.8, 0.9),
  ]).toEqual(['equal', 'thisWay', 'reversed']);
});
