import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { baseApi } from '../../api/baseApi';
import {
  createErrorResponse,
  renderScreen,
  simulateTimeout,
} from '../../testing';
import { useCachedQuery } from '../useCachedQuery';

const { endpoints } = baseApi.injectEndpoints({
  endpoints: build => ({
    getItem: build.query({ query: ({ id }) => ({ url: `/items/${id}` }) }),
  }),
});

function ItemScreen() {
  const { data, cachedAt, error, isLoading } = useCachedQuery(
    endpoints.getItem,
    { id: 1 },
  );
  if (isLoading) return <Text>loading</Text>;
  if (error) return <Text>error {error.code}</Text>;
  return <Text>{`${cachedAt ? 'cached' : 'fresh'} ${data.name}`}</Text>;
}

const renderItem = (response, options) =>
  renderScreen(ItemScreen, {
    routes: { 'GET /items/1': response },
    ...options,
  });

async function cacheItem() {
  await renderItem({ name: 'first' });
  await screen.findByText('fresh first');
  await screen.unmountAsync();
}

test('prefers a fresh response to the cached one', async () => {
  await cacheItem();
  await renderItem({ name: 'second' });

  expect(await screen.findByText('fresh second')).toBeOnTheScreen();
});

test.each([
  ['offline', {}, { isOnline: false }],
  ['after a timeout', simulateTimeout, {}],
  ['after a server error', createErrorResponse(503, 'unavailable'), {}],
])('returns the cached response %s', async (name, response, options) => {
  await cacheItem();
  await renderItem(response, options);

  expect(await screen.findByText('cached first')).toBeOnTheScreen();
});

test('returns the error when nothing is cached', async () => {
  await renderItem(simulateTimeout);

  expect(await screen.findByText('error timeout')).toBeOnTheScreen();
});

test('returns a 404 instead of the cached response', async () => {
  await cacheItem();
  await renderItem(createErrorResponse(404, 'not_found'));

  expect(await screen.findByText('error not_found')).toBeOnTheScreen();
});

test('removes the cached response after a 404', async () => {
  await cacheItem();
  await renderItem(createErrorResponse(404, 'not_found'));
  await screen.findByText('error not_found');
  await screen.unmountAsync();
  await renderItem({}, { isOnline: false });

  expect(await screen.findByText('error network_error')).toBeOnTheScreen();
});

test('marks displayed data as cached when the connection drops', async () => {
  const { setOnline } = await renderItem({ name: 'first' });
  await screen.findByText('fresh first');
  await setOnline(false);

  expect(screen.getByText('cached first')).toBeOnTheScreen();
});

test('refetches on reconnect', async () => {
  await cacheItem();
  const { setOnline } = await renderItem(
    { name: 'second' },
    { isOnline: false },
  );
  await screen.findByText('cached first');
  await setOnline(true);

  await waitFor(() =>
    expect(screen.getByText('fresh second')).toBeOnTheScreen(),
  );
});
