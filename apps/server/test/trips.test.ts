import { randomUUID } from 'node:crypto';
import { destinationOf, distanceKm, packRoute } from '@caravan/rules';
import { sql } from 'drizzle-orm';
import { v7 } from 'uuid';
import {
  addPitch,
  decide,
  idsOf,
  read,
  readAll,
  report,
  signInMany,
  signInModerator,
} from './community';
import { useTestServer } from './harness';
import { uploadPhoto } from './photos';
import { at, deleted, edited, entry, push, trip } from './sync-records';

const server = useTestServer();
const home = { lat: 48.1, lon: 11.5 };

/** A point every 50 m eastward, one a second. */
const drive = (count) =>
  Array.from({ length: count }, (_, step) => ({
    ...destinationOf(home, 90, step * 0.05),
    seconds: 1_780_000_000 + step,
  }));
const partsOf = (parent, points) =>
  packRoute(points).map((part) => ({
    ...{ type: 'routePart', id: v7(), updatedAt: at(0) },
    data: { entryId: parent.id, ...part },
  }));
const share = async ({ api }, { id }) => (await api.post(`/trips/${id}/share`).expect(201)).body;
const statusOf = async ({ api }, path) => (await api.get(path)).status;

async function travelled(author?) {
  author ??= await server.signIn();
  const photoKey = await uploadPhoto(author.api);
  const journey = trip();
  const day = entry(journey, 'Rain', [photoKey]);
  const parts = partsOf(day, drive(200));
  await push(author.api, 'phone', journey, day, ...parts);
  return { author, journey, day, parts, path: `/trips/${journey.id}`, photo: `/media/${photoKey}` };
}

test('readers get exactly the preview, without either end and without times', async () => {
  const { author, journey, path, photo } = await travelled();
  const reader = await server.signIn();
  const preview = await read(author, `${path}/share`);
  expect(preview.state).toBe('private');
  expect([await statusOf(reader, path), await statusOf(reader, photo)]).toEqual([404, 404]);

  await author.api.post(`${path}/share`).send({ digest: preview.digest }).expect(201);
  expect(await read(reader, path)).toEqual(preview.trip);
  expect(await statusOf(reader, photo)).toBe(200);
  expect(idsOf(await readAll(reader, '/trips'))).toContain(journey.id);
  expect((await read(author, `${path}/share`)).state).toBe('shared');

  const [{ route }] = preview.trip.entries;
  expect(route.length).toBe(200 - preview.hiddenPoints);
  expect(route.length).toBeGreaterThan(140);
  for (const point of route) {
    expect(Object.keys(point)).toEqual(['lat', 'lon']);
    expect(Math.min(distanceKm(point, home), distanceKm(point, drive(200)[199]))).toBeGreaterThan(
      0.5,
    );
  }
});

test('sharing again, or another trip from the same home, shows the same gap', async () => {
  const { author, journey, path } = await travelled();
  const first = await share(author, journey);
  await author.api.delete(`${path}/share`).expect(204);
  expect(await share(author, journey)).toEqual(first);
  const second = await share(author, (await travelled(author)).journey);
  expect(second.entries[0].route).toEqual(first.entries[0].route);
});

test('a pitch near an end stays private, wherever the entry claims it is', async () => {
  const { author, journey, day, path } = await travelled();
  const near = await addPitch(author, destinationOf(home, 0, 0.3));
  const far = await addPitch(await server.signIn(), destinationOf(home, 90, 5));
  const pitch = { name: 'Elsewhere', lat: 1, lon: 1 };
  const next = edited(entry(journey), 1, { date: '2026-06-03', pitchId: far.id });
  const last = edited(entry(journey), 1, { date: '2026-06-04', route: [{ lat: 40, lon: 9 }] });
  await push(author.api, 'phone', edited(day, 1, { pitchId: near.id, pitch }), next, last);
  const { trip: shown, hiddenPitches } = await read(author, `${path}/share`);
  expect(shown.entries.map((one) => one.pitch?.name)).toEqual([undefined, far.name, undefined]);
  expect(hiddenPitches).toBe(1);
});

test('the first and last pitch stay private whoever added them, also beside a route', async () => {
  const [author, other] = await signInMany(server, 2);
  const pitches = [await addPitch(author), await addPitch(other), await addPitch(other)];
  const journey = trip();
  const days = pitches.map(({ id }, index) =>
    edited(entry(journey), 0, { pitchId: id, date: `2026-06-0${index + 1}` }),
  );
  await push(author.api, 'phone', journey, ...days, ...partsOf(days[1], drive(200)));
  const { entries } = await share(author, journey);
  expect(entries.map(({ pitch }) => pitch?.id)).toEqual([undefined, pitches[1].id, undefined]);
});

test('words removed from an entry or the title leave the public copy with that push', async () => {
  const [author, reader] = await signInMany(server, 2);
  const journey = trip('Brittany with Ann');
  const day = entry(journey, 'Ann was ill. It rained.');
  await push(author.api, 'phone', journey, day);
  await share(author, journey);
  await push(
    author.api,
    'phone',
    edited(journey, 1, { title: 'Brittany' }),
    edited(day, 1, { text: 'It rained. Not yet shared.' }),
  );
  expect(await read(reader, `/trips/${journey.id}`)).toMatchObject({
    title: 'Brittany',
    entries: [{ text: 'It rained.' }],
  });
  expect((await readAll(reader, '/trips'))[0]).toMatchObject({
    title: 'Brittany',
    excerpt: 'It rained.',
  });
  const isOutdated = async () => (await read(author, '/me/shared-trips')).items[0].isOutdated;
  expect(await isOutdated()).toBe(true);
  await share(author, journey);
  expect(await isOutdated()).toBe(false);
});

test('what is written after the preview is not published with it', async () => {
  const { author, journey, day, path } = await travelled();
  const { digest } = await read(author, `${path}/share`);
  await share(author, journey);
  await push(author.api, 'phone', edited(day, 1, { text: 'Secret' }), entry(journey, 'Secret'));
  await author.api.post(`${path}/share`).send({ digest }).expect(409);
  expect(JSON.stringify(await read(author, path))).not.toContain('Secret');
  expect((await read(author, `${path}/share`)).state).toBe('outdated');
});

test.each([
  ['unsharing', ({ author, path }) => author.api.delete(`${path}/share`).expect(204), undefined],
  [
    'deleting the trip',
    ({ author, journey }) => push(author.api, 'phone', deleted(journey, 1)),
    undefined,
  ],
  ['deleting the account', ({ author }) => author.api.delete('/me'), undefined],
  ['deleting the entry', ({ author, day }) => push(author.api, 'phone', deleted(day, 1)), []],
  [
    'removing photo and route',
    ({ author, day, parts }) =>
      push(author.api, 'phone', edited(day, 1, { photoKeys: [] }), deleted(parts[0], 1)),
    [expect.objectContaining({ text: 'Rain', photoKeys: [], route: [] })],
  ],
])('%s withdraws it', async (_, act, entries) => {
  const made = await travelled();
  const reader = await server.signIn();
  await share(made.author, made.journey);
  await act(made);
  expect((await reader.api.get(made.path)).body.entries).toEqual(entries);
  expect(await statusOf(reader, made.photo)).toBe(404);
  const listed = (await readAll(reader, '/trips')).find(({ id }) => id === made.journey.id);
  expect(listed?.photoKey).toBe(entries && null);
});

test("nobody shares, unshares or takes over another's trip or photo", async () => {
  const { author, journey, day, path, photo } = await travelled();
  const other = await server.signIn();
  await other.api.get(`${path}/share`).expect(404);
  await other.api.post(`${path}/share`).expect(404);
  const own = trip();
  await push(other.api, 'phone', own, entry(own, 'Mine', day.data.photoKeys));
  expect((await share(other, own)).entries[0].photoKeys).toEqual([]);
  expect(await statusOf(other, photo)).toBe(404);

  await share(author, journey);
  await push(other.api, 'phone', journey);
  await other.api.post(`${path}/share`).expect(409);
  await other.api.delete(`${path}/share`).expect(204);
  await push(other.api, 'phone', deleted(journey, 1));
  expect((await read(other, path)).authorId).toBe(author.user.id);
});

test('three reports hide a trip and its photos, and only a moderator brings them back', async () => {
  const { author, journey, path, photo } = await travelled();
  const [readers, moderator] = [await signInMany(server, 3), await signInModerator(server)];
  await share(author, journey);
  for (const reader of readers) await report(reader, 'trip', journey);
  const seenBy = async (who) => [await statusOf(who, path), await statusOf(who, photo)];

  await author.api.delete(`${path}/share`);
  await share(author, journey);
  expect(await seenBy(readers[0])).toEqual([404, 404]);
  expect(await seenBy(moderator)).toEqual([200, 200]);
  expect(idsOf(await readAll(readers[0], '/trips'))).not.toContain(journey.id);
  expect((await read(author, '/me/shared-trips')).items).toEqual([
    { id: journey.id, hidden: true, isOutdated: false },
  ]);
  expect(await readAll(moderator, '/moderation/queue')).toMatchObject([
    { targetId: journey.id, content: { title: 'Brittany', text: 'Rain' } },
  ]);

  await decide(moderator, 'restore', 'trip', journey);
  expect(await seenBy(readers[0])).toEqual([200, 200]);
});

test('the list is paged, and leaves out blocked authors', async () => {
  const [author, reader] = await signInMany(server, 2);
  const journeys = Array.from({ length: 32 }, () => trip());
  await push(author.api, 'phone', ...journeys);
  for (const journey of journeys) await share(author, journey);
  const listed = async () =>
    idsOf((await readAll(reader, '/trips')).filter(({ authorId }) => authorId === author.user.id));
  expect((await listed()).sort()).toEqual(idsOf(journeys).sort());
  await reader.api.put(`/me/blocks/${author.user.id}`);
  expect(await listed()).toEqual([]);
  expect(await statusOf(reader, `/trips/${journeys[0].id}`)).toBe(404);
});

test('50,000 points sync, are exported whole, are shared thinned and are erased', async () => {
  const author = await server.signIn();
  const journey = trip();
  const stop = { lat: 40, lon: 30, t: at(5) };
  const day = edited(entry(journey), 0, { route: [stop] });
  const parts = partsOf(day, drive(50_000)).reverse();
  const results = await push(author.api, 'phone', journey, day, ...parts);
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['accepted']));
  expect((await share(author, journey)).entries[0].route.length).toBeLessThanOrEqual(3000);

  const exported = await read(author, '/me/export');
  const [{ route }] = exported.diaryEntries;
  expect(route).toHaveLength(50_001);
  expect([route[0], route[50_000]]).toEqual([{ ...home, t: '2026-05-28T20:26:40.000Z' }, stop]);
  expect(exported.routeParts).toBeUndefined();
  expect(exported.trips).toMatchObject([{ shared: true, hidden: false }]);
  expect(exported.hiddenCircles.length).toBeGreaterThan(1);

  await author.api.delete('/me');
  const left = sql`select from hidden_circles where owner_id = ${author.user.id}`;
  expect((await server.orm.execute(left)).rows).toEqual([]);
});

test('a trip past the limits, or unknown, is refused with a reason', async () => {
  const author = await server.signIn();
  const journey = trip();
  const days = Array.from({ length: 220 }, () => entry(journey, 'x'.repeat(20_000)));
  await push(author.api, 'phone', journey, ...days.slice(0, 110));
  await push(author.api, 'phone', ...days.slice(110));
  const { body } = await author.api.post(`/trips/${journey.id}/share`).expect(422);
  expect(body.message).toMatch(/shorter trips/);
  await author.api.post(`/trips/${randomUUID()}/share`).expect(404);
});
