import { expectAccessible } from './support/accessibility';
import { button, expect, test } from './support/fixtures';
import { openWithCaravan } from './support/upkeep';

/** Chromium's own orientation sensor. Beta raises the top edge, and gamma the left edge. */
async function tiltSensor(page, { available = true } = {}) {
  await page.context().grantPermissions(['accelerometer', 'gyroscope', 'magnetometer']);
  const devTools = await page.context().newCDPSession(page);
  const type = 'relative-orientation';
  await devTools.send('Emulation.setSensorOverrideEnabled', {
    enabled: true,
    type,
    metadata: { available },
  });
  return (betaDeg, gammaDeg) => {
    const [b, g] = [betaDeg, gammaDeg].map((degrees) => (degrees * Math.PI) / 360);
    const { sin, cos } = Math;
    const quaternion = {
      x: sin(b) * cos(g),
      y: cos(b) * sin(g),
      z: sin(b) * sin(g),
      w: cos(b) * cos(g),
    };
    return devTools.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
}

async function expectAngles(page, pitch, roll) {
  await expect(page.getByTestId('pitch')).toHaveText(`Pitch${pitch}`);
  await expect(page.getByTestId('roll')).toHaveText(`Roll${roll}`);
}

test('acceptance check 11: calibrating on a flat table reads 0.0°, also after a restart', async ({
  page,
  server,
  account,
}) => {
  const tilt = await tiltSensor(page);
  await openWithCaravan(page, server, account);
  await tilt(1.4, -0.8);
  await button(page, /^Spirit level/).click();
  await expectAngles(page, '1.4° front high', '0.8° right high');

  await button(page, 'Calibrate').click();
  await expect(page.getByText('This surface now counts as level')).toBeVisible();
  await expectAngles(page, '0.0°', '0.0°');
  await expect(page.getByText('Level', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await button(page, /^Spirit level/).click();
  await expectAngles(page, '0.0°', '0.0°');
  await button(page, 'Reset').click();
  await expectAngles(page, '1.4° front high', '0.8° right high');
});

test('a tilted caravan is told which wheel to raise, and by how much', async ({
  page,
  server,
  account,
}) => {
  const tilt = await tiltSensor(page);
  await openWithCaravan(page, server, account);
  await tilt(1, 2);
  await button(page, /^Spirit level/).click();
  await expect(page.getByTestId('level-advice')).toHaveText(
    'Raise the right wheel70 mmNext: Lower the coupling by 35 mm',
  );
  await expect(page.getByTestId('corner-frontLeft')).toHaveText('Front left0 mm');
  await expect(page.getByTestId('corner-rearRight')).toHaveText('Rear right-183 mm');
  const [bubble, ring] = await Promise.all(
    ['bubble', 'level-ring'].map((id) => page.getByTestId(id).boundingBox()),
  );
  // It runs to the high corner, at the front left.
  expect(bubble.x + bubble.width / 2).toBeLessThan(ring.x);
  expect(bubble.y + bubble.height / 2).toBeLessThan(ring.y + ring.height / 3);
  await expectAccessible(page);

  await tilt(60, 0);
  await expect(page.getByText('The phone is not lying flat')).toBeVisible();
});

test('without a motion sensor the level says so and shows no figure', async ({
  page,
  server,
  account,
}) => {
  await tiltSensor(page, { available: false });
  await openWithCaravan(page, server, account);
  await button(page, /^Spirit level/).click();
  await expect(page.getByText('No motion sensor')).toBeVisible();
  await expect(page.getByTestId('pitch')).toHaveCount(0);
  await expect(button(page, 'Calibrate')).toHaveCount(0);
  await expectAccessible(page);
});
