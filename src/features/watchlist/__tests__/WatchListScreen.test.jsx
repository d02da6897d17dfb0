import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { WatchListScreen } from '../screens/WatchListScreen';
import { sortWatches } from '../sorting';
import { createWatch } from './fixtures';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);

const WATCHES = [
  createWatch('安', 'low', { unread: 2 }),
  createWatch('中', 'incomplete', {
    unread: 1,
    missingDimensions: ['litigation'],
    staleDimensions: ['enforcements'],
  }),
  createWatch('北', 'high'),
];
const DELETE_ROUTE = `DELETE /watches/${encodeURIComponent('北')}`;
const EXPORT_ROUTE = 'GET /watches/export?days=90&language=en';

const renderList = routes =>
  renderScreen(WatchListScreen, {
    routes: { 'GET /watches': { items: WATCHES, limit: 100 }, ...routes },
  });
const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

test.each([
  ['risk', '北中安'],
  ['unread', '安中北'],
  ['name', '安北中'],
])('sorts by %s', (sortKey, expected) => {
  const codes = sortWatches(WATCHES, sortKey).map(watch => watch.companyCode);
  expect(codes.join('')).toBe(expected);
});

test('names missing and stale coverage', async () => {
  await renderList();
  expect(await screen.findByText('Not checked: Litigation')).toBeVisible();
  expect(screen.getByText('Out of date: Enforcement')).toBeVisible();
});

test('unmonitors through the accessibility action after a confirmation', async () => {
  const { server } = await renderList({ [DELETE_ROUTE]: null });
  await fireEventAsync(
    await screen.findByRole('button', { name: /杭州北/ }),
    'accessibilityAction',
  );
  server.routes['GET /watches'] = { items: WATCHES.slice(0, 2), limit: 100 };
  await pressControl('button', 'Unmonitor');
  expect(await screen.findByText('2 of 100 watched')).toBeVisible();
  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

test('downloads a fresh file of the chosen period for each export', async () => {
  const { server, services } = await renderList({
    [EXPORT_ROUTE]: new ArrayBuffer(1),
  });
  await pressControl('button', 'Export');
  await pressControl('radio', '90 days');
  await pressControl('button', 'Open file');
  await waitFor(() => expect(services.files.open).toHaveBeenCalled());
  await pressControl('button', 'Share file');
  await waitFor(() => expect(services.files.share).toHaveBeenCalled());
  expect(server.getRequests(EXPORT_ROUTE)).toHaveLength(2);
});

test('shows a failed export and opens no file', async () => {
  const { services } = await renderList({
    [EXPORT_ROUTE]: createErrorResponse(503, 'database_unavailable'),
  });
  await pressControl('button', 'Export');
  await pressControl('radio', '90 days');
  await pressControl('button', 'Open file');
  expect(await screen.findByText(/unavailable right now/)).toBeVisible();
  expect(services.files.open).not.toHaveBeenCalled();
});

test('offline, unmonitoring is disabled with an explanation', async () => {
  const { setOnline } = await renderList();
  const card = await screen.findByRole('button', { name: /杭州北/ });
  await setOnline(false);
  await fireEventAsync(card, 'accessibilityAction');
  expect(screen.getByText(/Connect to unmonitor/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unmonitor' })).toBeDisabled();
});

test('offline, exporting is disabled with an explanation', async () => {
  const { setOnline } = await renderList();
  await pressControl('button', 'Export');
  await setOnline(false);
  expect(screen.getByText('Connect to export the file.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open file' })).toBeDisabled();
});
