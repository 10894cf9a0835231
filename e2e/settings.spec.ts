import { readFileSync } from 'node:fs';
import { unzip } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, test } from './support/fixtures';
import { recordsOnServer } from './support/records';
import { storedOnDevice } from './support/sync';
import { openWithCaravan, scrolledTo } from './support/upkeep';

test.beforeEach(async ({ page, server, account }) => {
  await openWithCaravan(page, server, account, [{ name: 'Gas test', intervalMonths: 24 }]);
  await button(page, 'Settings').click();
});

test('name, units and language change at once, and are kept', async ({ page, server, account }) => {
  await expect(page.getByText(account.user.email)).toBeVisible();
  await expect(button(page, 'Moderation')).toBeHidden();
  await expectAccessible(page);
  await button(page, /^Display name/).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('K');
  await button(page, 'Save').click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Display name' }).fill(' Kestrel ');
  await button(page, 'Save').click();

  await page.getByRole('radio', { name: /^Imperial/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await expect
    .poll(() => recordsOnServer(server, account, 'settings'))
    .toEqual([{ units: 'imperial', language: 'de' }]);

  await page.route('**/me', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/\slb/).first()).toBeVisible();
  await button(page, 'Einstellungen').click();
  await expect(page.getByText('Kestrel')).toBeVisible();
});

test('the export downloads an archive, and beside it what could not be sent', async ({
  page,
  context,
  account,
}) => {
  await context.setOffline(true);
  await button(page, 'Export my data').click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach the server");
  await page.route('**/sync/push', (route) => route.abort());
  await page.getByRole('radio', { name: /^Imperial/ }).click();
  await context.setOffline(false);

  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await button(page, 'Export my data').click();
  await expect.poll(() => downloads.length).toBe(2);
  const [archive, unsent] = await Promise.all(
    downloads.map(async (one) => readFileSync(await one.path())),
  );
  expect(downloads[0].suggestedFilename()).toMatch(/^caravan-load-\d{4}-\d\d-\d\d\.zip$/);
  expect(JSON.parse((await unzip(archive))['caravan-load.json'])).toMatchObject({
    user: { email: account.user.email },
    caravans: [{ name: 'Family van' }],
    maintenanceTasks: [{ name: 'Gas test' }],
  });
  expect(JSON.parse(unsent)).toMatchObject({
    unsentChanges: [{ type: 'settings', data: { units: 'imperial' } }],
  });
});

test('deleting the account needs a tick and the server, and clears the device', async ({
  page,
  context,
  server,
  account,
}) => {
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await expectAccessible(page);
  await context.setOffline(true);
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach the server");
  expect(await storedOnDevice(page)).toContain('Family van');

  await context.setOffline(false);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
  const stored = await storedOnDevice(page);
  for (const trace of ['Family van', account.token, account.user.email])
    expect(stored).not.toContain(trace);
  await expect(callApi(server, account, 'GET', '/me')).rejects.toThrow('401');
});

test('an account that is deleted on another device leaves this one too', async ({
  page,
  context,
  server,
  account,
}) => {
  await expect.poll(() => storedOnDevice(page)).toContain('Family van');
  await context.setOffline(true);
  await callApi(server, await server.signIn(account.user.email), 'DELETE', '/me');
  await context.setOffline(false);
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
  const stored = await storedOnDevice(page);
  for (const trace of ['Family van', account.token, account.user.email])
    expect(stored).not.toContain(trace);
});

test('the credits name the data sources and show each licence', async ({ page }) => {
  await button(page, 'Licences and data credits').click();
  await expect(page.getByRole('link', { name: /OpenStreetMap contributors/ })).toBeVisible();
  await expectAccessible(page);
  await (await scrolledTo(button(page, /^Inter/))).click();
  await expect(page.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeVisible();
});
