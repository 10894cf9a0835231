import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import os from 'node:os';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { users } from '../src/core/database/users.table';
import { PhotoUsesService } from '../src/modules/media/application/photo-uses.service';
import { useTestServer } from './harness';
import { photoFilesOf, sampleImage, samplePhoto, sendFile, uploadPhoto } from './photos';

const server = useTestServer({ PHOTO_QUOTA_MB: '1' });
const uses = () => server.app.get(PhotoUsesService);
const newHolder = () => ({ type: 'test', id: randomUUID() });
const attach = ({ user }, holder, keys, audience = 'everyone') =>
  server.orm.transaction((tx) => uses().attach(tx, user.id, [{ holder, keys, audience }]));
const statusFor = async ({ api }, key) => (await api.get(`/media/${key}`)).status;
const servedImage = async (api, address) =>
  sharp((await api.get(address).expect('content-type', 'image/jpeg')).body).metadata();

async function sweepAWeekLater() {
  await server.orm.execute(sql`update photos set check_at = check_at - interval '8 days'`);
  await server.orm.execute(sql`update discarded_files set remove_at = now()`);
  await server.runJobs();
}

function stallUploads({ token }, count) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=cut',
  };
  const opening = '--cut\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nsome';
  return Array.from({ length: count }, (_, nth) => {
    const upload = request(`${server.url}/media`, { method: 'POST', headers });
    upload.on('error', () => undefined).write(nth % 2 ? opening : '--');
    return upload;
  });
}

afterEach(() => jest.restoreAllMocks());

describe('uploading', () => {
  test('a small geotagged photo is served upright and without any metadata', async () => {
    const { api } = await server.signIn();
    const tagged = await sampleImage(64, 48)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Owner' }, IFD3: { GPSLatitude: '52/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(tagged).metadata()).toMatchObject({ exif: expect.anything() });

    const { body } = await sendFile(api, tagged).expect(201);
    for (const size of ['full', 'thumbnail']) {
      const image = await servedImage(api, `/media/${body.photoKey}?size=${size}`);
      expect(image).toMatchObject({ width: 48, height: 64 });
      expect([image.exif, image.xmp, image.iptc, image.icc].filter(Boolean)).toEqual([]);
    }
  });

  test.each(['png', 'webp'])('a large %s named .jpg is read and scaled down', async (format) => {
    const { api } = await server.signIn();
    const { body } = await sendFile(api, await sampleImage(3000, 1500)[format]().toBuffer());
    const address = `/media/${body.photoKey}`;
    expect(await servedImage(api, address)).toMatchObject({ width: 2048, height: 1024 });
    expect(await servedImage(api, `${address}?size=thumbnail`)).toMatchObject({ width: 480 });
  });

  test.each([
    ['text', () => Buffer.from('Not a photo')],
    ['an empty file', () => Buffer.alloc(0)],
    ['SVG', () => Buffer.from('<svg width="9" height="9"><rect width="9" height="9"/></svg>')],
    ['GIF', () => sampleImage().gif().toBuffer()],
    ['half a JPEG', async () => (await sampleImage(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
    ['too many pixels', () => sampleImage(9000, 8000).png().toBuffer()],
  ])('%s is refused', async (_, file) => {
    const { api } = await server.signIn();
    await sendFile(api, await file()).expect(422, /JPEG, PNG or WebP/);
  });

  test.each([false, true])(
    'a JPEG without its end marker is shown (progressive: %s)',
    async (progressive) => {
      const { api } = await server.signIn();
      const raw = { width: 300, height: 200, channels: 3 };
      const whole = await sharp(randomBytes(180_000), { raw }).jpeg({ progressive }).toBuffer();
      const { body } = await sendFile(api, whole.subarray(0, -2)).expect(201);
      expect(await servedImage(api, `/media/${body.photoKey}`)).toMatchObject({ width: 300 });
      await sendFile(api, whole.subarray(0, -500)).expect(422);
    },
  );

  test('uploads that stall hold up no other account, and leave the line when they break off', async () => {
    const [flooder, other] = [await server.signIn(), await server.signIn()];
    const stalled = stallUploads(flooder, 251);
    const [refusal] = await Promise.any(stalled.map((upload) => once(upload, 'response')));
    expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([429, '10']);
    await uploadPhoto(other.api);

    for (const upload of stalled) upload.destroy();
    await other.api.get('/me').expect(200);
    await uploadPhoto(flooder.api);
  });

  test('an upload whose turn does not come is told to try again, and those under way go on', async () => {
    const user = await server.signIn();
    const waits = Array.from({ length: 5 }, () => new AbortController());
    const unused = [...waits];
    const allInLine = new Promise((resolve) =>
      jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
        if (unused.length === 1) setImmediate(resolve);
        return unused.pop().signal;
      }),
    );
    const uploads = stallUploads(user, waits.length);
    const replies = uploads.map(async (upload) => (await once(upload, 'response'))[0].resume());
    await allInLine;
    jest.restoreAllMocks();
    for (const wait of waits) wait.abort();
    const refusal = await Promise.any(replies);
    expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([503, '10']);

    for (const upload of uploads) upload.end('\r\n--cut--');
    const statuses = (await Promise.all(replies)).map(({ statusCode }) => statusCode);
    expect(statuses.sort()).toEqual([422, 422, 422, 422, 503]);
    await uploadPhoto(user.api);
  });

  test('without a folder for temporary files, uploads and exports name that cause', async () => {
    const { api } = await server.signIn();
    jest.spyOn(os, 'tmpdir').mockReturnValue(join(server.config.DATA_DIR, 'missing'));
    await sendFile(api, await samplePhoto()).expect(503, /temporary files/);
    await api.get('/me/export/archive').expect(503, /temporary files/);
    expect(server.logLines.join()).toContain('temporary files');
  });

  test('a request without the file, or with one over 5 MB, is told so', async () => {
    const { api } = await server.signIn();
    const photo = await samplePhoto();
    await api
      .post('/media')
      .send({ file: 'x' })
      .expect(422, /field named/);
    await api
      .post('/media')
      .attach('image', photo, 'a.jpg')
      .expect(422, /field named/);
    await sendFile(api, Buffer.alloc(5 * 2 ** 20 + 1)).expect(413, /5 MB/);
    await sendFile(server.stranger, photo).expect(401);
  });

  test('a chosen key can be sent again, also at once, and only by its owner', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const key = randomUUID();
    const keys = await Promise.all([1, 2, 3].map(() => uploadPhoto(owner.api, key)));
    expect(keys).toEqual([key, key, key]);
    await sendFile(owner.api, await sampleImage(10, 10).jpeg().toBuffer(), key).expect(201);
    expect(await servedImage(owner.api, `/media/${key}`)).toMatchObject({ width: 64 });
    await sendFile(other.api, await samplePhoto(), key).expect(409);
  });

  test('the quota holds under simultaneous uploads', async () => {
    const { api } = await server.signIn();
    const raw = { width: 1000, height: 1000, channels: 3 };
    const over512Kb = await sharp(randomBytes(3e6), { raw }).jpeg().toBuffer();
    const replies = await Promise.all([1, 2, 3].map(() => sendFile(api, over512Kb)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 403, 403]);
  });
});

describe('who sees a photo', () => {
  test('follows the widest audience among its holders', async () => {
    const people = [await server.signIn(), await server.signIn(), await server.signIn()];
    const [owner, moderator] = people;
    await server.orm
      .update(users)
      .set({ isModerator: true })
      .where(eq(users.id, moderator.user.id));
    const key = await uploadPhoto(owner.api);
    const statuses = () => Promise.all(people.map((person) => statusFor(person, key)));
    const pitch = newHolder();

    await attach(owner, newHolder(), [key], 'owner');
    expect(await statuses()).toEqual([200, 404, 404]);
    await attach(owner, pitch, [key]);
    expect(await statuses()).toEqual([200, 200, 200]);
    await uses().setAudience(server.orm, pitch, 'moderators');
    expect(await statuses()).toEqual([200, 200, 404]);
    await uses().release(server.orm, pitch);
    expect(await statuses()).toEqual([200, 404, 404]);
  });

  test("nobody can publish or withdraw another person's photo", async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const key = await uploadPhoto(owner.api);
    const holder = newHolder();
    await attach(other, holder, [key]);
    expect(await statusFor(other, key)).toBe(404);
    expect(await uses().keysOwnedBy(server.orm, other.user.id, [key])).toEqual([]);

    await attach(owner, holder, [key]);
    await attach(other, holder, []);
    await uses().setAudience(server.orm, holder, 'owner', other.user.id);
    expect(await statusFor(other, key)).toBe(200);
  });

  test('a key attached before its upload is reserved, however long the upload takes', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const key = randomUUID();
    await attach(owner, newHolder(), [key, key]);
    await sweepAWeekLater();
    expect(await statusFor(other, key)).toBe(404);
    await sendFile(other.api, await samplePhoto(), key).expect(409);
    await uploadPhoto(owner.api, key);
    expect(await statusFor(other, key)).toBe(200);
  });

  test('a cached copy is confirmed only while the photo is published', async () => {
    const [owner, { api }] = [await server.signIn(), await server.signIn()];
    const holder = newHolder();
    const key = await uploadPhoto(owner.api);
    await attach(owner, holder, [key]);
    const { headers } = await api.get(`/media/${key}`).expect('cache-control', /^private, max-age/);
    await owner.api.get(`/media/${key}`).expect('cache-control', 'private, no-store');
    const askAgain = () => api.get(`/media/${key}`).set('if-none-match', headers.etag);
    await askAgain().expect(304);
    await attach(owner, holder, []);
    await askAgain().expect(404);
  });
});

test('the sweep removes unused photos after a week, and a deleted account’s at once', async () => {
  await sweepAWeekLater();
  const filesBefore = photoFilesOf(server).length;
  const [owner, reader] = [await server.signIn(), await server.signIn()];
  const keys = await Promise.all([1, 2, 3].map(() => uploadPhoto(owner.api)));
  const [kept, dropped] = keys;
  const statuses = () => Promise.all(keys.map((key) => statusFor(owner, key)));
  const holder = newHolder();
  await attach(owner, holder, [kept, dropped]);

  await server.runJobs();
  expect(await statuses()).toEqual([200, 200, 200]);
  await sweepAWeekLater();
  expect(await statuses()).toEqual([200, 200, 404]);
  await attach(owner, holder, [kept]);
  await sweepAWeekLater();
  expect(await statuses()).toEqual([200, 404, 404]);
  expect(photoFilesOf(server)).toHaveLength(filesBefore + 2);

  await server.orm.delete(users).where(eq(users.id, owner.user.id));
  expect(await statusFor(reader, kept)).toBe(404);
  await server.runJobs();
  expect(photoFilesOf(server)).toHaveLength(filesBefore);
});

test('a disk that cannot be written is a 503, and the same upload works afterwards', async () => {
  const { api } = await server.signIn();
  const key = randomUUID();
  const folder = join(server.config.DATA_DIR, 'photos');
  rmSync(folder, { recursive: true, force: true });
  writeFileSync(folder, '');
  await sendFile(api, await samplePhoto(), key).expect(503, /photo storage/);
  rmSync(folder);
  await uploadPhoto(api, key);
  await api.get(`/media/${key}`).expect(200);
});
