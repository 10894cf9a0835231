import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, test } from './support/fixtures';
import {
  cardWith,
  findPitch,
  newCamper,
  openPitchAs,
  publishPitch,
  publishReview,
  radio,
  readPitch,
  section,
  showReviews,
  textbox,
} from './support/reviews';

let reader, other, pitch;
test.beforeEach(async ({ server }) => {
  [reader, other] = [await newCamper(server, 'Reader'), await newCamper(server, 'Other camper')];
  pitch = await publishPitch(server, other, { facts: { caravansAllowed: true, maxLengthM: 14 } });
});

test('acceptance check 9: a second review replaces the first', async ({ page, server }) => {
  await publishReview(server, other, pitch, { stars: 4, text: 'Quiet at night.' });
  await openPitchAs(page, server, reader, pitch);
  await button(page, 'Write a review').click();
  await button(page, 'Publish review').click();
  await expect(page.getByRole('alert')).toHaveText('Choose from 1 to 5 stars.');
  await radio(page, '5 stars').click();
  await textbox(page, 'How was it?').fill('Wide, level pitches.');
  await textbox(page, 'A tip for the next caravan').fill('Come in from the north.');
  await expectAccessible(page);
  await button(page, 'Publish review').click();
  await expect(button(page, /Rated 4.5, 2 reviews/)).toBeVisible();
  await expect(cardWith(section(page, 'Tips'), 'from the north')).toContainText('Your tip');

  await button(page, 'Edit your review').click();
  await expect(textbox(page, 'How was it?')).toHaveValue('Wide, level pitches.');
  await radio(page, '2 stars').click();
  await textbox(page, 'How was it?').fill('Flooded <b>this</b> time.');
  await button(page, 'Update review').click();
  await expect(button(page, /Rated 3.0, 2 reviews/)).toBeVisible();
  await showReviews(page);
  await expect(cardWith(page, 'Your review')).toContainText('Flooded <b>this</b> time.');
  await expect(cardWith(page, 'Wide, level')).toHaveCount(0);
  expect(await readPitch(server, other, pitch)).toMatchObject({
    reviewCount: 2,
    histogram: [0, 1, 0, 1, 0],
  });
  await expectAccessible(page);

  await button(page, 'Edit your review').click();
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Write a review')).toBeVisible();
  expect(await readPitch(server, other, pitch)).toMatchObject({ reviewCount: 1, tipCount: 0 });
});

test('a draft outlives a failed send and a restart', async ({ page, context, server }) => {
  await openPitchAs(page, server, reader, pitch);
  await button(page, 'Write a review').click();
  await radio(page, '3 stars').click();
  await textbox(page, 'How was it?').fill('x'.repeat(2001));
  await expect(page.getByText('Use at most 2000 characters.')).toBeVisible();
  await textbox(page, 'How was it?').fill('Steep gravel ramp.');
  await context.setOffline(true);
  await button(page, 'Publish review').click();
  await expect(page.getByRole('alert')).toContainText(/reach the server.*kept on this device/s);

  await context.setOffline(false);
  await page.reload();
  await findPitch(page, pitch);
  await button(page, 'Continue your review').click();
  await expect(radio(page, '3 stars')).toBeChecked();
  await expect(textbox(page, 'How was it?')).toHaveValue('Steep gravel ramp.');
  await button(page, 'Publish review').click();
  await expect(button(page, 'Edit your review')).toBeVisible();
});

test('votes count at once, order the reviews, and are taken back if they fail', async ({
  page,
  context,
  server,
}) => {
  const later = await newCamper(server, 'Later camper');
  await publishReview(server, other, pitch, { stars: 5, text: 'Older review', tip: 'Turn early.' });
  await publishReview(server, later, pitch, { stars: 3, text: 'Newer review' });
  await openPitchAs(page, server, reader, pitch);
  const voteOn = (text) => cardWith(page, text).getByRole('checkbox');
  const isAbove = async (upper, lower) =>
    (await cardWith(page, upper).boundingBox()).y < (await cardWith(page, lower).boundingBox()).y;

  await showReviews(page);
  await expect(cardWith(page, 'Newer review')).toBeInViewport();
  await expect.poll(() => isAbove('Newer review', 'Older review')).toBe(true);
  const counted = page.waitForResponse(/helpful$/);
  await voteOn('Older review').click();
  await expect(voteOn('Older review')).toHaveText('Helpful · 1');
  await counted;
  await radio(page, 'Most helpful').click();
  await expect.poll(() => isAbove('Older review', 'Newer review')).toBe(true);
  await expect(voteOn('Older review')).toBeChecked();

  await context.setOffline(true);
  await voteOn('Turn early').click();
  await expect(page.getByText("Can't reach the server", { exact: true }).last()).toBeVisible();
  await expect(voteOn('Turn early')).toHaveText('Helpful');
});

test('reviews and tips load page by page', async ({ page, server }) => {
  for (let number = 1; number <= 23; number++) {
    const review = { stars: 4, text: `Review ${number}.`, tip: `Tip number ${number}.` };
    await publishReview(server, await server.signIn(`${number}@example.com`), pitch, review);
  }
  await openPitchAs(page, server, reader, pitch);
  for (const shown of [2, 12, 22]) {
    await expect(section(page, 'Tips').getByRole('article')).toHaveCount(shown);
    await button(page, 'Show more tips').click();
  }
  await expect(section(page, 'Tips').getByRole('article')).toHaveCount(23);
  await expect(button(page, 'Show more tips')).toBeHidden();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(cardWith(page, 'Review 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('anyone fills in an unknown fact, without undoing another person’s', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPitchAs(page, server, reader, pitch);
  await expect(page.getByRole('region', { name: 'Facts' })).toContainText(/Not known\s*Power/);
  await button(page, 'Copy coordinates').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('45.50000, 10.72000');

  await button(page, 'Fill in what you know').click();
  await expect(page.getByRole('radiogroup', { name: 'Caravans allowed' })).toHaveCount(0);
  await radio(page.getByRole('radiogroup', { name: 'Power' }), 'Yes').click();
  await radio(page.getByRole('radiogroup', { name: 'Dogs' }), 'No').click();
  await textbox(page, 'Website').fill('not a site');
  await button(page, 'Save facts').click();
  await expect(page.getByText('Enter a web address such as example.com.')).toBeVisible();
  await expectAccessible(page);
  await textbox(page, 'Website').fill(' www.example.com/olive ');
  await page.setViewportSize({ width: 844, height: 390 });
  await callApi(server, other, 'PATCH', `/pitches/${pitch.id}/facts`, { water: true });
  await button(page, 'Save facts').click();

  await expect(page.getByRole('link', { name: 'example.com' })).toBeVisible();
  await expect(section(page, 'Facts')).toContainText(/Not offered\s*Dogs/);
  expect((await readPitch(server, other, pitch)).facts).toMatchObject({
    power: true,
    water: true,
    dogs: false,
    wifi: null,
    website: 'https://www.example.com/olive',
  });
});
