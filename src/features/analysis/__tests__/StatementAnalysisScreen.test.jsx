import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { api } from '../../../api';
import { createErrorResponse, renderScreen } from '../../../testing';
import {
  createAnalysis,
  createBenchmark,
  createItems,
  createRatio,
  createTrendPoint,
} from '../../../testing/analysisFixtures';
import { StatementAnalysisScreen } from '../screens/StatementAnalysisScreen';

const ROUTE = 'GET /statements/s1/analysis';

const renderResponse = response =>
  renderScreen(StatementAnalysisScreen, {
    params: { statementId: 's1' },
    routes: { [ROUTE]: response },
  });

async function renderAnalysis(overrides) {
  const result = await renderResponse(createAnalysis(overrides));
  await screen.findByText('Balance check');
  return result;
}

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

test('shows a ratio with its calculation, position and benchmark', async () => {
  await renderAnalysis();

  for (const text of ['2.00', '¥200 ÷ ¥100', 'Top quartile', /52 companies/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(/1.15, median 1.52.*1.88/)).toBeOnTheScreen();
});

test('computes n/a from zero current liabilities', async () => {
  await renderAnalysis({ items: createItems({ current_liabilities: '0' }) });

  expect(screen.getByText('n/a')).toBeOnTheScreen();
  expect(screen.queryByText('2.00')).toBeNull();
});

test('expands a ratio to its definition', async () => {
  await renderAnalysis();
  await fireEventAsync.press(screen.getByText('Current ratio'));

  expect(
    screen.getByText('Current assets ÷ current liabilities'),
  ).toBeOnTheScreen();
});

test('hides the band without a benchmark', async () => {
  await renderAnalysis({
    ratios: [createRatio({ benchmark: null, position: null })],
  });

  expect(screen.getByText('No industry benchmark')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/25th percentile/)).toBeNull();
});

test('names each benchmark when they differ', async () => {
  const benchmark = createBenchmark({ caption: { en: 'Section C, 2022' } });
  await renderAnalysis({
    ratios: [createRatio(), createRatio({ key: 'debt_ratio', benchmark })],
  });

  expect(screen.getByTestId('ratio-current_ratio')).toHaveTextContent(
    /division 34/,
  );
  expect(screen.getByTestId('ratio-debt_ratio')).toHaveTextContent(
    /Section C, 2022/,
  );
});

test('marks an unreliable ratio and shows its remark', async () => {
  const remarks = [{ en: 'An amount is implausible.' }];
  await renderAnalysis({
    ratios: [createRatio({ isUnreliable: true, position: null, remarks })],
  });

  expect(screen.getByText('Unreliable')).toBeOnTheScreen();
  expect(screen.getByText('An amount is implausible.')).toBeOnTheScreen();
});

test('warns of an unbalanced statement and still shows its ratios', async () => {
  await renderAnalysis({ items: createItems({ total_equity: '450' }) });

  expect(
    screen.getByText(/fall short of liabilities plus equity by ¥50/),
  ).toBeOnTheScreen();
  expect(screen.getByText('2.00')).toBeOnTheScreen();
});

test('reports the balance as not checked when a total is missing', async () => {
  await renderAnalysis({ items: createItems({ total_equity: null }) });

  expect(screen.getByText('Not checked')).toBeOnTheScreen();
});

test('lists a warning sign with its advice', async () => {
  const sign = {
    key: 'negative_equity',
    severity: 'high',
    title: { en: 'Negative equity' },
    text: { en: 'Equity is below zero.' },
    advice: { en: 'Ask about guarantees.' },
  };
  await renderAnalysis({ warningSigns: [sign] });

  expect(screen.getByText('Ask about guarantees.')).toBeOnTheScreen();
  expect(screen.queryByText('No warning signs found')).toBeNull();
});

test('collapses the warning signs after the third', async () => {
  const warningSigns = ['A', 'B', 'C', 'D', 'E'].map(key => ({
    key,
    severity: 'high',
    title: { en: `Sign ${key}` },
    text: { en: 'Text' },
    advice: { en: 'Advice' },
  }));
  await renderAnalysis({ warningSigns });
  expect(screen.queryByText('Sign D')).toBeNull();

  await pressButton('Show all 5');

  expect(screen.getByText('Sign D')).toBeOnTheScreen();
});

test('does not show unchecked warning signs as a clean result', async () => {
  await renderAnalysis({ uncheckedNote: { en: 'Cash flow is missing.' } });

  expect(screen.getByText('Cash flow is missing.')).toBeOnTheScreen();
  expect(screen.queryByText('No warning signs found')).toBeNull();
});

test('switches the trend to the selected metric', async () => {
  const points = [
    createTrendPoint('2024FY', { revenue: '70', netProfit: '-8' }),
    createTrendPoint('2025FY', { revenue: '90' }),
  ];
  await renderAnalysis({ trend: { points, note: null } });
  await pressButton('Net profit');

  expect(screen.getByText('-¥8')).toBeOnTheScreen();
  expect(screen.getByText('n/a')).toBeOnTheScreen();
});

test.each([
  ['Edit items', 'StatementReview'],
  ['Generate Report', 'ReportBuilder'],
])('%s opens %s', async (label, routeName) => {
  const { onNavigate } = await renderAnalysis();
  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, { statementId: 's1' });
});

test('keeps the result offline and disables the report', async () => {
  const { setOnline } = await renderAnalysis();
  await setOnline(false);

  expect(screen.getByText(/Offline – data as of/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Generate Report' }),
  ).toBeDisabled();
});

test('discards the result when the statement has changed', async () => {
  const { server, store } = await renderAnalysis();
  server.routes[ROUTE] = createErrorResponse(409, 'statement_not_analysed');
  await act(async () =>
    store.dispatch(api.util.invalidateTags(['statements'])),
  );

  expect(await screen.findByText('Not analysed yet')).toBeOnTheScreen();
  expect(screen.queryByText('2.00')).toBeNull();
});

test('retries a failed request', async () => {
  const { server } = await renderResponse(
    createErrorResponse(500, 'internal_error'),
  );
  const retryButton = await screen.findByRole('button', {
    name: /again|Retry/,
  });
  server.routes[ROUTE] = createAnalysis();
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('2.00')).toBeOnTheScreen();
});
