import { caravanEntrySchema } from '@caravan/schema';
import { caravanFromTemplate } from './drafts';
import { caravanTemplates, findTemplate, searchTemplates } from './templates';

const ids = (query) => searchTemplates(query).map(({ id }) => id);

test('there are at least 48 distinct templates from 15 makers in 8 layouts', () => {
  const distinct = (key) => new Set(caravanTemplates.map((template) => template[key])).size;
  expect(distinct('id')).toBe(caravanTemplates.length);
  expect(distinct('id')).toBeGreaterThanOrEqual(48);
  expect(distinct('manufacturer')).toBeGreaterThanOrEqual(15);
  expect(distinct('layout')).toBeGreaterThanOrEqual(8);
});

test('every template makes a valid caravan whose nose figures are estimates', () => {
  for (const template of caravanTemplates) {
    const caravan = caravanEntrySchema.parse(caravanFromTemplate(template));
    expect(caravan.estimates).toEqual(
      expect.arrayContaining(['emptyTongueKg', 'axleToCouplingMm', 'emptyMassKg', 'gvmKg']),
    );
    expect(template.provenance.emptyTongueKg).toBe('estimated');
    expect(template.provenance.axleToCouplingMm).toBe('estimated');
  }
});

test('a figure is only as sure as its source', () => {
  expect(findTemplate('eriba-touring-530')?.provenance).toMatchObject({
    gvmKg: 'published',
    couplingMaxTongueKg: 'published',
  });
  expect(findTemplate('hobby-ontour-390-sf')?.provenance).toMatchObject({
    gvmKg: 'unverified',
    emptyMassKg: 'estimated',
    lengthMm: 'estimated',
  });
});

test.each(['Südwind', 'sudwind', 'SUEDWIND', ' knaus 500fu ', '500 fu knaus'])(
  '"%s" finds the Südwind 500 FU',
  (query) => expect(ids(query)).toEqual(['knaus-sudwind-500-fu']),
);

test('search reads names with symbols, lists all for nothing and none for nonsense', () => {
  expect(ids('tab 320')).toContain('t-b-320');
  expect(ids('cjoy')).toHaveLength(3);
  expect(ids('')).toHaveLength(caravanTemplates.length);
  expect(ids('zeppelin')).toEqual([]);
});
