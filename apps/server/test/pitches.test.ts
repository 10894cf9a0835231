import { randomUUID } from 'node:crypto';
import { areaPageSchema, pitchDetailSchema, unknownFacts } from '@caravan/schema';
import {
  addPitch,
  around,
  decide,
  idsOf,
  read,
  review,
  signInMany,
  signInModerator,
} from './community';
import { useTestServer } from './harness';
import { uploadPhoto } from './photos';

const server = useTestServer();
let ann, ben, cem;
beforeAll(async () => ([ann, ben, cem] = await signInMany(server, 3)));

test('a new pitch keeps what was given and leaves the rest unknown', async () => {
  const facts = { power: true, dogs: false, price: '18', website: 'Example.com/see' };
  const pitch = await addPitch(ann, { name: ' Olive Terrace ', facts });
  expect(pitchDetailSchema.strict().parse(pitch)).toMatchObject({
    name: 'Olive Terrace',
    creatorId: ann.user.id,
    creatorName: ann.user.displayName,
    facts: { ...unknownFacts, ...facts, website: 'https://Example.com/see' },
    avgRating: 0,
    reviewCount: 0,
    canEdit: true,
  });
  expect(JSON.stringify(await read(ben, `/pitches/${pitch.id}`))).not.toContain(ann.user.email);
});

test.each([
  [{ lat: 91 }, 'lat'],
  [{ name: ' ' }, 'name'],
  [{ name: 'a\0b' }, 'name'],
  [{ type: 'hotel' }, 'type'],
  [{ hidden: true }, 'hidden'],
  [{ facts: { website: 'javascript:alert(1)' } }, 'website'],
  [{ facts: { maxLengthM: 900 } }, 'maxLengthM'],
])('refuses a pitch with %j', async (fields, named) => {
  const pitch = { name: 'A', lat: 1, lon: 1, type: 'aire', ...fields };
  const { body } = await ann.api.post('/pitches').send(pitch).expect(422);
  expect(body.message).toContain(named);
});

test('sending a form again adds no second pitch, and takes over nobody else’s', async () => {
  const form = { id: randomUUID(), name: 'Twice', lat: 5, lon: 5, type: 'aire' };
  await addPitch(ann, form);
  await addPitch(ann, { ...form, name: 'Twice, corrected' });
  await ben.api.post('/pitches').send(form).expect(409);
  const { items } = await read(ben, '/pitches', { lat: 5, lon: 5, radius: 1 });
  expect(items).toMatchObject([{ name: 'Twice, corrected' }]);
  expect(await read(ben, '/pitches/clusters', around(form, 4))).toMatchObject({ total: 1 });
});

test('only the creator edits, and search and clusters follow', async () => {
  const pitch = await addPitch(ann, { lat: 20, lon: 20, facts: { wifi: true, water: true } });
  const change = { name: 'Moved Orchard', lat: 30, type: 'free', facts: { wifi: null } };
  await ben.api.patch(`/pitches/${pitch.id}`).send(change).expect(403);
  const { body } = await ann.api.patch(`/pitches/${pitch.id}`).send(change).expect(200);
  expect(body.facts).toMatchObject({ wifi: null, water: true });
  expect(idsOf((await read(ben, '/pitches', { q: 'orchard', type: 'free' })).items)).toEqual([
    pitch.id,
  ]);
  expect((await read(ben, '/pitches/clusters', around(pitch, 4))).total).toBe(0);
  expect(idsOf((await read(ben, '/pitches/clusters', around(body, 4))).pitches)).toEqual([
    pitch.id,
  ]);
});

const answer = async ({ api }, pitch, facts) =>
  (await api.patch(`/pitches/${pitch.id}/facts`).send(facts).expect(200)).body;

test('each answer stands alone: an unknown fact is filled in, and a known one is suggested', async () => {
  const pitch = await addPitch(ann, { facts: { power: false } });
  await answer(ben, pitch, { maxLengthM: 9 });
  expect(await answer(cem, pitch, { maxLengthM: 12, dogs: true, power: false })).toMatchObject({
    facts: { maxLengthM: 9, dogs: true, power: false },
    suggestions: [{ fact: 'maxLengthM', change: { maxLengthM: 12 }, isOwn: true }],
  });
  const corrected = await answer(ben, pitch, { maxLengthM: 11.5 });
  expect(corrected).toMatchObject({ facts: { maxLengthM: 11.5 }, suggestions: [] });
  expect(corrected.editableFacts).toContain('maxLengthM');
  expect((await read(cem, `/pitches/${pitch.id}`)).editableFacts).not.toContain('maxLengthM');
});

test('a second person applies a suggestion, and the same mailbox is not one', async () => {
  const pitch = await addPitch(ann, { facts: { price: '18 EUR', wifi: true } });
  const [dana, alias] = [
    await server.signIn('dana@example.org'),
    await server.signIn('dana+2@example.org'),
  ];
  const change = { price: '24 EUR', wifi: null };
  for (const same of [dana, dana, alias]) await answer(same, pitch, change);
  const waiting = await read(ben, `/pitches/${pitch.id}`);
  expect(waiting).toMatchObject({ facts: pitch.facts, hidden: false, suggestions: [{}, {}] });

  expect(await answer(ben, pitch, { ...change, price: '24eur' })).toMatchObject({
    facts: { price: '24eur', wifi: null },
    suggestions: [],
  });
  expect((await answer(ben, pitch, { price: '99 EUR' })).facts.price).toBe('24eur');
});

test('confirming dates a fact, and two people who uphold it end a suggestion', async () => {
  const pitch = await addPitch(ann, { facts: { power: true } });
  expect(pitch.confirmedAt).toEqual({ power: pitch.createdAt });
  await answer(await server.signIn(), pitch, { power: false });
  await answer(ben, pitch, { power: true });
  const once = await answer(ben, pitch, { power: true });
  expect(once.confirmedAt.power > pitch.createdAt).toBe(true);
  expect(once.suggestions).toHaveLength(1);
  expect((await answer(cem, pitch, { power: true })).suggestions).toEqual([]);
});

test('a moderator finds suggestions and settles each alone; a deleted account’s go', async () => {
  const [moderator, leaver] = [await signInModerator(server), await server.signIn()];
  const pitch = await addPitch(ann, { facts: { power: true, dogs: true, wifi: true } });
  await answer(ben, pitch, { power: false, dogs: null });
  await answer(leaver, pitch, { wifi: false });
  await leaver.api.delete('/me').expect(204);
  const waiting = async () => idsOf((await read(moderator, '/pitches/suggestions')).items);
  expect(await waiting()).toContain(pitch.id);
  expect(await answer(moderator, pitch, { power: false, dogs: true })).toMatchObject({
    facts: { power: false, dogs: true, wifi: true },
    suggestions: [],
  });
  expect(await waiting()).not.toContain(pitch.id);
});

test('a creator deletes a pitch only until others have added to it', async () => {
  const [lonely, reviewed] = [await addPitch(ann, { lat: 60 }), await addPitch(ann)];
  await review(ben, reviewed, { stars: 4 });
  await ann.api.delete(`/pitches/${reviewed.id}`).expect(409);
  const filledIn = await addPitch(ann);
  await answer(ben, filledIn, { power: true });
  await ann.api.delete(`/pitches/${filledIn.id}`).expect(409);
  await ben.api.delete(`/pitches/${lonely.id}`).expect(403);
  await ann.api.delete(`/pitches/${lonely.id}`).expect(204);
  await ann.api.get(`/pitches/${lonely.id}`).expect(404);
  expect((await read(ann, '/pitches/clusters', around(lonely, 4))).total).toBe(0);
});

test('a photo is public while it is on a pitch, which holds ten', async () => {
  const keys = await Promise.all(Array.from({ length: 9 }, () => uploadPhoto(ann.api)));
  const pitch = await addPitch(ann, { photoKeys: keys });
  const path = `/pitches/${pitch.id}/photos`;
  const [photoKey, eleventh] = [await uploadPhoto(ben.api), await uploadPhoto(ben.api)];
  await cem.api.post(path).send({ photoKey }).expect(422);
  await cem.api.get(`/media/${photoKey}`).expect(404);

  await ben.api.post(path).send({ photoKey }).expect(201);
  const { body } = await ben.api.post(path).send({ photoKey }).expect(201);
  expect(body).toMatchObject({ photoKeys: [...keys, photoKey], removablePhotoKeys: [photoKey] });
  await ben.api.post(path).send({ photoKey: eleventh }).expect(422);
  await cem.api.get(`/media/${photoKey}`).expect(200);

  await cem.api.delete(`${path}/${photoKey}`).expect(403);
  await ann.api.delete(`${path}/${photoKey}`).expect(200);
  await cem.api.get(`/media/${photoKey}`).expect(404);
  await cem.api.get(`/media/${keys[0]}`).expect(200);
});

test('an area comes with details, reviews and tips', async () => {
  const pitch = await addPitch(ann);
  await review(ben, pitch, { stars: 5, tip: 'Come from the north' });
  const page = areaPageSchema.parse(await read(ben, '/pitches/area', around(pitch, 0.2)));
  expect(page).toMatchObject({
    total: 1,
    nextCursor: null,
    items: [
      {
        pitch: { id: pitch.id, myReview: { stars: 5 } },
        reviews: [{ stars: 5 }],
        tips: [{ text: 'Come from the north' }],
      },
    ],
  });
});

test('pages come for the pitches that the caller can see', async () => {
  const [pitch, hidden] = [await addPitch(ann), await addPitch(ann)];
  await review(ben, pitch, { stars: 5 });
  await decide(await signInModerator(server), 'hide', 'pitch', hidden);
  const ids = [pitch.id, hidden.id, randomUUID(), pitch.id];
  expect((await read(ben, '/pitches/pages', { ids })).items).toMatchObject([
    { pitch: { id: pitch.id }, reviews: [{ stars: 5 }] },
  ]);
  expect((await read(ann, '/pitches/pages', { ids })).items).toHaveLength(2);
});

test('filters are read as people write them, or refused with an example', async () => {
  const { api } = await server.signIn();
  for (const via of ['via=48.78,9.18;45.6,10.7;', 'via=48.78,9.18&via=45.6,10.7'])
    await api.get(`/pitches?${via}`).expect(200);
  await api
    .get('/pitches')
    .query({ currency: '€' })
    .expect(422, /such as EUR/);
  await server.stranger.get('/docs-json').expect(200, /great circles between these stops/);
});
