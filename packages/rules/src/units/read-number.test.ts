import fc from 'fast-check';
import { readNumber } from './read-number';

const itemMass = { min: 0.1, max: 500 };
const caravanMass = { min: 100, max: 10_000 };
const odometer = { min: 0, max: 2_000_000, integer: true };

test.each([
  ['12,5', itemMass, 12.5],
  [' 12.5 ', itemMass, 12.5],
  [',5', itemMass, 0.5],
  ['0,750', itemMass, 0.75],
  ['1.350', itemMass, 1.35],
  ['1.350', caravanMass, 1350],
  ['1,350', caravanMass, 1350],
  ['1\u00a0350', caravanMass, 1350],
  ['1’350', caravanMass, 1350],
  ['1.350,5', caravanMass, 1350.5],
  ['1,350.5', caravanMass, 1350.5],
  ['572,69', caravanMass, 572.69],
  ['15.000', odometer, 15_000],
  ['1.234.567', odometer, 1_234_567],
  ['12 kg', itemMass, 12],
  ['12KG', itemMass, 12],
  ['1.350 kg', caravanMass, 1350],
  ['750 g', itemMass, 0.75],
  ['2 lb 4 oz', itemMass, expect.closeTo(1.02)],
  ['€ 89,90', itemMass, 89.9],
  ['89,90 EUR', itemMass, 89.9],
  ['89,- €', itemMass, 89],
  ['١٢', itemMass, 12],
  ['۱۲٫۵', itemMass, 12.5],
  ['１２．５', itemMass, 12.5],
  ['−1200', { min: -5000, max: 5000 }, -1200],
])('reads %p', (text, range, value) => {
  expect(readNumber(text, range)).toEqual({ value });
});

test.each([
  ['', itemMass, 'empty'],
  ['12 5', itemMass, 'notNumber'],
  ['1e2', itemMass, 'notNumber'],
  ['1½', itemMass, 'notNumber'],
  ['4 oz 2 lb', itemMass, 'notNumber'],
  ['12 km', itemMass, 'otherUnit'],
  ['1 constructor', itemMass, 'otherUnit'],
  ['1.2.3', itemMass, 'notNumber'],
  ['501', itemMass, 'outOfRange'],
  ['-3', itemMass, 'outOfRange'],
  ['12,5', odometer, 'notWhole'],
  ['1.350', { min: 0, max: 5000 }, 'ambiguous'],
])('refuses %p', (text, range, problem) => {
  expect(readNumber(text, range)).toMatchObject({ problem });
});

test.each([
  ['4,1 m', 'mm', 4100],
  [`7' 6"`, 'in', 90],
  ['26 ft.', 'ft', 26],
  ['10 mi', 'km', 16.09344],
  ['12 Monate', 'Monate', 12],
])('reads %p in a field of %s', (text, unit, value) => {
  expect(readNumber(text, { min: 0, max: 10_000 }, unit)).toEqual({ value });
});

test('comma and point always mean the same', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,4}\.\d{0,4}$/), (text) => {
      expect(readNumber(text.replace('.', ','), itemMass)).toEqual(readNumber(text, itemMass));
    }),
  );
});

test('any text gives a value in range or a problem', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-\d., ']*$/)),
      (text) => {
        const reading = readNumber(text, itemMass);
        return 'problem' in reading || (reading.value >= 0.1 && reading.value <= 500);
      },
    ),
  );
});

test.each(['1', '1 ', '1,', '1.', "1'", ',000', '\0'])('a million of %j is a problem', (piece) => {
  expect(readNumber(`${piece.repeat(1e6)}x`, itemMass)).toHaveProperty('problem');
});
