import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { renderScreen, signedInStore } from '../../../../test/render';
import { dataOf, deleteRecord, saveRecord, updateRecord } from '@/store/records';
import { DefaultChecklistsScreen } from './DefaultChecklistsScreen';

test("restoring brings back deleted, reworded and moved defaults, and keeps the owner's items", async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, [, agree]) => agree.onPress());
  const store = await signedInStore();
  renderScreen(DefaultChecklistsScreen, { store });
  const items = () => store.getState().records.tables.checklistItem;
  const item = (wanted) => items().find(({ id }) => id === wanted);
  const defaults = items().filter(({ list }) => list === 'departure');
  expect(screen.queryByText('Restore default items')).toBeNull();

  let ownId;
  act(() => {
    deleteRecord('checklistItem', defaults[0].id);
    updateRecord('checklistItem', defaults[1].id, { text: 'Mine now', defaultKey: null });
    updateRecord('checklistItem', defaults[2].id, { order: 1 });
    ownId = saveRecord('checklistItem', { list: 'departure', text: 'Feed the cat', order: 5 });
  });
  expect(screen.getByText(/^3 of 55 default items/)).toBeTruthy();
  fireEvent.press(screen.getByText('Restore default items'));

  expect(await screen.findByText('All 55 default items are in place.')).toBeTruthy();
  expect(defaults.map(({ id }) => dataOf(item(id)))).toEqual(defaults.map(dataOf));
  expect(item(ownId).text).toBe('Feed the cat');
});
