import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { pushStatusRead } from '../../../store/slices/pushSlice';
import { createErrorResponse, renderScreen } from '../../../testing';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';

const GET_ROUTE = 'GET /me/notification-settings';
const PATCH_ROUTE = 'PATCH /me/notification-settings';
const DIMENSIONS = [
  {
    key: 'litigation',
    tab: 'risk',
    label: { en: 'Litigation', zh: '裁判文书' },
  },
  {
    key: 'tax_arrears',
    tab: 'risk',
    label: { en: 'Tax arrears', zh: '欠税公告' },
  },
  {
    key: 'patents',
    tab: 'intellectual_property',
    label: { en: 'Patents', zh: '专利' },
  },
  {
    key: 'past_cases',
    tab: 'history',
    label: { en: 'Past cases', zh: '历史案件' },
  },
];

const getSwitch = name => screen.getByRole('switch', { name });
const getGroupSwitch = () => getSwitch('Notifications for Risk');
const pressRiskGroup = () =>
  userEvent.press(screen.getByRole('button', { name: /^Risk, / }));
const listChanges = server =>
  server.getRequests(PATCH_ROUTE).map(({ body }) => body.notifyPrefs);

async function renderSettings(routes) {
  let notifyPrefs = { litigation: true, tax_arrears: false, patents: true };
  const result = await renderScreen(NotificationSettingsScreen, {
    routes: {
      'GET /dimensions': { items: DIMENSIONS },
      [GET_ROUTE]: () => ({ notifyPrefs }),
      [PATCH_ROUTE]: ({ body }) => {
        notifyPrefs = { ...notifyPrefs, ...body.notifyPrefs };
        return { notifyPrefs };
      },
      ...routes,
    },
  });
  await screen.findByText(/still appears in Monitoring/);
  return result;
}

test('counts the enabled dimensions of a group', async () => {
  await renderSettings();

  expect(
    screen.getByRole('button', { name: 'Risk, 1 of 2 on' }),
  ).toBeOnTheScreen();
});

test('omits dimensions that raise no alerts', async () => {
  await renderSettings();

  expect(screen.queryByText('History')).toBeNull();
});

test('saves only the switched dimension', async () => {
  const { server } = await renderSettings();
  await pressRiskGroup();
  await userEvent.press(getSwitch('Tax arrears'));

  await waitFor(() =>
    expect(listChanges(server)).toEqual([{ tax_arrears: true }]),
  );
  expect(getSwitch('Tax arrears')).toBeChecked();
});

test('the group switch sets every dimension of its group', async () => {
  const { server } = await renderSettings();
  await userEvent.press(getGroupSwitch());

  await waitFor(() =>
    expect(listChanges(server)).toEqual([
      { litigation: false, tax_arrears: false },
    ]),
  );
  expect(getGroupSwitch()).not.toBeChecked();
});

test('shows a second change at once, and sends it after the first', async () => {
  const resolvers = [];
  const { server } = await renderSettings({
    [PATCH_ROUTE]: ({ body }) =>
      new Promise(resolve => resolvers.push(() => resolve(body))),
  });
  await userEvent.press(getGroupSwitch());
  await userEvent.press(getGroupSwitch());
  expect(screen.getByText('2 of 2 on')).toBeOnTheScreen();
  expect(listChanges(server)).toHaveLength(1);

  await act(async () => resolvers[0]());

  await waitFor(() => expect(listChanges(server)).toHaveLength(2));
  expect(screen.getByText('2 of 2 on')).toBeOnTheScreen();
});

test('reverts a change that was not saved', async () => {
  await renderSettings({
    [PATCH_ROUTE]: createErrorResponse(503, 'database_unavailable'),
  });
  await userEvent.press(getGroupSwitch());

  expect(await screen.findByText('Setting not saved')).toBeOnTheScreen();
  expect(getGroupSwitch()).toBeChecked();
});

test.each(['TAX', '欠税'])('searching for %s lists one switch', async query => {
  await renderSettings();
  fireEvent.changeText(
    screen.getByPlaceholderText('Find a type of record'),
    query,
  );

  expect(screen.getAllByRole('switch')).toEqual([getSwitch('Tax arrears')]);
});

test('disables the switches offline', async () => {
  const { setOnline } = await renderSettings();
  await setOnline(false);

  expect(getGroupSwitch()).toBeDisabled();
});

test('offers the phone settings when the permission is denied', async () => {
  const { store } = await renderSettings();
  await act(async () => store.dispatch(pushStatusRead('denied')));

  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  const { server } = await renderScreen(NotificationSettingsScreen, {
    routes: {
      'GET /dimensions': { items: DIMENSIONS },
      [GET_ROUTE]: createErrorResponse(503, 'database_unavailable'),
    },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.routes[GET_ROUTE] = { notifyPrefs: { patents: true } };
  await userEvent.press(retryButton);

  expect(await screen.findByText('1 of 1 on')).toBeOnTheScreen();
});
