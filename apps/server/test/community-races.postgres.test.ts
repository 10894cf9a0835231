import { randomUUID } from 'node:crypto';
import {
  addPitch,
  around,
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
let owner, crowd, moderator;
beforeAll(async () => {
  [owner, ...crowd] = await signInMany(server, 25);
  moderator = await signInModerator(server);
});

const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).toSorted();

/** The pitch's totals against the reviews and tips that it lists. */
async function expectExactTotals(pitch) {
  const listed = await readAll(moderator, `/pitches/${pitch.id}/reviews`);
  const reviews = listed.filter(({ authorId }) => authorId !== null);
  const tips = await readAll(moderator, `/pitches/${pitch.id}/tips`);
  expect(await read(moderator, `/pitches/${pitch.id}`)).toMatchObject({
    reviewCount: reviews.length,
    avgRating: reviews.reduce((sum, { stars }) => sum + stars, 0) / Math.max(1, reviews.length),
    histogram: [1, 2, 3, 4, 5].map((bar) => reviews.filter(({ stars }) => stars === bar).length),
    tipCount: tips.length,
    topTip: tips[0]?.text ?? null,
  });
  return reviews;
}

test('acceptance check 9: reviews sent at once leave one for each person', async () => {
  const pitch = await addPitch(owner);
  await Promise.all(
    crowd.flatMap((author, index) =>
      [1, 3, 4, 5].map((stars) =>
        review(author, pitch, { stars, tip: stars > 3 ? `Tip ${index}` : null }),
      ),
    ),
  );
  expect(await expectExactTotals(pitch)).toHaveLength(crowd.length);
});

test('acceptance check 10: three reports at once hide a review, and one person’s three do not', async () => {
  for (let round = 0; round < 8; round++) {
    const pitch = await addPitch(owner);
    const [hidden, shown] = [
      await review(owner, pitch, { stars: 1 }),
      await review(crowd[9], pitch, { stars: 5 }),
    ];
    await Promise.all([
      ...crowd
        .slice(0, 3)
        .flatMap((reporter) => [
          report(reporter, 'review', hidden),
          report(crowd[5], 'review', shown),
        ]),
      review(owner, pitch, { stars: 2, tip: 'Edited meanwhile' }),
    ]);
    expect(await expectExactTotals(pitch)).toMatchObject([{ id: shown.id }]);
    const queue = await readAll(moderator, '/moderation/queue');
    expect(queue.filter(({ targetId }) => targetId === hidden.id)).toMatchObject([
      { hidden: true, openReports: 3 },
    ]);
  }
});

test('totals and votes stay exact while people write, vote, delete and leave', async () => {
  const pitch = await addPitch(owner);
  const liked = await review(owner, pitch, { stars: 5, tip: 'Liked' });
  const leavers = await signInMany(server, 4);
  const vote = ({ api }) => api.put(`/tips/${liked.id}/helpful`).expect(200);
  await Promise.all(
    leavers.flatMap((leaver) => [vote(leaver), review(leaver, pitch, { stars: 2, tip: 'Bye' })]),
  );
  await Promise.all([
    ...crowd.flatMap((person, index) => [
      vote(person),
      vote(person),
      review(person, pitch, { stars: 1 + (index % 5), tip: 'Mine' }),
      person.api.delete(`/pitches/${pitch.id}/reviews/mine`).expect(204),
    ]),
    ...leavers.map(({ api }) => api.delete('/me').expect(204)),
  ]);
  await expectExactTotals(pitch);
  expect((await read(owner, `/pitches/${pitch.id}/tips`)).items[0].helpfulCount).toBe(crowd.length);
});

test('of those who fill in one fact at once, one succeeds', async () => {
  const pitch = await addPitch(owner);
  const fills = crowd
    .slice(0, 6)
    .map(({ api }, index) =>
      api.patch(`/pitches/${pitch.id}/facts`).send({ maxLengthM: 8 + index }),
    );
  expect(await statusesOf(fills)).toEqual(Array(6).fill(200));
  expect((await read(owner, `/pitches/${pitch.id}`)).suggestions).toHaveLength(5);
});

test('photos added at once stop at ten', async () => {
  const pitch = await addPitch(owner);
  const adds = crowd
    .slice(0, 13)
    .map(async ({ api }) =>
      api.post(`/pitches/${pitch.id}/photos`).send({ photoKey: await uploadPhoto(api) }),
    );
  expect(await statusesOf(adds)).toEqual([...Array(10).fill(201), 422, 422, 422]);
});

test('clusters count exactly what is added and moved at once', async () => {
  const place = { lat: 50.2, lon: 8.2 };
  await Promise.all(
    crowd.map(async (person, index) => {
      const form = { ...place, id: randomUUID(), name: 'Sent twice' };
      await Promise.all([addPitch(person, form), addPitch(person, form)]);
      await person.api
        .patch(`/pitches/${form.id}`)
        .send(index % 2 ? { type: 'free' } : { lat: 20 })
        .expect(200);
    }),
  );
  for (const type of [null, 'free'])
    expect((await read(owner, '/pitches/clusters', { ...around(place, 5), type })).total).toBe(
      crowd.length / 2,
    );
});
