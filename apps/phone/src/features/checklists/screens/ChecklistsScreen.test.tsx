import { oldestStamp } from '@caravan/schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { renderScreen, signedInStore } from '../../../../test/render';
import { deleteRecord } from '@/store/records';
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
