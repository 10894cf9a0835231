import { pushRecords, setSafeAreas } from '@caravan/testkit';
import { button, expect, openAs } from './fixtures';
import { plainCaravan } from './records';

const sensorTypes = ['absolute-orientation', 'relative-orientation'];

/** Gives Chromium a compass. Returns what points it: a magnetic heading, and how far the top edge is raised. */
export async function emulateCompass(page) {
  await page.context().grantPermissions(['accelerometer', 'gyroscope', 'magnetometer']);
  const devtools = await page.context().newCDPSession(page);
  // At the next navigation, a new session's lack of safe areas would replace the fixture's.
  await setSafeAreas(devtools);
  for (const type of sensorTypes)
    await devtools.send('Emulation.setSensorOverrideEnabled', { enabled: true, type });

  return async (magneticDeg, raisedDeg = 0) => {
    const [yaw, pitch] = [-magneticDeg, raisedDeg].map((deg) => (deg * Math.PI) / 360);
    const quaternion = {
      x: Math.cos(yaw) * Math.sin(pitch),
      y: Math.sin(yaw) * Math.sin(pitch),
      z: Math.sin(yaw) * Math.cos(pitch),
      w: Math.cos(yaw) * Math.cos(pitch),
    };
    for (const type of sensorTypes.toReversed())
      await devtools.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
}

export async function openHome(page, server, account, caravan = {}) {
  await pushRecords(server, account, [plainCaravan(caravan)]);
  await openAs(page, server, account);
  await expect(page.getByRole('tab').first()).toBeVisible();
}

export async function typePosition(page, coordinates) {
  await page.getByLabel('Coordinates', { exact: true }).fill(coordinates);
  await button(page, 'Use this position').click();
}

/** Waits until a layer of the dial is drawn within 1.5° of this bearing. */
export async function expectDrawnAt(layer, bearingDeg) {
  const offDeg = () =>
    layer.evaluate((element, wanted) => {
      const { a, b } = new globalThis.DOMMatrix(globalThis.getComputedStyle(element).transform);
      return Math.abs((((Math.atan2(b, a) * 180) / Math.PI - wanted + 900) % 360) - 180);
    }, bearingDeg);
  await expect.poll(offDeg).toBeLessThan(1.5);
}

/** Drags round the top dial from one bearing to another, at a share of its width from the centre. */
export async function dragRound(page, fromDeg, toDeg, share = 0.25) {
  const { x, y, width } = await page.getByTestId('dial').last().boundingBox();
  const moveTo = (deg) =>
    page.mouse.move(
      x + width * (0.5 + share * Math.sin((deg * Math.PI) / 180)),
      y + width * (0.5 - share * Math.cos((deg * Math.PI) / 180)),
    );
  await moveTo(fromDeg);
  await page.mouse.down();
  for (let step = 1; step <= 30; step++) await moveTo(fromDeg + ((toDeg - fromDeg) * step) / 30);
  await page.mouse.up();
}
