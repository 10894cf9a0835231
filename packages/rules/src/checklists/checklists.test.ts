import { checklistItemSchema, checklistNames, languages } from '@caravan/schema';
import fc from 'fast-check';
import { alteredDefaults, checklistItemText, defaultChecklistItems } from './default-items';
import { inListOrder, placeInList } from './ordering';
import { currentRun, firstRunId, nextRun, tickedItemIds } from './runs';

const deriveId = (name) => `<${name}>`;
const departure = defaultChecklistItems('departure', 'en', deriveId);

describe.each(checklistNames)('the default %s list', (list) => {
  test.each(languages)('has at least 50 different, valid items in %s', (language) => {
    const items = defaultChecklistItems(list, language, deriveId);
    expect(new Set(items.map(({ text }) => text)).size).toBe(items.length);
    expect(items.length).toBeGreaterThanOrEqual(50);
    for (const { id, ...data } of items)
      expect([id, checklistItemSchema.parse(data)]).toEqual([id, data]);
  });
});

test.each([
  ['departure', ['gas', 'handbrakeOn', 'steadies', 'hitch', 'breakaway', 'chocks', 'handbrakeOff']],
  [
    'arrival',
    ['levelAcross', 'handbrake', 'chocks', 'unhitch', 'breakaway', 'levelAlong', 'steadies'],
  ],
  ['arrival', ['vents', 'gas', 'freshWater', 'pump', 'waterHeater']],
])('the %s list keeps a safe order: %j', (list, keys) => {
  const listed = inListOrder(defaultChecklistItems(list, 'en', deriveId)).map(
    (item) => item.defaultKey,
  );
  expect(listed.filter((key) => keys.includes(key))).toEqual(keys);
});

test('a default item follows the language until it is reworded', () => {
  const gas = departure.find(({ defaultKey }) => defaultKey === 'gas');
  expect(checklistItemText(gas, 'de')).toBe('Gasflaschen zudrehen');
  expect(checklistItemText({ ...gas, text: 'Gas off', defaultKey: null }, 'de')).toBe('Gas off');
  expect(checklistItemText({ ...gas, defaultKey: 'fromLaterRelease' }, 'de')).toBe(gas.text);
});

test('deleted, reworded and moved defaults count as altered', () => {
  const [, reworded, moved, ...rest] = departure;
  const items = [{ ...reworded, defaultKey: null }, { ...moved, order: 1 }, ...rest];
  expect(alteredDefaults(departure, items)).toEqual(departure.slice(0, 3));
});

test('a moved item lands where asked and the others keep their order, even among ties', () => {
  const orders = fc.array(fc.integer({ min: -3, max: 9 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (values, pick, target) => {
      const items = values.map((order, index) => ({ id: `i${index}`, order }));
      const { id } = items[pick % items.length];
      const expected = inListOrder(items)
        .map((item) => item.id)
        .filter((other) => other !== id);
      expected.splice(target % items.length, 0, id);

      const changes = placeInList(items, id, target % items.length);
      const moved = items.map((item) => changes.find((change) => change.id === item.id) ?? item);
      expect(inListOrder(moved).map((item) => item.id)).toEqual(expected);
    }),
  );
});

test('a move in the default list changes one record', () => {
  expect(placeInList(departure, departure[40].id, 3)).toHaveLength(1);
});

describe('runs', () => {
  const first = {
    id: firstRunId('departure', deriveId),
    list: 'departure',
    startedAt: '2027-05-01T08:00:00.000Z',
    completedAt: null,
  };
  const second = nextRun(first, new Date(2027, 5, 1, 8), deriveId);

  test('a new device that ticks the first run does not displace the current one', () => {
    const restamped = { ...first, startedAt: '2027-09-01T08:00:00.000Z' };
    expect(currentRun([restamped, second], 'departure', deriveId)).toBe(second);
    expect(currentRun([restamped, second], 'arrival', deriveId)).toBeUndefined();
  });

  test('two devices share a run started on the same day, but not one started weeks apart', () => {
    expect(nextRun(first, new Date(2027, 5, 1, 10), deriveId).id).toBe(second.id);
    expect(nextRun(first, new Date(2027, 6, 1, 8), deriveId).id).not.toBe(second.id);
  });

  test('a new run becomes current on a device whose clock is behind', () => {
    const third = nextRun(second, new Date(2027, 4, 20), deriveId);
    expect(currentRun([first, second, third], 'departure', deriveId)).toBe(third);
  });

  test('ticks of other runs and of deleted items do not count', () => {
    const ticks = [
      { runId: 'now', itemId: 'a' },
      { runId: 'now', itemId: 'deleted' },
      { runId: 'before', itemId: 'b' },
    ];
    expect(tickedItemIds('now', [{ id: 'a' }, { id: 'b' }], ticks)).toEqual(new Set(['a']));
  });
});
