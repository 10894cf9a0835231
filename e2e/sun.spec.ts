import { phoneInsets, setSafeAreas } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import {
  dragRound,
  emulateCompass,
  expectDrawnAt,
  openHome,
  typePosition,
} from './support/compass';
import { button, expect, openTab, test } from './support/fixtures';

// Lake Garda at 11:00 on 15 July 2027: the 15:00 sun stands at 228°, so a right-hand door wants 318°.
const garda = { latitude: 45.5, longitude: 10.72 };
const DECLINATION = 4;
const BEST = 318;
const green = '#16A34A';

const headline = (page) => page.getByTestId('headline');
const drawing = (page) => page.getByTestId('caravan-drawing');

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-07-15T09:00:00Z'));

async function openCompass({ page, server, account }, place = garda) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(place);
  await openHome(page, server, account);
  await openTab(page, 'Compass');
}

async function openWithSensor(fixtures) {
  const point = await emulateCompass(fixtures.page);
  await openCompass(fixtures);
  return (trueDeg, raisedDeg?) => point(trueDeg - DECLINATION, raisedDeg);
}

test('acceptance check 5: without location a picker appears, and the sun is worked out for the pick', async ({
  page,
  server,
  account,
}) => {
  await page.context().grantPermissions([]);
  await openHome(page, server, account);
  await page.context().setOffline(true);
  await openTab(page, 'Compass');
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await expect(page.getByTestId('dial')).toBeHidden();

  await typePosition(page, '45,5 10,72');
  await expect(page.getByText(`best ${BEST}°`)).toBeVisible();
  await expect(page.getByText('10.72° E · today')).toBeVisible();
  await expect(page.getByTestId('noon')).toContainText('13:23');
  await expect(page.getByTestId('azimuthNow')).toContainText('117°');
  await expect(page.getByTestId('elevationNow')).toContainText('52°');
  await expect(page.getByTestId('timeZone')).toContainText('UTC+2');
  await expectAccessible(page);

  await page.context().setOffline(false);
  await page.reload();
  await openTab(page, 'Compass');
  await expect(page.getByText(`best ${BEST}°`)).toBeVisible();
});

test('through a full circle the drawing, the words and the green band follow the phone', async ({
  page,
  server,
  account,
}) => {
  await page.addInitScript(() => {
    globalThis.ticks = 0;
    navigator.vibrate = () => ++globalThis.ticks > 0;
  });
  const face = await openWithSensor({ page, server, account });
  const rim = page.getByTestId('dial-rim');

  for (const turn of [-150, -24, -8, 8, 41, 44, 170, -150]) {
    await face(BEST - turn);
    await expectDrawnAt(drawing(page), BEST - turn);
    if (Math.abs(turn) <= 10) {
      await expect(headline(page)).toHaveText('On target');
      await expect(rim).toHaveAttribute('stroke', green);
    } else {
      await expect(headline(page)).toHaveText(
        `Turn ${Math.abs(turn)}° ${turn > 0 ? 'right' : 'left'}`,
      );
      await expect(rim).not.toHaveAttribute('stroke', green);
    }
  }
  expect(await page.evaluate(() => globalThis.ticks)).toBe(1);
  await expect(page.getByRole('status', { name: 'Turn 150° left' })).toBeAttached();
  await expectAccessible(page);
});

test('heading up, the caravan points as the phone does and the world turns under it', async ({
  page,
  server,
  account,
}) => {
  const face = await openWithSensor({ page, server, account });
  await face(BEST - 90);
  await button(page, /Change to heading up/).click();
  await expectDrawnAt(page.getByTestId('dial-world'), 90 - BEST);
  await expect(headline(page)).toHaveText('Turn 90° right');
  const dial = await page.getByTestId('dial').boundingBox();
  const band = await page.getByTestId('dial-band').boundingBox();
  expect(band.x + band.width / 2).toBeGreaterThan(dial.x + dial.width * 0.85);

  await face(BEST - 90, 100);
  await expect(headline(page)).toHaveText('Hold it flat');
  await expect(button(page, 'Hold heading')).toBeDisabled();
  await expectDrawnAt(page.getByTestId('dial-world'), 90 - BEST);
});

test('a held pitch gets a verdict for a stay, in view, which outlives the fix and a restart', async ({
  page,
  server,
  account,
}) => {
  const face = await openWithSensor({ page, server, account });
  await button(page, 'Hours and door').click();
  await page.getByRole('radio', { name: '13–18' }).click();
  await button(page, 'Done').click();
  await button(page, 'Dates').click();
  await page.getByLabel('Last day').fill('2027-07-29');
  await button(page, 'Done').click();
  await face(130);
  await expect(page.getByText('Now 130°')).toBeVisible();
  await button(page, 'Hold heading').click();
  await face(250);

  async function expectThePlan() {
    await expect(headline(page)).toHaveText('Reverse in');
    await expect(page.getByText(/^Door north-east · 4\.\d of your 5 hours in shade/)).toBeVisible();
    await expect(page.getByText('15–29 Jul')).toBeVisible();
    await expectDrawnAt(drawing(page), 130);
  }
  await expectThePlan();
  expect((await page.getByRole('heading').first().boundingBox()).y).toBeGreaterThan(
    phoneInsets.top,
  );
  await expect(page.getByTestId(/^worth-/)).toHaveText([/other way/, /This way/, /left/, /right/]);
  await expect(page.getByTestId('shown-time')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await openTab(page, 'Compass');
  await expectThePlan();
  await expect(page.getByText(/^No new position/)).toBeInViewport({ ratio: 1 });

  await setSafeAreas(await page.context().newCDPSession(page), { top: 20, bottom: 0 });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByTestId('dial')).toBeInViewport({ ratio: 1 });
});

test('trees that are sighted and a house that is drawn change the shade, at this pitch only', async ({
  page,
  server,
  account,
}) => {
  const face = await openWithSensor({ page, server, account });
  await page.context().setOffline(true);
  await button(page, 'Add trees').click();
  for (const [deg, raised, words, mark] of [
    [280, 0, ': 280°', 'Mark this end'],
    [200, 0, ': 200°', 'Mark other end'],
    [240, 70, ': 70° high', 'Mark the top'],
  ]) {
    await face(deg, raised);
    await expect(page.getByText(words)).toBeVisible();
    await button(page, mark).click();
  }
  await expect(page.getByText('200° to 280°, 70° high')).toBeVisible();

  await page.getByRole('radio', { name: 'Building' }).click();
  // Two thirds of the way out to the horizon is 30° high.
  await dragRound(page, 40, 100, 0.27);
  await expect(page.getByText(/^(39|4\d)° to (9\d|10\d)°, 30° high/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(headline(page)).toHaveText('Any way is fine');
  await expect(page.getByTestId('obstacle')).toHaveCount(2);
  await expect(page.getByTestId('firstSun')).toContainText('8:48');
  await button(page, /45\.50° N/).click();
  await typePosition(page, '45.51 10.72');
  await expect(page.getByTestId('obstacle')).toHaveCount(0);
});

test('a long skyline folds, and a stray stroke or a removal is undone', async ({
  page,
  server,
  account,
}) => {
  await openCompass({ page, server, account });
  await button(page, 'Add trees').click();
  await expect(page.getByText('Draw on the dial')).toBeVisible();
  await page.getByTestId('dial').last().hover();
  for (let deg = 0; deg < 280; deg += 40) await dragRound(page, deg, deg + 30);
  const removers = button(page, /^Remove Trees/);
  await expect(removers).toHaveCount(4);
  await button(page, 'Show all 7').click();
  await removers.last().click();
  await expect(removers).toHaveCount(6);
  await button(page, 'Undo').click();
  await expect(removers).toHaveCount(7);
  await button(page, 'Undo').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Skyline (6)')).toBeVisible();
});

test('a sighting along a shadow takes out the compass error, and a mix-up is refused', async ({
  page,
  server,
  account,
}) => {
  const face = await openWithSensor({ page, server, account });
  // The shadow falls toward 297°, and the compass reads 12° short.
  await face(285);
  await expect(page.getByText('Now 285°')).toBeVisible();
  await button(page, 'Align on sun').click();
  await page.getByRole('radio', { name: 'At the sun' }).click();
  // A phone that is held flat easily turns its screen.
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'It points that way now').click();
  await expect(page.getByRole('alert')).toContainText('sun or shadow');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Along a shadow' }).click();
  await button(page, 'It points that way now').click();

  await expect(page.getByText(/Aligned on the sun: \+1[12]/)).toBeVisible();
  await expectDrawnAt(drawing(page), 297);
  await button(page, 'Remove').click();
  await expectDrawnAt(drawing(page), 285);
});

test('with no compass the caravan turns by finger and by button', async ({
  page,
  server,
  account,
}) => {
  await openCompass({ page, server, account });
  await expect(page.getByText('No compass here')).toBeVisible();
  await dragRound(page, 0, -42);
  await expect(headline(page)).toHaveText('On target');
  for (let tap = 0; tap < 4; tap++) await button(page, '5° to the right').click();
  await expect(headline(page)).toHaveText(/^Turn 2\d° left$/);
  await button(page, 'Hold heading').click();
  await expect(headline(page)).toHaveText('Nose in first');
});

test('the slider moves the sun and the shadow, by finger and by key', async ({
  page,
  server,
  account,
}) => {
  await openCompass({ page, server, account });
  const slider = page.getByRole('slider', { name: 'Time of day' });
  await expect(slider).toHaveAttribute('aria-valuetext', '15:00');
  const dial = await page.getByTestId('dial').boundingBox();
  const eastOfCentre = async (locator) => {
    const { x, width } = await locator.boundingBox();
    return x + width / 2 > dial.x + dial.width / 2;
  };
  const sides = async () => ({
    sunInEast: await eastOfCentre(page.getByTestId('moving-sun')),
    shadowInEast: await eastOfCentre(page.getByTestId('caravan-shadow')),
  });
  await expect.poll(sides).toEqual({ sunInEast: false, shadowInEast: true });

  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '15:15');
  const track = await slider.boundingBox();
  await page.mouse.move(track.x + track.width * 0.6, track.y + 20);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width * 0.2, track.y + 20, { steps: 8 });
  await expect.poll(sides).toEqual({ sunInEast: true, shadowInEast: false });
  await page.mouse.up();
  await expect(page.getByTestId('shown-time')).toContainText(/^0?8:4\d/);
  await button(page, 'Hours and door').click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect(page.getByText('best 138°')).toBeVisible();
  await expect(page.getByTestId('shown-time')).toContainText(/^0?8:4\d/);
});

test('midnight sun and polar night are put in words', async ({ page, server, account }) => {
  await openCompass({ page, server, account }, { latitude: 69.65, longitude: 18.96 });
  await expect(page.getByText('Midnight sun')).toBeInViewport({ ratio: 1 });
  await button(page, 'Dates').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-12-21');
  await expect(page.getByText('the sun stays below the horizon')).toBeVisible();
  await expect(page.getByTestId('timeZone')).toContainText('UTC+1');
  await page.getByLabel('Date', { exact: true }).fill('2028-01-25');
  await expect(headline(page)).toHaveText('No sun at 15:00');
  await button(page, 'Back to today').click();
  await expect(page.getByText('Midnight sun')).toBeVisible();
});
