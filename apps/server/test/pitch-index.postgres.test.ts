// Each server process searches its own copy of the pitches, which must follow every other writer.
import { setTimeout } from 'node:timers/promises';
import { createDatabase, startPostgres } from '@caravan/testkit';
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { addPitch, around, decide, idsOf, read, review, signInModerator } from './community';
import { startTestServer, useTestServer } from './harness';

const server = useTestServer();
let second, writer, reader;

beforeAll(async () => {
  second = await startTestServer({ DATABASE_URL: server.config.DATABASE_URL });
  writer = await signInModerator(server);
  reader = await second.signIn();
});
afterAll(() => second.close());

const near = async (place, person = reader) =>
  (await read(person, '/pitches', { lat: place.lat, lon: place.lon, radius: 5 })).items;

test('each write shows in the very next search of another server', async () => {
  const pitch = await addPitch(writer);
  expect(await near(pitch)).toMatchObject([{ id: pitch.id, reviewCount: 0, topTip: null }]);

  await review(writer, pitch, { stars: 5, tip: 'Gate shuts at ten' });
  const rated = await read(reader, '/pitches/clusters', { ...around(pitch, 0.1), minRating: 5 });
  expect(rated.pitches).toMatchObject([{ id: pitch.id, avgRating: 5 }]);
  expect(await near(pitch)).toMatchObject([{ topTip: 'Gate shuts at ten' }]);

  const described = { description: 'Two lines:\n"Süd" ⛺' };
  await writer.api.patch(`/pitches/${pitch.id}`).send(described).expect(200);
  expect(await near(pitch)).toMatchObject([described]);

  const moved = { lat: 60, lon: 20 };
  await writer.api.patch(`/pitches/${pitch.id}`).send(moved).expect(200);
  expect(await near(pitch)).toEqual([]);
  expect(await near(moved)).toMatchObject([moved]);

  await decide(writer, 'hide', 'pitch', pitch);
  expect(await near(moved)).toEqual([]);
  await decide(writer, 'restore', 'pitch', pitch);
  expect(idsOf(await near(moved))).toEqual([pitch.id]);
  await writer.api.delete(`/pitches/${pitch.id}`).expect(204);
  expect(await near(moved)).toEqual([]);
});

test('writers who search at once each find their own write', () =>
  Promise.all(
    Array.from({ length: 8 }, async () => {
      const person = await server.signIn();
      for (let round = 0; round < 3; round++) {
        const pitch = await addPitch(person);
        expect(idsOf(await near(pitch))).toEqual([pitch.id]);
      }
    }),
  ));

test.each([
  ['commit', 0],
  ['rollback', 1],
])('a write that ends in %s after a later one was seen is not missed', async (end, listed) => {
  const pitch = await addPitch(writer);
  const slow = new Client(server.config.DATABASE_URL);
  await slow.connect();
  try {
    await slow.query('begin');
    await slow.query('update pitches set hidden = true where id = $1', [pitch.id]);
    expect(await near(await addPitch(writer))).toHaveLength(1);
    expect(await near(pitch)).toHaveLength(1);
    await slow.query(end);
  } finally {
    await slow.end();
  }
  expect(await near(pitch)).toHaveLength(listed);
});

test('a database that comes back without its last writes is read afresh', async () => {
  const postgres = await startPostgres();
  const own = await startTestServer({ DATABASE_URL: await createDatabase(postgres.url) });
  try {
    const person = await own.signIn();
    const pitch = await addPitch(person);
    expect(await near(pitch, person)).toHaveLength(1);
    // As a replica that never heard of the pitch.
    await own.orm.execute(sql`truncate pitches, pitch_changes cascade`);
    postgres.crash();
    postgres.start();
    while ((await own.stranger.get('/health')).status !== 200) await setTimeout(50);
    expect(await near(pitch, person)).toEqual([]);
  } finally {
    await own.close();
    postgres.close();
  }
});
