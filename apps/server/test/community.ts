// Shortcuts for the tests of the pitch directory.
import { randomUUID } from 'node:crypto';
import { toQueryParams } from '@caravan/schema';
import { sql } from 'drizzle-orm';

export const signInMany = (server, count) =>
  Promise.all(Array.from({ length: count }, () => server.signIn()));

export async function signInModerator(server) {
  const moderator = await server.signIn();
  await server.orm.execute(
    sql`update users set is_moderator = true where id = ${moderator.user.id}`,
  );
  return moderator;
}

let placed = 0;

/** Each stands a degree from the last unless told otherwise, so that tests do not meet. */
export async function addPitch({ api }, fields = {}) {
  const pitch = {
    name: `Meadow ${randomUUID()}`,
    lat: -40.3,
    lon: ++placed + 0.3,
    type: 'campsite',
  };
  return (
    await api
      .post('/pitches')
      .send({ ...pitch, ...fields })
      .expect(201)
  ).body;
}

export const read = async ({ api }, path, query = {}) =>
  (await api.get(path).query(toQueryParams(query)).expect(200)).body;

export async function readAll(reader, path, query = {}) {
  const items = [];
  let cursor = null;
  do {
    const page = await read(reader, path, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const review = async ({ api }, pitch, fields) =>
  (
    await api
      .post(`/pitches/${pitch.id}/reviews`)
      .send({ text: 'Fine', ...fields })
      .expect(201)
  ).body;

export const report = ({ api }, targetType, { id }, fields = {}) =>
  api
    .post('/reports')
    .send({ targetType, targetId: id, reason: 'Not true', ...fields })
    .expect(201);

export const decide = ({ api }, action, targetType, { id }, note = '') =>
  api.post('/moderation/decisions').send({ targetType, targetId: id, action, note }).expect(204);

export const around = ({ lat, lon }, reachDeg) => ({
  west: lon - reachDeg,
  east: lon + reachDeg,
  south: lat - reachDeg / 2,
  north: lat + reachDeg / 2,
});

export const idsOf = (items) => items.map(({ id }) => id);
