// Two devices with the phone's own storage and sync code, against the server.
import { randomUUID } from 'node:crypto';
import { adoptFittings, assessLoad, changePart, outfitOf, placeFields } from '@caravan/rules';
import { recordSchemas, settingsId, tripFormSchema } from '@caravan/schema';
import { z } from 'zod';
import {
  allOn,
  api,
  change,
  dataOn,
  entitiesOn,
  line,
  phone,
  share,
  syncInTurn,
  tablet,
  told,
  useTwoDevices,
} from './simulation/pair';
import {
  caravan,
  entry,
  fitting,
  item,
  liveRecords,
  plan,
  push,
  trip,
  weighing,
} from './sync-records';

useTwoDevices();

describe.each(['phone', 'tablet'])('edits made apart, and the %s syncs first', (firstName) => {
  let van, summer;
  const meet = () => syncInTurn({ phone, tablet }[firstName]);
  beforeEach(() => {
    van = caravan();
    van.data.estimates = ['emptyTongueKg', 'gvmKg', 'lengthMm'];
    summer = plan(van);
  });

  test('a weighing survives an odometer reading, and each clears its own estimate', async () => {
    await share(van);
    await change(phone, van, { emptyTongueKg: 88, estimates: ['gvmKg', 'lengthMm'] });
    await change(tablet, van, { odometerKm: 1234, estimates: ['emptyTongueKg', 'lengthMm'] });
    await meet();
    const both = { emptyTongueKg: 88, odometerKm: 1234, estimates: ['lengthMm'] };
    for (const device of [phone, tablet]) expect(dataOn(device, van)).toMatchObject(both);
    expect(told()).toEqual([]);
  });

  test('the heavier mass and the lower limit stand, and the user is told', async () => {
    await share(van);
    await change(phone, van, { emptyTongueKg: 88, carMaxTongueKg: 70, name: 'Earlier' });
    await change(tablet, van, { emptyTongueKg: 69, carMaxTongueKg: 80, name: 'Later' });
    await meet();
    expect(dataOn(phone, van)).toMatchObject({
      emptyTongueKg: 88,
      carMaxTongueKg: 70,
      name: 'Later',
    });
    expect(told()).toMatchObject([
      { reason: 'heavier', field: 'emptyTongueKg', kept: 88, dropped: 69 },
      { reason: 'lower', field: 'carMaxTongueKg', kept: 70, dropped: 80 },
    ]);
  });

  test('figures that do not fit together give a valid caravan, the heavier one', async () => {
    await share(van);
    await change(phone, van, { emptyMassKg: 1400 });
    await change(tablet, van, { gvmKg: 1300, name: 'Renamed' });
    await meet();
    expect(dataOn(phone, van)).toMatchObject({ emptyMassKg: 1400, gvmKg: 1500, name: 'Renamed' });
    expect(told()).toMatchObject([{ reason: 'misfit', field: 'gvmKg' }]);
  });

  test("a trip's two dates both change, unless it would end before it starts", async () => {
    const [fitting, crossed] = [trip('Fitting'), trip('Crossed')];
    await share(fitting, crossed);
    for (const one of [fitting, crossed]) await change(phone, one, { startDate: '2026-06-10' });
    await change(tablet, fitting, { endDate: '2026-06-20' });
    await change(tablet, crossed, { endDate: '2026-06-05' });
    await meet();
    expect(dataOn(phone, fitting)).toMatchObject({
      startDate: '2026-06-10',
      endDate: '2026-06-20',
    });
    expect(tripFormSchema.safeParse(dataOn(phone, crossed)).success).toBe(true);
    expect(told()).toMatchObject([{ reason: 'misfit', name: 'Crossed' }]);
  });

  test('zones and tank levels merge member by member', async () => {
    const [fresh, waste] = [randomUUID(), randomUUID()];
    const zonesWith = (at, fields) => van.data.zones.with(at, { ...van.data.zones[at], ...fields });
    await share(van, summer);
    await change(phone, van, { zones: zonesWith(0, { xMm: 2500 }) });
    await change(tablet, van, { zones: zonesWith(0, { label: 'Locker' }) });
    await change(phone, summer, { levels: { [fresh]: 40, [waste]: 5 } });
    await change(tablet, summer, { levels: { [fresh]: 10 } });
    await meet();
    expect(dataOn(phone, van).zones[0]).toMatchObject({ xMm: 2500, label: 'Locker' });
    expect(dataOn(tablet, summer).levels).toEqual({ [fresh]: 40, [waste]: 5 });
  });

  test('units and language, also if each device made the settings', async () => {
    const settings = { type: 'settings', id: settingsId };
    await phone.edit([{ ...settings, data: { units: 'imperial' } }]);
    await tablet.edit([{ ...settings, data: { language: 'de' } }]);
    await meet();
    expect(dataOn(phone, settings)).toMatchObject({ units: 'imperial', language: 'de' });
  });

  test('a clock that once ran fast does not win later conflicts', async () => {
    await share(van);
    phone.clockOffsetMs = 400 * 86_400_000;
    await change(phone, van, { name: 'From the future' });
    await syncInTurn();
    phone.clockOffsetMs = -60_000;
    await change(phone, van, { name: 'Earlier' });
    await change(tablet, van, { name: 'Later' });
    await meet();
    expect(dataOn(phone, van).name).toBe('Later');
  });

  const set = (fields) => (device, crates) => change(device, crates, fields);
  const add = (more) => (device, crates) =>
    change(device, crates, { qty: dataOn(device, crates).qty + more });
  const move = (qty, to) => (device, crates) =>
    device.edit(
      changePart({ ...dataOn(device, crates), id: crates.id }, qty, to, randomUUID).map(
        ({ id, ...data }) => ({ type: 'loadItem', id, data }),
      ),
    );
  const [z2, z3, car] = [{ zone: 'Z2' }, { zone: 'Z3' }, { place: 'car' }];
  const loadOn = (device) =>
    allOn(device, 'loadItem')
      .map(({ qty, massKg, zone, place }) => `${qty}×${massKg} ${place === 'car' ? place : zone}`)
      .sort()
      .join(', ');
  async function shareCrates(qty) {
    const crates = item(summer, 'Crate');
    Object.assign(crates.data, { zone: 'Z5', qty });
    await share(van, summer, crates);
    return crates;
  }

  test.each([
    ['both add', 1, add(2), add(1), '4×32 Z5'],
    ['both move one', 2, move(1, z3), move(1, z3), '1×32 Z3, 1×32 Z3'],
    ['a correction and a move', 1, set({ massKg: 48 }), move(1, z2), '1×48 Z2'],
    ['a correction and a split', 3, set({ massKg: 48 }), move(1, z2), '1×48 Z2, 2×48 Z5'],
    ['an addition and a deletion', 1, add(2), set(null), '2×32 Z5'],
    ['an addition and a move to the car', 1, add(2), move(1, car), '1×32 car, 2×32 Z5'],
    ['a move and a move to the car', 1, move(1, z2), move(1, car), '1×32 Z2'],
    ['both take the same ones', 3, move(2, z2), move(2, car), '1×32 car, 2×32 Z2'],
    ['both remove the last', 1, set(null), set(null), ''],
    ['more than a row holds', 1, add(60), add(60), '22×32 Z5, 99×32 Z5'],
  ])('%s', async (_, qty, onPhone, onTablet, load) => {
    const crates = await shareCrates(qty);
    await onPhone(phone, crates);
    await onTablet(tablet, crates);
    await meet();
    expect([loadOn(phone), loadOn(tablet)]).toEqual([load, load]);
  });

  test.each([
    ['is lost if the other moves the item', placeFields('Z2'), false],
    ['is lost if the other puts it in the car', placeFields('car'), false],
    ['stays if the other renames it', { name: 'Box' }, true],
  ])('a tick %s', async (_, fields, packed) => {
    const crates = await shareCrates(1);
    await change(phone, crates, fields);
    await change(tablet, crates, { packed: true });
    await meet();
    expect(dataOn(phone, crates)).toMatchObject({ ...fields, packed });
  });

  test('a child whom both take out of the car leaves once', async () => {
    const [adult, child] = [
      { kind: 'adult', massKg: 75 },
      { kind: 'child', massKg: 30 },
    ];
    summer.data.occupants = [adult, child, child];
    await share(van, summer);
    for (const device of [phone, tablet])
      await change(device, summer, { occupants: [adult, child] });
    await meet();
    expect(dataOn(phone, summer).occupants).toEqual([adult, child]);
  });

  test('of two answers to what the empty mass includes, the one that takes off less stands', async () => {
    await share(van);
    await change(phone, van, { included: { gas: 10, tank: null, battery: null } });
    await change(tablet, van, { included: { gas: 24, tank: null, battery: null } });
    await meet();
    expect(dataOn(phone, van).included.gas).toBe(10);
  });

  function assessOn(device) {
    const all = (type) => entitiesOn(device, type);
    const records = { fittings: all('fitting'), weighings: all('weighing'), cars: [] };
    const outfit = outfitOf({ ...records, caravan: all('caravan')[0] }, dataOn(device, summer));
    return assessLoad(outfit, all('loadItem'));
  }

  test('gas that both hand over to the caravan counts once', async () => {
    const [gas, fittingId] = [item(summer, 'Gas, 11 kg steel bottle'), randomUUID()];
    Object.assign(gas.data, { zone: 'Z1', massKg: 24, qty: 2 });
    await share(van, summer, gas);
    for (const device of [phone, tablet]) {
      const items = entitiesOn(device, 'loadItem');
      const { fittings, plans } = adoptFittings(van.id, [], [summer], items, () => fittingId);
      await device.edit(fittings.map(({ id, ...data }) => ({ type: 'fitting', id, data })));
      await change(device, summer, { levels: plans[0].levels });
      await change(device, gas, null);
    }
    await meet();
    expect([assessOn(phone).totalKg, assessOn(tablet).totalKg]).toEqual([1248, 1248]);
    expect(told()).toEqual([]);
  });

  test('a fitting that the weighing device had not seen adds to its reading', async () => {
    await share(van, summer);
    await phone.edit([weighing(van, 77)]);
    await tablet.edit([fitting(van, 'equipment', 40, 'wheels')]);
    await meet();
    for (const device of [phone, tablet]) expect(assessOn(device).tongueKg).toBeCloseTo(81.5);
  });

  test('bikes put on a rack that the other removed keep their mass', async () => {
    const [rack, bikes] = [fitting(van, 'drawbarRack', 8, 'drawbar'), item(summer, 'Bikes')];
    await share(van, summer, rack, bikes);
    await change(phone, rack, null);
    await change(tablet, bikes, placeFields('drawbarRack'));
    await meet();
    for (const device of [phone, tablet]) expect(assessOn(device).placeKg.Z4).toBe(32);
  });

  test('removing the last crate on both takes none of those added afterwards', async () => {
    const crates = await shareCrates(1);
    const crate = dataOn(phone, crates);
    for (const device of [phone, tablet]) await change(device, crates, null);
    await phone.sync();
    await phone.edit([{ ...crates, data: { ...crate, qty: 2 } }]);
    await meet();
    expect(loadOn(tablet)).toBe('2×32 Z5');
  });

  test('Undo takes back only its own bike', async () => {
    const bike = item(summer, 'Bike');
    await share(van, summer);
    const undo = await phone.edit([bike]);
    await syncInTurn();
    await add(1)(tablet, bike);
    if (firstName === 'tablet') await meet();
    await phone.edit(undo);
    await meet();
    expect(loadOn(tablet)).toBe('1×32 Z4');
  });

  test('an addition whose reply was lost counts once, also after a new sign-in', async () => {
    const crates = await shareCrates(1);
    await add(2)(phone, crates);
    line.losesReplies = true;
    await expect(phone.sync()).rejects.toThrow('No signal');
    line.losesReplies = false;
    await add(1)(phone, crates);
    await add(5)(tablet, crates);
    phone.name = 'phone, signed in again';
    await phone.start();
    await meet();
    expect(loadOn(tablet)).toBe('9×32 Z5');
  });

  test('an entry written in a deleted trip is rescued, with its photos', async () => {
    const [journey, photoKeys] = [trip(), [randomUUID()]];
    await share(journey, entry(journey, 'Seen and deleted'));
    await change(phone, journey, null);
    await tablet.edit([entry(journey, 'Unseen', photoKeys)]);
    await meet();
    const [{ recordId, ...note }] = told();
    expect(note).toEqual({ reason: 'rescued', name: 'Brittany' });
    expect(dataOn(tablet, journey)).toBeNull();
    expect(dataOn(tablet, { type: 'trip', id: recordId })).toMatchObject(journey.data);
    expect(allOn(phone, 'diaryEntry')).toMatchObject([
      { tripId: recordId, text: 'Unseen', photoKeys },
    ]);
  });

  test('an entry keeps the text of one device and the photos of both', async () => {
    const [journey, one, two] = [trip(), randomUUID(), randomUUID()];
    const day = entry(journey);
    await share(journey, day);
    await change(phone, day, { text: 'Sun', photoKeys: [one] });
    await change(tablet, day, { photoKeys: [two] });
    await meet();
    expect(dataOn(tablet, day).text).toBe('Sun');
    expect(dataOn(phone, day).photoKeys.toSorted()).toEqual([one, two].sort());
    expect(allOn(phone, 'diaryEntryVersion')).toEqual([]);
  });

  test('a pending change in a store of 0.2.0 opens, and erases no weighing', async () => {
    await share(van);
    const key = `record/caravan/${van.id}`;
    const { base, data } = JSON.parse(tablet.disk.get(key));
    const stored = { format: 1, updatedAt: new Date().toISOString(), pending: true, base };
    tablet.disk.set(key, JSON.stringify({ ...stored, data: { ...data, odometerKm: 5 } }));
    await tablet.start();
    await change(phone, van, { emptyTongueKg: 50, doorSide: 'left' });
    await meet();
    expect(dataOn(tablet, van)).toMatchObject({
      emptyTongueKg: 50,
      doorSide: 'left',
      odometerKm: 5,
    });
  });
});

describe('beside a release that is one field ahead', () => {
  const today = { ...recordSchemas };
  const next = {
    trip: today.trip.extend({ mood: z.string().default('fine'), colour: z.string().optional() }),
    diaryEntry: today.diaryEntry.extend({
      pitch: today.diaryEntry.shape.pitch.unwrap().extend({ town: z.string() }).optional(),
    }),
  };
  async function ahead(work) {
    const before = { ...recordSchemas };
    Object.assign(recordSchemas, next);
    try {
      return await work();
    } finally {
      Object.assign(recordSchemas, before);
    }
  }
  let journey;
  beforeEach(async () => {
    line.onServer = ahead;
    await phone.edit([(journey = trip())]);
    await phone.sync();
    await ahead(() => tablet.sync());
  });

  test("the server adds no default to the older app's trip", async () => {
    expect((await liveRecords(api))[0].data).toEqual(journey.data);
    expect(dataOn(tablet, journey).mood).toBe('fine');
  });

  test('the older app shows and edits what the newer wrote, and wipes nothing', async () => {
    const day = entry(journey);
    const pitch = { name: 'Ty Nadan', lat: 47.9, lon: -3.5 };
    await ahead(async () => {
      await change(tablet, journey, { mood: 'grand', colour: 'red' });
      await tablet.edit([{ ...day, data: { ...day.data, pitch: { ...pitch, town: 'Locunolé' } } }]);
      await tablet.sync();
    });
    await phone.sync();
    await phone.start();
    expect(dataOn(phone, journey)).toEqual(journey.data);
    await change(phone, journey, { title: 'Finistère' });
    await change(phone, day, { pitch: { ...pitch, name: 'Le Ty Nadan' } });
    await phone.sync();

    const [held, heldDay] = (await liveRecords(api)).map(({ data }) => data);
    expect(held).toMatchObject({ title: 'Finistère', mood: 'grand', colour: 'red' });
    expect(heldDay.pitch).toMatchObject({ name: 'Le Ty Nadan', town: 'Locunolé' });
    await ahead(() => phone.start());
    expect(dataOn(phone, journey)).toEqual(held);
  });

  test.each([true, false])('a whole record resets nothing (with a base: %s)', async (hasBase) => {
    await ahead(async () => {
      await change(tablet, journey, { mood: 'grand', colour: 'red' });
      await tablet.sync();
      const [base] = await liveRecords(api);
      const updatedAt = new Date(Date.now() + 1000).toISOString();
      const whole = { ...journey, updatedAt, data: { ...journey.data, title: 'Finistère' } };
      expect(await push(api, 'program', { ...whole, ...(hasBase && { base }) })).toMatchObject([
        {
          status: 'accepted',
          record: { data: { title: 'Finistère', mood: 'grand', colour: 'red' } },
        },
      ]);
    });
  });
});

describe('the route of an entry that is deleted while another device writes in it', () => {
  let journey, day;
  const part = (lat) => ({
    ...{ type: 'routePart', id: randomUUID() },
    data: { entryId: day.id, lat, lon: '0', time: '' },
  });
  const deleteOnPhone = (record) => change(phone, record, null);
  const writeOnTablet = (...more) =>
    tablet.edit([{ ...day, data: { ...day.data, text: 'Sun' } }, ...more]);
  const keptOn = (records) =>
    records.flatMap(({ type, data }) => (type === 'keptRoutePart' && data?.lat) || []).sort();
  async function expectKept(lats) {
    await syncInTurn();
    expect(keptOn(await liveRecords(api))).toEqual(lats);
    for (const device of [phone, tablet]) expect(keptOn(device.records.all())).toEqual(lats);
  }
  beforeEach(() => {
    journey = trip();
    day = entry(journey);
    return share(journey, day, part('1'), part('2'));
  });

  test('is kept by the server if the deletion arrives last, until the trip goes', async () => {
    await writeOnTablet(part('3'));
    await tablet.sync();
    await deleteOnPhone(day);
    await phone.sync();
    expect(keptOn(phone.records.all())).toEqual(['1', '2', '3']);
    await expectKept(['1', '2', '3']);
    await deleteOnPhone(journey);
    await expectKept([]);
  });

  test('is kept by the writing device if the deletion arrived first', async () => {
    await deleteOnPhone(day);
    await phone.sync();
    await writeOnTablet(part('3'));
    await expectKept(['1', '2', '3']);
  });

  test('is kept if that device reads of the deletion before it can send', async () => {
    await deleteOnPhone(day);
    await phone.sync();
    await writeOnTablet();
    line.failsPushes = true;
    await expect(tablet.sync()).rejects.toThrow('No signal');
    await tablet.start();
    line.failsPushes = false;
    await expectKept(['1', '2']);
  });

  test('is rescued with the text, if the whole trip was deleted', async () => {
    await writeOnTablet();
    await tablet.sync();
    await deleteOnPhone(journey);
    await expectKept(['1', '2']);
  });

  test('is not kept if nobody else wrote in it', async () => {
    await deleteOnPhone(day);
    await expectKept([]);
  });
});
