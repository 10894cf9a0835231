import { startServerProcess } from '@caravan/testkit';
import { expectAccessible } from './support/accessibility';
import { button, expect, newEmail, test } from './support/fixtures';

async function askForCode(page, server, email) {
  await page.goto(server.url);
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
}

test('a wrong code is refused in place, and the right one signs in for good', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await askForCode(page, server, ` ${email.toUpperCase()} `);
  await expect(page.getByText('We have e-mailed you a code')).toBeVisible();
  const code = server.mailbox.codeFor(email);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await expectAccessible(page);

  await page.getByLabel('Six-digit code').fill(code);
  await button(page, 'Sign in').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No caravan yet').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  // With the app on the device and no server in reach.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(button(page, 'Back').or(button(page, 'Settings')).first()).toBeVisible();
});

test('with no connection it says so, and a retry carries on', async ({ page, context, server }) => {
  await page.goto(server.url);
  await page.getByLabel('E-mail address').fill(newEmail());
  await context.setOffline(true);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach the server");
  await expectAccessible(page);

  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();

  await page.getByLabel('Six-digit code').fill('000000');
  await context.setOffline(true);
  await button(page, 'Send a new code').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await context.setOffline(false);
  const retried = page.waitForRequest(/\/auth\//);
  await button(page, 'Try again').click();
  expect((await retried).url()).toMatch(/code$/);
});

test('without a mail server the screen points to the terminal', async ({ page }) => {
  const server = await startServerProcess({ SMTP_URL: '' });
  try {
    await askForCode(page, server, newEmail());
    await expect(page.getByText('Your code is printed in the terminal')).toBeVisible();
  } finally {
    await server.close();
  }
});
