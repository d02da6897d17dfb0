import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { ReportSectionScreen } from '../screens/ReportSectionScreen';
import { createReadyReport } from './fixtures';

const renderSection = params =>
  renderScreen(ReportSectionScreen, {
    params: { reportId: 'r1', group: 'risk', ...params },
    routes: { 'GET /reports/r1': createReadyReport() },
  });

test("lists the snapshot's records", async () => {
  await renderSection();
  expect(await screen.findByText('买卖合同纠纷')).toBeOnTheScreen();
});

test('states the total when the report lists fewer records', async () => {
  await renderSection();
  expect(await screen.findByText(/lists 1 of 14 records/)).toBeOnTheScreen();
});

test('marks a dimension without coverage as not checked', async () => {
  await renderSection();
  expect(
    await screen.findByRole('button', { name: /Equity freezes.*Not checked/ }),
  ).toBeOnTheScreen();
});

test('expands the requested dimension', async () => {
  await renderSection({ dimension: 'equity_freezes' });
  expect(
    await screen.findByRole('button', { name: /Equity freezes/ }),
  ).toBeExpanded();
});
