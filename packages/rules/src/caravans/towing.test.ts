import { checkTowing, licenceNeeded } from './towing';

const towCar = { towingLimitKg: 1500, emptyMassKg: 1600, gvmKg: 2100, licence: 'B' };
const verdicts = (caravan, totalKg) =>
  checkTowing(caravan, totalKg).map(({ rule, kind, status }) => `${rule} ${kind} ${status}`);

test.each([
  [2000, 1500, 'B'],
  [2001, 1500, 'B96'],
  [2500, 1750, 'B96'],
  [2500, 1751, 'BE'],
  [3500, 750, 'B'],
  [3500, 751, 'BE'],
  [3500, 3500, 'BE'],
  [3501, 750, null],
  [2000, 3501, null],
])('a car of %d kg with a caravan of %d kg needs %s', (car, caravan, licence) => {
  expect(licenceNeeded(car, caravan)).toBe(licence);
});

test('limits that are just met pass', () => {
  expect(verdicts({ gvmKg: 1360, towCar }, 1500.0000000001)).toEqual([
    'towingLimit law green',
    'licence law green',
    'massRatio advice green',
  ]);
});

test('breaking the law is red and going against advice is amber', () => {
  expect(verdicts({ gvmKg: 1600, towCar }, 1500.1)).toEqual([
    'towingLimit law red',
    'licence law red',
    'massRatio advice amber',
  ]);
});

test('the licence goes by the plates, however light the load', () => {
  expect(checkTowing({ gvmKg: 1600, towCar }, 1100)[1]).toMatchObject({
    status: 'red',
    valueKg: 3700,
    limitKg: 3500,
    needs: 'B96',
  });
});

test('unknown figures and other regions leave checks out', () => {
  expect(verdicts({ gvmKg: 1600 }, 1400)).toEqual([]);
  expect(verdicts({ gvmKg: 1600, towCar: { ...towCar, licence: null } }, 1400)).toHaveLength(2);
  expect(verdicts({ gvmKg: 1600, towCar, region: 'australia' }, 1400)).toEqual([
    'towingLimit law green',
  ]);
});
