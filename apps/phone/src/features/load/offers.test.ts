import { catalogue } from '@caravan/rules';
import { offerRows } from './offers';

const headings = { own: 'Own', fittings: 'On board' };
const rowsFor = (query, everPacked = []) =>
  offerRows({ query, everPacked, headings, planId: 'open', language: 'en' });

test('the catalogue lists all luggage before what belongs to the caravan, each heading once', () => {
  const rows = rowsFor('');
  const firstFitting = rows.indexOf('On board') + 1;
  expect(rows.filter((row) => row.isFitting)).toEqual(rows.slice(firstFitting));
  expect(rows.filter((row) => row.key)).toHaveLength(catalogue.length);
  expect(new Set(rows).size).toBe(rows.length);
});

test('a search finds fittings too, in the order of the match', () => {
  expect(rowsFor('gas, 11')[0]).toMatchObject({ isFitting: true });
});

test('what other plans hold comes first, the latest first, unless this plan has it too', () => {
  const everPacked = [
    ['Kite', 'other'],
    ['Drum', 'other'],
    ['Drum', 'open'],
    ['Anvil', 'other'],
    ['Anvil', 'third'],
  ].map(([name, planId], index) => ({ name, planId, massKg: 2, updatedAt: `${index}` }));
  const names = (query) => rowsFor(query, everPacked).map((row) => row.name ?? row);
  expect(names('').slice(0, 5)).toEqual(['Own', 'Anvil', 'Kite', 'Setting up', 'Awning']);
  expect(names('drum')).toEqual(['Drum']);
});
