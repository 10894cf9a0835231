import { randomUUID } from 'node:crypto';
import { createDatabase, startServerProcess } from '@caravan/testkit';
import sharp from 'sharp';
import request from 'supertest';
import { newEmail } from './harness';
import { sampleImage, sendFile } from './photos';

test('a kill during uploads loses no acknowledged photo, and the rest can be sent again', async () => {
  const server = await startServerProcess({
    DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
  });
  try {
    const { token } = await server.signIn(newEmail());
    const api = request.agent(server.url).auth(token, { type: 'bearer' });
    const photo = await sampleImage(1600, 1200).jpeg().toBuffer();
    const keys = Array.from({ length: 40 }, () => randomUUID());
    const [waiting, acknowledged] = [[...keys], new Set()];
    let killed;

    async function uploadUntilKilled() {
      for (let key; (key = waiting.pop());) {
        await sendFile(api, photo, key).expect(201);
        if (acknowledged.add(key).size === 10) killed = server.stop('SIGKILL');
      }
    }
    await Promise.allSettled(Array.from({ length: 6 }, uploadUntilKilled));
    await killed;
    expect(acknowledged.size).toBeGreaterThanOrEqual(10);
    expect(acknowledged.size).toBeLessThan(keys.length);

    await server.start();
    for (const key of keys) {
      if (!acknowledged.has(key)) await sendFile(api, photo, key).expect(201);
      const { body } = await api.get(`/media/${key}`).expect(200);
      expect(await sharp(body).raw().toBuffer()).toHaveLength(1600 * 1200 * 3);
    }
  } finally {
    await server.close();
  }
});
