import { expect } from '@playwright/test';
import axe from 'axe-core';
import { nextFrames } from './layout';

/** No serious axe finding on what is shown now, in light and in dark. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const seriousFindings = async () => {
      await nextFrames(page);
      const { violations } = await page.evaluate(() =>
        globalThis.axe.run({ resultTypes: ['violations'] }),
      );
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 300)}`),
        );
    };
    await expect.poll(seriousFindings, { timeout: 30_000 }).toEqual([]);
  }
}
