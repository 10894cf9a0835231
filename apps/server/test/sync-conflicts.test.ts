// Both devices change the same thing.
import {
  change,
  dataOn,
  phone,
  share,
  syncInTurn,
  tablet,
  told,
  useTwoDevices,
} from './simulation/pair';
import { caravan, item, plan, record, stay } from './sync-records';

useTwoDevices();

describe.each(['phone', 'tablet'])('the %s syncs first', (firstName) => {
  const van = caravan();
  const meet = () => syncInTurn({ phone, tablet }[firstName]);
  async function merged(shared, onPhone, onTablet) {
    await share(van, shared);
    await change(phone, shared, onPhone);
    await change(tablet, shared, onTablet);
    await meet();
    expect(dataOn(tablet, shared)).toEqual(dataOn(phone, shared));
    return dataOn(phone, shared);
  }

  test("the lower of a zone's two limits stands, and the user is told", async () => {
    const limited = (limitKg) => ({
      zones: van.data.zones.with(0, { ...van.data.zones[0], limitKg }),
    });
    expect((await merged(van, limited(20), limited(35))).zones[0].limitKg).toBe(20);
    expect(told()).toMatchObject([{ reason: 'lower', field: 'limitKg', kept: 20, dropped: 35 }]);
  });

  test('the later of two taped lengths stands, and the user is told', async () => {
    const data = await merged(van, { axleToCouplingMm: 3900 }, { axleToCouplingMm: 4100 });
    expect(data.axleToCouplingMm).toBe(4100);
    expect(told()).toMatchObject([{ reason: 'later', field: 'axleToCouplingMm' }]);
  });

  test('the higher odometer reading stands', async () => {
    expect((await merged(van, { odometerKm: 9200 }, { odometerKm: 9000 })).odometerKm).toBe(9200);
    expect(told()).toEqual([]);
  });

  test('a family that both enter sits in the car once', async () => {
    const family = (childKg) => ({
      occupants: [
        { kind: 'adult', massKg: 75 },
        { kind: 'adult', massKg: 75 },
        { kind: 'child', massKg: childKg },
      ],
    });
    expect(await merged(plan(van), family(30), family(18))).toMatchObject(family(30));
    expect(told()).toMatchObject([{ reason: 'people', name: 'Summer' }]);
  });

  test('a tick does not cover things that the other added', async () => {
    const summer = plan(van);
    await share(van, summer);
    const data = await merged(item(summer), { qty: 3 }, { packed: true });
    expect(data).toMatchObject({ qty: 3, packed: false });
  });

  describe('a stay in a saved list', () => {
    const list = record('pitchList', { name: 'Brittany' });
    const booked = { arrival: '2026-06-01', departure: '2026-06-04', note: 'Booking 4711' };
    beforeEach(() => share(list));

    test('keeps both notes', async () => {
      const { note } = await merged(stay(list), { note: 'Booking 4711' }, { note: 'Pitch 12' });
      expect(note.split('\n').sort()).toEqual(['Booking 4711', 'Pitch 12']);
    });

    test('keeps its booking if the other adds the same pitch', async () => {
      const added = stay(list);
      await phone.edit([{ ...added, data: { ...added.data, ...booked } }]);
      await tablet.edit([
        { ...added, data: { ...added.data, arrival: null, departure: null, note: '' } },
      ]);
      await meet();
      expect(dataOn(tablet, added)).toMatchObject(booked);
    });

    test('keeps a booking that the removing device had not seen', async () => {
      expect(await merged(stay(list), booked, null)).toMatchObject(booked);
    });
  });
});
