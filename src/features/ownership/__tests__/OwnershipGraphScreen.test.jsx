import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../testing';
import {
  createNeighborhood,
  createOwnership,
  createProfile,
  LINKED_CREDIT_CODE,
  PROFILE_ROUTE,
} from '../../../testing/companyFixtures';
import { OwnershipGraphScreen } from '../screens/OwnershipGraphScreen';
import {
  createHolders,
  HOLDERS,
  PARENT,
  renderWithOwnership,
} from './fixtures';

const NEIGHBORHOOD_ROUTE = `GET /companies/${LINKED_CREDIT_CODE}/neighborhood`;
const PARENT_NEIGHBORHOOD = createNeighborhood({
  center: PARENT,
  holders: createHolders('100'),
});
const SMALL_HOLDERS = createHolders(...Array(20).fill('5'));
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

async function selectParent(response = PARENT_NEIGHBORHOOD) {
  const result = await renderWithOwnership(
    OwnershipGraphScreen,
    { holders: HOLDERS },
    { routes: { [NEIGHBORHOOD_ROUTE]: response } },
  );
  pressButton(`${PARENT.name}, Active`);
  return result;
}

test('a node expands to its holders and collapses again', async () => {
  await selectParent();
  pressButton('Holders');
  await screen.findByText('Holder 0');
  pressButton('Holders');
  expect(screen.queryByText('Holder 0')).toBeNull();
});

test('an empty expansion does not claim that no investee exists', async () => {
  await selectParent();
  pressButton('Investees');
  expect(
    await screen.findByText(/No investees in Diligo's data. There may be some/),
  ).toBeOnTheScreen();
});

test('a failed expansion is reported and can be retried', async () => {
  const { server } = await selectParent(
    createErrorResponse(500, 'internal_error'),
  );
  pressButton('Holders');
  await screen.findByText("Couldn't expand this company");
  server.routes[NEIGHBORHOOD_ROUTE] = PARENT_NEIGHBORHOOD;
  pressButton('Holders');
  expect(await screen.findByText('Holder 0')).toBeOnTheScreen();
});

test('offline, expanding another company is disabled with an explanation', async () => {
  const { setOnline } = await selectParent();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Holders' })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a loaded company expands its other sections offline', async () => {
  const { setOnline } = await selectParent();
  pressButton('Holders');
  await screen.findByText('Holder 0');
  await setOnline(false);
  pressButton('Investees');
  expect(screen.getByText(/^No investees/)).toBeOnTheScreen();
});

test('the graph shows the holders that a reconnection loads', async () => {
  const { server, setOnline } = await selectParent();
  await setOnline(false);
  server.routes[PROFILE_ROUTE] = createProfile({
    ownership: createOwnership({ holders: createHolders('100') }),
  });
  await setOnline(true);
  expect(await screen.findByText('Holder 0')).toBeOnTheScreen();
});

test('the selected company opens its profile', async () => {
  const { onNavigate } = await selectParent();
  fireEvent.press(screen.getByTestId('selected-party'));
  expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
    creditCode: LINKED_CREDIT_CODE,
  });
});

test('a group reveals more of its holders', async () => {
  await renderWithOwnership(OwnershipGraphScreen, { holders: SMALL_HOLDERS });
  pressButton(/^16 more holders/);
  pressButton('Show more');
  expect(screen.getByText('Holder 9')).toBeOnTheScreen();
});

test('the list form names grouped holders with their stakes', async () => {
  await renderWithOwnership(
    OwnershipGraphScreen,
    { holders: SMALL_HOLDERS },
    { params: { initialView: 'list' } },
  );
  expect(
    screen.getByRole('button', { name: 'Holder 6, 5%' }),
  ).toBeOnTheScreen();
});

test('a cut holder list opens the equity structure', async () => {
  const neighborhood = {
    ...createNeighborhood({ holders: createHolders('10') }),
    holderCount: 301,
  };
  const { onNavigate } = await renderWithOwnership(
    OwnershipGraphScreen,
    { neighborhood },
    { params: { initialView: 'list' } },
  );
  pressButton(/300/);
  expect(onNavigate).toHaveBeenCalledWith(
    'DimensionRecords',
    expect.objectContaining({ dimension: 'equity_structure' }),
  );
});
