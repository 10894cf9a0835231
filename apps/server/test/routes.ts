// Every route of the API, with a request that works. access.test.ts fails when one is missing.
import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { addPitch, around, decide, read, report, review } from './community';
import { newEmail } from './harness';
import { samplePhoto, uploadPhoto } from './photos';
import { at, caravan, edited, entry, item, plan, push, trip } from './sync-records';

/** In everything that only the owner may read. */
export const secret = 'for my eyes only';

/** One account with something of every kind. */
export async function makeScene(server, moderator) {
  const [owner, neighbour] = await Promise.all([server.signIn(), server.signIn()]);
  const [privateKey, publicKey] = [await uploadPhoto(owner.api), await uploadPhoto(owner.api)];
  const pitch = await addPitch(owner, { lon: 7.3, facts: { power: true }, photoKeys: [publicKey] });
  const ownReview = await review(owner, pitch, { stars: 4, tip: 'Come early' });
  const hiddenPitch = await addPitch(owner, { lon: 7.3, name: secret });
  await decide(moderator, 'hide', 'pitch', hiddenPitch, secret);
  const reportId = (await report(neighbour, 'review', ownReview)).body.id;
  const [notice] = (await read(owner, '/me/notices')).items;
  await owner.api.put(`/me/blocks/${neighbour.user.id}`).expect(204);

  const [van, journey] = [caravan(secret), trip(secret)];
  const packing = plan(van);
  const day = edited(entry(journey, secret, [privateKey]), 0, {
    pitch: { name: secret, lat: 48, lon: 9 },
    route: [{ lat: 48, lon: 9, t: at(0) }],
  });
  const steps = { entryId: day.id, lat: '47000000,90000', lon: '8000000,90000', time: '1,60' };
  const routePart = { ...trip(), type: 'routePart', data: steps };
  const records = [van, packing, item(packing), journey, day, routePart];
  const sharedTrip = trip();
  await push(owner.api, 'phone', ...records, sharedTrip, entry(sharedTrip));
  await owner.api.post(`/trips/${sharedTrip.id}/share`).expect(201);
  const { digest } = await read(owner, `/trips/${sharedTrip.id}/share`);
  return {
    ...{ owner, neighbour, moderator, pitch, ownReview, hiddenPitch, notice, records, reportId },
    ...{ journey, sharedTrip, digest, privateKey, publicKey, photo: await samplePhoto() },
  };
}

const facts = {
  power: false,
  maxLengthM: 9,
  price: '18 EUR',
  season: 'Apr-Oct',
  website: 'example.com',
  stars: 3,
  capacity: 80,
  maxStayNights: 3,
  amperes: 6,
};
const place = { name: 'Lakeside', lat: 47.1, lon: 9.2, type: 'aire', description: 'Flat', facts };
const stay = { month: '2026-07', price: { amount: 38, currency: 'EUR' }, outfitM: 12, access: 4 };
const filters = {
  q: 'meadow',
  type: 'campsite',
  minRating: 1,
  facilities: 'power',
  outfitM: 9,
  minStars: 1,
  maxPrice: 20,
  currency: 'EUR',
  openOn: '2027-07-15',
  openUntil: '2027-07-29',
  via: '-41,7;-40,8',
  within: 20,
};
const view = ({ pitch }) => around(pitch, 1);
const onPitch = ({ pitch }) => ({ params: { id: pitch.id } });
const onReview = ({ ownReview }) => ({ params: { id: ownReview.id } });
const onSharedTrip = ({ sharedTrip }) => ({ params: { id: sharedTrip.id } });
const onNeighbour = ({ neighbour }) => ({ params: { userId: neighbour.user.id } });
const listed = (scene) => ({ ...onPitch(scene), query: { sort: 'helpful', cursor: '' } });
const target = ({ pitch }) => ({ targetType: 'pitch', targetId: pitch.id });

/**
 * `by` is who may send the request: the scene's owner unless it says otherwise. `others` is the
 * status that another signed-in user gets for that same request.
 */
export const routes = {
  'GET /health': { by: 'anyone', others: 200 },
  'POST /auth/code': { by: 'anyone', others: 200, sample: () => ({ body: { email: newEmail() } }) },
  'POST /auth/verify': {
    by: 'anyone',
    others: 422,
    sample: ({ owner }) => ({ body: { email: owner.user.email, code: '123456' } }),
  },
  'POST /auth/sign-out': { by: 'anyone', others: 204 },

  'GET /me': { others: 200 },
  'PATCH /me': { others: 200, sample: () => ({ body: { displayName: 'Kim' } }) },
  'DELETE /me': { others: 204 },
  'GET /me/export': { others: 200 },
  'GET /me/export/archive': { others: 200 },
  'GET /me/blocks': { others: 200 },
  'PUT /me/blocks/:userId': { others: 204, sample: onNeighbour },
  'DELETE /me/blocks/:userId': { others: 204, sample: onNeighbour },
  'GET /me/notices': {
    others: 200,
    sample: () => ({ query: { cursor: '', include: 'restored' } }),
  },
  'PUT /me/notices/:id/seen': { others: 204, sample: ({ notice: { id } }) => ({ params: { id } }) },

  'GET /pitches': {
    others: 200,
    sample: ({ pitch: { lat, lon } }) => ({
      query: { lat, lon, radius: 50, sort: 'distance', cursor: '', ...filters },
    }),
  },
  'GET /pitches/clusters': {
    others: 200,
    sample: (scene) => ({ query: { ...view(scene), ...filters } }),
  },
  'GET /pitches/area': {
    others: 200,
    sample: (scene) => ({ query: { ...view(scene), cursor: '' } }),
  },
  'GET /pitches/pages': {
    others: 200,
    sample: ({ pitch, hiddenPitch }) => ({ query: { ids: `${pitch.id},${hiddenPitch.id}` } }),
  },
  'GET /pitches/suggestions': {
    by: 'moderator',
    others: 403,
    sample: () => ({ query: { cursor: '' } }),
  },
  'POST /pitches': {
    others: 409,
    sample: ({ pitch, publicKey }) => ({
      body: { ...place, id: pitch.id, photoKeys: [publicKey] },
    }),
  },
  'GET /pitches/:id': { others: 404, sample: ({ hiddenPitch: pitch }) => onPitch({ pitch }) },
  'PATCH /pitches/:id': { others: 403, sample: (scene) => ({ ...onPitch(scene), body: place }) },
  'DELETE /pitches/:id': { others: 403, sample: onPitch },
  'PATCH /pitches/:id/facts': {
    others: 200,
    sample: (scene) => ({ ...onPitch(scene), body: { power: false } }),
  },
  'POST /pitches/:id/photos': {
    others: 422,
    sample: (scene) => ({ ...onPitch(scene), body: { photoKey: scene.privateKey } }),
  },
  'DELETE /pitches/:id/photos/:photoKey': {
    others: 403,
    sample: ({ pitch, publicKey }) => ({ params: { id: pitch.id, photoKey: publicKey } }),
  },

  'GET /pitches/:id/reviews': { others: 200, sample: listed },
  'GET /pitches/:id/tips': { others: 200, sample: listed },
  'POST /pitches/:id/reviews': {
    others: 201,
    sample: (scene) => ({
      ...onPitch(scene),
      body: { stars: 2, text: 'Loud', tip: 'Go left', stay },
    }),
  },
  'DELETE /pitches/:id/reviews/mine': { others: 204, sample: onPitch },
  'PUT /reviews/:id/helpful': { by: 'neighbour', others: 200, sample: onReview },
  'DELETE /reviews/:id/helpful': { by: 'neighbour', others: 200, sample: onReview },
  'PUT /tips/:id/helpful': { by: 'neighbour', others: 200, sample: onReview },
  'DELETE /tips/:id/helpful': { by: 'neighbour', others: 200, sample: onReview },

  'GET /trips': { others: 200, sample: () => ({ query: { cursor: '' } }) },
  'GET /trips/:id': { others: 200, sample: onSharedTrip },
  'GET /trips/:id/share': { others: 404, sample: ({ journey: { id } }) => ({ params: { id } }) },
  'POST /trips/:id/share': {
    others: 404,
    sample: (scene) => ({ ...onSharedTrip(scene), body: { digest: scene.digest } }),
  },
  'DELETE /trips/:id/share': { others: 204, sample: onSharedTrip },
  'GET /me/shared-trips': { others: 200 },

  'POST /reports': {
    by: 'neighbour',
    others: 201,
    sample: (scene) => ({ body: { ...target(scene), reason: 'Gone', category: 'closed' } }),
  },
  'GET /moderation/queue': {
    by: 'moderator',
    others: 403,
    sample: () => ({ query: { status: 'hidden', cursor: '' } }),
  },
  'POST /moderation/decisions': {
    by: 'moderator',
    others: 403,
    sample: (scene) => ({ body: { ...target(scene), action: 'hide', note: 'Closed' } }),
  },
  'POST /moderation/dismissals': {
    by: 'moderator',
    others: 403,
    sample: ({ reportId }) => ({ body: { reportId } }),
  },

  'POST /media': {
    others: 409,
    sample: ({ privateKey, photo }) => ({ query: { key: privateKey }, file: photo }),
  },
  'GET /media/:key': {
    others: 404,
    sample: ({ privateKey }) => ({ params: { key: privateKey }, query: { size: 'thumbnail' } }),
  },
  'GET /sync/pull': { others: 200, sample: () => ({ query: { since: '' } }) },
  'POST /sync/push': {
    others: 200,
    sample: ({ records: [, , awning] }) => ({
      body: {
        deviceId: randomUUID(),
        since: '',
        records: [
          { ...edited(awning, 5, { qty: 2 }), base: { updatedAt: at(0), deviceId: 'phone' } },
        ],
      },
    }),
  },
};

/** Sends `{ params, query, body, file }` to a route. A string as `body` goes as it is. */
export function send(url, route, token, { params = {}, query = {}, body, file } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const call = request(url)[method.toLowerCase()](path).query(query).timeout(30_000);
  if (token) call.auth(token, { type: 'bearer' });
  if (file) return call.attach('file', file, 'photo.jpg');
  return body === undefined ? call : call.type('json').send(body);
}
