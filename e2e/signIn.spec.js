import { randomInt } from 'node:crypto';

import { getText, listItems, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function enterCode(page, code) {
  await page.getByLabel('Code digit').first().fill(code);
}

async function requestCodeByEmail(page, email) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('Code digit').first()).toBeVisible();
}

test('an e-mailed code signs in', async ({ page, control, email }) => {
  await requestCodeByEmail(page, email);
  const [mail] = await listItems(control, '/dev/mail', { recipient: email });

  await enterCode(page, mail.code);

  await expect(getText(page, 'Search a company to begin')).toBeVisible();
});

test('a code sent by SMS signs in', async ({ page, control }) => {
  // A number that was used in the last minute would get no new code.
  const phone = `138${randomInt(10_000_000, 100_000_000)}`;
  await page.goto('/');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('Code digit').first()).toBeVisible();
  const [sms] = await listItems(control, '/dev/sms', { phone });

  await enterCode(page, sms.code);

  await expect(getText(page, 'Search a company to begin')).toBeVisible();
});

test('a wrong code shows an error at the field', async ({
  page,
  control,
  email,
}) => {
  await requestCodeByEmail(page, email);
  const [mail] = await listItems(control, '/dev/mail', { recipient: email });

  await enterCode(page, mail.code === '000000' ? '111111' : '000000');

  await expect(
    getText(page, 'This code is wrong or has expired.'),
  ).toBeVisible();
});

test('sign-in asks for a connection while offline', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'Phone' })).toBeVisible();

  await context.setOffline(true);

  await expect(getText(page, 'Connect to sign in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('a revoked token returns to sign-in', async ({ app, api }) => {
  await api.post('/auth/sign-out');

  await app.reload();

  await expect(app.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('check 1: a new account has empty Home, Reports and Monitoring tabs', async ({
  app,
}) => {
  await expect(getText(app, 'Search a company to begin')).toBeVisible();
  await openTab(app, 'Reports');
  await expect(getText(app, 'No reports yet')).toBeVisible();
  await openTab(app, 'Monitoring');
  await expect(getText(app, 'No companies watched')).toBeVisible();
});
