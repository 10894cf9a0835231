import { createDatabase, startServerProcess } from '@caravan/testkit';
import request from 'supertest';
import { newEmail } from './harness';
import { caravan, deleted, liveRecords, plan, pull, push, trip } from './sync-records';

const servers = [];
beforeAll(async () => {
  const DATABASE_URL = await createDatabase(process.env.TEST_POSTGRES_URL);
  servers.push(
    await startServerProcess({ DATABASE_URL }),
    await startServerProcess({ DATABASE_URL }),
  );
});
afterAll(() => Promise.all(servers.map((server) => server.close())));

async function oneAccountOnBothServers() {
  const { token } = await servers[0].signIn(newEmail());
  return servers.map(({ url }) => request.agent(url).auth(token, { type: 'bearer' }));
}

test('a reader misses no record while eight writers push through two processes', async () => {
  const apis = await oneAccountOnBothServers();
  const written = [];
  let isWriting = true;
  const writing = Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let round = 0; round < 25; round++) {
        // Slow and quick transactions side by side, so that they would commit out of order.
        const records = Array.from({ length: writer < 2 ? 100 : 1 }, () => trip());
        await push(apis[writer % 2], `device ${writer}`, ...records);
        written.push(...records.map(({ id }) => id));
      }
    }),
  ).finally(() => (isWriting = false));

  const read = [];
  let cursor;
  let pulls = 0;
  for (let isLast = false; !isLast; pulls++) {
    const wasWriting = isWriting;
    const page = await pull(apis[pulls % 2], cursor);
    expect(page.restarted).toBe(false);
    read.push(...page.records.map(({ id }) => id));
    cursor = page.cursor;
    isLast = !wasWriting && !page.more;
  }
  await writing;
  expect(pulls).toBeGreaterThan(10);
  expect(read.sort()).toEqual(written.sort());
});

test('a child pushed while its parent is being deleted does not survive', async () => {
  const apis = await oneAccountOnBothServers();
  const vans = Array.from({ length: 30 }, () => caravan());
  await push(apis[0], 'phone', ...vans);
  for (const van of vans) {
    await Promise.all([
      push(apis[0], 'phone', deleted(van, 1)),
      push(apis[1], 'tablet', plan(van)),
    ]);
  }
  expect(await liveRecords(apis[0])).toEqual([]);
});

test('pushes that race the deletion of the account succeed or are signed out', async () => {
  const apis = await oneAccountOnBothServers();
  const pushes = Array.from({ length: 20 }, async (_, turn) => {
    if (turn === 10) await apis[1].delete('/me').expect(204);
    return (await apis[0].post('/sync/push').send({ deviceId: 'phone', records: [trip()] })).status;
  });
  const statuses = await Promise.all(pushes);
  expect(statuses.filter((status) => status !== 200 && status !== 401)).toEqual([]);
});
