import { randomUUID } from 'node:crypto';
import { useTestServer } from './harness';
import { Device } from './simulation/device';
import { entry, liveRecords, pull, trip } from './sync-records';

const server = useTestServer();
let api, phone, tablet, journey, day, failsPushes;

const part = (lat) => ({
  ...{ type: 'routePart', id: randomUUID() },
  data: { entryId: day.id, lat, lon: '0', time: '' },
});
const keptOn = (records) =>
  records
    .filter(({ type, data }) => type === 'keptRoutePart' && data)
    .map(({ data }) => data.lat)
    .sort();
const deleteOnPhone = (record) => phone.edit([{ ...record, data: null }]);
const writeOnTablet = (...more) =>
  tablet.edit([{ ...day, data: { ...day.data, text: 'Sun' } }, ...more]);

async function expectKept(lats) {
  for (const device of [phone, tablet, phone]) await device.sync();
  expect(keptOn(await liveRecords(api))).toEqual(lats);
  for (const device of [phone, tablet]) expect(keptOn(device.records.all())).toEqual(lats);
}

beforeEach(async () => {
  ({ api } = await server.signIn());
  failsPushes = false;
  const network = {
    idle: () => undefined,
    async carry(_device, kind, request) {
      if (kind === 'pull') return pull(api, request);
      if (failsPushes) throw new Error('No signal');
      return (await api.post('/sync/push').send(request).expect(200)).body;
    },
  };
  [phone, tablet] = ['phone', 'tablet'].map((name) => new Device(name, 0, network));
  journey = trip();
  day = entry(journey);
  await phone.start();
  await tablet.start();
  await phone.edit([journey, day, part('1'), part('2')]);
  await phone.sync();
  await tablet.sync();
});

describe('the route of an entry that is deleted while another device writes in it', () => {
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
    failsPushes = true;
    await expect(tablet.sync()).rejects.toThrow('No signal');
    await tablet.start();
    failsPushes = false;
    await expectKept(['1', '2']);
  });

  test('is rescued with the text, if the whole trip was deleted', async () => {
    await writeOnTablet();
    await tablet.sync();
    await deleteOnPhone(journey);
    await expectKept(['1', '2']);
  });
});

test('nothing is kept of an entry that nobody else wrote in', async () => {
  await deleteOnPhone(day);
  await expectKept([]);
});
