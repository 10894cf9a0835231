import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { recordTypes } from '@caravan/schema';
import { v7 as newId } from 'uuid';
import { LocalRecords } from './localRecords';
import { WriteQueue } from './writeQueue';

async function open(storage = createAsyncStorage(newId()), now = Date.now) {
  const onHealth = jest.fn();
  const queue = new WriteQueue(storage, onHealth);
  const records = new LocalRecords(storage, queue, now);
  const unreadable = await records.load(recordTypes, await storage.getAllKeys());
  const reopen = () => queue.settled().then(() => open(storage));
  return { storage, records, unreadable, onHealth, reopen };
}

const plan = (caravanId = newId()) => ({
  type: 'loadPlan',
  id: newId(),
  data: { caravanId, name: 'Summer' },
});
const item = (planId) => ({
  type: 'loadItem',
  id: newId(),
  data: { planId, zone: 'Z4', name: 'Awning', massKg: 32, qty: 1 },
});

test('one unreadable record does not take the others with it', async () => {
  const device = await open();
  const [whole, damaged] = [plan(), plan()];
  device.records.change([whole, damaged]);
  await device.reopen();
  await device.storage.setMany({ [`record/loadPlan/${damaged.id}`]: '{"format":1,"upd' });

  const { records, unreadable } = await device.reopen();
  expect(unreadable).toBe(1);
  expect(records.get('loadPlan', whole.id)).toMatchObject({ data: whole.data, pending: true });
});

test('a failed write is reported, and succeeds once there is room', async () => {
  const device = await open();
  jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  const summer = plan();
  device.records.change([summer]);

  expect((await device.reopen()).records.get('loadPlan', summer.id).data).toEqual(summer.data);
  expect(device.onHealth.mock.calls).toEqual([[true], [false]]);
});

test('deleting a caravan deletes its plans and their items, and no others', async () => {
  const { records } = await open();
  const [doomed, kept] = [plan(), plan()];
  const items = [item(doomed.id), item(kept.id)];
  records.change([doomed, kept, ...items]);
  records.change([{ type: 'caravan', id: doomed.data.caravanId, data: null }]);

  const isLive = ({ type, id }) => records.get(type, id).data !== null;
  expect([doomed, kept, ...items].map(isLive)).toEqual([false, true, false, true]);
});

test('an edit is stamped later than its predecessor when the clock goes back', async () => {
  let now = 5000;
  const { records } = await open(undefined, () => now);
  const summer = plan();
  records.change([summer]);
  now = 1000;
  records.change([summer]);
  expect(Date.parse(records.get('loadPlan', summer.id).updatedAt)).toBe(5001);
});
