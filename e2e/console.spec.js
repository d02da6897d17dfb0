import { getText, openTab, pressButton } from './support/actions';
import { API_URL } from './support/addresses';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** The console in English, signed in with the dev entry's staff login. */
  staff: async ({ browser }, provide) => {
    const context = await browser.newContext({
      viewport: { width: 1440, height: 900 },
      isMobile: false,
    });
    await context.addCookies([{ name: 'language', value: 'en', url: API_URL }]);
    const page = await context.newPage();
    await page.goto(`${API_URL}/admin`);
    await page.getByLabel('Username').fill('staff');
    await page.getByPlaceholder('Password').fill('diligo-development');
    await pressButton(page, 'Sign in');
    await provide(page);
    await context.close();
  },
});

const openSection = (staff, name) =>
  staff.locator('aside').getByRole('link', { name }).click();

/** The action is visible before the page's last script binds its dialog. */
async function pressRowAction(staff, name) {
  const action = staff.locator('.card-actions').getByText(name);
  await action.waitFor();
  await staff.waitForLoadState();
  await action.click();
}

const getRow = (staff, text) =>
  staff.getByRole('row').filter({ hasText: text });

test('an article that staff publish is read in the app', async ({
  staff,
  app,
}) => {
  const title = 'What an equity freeze means';
  await openSection(staff, 'Articles');
  await staff.getByRole('link', { name: 'New Article' }).click();
  await staff.getByLabel('Track').selectOption('News');
  await staff.getByLabel('Title (English)').fill(title);
  await staff.getByLabel('Body (English)').fill('## Who orders it\n\nA court.');
  await pressButton(staff, 'Save');
  await expect(getRow(staff, title)).toContainText('Draft');

  await getRow(staff, title).getByText(title).click();
  await pressRowAction(staff, 'Publish now');
  await pressButton(staff.getByRole('dialog'), 'Publish now');
  await expect(staff.getByText('The article is published.')).toBeVisible();

  await openTab(app, 'Learning');
  await openTab(app, 'News');
  await app.getByRole('button').filter({ hasText: title }).click();
  await expect(
    app.getByRole('heading', { name: 'Who orders it' }),
  ).toBeVisible();
});

test('a referral that staff close shows its reward in the app', async ({
  staff,
  api,
  app,
}) => {
  const projectName = 'Cold storage expansion';
  await api.post('/referrals', {
    data: {
      projectName,
      companyName: 'A company outside the registry',
      industry: 'Logistics',
      amountCny: '5000000',
      stage: 'growth',
      description: 'A second warehouse beside the port.',
      contactPhone: '13800000000',
    },
  });
  await openSection(staff, 'Referrals');
  await getRow(staff, projectName).getByText(projectName).click();

  for (const [status, reward] of [
    ['Under review', ''],
    ['Matched', ''],
    ['Successful', '8000'],
  ]) {
    await pressRowAction(staff, 'Edit');
    await staff.getByLabel('Status').selectOption({ label: status });
    await staff.getByLabel('Assignee').selectOption('staff');
    await staff.getByLabel('Reward (CNY)').fill(reward);
    await pressButton(staff, 'Save');
    await expect(getRow(staff, 'History')).toContainText(status);
  }

  await pressButton(app, 'Refer a project');
  await pressButton(app, 'My referrals');
  await pressButton(app, new RegExp(`^${projectName}`));
  await expect(
    getText(app, 'A second warehouse beside the port.'),
  ).toBeVisible();
  await expect(app.getByTestId('referral-reward').last()).toContainText(
    '8,000',
  );
});
