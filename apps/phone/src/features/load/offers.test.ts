import { catalogue } from '@caravan/rules';
import { offerRows } from './offers';

const headings = { own: 'Own', fittings: 'On board' };
const rowsFor = (query, own = []) =>
  offerRows({ query, own, headings, planId: 'open', language: 'en' });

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
