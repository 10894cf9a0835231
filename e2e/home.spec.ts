import { randomUUID } from 'node:crypto';
import { pushRecords } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, expect, openAs, test } from './support/fixtures';
import { watchHandOvers } from './support/hand-over';
import { plainCaravan } from './support/records';
import { openWithCaravan } from './support/upkeep';

test('a new owner is shown the next step', async ({ page, server, account }) => {
  await openWithCaravan(page, server, account);
  await expect(page.getByTestId('today').getByRole('button')).toHaveText([/^Next: pack/]);
  await button(page, /^Next: pack/).click();
  await expect(page.getByRole('tab', { name: 'Load' })).toHaveAttribute('aria-selected', 'true');
});

test('the load, the checklist, the next stop and the trip each lead to their tool', async ({
  page,
  server,
  account,
}) => {
  const [caravanId, planId, listId] = [randomUUID(), randomUUID(), randomUUID()];
  const stay = (name, arrival, lat) => ({
    type: 'plannedStay',
    data: { listId, pitchId: randomUUID(), name, lat, lon: -4.2, arrival },
  });
  await pushRecords(server, account, [
    { ...plainCaravan(), id: caravanId },
    { type: 'loadPlan', id: planId, data: { caravanId, name: 'Summer' } },
    { type: 'loadItem', data: { planId, zone: 'Z4', name: 'Bricks', massKg: 400, qty: 2 } },
    { type: 'pitchList', id: listId, data: { name: 'France' } },
    stay('Les Pins', '2020-07-01', 47.5),
    stay('La Plage', '2090-07-01', 48.1),
    { type: 'trip', data: { title: 'Brittany', startDate: '2020-06-30' } },
  ]);
  const handedOver = await watchHandOvers(page);
  await openAs(page, server, account);
  await button(page, /^Checklists/).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: 'Arrival' }).click();
  await button(page, 'Back').click();

  await expect(page.getByTestId('today').getByRole('button')).toHaveText([
    /overloaded.*Summer/,
    /^Departure: 1 of 55 done/,
    /^La PlageNext stop/,
    'Navigate',
    /^Brittany/,
  ]);
  await expectAccessible(page);
  await button(page, 'Navigate').click();
  await expect.poll(handedOver).toEqual([expect.stringContaining('48.100000,-4.200000')]);
  await button(page, /^Departure/).click();
  await expect(page.getByRole('radio', { name: 'Departure' })).toBeChecked();
  await button(page, 'Back').click();
  await button(page, /^Brittany/).click();
  await expect(page.getByRole('heading', { name: 'Brittany' })).toBeVisible();
});
