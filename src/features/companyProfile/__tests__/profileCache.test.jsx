import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  renderScreen,
  simulateTimeout,
} from '../../../testing';
import {
  COMPANY_NAME,
  createCompanyRoutes,
  createProfile,
  CREDIT_CODE,
  PROFILE_ROUTE,
} from '../../../testing/companyFixtures';
import { CompanyProfileScreen } from '../screens/CompanyProfileScreen';

const BANNER_PATTERN = /^Offline – data as of /;
const UNAVAILABLE_MESSAGE = 'Company data unavailable, try again';
const FAILURES = [
  ['a timeout', simulateTimeout],
  ['a server error', createErrorResponse(500, 'internal_error')],
];

function renderProfile({ response, ...options } = {}) {
  return renderScreen(CompanyProfileScreen, {
    params: { creditCode: CREDIT_CODE },
    routes: createCompanyRoutes(response),
    ...options,
  });
}

/** Views the profile and closes the app, which leaves only the stored cache. */
async function populateCache() {
  await renderProfile();
  await screen.findByText(COMPANY_NAME);
  await waitFor(async () => {
    const keys = (await AsyncStorage.getAllKeys()).join();
    expect(keys).toContain('getCompany');
    expect(keys).toContain('listDimensions');
  });
  await screen.unmountAsync();
}

const getGenerateButton = () =>
  screen.getByRole('button', { name: 'Generate Report' });

it('shows a viewed profile offline with the banner and Generate disabled', async () => {
  await populateCache();
  await renderProfile({ user: null, isOnline: false });
  expect(await screen.findByText(COMPANY_NAME)).toBeOnTheScreen();
  expect(screen.getByText(BANNER_PATTERN)).toBeOnTheScreen();
  expect(getGenerateButton()).toBeDisabled();
  expect(
    screen.getByText('Connect to monitor or generate a report'),
  ).toBeOnTheScreen();
});

it('enables Generate when the connection returns', async () => {
  await populateCache();
  const { setOnline } = await renderProfile({ user: null, isOnline: false });
  await screen.findByText(BANNER_PATTERN);
  await setOnline(true);
  await waitFor(() => expect(getGenerateButton()).toBeEnabled());
});

it.each(FAILURES)('shows the cached profile after %s', async (_, response) => {
  await populateCache();
  await renderProfile({ user: null, response });
  expect(await screen.findByText(BANNER_PATTERN)).toBeOnTheScreen();
  expect(getGenerateButton()).toBeDisabled();
});

it.each(FAILURES)(
  'offers a retry after %s without a cache',
  async (_, response) => {
    const { server } = await renderProfile({ response });
    await screen.findByText(UNAVAILABLE_MESSAGE);
    server.routes[PROFILE_ROUTE] = createProfile();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText(COMPANY_NAME)).toBeOnTheScreen();
  },
);

it('reports unavailable data offline without a cache', async () => {
  await renderProfile({ isOnline: false });
  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

it('loads an uncached profile when the connection returns', async () => {
  const { setOnline } = await renderProfile({ isOnline: false });
  await screen.findByText(UNAVAILABLE_MESSAGE);
  await setOnline(true);
  expect(await screen.findByText(COMPANY_NAME)).toBeOnTheScreen();
});

it('reports an unknown company as not found', async () => {
  await renderProfile({
    response: createErrorResponse(404, 'company_not_found'),
  });
  expect(await screen.findByText('Company not found')).toBeOnTheScreen();
});
