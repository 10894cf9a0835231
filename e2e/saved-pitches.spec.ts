import { expectAccessible } from './support/accessibility';
import { button, expect, openAs, openTab, test } from './support/fixtures';
import { watchHandOvers } from './support/hand-over';
import { photoFile } from './support/photos';
import { recordsOnServer } from './support/records';
import {
  cardWith,
  emptyDirectory,
  newCamper,
  openPitchAs,
  publishPitch,
  publishReview,
  textbox,
} from './support/reviews';

test.beforeEach(emptyDirectory);

async function openLists(page) {
  await openTab(page, 'Pitches');
  await button(page, 'More pitch actions').click();
  await button(page, /^Saved lists/).click();
}

test('a stay is planned on two devices, and opens with no signal', async ({
  page,
  browser,
  server,
  account,
}) => {
  const camper = await newCamper(server, 'Planner');
  const pitch = await publishPitch(server, account, { facts: { season: 'Apr 15-Oct 10' } });
  await publishReview(server, account, pitch, { stars: 5, text: 'Dark skies.' });
  const stays = () => recordsOnServer(server, camper, 'plannedStay');

  await openPitchAs(page, server, camper, pitch);
  await button(page, 'Add to a list').click();
  await page.getByLabel('Arrival').fill('2027-10-08');
  await page.getByLabel('Departure').fill('2027-10-02');
  await button(page, 'Save').click();
  await expect(page.getByText('Give the list a name.')).toBeVisible();
  await expect(page.getByText('You cannot leave before you arrive.')).toBeVisible();
  await textbox(page, 'Name of the list').fill('Autumn');
  await page.getByLabel('Departure').fill('2027-10-12');
  await button(page, 'Save').click();
  await expect(button(page, /list “Autumn”.*4\snights.*Listed as closed/)).toBeVisible();
  await expect.poll(stays).toHaveLength(1);

  const tablet = await browser.newPage({ viewport: { width: 1180, height: 820 } });
  const copied = tablet.waitForResponse(/pitches\/pages/);
  await openAs(tablet, server, camper);
  await copied;
  await openLists(tablet);
  await tablet.context().setOffline(true);
  await button(tablet, /^Dates and booking at/).click();
  await textbox(tablet, 'Booking note').fill('No. 4711, pitch 12');
  await button(tablet, 'Save').click();
  await expectAccessible(tablet);

  await button(page, /list “Autumn”/).click();
  await page.getByLabel('Departure').fill('2027-10-10');
  await button(page, 'Save').click();
  await expect.poll(stays).toMatchObject([{ departure: '2027-10-10' }]);

  await button(tablet, new RegExp(`^${pitch.name}`)).click();
  await expect(cardWith(tablet, 'Dark skies.')).toBeVisible();
  await tablet.context().setOffline(false);
  await expect(button(tablet, /list “Autumn”.*2\snights.*No\. 4711/)).toBeVisible();
  await expect.poll(stays).toMatchObject([{ departure: '2027-10-10', note: 'No. 4711, pitch 12' }]);
  await tablet.close();
});

test('Navigate, Call and Website hand the pitch over', async ({ page, server, account }) => {
  const facts = { phone: '+39 045 758 0035', website: 'example.com/olive' };
  const handedOver = await watchHandOvers(page);
  await openPitchAs(
    page,
    server,
    await newCamper(server, 'Driver'),
    await publishPitch(server, account, { facts }),
  );
  await expect(button(page, 'Call')).toBeInViewport();
  for (const action of ['Navigate', 'Website']) await button(page, action).click();
  expect(await handedOver()).toEqual([
    expect.stringContaining('45.500000,10.720000'),
    'https://example.com/olive',
  ]);
});

test('a kept area holds first photos until it is removed', async ({
  page,
  context,
  server,
  account,
}) => {
  const place = { lat: -45.87, lon: 170.5 };
  const { photoKey } = await (
    await page.request.post(`${server.url}/media`, {
      headers: { authorization: `Bearer ${account.token}` },
      multipart: { file: await photoFile(page) },
    })
  ).json();
  const pitch = await publishPitch(server, account, { ...place, photoKeys: [photoKey] });
  const camper = await newCamper(server, 'Keeper');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: place.lat, longitude: place.lon });
  const row = page.getByTestId('pitch-row').filter({ hasText: pitch.name });

  await openAs(page, server, camper);
  await openTab(page, 'Pitches');
  await expect(page.getByTestId('map').getByRole('button', { name: pitch.name })).toBeVisible();
  await button(page, 'More pitch actions').click();
  await button(page, 'Keep this area').click();
  await expect(page.getByText(/^Kept on this device/)).toBeVisible();

  await context.route(/\/(pitches|media)\b/, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Pitches');
  await row.click();
  await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 480);

  const storedPhotos = () =>
    page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('photo-files'));
      return done(database.transaction('files').objectStore('files').count());
    });
  expect(await storedPhotos()).toBe(1);
  await button(page, 'Back').click();
  await button(page, 'More pitch actions').click();
  await button(page, /^Remove Around/).click();
  await button(page, 'Delete').click();
  await expect.poll(storedPhotos).toBe(0);
});
