import { pushRecords } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import {
  entryCard,
  gpxFile,
  importGpx,
  openTrip,
  openTripAs,
  seedTrip,
  textField,
} from './support/diary';
import { button, callApi, expect, openAs, openTab, test } from './support/fixtures';
import { addPhotos } from './support/photos';
import { plainCaravan, recordsOnServer } from './support/records';
import { publishPitch } from './support/reviews';

const withinAMinute = { timeout: 60_000 };

test('acceptance check 8: an entry written offline reaches a second device within a minute', async ({
  page,
  context,
  browser,
  server,
  account,
}) => {
  await pushRecords(server, account, [plainCaravan()]);
  const tablet = await browser.newPage({ viewport: { width: 1180, height: 820 } });
  for (const device of [tablet, page]) {
    await openAs(device, server, account);
    await openTab(device, 'Diary');
    await expect(device.getByText('No trips yet')).toBeVisible();
  }
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Start a trip').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lake Garda');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await button(page, 'Write an entry').click();
  await textField(page).fill('Swam before breakfast');
  await addPhotos(page);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(entryCard(page, 'Swam before breakfast')).toBeVisible();
  expect(await recordsOnServer(server, account, 'diaryEntry')).toEqual([]);

  await context.setOffline(false);
  await expect(tablet.getByText('Swam before breakfast')).toBeVisible(withinAMinute);
  await openTrip(tablet);
  await expect(entryCard(tablet, 'Swam').locator('img')).toHaveJSProperty(
    'complete',
    true,
    withinAMinute,
  );
  await expectAccessible(tablet);
  await tablet.close();
});

test('with camera and location denied, a draft survives a restart and saves', async ({
  page,
  context,
  server,
  account,
}) => {
  await seedTrip(server, account);
  const pitch = await publishPitch(server, account);
  await context.grantPermissions([]);
  await openTripAs(page, server, account);
  await button(page, 'Write an entry').click();
  await textField(page).fill('Olives everywhere');
  await button(page, 'Take a photo').click();
  await expect(page.getByText('The app may not use your camera')).toBeVisible();
  await button(page, 'Add my position').click();
  await button(page, 'Choose the place').click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('45.5, 10.7');
  await button(page, 'Use this position').click();
  await button(page, 'Choose a pitch').click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill(pitch.name);
  await expect(button(page, new RegExp(pitch.name))).toBeVisible();
  await expectAccessible(page);
  await button(page, new RegExp(pitch.name)).click();
  await expect(button(page, 'Remove the pitch')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openTrip(page);
  await button(page, 'Continue your entry').click();
  await expect(textField(page)).toHaveValue('Olives everywhere');
  await button(page, 'Save').click();
  await expect(entryCard(page, pitch.name)).toContainText('1 point');
  await expect(button(page, 'Write an entry')).toBeVisible();
  await expect
    .poll(() => recordsOnServer(server, account, 'diaryEntry'))
    .toMatchObject([
      {
        text: 'Olives everywhere',
        pitchId: pitch.id,
        photoKeys: [],
        route: [{ lat: 45.5, lon: 10.7 }],
      },
    ]);
});

test('a route of 50,000 points imports, syncs, survives a restart and can be removed', async ({
  page,
  context,
  server,
  account,
}) => {
  await seedTrip(server, account);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.49, longitude: 11.6 });
  await openTripAs(page, server, account);
  await button(page, 'Write an entry').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Write something, or add')).toBeVisible();
  await importGpx(page, gpxFile(50_000));
  await expect(page.getByText('50,000 points')).toBeVisible();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2026-06-01');
  await importGpx(page, gpxFile(50_000));
  await expect(page.getByText('already has this track')).toBeVisible();
  const length = (await page.getByText('50,000 points').innerText()).split(' · ')[1];
  await button(page, 'Add my position').click();
  await expect(page.getByText(`50,001 points · ${length}`)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await openTrip(page);
  await button(page, 'Continue your entry').click();
  await expect(page.getByText('50,001 points')).toBeVisible();
  await button(page, 'Save').click();
  const exported = async () =>
    (await callApi(server, account, 'GET', '/me/export')).diaryEntries[0]?.route.length;
  await expect.poll(() => recordsOnServer(server, account, 'routePart')).toHaveLength(11);
  expect(await exported()).toBe(50_001);

  await page.reload();
  await openTrip(page);
  await expect(entryCard(page, '50,001 points')).toBeVisible();
  await expect(page.getByTestId('map')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Edit the entry/).click();
  await button(page, 'Remove the route').click();
  await button(page, 'Remove').click();
  await button(page, 'Back').last().click();
  await button(page, 'Discard').click();

  await button(page, /^Edit the entry/).click();
  await expect(button(page, 'Remove the route')).toBeVisible();
  await expect(page.getByText('your unsaved draft')).toHaveCount(0);
  await button(page, 'Remove the route').click();
  await button(page, 'Remove').click();
  await page.getByLabel('What happened').fill('A long drive');
  await button(page, 'Save').click();
  await expect.poll(() => recordsOnServer(server, account, 'routePart')).toEqual([]);
  expect(await exported()).toBe(0);
});

test('an entry that another device changes during an edit keeps both versions', async ({
  page,
  server,
  account,
}) => {
  const tripId = await seedTrip(server, account);
  const entry = (text) => ({ type: 'diaryEntry', data: { tripId, date: '2026-06-02', text } });
  const [id] = await pushRecords(server, account, [entry('Rain')]);
  await openTripAs(page, server, account);
  await button(page, /^Edit the entry/).click();
  await textField(page).fill('Rain, from the phone');
  await pushRecords(server, account, [{ ...entry('Sun, from the tablet'), id }]);
  await page.reload();
  await openTrip(page);
  await expect(entryCard(page, 'Sun, from the tablet')).toContainText('Draft');
  await button(page, /^Edit the entry/).click();
  await button(page, 'Save').click();
  await expect(entryCard(page, 'Rain, from the phone')).toBeVisible();

  await button(page, 'Compare').click();
  await expectAccessible(page);
  await button(page, 'Use the other version').click();
  await expect(entryCard(page, 'Sun, from the tablet')).toBeVisible();
  await button(page, 'Compare').click();
  await expect(page.getByText('Rain, from the phone').filter({ visible: true })).toBeVisible();
  await button(page, 'Delete the other version').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Compare')).toHaveCount(0);

  await button(page, 'Edit trip').click();
  await button(page, 'Delete trip').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect.poll(() => recordsOnServer(server, account, 'diaryEntry')).toEqual([]);
});

test('an entry that another device deletes during an edit keeps its route', async ({
  page,
  context,
  server,
  account,
}) => {
  const tripId = await seedTrip(server, account);
  await openTripAs(page, server, account);
  await button(page, 'Write an entry').click();
  await importGpx(page, gpxFile(6000));
  await expect(page.getByText(/6,?000 points/)).toBeVisible();
  await button(page, 'Save').click();
  const entries = async () => (await callApi(server, account, 'GET', '/me/export')).diaryEntries;
  const expectOnServer = (text) =>
    expect.poll(entries).toMatchObject([{ tripId, text, route: { length: 6000 } }]);
  async function deleteElsewhere() {
    const { records } = await callApi(server, account, 'GET', '/sync/pull');
    const base = records.find(({ type, deleted }) => type === 'diaryEntry' && !deleted);
    await pushRecords(server, account, [{ type: 'diaryEntry', id: base.id, deleted: true, base }]);
  }
  await expectOnServer('');

  await test.step('saved before the deletion is known, and restored', async () => {
    await context.setOffline(true);
    await deleteElsewhere();
    await button(page, /^Edit the entry/).click();
    await textField(page).fill('Rain');
    await button(page, 'Save').click();
    await context.setOffline(false);
    await button(page, 'Compare').click();
    await button(page, 'Use the other version').click();
    await expectOnServer('Rain');
    expect(await recordsOnServer(server, account, 'keptRoutePart')).toEqual([]);
  });

  await test.step('saved after it is known', async () => {
    await button(page, /^Edit the entry/).click();
    await textField(page).fill('Sun');
    await context.setOffline(true);
    await deleteElsewhere();
    await context.setOffline(false);
    await expect(button(page, 'Delete entry')).toHaveCount(0);
    await button(page, 'Save').click();
    await button(page, 'Bring it back').click();
    await expectOnServer('Sun');
  });
});

test('a long trip draws only the entries in sight, also under the editor', async ({
  page,
  server,
  account,
}) => {
  const tripId = await seedTrip(server, account);
  const entry = { type: 'diaryEntry', data: { tripId, date: '2026-06-02', text: 'Rain' } };
  await pushRecords(server, account, Array(1000).fill(entry));
  await openTripAs(page, server, account);
  await expect(page.getByText(/· 1000 entries/)).toBeVisible();
  await button(page, 'Write an entry').click();
  await textField(page).fill('Sun at last');
  await expect(page.getByTestId('entry').first()).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(entryCard(page, 'Sun at last')).toBeInViewport();
  expect(await page.getByTestId('entry').count()).toBeLessThan(40);
});
