import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, newEmail, openAs, test } from './support/fixtures';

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

async function storedCaravans(server, account) {
  const { records } = await callApi(server, account, 'GET', '/sync/pull');
  return records
    .filter(({ type, deleted }) => type === 'caravan' && !deleted)
    .map(({ data }) => data);
}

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
  await button(page, /^Tow car/).click();
  await fill(page, { 'Car’s permitted mass': '2300' });
  await radio(page, 'B').click();
  await expect(page.getByRole('alert')).toContainText('That needs licence B96');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => storedCaravans(server, account))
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
  await fill(page, { 'Z1: ahead of the axle': '3000', 'Z1: name': 'Bike rack' });

  const pin = page.getByTestId('pin-Z4');
  await pin.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y } = await pin.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let up = 0; up <= 60; up += 5)
    await touch(up === 0 ? 'touchStart' : 'touchMove', [{ x: x + 22, y: y + 22 - up }]);
  await expect.poll(async () => y - (await pin.boundingBox()).y).toBeGreaterThan(45);
  await touch('touchEnd', []);
  await expect(field(page, 'Z4: ahead of the axle')).toHaveValue(/^[678]\d0$/);
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(activeCaravan(page)).toContainText('Self-built');
  await button(page, 'Edit caravan').click();
  await fill(page, { 'Axle to coupling': '4100' });
  await button(page, /^Loading zones/).click();
  await expect(field(page, 'Z1: ahead of the axle')).toHaveValue('3000');
  await expect(field(page, 'Z1: name')).toHaveValue('Bike rack');
});

test('weighing the nose replaces the estimates', async ({ page, server, account }) => {
  await openWithEriba(page, server, account);
  await button(page, 'Save and weigh the nose').click();
  await fill(page, { 'Measured tongue load': '580' });
  await button(page, 'Correct my figures').click();
  await expect(page.getByRole('alert')).toContainText('far too much');

  await fill(page, { 'Measured tongue load': '58,5', 'Weighbridge mass (optional)': '1064' });
  await expect(page.getByText('Empty tongue load: 40 kg → 58.5 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Correct my figures').click();

  await expect(activeCaravan(page)).toContainText('1064 kg');
  await button(page, 'Edit caravan').click();
  await expect(field(page, 'Empty tongue load')).toHaveValue('58.5');
  await expect(page.getByTestId('figure-emptyTongueKg')).not.toContainText('Estimate');
  await expect(button(page, /Weighed on/)).toBeVisible();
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
  await expect(page.getByText('No caravan yet')).toBeVisible();
});
