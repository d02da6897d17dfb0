import { act, screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { endSession } from '../../store/sessionThunks';
import { sessionExpired } from '../../store/slices/sessionSlice';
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

test('sends each start-up request once', async () => {
  const { server } = await renderApp();
  await screen.findByText('Search a company to begin');

  const routes = server.requests.map(({ route }) => route);
  expect(routes).toEqual([...new Set(routes)]);
});

describe('crash reports', () => {
  test("carry the user's id", async () => {
    const { services } = await renderApp();

    expect(services.crashReporting.setUserId).toHaveBeenLastCalledWith(
      TEST_USER.id,
    );
  });

  test.each([
    ['sign-out', endSession()],
    ['an expired token', sessionExpired()],
  ])('carry no id after %s', async (name, action) => {
    const { services, store } = await renderApp();

    await act(async () => store.dispatch(action));

    expect(services.crashReporting.setUserId).toHaveBeenLastCalledWith(null);
  });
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
