import {
  getText,
  listItems,
  openCompany,
  openTab,
  pressButton,
} from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';
import {
  DAILY_REPORT_LIMIT,
  exhaustReportQuota,
  setMailFailure,
  skipImminentQuotaReset,
} from './support/reports';

async function generateReport(page, company) {
  await openCompany(page, company);
  await pressButton(page, 'Generate Report');
  await pressButton(page, 'Generate');
}

test('check 4: a report is generated, e-mailed and listed', async ({
  app,
  control,
  email,
}) => {
  await generateReport(app, CLEAN_COMPANY);

  await expect(getText(app, 'E-mailed')).toBeVisible();
  const [mail] = await listItems(control, '/dev/mail', { recipient: email });
  expect(mail.attachments).toMatchObject([{ mediaType: 'application/pdf' }]);
  await app.reload();
  await openTab(app, 'Reports');
  await expect(
    app.getByRole('button', {
      name: `${CLEAN_COMPANY.name}, Low risk, E-mailed`,
    }),
  ).toBeVisible();
});

test('check 5: the 21st report of a day is refused', async ({
  app,
  api,
  control,
}) => {
  test.slow();
  await skipImminentQuotaReset(api, control, test.info().timeout);
  await exhaustReportQuota(api, CLEAN_COMPANY);
  // With the quota known, the app would disable Generate before the server could refuse.
  await app.route('**/reports/quota', route => route.abort());

  await generateReport(app, CLEAN_COMPANY);

  await expect(getText(app, 'Daily limit reached').first()).toBeVisible();
  const reports = await (await api.get('/reports')).json();
  expect(reports.items).toHaveLength(DAILY_REPORT_LIMIT);
  expect(reports.nextCursor).toBeNull();
});

test('a report whose e-mail failed can be resent', async ({
  app,
  control,
  email,
}) => {
  await setMailFailure(control, email, true);
  await generateReport(app, CLEAN_COMPANY);
  await expect(getText(app, 'Not sent – Resend')).toBeVisible();
  await setMailFailure(control, email, false);

  await pressButton(app, /^Not sent – Resend/);

  await expect(getText(app, 'E-mailed')).toBeVisible();
});

test('"Open file" delivers the PDF', async ({ app }) => {
  await generateReport(app, CLEAN_COMPANY);
  const download = app.waitForEvent('download');

  await pressButton(app, 'Open file');

  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});
