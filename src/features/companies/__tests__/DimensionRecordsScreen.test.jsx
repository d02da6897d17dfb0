import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import {
  createCompanyRoutes,
  createProfile,
  createRecord,
  CREDIT_CODE,
  PROFILE_ROUTE,
} from '../../../testing/companyFixtures';
import { DimensionRecordsScreen } from '../screens/DimensionRecordsScreen';

// FlashList measures native views, which Jest does not have.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const RECORDS_ROUTE = `${PROFILE_ROUTE}/dimensions/litigation`;
const FIRST_PAGE = {
  items: [createRecord('1'), createRecord('2')],
  nextCursor: 'next',
};
const LAST_PAGE = { items: [createRecord('3')], nextCursor: null };
const SERVER_ERROR = createErrorResponse(500, 'internal_error');

const createPageHandler =
  secondPage =>
  ({ params }) =>
    params.cursor === 'next' ? secondPage : FIRST_PAGE;

function renderRecords(handler) {
  const profile = createProfile({
    summaries: { litigation: { count: 3, records: [createRecord('1')] } },
  });
  return renderScreen(DimensionRecordsScreen, {
    params: { creditCode: CREDIT_CODE, dimension: 'litigation' },
    routes: { ...createCompanyRoutes(profile), [RECORDS_ROUTE]: handler },
  });
}

async function requestSecondPage() {
  await screen.findByText('Case 2');
  fireEvent(screen.getByTestId('record-list'), 'endReached');
}

it('appends the next page at the end of the list', async () => {
  await renderRecords(createPageHandler(LAST_PAGE));
  await requestSecondPage();
  expect(await screen.findByText('Case 3')).toBeOnTheScreen();
  expect(screen.getByText('Case 1')).toBeOnTheScreen();
});

it('retries a failed page', async () => {
  const { server } = await renderRecords(createPageHandler(SERVER_ERROR));
  await requestSecondPage();
  await screen.findByText("Couldn't load the records");
  server.routes[RECORDS_ROUTE] = createPageHandler(LAST_PAGE);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Case 3')).toBeOnTheScreen();
});

it('states how many records are shown offline', async () => {
  const { setOnline } = await renderRecords(SERVER_ERROR);
  await screen.findByText("Couldn't load the records");
  await setOnline(false);
  expect(screen.getByText(/^Showing 1 of 3 records/)).toBeOnTheScreen();
});
