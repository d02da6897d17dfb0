import { screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import {
  createErrorResponse,
  renderApp,
  renderScreen,
  TEST_USER,
} from '../../testing';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));

const pressTab = name => userEvent.press(screen.getByRole('tab', { name }));

test('restores the session after a restart', async () => {
  await renderApp();
  await screen.unmountAsync();
  await renderApp({ user: null, routes: { 'GET /me': TEST_USER } });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('returns to sign-in after a 401', async () => {
  await renderApp({
    routes: { 'GET /me': createErrorResponse(401, 'invalid_token') },
  });

  expect(
    await screen.findByText('Your session has ended. Sign in again.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Monitoring', 'No companies watched'],
  ['Learning', 'No news yet'],
])('shows the empty state of %s', async (tabName, expectedTitle) => {
  await renderApp({ routes: { 'GET /articles': { items: [] } } });
  await pressTab(tabName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('opens Search from the empty watch list', async () => {
  await renderApp();
  await pressTab('Monitoring');
  await userEvent.press(
    await screen.findByRole('button', { name: 'Search companies' }),
  );

  expect(await screen.findByPlaceholderText(/credit code/)).toBeOnTheScreen();
});

describe('after a render error', () => {
  const error = new Error('render failed');

  function FailingScreen() {
    throw error;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(globalThis.console.error).mockRestore());

  test('reports the error', async () => {
    const { services } = await renderScreen(FailingScreen);

    expect(services.crashReporting.reportError).toHaveBeenCalledWith(error);
  });

  test('offers a restart', async () => {
    await renderScreen(FailingScreen);
    await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
