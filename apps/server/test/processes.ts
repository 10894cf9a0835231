// The built server as a process, for tests that starve or kill it.
import { execFile, execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { cliPath, createDatabase, startServerProcess } from '@caravan/testkit';
import request from 'supertest';
import { newEmail } from './harness';

export const onPostgres = async () => ({
  DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
});

/** Names and settings, for `each`. */
export const databases = [
  ['embedded', () => ({})],
  ['PostgreSQL', onPostgres],
];

export const runCommand = ({ env }, ...args) =>
  promisify(execFile)(process.execPath, [cliPath, ...args], { env });

export const runBackup = (env, action, folder, cwd?) =>
  execFileSync(join(__dirname, '../../../infrastructure/backup.sh'), [action, folder.path], {
    env: { PATH: process.env.PATH, ...env },
    cwd,
    stdio: 'pipe',
  });

/** Its `signIn` is that of the test harness. */
export async function startBuiltServer(settings, args?) {
  const server = await startServerProcess(settings, args);
  return {
    ...server,
    async signIn(email = newEmail()) {
      const session = await server.signIn(email);
      return { ...session, api: request.agent(server.url).auth(session.token, { type: 'bearer' }) };
    },
  };
}
