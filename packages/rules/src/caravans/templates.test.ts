import { caravanEntrySchema } from '@caravan/schema';
import { assessLoad } from '../load/assess';
import { caravanFromTemplate, inMarket } from './drafts';
import { marketNames } from './regions';
import { caravanTemplates, findTemplate, searchTemplates } from './templates';

const ids = (query, region?) => searchTemplates(query, region).map(({ id }) => id);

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
  expect(ids('')).toEqual(
    caravanTemplates.filter(({ region }) => region === 'europe').map(({ id }) => id),
  );
  expect(ids('zeppelin')).toEqual([]);
});

test.each(['bunk', 'Stockbetten', 'family bunks'])(
  '"%s" finds the caravans with bunks',
  (query) => {
    expect(ids(query)).toEqual(ids('').filter((id) => findTemplate(id).layout === 'bunks'));
  },
);

test('outside Europe the region’s plain templates come first', () => {
  expect(ids('26 ft bunkhouse', 'northAmerica')).toEqual(['plain-northamerica-26-ft-bunks']);
  expect(findTemplate(ids('', 'australia')[0]).region).toBe('australia');
});

test('every template is green while empty, in its own region and every European market', () => {
  const notGreen = caravanTemplates.flatMap((template) => {
    const caravan = caravanFromTemplate(template);
    const european = marketNames.map((market) => inMarket(caravan, market));
    return [caravan, ...european.filter(({ region }) => region === template.region)]
      .filter((variant) => assessLoad(variant, []).status !== 'green')
      .map(() => template.id);
  });
  expect(notGreen).toEqual([]);
});
