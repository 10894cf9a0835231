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

  for (const shown of [2, 22, 23]) {
    await expect(section(page, 'Reviews').getByRole('article')).toHaveCount(shown);
    if (shown < 23) await button(page, 'Show more reviews').click();
  }
  await expect(button(page, 'Show more reviews')).toBeHidden();
});

test('a review tells of the stay, and the pitch sums it up', async ({ page, server }) => {
  const unknown = await publishPitch(server, other, { lat: 46.95, lon: 7.45 });
  const price = { amount: 36, currency: 'CHF' };
  await publishReview(server, other, unknown, { stars: 4, stay: { price, quiet: 2 } });
  await openPitchAs(page, server, reader, unknown);
  await button(page, 'Write a review').click();
  await radio(page, '5 stars').click();
  await radio(page, 'Quiet: 5 stars').click();
  const months = page.getByRole('radiogroup', { name: 'Month of the stay' }).getByRole('radio');
  await button(page, 'Earlier').click();
  await expect(months).toHaveCount(18);
  await months.nth(1).click();
  await textbox(page, 'Price paid for a night').fill('40,5');
  const outfit = textbox(page, 'Length of the outfit you got in with');
  for (const typed of ['1', '13,4']) {
    await outfit.fill(typed);
    await expect(outfit).toHaveValue(typed);
  }
  await button(page, 'Publish review').click();

  await expect(page.getByText('Campers got in with 13.4 m').last()).toBeInViewport();
  await expect(page.getByText(/^About CHF\s38 a night/)).toBeInViewport();
  await expect(section(page, 'Reviews')).toContainText(/Quiet\s*3\.5/);
  await expect(cardWith(page, 'Your review')).toContainText(/Stayed in .*13\.4\sm.*CHF\s40\.50/);
});

test('facts are filled in, confirmed, and corrected by two people', async ({
  page,
  context,
  server,
}) => {
  const patch = (who, facts) => callApi(server, who, 'PATCH', `/pitches/${pitch.id}/facts`, facts);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPitchAs(page, server, reader, pitch);
  await expect(section(page, 'Facts')).toContainText(/Not known\s*Power/);
  await button(page, 'Copy coordinates').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('45.50000, 10.72000');

  await button(page, 'Confirm, correct or add facts').click();
  await page.getByRole('checkbox', { name: /^Caravans allowed: Yes.*Confirmed on/ }).click();
  await button(page, 'Correct: Longest outfit').click();
  await textbox(page, 'Longest outfit').fill('11');
  await radio(page.getByRole('radiogroup', { name: 'Power' }), 'Yes').click();
  await radio(page.getByRole('radiogroup', { name: 'Dogs' }), 'No').click();
  await radio(page, 'Part of the year').click();
  await page.getByLabel('First day open').fill('2027-04-01');
  await textbox(page, 'Website').fill('not a site');
  await button(page, 'Save facts').click();
  await expect(page.getByText('Enter a web address such as example.com.')).toBeVisible();
  await expect(page.getByText('Choose a date.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Last day open').fill('2027-10-31');
  await textbox(page, 'Website').fill(' www.example.com/olive ');
  await page.setViewportSize({ width: 844, height: 390 });
  await patch(other, { water: true, dogs: true });
  await button(page, 'Save facts').click();

  await expect(page.getByText(/2 changes wait for a second camper/)).toBeVisible();
  await expect(section(page, 'Facts')).toContainText(/Season\s*Apr–Oct/);
  expect((await readPitch(server, other, pitch)).facts).toMatchObject({
    maxLengthM: 14,
    power: true,
    water: true,
    dogs: true,
    website: 'https://www.example.com/olive',
  });

  await page.setViewportSize({ width: 390, height: 844 });
  await openPitchAs(page, server, await newCamper(server, 'Second'), pitch);
  await button(cardWith(page, 'Longest outfit: 11 m instead of 14 m'), 'That is right').click();
  await expect(page.getByText('Too short: up to 11 m').last()).toBeVisible();
});
