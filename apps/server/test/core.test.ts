import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { scratchFolder } from '@caravan/testkit';
import { lockFolder } from '../src/core/database/folder-lock';
import { LOGGER } from '../src/core/logging/logger';
import { useTestServer } from './harness';

const server = useTestServer();

test('health and the API reference are open, with protective headers', async () => {
  const health = await server.stranger.get('/health').expect(200);
  expect(health.body.status).toBe('ok');
  expect(health.headers['x-content-type-options']).toBe('nosniff');
  const reference = await server.stranger.get('/docs-json').expect(200);
  expect(
    reference.body.paths['/auth/verify'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(['email', 'code']);
  await server.stranger.get('/').expect(302).expect('location', '/app/');
});

test('health says when the disk is full', async () => {
  jest.spyOn(fs.promises, 'statfs').mockResolvedValueOnce({ bavail: 10, bsize: 4096 });
  await server.stranger.get('/health').expect(503, /disk is full/);
  await server.stranger.get('/health').expect(200);
});

test('broken JSON and oversized bodies get a message', async () => {
  const post = (body) => server.stranger.post('/auth/code').type('json').send(body);
  expect((await post('{"email":').expect(422)).body.message).toContain('valid JSON');
  expect((await post(`"${'x'.repeat(1_100_000)}"`).expect(413)).body.message).toContain(
    'too large',
  );
});

test('a body is read as UTF-8 JSON or not at all, and may be left out', async () => {
  const { api } = await server.signIn();
  const rename = (body) =>
    api
      .patch('/me')
      .type('json')
      .serialize((raw) => raw)
      .send(body);
  await rename(Buffer.from('{"displayName":"Jürgen"}', 'latin1')).expect(422, /UTF-8/);
  await rename('\ufeff{"displayName":"Jürgen"}').expect(200, /Jürgen/);
  await rename('['.repeat(33)).expect(422, /nested/);
  await api.patch('/me').type('form').send('displayName=Kim').expect(415);
  const description = `\\"${'[{'.repeat(100)}\\`;
  await api
    .post('/pitches')
    .send({ name: description.slice(0, 99), description, lat: 1, lon: 1, type: 'free' })
    .expect(201);
  await server.stranger.post('/auth/sign-out').type('form').expect(204);
  await api.delete('/me').type('json').expect(204);
});

test('logs hold no token, address or coordinate, not even from a failed query', async () => {
  const { api, token, user } = await server.signIn();
  await api.get('/me?lat=52.5163&lon=13.3777').expect(200);
  await server.orm
    .execute(sql`select ${user.email}::int`)
    .catch((err) => server.app.get(LOGGER).error({ err }, 'query failed'));

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/me"');
  expect(log).toContain('"code":"22P02"');
  for (const secret of [token, user.email, '52.5163']) expect(log).not.toContain(secret);
});

test('a data folder has one user at a time', () => {
  const folder = scratchFolder();
  const unlock = lockFolder(folder.path);
  expect(() => lockFolder(folder.path)).toThrow('Another process is using');
  unlock();
  lockFolder(folder.path)();
  folder.remove();
});
