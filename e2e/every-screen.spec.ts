import { readFileSync } from 'node:fs';
import { phoneInsets, pushRecords, setSafeAreas } from '@caravan/testkit';
import { settingsId } from '@caravan/schema';
import * as de from '../apps/phone/src/i18n/de';
import * as en from '../apps/phone/src/i18n/en';
import { expectAccessible } from './support/accessibility';
import { emulateCompass } from './support/compass';
import { button, expect, openAs, openTab, test as base } from './support/fixtures';
import { layoutFaults, nextFrames } from './support/layout';
import { ownWords, seedTour } from './support/tour-data';
import { forms, stops } from './support/tour-stops';

const test = base.extend<object, { camper: object }>({
  camper: [
    async ({ server }, use) => use(await seedTour(server)),
    { scope: 'worker', timeout: 120_000 },
  ],
});
test.use({ geolocation: { latitude: 45.52, longitude: 10.7 }, permissions: ['geolocation'] });

/** `wholeWords` is the length up to which a word must stay on one line. */
const windows = {
  narrow: { width: 320, height: 568, textScale: 1, wholeWords: 20 },
  large: { width: 375, height: 812, textScale: 2, wholeWords: 12 },
  landscape: { width: 844, height: 390, textScale: 1, wholeWords: 20 },
  tablet: { width: 1024, height: 768, textScale: 1, wholeWords: 20 },
  keyboard: { width: 360, height: 340, textScale: 1, wholeWords: 20 },
  keyboardInLandscape: { width: 844, height: 200, textScale: 1, wholeWords: 20 },
  usual: { width: 390, height: 844, textScale: 1, wholeWords: 20 },
};

const topmost = (page) => page.locator('body, [aria-modal=true]').last();

const saveScreenshot = (page, kind, name) =>
  page.screenshot({ path: `${process.env.SCREENSHOTS}/${kind}/${name}.png` });

async function saveLightAndDark(page, name) {
  for (const kind of ['tablet', 'usual']) {
    await page.setViewportSize({ width: windows[kind].width, height: windows[kind].height });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await nextFrames(page);
      await saveScreenshot(page, `${kind}-${colorScheme}`, name);
    }
  }
}

async function expectRoomForEverything(page, name) {
  const devtools = await page.context().newCDPSession(page);
  const count = (role) => topmost(page).getByRole(role).count();
  const isForm = forms.includes(name);
  const hasFields = (await count('textbox')) > 0 && (await count('tab')) === 0;
  expect(hasFields, `${name} has fields`).toBe(isForm);
  for (const [kind, { width, height, textScale, wholeWords }] of Object.entries(windows)) {
    if (kind.startsWith('keyboard') && !isForm) continue;
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    await setSafeAreas(devtools, height > 800 ? phoneInsets : { top: 0, bottom: 0 });
    await page.setViewportSize({ width, height });
    await expect(page.locator('html')).toHaveCSS('font-size', `${16 * textScale}px`);
    const faults = async () => {
      await nextFrames(page);
      return page.evaluate(layoutFaults, { excerpts: ownWords, wholeWords });
    };
    await expect.poll(faults, { message: `${name}, ${kind}` }).toEqual([]);
    if (process.env.SCREENSHOTS) await saveScreenshot(page, kind, name);
  }
}

async function expectAccessibleAndImperial(page, name) {
  if (process.env.SCREENSHOTS) await saveLightAndDark(page, name);
  await expectAccessible(page);
  // The catalogue names gas bottles and cables by the size under which they are sold.
  const shown = (await topmost(page).innerText()).replaceAll(/^(Gas|Mains cable), .*/gm, '');
  const metric = /^(.*\d\s?)?(kg|km|[cm]?m|l)\b.*|.*(kilomet|kilogram|metres|litres).*/gm;
  expect(shown.match(metric)).toBeNull();
}

const tours = [
  {
    title:
      'in German has room at 320 px, 200 % text, in landscape, on a tablet and above a keyboard',
    locale: 'de-DE',
    texts: de,
    units: 'metric',
    check: expectRoomForEverything,
  },
  {
    title: 'in English passes axe in light and dark, and shows imperial units only',
    locale: 'en-GB',
    texts: en,
    units: 'imperial',
    check: expectAccessibleAndImperial,
  },
];

test('the tour stops at every route', () => {
  const source = readFileSync(`${__dirname}/../apps/phone/src/navigation/routes.ts`);
  const routes = String(source).match(/(?<=^ {2})(?!Tabs)[A-Z]\w+(?=:)/gm);
  expect(Object.keys(stops).toSorted()).toEqual(routes.toSorted());
});

for (const { title, locale, texts, units, check } of tours) {
  const wordsOf = (key) => key.split('.').reduce((group, name) => group?.[name], texts) ?? key;

  async function tap(page, target) {
    if (target.startsWith('tab:')) return openTab(page, texts.common.tabs[target.slice(4)]);
    if (target.startsWith('#')) return page.getByTestId(target.slice(1)).click();
    const name = new RegExp(wordsOf(target).split('{{')[0]);
    await button(topmost(page), name).first().click();
  }

  async function look(page, name, holds = 'content') {
    const inFront = topmost(page).locator(`[data-testid=${holds}]:not([aria-hidden=true] *)`);
    await expect(inFront.last()).toContainText(/\S/);
    await expect(page.getByRole('progressbar', { name: texts.common.loading })).toHaveCount(0);
    await check(page, name);
  }

  test.describe(title, () => {
    test.use({ locale, reducedMotion: 'reduce' });

    test('SignIn', async ({ page, server }) => {
      await page.goto(server.url);
      await expect(button(page, texts.signIn.sendCode)).toBeVisible();
      await look(page, 'SignIn');
    });

    for (const [route, { way, shows, holds, sheets = [] }] of Object.entries(stops)) {
      test(route, async ({ page, server, camper }) => {
        await pushRecords(server, camper, [{ type: 'settings', id: settingsId, data: { units } }]);
        const point = await emulateCompass(page);
        await openAs(page, server, camper);
        await expect(button(page, texts.home.editCaravan)).toBeVisible();
        for (const target of way) await tap(page, target);
        await expect(page.getByRole('heading', { name: wordsOf(shows) }).first()).toBeVisible();
        await point(120, 1.5);
        await look(page, route, holds);

        for (const taps of sheets) {
          for (const target of taps) await tap(page, target);
          await expect(button(page, texts.common.close)).toBeVisible();
          await look(page, `${route}-${taps.at(-1).replace('#', '')}`);
          // A sheet may go back to the one that opened it.
          const close = button(page, texts.common.close);
          while (await close.isVisible()) await close.click();
        }
      });
    }
  });
}
