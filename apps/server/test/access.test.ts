import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { request } from 'node:http';
import { rateCounters } from '../src/core/limits/rate-counters.table';
import { read, signInModerator } from './community';
import { useTestServer } from './harness';
import { makeScene, routes, secret, send } from './routes';

const served = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) if (name !== 'HEAD') served.add(`${name} ${url}`);
  }),
);
const isPageOrReference = (route) => /^GET \/($|app\b|docs\b)/.test(route);

const server = useTestServer();
let moderator, usualScene, endedToken;
beforeAll(async () => {
  moderator = await signInModerator(server);
  usualScene = await makeScene(server, moderator);
  endedToken = (await server.signIn()).token;
  await send(server.url, 'POST /auth/sign-out', endedToken).expect(204);
});

test('the list of routes is complete', () => {
  expect([...served].filter((route) => !isPageOrReference(route)).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});

// What other people rightly change by reviewing, voting and suggesting.
const tallies = new Set([
  ...['exportedAt', 'helpfulCount', 'avgRating', 'reviewCount', 'histogram', 'tipCount', 'topTip'],
  ...['topTipAuthorId', 'aspectRatings', 'paidPrice', 'confirmedLengthM', 'suggestions'],
]);
async function belongingsOf(owner) {
  const all = [await read(owner, '/me/export'), await read(owner, '/me/notices')];
  return JSON.parse(JSON.stringify(all, (key, value) => (tallies.has(key) ? undefined : value)));
}

test.each(Object.entries(routes))(
  '%s serves whom it should, and gives nobody else anything private',
  async (route, { by = 'owner', others, sample }) => {
    const scene =
      route.startsWith('GET') || by === 'anyone' ? usualScene : await makeScene(server, moderator);
    const other = await server.signIn();
    const { owner, privateKey } = scene;
    const sendAs = (token) => send(server.url, route, token, sample?.(scene));
    await server.orm.delete(rateCounters);
    const before = await belongingsOf(owner);

    const reply = await sendAs(other.token).expect(others);
    for (const hidden of [secret, owner.user.email, privateKey])
      expect(JSON.stringify(reply.body)).not.toContain(hidden);

    for (const token of [undefined, 'made-up', endedToken])
      await sendAs(token).expect(by === 'anyone' ? others : 401);
    expect(await belongingsOf(owner)).toEqual(before);

    if (by !== 'anyone') expect((await sendAs(scene[by].token)).status).toBeLessThan(300);
  },
);

test("a trip that is not shared cannot be read or reported, nor a hidden pitch's parts", async () => {
  const { api } = await server.signIn();
  const { journey, hiddenPitch } = usualScene;
  await api.get(`/trips/${journey.id}`).expect(404);
  await api
    .post('/reports')
    .send({ targetType: 'trip', targetId: journey.id, reason: 'x' })
    .expect(404);
  for (const part of ['reviews', 'tips'])
    await api.get(`/pitches/${hiddenPitch.id}/${part}`).expect(404);
  await api.post(`/pitches/${hiddenPitch.id}/reviews`).send({ stars: 1 }).expect(404);
  await api.patch(`/pitches/${hiddenPitch.id}/facts`).send({ wifi: true }).expect(404);
});

const takingBodies = Object.keys(routes).filter((route) => !route.startsWith('GET'));

test.each(takingBodies)("%s refuses a stranger's large body unread", async (route) => {
  const [method, path] = route.split(' ');
  const isOpen = routes[route].by === 'anyone';
  const unfinished = request(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', 'content-length': isOpen ? 2e6 : 1e6 },
    signal: AbortSignal.timeout(5000),
  });
  unfinished.write('{');
  const [{ statusCode }] = await once(unfinished, 'response').finally(() => unfinished.destroy());
  expect(statusCode).toBe(isOpen ? 413 : 401);
});

test('no cache may keep what a signed-in user reads', async () => {
  const { api } = await server.signIn();
  for (const path of ['/me', '/me/export', '/me/notices', '/pitches', '/sync/pull'])
    await api.get(path).expect(200).expect('cache-control', 'no-store');
});
