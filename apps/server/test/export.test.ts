import { once } from 'node:events';
import { get } from 'node:http';
import { packRoute, readGpx } from '@caravan/rules';
import { unzip } from '@caravan/testkit';
import { v7 } from 'uuid';
import { AccountData } from '../src/core/account-data.service';
import { read } from './community';
import { useTestServer } from './harness';
import { uploadPhoto } from './photos';
import { at, caravan, edited, entry, item, plan, push, trip } from './sync-records';

const server = useTestServer();
const record = (type, data) => ({ type, id: v7(), updatedAt: at(0), data });
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

test('children sit in their own parents, across the batches in which they are read', async () => {
  const owner = await server.signIn();
  const van = caravan();
  const plans = many(103, () => plan(van));
  const itemCounts = [100, 0, 150, ...many(99, () => 1), 2];
  const items = plans.flatMap((one, nth) => many(itemCounts[nth], (n) => item(one, `${nth}.${n}`)));
  await push(owner.api, 'phone', van, ...plans, ...items);
  await push(owner.api, 'phone', edited(plans[0], 1, { name: 'Changed "last"\n' }));

  const { loadPlans, loadItems, trips } = await read(owner, '/me/export');
  expect(loadPlans.at(-1).name).toBe('Changed "last"');
  expect(loadPlans).toHaveLength(103);
  for (const [nth, { id }] of plans.entries()) {
    const names = loadPlans.find((one) => one.id === id).items.map(({ name }) => name);
    expect(names).toEqual(many(itemCounts[nth], (n) => `${nth}.${n}`));
  }
  expect([loadItems, trips]).toEqual([undefined, []]);
});

test('routes, last services and children without a parent keep their shapes', async () => {
  const owner = await server.signIn();
  const [van, journey] = [caravan(), trip()];
  const day = edited(entry(journey), 0, { route: [{ lat: 9, lon: 9, t: null }] });
  const points = many(12_000, (n) => ({ lat: n / 1000, lon: 1, seconds: n }));
  const parts = packRoute(points).map((part) => record('routePart', { ...part, entryId: day.id }));
  const task = record('maintenanceTask', { caravanId: van.id, name: 'Brakes', intervalMonths: 12 });
  const services = many(120, (n) =>
    record('serviceRecord', {
      taskId: task.id,
      doneAt: n === 7 ? '2026-06-02' : '2026-06-01',
      km: n,
    }),
  );
  const stray = item(plan(van), 'Stray');
  await push(owner.api, 'phone', van, journey, day, ...parts.reverse(), task, ...services, stray);

  const exported = await read(owner, '/me/export');
  const { route } = exported.diaryEntries[0];
  expect(route.map(({ lat }) => lat)).toEqual([...points.map(({ lat }) => lat), 9]);
  expect(exported.maintenanceTasks).toMatchObject([{ lastDoneAt: '2026-06-02', lastDoneKm: 7 }]);
  expect(exported.serviceRecords).toHaveLength(120);
  expect(exported.loadItems).toMatchObject([{ name: 'Stray' }]);
});

const archiveOf = ({ api }) => api.get('/me/export/archive').responseType('blob');

test('the archive holds the export file, each photo, and each route as GPX', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const [key] = [await uploadPhoto(owner.api), await uploadPhoto(other.api)];
  const journey = trip('Tom & <Ann>');
  const day = edited(entry(journey, 'Rain', [key]), 0, {
    route: [{ lat: 1e-7, lon: -10, t: null }],
  });
  const points = many(6000, (n) => ({ lat: n / 1000, lon: 1, seconds: 1e9 + n }));
  const parts = packRoute(points).map((part) => record('routePart', { ...part, entryId: day.id }));
  await push(owner.api, 'phone', journey, day, entry(journey), ...parts.reverse());

  const files = await unzip(
    (await archiveOf(owner).expect('content-type', 'application/zip')).body,
  );
  const [json, photo, gpx] = [
    'caravan-load.json',
    `photos/${key}.jpg`,
    `routes/${day.data.date}-${day.id}.gpx`,
  ];
  expect(Object.keys(files).sort()).toEqual([json, photo, gpx]);
  expect(JSON.parse(files[json])).toEqual({
    ...(await read(owner, '/me/export')),
    exportedAt: expect.any(String),
  });
  expect(files[photo]).toEqual((await owner.api.get(`/media/${key}`)).body);
  const text = String(files[gpx]);
  expect(text).toContain('<name>Tom &#38; &#60;Ann&#62;, ');
  expect(text).toContain('<trkpt lat="0.0000001" lon="-10"></trkpt>');
  expect((await readGpx(text)).points.slice(0, -1)).toMatchObject(points);
});

test('an archive that fails half way breaks off, and one whose reader leaves ends', async () => {
  const [unlucky, leaver] = [await server.signIn(), await server.signIn()];
  let onEnd;
  const hasEnded = new Promise((resolve) => (onEnd = resolve));
  server.app.get(AccountData).add({
    async *files(userId) {
      if (userId === unlucky.user.id) throw new Error('The store went away');
      try {
        for (let nth = 0; ; nth++) yield { name: `${nth}.jpg`, content: [Buffer.alloc(2 ** 20)] };
      } finally {
        onEnd();
      }
    },
  });
  await expect(archiveOf(unlucky)).rejects.toThrow('aborted');
  const headers = { authorization: `Bearer ${leaver.token}` };
  let bytes = 0;
  const [reply] = await once(get(`${server.url}/me/export/archive`, { headers }), 'response');
  for await (const chunk of reply) if ((bytes += chunk.length) > 2 ** 20) break;
  await hasEnded;
});

test('a failure half way is a status and not half a file', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  async function* failing(userId) {
    yield ['x'.repeat(100_000)];
    if (userId === owner.user.id) throw new Error('The database went away');
  }
  server.app.get(AccountData).add({ export: async (_, userId) => ({ more: failing(userId) }) });
  await owner.api.get('/me/export').expect(500);
  expect((await read(other, '/me/export')).more).toHaveLength(1);
});
