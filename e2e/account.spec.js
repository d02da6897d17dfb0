import { getText, openCompany, openTab, pressButton } from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';
import { waitForResponseTo } from './support/responses';
import { readLocalStorage } from './support/storage';

test('deleting the account signs out and clears the phone', async ({
  app,
  api,
  email,
}) => {
  await openCompany(app, CLEAN_COMPANY);
  await expect.poll(() => readLocalStorage(app)).toContain(CLEAN_COMPANY.name);
  await app.reload();
  await openTab(app, 'Profile');
  await pressButton(app, 'Delete account');
  await pressButton(app, 'Delete my account');
  await expect(app.getByRole('alertdialog')).toContainText(email);

  await pressButton(app, 'Delete');

  await expect(app.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(getText(app, 'Your account has been deleted')).toBeVisible();
  await expect
    .poll(() => readLocalStorage(app))
    .not.toContain(CLEAN_COMPANY.name);
  await expect.poll(() => readLocalStorage(app)).not.toContain(email);
  const response = await api.get('/me', { failOnStatusCode: false });
  expect(response.status()).toBe(401);
});

test('a notification group stays off after a restart', async ({ app }) => {
  const groupSwitch = app.getByRole('switch', {
    name: 'Notifications for Operations',
  });
  await openTab(app, 'Profile');
  await pressButton(app, 'Notifications');
  await waitForResponseTo(app, 'PATCH', /\/notification-settings$/, () =>
    groupSwitch.click(),
  );

  await app.reload();
  await openTab(app, 'Profile');
  await pressButton(app, 'Notifications');

  await expect(groupSwitch).not.toBeChecked();
});
