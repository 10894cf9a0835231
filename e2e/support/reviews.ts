import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, rmSync } from 'node:fs';
import { cliPath, pushRecords } from '@caravan/testkit';
import { button, callApi, newEmail, openAs, openTab } from './fixtures';
import { plainCaravan } from './records';

/** An account with a display name and a caravan. */
export async function newCamper(server, displayName, records = [plainCaravan()]) {
  const { token } = await server.signIn(newEmail());
  const user = await callApi(server, { token }, 'PATCH', '/me', { displayName });
  await pushRecords(server, { token }, records);
  return { token, user };
}

/** The embedded database takes one process at a time. */
export async function newModerator(server, records?) {
  const { token, user } = await newCamper(server, 'Moderator', records);
  await server.stop();
  execFileSync(process.execPath, [cliPath, 'grant-moderator', user.email], { env: server.env });
  await server.start();
  return { token, user: await callApi(server, { token }, 'GET', '/me') };
}

/** For `beforeEach`, where tests count or list what is public: a worker's tests share a server. */
export async function emptyDirectory({ server }) {
  const [data, empty] = [server.env.DATA_DIR, `${server.env.DATA_DIR}-empty`];
  await server.stop();
  rmSync(data, { recursive: true });
  // Copying a database is much quicker than making one.
  if (existsSync(empty)) cpSync(empty, data, { recursive: true });
  else {
    await server.start();
    await server.stop();
    cpSync(data, empty, { recursive: true });
  }
  await server.start();
}

/** Tests share a server, so each pitch has a name of its own. */
export const uniqueName = (name) => `${name} ${randomUUID().slice(0, 6)}`;

export const publishPitch = (server, creator, fields = {}) =>
  callApi(server, creator, 'POST', '/pitches', {
    name: uniqueName('Olive Terrace'),
    lat: 45.5,
    lon: 10.72,
    type: 'campsite',
    ...fields,
  });

export const publishReview = (server, author, pitch, review) =>
  callApi(server, author, 'POST', `/pitches/${pitch.id}/reviews`, review);

export const readPitch = (server, reader, pitch) =>
  callApi(server, reader, 'GET', `/pitches/${pitch.id}`);

export async function findPitch(page, { name }) {
  await openTab(page, 'Pitches');
  await page.getByRole('textbox', { name: 'Search towns, lakes and pitches' }).fill(name);
  await page.getByTestId('pitch-row').filter({ hasText: name }).click();
  await page.getByRole('heading', { name }).waitFor();
}

export async function openPitchAs(page, server, account, pitch) {
  await openAs(page, server, account);
  await findPitch(page, pitch);
}

export async function openFromSettings(page, name) {
  await button(page, 'Settings').click();
  await button(page, new RegExp(`^${name}`)).click();
}

export const section = (page, name) => page.getByRole('region', { name, exact: true });
export const cardWith = (scope, text) => scope.getByRole('article').filter({ hasText: text });
export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const showReviews = (page) => button(page, /Go to the reviews/).click();
