import { getText, openCompany, pressButton } from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';

// A row of the sliding sheet that moves during a press receives no click.
test.use({ reducedMotion: 'reduce' });

const getAnalyseButton = page =>
  page.getByRole('button', { name: 'Analyse', exact: true });
const getAmountInput = (page, code) =>
  page.getByTestId(`line-item-${code}`).getByRole('textbox').first();

test('check 8: a low-confidence item is highlighted and disables Analyse until it is confirmed', async ({
  app,
}) => {
  await openCompany(app, CLEAN_COMPANY);
  await pressButton(app, /^Analyse financials, /);
  const fileChooser = app.waitForEvent('filechooser');
  await pressButton(app, /^Choose a file/);
  // The fixture reports receivables under a combined label, which is a fallback.
  await (await fileChooser).setFiles('e2e/fixtures/balanceSheet.csv');
  await pressButton(app, 'Upload and read');

  const row = app.getByTestId('line-item-accounts_receivable');
  await expect(row).toContainText('Check this');
  await expect(row).toContainText('应收票据及应收账款');
  await expect(getText(app, 'Check this')).toHaveCount(1);
  await expect(getAnalyseButton(app)).toBeDisabled();

  await row.getByRole('button', { name: /^Confirm/ }).click();
  await getAnalyseButton(app).click();
  await expect(app.getByTestId('ratio-current_ratio')).toContainText('2.00');
});

test('check 9: the current ratio is 2.00, and n/a with zero liabilities', async ({
  app,
}) => {
  await pressButton(app, 'Analyse financials');
  await pressButton(app, 'New analysis');
  await app
    .getByPlaceholder('Company, credit code or person')
    .fill(CLEAN_COMPANY.creditCode);
  await pressButton(app, new RegExp(CLEAN_COMPANY.name));
  await pressButton(app, /^Type the figures/);

  await getAmountInput(app, 'current_assets').fill('200');
  await getAmountInput(app, 'current_liabilities').fill('100');
  await getAnalyseButton(app).click();
  await expect(app.getByTestId('ratio-current_ratio')).toContainText('2.00');

  await pressButton(app, 'Edit items');
  await getAmountInput(app, 'current_liabilities').fill('0');
  await getAnalyseButton(app).click();
  await expect(app.getByTestId('ratio-current_ratio')).toContainText('n/a');
});

test('an added item takes the focus and accepts an amount in 万', async ({
  app,
}) => {
  await openCompany(app, CLEAN_COMPANY);
  await pressButton(app, /^Analyse financials, /);
  await pressButton(app, /^Type the figures/);
  await pressButton(app, 'Add an item');
  await pressButton(app, /^Inventory/);

  const input = getAmountInput(app, 'inventory');
  await expect(input).toBeFocused();
  await input.fill('８６万');
  await input.blur();
  await expect(input).toHaveValue('860,000');
});
