import { randomUUID } from 'node:crypto';
import { deletionReceiptName } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import { v5 } from 'uuid';
import { digest } from '../src/core/digest';
import { addPitch, read, report, review } from './community';
import { useTestServer } from './harness';
import { photoFilesOf, uploadPhoto } from './photos';
import {
  at,
  caravan,
  deleted,
  edited,
  entry,
  item,
  liveRecords,
  plan,
  push,
  trip,
} from './sync-records';

const server = useTestServer();

/** The tables in which any row holds this text. */
async function tablesWith(text) {
  const { rows } = await server.orm.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const found = [];
  for (const { tablename } of rows) {
    const hits = await server.orm.execute(
      sql`select from ${sql.identifier(tablename)} as row where strpos(row::text, ${text}) > 0`,
    );
    if (hits.rows.length > 0) found.push(tablename);
  }
  return found;
}

/** An account that has used every feature. Each private text holds `secret`. */
async function seasonedAccount() {
  const owner = await server.signIn();
  const neighbour = await server.signIn();
  const secret = randomUUID().slice(0, 18);
  const { api } = owner;
  await api.patch('/me').send({ displayName: secret }).expect(200);
  const [diaryPhoto, pitchPhoto, unusedPhoto] = [
    await uploadPhoto(api),
    await uploadPhoto(api),
    await uploadPhoto(api),
  ];

  const [van, journey] = [caravan(secret), trip(secret)];
  const [summer, day] = [plan(van), entry(journey, secret, [diaryPhoto])];
  const run = {
    type: 'checklistRun',
    id: randomUUID(),
    updatedAt: at(0),
    data: { list: 'arrival', startedAt: at(0) },
  };
  const tick = {
    ...run,
    type: 'checklistTick',
    id: randomUUID(),
    data: { runId: run.id, itemId: randomUUID() },
  };
  const load = { zoneKg: {}, fittings: [], carId: null, carLoadKg: 75 };
  const outfit = Object.entries({
    fitting: { caravanId: van.id, kind: 'gas', name: secret, massKg: 24, spot: 'Z1' },
    weighing: { caravanId: van.id, date: '2026-06-01', tongueKg: 77, load },
    car: { name: secret },
  }).map(([type, data]) => ({ ...run, type, id: randomUUID(), data }));
  const dropped = item(summer, 'Dropped');
  await push(api, secret, van, summer, item(summer, secret), dropped, journey, day, run, tick);
  await push(api, secret, ...outfit);
  await push(
    api,
    'tablet',
    deleted(dropped, 1),
    edited(day, 1, { text: `${secret} again`, photoKeys: [] }),
  );

  const [own, other] = [await addPitch(owner), await addPitch(neighbour)];
  await api.post(`/pitches/${own.id}/photos`).send({ photoKey: pitchPhoto });
  await review(owner, other, { stars: 4, text: 'Level and quiet' });
  const theirReview = await review(neighbour, own, { stars: 2 });
  await report(owner, 'review', theirReview, { reason: secret });
  return {
    owner,
    neighbour,
    secret,
    own,
    other,
    tick,
    photos: [diaryPhoto, pitchPhoto, unusedPhoto],
  };
}

test('deleting an account leaves no trace in any table or file, and keeps its public work unnamed', async () => {
  const { owner, neighbour, secret, own, other, photos } = await seasonedAccount();
  const shared = trip(secret);
  await push(owner.api, 'phone', shared, entry(shared, secret, [photos[0]]));
  await owner.api.post(`/trips/${shared.id}/share`).expect(201);
  await report(neighbour, 'trip', shared);
  const secondDevice = await server.signIn(owner.user.email);
  await server.stranger.post('/auth/code').send({ email: owner.user.email }).expect(200);
  await push(neighbour.api, 'phone', trip('Untouched'));
  const traces = [secret, owner.user.id, owner.user.email, digest(owner.user.email), ...photos];
  for (const trace of traces) expect(await tablesWith(trace)).not.toEqual([]);
  await neighbour.api.get(`/media/${photos[1]}`).expect(200);
  expect(photoFilesOf(server)).not.toEqual([]);

  await owner.api.delete('/me').expect(204);
  await owner.api.get('/me').expect(401);
  await neighbour.api.get(`/trips/${shared.id}`).expect(404);
  await secondDevice.api.get('/sync/pull').expect(401);
  await neighbour.api.get(`/media/${photos[1]}`).expect(404);

  await server.runJobs();
  for (const trace of traces) expect(await tablesWith(trace)).toEqual([]);
  expect(await tablesWith(digest(owner.token))).toEqual(['orphaned_tokens']);
  expect(photoFilesOf(server)).toEqual([]);
  expect(await read(neighbour, `/pitches/${own.id}`)).toMatchObject({
    creatorId: null,
    photoKeys: [],
  });
  expect((await read(neighbour, `/pitches/${other.id}/reviews`)).items).toMatchObject([
    { stars: 4, text: 'Level and quiet', authorId: null },
  ]);
  expect(await liveRecords(neighbour.api)).toHaveLength(1);

  const again = await server.signIn(owner.user.email);
  expect(again.user.id).not.toBe(owner.user.id);
  expect(await liveRecords(again.api)).toEqual([]);
});

test('only the tokens of a deleted account get its receipt, until they would have expired', async () => {
  const owner = await server.signIn();
  const [tablet, signedOut] = [
    await server.signIn(owner.user.email),
    await server.signIn(owner.user.email),
  ];
  const receiptFor = async ({ api }) => (await api.get('/me').expect(401)).body.deletionReceipt;
  await signedOut.api.post('/auth/sign-out').send({}).expect(204);
  await owner.api.delete('/me').expect(204);
  await server.signIn(owner.user.email);
  await server.runJobs();
  expect(await receiptFor(tablet)).toBe(v5(deletionReceiptName, owner.user.id));
  expect(await receiptFor(signedOut)).toBeUndefined();

  await server.orm.execute(sql`update orphaned_tokens set expires_at = now() - interval '1 day'`);
  await server.runJobs();
  expect(await tablesWith(digest(tablet.token))).toEqual([]);
});

test('the export holds everything, in the shapes of the data model', async () => {
  const { owner, neighbour, secret, own, tick, photos } = await seasonedAccount();
  const ownerId = owner.user.id;
  const { body, text } = await owner.api.get('/me/export').expect(200);
  expect(body).toMatchObject({
    user: { id: ownerId, email: owner.user.email, displayName: secret },
    caravans: [{ ownerId, name: secret, gvmKg: 1500, deleted: false, updatedAt: at(0) }],
    fittings: [{ name: secret, massKg: 24 }],
    weighings: [{ tongueKg: 77 }],
    cars: [{ name: secret }],
    loadPlans: [{ name: 'Summer', items: [{ name: secret, zone: 'Z4', massKg: 32, qty: 1 }] }],
    checklistRuns: [{ tickedIds: [tick.data.itemId] }],
    trips: [{ ownerId, title: secret, shared: false, hidden: false }],
    diaryEntries: [{ text: `${secret} again` }],
    diaryEntryVersions: [{ text: secret, photoKeys: [photos[0]] }],
    pitches: [{ id: own.id }],
    reviews: [{ stars: 4 }],
    reports: [{ reason: secret }],
  });
  expect(body.photos).toHaveLength(3);
  for (const foreign of [neighbour.user.email, owner.token, 'Dropped'])
    expect(text).not.toContain(foreign);
});

test('the photos of a losing diary version are kept, and stay private', async () => {
  const { owner, neighbour, photos } = await seasonedAccount();
  await server.orm.execute(sql`update photos set check_at = now() - interval '1 day'`);
  await server.runJobs();
  await owner.api.get(`/media/${photos[0]}`).expect(200);
  await owner.api.get(`/media/${photos[2]}`).expect(404);
  await neighbour.api.get(`/media/${photos[0]}`).expect(404);
});
