import fc from 'fast-check';
import { assessLoad } from '../load/assess';
import { starterKitItems, starterKits } from '../catalogue';
import { caravanFromTemplate } from './drafts';
import { applyWeighing, correctEmptyFigures } from './measurement';
import { findTemplate } from './templates';

const caravan = {
  emptyMassKg: 1200,
  gvmKg: 1500,
  emptyTongueKg: 50,
  estimates: ['emptyMassKg', 'emptyTongueKg', 'axleToCouplingMm'],
};
const measure = (tongueKg, totalKg = null) =>
  correctEmptyFigures(
    caravan,
    { tongueKg: 80, totalKg: 1350 },
    { date: '2027-05-01', tongueKg, totalKg },
  );

test('weighing the nose corrects the empty tongue load only', () => {
  expect(measure(92.5).figures).toMatchObject({
    emptyTongueKg: 62.5,
    emptyMassKg: 1200,
    estimates: ['emptyMassKg', 'axleToCouplingMm'],
  });
});

test('a weighbridge mass corrects the empty mass too, even of an overloaded caravan', () => {
  expect(measure(70, 1540).figures).toMatchObject({
    emptyTongueKg: 40,
    emptyMassKg: 1390,
    estimates: ['axleToCouplingMm'],
  });
});

test.each([
  [30, null, 'noseTooLight'],
  [800, null, 'noseTooHeavy'],
  [80, 135, 'massTooLow'],
  [80, 3100, 'massOverPlate'],
])('%d kg on the nose and %s kg in all is refused as %s', (tongueKg, totalKg, problem) => {
  expect(measure(tongueKg, totalKg)).toEqual({ problem });
});

test('after a weighing the calculation gives what the scales showed', () => {
  const before = caravanFromTemplate(findTemplate('knaus-sudwind-500-fu'));
  const weighings = fc.record({
    date: fc.constant('2027-05-01'),
    tongueKg: fc.integer({ min: 40, max: 150 }),
    totalKg: fc.integer({ min: 1300, max: 1700 }),
    axleToCouplingMm: fc.option(fc.integer({ min: 3800, max: 5200 })),
  });
  fc.assert(
    fc.property(fc.constantFrom(...starterKits), weighings, (kit, weighing) => {
      const items = starterKitItems(kit, 'en');
      const { caravan: after } = applyWeighing(before, items, weighing);
      expect(assessLoad(after, items)).toMatchObject({
        tongueKg: expect.closeTo(weighing.tongueKg, 1),
        totalKg: expect.closeTo(weighing.totalKg, 1),
      });
      expect(after.estimates.includes('axleToCouplingMm')).toBe(weighing.axleToCouplingMm === null);
    }),
  );
});
