import { randomUUID } from 'node:crypto';
import { pushRecords } from '@caravan/testkit';
import { expect, openAs } from './fixtures';
import { plainCaravan } from './records';

/** Opens Home for an account with one caravan, which has these maintenance tasks. */
export async function openWithCaravan(page, server, account, tasks = []) {
  const caravanId = randomUUID();
  await pushRecords(server, account, [
    { ...plainCaravan({ lengthMm: 6000, widthMm: 2250 }), id: caravanId },
    ...tasks.map((task) => ({ type: 'maintenanceTask', data: { caravanId, ...task } })),
  ]);
  await openAs(page, server, account);
}

/** Wheels down the list in the middle of the screen until it has drawn this row. */
export async function scrolledTo(row) {
  const page = row.page();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return row;
}
