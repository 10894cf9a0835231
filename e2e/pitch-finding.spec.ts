import { pushRecords } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, newEmail, openAs, openTab, test } from './support/fixtures';
import { plainCaravan, recordsOnServer } from './support/records';
import { emptyDirectory } from './support/reviews';

test.beforeEach(emptyDirectory);

const kmNorth = (from, km) => ({ lat: from.lat + km / 111.195, lon: from.lon });
const offlineBanner = 'Offline – showing last loaded pitches';

const rows = (page) => page.getByTestId('pitch-row');
const row = (page, name) => rows(page).filter({ hasText: name });
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name });
const searchField = (page) => page.getByLabel('Search towns, lakes and pitches');
const marker = (page, name) => page.getByTestId('map').getByRole('button', { name });

/** Those of these names that the list shows, from top to bottom. Recycled rows are in any order. */
function expectListed(page, among, names) {
  const listed = async () => {
    const texts = await rows(page).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((one) => one.textContent),
    );
    return texts.flatMap((text) => among.filter((name) => text.startsWith(name)));
  };
  return expect.poll(listed).toEqual(names);
}

async function addPitches(server, account, pitches) {
  const ids = [];
  for (const pitch of pitches)
    ids.push(
      (await callApi(server, account, 'POST', '/pitches', { type: 'campsite', ...pitch })).id,
    );
  return ids;
}

async function review(server, pitchId, written) {
  await callApi(
    server,
    await server.signIn(newEmail()),
    'POST',
    `/pitches/${pitchId}/reviews`,
    written,
  );
}

async function openPitches(page, server, account, at?) {
  if (at) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: at.lat, longitude: at.lon });
  }
  await openAs(page, server, account);
  // A new account starts in the caravan editor.
  await button(page, 'Back').or(page.getByText('Family van').first()).first().click();
  await openTab(page, 'Pitches');
}

async function dragMap(page, dx, dy) {
  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(60 + dx, 200 + dy, { steps: 6 });
  // A pause before letting go, so that it is not a flick.
  await page.waitForTimeout(250);
  await page.mouse.move(60 + dx, 201 + dy);
  await page.mouse.up();
}

test('typing goes on when the list jumps back to its top', async ({ page, server, account }) => {
  const here = { lat: -31, lon: 140 };
  const pitches = Array.from({ length: 12 }, (_, km) => ({
    name: `Gum Flat ${km}`,
    ...kmNorth(here, km),
  }));
  await addPitches(server, account, pitches);
  await openPitches(page, server, account, here);
  await expect(rows(page).first()).toBeVisible();
  const list = page.getByTestId('pitch-list');
  await list.evaluate((view) => view.scrollTo({ y: 200, animated: false }));
  await expect(list).toHaveJSProperty('scrollTop', 200);
  await searchField(page).fill('gum fl');
  await expect(list).toHaveJSProperty('scrollTop', 0);
  await page.keyboard.type('at', { delay: 150 });
  await expect(searchField(page)).toHaveValue('gum flat');
});

test('finds what is near, fits and is good', async ({ page, server, account }) => {
  const here = { lat: -31, lon: 140 };
  const names = ['Gum Flat', 'Creek Bend', 'Bœuf Łąka', 'Ridge Rest'];
  const [, creek, , ridge] = await addPitches(server, account, [
    { name: names[0], ...kmNorth(here, 1), facts: { caravansAllowed: false } },
    { name: names[1], ...kmNorth(here, 4), facts: { caravansAllowed: true, maxLengthM: 9 } },
    { name: names[2], ...kmNorth(here, 7), type: 'aire' },
    {
      name: names[3],
      ...kmNorth(here, 10),
      facts: { caravansAllowed: true, maxLengthM: 14, power: true },
    },
  ]);
  await review(server, creek, { stars: 5 });
  for (const stars of [5, 5, 5, 4])
    await review(server, ridge, { stars, tip: 'Come in from the north.' });
  await pushRecords(server, account, [plainCaravan()]);
  await openPitches(page, server, account, here);

  await expect(row(page, 'Gum Flat')).toContainText(/Campsite.*No caravans.*1\skm/);
  await expect(marker(page, 'Creek Bend, 5.0 stars')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show more of the list').click();
  await expectListed(page, names, names);
  await expect(row(page, 'Creek Bend')).toContainText('Too short: up to 9 m');
  await expect(row(page, 'Ridge Rest')).toContainText('4.8 (4 reviews)');
  await expect(row(page, 'Ridge Rest')).toContainText('Come in from the north.');

  await chip(page, 'Fits my caravan').click();
  await expectListed(page, names, ['Bœuf Łąka', 'Ridge Rest']);
  await expect(row(page, 'Bœuf')).not.toContainText(/known|reviews/);
  await chip(page, 'Fits my caravan').click();

  await button(page, /^Sorted by/).click();
  await chip(page, '4+ stars').click();
  await expectListed(page, names, ['Ridge Rest', 'Creek Bend']);

  await button(page, 'Filters, 1 on').click();
  await expectAccessible(page);
  await chip(page, 'Dogs').click();
  await button(page, 'Show pitches').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Clear filters').click();

  await searchField(page).fill(' LAKA boeuf');
  await expectListed(page, names, ['Bœuf Łąka']);
  await row(page, 'Bœuf').click();
  await expect(heading(page, 'Bœuf Łąka')).toBeVisible();
});

test('an owner finds the lake, what is open then, and a stop on the way', async ({
  page,
  server,
  account,
}) => {
  const names = ['Alb Rast', 'Brenner Halt', 'Olive Terrace', 'Winter Bay', 'Far Meadow'];
  await addPitches(server, account, [
    { name: names[0], lat: 48.4, lon: 9.38, type: 'aire' },
    { name: names[1], lat: 46.6, lon: 10.25, facts: { price: '30 EUR' } },
    {
      name: names[2],
      lat: 45.55,
      lon: 10.72,
      facts: { season: 'April bis Oktober', stars: 4, price: '48 €' },
    },
    { name: names[3], lat: 45.5, lon: 10.72, facts: { season: 'Nov-Mar' } },
    { name: names[4], lat: 47.5, lon: 12 },
  ]);
  await openPitches(page, server, account);

  await searchField(page).fill('gardasee');
  await button(page, /^Lake Garda.*Italy/).click();
  await expect(heading(page, '2 pitches at Lake Garda')).toBeVisible();
  await expect(row(page, 'Olive')).toContainText(
    /Italy · 4-star campsite.*about\s€48\s· open Apr–Oct/,
  );

  await button(page, 'My dates').click();
  await page.getByLabel('Arrival').fill('2099-07-15');
  await page.getByLabel('Departure').fill('2099-07-29');
  await button(page, 'Show pitches').click();
  await expect(heading(page, '1 pitch at Lake Garda')).toBeVisible();

  await button(page, 'On the way').click();
  await page.getByLabel('From', { exact: true }).fill('stuttgart');
  await button(page, /^Stuttgart.*Germany/).click();
  await page.getByLabel('To', { exact: true }).fill('Lake Garda');
  await button(page, /^Lake Garda.*Italy/).click();
  await page.getByRole('radio', { name: /^25\skm/ }).click();
  await expectAccessible(page);
  await button(page, 'Show pitches').click();
  await expect(heading(page, '3 pitches on the way')).toBeVisible();
  await button(page, 'Show more of the list').click();
  await expectListed(page, names, names.slice(0, 3));
  await expect(row(page, 'Alb Rast')).toContainText(/4\d\skm from start, [\d.]+\skm off the line/);

  await button(page, /^Filters/).click();
  await page.getByLabel('Most for a night').fill('35,50');
  await button(page, 'Show pitches').click();
  await expectListed(page, names, ['Brenner Halt']);

  await searchField(page).fill('46.61, 10.25');
  await searchField(page).press('Enter');
  await expect(heading(page, /^Near 46\.61/)).toBeVisible();
});

test('an empty directory says how to fill it', async ({ page, server, account }) => {
  await openPitches(page, server, account, { lat: 47, lon: 8 });
  await expect(page.getByText('This server has no pitches yet')).toBeVisible();
  await expect(page.getByText('npm start -- --import FILE')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add a pitch').click();
  await expect(heading(page, 'Add a pitch')).toBeVisible();
});

test('a price limit names its currency, and is not compared with another', async ({
  page,
  server,
  account,
}) => {
  const names = ['Isar Bank', 'Aare Bend', 'Aare Palace'];
  await addPitches(server, account, [
    { name: names[0], lat: 48.1, lon: 11.55, facts: { price: '30 EUR' } },
    { name: names[1], lat: 46.95, lon: 7.45, facts: { price: '34 CHF' } },
    { name: names[2], lat: 46.96, lon: 7.45, facts: { price: '60 CHF' } },
  ]);
  const limit = page.getByLabel('Most for a night');
  await openPitches(page, server, account, { lat: 48.1, lon: 11.5 });
  await expect(row(page, 'Isar Bank')).toBeVisible();
  await button(page, /^Filters/).click();
  await limit.fill('35');
  await button(page, 'Show pitches').click();

  await searchField(page).fill('46.94, 7.45');
  await searchField(page).press('Enter');
  await expect(heading(page, /^Near 46\.94/)).toBeVisible();
  await expect(page.getByText('Only prices in EUR')).toBeVisible();
  await expectListed(page, names, ['Isar Bank']);

  await button(page, /^Filters/).click();
  await page.getByRole('radio', { name: 'CHF' }).click();
  await button(page, 'Show pitches').click();
  await expect(page.getByText('Only prices in CHF')).toBeVisible();
  await expectListed(page, names, ['Aare Bend']);
});

test('"Near you" follows a drive, until the map is moved', async ({
  page,
  context,
  server,
  account,
}) => {
  const [start, end] = [
    { lat: 62, lon: -150 },
    { lat: 64.7, lon: -150 },
  ];
  await addPitches(server, account, [
    { name: 'Morning Creek', ...kmNorth(start, 1) },
    { name: 'Evening Lake', ...kmNorth(end, 2) },
  ]);
  const driveTo = async ({ lat, lon }) => {
    await context.setGeolocation({ latitude: lat, longitude: lon });
    await page.clock.fastForward('04:00');
  };
  await page.clock.install();
  // The browser's own store of fixes does not run on that clock.
  await page.addInitScript(() => {
    const ask = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (found, failed) => ask(found, failed);
  });
  await openPitches(page, server, account, start);
  await expect(row(page, 'Morning Creek')).toContainText(/\D1\skm/);

  await driveTo(end);
  await expect(row(page, 'Evening Lake')).toContainText(/\D2\skm/);
  await expect(marker(page, /^Evening Lake/)).toBeVisible();

  await dragMap(page, 40, 0);
  await expect(button(page, 'Search this area')).toBeVisible();
  await driveTo(start);
  await expect(heading(page, 'Pitches here')).toBeVisible();
  await expect(marker(page, /^Evening Lake/)).toBeVisible();
});

test('map and list stay in step across 180°', async ({ page, server, account }) => {
  const names = ['Taveuni East', 'Taveuni West', 'Twin One', 'Twin Two'];
  await addPitches(server, account, [
    { name: names[0], lat: -16.8, lon: -179.97 },
    { name: names[1], lat: -16.8, lon: 179.95 },
    { name: names[2], lat: -16.83, lon: 179.99 },
    { name: names[3], lat: -16.831, lon: 179.991 },
  ]);
  await openPitches(page, server, account);

  await button(page, 'Pitches near me').click();
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  const coordinates = page.getByLabel('Coordinates', { exact: true });
  await coordinates.fill('16,8');
  await button(page, 'Use this position').click();
  await expect(page.getByText('Give both latitude and longitude')).toBeVisible();
  await expectAccessible(page);
  await coordinates.fill('16,8S 179,99W');
  await button(page, 'Use this position').click();

  await marker(page, /^Taveuni West/).click();
  await expect(rows(page).filter({ hasText: 'Taveuni West' })).toBeInViewport({ ratio: 1 });
  await expect(marker(page, /^Taveuni East/)).toBeVisible();

  await marker(page, '2 pitches, zoom in').click();
  await expect(heading(page, '2 pitches here')).toBeVisible();
  await expect(page.getByText('From map centre')).toBeVisible();

  await dragMap(page, 300, 0);
  await button(page, 'Search this area').click();
  await expect(page.getByText('No pitches here')).toBeVisible();
  await button(page, 'Search a wider area').click();
  await expect(heading(page, '2 pitches here')).toBeVisible();
});

test('a map that was moved stays put when the signal drops or a filter changes', async ({
  page,
  context,
  server,
  account,
}) => {
  const here = { lat: -40, lon: -68 };
  await addPitches(server, account, [{ name: 'Pampa Halt', ...kmNorth(here, 1) }]);
  await openPitches(page, server, account, here);
  await expect(marker(page, /^Pampa Halt/)).toBeVisible();
  await dragMap(page, 300, 0);
  await expect(button(page, 'Search this area')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(offlineBanner)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText(offlineBanner)).toHaveCount(0);
  await expect(button(page, 'Search this area')).toBeVisible();

  await chip(page, 'Campsite').click();
  await expect(heading(page, '0 pitches here')).toBeVisible();
});

test('a filter moves the map only if it leaves the nearest pitch out of view', async ({
  page,
  server,
  account,
}) => {
  const here = { lat: -40, lon: -68 };
  await addPitches(server, account, [
    { name: 'Near Aire', ...kmNorth(here, 1), type: 'aire' },
    { name: 'Mid Camp', ...kmNorth(here, 20) },
    { name: 'Far Wild', ...kmNorth(here, 300), type: 'free' },
  ]);
  await openPitches(page, server, account, here);
  const before = await marker(page, /^Near Aire/).boundingBox();
  await chip(page, 'Aire').click();
  await expect(marker(page, /^Mid Camp/)).toHaveCount(0);
  await expect(row(page, 'Mid Camp')).toHaveCount(0);
  expect(await marker(page, /^Near Aire/).boundingBox()).toEqual(before);

  // Under the raised list the map waits, and then catches up.
  await button(page, 'Show more of the list').click();
  await chip(page, 'Free').click();
  await chip(page, 'Aire').click();
  await expect(row(page, 'Near Aire')).toHaveCount(0);
  await button(page, 'Show more of the map').click();
  await expect(marker(page, /^Far Wild/)).toBeInViewport();
});

test('the panel is dragged up, and a long list loads page after page', async ({
  page,
  server,
  account,
}) => {
  const here = { lat: 55, lon: -110 };
  await addPitches(
    server,
    account,
    Array.from({ length: 110 }, (_, n) => ({
      name: `Prairie ${n + 1}.`,
      ...kmNorth(here, n / 10),
    })),
  );
  await openPitches(page, server, account, here);
  await heading(page, 'Near you').hover();
  await page.mouse.down();
  await page.mouse.move(60, 150, { steps: 8 });
  await page.mouse.up();
  await expect(button(page, 'Show more of the map')).toBeVisible();
  await row(page, 'Prairie 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row(page, 'Prairie 110.')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await button(page, 'More pitch actions').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add a pitch/ })
    .click();
  await expect(heading(page, 'Add a pitch')).toBeVisible();
});

test('a kept area is searched and read with no signal, also after a restart', async ({
  page,
  context,
  server,
  account,
}) => {
  const here = { lat: -43.53, lon: 172.63 };
  const names = ['Avon Meadow', 'Søndre Havn'];
  const [, havn] = await addPitches(server, account, [
    { name: names[0], ...kmNorth(here, 1) },
    { name: names[1], ...kmNorth(here, -2), type: 'aire' },
  ]);
  await review(server, havn, {
    stars: 4,
    text: 'Quiet by the water.',
    tip: 'The gate shuts at ten.',
  });
  await openPitches(page, server, account, here);
  await expect(marker(page, /^Avon Meadow/)).toBeVisible();
  await button(page, 'More pitch actions').click();
  await button(page, 'Keep this area').click();
  await expect(button(page, /^Around Christchurch.*2 pitches/)).toBeVisible();
  await expectAccessible(page);

  // A browser needs a connection for the page itself, so here only the API is out of reach.
  await context.route(`${server.url}/pitches**`, (route) => route.abort());
  await openPitches(page, server, account);
  await expect(page.getByText(offlineBanner)).toBeVisible();
  await context.setOffline(true);
  await expectListed(page, names, names);
  await expect(marker(page, 'Søndre Havn, 4.0 stars')).toBeVisible();
  await chip(page, 'Campsite').click();
  await expectListed(page, names, ['Avon Meadow']);
  await chip(page, 'Campsite').click();
  await searchField(page).fill('soendre havn');
  await expectListed(page, names, ['Søndre Havn']);

  await searchField(page).fill('avon meadwo');
  await expectListed(page, names, ['Avon Meadow']);
  await searchField(page).fill('sondre');

  await row(page, 'Søndre Havn').click();
  await expect(heading(page, 'Søndre Havn')).toBeVisible();
  await expect(page.getByText('The gate shuts at ten.', { exact: true })).toBeVisible();
  await expect(page.getByText('Quiet by the water.')).toBeAttached();
  await button(page, 'Back').click();

  await context.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByText(offlineBanner)).toHaveCount(0);
  await button(page, 'More pitch actions').click();
  await button(page, 'Remove Around Christchurch').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Around Christchurch')).toHaveCount(0);
});

test('the first pitches of a list open whole once the signal has gone', async ({
  page,
  context,
  server,
  account,
}) => {
  const here = { lat: -30, lon: 22 };
  const [id] = await addPitches(server, account, [{ name: 'Karoo Stop', ...here }]);
  await review(server, id, { stars: 5, text: 'Dark skies.' });
  const loadedAhead = page.waitForResponse(/pitches\/pages/);
  await openPitches(page, server, account, here);
  await (await loadedAhead).finished();
  await context.setOffline(true);
  await row(page, 'Karoo Stop').click();
  await expect(page.getByText('Dark skies.')).toBeAttached();
});

test('a saved pitch follows the account and opens offline', async ({
  page,
  browser,
  server,
  account,
}) => {
  const here = { lat: -30, lon: 22 };
  const [id] = await addPitches(server, account, [{ name: 'Karoo Stop', ...here }]);
  await review(server, id, { stars: 5, text: 'Dark skies.' });
  await openPitches(page, server, account, here);
  await button(page, 'Save Karoo Stop').click();
  await expect.poll(() => recordsOnServer(server, account, 'savedPitch')).toHaveLength(1);

  const tablet = await browser.newPage({ viewport: { width: 1180, height: 820 } });
  await openPitches(tablet, server, account);
  await chip(tablet, 'Saved').click();
  await expect(heading(tablet, '1 saved pitch')).toBeVisible();
  await expect(row(tablet, 'Karoo Stop')).toContainText('1 review');
  await expectAccessible(tablet);
  await tablet.context().setOffline(true);
  await row(tablet, 'Karoo Stop').click();
  await expect(tablet.getByText('Dark skies.')).toBeVisible();
  await button(tablet, 'Remove from saved pitches').click();
  await button(tablet, 'Back').click();
  await expect(tablet.getByText('No saved pitches')).toBeVisible();
  await tablet.close();
});

test('the list comes back by itself once the server does', async ({ page, server, account }) => {
  const here = { lat: 35, lon: 138 };
  await addPitches(server, account, [{ name: 'Tea Field', ...here }]);
  await page.clock.install();
  await page.route(`${server.url}/pitches**`, (route) => route.abort());
  await openPitches(page, server, account, here);
  await expect(page.getByText(offlineBanner)).toBeVisible();
  await page.unrouteAll();
  await page.clock.fastForward('00:16');
  await expect(row(page, 'Tea Field')).toBeVisible();
  await expect(page.getByText(offlineBanner)).toHaveCount(0);
});

test('a refusal shows the message of the server, and can be retried', async ({
  page,
  server,
  account,
}) => {
  const here = { lat: 35, lon: 138 };
  await addPitches(server, account, [{ name: 'Tea Field', ...here }]);
  await page.route(`${server.url}/pitches?*`, (route) =>
    route.fulfill({ status: 422, json: { message: 'Give both lat and lon.' } }),
  );
  await openPitches(page, server, account, here);
  await expect(page.getByText('Give both lat and lon.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(row(page, 'Tea Field')).toBeVisible();
});

test('the outline map keeps the place under a tap through wheel, pinch and keys', async ({
  page,
  context,
  server,
  account,
}) => {
  await openPitches(page, server, account);
  await button(page, 'Pitches near me').click();
  const map = page.getByRole('group', { name: /Tap it to set the pin/ });
  const coordinates = page.getByLabel('Coordinates', { exact: true });
  const pin = page.getByRole('img', { name: 'Chosen position' });
  const london = map.getByText('London', { exact: true });
  // Hovering waits until the sheet has slid in and takes taps.
  await map.hover();
  const label = await london.boundingBox();
  const [x, y] = [label.x + label.width / 2, label.y + label.height + 3].map(Math.round);
  await page.touchscreen.tap(x, y);
  await expect(coordinates).toHaveValue(/^5[12]\.\d+° N 0\.\d+° [EW]$/);

  const expectPinAt = (at) =>
    expect
      .poll(async () => {
        const box = await pin.boundingBox();
        return box && Math.hypot(box.x + box.width / 2 - at, box.y + box.height / 2 - y);
      })
      .toBeLessThan(12);
  await page.mouse.move(x, y);
  for (let turn = 0; turn < 3; turn++) await page.mouse.wheel(0, -240);
  await expect(map.getByText('Southampton')).toBeAttached();
  await expectPinAt(x);

  const scale = page.getByRole('dialog').getByText(/^\d+ km$/);
  const before = parseInt(await scale.textContent());
  const devtools = await context.newCDPSession(page);
  const touch = (type, reach?) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach ? [-1, 1].map((side, id) => ({ id, x: x + side * reach, y })) : [],
    });
  await touch('touchStart', 20);
  for (let reach = 22; reach <= 80; reach += 2) await touch('touchMove', reach);
  await page.waitForTimeout(250);
  await touch('touchEnd');
  await expect.poll(async () => parseInt(await scale.textContent())).toBeLessThan(before);
  await expectPinAt(x);

  await map.press('ArrowLeft');
  await expectPinAt(x + 96);
});

test('the map shows the nearby pitches even if they arrive before it is laid out', async ({
  page,
  server,
  account,
}) => {
  const here = { lat: -24, lon: 134 };
  await addPitches(server, account, [{ name: 'Early Bird', ...kmNorth(here, 2) }]);
  // Layout is reported a second late, as on a busy phone.
  await page.addInitScript(() => {
    window.ResizeObserver = class extends ResizeObserver {
      constructor(report) {
        super((...change) => setTimeout(report, 1000, ...change));
      }
    };
  });
  await openPitches(page, server, account, here);

  await expect(row(page, 'Early Bird')).toBeVisible();
  await expect(marker(page, /^Early Bird/)).toBeVisible();
});
