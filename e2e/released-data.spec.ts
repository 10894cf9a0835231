// What users stored with a released version opens whole in this one.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder, startServerProcess } from '@caravan/testkit';
import { demoEmail } from './support/demo';
import { entryCard, openTrip } from './support/diary';
import { callApi, expect, openAs, openTab, test } from './support/fixtures';
import { recordsOnServer } from './support/records';

const releases = join(__dirname, 'releases');

const packedOffline = { loadItem: { name: 'Packed with no signal', massKg: 7 } };

/** What each release itself made of its load, and the changes that its device had not sent. */
const stored = {
  '0.1.0': { tongue: /\b31\skg/, total: /1370\skg/, unsent: packedOffline },
  '0.2.0': { tongue: /\b31\skg/, total: /1370\skg/, unsent: packedOffline },
  '0.3.0': {
    tongue: /\b74\skg/,
    total: /1427\skg/,
    unsent: { ...packedOffline, caravan: { name: 'Renamed with no signal' } },
  },
};

for (const version of readdirSync(releases)) {
  const { tongue, total, unsent } = stored[version];
  const file = (name) => join(releases, version, name);
  const json = (name) => JSON.parse(readFileSync(file(name), 'utf8'));

  test(`the server's folder and the device's store of ${version} open whole`, async ({
    browser,
  }) => {
    const folder = scratchFolder();
    execFileSync('tar', ['-xJf', file('server.tar.xz'), '-C', folder.path]);
    const server = await startServerProcess({ DATA_DIR: folder.path });
    const origins = [{ origin: server.url, localStorage: [], indexedDB: json('device.json') }];
    const device = await browser.newContext({ storageState: { cookies: [], origins } });
    try {
      const account = await server.signIn(demoEmail);
      const { records, exported } = json('expected.json');
      const { exportedAt, signIns, ...held } = exported;
      expect(await callApi(server, account, 'GET', '/sync/pull')).toMatchObject({ records });
      expect(await callApi(server, account, 'GET', '/me/export')).toMatchObject(held);

      // Without sync first, so that the server cannot make up for what the device lost.
      const page = await device.newPage();
      await page.route('**/sync/**', (route) => route.abort());
      await openAs(page, server, account);
      await expect(page.getByText(/changes? (is|are) waiting/)).toContainText(
        `${Object.keys(unsent).length} change`,
      );
      await expect(page.getByText('could not be read')).toBeHidden();
      await openTab(page, 'Load');
      await expect(page.getByTestId('tongue-load')).toContainText(tongue);
      await expect(page.getByTestId('total-mass')).toContainText(total);
      await openTrip(page);
      await expect(entryCard(page, 'Over the Brenner').locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );

      await page.unrouteAll();
      await page.reload();
      for (const [type, data] of Object.entries(unsent)) {
        await expect
          .poll(() => recordsOnServer(server, account, type))
          .toContainEqual(expect.objectContaining(data));
      }
    } finally {
      await device.close();
      await server.close();
      folder.remove();
    }
  });
}
