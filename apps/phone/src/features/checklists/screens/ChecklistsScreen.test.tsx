import { inListOrder } from '@caravan/rules';
import { oldestStamp } from '@caravan/schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { renderScreen, signedInStore } from '../../../../test/render';
import { dataOf, deleteRecord, saveRecord } from '@/store/records';
import { ChecklistsScreen } from './ChecklistsScreen';

let store;
const all = (type) => store.getState().records.tables[type];
beforeEach(async () => {
  store = await signedInStore();
  renderScreen(ChecklistsScreen, { store });
});

test('defaults are seeded with the oldest stamp, and a deleted one is not seeded again', () => {
  const seeded = all('checklistItem');
  expect(new Set(seeded.map(({ updatedAt }) => updatedAt))).toEqual(new Set([oldestStamp]));
  act(() => deleteRecord('checklistItem', seeded[0].id));
  screen.unmount();
  renderScreen(ChecklistsScreen, { store });
  expect(all('checklistItem')).toEqual(seeded.slice(1));
});

test('the last tick completes the run, and taking one back reopens it', () => {
  const [first, second, ...rest] = all('checklistItem');
  act(() => rest.forEach(({ id }) => deleteRecord('checklistItem', id)));

  fireEvent.press(screen.getByText(first.text));
  expect(trigger).toHaveBeenCalled();
  expect(all('checklistRun')).toMatchObject([{ completedAt: null }]);
  fireEvent.press(screen.getByText(second.text));
  expect(screen.getByText('2/2')).toBeTruthy();
  expect(all('checklistRun')).toMatchObject([{ completedAt: expect.any(String) }]);
  fireEvent.press(screen.getByText(first.text));
  expect(all('checklistRun')).toMatchObject([{ completedAt: null }]);
  expect(all('checklistTick')).toMatchObject([{ itemId: second.id }]);
});

test('a shorter run keeps the ticks of one under way, but not those of a finished one', () => {
  const kept = ['papers', 'bill', 'gas'];
  const others = all('checklistItem').filter(({ defaultKey }) => !kept.includes(defaultKey));
  act(() => others.forEach(({ id }) => deleteRecord('checklistItem', id)));

  fireEvent.press(screen.getByText(/^Close the gas/));
  fireEvent.press(screen.getByText('From home'));
  expect(screen.getByText('1/2')).toBeTruthy();
  expect(screen.queryByText(/^Pay the site/)).toBeNull();
  fireEvent.press(screen.getByText(/^Pack licence/));
  expect(all('checklistRun')).toMatchObject([{ kind: 'home', completedAt: expect.any(String) }]);
  fireEvent.press(screen.getByText('From a site'));
  expect(screen.getByText('0/2')).toBeTruthy();
  expect(screen.getByText(/^Pay the site/)).toBeTruthy();
});

describe.each([
  ['goes on ticking the old run', (old) => old.id],
  [
    'started a run of its own',
    ({ list, startedAt }) => saveRecord('checklistRun', { list, startedAt }),
  ],
])('when another device %s', (_, runOf) => {
  let late;
  beforeEach(() => {
    const [first, second, ...rest] = inListOrder(all('checklistItem'));
    late = second;
    fireEvent.press(screen.getByText(first.text));
    const [old] = all('checklistRun');
    act(() => [second, ...rest].forEach(({ id }) => deleteRecord('checklistItem', id)));
    fireEvent.press(screen.getByText('New run'));
    expect(screen.queryByText(/Another device/)).toBeNull();
    act(() => {
      saveRecord('checklistItem', dataOf(late), late.id);
      saveRecord('checklistTick', { runId: runOf(old), itemId: late.id });
    });
  });

  test.each([
    ['Tick here too', '1/2'],
    ['Leave unticked', '0/2'],
  ])('its ticks are shown until "%s"', (choice, progress) => {
    expect(screen.getByText(/Another device ticked this/)).toHaveTextContent(late.text, {
      exact: false,
    });
    fireEvent.press(screen.getByText(choice));
    expect(screen.getByText(progress)).toBeTruthy();
    expect(screen.queryByText(/Another device/)).toBeNull();
  });
});
