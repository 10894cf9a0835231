// `npm run screenshots` makes the README's pictures from the demo.
import { join } from 'node:path';
import { dragRound, emulateCompass } from '../support/compass';
import { withDemo } from '../support/demo';
import { button, expect, openAs, openTab, test } from '../support/fixtures';

test.use({
  colorScheme: 'dark',
  deviceScaleFactor: 1.5,
  permissions: ['geolocation'],
  geolocation: { latitude: 45.5, longitude: 10.72 },
});

test('screenshots', ({ page }) =>
  withDemo(async (server, account) => {
    const save = async (name) => {
      // Lets entrances and the compass settle.
      await page.waitForTimeout(2000);
      await page.screenshot({ path: join(__dirname, `../../docs/images/${name}.png`) });
    };
    const pointAt = await emulateCompass(page);
    await page.clock.setSystemTime(new Date('2027-07-15T11:00:00+02:00'));
    await openAs(page, server, account);

    await openTab(page, 'Load');
    await expect(page.getByTestId('zone-Z1')).toBeVisible();
    await save('load');

    await openTab(page, 'Compass');
    await button(page, 'Hours and door').click();
    await page.getByRole('radio', { name: '13–18' }).click();
    await button(page, 'Done').click();
    await pointAt(126);
    await button(page, 'Add trees').click();
    await dragRound(page, 60, 105, 0.25);
    await dragRound(page, 265, 310, 0.27);
    await button(page, 'Done').click();
    await button(page, 'Hold heading').click();
    await expect(page.getByText('Reverse in').first()).toBeVisible();
    await save('compass');

    await openTab(page, 'Pitches');
    await expect(page.getByTestId('pitch-row').first()).toBeVisible();
    await save('pitches');
  }));
