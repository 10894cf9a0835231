import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, openAs, test } from './support/fixtures';
import { recordsOnServer } from './support/records';
import { openWithCaravan } from './support/upkeep';

const field = (page, name) => page.getByLabel(name, { exact: true });
const card = (page, name) => page.getByTestId('task').filter({ hasText: name });

function monthsAgo(months) {
  const day = new Date();
  day.setMonth(day.getMonth() - months);
  return day.toISOString().slice(0, 10);
}

/** Headless Chromium shows no notifications, so this records them with the time on the page's clock. */
const useNotifications = (page, permission) =>
  page.addInitScript((answer) => {
    globalThis.shown = [];
    globalThis.Notification = Object.assign(
      function (title) {
        globalThis.shown.push(`${new Date().toLocaleString('sv').slice(0, 16)} ${title}`);
      },
      { permission: answer, requestPermission: async () => answer },
    );
  }, permission);

test('acceptance check 6: an overdue task is ok after "Mark done", with one record in its history', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account, [
    { name: 'Gas test', intervalMonths: 12, lastDoneAt: monthsAgo(13) },
  ]);
  await expect(page.getByTestId('maintenance-due')).toContainText('Gas testOverdue');
  await expectAccessible(page);
  await page.getByTestId('maintenance-due').click();
  await expect(card(page, 'Gas test')).toContainText('Overdue');
  await expectAccessible(page);

  await button(page, 'Mark done: Gas test').click();
  await field(page, 'Odometer reading').fill('12.500');
  await field(page, 'Cost').fill('572,69');
  await field(page, 'Note').fill('New hose');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(card(page, 'Gas test').getByText('OK', { exact: true })).toBeVisible();
  await expect(button(page, /^Odometer/)).toContainText('12,500 km');

  await page.reload();
  await expect(button(page, /^Maintenance Tasks/)).toBeVisible();
  await expect(page.getByTestId('maintenance-due')).toHaveCount(0);
  await button(page, /^Maintenance Tasks/).click();
  await button(page, 'History: Gas test').click();
  await expect(page.getByTestId('service-record')).toHaveText([
    /12,500\skm · Cost 572\.69New hose/,
  ]);
  await expectAccessible(page);

  await expect
    .poll(async () => (await callApi(server, account, 'GET', '/me/export')).maintenanceTasks)
    .toMatchObject([{ lastDoneKm: 12_500 }]);

  await page.getByTestId('service-record').getByRole('button').click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await button(page, 'Close').click();
  await expect(card(page, 'Gas test')).toContainText('Overdue');
  await expect(button(page, /^Odometer/)).toContainText('Not entered yet');
});

test('a backdated service gets its own reading later, and a slip is questioned and undone', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account, [
    { name: 'Brakes', intervalMonths: 24, intervalKm: 5000 },
    { name: 'Bearings', intervalKm: 20_000, lastDoneKm: 12_000, lastDoneAt: monthsAgo(1) },
  ]);
  const reading = field(page, 'Odometer reading');
  await button(page, /^Maintenance Tasks/).click();
  await button(page, 'Mark done: Brakes').click();
  await expect(reading).toHaveValue('12000');
  await field(page, 'Date').fill(monthsAgo(12));
  await expect(reading).toHaveValue('');
  await button(page, 'Save').click();
  await expect(card(page, 'Brakes')).toContainText('Details needed');
  await button(page, 'Add the reading: Brakes').click();
  await reading.fill('2000');
  await button(page, 'Save').click();
  await expect(card(page, 'Brakes')).toContainText('Was due 5000 km ago');

  await button(page, 'Mark done: Brakes').click();
  await reading.fill('1250');
  await button(page, 'Save').click();
  await expect(page.getByText('already stood at 12,000 km')).toBeVisible();
  await button(page, 'Cancel').click();
  await reading.fill('125000');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(card(page, 'Bearings')).toContainText('Overdue');
  await button(page, /^Odometer/).click();
  await reading.fill('12500');
  await button(page, 'Save').click();
  await expect(page.getByText('“Brakes” was done at 125,000 km')).toBeVisible();
  await reading.fill('125000');
  await button(page, 'Save').click();

  await button(page, 'History: Brakes').click();
  await button(page, /125,000/)
    .last()
    .click();
  await reading.fill('12500');
  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await expect(button(page, /^Odometer/)).toContainText('12,500 km');
  await expect(card(page, 'Bearings')).toContainText('OK');
});

test('two offline devices add the usual tasks once, and the higher reading stands', async ({
  page,
  browser,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  const tablet = await (await browser.newContext()).newPage();
  await openAs(tablet, server, account);
  for (const [device, km] of [
    [page, '9000'],
    [tablet, '7000'],
  ] as const) {
    await expect(device.getByTestId('active-caravan')).toBeVisible();
    await device.context().setOffline(true);
    await button(device, /^Maintenance Tasks/).click();
    await button(device, 'Choose usual tasks').click();
    await device.getByRole('checkbox', { name: 'Roadworthiness test' }).click();
    await field(device.getByRole('group', { name: 'Gas test' }), 'Interval in months').fill('12');
    await button(device, 'Add 4 tasks').click();
    await button(device, 'Mark done: Gas test').click();
    await field(device, 'Odometer reading').fill(km);
    await button(device, 'Save').click();
  }
  for (const device of [page, tablet]) await device.context().setOffline(false);
  await expect(button(tablet, /^Odometer/)).toContainText('9000 km', { timeout: 60_000 });
  await expect(card(tablet, 'Gas test')).toContainText('Every 12 months');
  expect(await recordsOnServer(server, account, 'maintenanceTask')).toHaveLength(4);
  await tablet.context().close();
});

test('a task is added, counted by distance, edited and deleted', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await button(page, /^Maintenance Tasks/).click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await button(page, 'Add task').click();
  await field(page, 'Name').fill('Brakes');
  await field(page, 'Last done').fill(monthsAgo(-2));
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an interval in months, a distance, or both.')).toBeVisible();
  await expect(page.getByText('Choose today or an earlier day.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Clear').click();
  await field(page, 'Interval by distance').fill('5000');
  await button(page, 'Save').click();
  await expect(card(page, 'Brakes')).toContainText('Never done');

  await button(page, 'Mark done: Brakes').click();
  await button(page, 'Save').click();
  await expect(page.getByText('so it needs a reading')).toBeVisible();
  await field(page, 'Odometer reading').fill('1000');
  await button(page, 'Save').click();
  await button(page, /^Odometer/).click();
  await field(page, 'Odometer reading').fill('5600');
  await button(page, 'Save').click();
  await expect(card(page, 'Brakes')).toContainText('Due soonDue in 400 km, at 6000 km');

  await button(page, 'Edit: Brakes').click();
  await field(page, 'Interval by distance').fill('4000');
  await button(page, 'Save').click();
  await expect(card(page, 'Brakes')).toContainText('OverdueWas due 600 km ago');

  await button(page, 'Edit: Brakes').click();
  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('with notifications denied a banner says so, and the badges still show', async ({
  page,
  server,
  account,
}) => {
  await useNotifications(page, 'denied');
  await openWithCaravan(page, server, account, [
    { name: 'Gas test', intervalMonths: 12, lastDoneAt: monthsAgo(13) },
  ]);
  await button(page, /^Maintenance Tasks/).click();
  await expect(page.getByText('Reminders are off because')).toBeVisible();
  await expect(card(page, 'Gas test')).toContainText('Overdue');
  await button(page, 'Turn on').click();
  await expect(page.getByText('allow notifications for this app in the settings')).toBeVisible();
});

test('reminders come at 09:00 in Berlin on both sides of the clock change', async ({
  page,
  server,
  account,
}) => {
  await useNotifications(page, 'granted');
  await page.clock.install({ time: new Date('2027-03-24T12:00:00+01:00') });
  await openWithCaravan(page, server, account, [
    { name: 'Gas test', intervalMonths: 12, lastDoneAt: '2026-04-01' },
  ]);
  await button(page, /^Maintenance Tasks/).click();
  await expect(page.getByText('only while this page is open')).toBeVisible();

  for (const instant of ['2027-03-25T08:58:00+01:00', '2027-04-01T08:58:00+02:00']) {
    await page.clock.pauseAt(new Date(instant));
    await page.clock.fastForward('02:10');
  }
  expect(await page.evaluate(() => globalThis.shown)).toEqual([
    '2027-03-25 09:00 Due in a week: Gas test',
    '2027-04-01 09:00 Due today: Gas test',
  ]);
});
