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
  await expect(page.getByRole('radio', { name: /19\.2°E/ })).toBeChecked();
  await page.getByRole('radio', { name: /Eutelsat/ }).click();
  await expect(page.getByTestId('azimuth')).toContainText('185.1°');
  await expect(page.getByText('3° anticlockwise')).toBeVisible();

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
  await point(167);
  await expect(page.getByTestId('headline')).toHaveText('On target');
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
