import { checklistNames } from '@caravan/schema';
import fc from 'fast-check';
import { defaultChecklistItems } from './default-items';
import { itemTools, sectionStarts } from './outline';
import { itemsOfRun, runKindsOf, sectionsOf, toolOf } from './sections';

const defaultsOf = (list) => defaultChecklistItems(list, 'en', (name) => name.split(':')[2]);
const departure = defaultsOf('departure');
const keysOf = (list, kind) =>
  itemsOfRun(defaultsOf(list), defaultsOf(list), kind).map(({ id }) => id);
const headings = (sections) =>
  [...sections.values()].filter((name, at, all) => name !== all[at - 1]);

test.each(checklistNames)('the %s list has each of its sections and tools', (list) => {
  const items = defaultsOf(list);
  expect(headings(sectionsOf(items, items))).toEqual(Object.values(sectionStarts[list]));
  const tools = items.flatMap(({ id }) => toolOf(id, items) ?? []);
  expect(tools).toEqual(Object.values(itemTools[list]));
});

test('a moved or added item joins the section that it was put in', () => {
  const [first, ...rest] = departure.filter(({ id }) => id !== 'gas');
  const items = [first, { id: 'gas', order: 1500 }, { id: 'dog', order: 1600 }, ...rest];
  const sections = sectionsOf([...items, { id: 'last', order: 1e6 }], departure);
  expect(['gas', 'dog', 'route', 'gasStraps', 'last'].map((id) => sections.get(id))).toEqual([
    'papers',
    'papers',
    'papers',
    'supplies',
    'own',
  ]);
});

test('in any order no section comes twice, and the order is kept', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(departure), (shuffled) => {
      const items = shuffled.map(({ id }, order) => ({ id, order }));
      const sections = sectionsOf(items, departure);
      expect([...sections.keys()]).toEqual(items.map(({ id }) => id));
      expect(headings(sections)).toEqual([...new Set(sections.values())]);
    }),
  );
});

test('the runs are this long, and the owner’s items are in each', () => {
  const lengths = (list) => runKindsOf(list).map((kind) => keysOf(list, kind).length);
  expect(checklistNames.map(lengths)).toEqual([
    [55, 47, 52, 24],
    [52, 16],
  ]);
  expect(keysOf('departure', 'home')).not.toContain('bill');
  expect(itemsOfRun([{ id: 'dog', order: 1 }], departure, 'overnight')).toHaveLength(1);
});

test.each(runKindsOf('departure'))(
  'a departure (%s) checks what could come loose or burn',
  (kind) => {
    const vital =
      'gas windows rooflights mains steadies hitch breakaway jockey plug handbrakeOff doors';
    expect(keysOf('departure', kind)).toEqual(expect.arrayContaining(vital.split(' ')));
  },
);

test('leaving an overnight stop has every item that arriving there has a namesake for', () => {
  const namesakes = keysOf('arrival', 'overnight').filter((key) =>
    departure.some(({ id }) => id === key),
  );
  expect(keysOf('departure', 'overnight')).toEqual(expect.arrayContaining(namesakes));
});
