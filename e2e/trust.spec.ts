import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, openAs, test } from './support/fixtures';
import {
  cardWith,
  emptyDirectory,
  newCamper,
  newModerator,
  openFromSettings,
  openPitchAs,
  publishPitch,
  publishReview,
  radio,
  readPitch,
  showReviews,
  textbox,
} from './support/reviews';

test.beforeEach(emptyDirectory);

async function reportedByTwo(server, targetType, targetId) {
  for (const name of ['First reporter', 'Second reporter']) {
    const report = { targetType, targetId, category: 'spam', reason: `Seen by ${name}` };
    await callApi(server, await newCamper(server, name), 'POST', '/reports', report);
  }
}

test('acceptance check 10: a third report hides a review and lists it in Moderation', async ({
  page,
  server,
}) => {
  test.slow();
  const moderator = await newModerator(server);
  const [author, third] = [await newCamper(server, 'Author'), await newCamper(server, 'Third')];
  const pitch = await publishPitch(server, moderator);
  await publishReview(server, moderator, pitch, { stars: 5, text: 'Friendly welcome.' });
  const review = await publishReview(server, author, pitch, {
    stars: 1,
    text: 'Buy cheap awnings.',
    tip: 'Visit my shop.',
  });
  await reportedByTwo(server, 'review', review.id);

  await test.step('the third person reports it', async () => {
    await openPitchAs(page, server, third, pitch);
    await showReviews(page);
    await button(cardWith(page, 'cheap awnings'), 'Report or block Author').click();
    await button(page, 'Send report').click();
    await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
    await radio(page, 'Spam or advertising').click();
    await textbox(page, 'Details for the moderator').fill('Same text on every pitch');
    await expectAccessible(page);
    await button(page, 'Send report').click();
    await expect(button(page, /Rated 5.0, 1 review/)).toBeAttached();
    await expect(cardWith(page, /cheap awnings|my shop/)).toHaveCount(0);
    await expect(cardWith(page, 'Friendly welcome')).toBeVisible();
  });

  const reported = page.getByTestId('case').filter({ hasText: pitch.name });
  await test.step('a moderator keeps it hidden', async () => {
    await openAs(page, server, moderator);
    await openFromSettings(page, 'Moderation');
    for (const shown of ['Hidden from readers', 'cheap awnings', '3 open reports', 'Same text'])
      await expect(reported).toContainText(shown);
    await expectAccessible(page);
    await button(reported, 'Keep hidden').click();
    await textbox(page, 'Note to the author').fill('No advertising, please.');
    await button(page, 'Hide and close reports').click();
    await expect(reported).toHaveCount(0);
  });

  await test.step('the author is told why, but not by whom', async () => {
    await openAs(page, server, author);
    await button(page, 'See why').click();
    await expect(page.getByText('Reported as: Spam or advertising')).toBeVisible();
    await expect(page.getByText('Moderator’s note: No advertising, please.')).toBeVisible();
    await expect(page.getByText(/reporter|Third|Same text/)).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect(button(page, 'Settings')).toBeVisible();
    await expect(button(page, 'See why')).toBeHidden();
  });

  await test.step('restoring brings it back into the rating', async () => {
    await openAs(page, server, moderator);
    await openFromSettings(page, 'Moderation');
    await radio(page, 'Hidden').click();
    await button(reported, 'Restore').click();
    await expect(reported).toHaveCount(0);
    expect(await readPitch(server, third, pitch)).toMatchObject({ reviewCount: 2, avgRating: 3 });
  });
});

test('a moderator dismisses all of one person’s reports, and the author hears of it', async ({
  page,
  server,
}) => {
  const [author, moderator] = [await newCamper(server, 'Author'), await newModerator(server)];
  const pitches = [await publishPitch(server, author), await publishPitch(server, author)];
  const vandal = await newCamper(server, 'Vandal');
  for (const { id: targetId } of pitches) {
    await reportedByTwo(server, 'pitch', targetId);
    await callApi(server, vandal, 'POST', '/reports', {
      targetType: 'pitch',
      targetId,
      reason: 'Out of spite',
    });
  }
  await openAs(page, server, moderator);
  await openFromSettings(page, 'Moderation');
  const reported = page.getByTestId('case').filter({ hasText: pitches[1].name });
  await button(reported, 'Dismiss this person’s 2 reports').click();
  await button(page, 'Dismiss all').click();
  await expect(page.getByText('Dismissed: 2. Visible again: 2.')).toBeVisible();
  await expect(reported).toContainText('Still visible');

  await openAs(page, server, author);
  await expect(page.getByText('2 hidden posts of yours are visible again.')).toBeVisible();
  await button(page, 'Show').click();
  await expect(page.getByText('This is visible to everyone again.')).toHaveCount(2);
  await expectAccessible(page);
});

test('a pitch that the third report hides leaves the screen and the list', async ({
  page,
  server,
  account,
}) => {
  const pitch = await publishPitch(server, account);
  await reportedByTwo(server, 'pitch', pitch.id);
  await openPitchAs(page, server, await newCamper(server, 'Third'), pitch);
  await button(page, 'Report this pitch').click();
  await radio(page, 'Something else').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Say in a few words what is wrong.')).toBeVisible();
  await radio(page, 'Closed, or staying is not allowed').click();
  await button(page, 'Send report').click();

  await expect(page.getByText('This pitch is no longer listed')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(page.getByTestId('pitch-row').filter({ hasText: pitch.name })).toHaveCount(0);
});

test('blocking hides an author’s reviews and tips until they are unblocked', async ({
  page,
  server,
}) => {
  const [author, reader] = [await newCamper(server, 'Author'), await newCamper(server, 'Reader')];
  const pitch = await publishPitch(server, author);
  await publishReview(server, author, pitch, { stars: 2, text: 'Too loud.', tip: 'Stay away.' });
  await openPitchAs(page, server, reader, pitch);
  await button(cardWith(page, 'Stay away'), 'Report or block Author').click();
  await button(page, 'Block Author').click();
  await button(page, 'Block').click();
  await expect(page.getByRole('article')).toHaveCount(0);

  await page.reload();
  await openFromSettings(page, 'Blocked');
  await expect(button(page, 'Unblock Author')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Author').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await openPitchAs(page, server, reader, pitch);
  await expect(cardWith(page, 'Stay away')).toBeVisible();
});
