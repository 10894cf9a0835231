import { pushRecords } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, expect, newEmail, openAs, openTab, test } from './support/fixtures';
import { plainCaravan, recordsOnServer } from './support/records';

const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const activeCaravan = (page) => page.getByTestId('active-caravan');

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function chooseEriba(page) {
  await field(page, 'Search maker or model').fill('touring 530');
  await button(page, /Eriba Touring 530/).click();
}

async function openWithEriba(page, server, account) {
  await openAs(page, server, account);
  await chooseEriba(page);
}

async function dragUp(page, code) {
  const pin = page.getByTestId(`pin-${code}`);
  await pin.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y } = await pin.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let up = 0; up <= 60; up += 5)
    await touch(up === 0 ? 'touchStart' : 'touchMove', [{ x: x + 22, y: y + 22 - up }]);
  await expect.poll(async () => y - (await pin.boundingBox()).y).toBeGreaterThan(10);
  await touch('touchEnd', []);
}

const aheadOfAxle = async (page, code) =>
  Number(await field(page, `${code}: ahead of the axle`).inputValue());

test('acceptance check 1: a new account sets up a caravan from a template', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto(server.url);
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(server.mailbox.codeFor(email));
  await button(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Set up your caravan' })).toBeVisible();
  await expectAccessible(page);
  await chooseEriba(page);
  await expect(page.getByTestId('figure-gvmKg')).toContainText('Maker’s figure');
  await expect(page.getByTestId('figure-emptyTongueKg')).toContainText('Estimate');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(activeCaravan(page)).toContainText('Eriba Touring 530');
  await expect(activeCaravan(page)).toContainText('1300 kg');
});

test('typed and confirmed figures survive a reload and a server restart', async ({
  page,
  browser,
  server,
  account,
}) => {
  await openWithEriba(page, server, account);
  await fill(page, { Name: 'Our Eriba', 'Empty mass': '1.050' });
  await button(page, 'Confirm: Permitted gross mass').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => recordsOnServer(server, account, 'caravan'))
    .toMatchObject([
      { emptyMassKg: 1050, estimates: ['emptyTongueKg', 'axleToCouplingMm', 'carMaxTongueKg'] },
    ]);

  await page.reload();
  await expect(activeCaravan(page)).toContainText('1050 kg');

  await server.stop();
  await server.start();
  const tablet = await browser.newPage();
  await openAs(tablet, server, account);
  await expect(activeCaravan(tablet)).toContainText('Our Eriba');
  await tablet.close();
});

test('a custom layout takes zones by typing and by a touch drag', async ({
  page,
  server,
  account,
}) => {
  await openAs(page, server, account);
  await button(page, 'Custom layout').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toHaveCount(3);

  await fill(page, {
    Name: 'Self-built',
    'Empty mass': '1200',
    'Permitted gross mass': '1500',
    'Axle to coupling': '4000',
    'Z1: ahead of the axle': '4500',
  });
  await expect(page.getByText('This lies outside the caravan.')).toBeVisible();
  await fill(page, { 'Z1: ahead of the axle': '3500', 'Z1: name': 'Bike rack' });

  await dragUp(page, 'Z4');
  await expect.poll(() => aheadOfAxle(page, 'Z4')).toBeGreaterThan(500);
  // A zone on the drawbar is dragged from where it is, and no further than the coupling.
  await radio(page, 'Z1').click();
  await dragUp(page, 'Z1');
  await expect.poll(() => aheadOfAxle(page, 'Z1')).toBeGreaterThan(3500);
  await fill(page, {
    'Z1: ahead of the axle': '3000',
    'Z1: most that it may hold (optional)': '40',
  });
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(activeCaravan(page)).toContainText('Self-built');
  await button(page, 'Edit caravan').click();
  await fill(page, { 'Axle to coupling': '4100' });
  await button(page, /^Loading zones/).click();
  await expect(field(page, 'Z1: ahead of the axle')).toHaveValue('3000');
  await expect(field(page, 'Z1: name')).toHaveValue('Bike rack');
  await expect(field(page, 'Z1: most that it may hold (optional)')).toHaveValue('40');
});

test('a weighing stays what the scales showed when the caravan is edited', async ({
  page,
  server,
  account,
}) => {
  await openWithEriba(page, server, account);
  await button(page, 'Save and add gas, water and equipment').click();
  await button(page, 'Add to the caravan').click();
  await button(page, /11 kg steel/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('What does the empty mass include?')).toBeVisible();
  await fill(page, { 'Gas, with its bottle': '11' });
  await button(page, 'Save').click();
  await expect(page.getByText('Adds 13 kg to every plan')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Weigh').click();
  await fill(page, { 'Measured tongue load': '770' });
  await button(page, 'Correct my figures').click();
  await expect(page.getByRole('alert')).toContainText('far too much');
  await button(page, /^Weighbridge ticket/).click();
  await fill(page, { 'Measured tongue load': '77', 'Caravan, unhitched': '1077' });
  await expect(page.getByText('Empty mass: 1010 kg → 1064 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Correct my figures').click();
  await expect(activeCaravan(page)).toContainText('1064 kg');

  await button(page, 'Edit caravan').click();
  await expect(page.getByTestId('figure-emptyTongueKg')).toContainText('from the weighing');
  await fill(page, { 'Axle to coupling': '3300' });
  await button(page, 'Save').click();
  // The mover was on the scales too, so it adds nothing.
  await button(page, 'On board').click();
  await button(page, 'Add to the caravan').click();
  await radio(page, 'Equipment').click();
  await button(page, /^Motor mover 34/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one, so that nothing counts twice.')).toBeVisible();
  await page.getByRole('radio', { name: /^Already when weighed/ }).click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openTab(page, 'Load');
  await expect(page.getByTestId('tongue-load')).toContainText('77');
});

test('the figures of a stored tow car become a car of the household', async ({
  page,
  server,
  account,
}) => {
  const towCar = { towingLimitKg: 1600, emptyMassKg: 1550, gvmKg: 2100, licence: 'B96' };
  await pushRecords(server, account, [plainCaravan({ towCar })]);
  await openAs(page, server, account);
  await button(page, 'Car').click();
  await button(page, /^Car for Family van/).click();
  await fill(page, { Name: 'Estate', 'Permitted train mass': '2000' });
  await button(page, 'Save').click();
  await expect(page.getByText('This must be more than the car’s own mass.')).toBeVisible();
  await fill(page, { 'Permitted train mass': '3700' });
  await button(page, 'Save').click();

  await expect(button(page, /^Estate/)).toContainText('Tows 1600 kg · 75 kg on the ball');
  await expect
    .poll(() => recordsOnServer(server, account, 'car'))
    .toMatchObject([{ ...towCar, name: 'Estate', trainLimitKg: 3700 }]);
  await expect(button(page, /^Car for/)).toHaveCount(0);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the set-up proposes the region and its units, and keeps them', async ({
    page,
    server,
    account,
  }) => {
    await openAs(page, server, account);
    await expect(radio(page, 'North America')).toBeChecked();
    await expect(radio(page, 'Imperial')).toBeChecked();
    await field(page, 'Search maker or model').fill('bunkhouse');
    await button(page, /^21 ft/).click();
    await button(page, 'Back').click();
    await button(page, /^26 ft/).click();
    await expect(field(page, 'Dry tongue weight')).toHaveValue(/^485/);

    await button(page, /Choose another model/).click();
    await field(page.getByRole('dialog'), 'Search maker or model').fill('airstream 25');
    await button(page, /^Airstream/).click();
    await expect(field(page, 'GVWR')).toHaveValue(/^7716/);
  });
});

test('leaving with changes and deleting both ask first', async ({ page, server, account }) => {
  await openWithEriba(page, server, account);
  await button(page, 'Save').click();
  await button(page, 'Edit caravan').click();
  await button(page, /Choose another model/).click();
  await field(page, 'Search maker or model').fill('südwind');
  await expectAccessible(page);
  await button(page, /Knaus Südwind/).click();
  await expect(field(page, 'Permitted gross mass')).toHaveValue('1700');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(activeCaravan(page)).toContainText('Eriba Touring 530');

  await button(page, 'Edit caravan').click();
  await button(page, 'Delete caravan').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete caravan').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No caravan yet').filter({ visible: true })).toBeVisible();
});
