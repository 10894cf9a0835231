import { sumUpStays } from '.';

const paid = (amount, currency = 'EUR') => ({ price: { amount, currency } });

test('stays that say nothing add up to nothing', () => {
  expect(sumUpStays([{}, { month: '2026-07' }])).toEqual({
    paidPrice: null,
    confirmedLengthM: null,
    aspectRatings: {},
  });
});

test.each([
  ['a week typed as one night', [paid(36), paid(266), paid(38)], paid(38)],
  ['two prices', [paid(30), paid(41)], paid(35.5)],
  ['a free night', [paid(0)], paid(0)],
  ['mixed currencies', [paid(30), paid(310, 'SEK'), paid(350, 'SEK')], paid(330, 'SEK')],
  ['old prices', [...Array(9).fill(paid(40)), ...Array(20).fill(paid(25))], paid(40)],
])('the usual price, with %s', (_name, stays, { price }) => {
  expect(sumUpStays(stays).paidPrice).toEqual(price);
});

test('an outfit that barely got in confirms no length', () => {
  const stays = [
    { outfitM: 14, access: 2 },
    { outfitM: 12.4 },
    { outfitM: 11, access: 5, quiet: 4 },
  ];
  expect(sumUpStays(stays)).toMatchObject({
    confirmedLengthM: 12.4,
    aspectRatings: { access: 3.5, quiet: 4 },
  });
});
