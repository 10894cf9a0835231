import { randomUUID } from 'node:crypto';
import { pushRecords } from '@caravan/testkit';
import { button, expect, openAs, openTab } from './fixtures';
import { plainCaravan } from './records';

export const item = (name, zone, massKg, rest = {}) => ({ name, zone, massKg, qty: 1, ...rest });

/** Gives the account a caravan with round figures and, if there are items, a plan of them. */
export async function seedCaravan(server, account, { caravan = {}, items = [] } = {}) {
  const [caravanId, planId] = [randomUUID(), randomUUID()];
  const plan = { type: 'loadPlan', id: planId, data: { caravanId, name: 'Summer, Lake Garda' } };
  await pushRecords(server, account, [
    { id: caravanId, ...plainCaravan({ layout: 'endBedroom', carMaxTongueKg: 100, ...caravan }) },
    ...(items.length > 0 ? [plan] : []),
    ...items.map((data) => ({ type: 'loadItem', data: { ...data, planId } })),
  ]);
}

export async function openPlanner(page, server, account, tab = 'Load') {
  await openAs(page, server, account);
  await openTab(page, tab);
  await expect(page.getByTestId('zone-Z1')).toBeVisible();
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function addToZone(page, zone, name, mass) {
  await page.getByTestId(`zone-${zone}`).tap({ position: { x: 60, y: 12 } });
  await field(page, 'Name').fill(name);
  await field(page, 'Mass of one').fill(mass);
  await button(page, `Add to ${zone}`).tap();
  await button(page, 'Close').tap();
}
