import { randomUUID } from 'node:crypto';
import { moderationCaseSchema, noticeSchema } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  addPitch,
  around,
  decide,
  read,
  readAll,
  report,
  review,
  signInMany,
  signInModerator,
} from './community';
import { newEmail, useTestServer } from './harness';
import { uploadPhoto } from './photos';

const server = useTestServer();
let author, reader, reporters, moderator;
beforeAll(async () => {
  [author, reader, ...reporters] = await signInMany(server, 5);
  moderator = await signInModerator(server);
});

const about = (item) => (entry) => entry.targetId === item.id;
const caseOf = async (item, status = 'open') =>
  (await readAll(moderator, '/moderation/queue', { status })).find(about(item));
const noticeOf = async (item) => (await readAll(author, '/me/notices')).find(about(item));
const newsOf = async (item) =>
  (await readAll(author, '/me/notices', { include: 'restored' })).find(about(item));
const countOf = async (pitch) => (await read(reader, `/pitches/${pitch.id}`)).reviewCount;

async function reportedByAll(type, item) {
  for (const reporter of reporters) await report(reporter, type, item, { category: 'spam' });
}

/** Every reply in which a reader could meet the pitch or what is written about it. */
async function allReplies(pitch) {
  const { lat, lon, name } = pitch;
  const queries = [
    ['/pitches', { lat, lon, radius: 5 }],
    ['/pitches', { lat, lon, type: 'campsite', sort: 'rating', radius: 5 }],
    ['/pitches', { q: name }],
    ['/pitches/area', around(pitch, 0.1)],
    ...[0.001, 0.1, 0.4].map((reach) => ['/pitches/clusters', around(pitch, reach)]),
    ...['', '/reviews', '/tips'].map((part) => [`/pitches/${pitch.id}${part}`, {}]),
  ];
  return Promise.all(
    queries.map(async ([path, query]) => (await reader.api.get(path).query(query)).text),
  );
}

test('acceptance check 10: the third person’s report hides a review and lists it', async () => {
  const pitch = await addPitch(reader);
  const before = await allReplies(pitch);
  const written = await review(author, pitch, { stars: 1, text: 'Buy pills', tip: 'Cheap pills' });
  for (const reporter of [reporters[0], reporters[0], reporters[1]])
    await report(reporter, 'review', written);
  expect(await countOf(pitch)).toBe(1);
  expect(await caseOf(written)).toMatchObject({ hidden: false, openReports: 2 });

  await report(reporters[2], 'review', written, { category: 'spam', reason: 'An advert' });
  expect(await allReplies(pitch)).toEqual(before);
  await reader.api.put(`/reviews/${written.id}/helpful`).expect(404);
  const listed = moderationCaseSchema.strict().parse(await caseOf(written));
  expect(listed).toMatchObject({
    hidden: true,
    openReports: 3,
    content: { title: pitch.name, text: 'Buy pills' },
  });
  expect(listed.reports.map(({ reason }) => reason)).toContain('An advert');

  const notice = noticeSchema.strict().parse(await noticeOf(written));
  expect(notice).toMatchObject({ hiddenBy: 'reports', title: pitch.name, seen: false });
  expect(notice.categories.toSorted()).toEqual(['other', 'spam']);
  await reader.api.put(`/me/notices/${notice.id}/seen`).expect(204);
  expect((await noticeOf(written)).seen).toBe(false);
  await author.api.put(`/me/notices/${notice.id}/seen`).expect(204);
  expect((await noticeOf(written)).seen).toBe(true);
});

test('a hidden pitch leaks through no list, search, cluster, count or photo', async () => {
  const photoKey = await uploadPhoto(author.api);
  const place = { id: randomUUID(), name: 'Secret Garden', lat: 10.3, lon: 10.3 };
  const before = await allReplies(place);
  const pitch = await addPitch(author, { ...place, photoKeys: [photoKey] });
  await review(author, pitch, { stars: 5, tip: 'Knock twice' });
  const shown = await allReplies(pitch);
  shown.forEach((reply, index) => expect(reply).not.toBe(before[index]));

  await reportedByAll('pitch', pitch);
  expect(await allReplies(pitch)).toEqual(before);
  await reader.api.get(`/media/${photoKey}`).expect(404);
  await reader.api.post(`/pitches/${pitch.id}/reviews`).send({ stars: 3 }).expect(404);
  await reader.api.patch(`/pitches/${pitch.id}/facts`).send({}).expect(404);
  await moderator.api.get(`/media/${photoKey}`).expect(200);
  expect((await read(author, `/pitches/${pitch.id}`)).hidden).toBe(true);

  await decide(moderator, 'restore', 'pitch', pitch);
  expect(await allReplies(pitch)).toEqual(shown);
  await reader.api.get(`/media/${photoKey}`).expect(200);
  expect(await noticeOf(pitch)).toBeUndefined();
});

test('neither editing nor deleting and rewriting unhides a review', async () => {
  const pitch = await addPitch(reader);
  const written = await review(author, pitch, { stars: 1 });
  await reportedByAll('review', written);
  await decide(moderator, 'hide', 'review', written, 'No adverts, please.');
  expect(await caseOf(written)).toBeUndefined();
  expect(await caseOf(written, 'hidden')).toMatchObject({ openReports: 0 });
  expect(await noticeOf(written)).toMatchObject({
    hiddenBy: 'moderator',
    note: 'No adverts, please.',
    categories: ['spam'],
  });

  expect((await review(author, pitch, { stars: 2 })).hidden).toBe(true);
  await author.api.delete(`/pitches/${pitch.id}/reviews/mine`).expect(204);
  expect((await read(author, `/pitches/${pitch.id}`)).myReview).toBeNull();
  expect(await noticeOf(written)).toBeUndefined();
  expect((await review(author, pitch, { stars: 3 })).hidden).toBe(true);
  expect(await countOf(pitch)).toBe(0);

  await decide(moderator, 'restore', 'review', written);
  expect(await read(reader, `/pitches/${pitch.id}`)).toMatchObject({
    reviewCount: 1,
    avgRating: 3,
  });
});

test('reports on a restored review reach moderators, but count again only once it is changed', async () => {
  const pitch = await addPitch(reader);
  const written = await review(author, pitch, { stars: 2 });
  await reportedByAll('review', written);
  await decide(moderator, 'restore', 'review', written);
  const news = noticeSchema.parse(await newsOf(written));
  expect(news).toMatchObject({ restoredAt: expect.any(String), seen: false });
  await author.api.put(`/me/notices/${news.id}/seen`).expect(204);

  await reportedByAll('review', written);
  await reportedByAll('review', written);
  await report(reader, 'review', written, { reason: 'Still untrue' });
  expect(await caseOf(written)).toMatchObject({ hidden: false, openReports: 4 });
  await decide(moderator, 'restore', 'review', written);
  expect(await newsOf(written)).toEqual({ ...news, seen: true });

  await review(author, pitch, { stars: 2, text: 'Now it is an advert' });
  await reportedByAll('review', written);
  expect(await countOf(pitch)).toBe(0);
});

const isHidden = async ({ id }) => (await read(moderator, `/pitches/${id}`)).hidden;

test('one mailbox is one reporter, and a deleted account hides nothing', async () => {
  const [pitch, email] = [await addPitch(author), newEmail()];
  const aliases = [];
  for (const tag of ['+1@', '+2@', '+3@'])
    aliases.push(await server.signIn(email.replace('@', tag)));
  for (const alias of [...aliases, reporters[0]]) await report(alias, 'pitch', pitch);
  expect(await caseOf(pitch)).toMatchObject({ hidden: false, openReports: 2 });

  const third = await server.signIn();
  await report(third, 'pitch', pitch);
  await aliases[0].api.delete('/me').expect(204);
  expect(await isHidden(pitch)).toBe(true);
  await third.api.delete('/me').expect(204);
  expect(await isHidden(pitch)).toBe(false);
  expect(await caseOf(pitch)).toMatchObject({ hidden: false, openReports: 2 });
});

test('a person’s reports hide ten items a day, and a moderator undoes them all at once', async () => {
  const gang = await signInMany(server, 3);
  const pitches = await Promise.all(Array.from({ length: 13 }, () => addPitch(author)));
  const hiddenCount = async () => (await Promise.all(pitches.map(isHidden))).filter(Boolean).length;
  const late = pitches.at(-1);
  const reportAll = (items) =>
    Promise.all(items.flatMap((pitch) => gang.map((one) => report(one, 'pitch', pitch))));
  const [{ body: sent }] = await reportAll(pitches.slice(0, -1));
  expect(await hiddenCount()).toBe(10);
  await server.orm.execute(sql`update reports set hid_at = hid_at - interval '25 hours'`);
  await reportAll([late]);
  await report(reader, 'pitch', late);
  expect((await caseOf(late)).reports.map(({ openByReporter }) => openByReporter)).toContain(13);

  const dismiss = () => moderator.api.post('/moderation/dismissals').send({ reportId: sent.id });
  await dismiss().expect(200, { dismissed: 13, restored: 10 });
  expect([await hiddenCount(), await isHidden(late)]).toEqual([1, true]);
  await dismiss().expect(200, { dismissed: 0, restored: 0 });
});

test('refuses reports of one’s own or of missing items, and others’ decisions', async () => {
  const pitch = await addPitch(author);
  const target = { targetType: 'pitch', targetId: pitch.id };
  await author.api
    .post('/reports')
    .send({ ...target, reason: 'Mine' })
    .expect(422);
  for (const targetType of ['review', 'trip'])
    await reader.api
      .post('/reports')
      .send({ ...target, targetType, reason: 'Gone' })
      .expect(404);
  await reader.api.get('/moderation/queue').expect(403);
  await reader.api
    .post('/moderation/decisions')
    .send({ ...target, action: 'hide' })
    .expect(403);
  await server.stranger.get('/moderation/queue').expect(401);
});
