import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import i18n from '../../../i18n';
import { pushStatusRead } from '../../../store/slices/pushSlice';
import { createErrorResponse, renderScreen } from '../../../testing';
import {
  COMPANY_NAME,
  createCompanyRoutes,
  CREDIT_CODE,
} from '../../../testing/companyFixtures';
import {
  createAlert,
  createMonitoringRoutes,
  createWatch,
} from '../../../testing/monitoringFixtures';
import { MonitoringScreen } from '../screens/MonitoringScreen';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);

const CHANGES = [
  { label: { en: 'Amount' }, before: { en: '¥1' }, after: { en: '¥2' } },
];

function renderMonitoring({
  alerts = [createAlert(7)],
  watches = [createWatch({ unreadAlerts: alerts })],
  routes,
  ...options
} = {}) {
  return renderScreen(MonitoringScreen, {
    routes: {
      ...createCompanyRoutes(),
      ...createMonitoringRoutes({ watches, alerts }),
      'GET /me/notification-settings': { notifyPrefs: { litigation: true } },
      'POST /alerts/7/read': { unread: 0 },
      'POST /alerts/read': { unread: 0 },
      ...routes,
    },
    ...options,
  });
}

async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const expectFilter = (server, filter) =>
  waitFor(() =>
    expect(server.getRequests('GET /alerts').at(-1).params).toEqual({
      dimensions: [],
      severities: [],
      ...filter,
    }),
  );

test('a new account sees the empty message', async () => {
  await renderMonitoring({ alerts: [], watches: [] });
  await expectText('No companies watched');
});

test('past alerts stay visible without watches', async () => {
  await renderMonitoring({ watches: [] });
  await expectText('Summary 7');
  await expectText('No companies watched');
});

test('a change shows its event date and both values', async () => {
  await renderMonitoring({ alerts: [createAlert(7, { changes: CHANGES })] });
  await expectText('¥1 → ¥2');
  await expectText('Added · Dated 2025-02-20');
});

test.each([
  ['Case 12', 'Litigation cases changed: Case 12'],
  [null, 'Litigation cases changed'],
])(
  'a change with the subject %s is titled "%s" instead of its summary',
  async (subject, expectedTitle) => {
    await renderMonitoring({
      alerts: [createAlert(7, { changes: CHANGES, subject })],
    });
    await expectText(expectedTitle);
    expect(screen.queryByText('Summary 7')).toBeNull();
  },
);

test.each([
  [{ isHistorical: true }, 'Newly collected historical record'],
  [{ eventDate: null }, 'Added · Date not stated'],
])('an alert with %j is labelled', async (overrides, expectedLabel) => {
  await renderMonitoring({ alerts: [createAlert(7, overrides)] });
  await expectText(expectedLabel);
});

test('pressing an alert marks it read and opens its record', async () => {
  const { onNavigate, server } = await renderMonitoring();
  await press(/Summary 7/);
  expect(server.getRequests('POST /alerts/7/read')).toHaveLength(1);
  expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
    creditCode: CREDIT_CODE,
    tab: 'risk',
    dimension: 'litigation',
    itemId: 'item-7',
  });
});

test('mark all read is limited to the filter and the newest displayed alert', async () => {
  const { server } = await renderMonitoring();
  await press('High severity');
  await screen.findByText('Summary 7');
  await press('Mark these alerts read');
  expect(server.getRequests('POST /alerts/read')[0].body).toEqual({
    dimensions: [],
    severities: ['high'],
    newestAlertId: 7,
  });
});

test('the company strip toggles the company filter', async () => {
  const { server } = await renderMonitoring();
  await press(`${COMPANY_NAME}, 1 unread`);
  await expectFilter(server, { companyCode: CREDIT_CODE });
  await press(`${COMPANY_NAME}, 1 unread`);
  expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
});

test('the companyCode param sets a filter that can be cleared', async () => {
  const params = { companyCode: CREDIT_CODE };
  const { server } = await renderMonitoring({ params });
  await expectFilter(server, params);
  await press('All');
  await expectFilter(server, {});
});

test('the sheet combines severity and dimension', async () => {
  const { server } = await renderMonitoring();
  await press('Filter');
  await press('Medium', 'checkbox');
  await press('Type of record, Any');
  await press('Litigation cases', 'checkbox');
  await expectFilter(server, {
    dimensions: ['litigation'],
    severities: ['medium'],
  });
});

test('the sheet offers only the dimensions that raise alerts', async () => {
  await renderMonitoring();
  await press('Filter');
  await press('Type of record, Any');
  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(
    'Litigation cases',
  );
});

test('the sheet selects a company', async () => {
  const { server } = await renderMonitoring();
  await press('Filter');
  await press('Company, Any');
  await press(COMPANY_NAME, 'radio');
  await expectFilter(server, { companyCode: CREDIT_CODE });
});

test('older alerts load with the cursor', async () => {
  const listAlerts = ({ params }) =>
    params.cursor
      ? { items: [createAlert(6)], nextCursor: null }
      : { items: [createAlert(7)], nextCursor: '7' };
  await renderMonitoring({ routes: { 'GET /alerts': listAlerts } });
  await screen.findByText('Summary 7');
  await act(async () =>
    fireEvent(screen.getByTestId('alert-feed'), 'endReached'),
  );
  await expectText('Summary 6');
});

test('a failed feed shows an error and can be retried', async () => {
  const { server } = await renderMonitoring({
    routes: { 'GET /alerts': createErrorResponse(500, 'internal_error') },
  });
  await expectText('Alerts unavailable');
  server.routes['GET /alerts'] = { items: [createAlert(7)], nextCursor: null };
  await press(/Try again|Retry/);
  await expectText('Summary 7');
});

test('denied notifications show a banner above the alerts', async () => {
  const { store } = await renderMonitoring();
  await act(async () => store.dispatch(pushStatusRead('denied')));
  await expectText(i18n.t('notifications:denied.title'));
  await expectText('Summary 7');
});

test('offline, the stored feed is dated and cannot be marked read', async () => {
  const { setOnline } = await renderMonitoring();
  await screen.findByText('Summary 7');
  await setOnline(false);
  await expectText(/Offline – data as of/);
  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('a feed that was opened offline loads on reconnection', async () => {
  const { setOnline } = await renderMonitoring({ isOnline: false });
  await expectText('Connect to load these alerts.');
  await setOnline(true);
  await expectText('Summary 7');
});
