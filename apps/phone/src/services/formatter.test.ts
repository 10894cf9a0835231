import { formatterFor } from './formatter';

test('halves round up also where Intl rounds them to even, as on iOS', () => {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
    );
  const format = formatterFor('en', 'metric');
  expect([12.25, -12.25, -0.04].map((value) => format.number(value, 1))).toEqual([
    '12.3',
    '-12.3',
    '0',
  ]);
  expect(format.editable(2.5, 0)).toBe('3');
});
