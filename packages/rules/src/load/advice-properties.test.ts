import { rackCodes } from '@caravan/schema';
import fc from 'fast-check';
import { faultsOfAdvice, maySit } from '../../test/advice-faults';
import { caravanWith, zonesWith } from '../../test/load-fixtures';
import { assessLoad } from './assess';
import { balanceLoad } from './balance/balance';
import { placeFields, placeOf } from './cargo';

const codes = caravanWith().zones.map((zone) => zone.code);
const tail = ['Z6', 'Z7', 'rearRack'];

const sometimes = (min, max) =>
  fc.oneof(fc.constant(null), fc.constant(null), fc.integer({ min, max }));

const caravans = fc
  .record({
    emptyMassKg: fc.integer({ min: 900, max: 1490 }),
    emptyTongueKg: fc.integer({ min: 20, max: 90 }),
    carMaxTongueKg: fc.constantFrom(60, 75, 90, 100),
    axleToCouplingMm: fc.integer({ min: 3200, max: 5200 }),
    axleLimitKg: sometimes(1200, 1500),
    zones: fc
      .record(
        Object.fromEntries(codes.map((code) => [code, fc.record({ limitKg: sometimes(10, 60) })])),
      )
      .map(zonesWith),
    racks: fc.subarray([
      { code: 'drawbarRack', xMm: 3100, yMm: 0, limitKg: 50 },
      { code: 'rearRack', xMm: -3000, yMm: 0, limitKg: 35 },
    ]),
    fitted: fc.subarray([
      { id: 'front-tank', massKg: 10, drainableKg: 10, xMm: 2000, yMm: 600 },
      { id: 'rear-tank', massKg: 25, drainableKg: 25, xMm: -900, yMm: -600 },
    ]),
    towCar: fc.option(
      fc.record({
        emptyMassKg: fc.constant(1500),
        gvmKg: sometimes(1620, 1900),
        towingLimitKg: sometimes(1000, 1600),
        trainLimitKg: sometimes(2900, 3300),
        rearAxleLimitKg: sometimes(820, 1100),
        emptyRearAxleKg: fc.constant(680),
        wheelbaseMm: fc.constant(2700),
        overhangMm: fc.constant(1100),
      }),
    ),
  })
  .map(caravanWith);

const packings = (maxLength, maxQty) =>
  fc
    .array(
      fc.record({
        zone: fc.constantFrom(...codes),
        massKg: fc.integer({ min: 1, max: 400 }).map((tenths) => tenths / 10),
        qty: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: maxQty })),
        pinned: fc.constantFrom(false, false, false, true),
        place: fc.constantFrom(...Array(6).fill('caravan'), 'car', 'car', ...rackCodes),
        placement: fc.constantFrom(undefined, 'inside', 'inside', 'outside', 'anywhere', 'rack'),
        essential: fc.boolean(),
        declined: fc.constantFrom([], [], [], [], ['move'], ['remove']),
      }),
      { maxLength, size: 'max' },
    )
    .map((items) => items.map((item, index) => ({ ...item, id: `item-${index}` })));

const isBalanced = (load) =>
  load.status === 'green' &&
  load.sideStatus === 'green' &&
  load.overfull.length === 0 &&
  load.limits.every(({ status }) => status !== 'red');

test('no advice breaks a rule, however the caravan is packed', () => {
  fc.assert(
    fc.property(caravans, packings(14, 4), (caravan, items) => {
      expect(faultsOfAdvice(caravan, items)).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

test('balancing never needs more moves than trying every arrangement does', () => {
  function fewestByTrial(caravan, placed, [next, ...rest], tailKg) {
    if (!next) return isBalanced(assessLoad(caravan, placed)) ? 0 : Infinity;
    const from = placeOf(caravan, next);
    const free = from !== 'car' && !next.declined.includes('move');
    const others = [...codes, ...rackCodes].filter(
      (to) => free && to !== from && maySit(caravan, next, to),
    );
    const tries = [from, ...others].map((to) => {
      const kg = tailKg + (tail.includes(to) && !tail.includes(from) ? next.massKg : 0);
      if (kg >= 20 - 1e-9) return Infinity;
      const moved = { ...next, ...placeFields(to) };
      return fewestByTrial(caravan, [...placed, moved], rest, kg) + (to === from ? 0 : 1);
    });
    return Math.min(...tries);
  }
  fc.assert(
    fc.property(caravans, packings(5, 1), (caravan, items) => {
      const fewest = fewestByTrial(caravan, [], items, 0);
      expect(balanceLoad(caravan, items)).toHaveLength(fewest === Infinity ? 0 : fewest);
    }),
    { numRuns: 200 },
  );
});
