import { getText, listItems, pressButton } from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';
import { readLocalStorage } from './support/storage';

const PROJECT_NAME = 'Coating line';

const getInput = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

async function fillForm(page, contactPhone) {
  await pressButton(page, 'Refer a project');
  await getInput(page, 'Project name').fill(PROJECT_NAME);
  await getInput(page, 'Company').fill('A company outside the registry');
  await getInput(page, 'Industry').fill('New materials');
  await getInput(page, 'Funding need (CNY)').fill('500万');
  await page.getByRole('radio', { name: 'Growth' }).click();
  await getInput(page, 'Description').fill(
    'Two coating lines, financed over three years against the plant.',
  );
  await getInput(page, 'Contact phone').fill(contactPhone);
}

test('check 10: a 10-digit phone gets a field error, and the corrected referral is submitted', async ({
  app,
  api,
}) => {
  await fillForm(app, '1380000000');
  await pressButton(app, 'Submit referral');
  await expect(getText(app, 'Enter an 11-digit phone number')).toBeInViewport();
  expect(await listItems(api, '/referrals')).toEqual([]);

  await getInput(app, 'Contact phone').fill('13800000000');
  await pressButton(app, 'Submit referral');
  await expect(
    app.getByRole('button', { name: new RegExp(`^${PROJECT_NAME}`) }),
  ).toContainText('Submitted');
  expect(await listItems(api, '/referrals')).toMatchObject([
    { status: 'submitted', amountCny: '5000000.00' },
  ]);
});

test('a draft survives a restart until it is cleared', async ({ app }) => {
  await fillForm(app, '137');
  await expect.poll(() => readLocalStorage(app)).toMatch(/contactPhone\W+137/);
  await app.reload();
  await pressButton(app, 'Refer a project');
  await expect(getInput(app, 'Contact phone')).toHaveValue('137');

  await pressButton(app, 'Clear');
  await pressButton(app.getByRole('alertdialog'), 'Clear');
  await expect(app.getByRole('alertdialog')).toBeHidden();
  await pressButton(app, 'Back');
  await pressButton(app, 'Refer a project');
  await expect(getInput(app, 'Project name')).toHaveValue('');
  await expect(getText(app, 'Your draft has been restored.')).toHaveCount(0);
});

test('a submitted referral is edited to a company from search', async ({
  app,
}) => {
  await fillForm(app, '13800000000');
  await pressButton(app, 'Submit referral');
  await pressButton(app, new RegExp(`^${PROJECT_NAME}`));
  await pressButton(app, 'Edit referral');
  await pressButton(app, 'Search companies');
  await app
    .getByPlaceholder('Company, credit code or person')
    .fill(CLEAN_COMPANY.creditCode);
  await pressButton(app, new RegExp(CLEAN_COMPANY.name));
  await expect(getInput(app, 'Company')).toHaveValue(CLEAN_COMPANY.name);
  await pressButton(app, 'Save changes');

  await expect(getText(app, CLEAN_COMPANY.creditCode)).toBeVisible();
  await pressButton(app, 'Back');
  await expect(getText(app, CLEAN_COMPANY.name)).toBeVisible();
});
