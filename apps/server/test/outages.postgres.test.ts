// Whatever fails, nothing acknowledged is lost, the message is true, and work resumes by itself.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { cliPath, startPostgres } from '@caravan/testkit';
import { Client } from 'pg';
import { addPitch, read } from './community';
import { samplePhoto, sendFile } from './photos';
import { databases, onPostgres, startBuiltServer } from './processes';
import { push, trip } from './sync-records';

jest.setTimeout(180_000);

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function start(settings) {
  const server = await startBuiltServer({ LOG_LEVEL: 'silent', ...settings });
  cleanUps.push(server.close);
  return server;
}

async function until(isDone) {
  for (let tries = 0; !(await isDone()); tries++) {
    if (tries === 3000) throw new Error(`Still waiting for ${isDone}`);
    await wait(20);
  }
}

/** Pushes, uploads and adds pitches as devices do: each write is sent again until it is acknowledged. */
async function keepWriting(server) {
  const [account, photo] = [await server.signIn(), await samplePhoto()];
  const { api } = account;
  const kinds = {
    pushes: () => {
      const records = Array.from({ length: 20 }, () => trip());
      const send = () => api.post('/sync/push').send({ deviceId: 'phone', records });
      return { ids: records.map(({ id }) => id), send };
    },
    uploads: (key = randomUUID()) => ({ ids: [key], send: () => sendFile(api, photo, key) }),
    pitches: (id = randomUUID()) => ({
      ids: [id],
      send: () => api.post('/pitches').send({ id, name: 'Field', lat: 50, lon: 8, type: 'free' }),
    }),
  };
  const acknowledged = { pushes: [], uploads: [], pitches: [] };
  const failures = [];
  const rounds = [];
  let isStopped = false;
  const writers = Object.keys(kinds).flatMap((kind) =>
    [0, 1].map(async () => {
      const writer = rounds.push(0) - 1;
      for (; !isStopped; rounds[writer]++) {
        const { ids, send } = kinds[kind]();
        await until(async () => {
          const reply = await send().catch(() => undefined);
          if (!reply?.ok)
            failures.push(reply ? `${reply.status} ${reply.body.message}` : 'no reply');
          return reply?.ok;
        });
        acknowledged[kind].push(...ids);
      }
    }),
  );
  const stop = () => ((isStopped = true), Promise.all(writers));
  cleanUps.push(stop);

  return {
    failures,
    progress(before = [...rounds]) {
      return until(() => rounds.every((count, writer) => count > before[writer] + 1));
    },
    /** Everything acknowledged is there, once. */
    async stopAndCheck() {
      await stop();
      const pulled = [];
      for (let page = { more: true }; page.more; pulled.push(...page.records))
        page = await read(account, '/sync/pull', { since: page.cursor });
      expect(pulled.map(({ id }) => id).sort()).toEqual(acknowledged.pushes.sort());
      const { photos, pitches } = await read(account, '/me/export');
      expect(photos.map(({ key }) => key).sort()).toEqual(acknowledged.uploads.sort());
      for (const key of acknowledged.uploads) await api.get(`/media/${key}`).expect(200);
      expect(pitches.map(({ id }) => id).sort()).toEqual(acknowledged.pitches.sort());
      const world = { west: -180, east: 180, south: -90, north: 90 };
      expect((await read(account, '/pitches/clusters', world)).total).toBe(pitches.length);
    },
  };
}

test.each(databases)('a server killed while it writes loses nothing (%s)', async (_, settings) => {
  const server = await start(await settings());
  const load = await keepWriting(server);
  for (let kills = 0; kills < 2; kills++) {
    await load.progress();
    await server.stop('SIGKILL');
    await server.start();
  }
  await load.progress();
  await load.stopAndCheck();
  expect(new Set(load.failures)).toEqual(new Set(['no reply']));
});

test('when its disk takes no more, the embedded database ends the server and loses nothing', async () => {
  const server = await start({});
  const load = await keepWriting(server);
  await load.progress();
  // From here on, the server cannot write past the first 64 KB of any file.
  execFileSync('prlimit', [`--pid=${server.pid()}`, '--fsize=65536']);
  await until(() => server.pid() === undefined);
  await server.start();
  await load.progress();
  await load.stopAndCheck();
});

test('a first start that is cut short leaves nothing in the way of the next', async () => {
  const server = await start({});
  await server.stop();
  const { DATA_DIR } = server.env;
  rmSync(DATA_DIR, { recursive: true });
  const first = spawn(process.execPath, [cliPath, 'serve'], { env: server.env });
  const isWritingTables = (name) => existsSync(join(DATA_DIR, name, 'base'));
  await until(() => existsSync(DATA_DIR) && readdirSync(DATA_DIR).some(isWritingTables));
  first.kill('SIGKILL');
  await once(first, 'exit');
  await server.start();
  await server.signIn();
});

const databaseAway = '503 The server cannot reach its database. Try again in a moment.';

test('a server outlives crashes of PostgreSQL under load, and says what is wrong', async () => {
  const postgres = await startPostgres();
  cleanUps.push(postgres.close);
  const load = await keepWriting(await start({ DATABASE_URL: postgres.url }));
  for (let crashes = 0; crashes < 3; crashes++) {
    await load.progress();
    const before = load.failures.length;
    postgres.crash();
    await until(() => load.failures.length > before + 10).finally(postgres.start);
  }
  await load.progress();
  await load.stopAndCheck();
  expect(new Set(load.failures)).toEqual(new Set([databaseAway]));
});

async function connect({ env }) {
  const client = new Client(env.DATABASE_URL);
  await client.connect();
  cleanUps.push(() => client.end());
  return client;
}

test('a database that does not answer is a 503, and the abandoned write never lands', async () => {
  const server = await start({ ...(await onPostgres()), DATABASE_TIMEOUT_SECONDS: '2' });
  const account = await server.signIn();
  const [abandoned, later] = [trip(), trip()];
  const blocker = await connect(server);
  await blocker.query('begin; lock table sync_commits in share mode');
  const body = { deviceId: 'phone', records: [abandoned] };
  await account.api
    .post('/sync/push')
    .send(body)
    .expect(503, /database/);
  await blocker.query('rollback');

  await push(account.api, 'phone', later);
  expect((await read(account, '/sync/pull')).records).toMatchObject([{ id: later.id }]);
});

test('a write whose account is deleted meanwhile is no fault', async () => {
  const server = await start(await onPostgres());
  const [pitch, { api, user }] = [await addPitch(await server.signIn()), await server.signIn()];
  const [eraser, watcher] = [await connect(server), await connect(server)];
  await eraser.query(`begin; delete from users where id = '${user.id}'`);
  const review = () => api.post(`/pitches/${pitch.id}/reviews`).send({ stars: 3 });
  const reply = review().then();
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await until(async () => (await watcher.query(waiting)).rowCount);
  await eraser.query('commit');
  expect(await reply).toMatchObject({ status: 503, text: expect.stringContaining('not saved') });
  await review().expect(401);
});
