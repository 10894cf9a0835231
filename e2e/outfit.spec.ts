import { readFile } from 'node:fs/promises';
import { pushRecords } from '@caravan/testkit';
import { button, expect, test } from './support/fixtures';
import { field, item, openPlanner, seedCaravan } from './support/load';

const car = (name, gvmKg) => ({
  type: 'car',
  data: { name, gvmKg, emptyMassKg: 1600, includesDriver: true, maxTongueKg: 100, licence: 'B96' },
});

test('people and the choice of car change the outfit, and its load sheet says so', async ({
  page,
  server,
  account,
}) => {
  const items = [
    item('Tent <b>', 'Z6', 40),
    item('Crates', 'Z1', 30),
    item('Boat', 'Z4', 100, { place: 'car' }),
  ];
  await seedCaravan(server, account, { caravan: { country: 'DE' }, items });
  await pushRecords(server, account, [car('Estate', 2250), car('Hatchback', 1850)]);
  await openPlanner(page, server, account);
  await page.getByTestId('outfit-readings').tap();
  const sheet = page.getByRole('dialog');

  // 1600 kg with the driver, 100 in the boot and 67.5 on the ball.
  await page.getByRole('radio', { name: 'Estate' }).tap();
  await expect(sheet).toContainText('482 kg left of 2250');
  await expect(sheet).toContainText('Not checked: Together');
  await expect(sheet).toContainText('Only if plated to 1280 kg');
  await expect(sheet).toContainText(/Could settle .* sooner/);

  await button(page, /^People and pets/).tap();
  await button(page, 'Add an adult').tap();
  await field(page, 'Adult 2').fill('90,5');
  await button(page, 'Save').tap();
  await expect(sheet).toContainText('392 kg left of 2250');
  await page.getByRole('radio', { name: 'Hatchback' }).tap();
  await expect(sheet).toContainText('Car 8 kg overloaded');

  const download = page.waitForEvent('download');
  await button(page, /^Share the load sheet/).tap();
  await page.setContent(await readFile(await (await download).path(), 'utf8'));
  for (const text of ['Car 8 kg overloaded', 'Tent <b>', 'not on a weighing', 'no certificate']) {
    await expect(page.locator('body')).toContainText(text);
  }
  expect((await page.pdf({ format: 'A4' })).toString('latin1')).toContain('/Count 1\n');
});
