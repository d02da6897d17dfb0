import {
  getText,
  listItems,
  openCompany,
  openTab,
  pressButton,
} from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';
import { createCase, watchCompanies } from './support/portfolio';
import { registerCompany, replaceRows } from './support/registry';

const WATCH_LIMIT = 100;

test('check 6: a changed litigation record gives one alert, one push and an unread count of 1', async ({
  account,
  api,
  app,
  control,
}) => {
  const company = await registerCompany(control, 0);
  // The changed case is older than the three that the profile previews.
  const newerCases = [2025, 2024, 2023].map(year => createCase(year));
  const publishCase = amount =>
    replaceRows(control, company, 'litigation', [
      ...newerCases,
      createCase(2022, amount),
    ]);
  const listPushes = () =>
    listItems(control, '/dev/pushes', { userId: account.user.id });
  const monitoringTab = app.getByRole('tab', { name: 'Monitoring' });

  await publishCase('100000');
  await openCompany(app, company);
  await pressButton(app, 'Monitor');
  await expect(getText(app, 'Unmonitor')).toBeVisible();
  await pressButton(app, 'Back');
  await expect(getText(app, 'Monitored')).toBeVisible();
  await openTab(app, 'Monitoring');
  await expect(getText(app, 'No alerts yet')).toBeVisible();

  await publishCase('250000');

  const alertRow = app.getByTestId('alert');
  await expect(alertRow).toHaveCount(1);
  await expect(alertRow).toContainText(/100,000.* → .*250,000/);
  await expect(monitoringTab).toHaveAccessibleName('Monitoring, 1 unread');
  await expect(
    app.getByRole('button', { name: `${company.name}, 1 unread` }),
  ).toBeVisible();
  await expect.poll(listPushes).toHaveLength(1);

  await alertRow.click();
  const targetRecord = app.getByTestId('target-record');
  await expect(targetRecord).toContainText('2022');
  await expect(targetRecord).toBeInViewport();
  await pressButton(app, 'Back');
  await expect(monitoringTab).toHaveAccessibleName('Monitoring');
  expect(await listItems(api, '/alerts')).toMatchObject([{ read: true }]);
  expect(await listPushes()).toHaveLength(1);
});

test('check 7: the 101st watch is refused', async ({ api, app, control }) => {
  test.slow();
  const companies = [];
  for (let index = 1; index <= WATCH_LIMIT; index += 1) {
    companies.push(await registerCompany(control, index));
  }
  await watchCompanies(api, companies);
  expect(await listItems(api, '/watches')).toHaveLength(WATCH_LIMIT);

  await openCompany(app, CLEAN_COMPANY);
  await pressButton(app, 'Monitor');

  await expect(getText(app, 'Watch list full (100)')).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Monitor', exact: true }),
  ).toBeEnabled();
  expect(await listItems(api, '/watches')).toHaveLength(WATCH_LIMIT);
});
