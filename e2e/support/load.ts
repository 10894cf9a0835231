import { randomUUID } from 'node:crypto';
import { middleOf, pushRecords, touchDown } from '@caravan/testkit';
import { button, expect, openAs, openTab } from './fixtures';
import { plainCaravan } from './records';

export const item = (name, zone, massKg, rest = {}) => ({ name, zone, massKg, qty: 1, ...rest });

/** Gives the account a caravan with round figures and, if there are items, a plan of them. */
export async function seedCaravan(
  server,
  account,
  { caravan = {}, items = [], fittings = [] } = {},
) {
  const [caravanId, planId] = [randomUUID(), randomUUID()];
  const plan = { type: 'loadPlan', id: planId, data: { caravanId, name: 'Summer, Lake Garda' } };
  await pushRecords(server, account, [
    { id: caravanId, ...plainCaravan({ layout: 'endBedroom', carMaxTongueKg: 100, ...caravan }) },
    ...fittings.map((data) => ({ type: 'fitting', data: { ...data, caravanId } })),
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
  await page.getByTestId(`zone-${zone}`).tap();
  await field(page, 'Name').fill(name);
  await field(page, 'Mass of one').fill(mass);
  await button(page, 'Add here').tap();
  await button(page, 'Close').tap();
}

/** Drags one element onto another, and keeps the finger down until `drop` is called. */
export async function dragOnto(page, source, target) {
  const [start, end] = [await middleOf(source), await middleOf(target)];
  const finger = await touchDown(await page.context().newCDPSession(page), start);
  // Straight out of the tray first, since a swipe along it scrolls it.
  await finger.moveTo({ x: start.x, y: start.y - 30 }, 5);
  await finger.moveTo(end, 10);
  return async function drop() {
    await finger.rest();
    await finger.lift();
  };
}
