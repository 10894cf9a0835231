// One device weighs while the other changes what is on board.
import { assessLoad, outfitOf, tryWeighing, unseenChanges, withAnswer } from '@caravan/rules';
import { v7 } from 'uuid';
import {
  change,
  dataOn,
  entitiesOn,
  phone,
  share,
  syncInTurn,
  tablet,
  told,
  useTwoDevices,
} from './simulation/pair';
import { caravan, fitting, item, plan } from './sync-records';

useTwoDevices();

const van = caravan();
const summer = plan(van);
const [mover, awning] = [fitting(van, 'equipment', 40, 'wheels'), item(summer)];
beforeEach(() => share(van, summer, mover, awning));

const recordsOn = (device) => ({
  caravan: entitiesOn(device, 'caravan')[0],
  fittings: entitiesOn(device, 'fitting'),
  weighings: entitiesOn(device, 'weighing'),
  cars: [],
});
const totals = () =>
  [phone, tablet].map(
    (device) => assessLoad(outfitOf(recordsOn(device)), entitiesOn(device, 'loadItem')).totalKg,
  );
const askedOn = (device) =>
  unseenChanges(recordsOn(device).weighings[0], recordsOn(device).fittings);

async function weighOnTablet() {
  const packing = { plan: {}, items: entitiesOn(tablet, 'loadItem') };
  const { weighing } = tryWeighing(recordsOn(tablet), packing, {
    ...{ date: '2026-06-01', tongueKg: 70, totalKg: 1300 },
    ...{ axleKg: null, carKg: null, trainKg: null, axleToCouplingMm: null },
  });
  const made = {
    type: 'weighing',
    id: v7(),
    data: { ...weighing, caravanId: van.id, planName: 'Summer' },
  };
  await tablet.edit([made]);
  return made;
}

describe.each(['phone', 'tablet'])('the %s syncs first', (firstName) => {
  const meet = () => syncInTurn({ phone, tablet }[firstName]);

  test.each([
    ['deleted before', null, true, 1300],
    ['deleted after', null, false, 1260],
    ['lightened before', { massKg: 25 }, true, 1300],
    ['lightened after', { massKg: 25 }, false, 1285],
  ])('a fitting %s it takes nothing off until the owner answers', async (_, fields, wasSo, kg) => {
    await change(phone, mover, fields);
    const weighing = await weighOnTablet();
    await meet();
    expect(totals()).toEqual([1300, 1300]);
    expect([askedOn(phone), askedOn(tablet)]).toMatchObject([
      [{ id: mover.id }],
      [{ id: mover.id }],
    ]);

    await change(phone, weighing, withAnswer(dataOn(phone, weighing), askedOn(phone)[0], wasSo));
    await meet();
    expect([totals(), askedOn(tablet)]).toEqual([[kg, kg], []]);
  });

  test('a change in sight of the weighing asks nothing, nor does undoing it', async () => {
    await weighOnTablet();
    await meet();
    const undo = await change(phone, mover, null);
    await meet();
    expect([totals(), askedOn(tablet)]).toEqual([[1260, 1260], []]);
    await phone.edit(undo);
    await meet();
    expect([totals(), askedOn(tablet)]).toEqual([[1300, 1300], []]);
  });

  test('a further change does not answer the question', async () => {
    await change(phone, mover, { massKg: 25 });
    await weighOnTablet();
    await meet();
    await change(phone, mover, { massKg: 24 });
    expect(askedOn(phone)).toHaveLength(1);
  });

  test.each([
    ['an item taken out', awning, null],
    ['an item moved', awning, { zone: 'Z7' }],
    ['a lower level', summer, { levels: { [mover.id]: 0 } }],
  ])('%s before it is told on both devices', async (_, record, fields) => {
    await change(phone, record, fields);
    await weighOnTablet();
    await meet();
    await phone.sync();
    for (const device of [phone, tablet])
      expect(told(device)).toMatchObject([{ reason: 'repacked', name: 'Summer' }]);
  });

  test('a tick before it, and packing after it, are not told', async () => {
    await change(phone, awning, { packed: true });
    await weighOnTablet();
    phone.clockOffsetMs = 1000;
    await phone.edit([item(summer, 'Chairs')]);
    await meet();
    expect(told(tablet)).toEqual([]);
  });
});
