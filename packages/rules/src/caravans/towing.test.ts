import { licenceNeeded, towingLaw } from './towing';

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

const towCar = { towingLimitKg: 1500, emptyMassKg: 1340, gvmKg: 2100, licence: 'B' };
const lawOf = (caravan) => towingLaw({ gvmKg: 1000, towCar, ...caravan }, 2027);

test.each([
  [{ country: 'DE' }, ['licence', 'tempo100']],
  [{ country: 'GB' }, ['licence', 'massRatio']],
  [{ country: 'other' }, ['licence']],
  [{ region: 'northAmerica', country: 'DE' }, []],
  [{ region: 'australia' }, []],
])('%o has its own rules', (where, rules) => {
  expect(lawOf(where).map(({ rule }) => rule)).toEqual(rules);
});

test('the licence goes by the plates, and a British one covers more', () => {
  expect(lawOf({ gvmKg: 1600 })[0]).toMatchObject({ status: 'red', needs: 'B96' });
  expect(lawOf({ gvmKg: 1600, country: 'GB' })).toMatchObject([
    { status: 'green' },
    { status: 'amber' },
  ]);
});

test.each([
  [{ gvmKg: 1072 }, 'green', undefined],
  [{ gvmKg: 1073 }, 'amber', 'massRatio'],
  [{ gvmKg: 1340, stabiliser: true }, 'green', undefined],
  [{ towCar: { ...towCar, towingLimitKg: 900 } }, 'amber', 'overCarLimits'],
  [{ towCar: { ...towCar, gvmKg: 3501 } }, 'amber', 'heavyCar'],
  [{ tyreYear: 2022 }, 'green', undefined],
  [{ tyreYear: 2021 }, 'amber', 'oldTyres'],
])('Tempo 100 with %o is %s', (figures, status, problem) => {
  expect(lawOf({ country: 'DE', ...figures })[1]).toMatchObject({ status, problem });
});

test('what is unknown is not checked', () => {
  const statuses = (figures) => lawOf({ country: 'DE', ...figures }).map(({ status }) => status);
  expect(statuses({ towCar: null })).toEqual(['unchecked', 'unchecked']);
  expect(statuses({ gvmKg: 1600, towCar: { gvmKg: 2100 } })).toEqual(['unchecked', 'unchecked']);
});
