import { button, expect } from './fixtures';

/** From the sign-in screen. */
export async function signInWithCode(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(server.mailbox.codeFor(email));
  await button(page, 'Sign in').click();
}

/** From Home and back to it. */
export async function addTask(page, name) {
  await button(page, /^Maintenance/).click();
  await button(page, 'Add task').first().click();
  await page.getByRole('textbox').first().fill(name);
  await page.getByRole('textbox', { name: /months/i }).fill('24');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
}

/** Everything in the page's local storage and databases, as text. */
export async function storedOnDevice(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
