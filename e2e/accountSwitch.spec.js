import { randomUUID } from 'node:crypto';

import {
  getText,
  listItems,
  openCompany,
  openTab,
  pressButton,
} from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';
import { watchCompanies } from './support/portfolio';
import { readLocalStorage, waitUntilStored } from './support/storage';

const SESSION_ENDINGS = {
  'sign-out': async ({ app }) => {
    await pressButton(app, 'Sign out');
    await pressButton(app.getByRole('alertdialog'), 'Sign out');
  },
  'account deletion': async ({ app }) => {
    await pressButton(app, 'Delete account');
    await pressButton(app, 'Delete my account');
    await pressButton(app, 'Delete');
  },
  'an expired token': ({ api }) => api.post('/auth/sign-out'),
};

/** Fills the memory and the storage with the account's data, and ends on Profile. */
async function browseAsFirstUser({ app, api }) {
  await watchCompanies(api, [CLEAN_COMPANY]);
  await app.reload();
  await openCompany(app, CLEAN_COMPANY);
  await waitUntilStored(app, ['getCompany', 'recent-companies', 'listWatches']);
  await pressButton(app, 'Back');
  await openTab(app, 'Profile');
}

async function signIn(page, control, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send code');
  const codeInput = page.getByLabel('Code digit').first();
  await expect(codeInput).toBeVisible();
  const [mail] = await listItems(control, '/dev/mail', { recipient: email });
  await codeInput.fill(mail.code);
}

for (const [name, endSession] of Object.entries(SESSION_ENDINGS)) {
  test(`after ${name}, a second account finds nothing of the first`, async ({
    app,
    api,
    account,
    control,
  }) => {
    await browseAsFirstUser({ app, api });

    await endSession({ app, api });
    await signIn(app, control, `${randomUUID()}@example.com`);

    await expect(getText(app, 'Search a company to begin')).toBeVisible();
    await openTab(app, 'Monitoring');
    await expect(getText(app, 'No companies watched')).toBeVisible();
    const storage = await readLocalStorage(app);
    expect(storage).not.toContain(CLEAN_COMPANY.creditCode);
    expect(storage).not.toContain(account.user.id);
  });
}
