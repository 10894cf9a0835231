import { randomUUID } from 'node:crypto';
import { createDatabase, scratchFolder, startMailbox } from '@caravan/testkit';
import request from 'supertest';
import { readConfig } from '../src/core/config/config';
import { Database } from '../src/core/database/database';
import { Housekeeping } from '../src/core/housekeeping.service';
import { createLogger } from '../src/core/logging/logger';
import { createServer } from '../src/create-server';
import { copyMigratedDatabase } from './migrated-folder';

export const newEmail = () => `${randomUUID()}@example.com`;

/** The real server in this process: on PostgreSQL under `test:postgres`, otherwise on PGlite. */
export async function startTestServer(settings = {}) {
  const folder = scratchFolder();
  const mailbox = await startMailbox();
  const postgresUrl = process.env.TEST_POSTGRES_URL;
  const config = readConfig({
    DATA_DIR: folder.path,
    DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
    SMTP_URL: mailbox.url,
    LOG_LEVEL: 'info',
    ...settings,
  });
  if (!config.DATABASE_URL && config.DATA_DIR === folder.path)
    await copyMigratedDatabase(folder.path);
  const logLines = [];
  const app = await createServer(
    config,
    createLogger(config, { write: (line) => logLines.push(line) }),
  );
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();

  return {
    app,
    url,
    config,
    mailbox,
    logLines,
    orm: app.get(Database).orm,
    stranger: request(url),
    runJobs: () => app.get(Housekeeping).run(),
    /** `api` sends the bearer token with each request. */
    async signIn(email = newEmail()) {
      await request(url).post('/auth/code').send({ email }).expect(200);
      const { body } = await request(url)
        .post('/auth/verify')
        .send({ email, code: mailbox.codeFor(email) })
        .expect(200);
      return { ...body, api: request.agent(url).auth(body.token, { type: 'bearer' }) };
    },
    async close() {
      await app.close();
      await mailbox.close();
      folder.remove();
    },
  };
}

/** One server for all the tests of a file. Its fields are there once the tests run. */
export function useTestServer(settings = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(settings)));
  afterAll(() => server.close());
  return server;
}
