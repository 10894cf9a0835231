import fc from 'fast-check';
import { caravanWith, item, zonesWith } from '../../test/load-fixtures';
import { assessLoad } from './assess';
import { shownFigures, shownLimit } from './figures';

const car = { emptyMassKg: 1500, gvmKg: 2070 };
const rearAxle = { emptyRearAxleKg: 700, wheelbaseMm: 2800, overhangMm: 1400 };
const inCar = (kg) => [item('Z4', kg, { place: 'car' })];

describe('the car', () => {
  test('carries the nose load, and its driver once', () => {
    const carKg = (towCar) => assessLoad(caravanWith({ towCar }), inCar(20)).carKg;
    const occupants = [
      { kind: 'adult', massKg: 90 },
      { kind: 'pet', massKg: 30 },
    ];
    expect(carKg(car)).toBe(1500 + 75 + 20 + 60);
    expect(carKg({ ...car, includesDriver: true })).toBe(1500 + 20 + 60);
    expect(carKg({ ...car, includesDriver: true, occupants })).toBe(1500 + 15 + 30 + 20 + 60);
  });

  test('has the nose load levered onto its rear axle', () => {
    const towCar = { ...car, ...rearAxle, includesDriver: true };
    expect(assessLoad(caravanWith({ towCar }), []).limit.rearAxle.valueKg).toBe(700 + 60 * 1.5);
  });

  test('is not checked while its own limit is unknown', () => {
    const load = assessLoad(caravanWith({ towCar: { towingLimitKg: 1500 } }), []);
    expect(load).toMatchObject({ tightest: null, limit: { car: { status: 'unchecked' } } });
  });
});

test.each([
  ['carOverloaded', 261, { towCar: car }, inCar(696)],
  ['trainOverloaded', 75, { towCar: { ...car, trainLimitKg: 2700 } }, []],
  ['overTowingLimit', 50, { towCar: { towingLimitKg: 1150 } }, []],
  ['axleOverloaded', 40, { axleLimitKg: 1100 }, []],
  ['rearAxleOverloaded', 28, { towCar: { ...car, ...rearAxle, rearAxleLimitKg: 800 } }, []],
  ['placeOverloaded', 5, { zones: zonesWith({ Z4: { limitKg: 15 } }) }, [item('Z4', 20)]],
  ['licence', 0, { towCar: { ...car, licence: 'B' } }, []],
  ['overloaded', 11, { gvmKg: 1210 }, [item('Z4', 20.4)]],
  ['noseOverLimit', 1, { emptyTongueKg: 100.2 }, []],
  ['belowLegal', 28, { emptyTongueKg: 20, country: 'DE' }, []],
  ['noseLight', 28, { emptyTongueKg: 20, country: 'GB' }, []],
  ['noGreenBand', 0, { carMaxTongueKg: 50, emptyTongueKg: 49 }, []],
  ['lopsided', 31, {}, [item('Z4', 60.2)]],
  ['weighNose', 0, { doubts: { tongueKg: 15, limit: true } }, []],
  ['checkLimit', 0, { doubts: { tongueKg: 0, limit: true } }, []],
  ['checkMass', 0, { doubts: { mass: true } }, []],
  ['checkCar', 0, {}, inCar(20)],
  ['checkCar', 0, { towCar: car }, inCar(20)],
  ['green', 0, { towCar: { ...car, occupants: [] } }, inCar(20)],
])('the verdict is %s, by %d kg', (key, amount, figures, items) => {
  const load = assessLoad(caravanWith(figures), items);
  expect([load.verdict.key, shownFigures(load).amount]).toEqual([key, amount]);
});

describe('figures as shown', () => {
  test('1293.5 of 1500 leaves 206', () => {
    const load = assessLoad(caravanWith(), [item('Z4', 93.5)]);
    expect(shownFigures(load)).toMatchObject({ total: 1294, left: 206 });
  });

  test('agree with each other and with the colours, in kilograms and pounds', () => {
    const hundredths = (min, max) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
    const figures = fc.record({
      emptyMassKg: hundredths(1498, 1502),
      emptyTongueKg: fc.oneof(hundredths(58, 62), hundredths(93, 102), hundredths(-2, 2)),
    });
    fc.assert(
      fc.property(figures, fc.constantFrom(1, 0.45359237), (caravan, unitKg) => {
        const load = assessLoad(
          caravanWith({ ...caravan, axleLimitKg: 1600, towCar: { ...car, trainLimitKg: 4000 } }),
          [],
        );
        const shown = shownFigures(load, unitKg);
        expect(shown.total + shown.left).toBe(shown.massLimit);
        const [caravans, cars, axle, train] = ['caravan', 'car', 'axle', 'train'].map((rule) =>
          shownLimit(load, rule, unitKg),
        );
        expect(caravans.left).toBe(shown.left);
        expect(axle.value + shown.tongue).toBe(shown.total);
        if (shown.tongue >= 0) expect(cars.value + axle.value).toBe(train.value);
        expect(shown.left < 0).toBe(load.massStatus === 'red');
        expect(shown.tongue > shown.limit).toBe(load.finding === 'overLimit');
        expect(shown.tongue < shown.least).toBe(load.shareStatus !== 'green');
        expect(Math.abs(shown.tongue - load.tongueKg / unitKg)).toBeLessThanOrEqual(1.03);
      }),
      { numRuns: 500 },
    );
  });
});
