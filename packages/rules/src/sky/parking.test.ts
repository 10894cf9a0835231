import fc from 'fast-check';
import {
  bestPanelAim,
  energyOn,
  headingOfWay,
  joinedOverMidnight,
  judgeWays,
  lightOf,
  localDay,
  obstacleAlong,
  obstacleBefore,
  parkForShade,
  parkForSolar,
  shadeMinutes,
  suggestHeading,
  sunAtMinute,
  sunOfStay,
  tenthsBearing,
  turnBetween,
} from '.';

const garda = { lat: 45.5, lon: 10.72 };
const apart = (a, b) => Math.abs(turnBetween(a, b));
const stayAt = (position, from, { to = from, skyline = [] } = {}) =>
  sunOfStay(position, { from, to }, skyline);
const hours = (from, to = from) => ({ fromMinute: from * 60, toMinute: to * 60 });
const forShade = (stay, span, sunAtBreakfast = false) =>
  parkForShade(stay, { doorSide: 'right', hours: span, sunAtBreakfast });
const july = stayAt(garda, '2027-07-15');
const circle = Array.from({ length: 72 }, (_, step) => step * 5);

const anyPitch = fc.record({
  position: fc.record({
    lat: fc.integer({ min: -60, max: 72 }),
    lon: fc.integer({ min: -180, max: 180 }),
  }),
  date: fc.nat(364).map((day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10)),
  skyline: fc.array(
    fc.record({ fromDeg: fc.nat(359), toDeg: fc.nat(359), heightDeg: fc.nat(60) }),
    {
      maxLength: 3,
    },
  ),
});

describe('shade minutes', () => {
  const request = { ...localDay(garda, '2027-07-15'), doorSide: 'right', ...hours(13, 18) };

  test('agree with a count from the definition, and with the figures on screen', () => {
    fc.assert(
      fc.property(anyPitch, fc.nat(359), ({ position, date, skyline }, headingDeg) => {
        const day = localDay(position, date);
        let counted = 0;
        for (let minute = 11 * 60 + 0.25; minute < 20 * 60; minute += 0.5) {
          const { azimuthDeg: az, elevationDeg: el } = sunAtMinute(day, minute);
          const out = -Math.cos(((az - headingDeg + 90) * Math.PI) / 180);
          const reach = (2.6 * out) / Math.tan((Math.max(el, 1) * Math.PI) / 180);
          const hidden = skyline.some(
            ({ fromDeg: a, toDeg: b, heightDeg }) =>
              Math.max(el, 0) < heightDeg && (a <= b ? az >= a && az <= b : az >= a || az <= b),
          );
          if (el > -0.833 && (hidden || reach >= 1)) counted += 0.5;
        }
        const wish = { doorSide: 'left', ...hours(11, 20) };
        expect(
          Math.abs(shadeMinutes({ ...day, ...wish, headingDeg, skyline }) - counted),
        ).toBeLessThan(3);
        const stay = stayAt(position, date, { skyline });
        const shown = parkForShade(stay, { ...wish, hours: wish }).worthAt(headingDeg);
        expect(Math.abs(shown - counted)).toBeLessThan(7);
      }),
      { numRuns: 25 },
    );
  });

  test('count trees once where the caravan shades too, and never the night', () => {
    const allRound = [{ fromDeg: 0, toDeg: 360, heightDeg: 90 }];
    expect(shadeMinutes({ ...request, headingDeg: 138 })).toBe(0);
    expect(shadeMinutes({ ...request, headingDeg: 318, skyline: allRound })).toBe(300);
    expect(shadeMinutes({ ...request, ...hours(22, 4), headingDeg: 0, skyline: allRound })).toBe(0);
  });
});

describe('which way round', () => {
  test('is judged by the hours wanted: near Berlin at 19:00, heading 11° beats its reverse', () => {
    const parking = forShade(stayAt({ lat: 52, lon: 13 }, '2027-07-15'), hours(19));
    expect(apart(parking.best, 11)).toBeLessThan(10);
    expect(judgeWays(parking, 11)).toEqual({ way: 'thisWay', lengthwise: 'thisWay' });
    expect(parking.worthAt(191)).toBe(0);
  });

  test.each([
    [150, 'reversed', 'reversed'],
    [60, 'acrossLeft', 'thisWay'],
    [240, 'acrossRight', 'reversed'],
  ])('for shade from 13 to 18 on a pitch that runs %i° is %s', (pitchDeg, way, lengthwise) => {
    const verdict = judgeWays(forShade(july, hours(13, 18)), pitchDeg);
    expect(verdict).toEqual({ way, lengthwise });
    expect(apart(headingOfWay(pitchDeg, way), 330)).toBe(0);
  });

  test('is either where trees shade both', () => {
    const skyline = [{ fromDeg: 150, toDeg: 300, heightDeg: 75 }];
    const parking = forShade(stayAt(garda, '2027-07-15', { skyline }), hours(13, 18));
    expect([parking.best, judgeWays(parking, 10).lengthwise]).toEqual(['anyWay', 'either']);
  });
});

describe('the best heading for shade', () => {
  test('is the 15:00 heading until a span is given', () => {
    const usual = suggestHeading({ ...july.day, mode: 'shade' });
    expect(forShade(july, hours(15)).best).toBe(usual.headingDeg);
  });

  test('is not noticeably beaten by any other, whatever the skyline', () => {
    fc.assert(
      fc.property(anyPitch, fc.boolean(), ({ position, date, skyline }, breakfast) => {
        const parking = forShade(stayAt(position, date, { skyline }), hours(12, 19), breakfast);
        const scores = circle.map(parking.scoreAt);
        const advised =
          typeof parking.best === 'number' ? parking.scoreAt(parking.best) : Math.min(...scores);
        expect(Math.max(...scores) - advised).toBeLessThanOrEqual(15);
      }),
      { numRuns: 25 },
    );
  });

  test('leaves the breakfast table in the sun if that is wished for', () => {
    const [plain, both] = [false, true].map((wish) => forShade(july, hours(18, 20), wish));
    expect(both.worthAt(both.best)).toBe(plain.worthAt(plain.best));
    expect(both.scoreAt(both.best)).toBe(240);
  });

  test.each([
    ['noShade', { lat: 41.39, lon: 2.17 }, '2027-07-15', hours(14)],
    ['noShade', { lat: 36.72, lon: -4.42 }, '2027-06-21', hours(13.5, 15)],
    ['sunDown', garda, '2027-12-21', hours(18, 20)],
    ['polarNight', { lat: 69.65, lon: 18.96 }, '2027-12-21', hours(15)],
  ])('is replaced by the reason %s', (reason, position, date, span) => {
    expect(forShade(stayAt(position, date), span).best).toBe(reason);
  });

  test('for a stay weighs all its days, each on its own clocks', () => {
    const parking = forShade(stayAt(garda, '2027-10-15', { to: '2027-11-15' }), hours(13, 18));
    const daily = Array.from({ length: 32 }, (_, day) => {
      const date = new Date(Date.UTC(2027, 9, 15 + day)).toISOString().slice(0, 10);
      return shadeMinutes({ ...localDay(garda, date), ...hours(13, 18), headingDeg: 300 });
    });
    const mean = daily.reduce((a, b) => a + b) / daily.length;
    expect(Math.abs(parking.worthAt(300) - mean)).toBeLessThan(10);
  });
});

test('under the midnight sun, a spell across midnight is one', () => {
  const spells = forShade(stayAt({ lat: 69.65, lon: 18.96 }, '2027-06-21'), hours(15)).spellsAt(90);
  expect(spells).toHaveLength(2);
  expect(joinedOverMidnight(spells)).toEqual([
    { fromMinute: spells[1].fromMinute, toMinute: spells[0].toMinute + 1440 },
  ]);
});

describe('solar', () => {
  const winter = stayAt({ lat: 52, lon: 13 }, '2027-12-21');

  test('faces the noon sun where that is best, and is shaded all day facing away', () => {
    const parking = parkForSolar(winter, 'right', 'tilted');
    expect(parking.best).toBeCloseTo(90);
    expect(parking.worthAt(270)).toBeLessThan(0.2);
    expect(parking.spellsAt(90)).toEqual([]);
    expect(parking.spellsAt(270)).toEqual([
      { fromMinute: winter.steps[0].fromMinute, toMinute: winter.steps.at(-1).toMinute },
    ]);
  });

  test('leads an upright panel at Málaga in June away from the noon sun, which is worth 53 %', () => {
    const parking = parkForSolar(
      stayAt({ lat: 36.72, lon: -4.42 }, '2027-06-21'),
      'right',
      'upright',
    );
    expect(parking.worthAt(90)).toBeCloseTo(0.53, 1);
    expect(parking.worthAt(parking.best)).toBeGreaterThan(0.99);
  });

  test('turns from a wood in the east, and counts what it costs', () => {
    const skyline = [{ fromDeg: 30, toDeg: 180, heightDeg: 70 }];
    const stay = stayAt(garda, '2027-07-15', { skyline });
    const parking = parkForSolar(stay, 'front', 'tilted');
    expect(turnBetween(180, parking.best)).toBeGreaterThan(40);
    const roof = parkForSolar(stay, 'roof', 'tilted');
    expect([roof.best, roof.worthAt(0)]).toEqual(['anyWay', expect.closeTo(0.55, 1)]);
  });

  test('a portable panel looks west and stands steep for the evening', () => {
    const aim = bestPanelAim(lightOf(july.steps.filter((step) => step.fromMinute >= 17 * 60)));
    expect(apart(aim.facingDeg, 275)).toBeLessThan(8);
    expect(aim.tiltDeg).toBeGreaterThan(55);
  });

  test('no direction and tilt beats the advice for a portable panel', () => {
    fc.assert(
      fc.property(anyPitch, fc.nat(16), ({ position, date, skyline }, hour) => {
        const { steps } = stayAt(position, date, { skyline });
        const light = lightOf(steps.filter((step) => step.fromMinute >= hour * 60));
        const aim = bestPanelAim(light);
        fc.pre(aim !== null);
        const tried = circle.flatMap((facingDeg) =>
          [0, 15, 30, 45, 60, 75, 90].map((tiltDeg) => energyOn(light, { facingDeg, tiltDeg })),
        );
        expect(energyOn(light, aim) / Math.max(...tried)).toBeGreaterThan(0.99);
      }),
      { numRuns: 20 },
    );
  });
});

describe('a skyline', () => {
  test.each([
    [[350, 20], { fromDeg: 350, toDeg: 20 }],
    [[20, 350], { fromDeg: 350, toDeg: 20 }],
    [[10, 120, 230], { fromDeg: 10, toDeg: 230 }],
    [[0, 120, 240, 0, 30], { fromDeg: 0, toDeg: 360 }],
    [[90, 90], { fromDeg: 90, toDeg: 92 }],
  ])('takes the bearings %j in either order', (bearings, ends) => {
    expect(obstacleAlong(bearings, 30)).toEqual({ ...ends, heightDeg: 30 });
  });

  test('names the highest thing in the way, across north too', () => {
    const [low, high] = [35, 50].map((heightDeg) => ({ fromDeg: 340, toDeg: 20, heightDeg }));
    expect(obstacleBefore([low, high], { azimuthDeg: 5, elevationDeg: 30 })).toBe(high);
    expect(obstacleBefore([low, high], { azimuthDeg: 25, elevationDeg: 30 })).toBeUndefined();
  });
});

test('an azimuth never reads 360.0°', () => {
  expect([359.97, 359.94, 172.14].map(tenthsBearing)).toEqual([0, 359.9, 172.1]);
});
