import { randomUUID } from 'node:crypto';
import {
  setSafeAreas,
  startServerProcess,
  type ServerProcess,
  type SignedIn,
} from '@caravan/testkit';
import { test as base, expect } from '@playwright/test';

export { expect };

export const newEmail = () => `${randomUUID()}@example.com`;

/** Opens the app as this account, skipping the sign-in screens. */
export async function openAs(page, server, account) {
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (session) => localStorage.setItem('caravan-load.session', session),
    JSON.stringify(account),
  );
  await page.goto(`${server.url}/app/`);
}

/** Calls the real API as this account, to set a test up. */
export async function callApi(server, account, method, path, body?) {
  const reply = await fetch(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${account.token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
  return text && JSON.parse(text);
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const test = base.extend<
  { account: SignedIn; uncaughtErrors: Error[] },
  { server: ServerProcess }
>({
  // The real server, one for each worker.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, use) => {
      const server = await startServerProcess();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  page: async ({ page, context }, use) => {
    await setSafeAreas(await context.newCDPSession(page));
    await use(page);
  },
  account: async ({ server }, use) => use(await server.signIn(newEmail())),
  uncaughtErrors: [
    async ({ context }, use) => {
      const errors = [];
      context.on('weberror', (event) => errors.push(event.error()));
      // React logs what an error boundary catches, and then it is not uncaught.
      context.on('console', (message) => {
        if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
          errors.push(message.text());
      });
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
