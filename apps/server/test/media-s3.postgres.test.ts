import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startObjectStore } from '@caravan/testkit';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { users } from '../src/core/database/users.table';
import { FileStore } from '../src/core/files/file-store';
import { fileName } from '../src/modules/media/infrastructure/file-name';
import { photos } from '../src/modules/media/infrastructure/photos.table';
import { startTestServer } from './harness';
import { samplePhoto, sendFile, uploadPhoto } from './photos';

jest.setTimeout(180_000);

let store, server;
beforeAll(async () => {
  store = await startObjectStore();
  server = await startTestServer(store.env);
});
afterAll(async () => {
  await store?.close();
  await server?.close();
});

test('photos go to the bucket, come back, and leave it with their account', async () => {
  const { api, user } = await server.signIn();
  const key = await uploadPhoto(api);
  const { body } = await api.get(`/media/${key}?size=thumbnail`).expect(200);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  expect(existsSync(join(server.config.DATA_DIR, 'photos'))).toBe(false);

  const [{ fileId }] = await server.orm.select().from(photos).where(eq(photos.key, key));
  const stored = () => server.app.get(FileStore).read(fileName(fileId, 'full'));
  expect(await stored()).toBeDefined();
  await server.orm.delete(users).where(eq(users.id, user.id));
  await server.runJobs();
  expect(await stored()).toBeUndefined();
});

test('a store that refuses the credentials is a 503', async () => {
  const misconfigured = await startTestServer({ ...store.env, S3_SECRET_ACCESS_KEY: 'mistyped' });
  try {
    const { api } = await misconfigured.signIn();
    await sendFile(api, await samplePhoto()).expect(503, /photo storage/);
  } finally {
    await misconfigured.close();
  }
});

test('while the store is away only photos fail, and a retry works once it is back', async () => {
  const { api } = await server.signIn();
  const [earlier, waiting] = [await uploadPhoto(api), randomUUID()];

  await store.crash();
  await sendFile(api, await samplePhoto(), waiting).expect(503, /photo storage/);
  await api.get(`/media/${earlier}`).expect(503, /photo storage/);
  await api.get('/me').expect(200);

  await store.start();
  await uploadPhoto(api, waiting);
  await api.get(`/media/${waiting}`).expect(200);
  await api.get(`/media/${earlier}`).expect(200);
});
