/** Catches the links that the app hands to other apps. Call it before the app opens. */
export async function watchHandOvers(page) {
  await page.addInitScript(() => {
    window['handedOver'] = [];
    window.open = (link) => void window['handedOver'].push(link);
  });
  return () => page.evaluate(() => window['handedOver']);
}
