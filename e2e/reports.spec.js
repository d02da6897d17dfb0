import {
  getText,
  listItems,
  openCompany,
  openTab,
  pressButton,
} from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';

const DAILY_REPORT_LIMIT = 20;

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

test('check 5: the 21st report of a day is refused', async ({ app, api }) => {
  await openCompany(app, CLEAN_COMPANY);
  await pressButton(app, 'Generate Report');
  await expect(getText(app, '20 of 20 reports left today')).toBeVisible();
  for (let index = 0; index < DAILY_REPORT_LIMIT; index += 1) {
    await api.post('/reports', {
      data: { companyCode: CLEAN_COMPANY.creditCode },
    });
  }

  await pressButton(app, 'Generate');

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
  await control.put('/dev/mail/failure', {
    data: { isFailing: true, recipient: email },
  });
  await generateReport(app, CLEAN_COMPANY);
  await expect(getText(app, 'Not sent – Resend')).toBeVisible();
  await control.put('/dev/mail/failure', {
    data: { isFailing: false, recipient: email },
  });

  await getText(app, 'Not sent – Resend').click();

  await expect(getText(app, 'E-mailed')).toBeVisible();
});

test('"Open file" delivers the PDF', async ({ app }) => {
  await generateReport(app, CLEAN_COMPANY);
  const download = app.waitForEvent('download');

  await pressButton(app, 'Open file');

  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});
