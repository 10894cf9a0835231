import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { pullReplySchema, recordSchemas, sharedTripSchema, syncLimits } from '@caravan/schema';
import fc from 'fast-check';
import request from 'supertest';
import {
  badInAddress,
  extreme,
  nested,
  neverValid,
  placesIn,
  repeated,
  withExtremeNumbers,
} from './bad-input';
import { read } from './community';
import { sampleImage, samplePhoto, sendFile, uploadPhoto } from './photos';
import { databases, runCommand, startBuiltServer } from './processes';
import { makeScene, routes, send } from './routes';

jest.setTimeout(180_000);

const isRefusal = ({ status, body }) => status >= 400 && status < 500 && body.message?.length > 0;
const isAnswer = (reply) => reply.ok || isRefusal(reply);
const refusesRecord = ({ body }) => body.results?.[0]?.status === 'refused';
const pushOf = (records) => `{"deviceId":"phone","records":[${records.join()}]}`;

/** Each request that differs from the sample in one place, and what its reply must be. */
function* spoiled({ params = {}, query = {}, body, file }) {
  for (const bad of badInAddress) {
    for (const name of Object.keys(params))
      yield [name, bad, isAnswer, { params: { ...params, [name]: bad }, query, body, file }];
    for (const name of Object.keys(query)) {
      const { [name]: _, ...rest } = query;
      const text = `${new URLSearchParams(rest)}&${name}=${bad}`;
      yield [name, bad, isAnswer, { params, query: text, body, file }];
    }
  }
  for (const { path, fill } of body ? placesIn(body) : []) {
    const isRefused = (reply) => isRefusal(reply) || refusesRecord(reply);
    // A cursor that the server does not know starts a full sync, whatever it looks like.
    const check = path === '.since' ? isAnswer : isRefused;
    for (const bad of neverValid) yield [path, bad, check, { params, query, body: fill(bad) }];
    for (const bad of extreme) yield [path, bad, isAnswer, { params, query, body: fill(bad) }];
  }
}

describe.each(databases)('with 256 MB of heap (%s)', (_, settings) => {
  let server, scene;
  beforeAll(async () => {
    const NODE_OPTIONS = '--max-old-space-size=256';
    server = await startBuiltServer({ ...(await settings()), NODE_OPTIONS });
    const moderator = await server.signIn();
    await server.stop();
    await runCommand(server, 'grant-moderator', moderator.user.email);
    await server.start();
    scene = await makeScene(server, moderator);
  });
  afterAll(() => server.close());
  const push = (body) => send(server.url, 'POST /sync/push', scene.owner.token, { body });

  test.each(Object.entries(routes).filter(([, { sample }]) => sample))(
    '%s answers or refuses every bad value',
    async (route, { by = 'owner', sample }) => {
      const own = route.startsWith('GET') ? scene : await makeScene(server, scene.moderator);
      const wrong = [];
      for (const [where, bad, isRight, input] of spoiled(sample(own))) {
        const reply = await send(server.url, route, own[by]?.token, input);
        if (!isRight(reply)) wrong.push(`${where} = ${bad.slice(0, 60)}: ${reply.status}`);
      }
      expect(wrong).toEqual([]);
    },
  );

  test('no mix of extreme numbers is a fault, then or in later reads', async () => {
    const takingNumbers = Object.entries(routes).filter(([, { sample }]) =>
      /":-?\d/.test(JSON.stringify({ ...sample?.(scene), file: null })),
    );
    expect(takingNumbers.map(([route]) => route)).toContain('POST /pitches');
    for (const [route, { by = 'owner', sample }] of takingNumbers) {
      const own = await makeScene(server, scene.moderator);
      const { query, body, ...rest } = sample(own);
      const call = (name, input) => send(server.url, name, own[by]?.token, input);
      await fc.assert(
        fc.asyncProperty(withExtremeNumbers({ query, body }), async (input) => {
          const replies = [await call(route, { ...rest, ...input })];
          for (const later of ['GET /pitches', 'GET /pitches/clusters', 'GET /pitches/area'])
            replies.push(await call(later, routes[later].sample(own)));
          replies.push(await call('GET /pitches'), await call('GET /sync/pull'));
          replies.push(await call('GET /pitches/:id', { params: { id: own.pitch.id } }));
          expect(replies.filter((reply) => !isAnswer(reply)).map(({ req }) => req.path)).toEqual(
            [],
          );
        }),
        { numRuns: 25 },
      );
    }
  });

  test('whatever a push lets in, can be read back and shared', async () => {
    const { owner, records, journey } = await makeScene(server, scene.moderator);
    for (const { fill } of records.flatMap(placesIn)) {
      const variants = [...neverValid.slice(0, 2), ...extreme, '"-,1-1,,9"'].map((bad) =>
        fill(bad).replace(/"id":"[^"]{36}"/, `"id":"${randomUUID()}"`),
      );
      await owner.api.post('/sync/push').type('json').send(pushOf(variants)).expect(200);
    }
    const pulled = pullReplySchema.parse(await read(owner, '/sync/pull'));
    expect(pulled.records.length).toBeGreaterThan(records.length);
    for (const { type, data } of pulled.records) if (data) recordSchemas[type].parse(data);
    sharedTripSchema.parse((await owner.api.post(`/trips/${journey.id}/share`).expect(201)).body);
    await read(owner, '/me/export');
  });

  test.each([
    ['arrays', () => repeated('[]', 1.3e6)],
    ['objects', () => repeated('{}', 1.3e6)],
    ['numbers', () => repeated('0', 2e6)],
    ['levels', () => nested(2e6)],
    ['keys', () => `{${Array.from({ length: 3e5 }, (_, key) => `"k${key}":0`).join()}}`],
  ])('a push that is full of %s is refused', async (_, make) => {
    expect(isRefusal(await push(pushOf([make()])))).toBe(true);
  });

  test('a push of records with huge lists or texts refuses each of them', async () => {
    const [van, , , , entry] = scene.records;
    const bloated = (record, field, text) =>
      placesIn(record)
        .find(({ path }) => path === `.data.${field}`)
        .fill(text);
    for (const record of [
      bloated(van, 'zones', repeated('{}', 70_000)),
      bloated(entry, 'photoKeys', repeated('0', 140_000)),
      bloated(entry, 'text', `"${'ü'.repeat(2e6)}"`),
    ]) {
      expect(refusesRecord(await push(pushOf([record])))).toBe(true);
    }
  });

  test('a body that never says its length is cut off at the limit', async () => {
    const endless = httpRequest(`${server.url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${scene.owner.token}`, 'content-type': 'application/json' },
    });
    endless.write(Buffer.alloc(syncLimits.bytesPerPush + 1, ' '));
    const [{ statusCode }] = await once(endless, 'response').finally(() => endless.destroy());
    expect(statusCode).toBe(413);
  });

  test('whoever sends far too much still hears why', async () => {
    const bytes = new Blob([Buffer.alloc(30e6, ' ')], { type: 'application/json' });
    const form = new FormData();
    form.set('file', bytes);
    const headers = { authorization: `Bearer ${scene.owner.token}` };
    for (let round = 0; round < 3; round++) {
      for (const [path, body] of Object.entries({ '/sync/push': bytes, '/media': form })) {
        const reply = await fetch(server.url + path, { method: 'POST', headers, body });
        expect([reply.status, await reply.text()]).toEqual([413, expect.stringContaining('large')]);
      }
    }
  });

  test('broken and oversized uploads are refused', async () => {
    const { api } = scene.owner;
    const part = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
    const field = '--b\r\ncontent-disposition: form-data; name="note"\r\n\r\nx\r\n';
    const form = 'multipart/form-data; boundary=b';
    for (const [type, body] of [
      ['multipart/form-data', 'x'],
      [form, ''],
      [form, '--b\r\n'],
      [form, `${part}cut off`],
      [form, `${part}\r\n--b--`],
      [form, `${field.repeat(1000)}--b--`],
      [form, `--b\r\n${'x: y\r\n'.repeat(5000)}`],
      ['application/json', '{}'],
      ['image/jpeg', 'x'],
    ]) {
      const reply = await api.post('/media').type(type).send(body).timeout(30_000);
      expect([type, body.slice(0, 80), isRefusal(reply)]).toEqual([type, body.slice(0, 80), true]);
    }
    await sendFile(api, Buffer.alloc(6e6)).expect(413);
    await sendFile(api, (await samplePhoto()).subarray(0, 200)).expect(422);
    await uploadPhoto(api);
  });

  test('small files that unpack to huge pictures stay within 500 MB', async () => {
    const memoryMb = async () => (await read(scene.owner, '/health')).memoryMb;
    const before = await memoryMb();
    let [peak, isBusy] = [before, true];
    const uploads = Promise.all(
      (await pictureBombs()).flatMap((file) => [1, 2].map(() => sendFile(scene.owner.api, file))),
    ).finally(() => (isBusy = false));
    while (isBusy) peak = Math.max(peak, await memoryMb());
    expect((await uploads).map(isAnswer)).not.toContain(false);
    // Unchecked, each of four threads would take up to 400 MB.
    expect(peak - before).toBeLessThan(500);
  });

  test.each(['/app/%00', '/app/..%2f..%2fpackage.json', '/app//', '/app/%', '/docs/%00', '//'])(
    'the odd address %s is no fault',
    async (path) => {
      const { status, text } = await request(server.url).get(path);
      expect(status).toBeLessThan(500);
      expect(text).not.toContain('"dependencies"');
    },
  );
});

let bombs;
const pictureBombs = () =>
  (bombs ??= Promise.all(
    [
      sampleImage(8000, 8000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
      sampleImage(5000, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
      sampleImage(5000, 5000).png({ progressive: true }),
      sampleImage(5000, 5000).webp({ lossless: true, effort: 0 }),
      sampleImage(4_000_000, 8).png(),
      sampleImage(9000, 9000).png(),
    ].map((image) => image.toBuffer()),
  ));
