import { middleOf, touchDown } from '@caravan/testkit';
import { button, expect, test } from './support/fixtures';
import { openWithCaravan } from './support/upkeep';

/** Waits until the target stands still and takes taps. */
async function restingMiddleOf(target) {
  await target.click({ trial: true });
  return middleOf(target);
}

test('a double tap acts once, and a sheet is dragged shut by its handle', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account, [{ name: 'Gas test', intervalMonths: 12 }]);
  await button(page, /^Maintenance/)
    .first()
    .click();
  const sheet = page.getByRole('dialog');
  const doubleTap = async (target) => {
    const { x, y } = await restingMiddleOf(target);
    await page.mouse.dblclick(x, y);
  };

  // The second tap falls on the scrim, which would close the sheet again.
  await doubleTap(button(page, 'Add task'));
  await page.getByLabel('Name', { exact: true }).fill('Damp check');
  await page
    .getByLabel(/months/)
    .first()
    .fill('12');
  await doubleTap(button(page, 'Save'));
  await expect(page.getByTestId('task')).toHaveCount(2);
  await expect(sheet).toHaveCount(0);

  await button(page, 'Add task').click();
  const { y } = await restingMiddleOf(button(page, 'Close'));
  const finger = await touchDown(await page.context().newCDPSession(page), { x: 195, y: y - 34 });
  await finger.moveTo({ x: 195, y: y + 150 }, 4);
  await finger.lift();
  await expect(sheet).toHaveCount(0);
});

test('a notice lets a tap through to what lies under it', async ({ page, server, account }) => {
  await openWithCaravan(page, server, account, [{ name: 'Gas test', intervalMonths: 12 }]);
  await button(page, /^Maintenance/)
    .first()
    .click();
  await button(page, 'Mark done: Gas test').click();
  await button(page, 'Save').click();
  const takesTaps = await page.getByText('Added to the history').evaluate((words) => {
    const { x, y } = words.getBoundingClientRect();
    return words.closest('[aria-live]').contains(document.elementFromPoint(x + 5, y + 5));
  });
  expect(takesTaps).toBe(false);
});
