import { middleOf } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, expect, openAs, openTab, test } from './support/fixtures';
import { addToZone, dragOnto, field, item, openPlanner, seedCaravan } from './support/load';
import { recordsOnServer } from './support/records';

const tongue = (page) => page.getByTestId('tongue-load');
const total = (page) => page.getByTestId('total-mass');
const panel = (page) => page.getByTestId('load-panel');
const zone = (page, code) => page.getByTestId(`zone-${code}`);
const advice = (page) => page.getByTestId('advice-bar');
const chip = (page, name) => page.getByTestId(`chip-${name}`);
const red = 'rgb(185, 28, 28)';

test('acceptance check 2: 20 kg at 3,000 mm gives 75 kg and 1220 kg, and is kept', async ({
  page,
  browser,
  server,
  account,
}) => {
  await seedCaravan(server, account);
  await openPlanner(page, server, account);
  await expect(tongue(page)).toContainText('60 kg');
  await expectAccessible(page);

  await addToZone(page, 'Z1', 'Toolbox', '20');
  await expect(tongue(page)).toContainText('75 kg');
  await expect(total(page)).toContainText('1220 kg');

  await page.reload();
  await openTab(page, 'Load');
  await expect(tongue(page)).toContainText('75 kg');

  await expect.poll(() => recordsOnServer(server, account, 'loadItem')).toHaveLength(1);
  await server.stop();
  await server.start();
  const tablet = await browser.newPage();
  await openPlanner(tablet, server, account);
  await expect(tongue(tablet)).toContainText('75 kg');
  await tablet.close();
});

test('acceptance check 3: 40 kg at 1,000 mm over a 75 kg limit is red, with a move', async ({
  page,
  server,
  account,
}) => {
  await seedCaravan(server, account, { caravan: { carMaxTongueKg: 75, emptyTongueKg: 70 } });
  await openPlanner(page, server, account);
  await addToZone(page, 'Z2', 'Awning', '40');

  await expect(tongue(page)).toHaveText('80 kg');
  await expect(tongue(page)).toHaveCSS('color', red);
  await expect(panel(page)).toContainText('5 kg too heavy');
  await expect(panel(page)).toContainText('limit 75 kg');
  await expect(advice(page)).toContainText(
    /Awning → Under the bed, left40\skg from Front seats.*→\s55/,
  );
  await expect(page.getByTestId('advised-move')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Apply').tap();
  await expect(tongue(page)).toHaveText('55 kg');
});

test('a new owner with gas, a mover, two e-bikes and the family kit reaches a load to pack', async ({
  page,
  server,
  account,
}) => {
  await openAs(page, server, account);
  await field(page, 'Search maker or model').fill('bunk 6');
  await button(page, /bunk/i).first().tap();
  for (const figure of ['Empty mass', 'Permitted gross mass', 'Car’s maximum tongue load'])
    await button(page, `Confirm: ${figure}`).tap();
  await button(page, 'Save and add gas, water and equipment').tap();
  for (const [group, name] of [
    [/^Gas/, /11 kg steel/],
    [/^Equipment/, /^Motor mover/],
    [/^Rack/, /rack on the drawbar/],
  ]) {
    await button(page, 'Add to the caravan').tap();
    await page.getByRole('radio', { name: group }).tap();
    await button(page, name).first().tap();
    await button(page, 'Save').tap();
    if (name.test('11 kg steel')) {
      await field(page, 'Gas, with its bottle').fill('0');
      await button(page, 'Save').tap();
    }
  }
  await button(page, 'Back').tap();

  await openTab(page, 'Load');
  await expect(page.getByTestId('on-board')).toContainText('66 kg');
  await button(page, 'Starter kits').tap();
  await button(page, /Family fortnight/).tap();
  await button(page, 'Add items').tap();
  await field(page, 'Name').fill('e-bike');
  await button(page, /^E-bike/).tap();
  await field(page, 'Quantity').fill('2');
  await button(page, 'Add to: Drawbar rack').tap();
  await button(page, 'Close').tap();
  await chip(page, 'E-bike').tap();
  await page.getByRole('checkbox', { name: /Must come along/ }).tap();
  await button(page, 'Close').tap();

  await expect(tongue(page)).toContainText('about');
  await expect(page.getByTestId('gauge-doubt')).toBeVisible();
  await expect(tongue(page)).toHaveCSS('color', red);
  for (const part of [panel(page), page.getByTestId('plan'), advice(page)])
    await expect(part).toBeInViewport({ ratio: 1 });
  expect(
    await page.getByTestId('workbench').evaluate((view) => view.scrollHeight - view.clientHeight),
  ).toBe(0);

  await page.getByTestId('advice-words').tap();
  await button(page.getByRole('dialog'), 'Balance for me').tap();
  await expectAccessible(page);
  await button(page, 'Apply all').tap();
  await expect(panel(page)).toContainText('Looks fine: weigh the nose');

  const shownKg = /\d+/.exec(await tongue(page).innerText())[0];
  await button(page, 'Weigh it').tap();
  await field(page, 'Measured tongue load').fill(shownKg);
  await button(page, 'Correct my figures').tap();
  await expect(tongue(page)).toHaveText(`${shownKg} kg`);
  await expect(panel(page)).toContainText('Looks fine: check the car');

  await expect.poll(() => recordsOnServer(server, account, 'weighing')).toHaveLength(1);
  const items = await recordsOnServer(server, account, 'loadItem');
  const outside = items.filter(
    ({ place, zone }) => place.endsWith('Rack') || (place === 'caravan' && zone === 'Z1'),
  );
  expect(outside.filter(({ placement }) => placement === 'inside')).toEqual([]);
  expect(items.filter(({ essential, place }) => essential && place === 'home')).toEqual([]);
});

test('a dragged item is previewed at every place, rack and the car, and undo takes it back', async ({
  page,
  server,
  account,
}) => {
  const rack = { kind: 'drawbarRack', name: 'Rack', massKg: 8, spot: 'drawbar', limitKg: 40 };
  await seedCaravan(server, account, {
    items: [item('E-bike', 'Z4', 25, { qty: 2 })],
    fittings: [rack],
  });
  await openPlanner(page, server, account);
  await expect(tongue(page)).toHaveText('67 kg');

  const drop = await dragOnto(page, page.getByTestId('token-E-bike'), zone(page, 'drawbarRack'));
  await expect(page.getByTestId('dragged-item')).toHaveText('2 × E-bike · 50 kg');
  await expect(zone(page, 'drawbarRack')).toContainText('over its limit→ 110 kg');
  await expect(zone(page, 'drawbarRack').getByText('110 kg')).toHaveCSS('color', red);
  await expect(zone(page, 'Z2')).toContainText('not suitable→ 79 kg');
  await expect(zone(page, 'car')).toContainText('→ 67 kg');
  await expect(page.getByTestId('drop-glow')).toHaveCSS('border-color', red);
  await expect(page.getByTestId('drop-glow')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('gauge-preview')).toHaveCSS('opacity', '1');
  await expect(tongue(page)).toHaveText('67 kg');
  await drop();
  await expect(tongue(page)).toHaveText('110 kg');
  await button(page, 'Undo').tap();
  await expect(tongue(page)).toHaveText('67 kg');
  await button(page, 'Redo').tap();
  await expect(tongue(page)).toHaveText('110 kg');

  await (
    await dragOnto(page, chip(page, 'E-bike'), zone(page, 'car'))
  )();
  await expect(total(page)).toContainText('1208 kg');
  await expect(panel(page)).toContainText('check the car');
  await (
    await dragOnto(page, chip(page, 'E-bike'), panel(page))
  )();
  await expect(zone(page, 'car')).toHaveText('Car50 kg');

  const [from, to] = [await middleOf(chip(page, 'E-bike')), await middleOf(zone(page, 'Z5'))];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x, from.y - 30, { steps: 5 });
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
  await expect(total(page)).toContainText('1258 kg');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the lightest of 40 items can be dragged, and another is edited and moved in part', async ({
  page,
  server,
  account,
}) => {
  const tins = Array.from({ length: 38 }, (_, index) => item(`Tin ${index}`, 'Z2', 1));
  const name = 'A feather pillow with a very long name';
  await seedCaravan(server, account, {
    items: [...tins, item('Chair', 'Z2', 4, { qty: 4 }), item(name, 'Z2', 0.5)],
  });
  await openPlanner(page, server, account);
  await expect(async () => {
    await page.getByTestId('tray').hover();
    await page.mouse.wheel(3000, 0);
    await expect(chip(page, name)).toBeInViewport({ ratio: 0.99, timeout: 500 });
  }).toPass();
  await (
    await dragOnto(page, chip(page, name), zone(page, 'Z7'))
  )();
  await expect(chip(page, name)).toContainText('Under the bed, right');

  const token = await middleOf(page.getByTestId('token-Chair'));
  await page.touchscreen.tap(token.x, token.y);
  await expect(page.getByRole('heading', { name: 'Front seats, left' })).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), /4 × Chair/).tap();
  await field(page, 'Mass of one').fill('600');
  await field(page, 'Mass of one').blur();
  await expect(page.getByText('Enter a value from 0.1 to 500 kg.')).toBeVisible();
  await field(page, 'Mass of one').fill('4,5');
  await button(page, 'Move one fewer').tap();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), /^Kitchen, right/).tap();
  await button(page, 'Close').tap();
  await expect(zone(page, 'Z5')).toContainText('14 kg');
  await expect(tongue(page)).toHaveText('70 kg');
});

test('the steps of Balance for me are ticked off one by one, and outlive a restart', async ({
  page,
  server,
  account,
}) => {
  const crates = ['A', 'B', 'C'].map((name) => item(`Crate ${name}`, 'Z1', 20));
  await seedCaravan(server, account, {
    items: [...crates, item('Anchor', 'Z1', 24, { pinned: true })],
  });
  await openPlanner(page, server, account);
  await expect(advice(page)).toContainText('Repack in 2 steps');
  await button(page, 'Balance for me').tap();
  await expect(page.getByTestId('outcome')).toContainText(/93\skg.*In the green/);
  await page.getByRole('checkbox').first().tap();
  await expect(tongue(page)).toHaveText('108 kg');

  await page.reload();
  await openTab(page, 'Load');
  await expect(advice(page)).toContainText('Step 2 of 2');
  await button(page, 'Done').dblclick();
  await expect(tongue(page)).toHaveText('93 kg');
  await expect(panel(page)).toContainText('In the green');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('plans start from a kit and are duplicated, renamed, compared, shared and deleted', async ({
  page,
  context,
  server,
  account,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const plans = async (action) => {
    await button(page, 'Plans').tap();
    await button(page, action).tap();
  };
  await seedCaravan(server, account);
  await openPlanner(page, server, account);
  await button(page, 'Starter kits').tap();
  await button(page, /Weekend for two/).tap();
  await plans('Duplicate');
  await plans('Rename');
  await field(page, 'Plan name').fill('Autumn');
  await button(page, 'Save').tap();
  await addToZone(page, 'Z4', 'Pumpkins', '9');

  await plans('Compare');
  await expect(page.getByRole('dialog')).toContainText(
    /Autumn.*My load.*Pumpkins9\skg · \w+, left–/,
  );
  await expectAccessible(page);
  await button(page, 'Close').tap();

  await button(page, 'Packing list').tap();
  await expectAccessible(page);
  await button(page, 'Share the list').tap();
  await expect(page.getByText('The packing list is copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Autumn · Family van\n[^]*left · \d+\skg[^]*☐ Pumpkins, 9\skg/,
  );

  await button(page, 'Plans').tap();
  await expectAccessible(page);
  await button(page, 'Delete').tap();
  await page
    .getByRole('dialog', { name: 'Delete Autumn?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expect(page.getByRole('heading', { name: 'My load' })).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(page.getByRole('heading', { name: 'Autumn' })).toBeVisible();
  await expect(page.getByTestId('token-Pumpkins')).toBeAttached();
  await expect.poll(() => recordsOnServer(server, account, 'loadPlan')).toHaveLength(2);
});

test('two people who pack offline both keep their ticks', async ({
  page,
  browser,
  server,
  account,
}) => {
  await seedCaravan(server, account, {
    items: [item('Awning', 'Z4', 32), item('Toys', 'Z5', 6), item('Wine', 'Z5', 5)],
  });
  const tablet = await browser.newPage();
  for (const [device, name] of [
    [page, /Awning/],
    [tablet, /Toys/],
  ]) {
    await openPlanner(device, server, account);
    await device.context().setOffline(true);
    await button(device, 'Packing list').tap();
    await device.getByRole('checkbox', { name }).tap();
  }
  for (const device of [page, tablet]) await device.context().setOffline(false);
  for (const device of [page, tablet])
    await expect(device.getByText('2 of 3 packed')).toBeVisible({ timeout: 60_000 });
  await tablet.close();
});
