import { expectAccessible } from './support/accessibility';
import { emulateCompass, expectDrawnAt, openHome, typePosition } from './support/compass';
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
  await expect(page.getByText('10.72° E · true north')).toBeVisible();
  await expect(page.getByTestId('noon')).toContainText('13:23');
  await expect(page.getByTestId('azimuthNow')).toContainText('117°');
  await expect(page.getByTestId('elevationNow')).toContainText('52°');
  await expect(page.getByTestId('timeZone')).toContainText('UTC+2');
  await expectAccessible(page);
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

  for (const turn of [-150, -105, -60, -24, -8, 0, 8, 24, 41, 44, 90, 135, 170, -150]) {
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

test('a raised phone is asked to lie flat, and the drawing does not flip', async ({
  page,
  server,
  account,
}) => {
  const face = await openWithSensor({ page, server, account });
  await face(90);
  await expectDrawnAt(drawing(page), 90);
  await face(90, 70);
  await expect(headline(page)).toHaveText('Hold it flat');
  await face(90, 100);
  await page.waitForTimeout(500);
  await expectDrawnAt(drawing(page), 90);
  await face(100, 20);
  await expect(headline(page)).toHaveText('Turn 142° left');
});

test('a held heading ignores the phone and is compared with its reverse', async ({
  page,
  server,
  account,
}) => {
  const face = await openWithSensor({ page, server, account });
  await face(200);
  await expect(headline(page)).toHaveText('Turn 118° right');
  await face(BEST - 180 + 30);
  await expect(headline(page)).toHaveText('Turn 150° right');
  await button(page, 'Hold heading').click();
  await face(250);
  const hoursOf = async (id) =>
    parseFloat((await page.getByTestId(id).textContent()).replace(/^\D+/, ''));
  const [here, reversed] = [await hoursOf('worth-here'), await hoursOf('worth-reversed')];
  expect(here).not.toBe(reversed);
  await expect(
    page.getByText(here > reversed ? 'this one is better' : 'other way round is better'),
  ).toBeVisible();

  await button(page, 'Turn round').click();
  await expect(headline(page)).toHaveText('Turn 30° left');
  expect(await hoursOf('worth-here')).toBe(reversed);
  await button(page, 'Follow phone').click();
  await expectDrawnAt(drawing(page), 250);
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
  const { x, y, width } = await page.getByTestId('dial').boundingBox();
  const moveTo = (deg) =>
    page.mouse.move(
      x + width / 2 + 90 * Math.sin((deg * Math.PI) / 180),
      y + width / 2 - 90 * Math.cos((deg * Math.PI) / 180),
    );
  await moveTo(0);
  await page.mouse.down();
  for (let deg = 0; deg >= -42; deg -= 1) await moveTo(deg);
  await expect(headline(page)).toHaveText('On target');
  await page.mouse.up();
  for (let tap = 0; tap < 4; tap++) await button(page, '5° to the right').click();
  await expect(headline(page)).toHaveText(/^Turn 2\d° left$/);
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
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect(page.getByText('best 138°')).toBeVisible();
  await expect(page.getByTestId('shown-time')).toContainText(/^0?8:4\d/);
});

test('the hour, the door and the panel each change the suggestion', async ({
  page,
  server,
  account,
}) => {
  await openCompass({ page, server, account });
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect(page.getByText('best 138°')).toBeVisible();
  await button(page, 'An hour later').click();
  await expect(page.getByText('best 156°')).toBeVisible();

  await page.getByRole('radio', { name: 'Solar' }).click();
  await expect(page.getByText('A flat roof panel gains nothing')).toBeVisible();
  await page.getByRole('radio', { name: 'Right' }).click();
  await expect(page.getByText('best 90°')).toBeVisible();
  await expect(page.getByTestId('worth-suggested')).toContainText('100 %');
  await page.getByRole('radio', { name: /Upright/ }).click();
  await expect(page.getByText('The noon sun is too high for this panel')).toBeVisible();
  await expectAccessible(page);
});

test('midnight sun, polar night and an early sunset are put in words', async ({
  page,
  server,
  account,
}) => {
  await openCompass({ page, server, account }, { latitude: 69.65, longitude: 18.96 });
  await expect(page.getByText('Midnight sun')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2027-12-21');
  await expect(page.getByText('the sun stays below the horizon')).toBeVisible();
  await expect(page.getByTestId('timeZone')).toContainText('UTC+1');
  await page.getByLabel('Date', { exact: true }).fill('2028-01-25');
  await expect(page.getByText('The sun is down at 15:00')).toBeVisible();
  await button(page, 'Use 12:00').click();
  await expect(page.getByText('The sun is down at')).toBeHidden();
  await button(page, 'Today').click();
  await expect(page.getByText('Midnight sun')).toBeVisible();
});

test("far from the device's zone, local time is guessed and the northern noon explained", async ({
  page,
  server,
  account,
}) => {
  await openCompass({ page, server, account }, { latitude: -12.46, longitude: 130.84 });
  await expect(page.getByText('the noon sun stands in the north')).toBeVisible();
  await expect(page.getByText('local time is a guess')).toBeVisible();
  await button(page, 'Clocks half an hour on').click();
  await expect(page.getByTestId('timeZone')).toContainText('UTC+9:30');
  await expect(page.getByTestId('noon')).toContainText('12:53');
  await page.getByLabel('Date', { exact: true }).fill('2027-11-01');
  await expect(page.getByText('almost overhead')).toBeVisible();
});
