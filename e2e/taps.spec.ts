import { button, expect, test } from './support/fixtures';
import { openWithCaravan } from './support/upkeep';

async function centreOf(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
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
  const doubleTap = async (target) => page.mouse.dblclick(...(await centreOf(target)));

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
  const [, closeY] = await centreOf(button(page, 'Close'));
  await page.mouse.move(195, closeY - 34);
  await page.mouse.down();
  await page.mouse.move(195, closeY + 150, { steps: 4 });
  await page.mouse.up();
  await expect(sheet).toHaveCount(0);
});
