import { pushRecords } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { textField } from './support/diary';
import { button, callApi, expect, newEmail, openAs, openTab, test } from './support/fixtures';
import { addToZone, field, item, openPlanner, seedCaravan } from './support/load';
import { plainCaravan, recordsOnServer } from './support/records';
import { addTask, signInWithCode, storedOnDevice } from './support/sync';
import { openWithCaravan } from './support/upkeep';

const synced = (page) => expect(page.getByText('Everything is synced').last()).toBeVisible();
const tongue = (page) => page.getByTestId('tongue-load');
const tasksOnServer = (server, account) => recordsOnServer(server, account, 'maintenanceTask');

test('work done offline survives a restart and reaches an open second device within a minute', async ({
  page,
  browser,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await synced(page);
  const tablet = await browser.newPage();
  await tablet.goto(server.url);
  await signInWithCode(tablet, server, account.user.email);
  await expect(tablet.getByTestId('active-caravan')).toContainText('Family van');
  await button(tablet, /^Maintenance/).click();

  await page.route('**/sync/**', (route) => route.abort());
  await addTask(page, 'Gas test');
  await page.reload();
  await expect(page.getByText("Can't reach the server · 1 change is waiting")).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/sync/**');
  await expect(tablet.getByText('Gas test').last()).toBeVisible({ timeout: 60_000 });
  await synced(page);
  await tablet.close();
});

test('two people packing one plan offline both keep their work', async ({
  page,
  browser,
  server,
  account,
}) => {
  await seedCaravan(server, account, { items: [item('Chairs', 'Z2', 8)] });
  const tablet = await browser.newPage();
  for (const [device, name, mass] of [
    [page, 'Awning', '32'],
    [tablet, 'Water', '25'],
  ]) {
    await openPlanner(device, server, account);
    await device.context().setOffline(true);
    await addToZone(device, 'Z4', name, mass);
  }
  for (const device of [page, tablet]) await device.context().setOffline(false);
  for (const device of [page, tablet]) {
    await expect(device.getByTestId('total-mass')).toContainText('1265 kg', { timeout: 60_000 });
  }
  await tablet.close();
});

test('a mover removed offline while another device weighs takes nothing off until the owner says so', async ({
  page,
  browser,
  server,
  account,
}) => {
  const mover = { kind: 'equipment', name: 'Mover', massKg: 40, spot: 'wheels' };
  await seedCaravan(server, account, { fittings: [mover], items: [item('Chairs', 'Z2', 8)] });
  const tablet = await browser.newPage();
  for (const device of [page, tablet]) await openAs(device, server, account);
  await button(page, /On board/).click();
  await page.context().setOffline(true);
  await button(page, /^Mover/).click();
  await button(page, 'Remove from the caravan').click();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await openTab(page, 'Load');

  await button(tablet, 'Weigh').click();
  await tablet.getByRole('radio', { name: /Summer/ }).click();
  await field(tablet, 'Measured tongue load').fill('70');
  await button(tablet, 'Correct my figures').click();
  await expect.poll(() => recordsOnServer(server, account, 'weighing')).toHaveLength(1);

  await page.context().setOffline(false);
  await expect(button(page, 'Answer')).toBeVisible({ timeout: 60_000 });
  await expect(tongue(page)).toHaveText('70 kg');
  await button(page, 'Answer').click();
  await expect(page.getByText('Was it already off the caravan')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'No, only afterwards').click();
  await expect(tongue(page)).toHaveText('66 kg');
  await expect(button(page, 'Answer')).toBeHidden();

  await tablet.reload();
  await expect(tablet.getByText('“Mover” was removed on another device').first()).toBeVisible();
  await tablet.close();
});

test('a second device waits for its data rather than opening the caravan editor', async ({
  page,
  server,
  account,
}) => {
  await pushRecords(server, account, [plainCaravan()]);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/sync/pull*', (route) => released.then(() => route.continue()));
  await openAs(page, server, account);
  await expect(page.getByText('Fetching your data')).toBeVisible();
  await expectAccessible(page);
  release();
  await expect(page.getByTestId('active-caravan')).toContainText('Family van');
  await expect(button(page, 'Back')).toBeHidden();
});

test('a failed first sync says so, and never that there is no caravan', async ({
  page,
  server,
  account,
}) => {
  await pushRecords(server, account, [plainCaravan()]);
  await page.route('**/sync/**', (route) => route.abort());
  await openAs(page, server, account);
  await expect(page.getByText('Your data has not arrived yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue without waiting').click();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(page.getByText('No caravan yet').filter({ visible: true })).toHaveCount(0);
  await page.unroute('**/sync/**');
  // Unless a retry of the app's own has come first.
  await button(page, 'Try again').or(page.getByText('Family van')).first().click();
  await expect(page.getByText('Family van').first()).toBeAttached();
});

test('an entry written offline in a trip that was deleted elsewhere is restored', async ({
  page,
  context,
  server,
  account,
}) => {
  const trip = {
    type: 'trip',
    data: { title: 'Brittany', startDate: '2026-06-01', endDate: null },
  };
  const [id] = await pushRecords(server, account, [trip, plainCaravan()]);
  await openAs(page, server, account);
  await openTab(page, 'Diary');
  await context.setOffline(true);
  await pushRecords(server, account, [{ type: 'trip', id, deleted: true }]);
  await button(page, 'Write an entry').click();
  await textField(page).fill('Oysters in Cancale');
  await button(page, 'Save').click();
  await context.setOffline(false);
  await expect(page.getByText(/“Brittany” was deleted on one device/).last()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open trip').click();
  await expect(page.getByText('Oysters in Cancale').last()).toBeVisible();
});

test('an ended sign-in keeps the queue until the user is back', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await synced(page);
  await callApi(server, account, 'POST', '/auth/sign-out');
  await addTask(page, 'Gas test');
  await expect(page.getByText('Sync is paused · 1 change is waiting')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign in again').click();
  await button(page, 'Not now').click();
  await button(page, 'Sign in again').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue(account.user.email);
  await signInWithCode(page, server, account.user.email);
  await synced(page);
  expect(await tasksOnServer(server, await server.signIn(account.user.email))).toHaveLength(1);
});

test('a refused record is named with the reason, and goes through later', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await page.route('**/sync/push', (route) => {
    const request = route.request().postDataJSON();
    for (const { data } of request.records) data.colour = 'red';
    return route.continue({ postData: request });
  });
  await addTask(page, 'Gas test');
  await expect(page.getByRole('alert')).toContainText(
    '“Gas test” is only on this device. The server says: Unknown field: colour.',
  );
  await page.unroute('**/sync/push');
  await button(page, 'Try again').click();
  await synced(page);
  expect(await tasksOnServer(server, account)).toHaveLength(1);
});

test('signing out with unsent changes asks, hides them from the next account, and loses none', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await page.route('**/sync/push', (route) => route.abort());
  await addTask(page, 'Gas test');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign out anyway').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await page.unroute('**/sync/push');

  const otherEmail = newEmail();
  await signInWithCode(page, server, otherEmail);
  await button(page, 'Back').click();
  await expect(page.getByText('No caravan yet').filter({ visible: true })).toBeVisible();
  await synced(page);
  expect(await tasksOnServer(server, await server.signIn(otherEmail))).toEqual([]);
  await signOut(page);

  await signInWithCode(page, server, account.user.email);
  await synced(page);
  await expect(callApi(server, account, 'GET', '/me')).rejects.toThrow('401');
  expect(await tasksOnServer(server, await server.signIn(account.user.email))).toHaveLength(1);
  expect(await storedOnDevice(page)).toContain('Gas test');
  await signOut(page);
  expect(await storedOnDevice(page)).not.toContain('Gas test');
});

test('what a sign-out promised to keep stays, until the user removes it', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await page.route('**/sync/push', (route) => route.abort());
  await addTask(page, 'Gas test');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();
  await page.unroute('**/sync/push');
  await expect(page.getByText('Everything is synced').last()).toBeAttached({ timeout: 30_000 });
  await button(page, 'Sign out anyway').click();
  await expect(page.getByText(/is still on this device/)).toBeVisible();
  expect(await storedOnDevice(page)).toContain('Gas test');

  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(page.getByText(/is still on this device/)).toHaveCount(0);
  expect(await storedOnDevice(page)).not.toContain('Gas test');
});

async function signOut(page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
}
