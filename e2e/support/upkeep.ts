import { randomUUID } from 'node:crypto';
import { pushRecords } from '@caravan/testkit';
import { openAs } from './fixtures';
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
