import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen, TEST_USER } from '../../../testing';
import { createAnalysis } from '../../../testing/analysisFixtures';
import { ReportBuilderScreen } from '../screens/ReportBuilderScreen';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import {
  createLabel,
  createReadyReport,
  createUnfinishedReport,
  CREDIT_CODE,
} from './fixtures';

const FINANCIAL_FIELDS = {
  kind: 'financial',
  period: '2025FY',
  groups: [],
  riskScore: null,
  riskLevel: null,
  snapshot: null,
};
const READY_REPORT = {
  ...createReadyReport(),
  ...FINANCIAL_FIELDS,
  financialSnapshot: {
    generatedAt: '2026-01-05T02:00:00Z',
    summary: createLabel('The statement balances.'),
    analysis: createAnalysis(),
  },
};

function renderBuilder(routes) {
  const queuedReport = { ...createUnfinishedReport(), ...FINANCIAL_FIELDS };
  return renderScreen(ReportBuilderScreen, {
    params: { statementId: 's1' },
    routes: {
      'GET /statements/s1/analysis': createAnalysis(),
      'GET /reports/quota': {
        limit: 20,
        remaining: 1,
        resetsAt: '2026-01-05T16:00:00Z',
      },
      'POST /reports': queuedReport,
      'GET /reports/r1': queuedReport,
      ...routes,
    },
  });
}

const pressGenerate = async () =>
  fireEventAsync.press(await screen.findByRole('button', { name: 'Generate' }));

test('requests a financial report for the statement', async () => {
  const { server } = await renderBuilder();
  await pressGenerate();
  await screen.findByText('Build the report');

  expect(server.getRequests('POST /reports')[0].body).toEqual({
    companyCode: CREDIT_CODE,
    kind: 'financial',
    statementId: 's1',
    emailTo: TEST_USER.reportEmail,
    language: 'en',
  });
});

test('shows the daily limit for a financial report', async () => {
  await renderBuilder({
    'POST /reports': createErrorResponse(429, 'daily_limit_reached'),
  });
  await pressGenerate();

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
});

test('lists a financial report without a risk score', async () => {
  await renderScreen(ReportsScreen, {
    routes: { 'GET /reports': { items: [READY_REPORT], nextCursor: null } },
  });

  expect(await screen.findByText('Financial report')).toBeOnTheScreen();
  expect(screen.queryByText('Score')).toBeNull();
});

test('shows the summary and ratios of the snapshot', async () => {
  await renderScreen(ReportDetailScreen, {
    params: { reportId: 'r1' },
    routes: { 'GET /reports/r1': READY_REPORT },
  });

  expect(await screen.findByText('The statement balances.')).toBeOnTheScreen();
  expect(screen.getByText('2.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open file' })).toBeEnabled();
});
