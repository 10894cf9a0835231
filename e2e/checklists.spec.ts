import { expectAccessible } from './support/accessibility';
import { button, expect, openAs, test } from './support/fixtures';
import { recordsOnServer } from './support/records';
import { openWithCaravan, scrolledTo } from './support/upkeep';

const item = (page, name) => page.getByRole('checkbox', { name });
const progress = (page) => page.getByRole('progressbar', { name: 'Progress' });
const text = (page) => page.getByLabel('What to do');

test('acceptance check 7: an added item persists, and ticking it counts', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await button(page, /^Checklists/).click();
  await expect(progress(page)).toHaveText('0/55');
  await button(page, 'Add item').click();
  await text(page).fill('Gas off');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(item(page, 'Gas off')).toBeInViewport();
  await expect(progress(page)).toHaveText('0/56');
  await item(page, 'Gas off').click();
  await expect(progress(page)).toHaveText('1/56');
  await expectAccessible(page);

  await page.reload();
  await button(page, /^Checklists/).click();
  await expect(await scrolledTo(item(page, 'Gas off'))).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(56);
  await page.getByRole('radio', { name: 'Arrival' }).click();
  await expect(progress(page)).toHaveText('0/52');
  await button(page, 'Open the spirit level').first().click();
  await expect(page.getByRole('heading', { name: 'Spirit level' })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Departure' }).click();
  await button(page, 'New run').click();
  await button(page, 'Start new run').click();
  await expect(progress(page)).toHaveText('0/56');
});

test('items are moved, reworded and deleted, and a deleted one loses its tick', async ({
  page,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  await button(page, /^Checklists/).click();
  await item(page, 'Pack licence').click();
  await button(page, 'Edit list').click();
  await expectAccessible(page);
  await button(page, /^Move up: Sort out tolls/).click();
  await (await scrolledTo(button(page, /^Edit: .*Close the gas cylinder/))).click();
  await text(page).fill('Gas off');
  await page.getByLabel('Position in the list').fill('99');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/from 1 to 55\.$/);
  await page.getByLabel('Position in the list').fill('1');
  await button(page, 'Save').click();
  await button(page, /^Edit: .*Pack licence/).click();
  await button(page, 'Delete item').click();
  await button(page, 'Delete').click();
  await button(page, 'Done').click();

  await expect(progress(page)).toHaveText('0/54');
  const texts = await page.getByRole('checkbox').allTextContents();
  expect(texts.slice(0, 3).map((words) => words.slice(0, 15))).toEqual([
    'Gas off',
    'Sort out tolls ',
    'Check the route',
  ]);
});

test('two offline devices seed the defaults once and share the first run and its kind', async ({
  page,
  browser,
  server,
  account,
}) => {
  await openWithCaravan(page, server, account);
  const tablet = await (await browser.newContext()).newPage();
  await openAs(tablet, server, account);
  for (const device of [page, tablet]) {
    await expect(button(device, /^Checklists/)).toBeVisible();
    await device.context().setOffline(true);
    await button(device, /^Checklists/).click();
    await item(device, 'Pack licence').click();
  }
  await page.getByRole('radio', { name: 'From home' }).click();
  await item(page, 'Check the route').click();
  await item(tablet, 'Sort out tolls').click();
  await button(page, 'Edit list').click();
  await button(page, /^Edit: .*Pay the site/).click();
  await button(page, 'Delete item').click();
  await button(page, 'Delete').click();

  // The deletion arrives first, so the tablet's seed of that item is the later push.
  await page.context().setOffline(false);
  await expect.poll(() => recordsOnServer(server, account, 'checklistItem')).toHaveLength(54);
  await tablet.context().setOffline(false);
  for (const device of [tablet, page])
    await expect(progress(device)).toHaveText('3/47', { timeout: 60_000 });
  expect(await recordsOnServer(server, account, 'checklistRun')).toHaveLength(1);
  await tablet.context().close();
});
