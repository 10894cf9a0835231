import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { setTimeout as wait } from 'node:timers/promises';
import {
  createDatabase,
  scratchFolder,
  startMailbox,
  startObjectStore,
  startServerProcess,
} from '@caravan/testkit';
import { Client } from 'pg';
import request from 'supertest';
import { digest } from '../src/core/digest';
import { newEmail } from './harness';
import { startNginx } from './nginx';
import { uploadPhoto } from './photos';
import { runBackup } from './processes';
import { liveRecords, pull, push, trip } from './sync-records';

jest.setTimeout(180_000);

let mailbox, store, settings, servers, nginx;

const apiOf = (server, { token }) => request.agent(server.url).auth(token, { type: 'bearer' });

async function signInThroughNginx() {
  const email = newEmail();
  await nginx.send('post', '/auth/code').send({ email }).expect(200);
  return (
    await nginx
      .send('post', '/auth/verify')
      .send({ email, code: mailbox.codeFor(email) })
      .expect(200)
  ).body;
}

beforeAll(async () => {
  [mailbox, store] = await Promise.all([startMailbox(), startObjectStore()]);
  const DATABASE_URL = await createDatabase(process.env.TEST_POSTGRES_URL);
  settings = {
    NODE_ENV: 'production',
    TRUSTED_PROXIES: '1',
    SMTP_URL: mailbox.url,
    DATABASE_URL,
    ...store.env,
  };
  // Both at once, on an empty database.
  servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  nginx = await startNginx(servers);
});

afterAll(() => Promise.all([nginx, ...servers, store, mailbox].map((part) => part.close())));

test('two processes share sessions, records and photos', async () => {
  const account = await signInThroughNginx();
  const [first, second] = servers.map((server) => apiOf(server, account));
  await push(first, 'phone', trip());
  expect(await liveRecords(second, 'trip')).toHaveLength(1);
  await second.get(`/media/${await uploadPhoto(first)}`).expect(200);
  await first.post('/auth/sign-out').expect(204);
  await second.get('/me').expect(401);
});

test('they share the limit on codes for an address', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 10; sent++)
    await request(servers[sent % 2].url)
      .post('/auth/code')
      .send({ email })
      .expect(200);
  await nginx.send('post', '/auth/code').send({ email }).expect(429);
});

test("the limit for an IP address counts the client's real one, whatever it claims", async () => {
  const askFrom = (address) =>
    nginx.send('post', '/auth/code', address).send({ email: newEmail() });
  await askFrom('127.0.0.2').expect(200);
  const database = new Client(settings.DATABASE_URL);
  await database.connect();
  await database.query('update rate_counters set count = 600 where key = $1', [
    digest('codes per IP:127.0.0.2'),
  ]);
  await database.end();

  await askFrom('127.0.0.2').set('x-forwarded-for', '127.0.0.9').expect(429);
  await askFrom('127.0.0.3').expect(200);
});

test('a stopping process finishes its requests, and nginx carries on with the other', async () => {
  const account = await signInThroughNginx();
  const headers = {
    authorization: `Bearer ${account.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slowPush = httpRequest(`${servers[0].url}/sync/push`, { method: 'POST', headers });
  await once(slowPush, 'continue');
  const stopped = servers[0].stop();
  await wait(500);
  slowPush.end(JSON.stringify({ deviceId: 'phone', records: [trip()] }));
  const [reply] = await once(slowPush, 'response');
  expect(reply.resume().statusCode).toBe(200);
  await stopped;

  expect(await liveRecords(apiOf(servers[1], account), 'trip')).toHaveLength(1);
  await signInThroughNginx();
  await servers[0].start();
});

test('a backup restores into an empty store too, with everyone signed out and no trip shared', async () => {
  const account = await signInThroughNginx();
  const api = apiOf(servers[1], account);
  const folder = scratchFolder();
  const backup = (action, env) => runBackup(env, action, folder);

  const before = trip('Before');
  await push(api, 'phone', before);
  await api.post(`/trips/${before.id}/share`).expect(201);
  const photoKey = await uploadPhoto(api);
  await api
    .post('/pitches')
    .send({ name: 'Reed Bay', lat: 45.5, lon: 10.7, type: 'campsite', description: '' })
    .expect(201);
  backup('save', settings);
  await push(api, 'phone', trip('After'));
  const { cursor } = await pull(api);
  expect(() => backup('restore', settings)).toThrow('already exists');

  const newStore = await startObjectStore();
  const newSettings = {
    ...settings,
    ...newStore.env,
    DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
  };
  let restored;
  try {
    backup('restore', newSettings);
    restored = await startServerProcess(newSettings);
    await apiOf(restored, account).get('/me').expect(401);
    const { email } = account.user;
    await request(restored.url).post('/auth/code').send({ email }).expect(200);
    const code = mailbox.codeFor(email);
    const restoredApi = apiOf(
      restored,
      (await request(restored.url).post('/auth/verify').send({ email, code })).body,
    );
    await restoredApi.get(`/trips/${before.id}`).expect(404);
    await restoredApi.get(`/media/${photoKey}`).expect(200);
    expect((await restoredApi.get('/pitches?lat=45.5&lon=10.7&radius=5')).body.items).toMatchObject(
      [{ name: 'Reed Bay' }],
    );
    expect(await pull(restoredApi, cursor)).toMatchObject({
      restarted: true,
      records: [{ data: { title: 'Before' } }],
    });
  } finally {
    await restored?.close();
    await newStore.close();
    folder.remove();
  }
});
