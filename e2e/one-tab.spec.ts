import { expect, test } from './support/fixtures';
import { openWithCaravan } from './support/upkeep';

test('a second tab waits until the first is closed', async ({ page, context, server, account }) => {
  await openWithCaravan(page, server, account);
  await expect(page.getByTestId('active-caravan')).toBeVisible();

  const second = await context.newPage();
  await second.goto(server.url);
  await expect(second.getByText('is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('active-caravan')).toBeVisible();
  await expect(second.getByText('is open in another tab')).toBeHidden();
});
