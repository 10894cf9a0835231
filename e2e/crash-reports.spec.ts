import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { startServerProcess } from '@caravan/testkit';
import { button, expect, newEmail, test } from './support/fixtures';
import { openWithCaravan } from './support/upkeep';

const crash = (page, message) =>
  page.evaluate((text) => {
    setTimeout(() => {
      throw new Error(text);
    });
  }, message);

test('a crash arrives at the collector with no identity and a rounded position', async ({
  page,
  uncaughtErrors,
}) => {
  const arrived = [];
  const collector = createServer(async (request, reply) => {
    arrived.push({ url: request.url, headers: request.headers, body: await text(request) });
    reply.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(collector, 'listening');
  const server = await startServerProcess({
    CARAVAN_SENTRY_DSN: `http://public@127.0.0.1:${collector.address().port}/1`,
  });
  try {
    const account = await server.signIn(newEmail());
    await openWithCaravan(page, server, account);
    await button(page, 'Settings').click();
    await page.evaluate(() => fetch('/pitches?lat=48.137154&lon=11.576124'));
    const { id, email } = account.user;
    // The SDK loads in the background, and drops repeats.
    await expect(async () => {
      await crash(page, `No pitch at 52.516275, 13.377704 for ${email} (${id}, ${account.token})`);
      await expect.poll(() => arrived.length, { timeout: 2000 }).toBeGreaterThan(0);
    }).toPass();

    const [, item, event] = arrived[0].body.split('\n').map((line) => JSON.parse(line));
    expect(item.type).toBe('event');
    expect(event.exception.values[0].value).toMatch(/^No pitch at 52.52, 13.38 for /);
    expect(event.sdk.settings.infer_ip).toBe('never');
    expect(Object.keys(event).sort()).toEqual([
      'environment',
      'event_id',
      'exception',
      'level',
      'platform',
      'sdk',
      'tags',
      'timestamp',
    ]);
    for (const secret of [id, email, account.token, '52.516', '13.377', '48.137', 'Family van']) {
      expect(JSON.stringify(arrived)).not.toContain(secret);
    }
    uncaughtErrors.length = 0;
  } finally {
    await server.close();
    collector.close();
  }
});

test('without a DSN the SDK is not loaded and nothing leaves', async ({
  page,
  server,
  account,
  uncaughtErrors,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openWithCaravan(page, server, account);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await crash(page, 'Unreported');
  await expect.poll(() => uncaughtErrors.splice(0)).toHaveLength(1);
  expect(await page.evaluate(() => '__SENTRY__' in globalThis)).toBe(false);
  expect([...origins]).toEqual([server.url]);
});
