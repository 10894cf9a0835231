import { renderHook } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { deleteRecord, liveData, newId, saveRecord, updateRecord } from '@/store/records';
import { signedInStore } from '../../../test/render';
import { useSaveEdits } from './useSaveEdits';

let store, planId, id, opened, save;
const answer = (index) =>
  jest.spyOn(Alert, 'alert').mockImplementation((_, __, buttons) => buttons[index].onPress());

beforeEach(async () => {
  store = await signedInStore();
  planId = saveRecord('loadPlan', { caravanId: newId(), name: 'Summer' });
  id = saveRecord('loadItem', { planId, zone: 'Z4', name: 'Awning', massKg: 32, qty: 1 });
  opened = liveData('loadItem', id);
  const [record] = store.getState().records.tables.loadItem;
  save = renderHook(() => useSaveEdits('loadItem', record)).result.current;
});

test('a form saves only what was changed in it, and only once', async () => {
  updateRecord('loadItem', id, { massKg: 48, qty: 2 });
  for (let tap = 0; tap < 2; tap++) await save({ ...opened, name: 'Porch', qty: 3 });
  expect(liveData('loadItem', id)).toMatchObject({ name: 'Porch', massKg: 48, qty: 4 });
});

test('a mass that was raised meanwhile stands, and the user is told', async () => {
  updateRecord('loadItem', id, { massKg: 48 });
  await save({ massKg: 40 });
  expect(liveData('loadItem', id).massKg).toBe(48);
  expect(store.getState().records.tables.mergeNote).toMatchObject([{ kept: 48, dropped: 40 }]);
});

test('what was deleted meanwhile comes back, with its parent, only if the user says so', async () => {
  deleteRecord('loadPlan', planId);
  answer(0);
  expect(await save({ name: 'Porch' })).toBeUndefined();
  expect(liveData('loadItem', id)).toBeUndefined();
  answer(1);
  expect(await save({ name: 'Porch' })).toBe(id);
  expect(liveData('loadItem', id)).toEqual({ ...opened, name: 'Porch' });
  expect(liveData('loadPlan', planId).name).toBe('Summer');
});
