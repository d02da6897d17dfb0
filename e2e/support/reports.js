import { expect } from '@playwright/test';

import { listItems } from './actions';

export const DAILY_REPORT_LIMIT = 20;

const REPORT_TIMEOUT_MS = 60_000;

/** Waits until each of the account's reports has been e-mailed, or its e-mail has failed. */
async function waitForReports(api) {
  await expect
    .poll(
      async () => {
        const reports = await listItems(api, '/reports');
        return reports.filter(({ mailState }) => mailState === 'pending');
      },
      { timeout: REPORT_TIMEOUT_MS },
    )
    .toEqual([]);
}

/** Resolves to the report on `company` once it is complete. `fields` extend the request. */
export async function createReport(api, company, fields) {
  const response = await api.post('/reports', {
    data: { companyCode: company.creditCode, ...fields },
  });
  await waitForReports(api);
  return response.json();
}

/** Advances the server's clock past the quota's daily reset if that is within `durationMs`. */
export async function skipImminentQuotaReset(api, control, durationMs) {
  const advanceClock = seconds =>
    control.post('/dev/clock/advance', { data: { seconds } });
  const { time } = await (await advanceClock(0)).json();
  const { resetsAt } = await (await api.get('/reports/quota')).json();
  const remainingMs = Date.parse(resetsAt) - Date.parse(time);
  if (remainingMs < durationMs) {
    await advanceClock(Math.ceil(remainingMs / 1000));
  }
}

export async function exhaustReportQuota(api, company) {
  for (let index = 0; index < DAILY_REPORT_LIMIT; index += 1) {
    await api.post('/reports', {
      data: { companyCode: company.creditCode, groups: ['history'] },
    });
  }
  await waitForReports(api);
}

export function setMailFailure(control, recipient, isFailing) {
  return control.put('/dev/mail/failure', { data: { isFailing, recipient } });
}
