import { middleOf, touchDown } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, expect, openTab, test } from './support/fixtures';
import { addToZone, field, item, openPlanner, seedCaravan } from './support/load';
import { recordsOnServer } from './support/records';

const tongue = (page) => page.getByTestId('tongue-load');
const total = (page) => page.getByTestId('total-mass');
const panel = (page) => page.getByTestId('load-panel');
const zone = (page, code) => page.getByTestId(`zone-${code}`);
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
  await expect(panel(page)).toContainText('car allows 75 kg');
  await expect(page.getByTestId('advice-bar')).toContainText(/Move 40\skg from Z2 to Z6.*→ 55/);
  await expectAccessible(page);

  await button(page, 'Apply').tap();
  await expect(tongue(page)).toHaveText('55 kg');
});

test('a dragged item follows the finger, every zone previews it, and undo takes it back', async ({
  page,
  server,
  account,
}) => {
  await seedCaravan(server, account, { items: [item('Awning', 'Z1', 60)] });
  await openPlanner(page, server, account);
  const chip = page.getByTestId('chip-Awning');
  const centreBefore = await middleOf(page.getByTestId('centre-of-gravity'));
  const target = await middleOf(zone(page, 'Z4'));

  const finger = await touchDown(await page.context().newCDPSession(page), await middleOf(chip));
  await finger.moveTo(target);
  const distanceToFinger = async () => {
    const { x, y } = await middleOf(chip);
    return Math.hypot(x - target.x, y - target.y);
  };
  await expect.poll(distanceToFinger).toBeLessThan(12);
  await expect(zone(page, 'Z1').getByText('105 kg')).toHaveCSS('color', red);
  await expect(zone(page, 'Z2')).toContainText('→ 75 kg');
  await expect(zone(page, 'Z7')).toContainText('→ 38 kg');
  await expect(page.getByTestId('gauge-preview')).toHaveCSS('opacity', '1');
  await expect(tongue(page)).toContainText('105 kg');

  await finger.rest();
  await finger.lift();
  await expect(tongue(page)).toContainText('60 kg');
  await expect(zone(page, 'Z4')).toHaveAccessibleName(/60\skg.*1 item/);
  await expect
    .poll(async () => (await middleOf(page.getByTestId('centre-of-gravity'))).y)
    .toBeGreaterThan(centreBefore.y + 5);

  await button(page, 'Undo').tap();
  await expect(tongue(page)).toContainText('105 kg');
  await button(page, 'Redo').tap();
  await expect(tongue(page)).toContainText('60 kg');
});

test('an item dropped outside the caravan goes back, and a tap on it opens its zone', async ({
  page,
  server,
  account,
}) => {
  await seedCaravan(server, account, { items: [item('Awning', 'Z2', 32)] });
  await openPlanner(page, server, account);
  const chip = page.getByTestId('chip-Awning');
  const home = await middleOf(chip);
  const finger = await touchDown(await page.context().newCDPSession(page), home);
  await finger.moveTo({ x: home.x, y: 100 });
  await finger.rest();
  await finger.lift();
  await expect.poll(async () => (await middleOf(chip)).y).toBeCloseTo(home.y, 0);
  await expect(button(page, 'Undo')).toBeDisabled();

  await chip.tap();
  await expect(page.getByRole('heading', { name: 'Z2 · Front left' })).toBeVisible();
  await button(page, /^Awning/).tap();
  await expect(field(page, 'Mass of one')).toHaveValue('32');
});

test('an item among 40 is edited, moved in part and put in the car', async ({
  page,
  server,
  account,
}) => {
  const tins = Array.from({ length: 39 }, (_, index) => item(`Tin ${index}`, 'Z2', 1));
  await seedCaravan(server, account, { items: [...tins, item('Chair', 'Z2', 4, { qty: 4 })] });
  await openPlanner(page, server, account);
  await expect(zone(page, 'Z2')).toContainText(/\+3\d/);
  await zone(page, 'Z2').tap({ position: { x: 60, y: 12 } });
  await expectAccessible(page);
  await button(page, /4 × Chair/).tap();

  await field(page, 'Mass of one').fill('600');
  await field(page, 'Mass of one').blur();
  await expect(page.getByText('Enter a value from 0.1 to 500 kg.')).toBeVisible();
  await field(page, 'Mass of one').fill('4,5');
  await button(page, 'Move one fewer').tap();
  await expectAccessible(page);
  await button(page, /^Z5 .*71\skg, good/).tap();

  await button(page, 'Close').tap();
  await expect(zone(page, 'Z5')).toHaveAccessibleName(/14\skg.*1 item/);
  await expect(tongue(page)).toContainText('71 kg');

  await button(page, 'Packing list').tap();
  await button(page, /^Chair/).tap();
  await button(page, /^In the car/).tap();
  await button(page, 'Close').tap();
  await expect(total(page)).toContainText('1253 kg');
});

test('the catalogue packs with a tap, takes water by the litre and warns of counting it twice', async ({
  page,
  server,
  account,
}) => {
  await seedCaravan(server, account);
  await openPlanner(page, server, account);
  await button(page, 'Add items').tap();
  await button(page, 'Add Gas, 11 kg steel bottle').tap();
  await button(page, 'Add Gas, 11 kg steel bottle').tap();
  await expect(page.getByRole('img', { name: '2 packed' })).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Name').fill('fresh water');
  await button(page, /^Fresh water/)
    .first()
    .tap();
  await expect(page.getByText(/Makers count some gas and water/)).toBeVisible();
  await field(page, 'Water').fill('12,5');
  await button(page, /^Add to Z/).tap();
  await button(page, 'Close').tap();
  await expect(zone(page, 'Z1')).toHaveAccessibleName(/48\skg.*1 item/);
  await expect(total(page)).toContainText('1261 kg');

  await button(page, /Why\?/).tap();
  await expect(page.getByRole('dialog')).toContainText(/2 × Gas.*3\sm ahead of the axle\+ 36\skg/);
  await expectAccessible(page);
});

test('Balance for me previews the fewest moves, and they are applied and undone as one', async ({
  page,
  server,
  account,
}) => {
  const crates = ['A', 'B', 'C'].map((name) => item(`Crate ${name}`, 'Z1', 20));
  const gas = item('Gas', 'Z1', 24, { pinned: true });
  await seedCaravan(server, account, { items: [...crates, gas] });
  await openPlanner(page, server, account);
  await expect(tongue(page)).toContainText('123 kg');

  await button(page, 'Balance for me').tap();
  await expect(page.getByTestId('advice-bar')).toContainText(/Green in 2 moves.*→ 93/);
  await expect(page.getByTestId('move-arrows')).toBeVisible();
  await expect(tongue(page)).toContainText('123 kg');
  await expectAccessible(page);

  await button(page, 'Apply all').tap();
  await expect(tongue(page)).toContainText('93 kg');
  await expect(panel(page)).toContainText('In the green');
  await button(page, 'Undo').tap();
  await expect(tongue(page)).toContainText('123 kg');
});

test('an overload says what to take out, and a broken towing limit is red', async ({
  page,
  server,
  account,
}) => {
  const items = [
    item('Mover', 'Z4', 150, { pinned: true }),
    item('Food', 'Z5', 140),
    item('SUP', 'Z4', 18),
  ];
  await seedCaravan(server, account, { items, caravan: { towCar: { towingLimitKg: 1400 } } });
  await openPlanner(page, server, account);
  await expect(panel(page).getByText('108 kg overloaded')).toHaveCSS('color', red);
  await expect(panel(page)).toContainText('the car may tow 1400 kg');
  await expect(page.getByTestId('advice-bar')).toContainText('Reduce load by 108 kg');

  await button(page, 'Balance for me').tap();
  await expect(page.getByTestId('advice')).toContainText('Take out Food');
  await expectAccessible(page);
  await button(page, 'Leave at home').tap();
  await expect(total(page)).toContainText('1368 kg');
  await expect(panel(page)).toContainText('32 kg left');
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
  await expect(page.getByRole('dialog')).toContainText(/Autumn.*My load.*Pumpkins9\skg · Z4–/);
  await expectAccessible(page);
  await button(page, 'Close').tap();

  await button(page, 'Packing list').tap();
  await expectAccessible(page);
  await button(page, 'Share the packing list').tap();
  await expect(page.getByText('The packing list is copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Autumn · Family van\n[^]*Z4 · Over the axle, left[^]*☐ Pumpkins, 9\skg/,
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
  await expect(page.getByTestId('chip-Pumpkins')).toBeAttached();
  await expect.poll(() => recordsOnServer(server, account, 'loadPlan')).toHaveLength(2);
});

test('two devices that start packing offline end up in one plan with both items', async ({
  page,
  browser,
  server,
  account,
}) => {
  await seedCaravan(server, account);
  const tablet = await browser.newPage();
  for (const [device, name, mass] of [
    [page, 'Awning', '32'],
    [tablet, 'Water', '25'],
  ]) {
    await openPlanner(device, server, account);
    await device.context().setOffline(true);
    await addToZone(device, 'Z4', name, mass);
  }
  for (const device of [page, tablet]) await device.context().setOffline(false);
  for (const device of [page, tablet])
    await expect(total(device)).toContainText('1257 kg', { timeout: 60_000 });
  expect(await recordsOnServer(server, account, 'loadPlan')).toHaveLength(1);
  await tablet.close();
});
