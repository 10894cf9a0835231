import { loadItemSchema } from '@caravan/schema';
import { catalogue, iconOf, searchCatalogue, withHabits } from './catalogue';
import { essentialIds, iconById, placementById } from './habits';
import { starterKitItems, starterKits } from './starter-kits';

const ids = (query, language) => searchCatalogue(query, language).map(({ id }) => id);
const planId = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

test.each(['en', 'de'])('at least 120 distinct items are valid load items in %s', (language) => {
  const names = catalogue.map(
    ({ name, massKg, zone }) =>
      loadItemSchema.parse({ planId, name: name[language], massKg, zone, qty: 1 }).name,
  );
  expect(new Set(names).size).toBe(catalogue.length);
  expect(new Set(catalogue.map(({ id }) => id)).size).toBe(catalogue.length);
  expect(catalogue.length).toBeGreaterThanOrEqual(120);
});

test('search puts the beginning of a name first and understands both languages', () => {
  expect(ids('chair', 'en')).toContain('chair');
  expect(ids('tab', 'en')[0]).toBe('table');
  expect(ids('zelt', 'de')).toEqual(expect.arrayContaining(['awning', 'small-tent']));
  expect(ids('vorzelt', 'de')[0]).toBe('awning');
  expect(ids(' GIESSKANNE', 'en')).toEqual(['watering-can']);
  expect(ids('kitchen', 'en')).toContain('kettle');
  expect(ids('', 'en')).toHaveLength(catalogue.length);
});

test('gas counts the bottle and stays put', () => {
  const [bottle] = searchCatalogue('gas 11 steel', 'en');
  expect(bottle).toMatchObject({ massKg: 24, zone: 'Z1', pinned: true });
});

test.each(starterKits)('the $id kit has all its items and nothing heavy in the tail', (kit) => {
  const items = starterKitItems(kit, 'en');
  expect(items).toHaveLength(Object.keys(kit.contents).length);
  expect(items.filter(({ zone, massKg }) => zone > 'Z5' && massKg > 10)).toEqual([]);
});

test('habits and icons name only items that exist', () => {
  const known = new Set(catalogue.map(({ id }) => id));
  const named = [...essentialIds, ...iconById.keys(), ...placementById.keys()];
  expect(named.filter((id) => !known.has(id))).toEqual([]);
});

test.each([
  [{ name: ' kühlschrankinhalt' }, { placement: 'fixed', pinned: true, essential: true }],
  [{ name: 'Clothes, adult' }, { placement: 'inside', pinned: false, essential: true }],
  [{ name: 'E-bike' }, { placement: 'rack', essential: false }],
  [{ name: 'Trombone' }, { placement: 'inside', essential: false }],
  [{ name: 'Awning', pinned: true }, { placement: 'fixed' }],
  [
    { name: 'Kettle', placement: 'anywhere', essential: false },
    { placement: 'anywhere', essential: false },
  ],
])('%o has the habits %o', (item, habits) => {
  expect(withHabits(item)).toMatchObject(habits);
});

test('fuel that the owner has named stays outside', () => {
  const placementOf = (name: string) => withHabits({ name }).placement;
  for (const name of [
    'Gasflasche',
    'Spare gas bottle',
    'Alugasflaschen',
    'Propane 6 kg',
    'Benzinkanister',
  ])
    expect([name, placementOf(name)]).toEqual([name, 'outside']);
  expect(['Gas lighter', 'Calorie book'].map(placementOf)).toEqual(['inside', 'inside']);
});

test('an icon goes by name', () => {
  expect(['Fahrrad', 'Awning', 'Trombone'].map(iconOf)).toEqual(['Bike', 'Tent', 'Package']);
});
