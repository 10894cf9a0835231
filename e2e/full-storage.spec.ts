import { button, expect, test } from './support/fixtures';
import { recordsOnServer } from './support/records';
import { openWithCaravan, scrolledTo } from './support/upkeep';

const roomBytes = 2_000_000;

/** Chromium looks at its quota again only when a write outgrows the room that it last saw. */
function tryToStore(bytes) {
  return new Promise((resolve) => {
    const opening = indexedDB.open('filler');
    opening.onupgradeneeded = ({ target: { result, transaction } }) => {
      result.createObjectStore('filler').put(new Blob([new Uint8Array(bytes)]), 0);
      transaction.oncomplete = transaction.onabort = () => resolve(transaction.error?.name);
    };
  });
}

test('on a full device the app says what is unsaved, and saves it once there is room', async ({
  page,
  context,
  server,
  account,
}) => {
  const browser = await context.newCDPSession(page);
  const setQuota = (quotaSize?) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  const added = page.getByRole('checkbox', { name: 'Gas off' });
  const warning = page.getByText('Your latest changes are not saved on this device');
  const textsOnServer = async () =>
    (await recordsOnServer(server, account, 'checklistItem')).map(({ text }) => text);

  await setQuota(roomBytes);
  await openWithCaravan(page, server, account);
  await button(page, /^Checklists/).click();
  await button(page, 'Add item').click();
  await page.getByLabel('What to do').fill('Gas off');
  await setQuota(1);
  expect(await page.evaluate(tryToStore, 2 * roomBytes)).toBe('QuotaExceededError');
  await button(page, 'Save').click();
  await expect(warning).toBeVisible();
  await expect(added).toBeVisible();

  await setQuota();
  await expect(warning).toBeHidden();
  await expect.poll(textsOnServer, { timeout: 20_000 }).toContain('Gas off');
  await context.route('**/sync/**', (route) => route.abort());
  await page.reload();
  await button(page, /^Checklists/).click();
  await expect(await scrolledTo(added)).toBeVisible();
});
