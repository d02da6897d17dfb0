import { getText, openCompany, openTab, pressButton } from './support/actions';
import {
  CLEAN_COMPANY,
  TROUBLED_COMPANY,
  UNCHECKED_COMPANY,
} from './support/companies';
import { expect, test } from './support/fixtures';
import { waitUntilStored } from './support/storage';

test('check 2: a credit code opens a profile with risk badges and tabs', async ({
  app,
}) => {
  await openCompany(app, TROUBLED_COMPANY);

  await expect(app.getByTestId('badge-dishonest_debtors')).toHaveText(
    /^3\s*Dishonest/,
  );
  await expect(app.getByTestId('badge-abnormal_operations')).toHaveText(
    /^2\s*Abnormal/,
  );
  await expect(app.getByRole('tab')).toHaveText([
    'Basic',
    'Risk',
    'Ownership',
    'Operations',
    'Intellectual Property',
    'History',
  ]);
});

test('check 3: a dimension without records shows 0 and "No records found"', async ({
  app,
}) => {
  await openCompany(app, CLEAN_COMPANY);

  await openTab(app, 'Risk');

  const penalties = app.getByTestId('dimension-administrative_penalties');
  await expect(penalties.getByText('0', { exact: true })).toBeVisible();
  await expect(penalties).toContainText('No records found');
  await expect(penalties).not.toContainText('Not checked');
});

test('a company that no risk source covers reads "Incomplete data"', async ({
  app,
}) => {
  await openCompany(app, UNCHECKED_COMPANY);

  await expect(getText(app, 'Incomplete data').first()).toBeVisible();
});

test('check 11: a viewed profile opens offline, with Generate disabled', async ({
  app,
  context,
}) => {
  await openCompany(app, TROUBLED_COMPANY);
  await waitUntilStored(app, [
    'getCompany',
    'listDimensions',
    'recent-companies',
  ]);
  await app.reload();
  await expect(getText(app, 'Recently viewed')).toBeVisible();
  await context.setOffline(true);

  await pressButton(app, new RegExp(TROUBLED_COMPANY.name));

  await expect(getText(app, /^Offline – data as of /)).toBeVisible();
  await expect(app.getByTestId('badge-dishonest_debtors')).toHaveText(/^3/);
  await expect(
    app.getByRole('button', { name: 'Generate Report' }),
  ).toBeDisabled();
});
