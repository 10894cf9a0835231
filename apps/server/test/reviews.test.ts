import { reviewSchema, tipSchema } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import {
  addPitch,
  decide,
  idsOf,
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
let ann, ben, cem;
beforeAll(async () => ([ann, ben, cem] = await signInMany(server, 3)));
const detail = (reader, { id }) => read(reader, `/pitches/${id}`);

test('acceptance check 9: a second review replaces the first', async () => {
  const pitch = await addPitch(ann);
  await review(ann, pitch, { stars: 5 });
  const first = await review(ben, pitch, { stars: 1, text: 'Loud', tip: 'Bring earplugs' });
  const second = await review(ben, pitch, { stars: 4, text: 'Quiet now', tip: ' ' });
  expect(reviewSchema.strict().parse(second)).toMatchObject({
    id: first.id,
    tip: null,
    authorName: ben.user.displayName,
  });
  expect(await detail(ben, pitch)).toMatchObject({
    reviewCount: 2,
    avgRating: 4.5,
    histogram: [0, 0, 0, 1, 1],
    tipCount: 0,
    topTip: null,
    myReview: { text: 'Quiet now' },
  });

  await ben.api.delete(`/pitches/${pitch.id}/reviews/mine`).expect(204);
  expect(await detail(ben, pitch)).toMatchObject({ reviewCount: 1, avgRating: 5, myReview: null });
});

test.each([
  { stars: 0 },
  { stars: 4.5 },
  { stars: '5' },
  { stars: 5, text: 'x'.repeat(2001) },
  { stars: 5, stay: { month: '2099-01' } },
  { stars: 5, stay: { outfitM: 124 } },
])('refuses bad review %#', async (fields) => {
  await ben.api
    .post(`/pitches/${(await addPitch(ann)).id}/reviews`)
    .send(fields)
    .expect(422);
});

test('reviews and tips are voted on separately, once each and never by their author', async () => {
  const pitch = await addPitch(ann);
  const older = await review(ann, pitch, { stars: 4, tip: 'Use the north gate' });
  const newer = await review(ben, pitch, { stars: 3, tip: 'Bread at eight' });
  expect((await detail(cem, pitch)).topTip).toBe('Bread at eight');

  await ann.api.put(`/tips/${older.id}/helpful`).expect(422);
  await cem.api.put(`/tips/${older.id}/helpful`).expect(200);
  await cem.api
    .put(`/tips/${older.id}/helpful`)
    .expect(200, { helpfulCount: 1, votedHelpful: true });
  const { items: tips } = await read(cem, `/pitches/${pitch.id}/tips`);
  expect(tips.map((tip) => tipSchema.strict().parse(tip))).toMatchObject([
    { text: 'Use the north gate', helpfulCount: 1, votedHelpful: true },
    { id: newer.id, votedHelpful: false },
  ]);
  expect(
    (await read(cem, `/pitches/${pitch.id}/reviews`, { sort: 'helpful' })).items,
  ).toMatchObject([
    { id: newer.id, helpfulCount: 0 },
    { id: older.id, helpfulCount: 0 },
  ]);
  expect((await detail(cem, pitch)).topTip).toBe('Use the north gate');

  await cem.api
    .delete(`/tips/${older.id}/helpful`)
    .expect(200, { helpfulCount: 0, votedHelpful: false });
  expect((await detail(cem, pitch)).topTip).toBe('Bread at eight');
});

test('votes stay through a tidied text, but not through a rewritten one', async () => {
  const pitch = await addPitch(ann);
  const { id } = await review(ben, pitch, { stars: 4, text: 'Quiet', tip: 'use the north gate' });
  for (const part of ['reviews', 'tips']) await cem.api.put(`/${part}/${id}/helpful`).expect(200);
  const votesAfter = async (fields) => {
    await review(ben, pitch, { stars: 4, text: 'Quiet', ...fields });
    const [{ reviews, tips }] = (await read(cem, '/pitches/pages', { ids: pitch.id })).items;
    return [...reviews, ...tips].map((one) => one.helpfulCount + Number(one.votedHelpful));
  };
  expect(await votesAfter({ tip: 'Use the north gate!' })).toEqual([2, 2]);
  expect(await votesAfter({ tip: 'Never use the north gate' })).toEqual([2, 0]);
  expect(await votesAfter({ tip: 'Never use the north gate', stars: 1 })).toEqual([0, 0]);
});

test('one mailbox votes once, and never for itself', async () => {
  const [author, twin, fan, alias] = await Promise.all(
    ['eve', 'eve+2', 'fan', 'fan+2'].map((name) => server.signIn(`${name}@example.org`)),
  );
  const path = `/reviews/${(await review(author, await addPitch(ann), { stars: 4 })).id}/helpful`;
  await twin.api.put(path).expect(422);
  await fan.api.put(path).expect(200);
  await alias.api.put(path).expect(409);
});

test('a pitch sums up the stays of its visible reviews', async () => {
  const pitch = await addPitch(ann);
  const stay = (amount, outfitM, access) => ({
    price: { amount, currency: 'eur' },
    outfitM,
    access,
  });
  await review(ann, pitch, { stars: 4, stay: { ...stay(36, 11, 5), month: '2026-07' } });
  const longest = await review(ben, pitch, { stars: 4, stay: stay(40, 12.4, 4) });
  expect(await detail(ann, pitch)).toMatchObject({
    paidPrice: { amount: 38, currency: 'EUR' },
    confirmedLengthM: 12.4,
    aspectRatings: { access: 4.5 },
    myReview: { stay: { month: '2026-07' } },
    reviewStaysHidden: false,
  });

  await decide(await signInModerator(server), 'hide', 'review', longest);
  await ben.api.delete(`/pitches/${pitch.id}/reviews/mine`).expect(204);
  expect(await detail(ben, pitch)).toMatchObject({
    paidPrice: { amount: 36 },
    confirmedLengthM: 11,
    myReview: null,
    reviewStaysHidden: true,
  });
  await review(ann, pitch, { stars: 4 });
  expect(await detail(ann, pitch)).toMatchObject({ paidPrice: null, confirmedLengthM: null });
});

test('pages hold every review once, in either order', async () => {
  const pitch = await addPitch(ann);
  const written = [];
  for (const author of await signInMany(server, 23))
    written.unshift(await review(author, pitch, { stars: 3 }));
  const path = `/pitches/${pitch.id}/reviews`;
  expect(idsOf(await readAll(ann, path))).toEqual(idsOf(written));
  const oldest = written.pop();
  await ann.api.put(`/reviews/${oldest.id}/helpful`).expect(200);
  expect(idsOf(await readAll(ann, path, { sort: 'helpful' }))).toEqual(idsOf([oldest, ...written]));
  await ann.api.get(path).query({ cursor: 'nonsense' }).expect(422);
});

test('a block hides an author’s reviews and tips from the blocker alone', async () => {
  const pitch = await addPitch(ann);
  await review(ann, pitch, { stars: 4, tip: 'Kind words' });
  await review(ben, pitch, { stars: 1, tip: 'Rude words' });
  const seenBy = async (reader) =>
    JSON.stringify([
      await detail(reader, pitch),
      await read(reader, '/pitches', { q: pitch.name }),
      await read(reader, `/pitches/${pitch.id}/reviews`),
      await read(reader, `/pitches/${pitch.id}/tips`),
    ]);
  await cem.api.put(`/me/blocks/${cem.user.id}`).expect(422);
  await cem.api.put(`/me/blocks/${ben.user.id}`).expect(204);
  expect((await read(cem, '/me/blocks')).items).toMatchObject([
    { displayName: ben.user.displayName },
  ]);
  expect(await seenBy(cem)).not.toContain('Rude');
  expect((await detail(cem, pitch)).topTip).toBe('Kind words');
  expect(await seenBy(ann)).toContain('Rude');
  await cem.api.delete(`/me/blocks/${ben.user.id}`).expect(204);
  expect(await seenBy(cem)).toContain('Rude');
});

test('an account’s contributions are exported, and anonymised or removed with it', async () => {
  const [leaver, moderator] = [await server.signIn(), await signInModerator(server)];
  const photoKey = await uploadPhoto(leaver.api);
  const own = await addPitch(leaver, { photoKeys: [photoKey] });
  const other = await addPitch(ann);
  await review(leaver, own, { stars: 5, tip: 'Stays' });
  await decide(moderator, 'hide', 'review', await review(leaver, other, { stars: 1 }));
  const voted = await review(ann, other, { stars: 4, tip: 'Older' });
  await review(ben, other, { stars: 4, tip: 'Newer' });
  await leaver.api.put(`/tips/${voted.id}/helpful`).expect(200);
  for (let round = 0; round < 2; round++)
    await leaver.api.patch(`/pitches/${other.id}/facts`).send({ dogs: true }).expect(200);
  await leaver.api.put(`/me/blocks/${ben.user.id}`).expect(204);
  await report(leaver, 'pitch', other);

  expect(await read(leaver, '/me/export')).toMatchObject({
    pitches: [{ id: own.id }],
    pitchEdits: [{ change: { dogs: true } }],
    factClaims: [{ claim: { dogs: true }, isSuggestion: false }],
    pitchPhotos: [{ photoKey }],
    reviews: [{}, {}],
    helpfulVotes: [{ reviewId: voted.id, part: 'tip' }],
    blockedAuthors: [{ userId: ben.user.id }],
    reports: [{ targetId: other.id }],
  });

  await leaver.api.delete('/me').expect(204);
  expect(await detail(ann, own)).toMatchObject({
    creatorId: null,
    creatorName: null,
    photoKeys: [],
    reviewCount: 0,
    topTip: 'Stays',
  });
  expect((await read(ann, `/pitches/${own.id}/reviews`)).items).toMatchObject([
    { authorId: null, authorName: null, stars: 5 },
  ]);
  expect(await detail(ann, other)).toMatchObject({
    topTip: 'Newer',
    facts: { dogs: true },
    reviewCount: 2,
  });
  expect((await read(ann, `/pitches/${other.id}/tips`)).items).toMatchObject([
    { helpfulCount: 0 },
    { helpfulCount: 0 },
  ]);
  expect((await read(moderator, '/moderation/queue', { status: 'hidden' })).items).toEqual([]);
});

test('one mailbox rates a pitch once, under any address and however often it signs up', async () => {
  const [fan, veteran] = await signInMany(server, 2);
  const pitch = await addPitch(fan);
  await review(fan, pitch, { stars: 5 });
  await review(veteran, pitch, { stars: 4 });
  await server.orm.execute(
    sql`update reviews set created_at = now() - interval '91 days' where author_id = ${veteran.user.id}`,
  );
  await veteran.api.delete('/me').expect(204);
  for (let round = 0; round < 2; round++) {
    const critic = await server.signIn('sour.grapes@gmail.com');
    await review(critic, pitch, { stars: 1 });
    await critic.api.delete('/me').expect(204);
  }
  await review(await server.signIn('sour.grapes@gmail.com'), pitch, { stars: 3 });
  const alias = await server.signIn('sourgrapes+2@googlemail.com');
  await alias.api
    .post(`/pitches/${pitch.id}/reviews`)
    .send({ stars: 1 })
    .expect(409, /mailbox/);
  expect(await read(fan, `/pitches/${pitch.id}`)).toMatchObject({ reviewCount: 3, avgRating: 4 });
  expect((await read(fan, `/pitches/${pitch.id}/reviews`)).items).toHaveLength(5);
});
