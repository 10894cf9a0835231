import { expectAccessible } from './support/accessibility';
import { entryCard, gpxFile, importGpx, openTripAs, seedTrip, textField } from './support/diary';
import { button, callApi, expect, openAs, openTab, test } from './support/fixtures';
import { newCamper, newModerator, openFromSettings, radio, uniqueName } from './support/reviews';

test('a trip is previewed, shared, read, reported, hidden and withdrawn', async ({
  page,
  server,
  account,
}) => {
  test.slow();
  const moderator = await newModerator(server);
  const reader = await newCamper(server, 'Reader');
  const title = uniqueName('Alps');
  const tripId = await seedTrip(server, account, title);
  let previewed;

  await test.step('the author shares what the preview shows', async () => {
    await openTripAs(page, server, account, title);
    await button(page, 'Write an entry').click();
    await textField(page).fill('Over the Brenner');
    await importGpx(page, gpxFile(2000));
    await expect(page.getByText('2000 points')).toBeVisible();
    await button(page, 'Save').click();
    await button(page, 'Share trip').click();
    await expect(page.getByText(/\d+ points near the start and end stay private/)).toBeVisible();
    previewed = await entryCard(page, /Brenner.*19\d\d points/).textContent();
    await expectAccessible(page);
    await button(page, 'Share with the community').click();
    await expect(button(page, 'Stop sharing')).toBeVisible();
  });

  await test.step('a reader finds it from the Pitches tab and reports it', async () => {
    await openAs(page, server, reader);
    await openTab(page, 'Pitches');
    await button(page, 'More pitch actions').click();
    await button(page, /^Shared trips/).click();
    await expect(button(page, new RegExp(title))).toBeVisible();
    await expectAccessible(page);
    await button(page, new RegExp(title)).click();
    await expect(entryCard(page, 'Brenner')).toHaveText(previewed);
    await expectAccessible(page);
    await button(page, 'Report this trip').click();
    await radio(page, 'Spam or advertising').click();
    await button(page, 'Send report').click();
    await expect(page.getByText('Your report was sent')).toBeVisible();
  });

  await test.step('a moderator reads it and hides it', async () => {
    await openAs(page, server, moderator);
    await openFromSettings(page, 'Moderation');
    const reported = page.getByTestId('case').filter({ hasText: title });
    await button(reported, 'Open the trip').click();
    await expect(entryCard(page, 'Brenner')).toBeVisible();
    await button(page, 'Back').last().click();
    await button(reported, 'Hide').click();
    await button(page, 'Hide and close reports').click();
    await expect(reported).toHaveCount(0);
    await expect(callApi(server, reader, 'GET', `/trips/${tripId}`)).rejects.toThrow('404');
  });

  await test.step('the author is told, and withdraws it even without a preview', async () => {
    await openTripAs(page, server, account, title);
    await button(page, 'Share trip').click();
    await expect(page.getByText('This trip is hidden from readers')).toBeVisible();
    await button(page, 'Back').last().click();
    await page.route('**/trips/*/share', (route) =>
      route.request().method() === 'GET' ? route.fulfill({ status: 503 }) : route.fallback(),
    );
    await button(page, 'Share trip').click();
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await button(page, 'Stop sharing').click();
    await expect(button(page, 'Stop sharing')).toBeHidden();
    await expect(callApi(server, moderator, 'GET', `/trips/${tripId}`)).rejects.toThrow('404');
  });
});
