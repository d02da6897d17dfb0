import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { ReportsScreen } from '../screens/ReportsScreen';
import { COMPANY, createReport, createUnfinishedReport } from './fixtures';

const createPage = (items, nextCursor = null) => ({ items, nextCursor });
const renderList = (response, options) =>
  renderScreen(ReportsScreen, {
    routes: { 'GET /reports': response },
    ...options,
  });
const findRow = () =>
  screen.findByRole('button', { name: new RegExp(COMPANY.name) });

async function requestDeletion() {
  await fireEventAsync(await findRow(), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

test('shows the empty message to a new account', async () => {
  await renderList(createPage([]));
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('shows an error, not the empty message, when the request fails', async () => {
  await renderList(createErrorResponse(500, 'internal_error'));

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText('No reports yet')).toBeNull();
});

test('opens a report', async () => {
  const { onNavigate } = await renderList(createPage([createReport()]));
  await fireEventAsync.press(await findRow());

  expect(onNavigate).toHaveBeenCalledWith('ReportDetail', { reportId: 'r1' });
});

test('loads the next page at the end of the list', async () => {
  const secondPage = createPage([
    createReport({ id: 'r2', companyName: '宁波示例有限公司' }),
  ]);
  await renderList(({ params }) =>
    params.cursor === 'next'
      ? secondPage
      : createPage([createReport()], 'next'),
  );
  await findRow();
  await fireEventAsync(screen.getByTestId('report-list'), 'endReached');

  expect(await screen.findByText('宁波示例有限公司')).toBeOnTheScreen();
});

test('refreshes while a report is in progress', async () => {
  const { server } = await renderList(createPage([createUnfinishedReport()]));
  await screen.findByText('Queued');
  server.routes['GET /reports'] = createPage([createReport()]);

  expect(await screen.findByText('E-mailed')).toBeOnTheScreen();
});

test('shows the stored list offline', async () => {
  await renderList(createPage([createReport()]));
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain(
      'listReportPages',
    ),
  );
  await screen.unmountAsync();
  await renderList(undefined, { isOnline: false });

  expect(await findRow()).toBeOnTheScreen();
  expect(screen.getByText(/Offline – data as of/)).toBeOnTheScreen();
});

test('deletes a report after confirmation', async () => {
  const { server } = await renderList(createPage([createReport()]));
  server.routes['DELETE /reports/r1'] = () => {
    server.routes['GET /reports'] = createPage([]);
  };
  await requestDeletion();
  await pressButton('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('a swipe reveals the action that asks to delete', async () => {
  await renderList(createPage([createReport()]));
  await fireEventAsync(await findRow(), 'swipeableOpenStartDrag');
  await pressButton(/^Delete/);

  expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
});

test('sends no request when the deletion is cancelled', async () => {
  const { server } = await renderList(createPage([createReport()]));
  await requestDeletion();
  await pressButton('Cancel');

  expect(server.getRequests('DELETE /reports/r1')).toHaveLength(0);
});

test('keeps the report and its file when the deletion fails', async () => {
  const { server, services } = await renderList(createPage([createReport()]));
  server.routes['DELETE /reports/r1'] = createErrorResponse(
    500,
    'internal_error',
  );
  await requestDeletion();
  await pressButton('Delete');
  await screen.findByText("Couldn't delete the report");

  expect(await findRow()).toBeOnTheScreen();
  expect(services.files.remove).not.toHaveBeenCalled();
});
