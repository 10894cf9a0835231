import { randomUUID } from 'node:crypto';
import { moderationCaseSchema, noticeSchema } from '@caravan/schema';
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
import { useTestServer } from './harness';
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

test('closed reports do not count again until the item is changed', async () => {
  const pitch = await addPitch(reader);
  const written = await review(author, pitch, { stars: 2 });
  await reportedByAll('review', written);
  await decide(moderator, 'restore', 'review', written);
  await reportedByAll('review', written);
  await report(reader, 'review', written);
  expect(await caseOf(written)).toMatchObject({ hidden: false, openReports: 1 });

  await review(author, pitch, { stars: 2, text: 'Now it is an advert' });
  await reportedByAll('review', written);
  expect(await countOf(pitch)).toBe(0);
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
