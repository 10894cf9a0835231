// One device deletes what the other still uses.
import {
  allOn,
  change,
  dataOn,
  phone,
  line,
  share,
  syncInTurn,
  tablet,
  told,
  useTwoDevices,
} from './simulation/pair';
import { caravan, fitting, item, plan, record, stay, weighing } from './sync-records';

useTwoDevices();

const van = caravan();
const summer = plan(van);
const list = record('pitchList', { name: 'Brittany' });
const task = record('maintenanceTask', { caravanId: van.id, name: 'Brakes' });
const service = ({ id }) => record('serviceRecord', { taskId: id, doneAt: '2026-06-01' });

describe.each(['phone', 'tablet'])('the %s syncs first', (firstName) => {
  const meet = () => syncInTurn({ phone, tablet }[firstName]);

  test.each([
    ['plan', summer, item, 'planId'],
    ['list', list, stay, 'listId'],
    ['task', task, service, 'taskId'],
  ])('what was added to a deleted %s moves to a copy', async (_, parent, childOf, field) => {
    const [seen, unseen] = [childOf(parent), childOf(parent)];
    await share(van, parent, seen);
    await change(phone, parent, null);
    await tablet.edit([unseen]);
    await meet();
    for (const device of [phone, tablet]) {
      expect(told(device)).toMatchObject([{ reason: 'salvaged', name: parent.data.name }]);
      const [{ recordId }] = told(device);
      expect([dataOn(device, parent), dataOn(device, seen)]).toEqual([null, null]);
      expect(dataOn(device, { ...parent, id: recordId })).toMatchObject(parent.data);
      expect(dataOn(device, unseen)[field]).toBe(recordId);
    }
  });

  test('more of an item in a deleted plan is kept, and a tick brings nothing back', async () => {
    const [crates, awning] = [item(summer, 'Crate'), item(summer)];
    await share(van, summer, crates, awning);
    await change(phone, summer, null);
    await change(tablet, crates, { qty: 3 });
    await change(tablet, awning, { packed: true });
    await meet();
    expect(allOn(phone, 'loadItem')).toMatchObject([{ name: 'Crate', qty: 2 }]);
  });

  test('what was added to a deleted caravan goes with it, and the user is told', async () => {
    await share(van, summer);
    await change(phone, van, null);
    await tablet.edit([item(summer), fitting(van, 'battery', 25, 'middle')]);
    await meet();
    for (const type of ['loadPlan', 'loadItem', 'fitting']) expect(allOn(tablet, type)).toEqual([]);
    const notes = told(tablet).map(({ reason, name }) => `${reason} ${name}`);
    expect(notes.sort()).toEqual(['orphaned Summer', 'orphaned battery']);
  });
});

test('an item is kept if its device reads of the deletion before it can send', async () => {
  await share(van, summer);
  await change(phone, summer, null);
  await phone.sync();
  await tablet.edit([item(summer)]);
  line.failsPushes = true;
  await expect(tablet.sync()).rejects.toThrow('No signal');
  await tablet.start();
  line.failsPushes = false;
  await syncInTurn(tablet);
  expect(allOn(phone, 'loadPlan')).toMatchObject([summer.data]);
  expect(allOn(phone, 'loadItem')).toHaveLength(1);
});

test('a plan with more items than one push holds leaves no copy', async () => {
  await share(van, summer, ...Array.from({ length: 510 }, () => item(summer)));
  await change(phone, summer, null);
  await syncInTurn();
  expect([allOn(tablet, 'loadPlan'), told(tablet)]).toEqual([[], []]);
});

test.each([
  ['car', record('car', { name: 'Estate' })],
  ['rack', fitting(van, 'rearRack', 8, 'rearWall')],
  ['weighing', weighing(van, 77)],
])('a deleted %s is told to the other device, until it is read', async (field, gone) => {
  await share(van, gone);
  await change(phone, gone, null);
  await syncInTurn();
  await tablet.start();
  expect(told(phone)).toEqual([]);
  expect(told(tablet)).toMatchObject([{ reason: 'removed', field, recordId: gone.id }]);
  await change(
    tablet,
    tablet.records.all().find(({ type }) => type === 'mergeNote'),
    null,
  );
  await syncInTurn();
  expect([told(tablet), tablet.records.outbox.refused]).toEqual([[], []]);
});

test('a caravan takes its fittings with it without a note', async () => {
  await share(van, fitting(van, 'battery', 25, 'middle'), weighing(van, 77));
  await change(phone, van, null);
  await syncInTurn();
  expect(told(tablet)).toEqual([]);
});
