import { chromiumLaunchOptions, pushRecords } from '@caravan/testkit';
import { expect, openAs, test } from './support/fixtures';
import { plainCaravan } from './support/records';

// A name for the loopback server that the browser treats like any other host on plain HTTP.
const plainHost = 'caravan.test';
const launchOptions = chromiumLaunchOptions();
launchOptions.args.push(`--host-resolver-rules=MAP ${plainHost} 127.0.0.1`, '--no-proxy-server');
test.use({ launchOptions });

for (const host of ['127.0.0.1', plainHost]) {
  test(`on ${host}, tabs take turns`, async ({ page, context, server, account }) => {
    const url = server.url.replace('127.0.0.1', host);
    const home = (tab) => tab.getByTestId('active-caravan');
    const waiting = (tab) => tab.getByText('is open in another tab');
    await pushRecords(server, account, [plainCaravan()]);
    await openAs(page, { url }, account);
    await expect(home(page)).toBeVisible();
    expect(await page.evaluate(() => isSecureContext)).toBe(host !== plainHost);
    await page.reload();
    await expect(home(page)).toBeVisible();

    const others = [await context.newPage(), await context.newPage()];
    await Promise.all(others.map((tab) => tab.goto(url)));
    for (const tab of others) await expect(waiting(tab)).toBeVisible();

    await page.close();
    const shown = () => Promise.all(others.map((tab) => home(tab).isVisible()));
    await expect.poll(shown).toContain(true);
    const [next, last] = (await shown())[0] ? others : others.toReversed();
    await expect(waiting(next)).toBeHidden();
    await expect(waiting(last)).toBeVisible();
    await next.goto('about:blank');
    await expect(home(last)).toBeVisible();
  });
}
