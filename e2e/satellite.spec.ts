import { expectAccessible } from './support/accessibility';
import { emulateCompass, expectDrawnAt, openHome, typePosition } from './support/compass';
import { button, expect, test } from './support/fixtures';

async function openFinder({ page, server, account }) {
  await page.context().grantPermissions([]);
  await openHome(page, server, account);
  await button(page, /^Satellite finder/).click();
}

test('acceptance check 4: from 52° N 13° E, Astra 19.2° E stands at 172°, 30° high, with little skew', async ({
  page,
  server,
  account,
}) => {
  await openFinder({ page, server, account });
  await typePosition(page, '52.0 13.0');
  await button(page, 'Astra 19.2°E').click();
  await page.getByRole('radio', { name: /Eutelsat/ }).click();
  await expect(page.getByTestId('azimuth')).toContainText('185.1°');
  await expect(page.getByText('3° anticlockwise')).toBeVisible();

  await button(page, /Eutelsat/).click();
  await page.getByRole('radio', { name: 'Other satellite' }).click();
  await page.getByLabel('Its longitude').fill('0,8');
  await page.getByRole('radio', { name: 'West' }).click();
  await button(page, 'Aim at it').click();
  await expect(page.getByTestId('azimuth')).toContainText('197.3°');

  await button(page, 'Satellite 0.8°W').click();
  await page.getByRole('radio', { name: /19\.2°E/ }).click();
  await expect(page.getByTestId('azimuth')).toContainText('172.1°');
  await expect(page.getByTestId('elevation')).toContainText('30.3°');
  await expect(page.getByTestId('skew')).toContainText('4.8°');
  await expect(page.getByText('5° clockwise')).toBeVisible();
  await expectAccessible(page);
});

test('the dial reads magnetic without a position, and from true north with one', async ({
  page,
  server,
  account,
}) => {
  await page.clock.setSystemTime('2027-01-01T12:00:00Z');
  const point = await emulateCompass(page);
  await openFinder({ page, server, account });
  await point(140);
  await expect(page.getByText('140° magnetic')).toBeVisible();
  await typePosition(page, '52N 13E');
  await expectDrawnAt(page.getByTestId('dial-pointer'), 145);
  await expect(page.getByTestId('headline')).toHaveText('Turn 27° right');
  await point(163);
  await expect(page.getByTestId('headline')).toHaveText('Turn 4° right');
  await point(167, 24);
  await expect(page.getByTestId('headline')).toHaveText('On target');
  await expect(page.getByTestId('tilt-gauge')).toHaveText('Phone at 24°: raise its top by 6°');
});

test('the skyline says whether the view is clear', async ({ page, server, account }) => {
  await openFinder({ page, server, account });
  await typePosition(page, '52N 13E');
  await button(page, 'Add trees').click();
  await button(page, 'Enter angles').click();
  await page.getByLabel('Left end').fill('165');
  await page.getByLabel('Right end').fill('190');
  await page.getByLabel('Height above').fill('36');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('line-of-sight')).toHaveText('Behind the trees by 6°');
  await button(page, 'Astra 19.2°E').click();
  await page.getByRole('radio', { name: /28\.2°E/ }).click();
  await expect(page.getByTestId('line-of-sight')).toHaveText('Clear');
});

test('a satellite below the horizon is not visible, and has no band', async ({
  page,
  server,
  account,
}) => {
  await openFinder({ page, server, account });
  await typePosition(page, '33.87S 151.21E');
  await expect(page.getByTestId('headline')).toHaveText('Not visible here');
  await expect(page.getByTestId('dial-band')).toHaveCount(0);
});
