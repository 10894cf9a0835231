import { randomUUID } from 'node:crypto';
import { areaPageSchema, pitchDetailSchema, unknownFacts } from '@caravan/schema';
import { addPitch, around, idsOf, read, review, signInMany } from './community';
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

test('anyone fills in an unknown fact and may correct their own, but no other', async () => {
  const pitch = await addPitch(ann, { facts: { power: false } });
  const fill = ({ api }, facts) => api.patch(`/pitches/${pitch.id}/facts`).send(facts);
  await fill(ben, { power: true, dogs: true }).expect(409);
  await fill(ben, { power: false, maxLengthM: 9 }).expect(200);
  await fill(cem, { maxLengthM: 12 }).expect(409);
  const { body } = await fill(ben, { maxLengthM: 11.5 }).expect(200);
  expect(body.facts).toMatchObject({ power: false, dogs: null, maxLengthM: 11.5 });
  expect(body.editableFacts).toContain('maxLengthM');
  expect((await read(cem, `/pitches/${pitch.id}`)).editableFacts).not.toContain('maxLengthM');
});

test('a creator deletes a pitch only until others have added to it', async () => {
  const [lonely, reviewed] = [await addPitch(ann, { lat: 60 }), await addPitch(ann)];
  await review(ben, reviewed, { stars: 4 });
  await ann.api.delete(`/pitches/${reviewed.id}`).expect(409);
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
