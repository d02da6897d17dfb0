import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import { PagedList, QueryFallback, showErrorToast } from '..';
import { renderScreen } from '../../testing';

const SERVER_ERROR = { status: 500, code: 'internal_error' };
const SERVER_ERROR_TEXT = /Diligo is unavailable/;

describe('QueryFallback', () => {
  const renderFallback = (query, options) =>
    renderScreen(
      () => <QueryFallback query={query} notFound={{ title: 'No report' }} />,
      options,
    );

  test.each([
    ['the first request', { isLoading: true, isFetching: true }],
    ['a retry', { error: SERVER_ERROR, isFetching: true }],
  ])('shows a skeleton during %s', async (name, query) => {
    await renderFallback(query);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('offers a retry after an error', async () => {
    const refetch = jest.fn();
    await renderFallback({ error: SERVER_ERROR, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('shows the not-found text for a 404', async () => {
    await renderFallback({ error: { status: 404 } });

    expect(screen.getByText('No report')).toBeOnTheScreen();
  });

  test('explains that the content loads on reconnection', async () => {
    await renderFallback({ error: { status: null } }, { isOnline: false });

    expect(screen.getByText(/when you're back online/)).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  const renderList = list =>
    renderScreen(() => (
      <PagedList
        list={{ items: [], cachedAt: null, ...list }}
        renderItem={({ item }) => <Text>{item.id}</Text>}
        emptyState={<Text>No items</Text>}
      />
    ));

  test('marks cached items as offline', async () => {
    await renderList({ cachedAt: Date.UTC(2026, 0, 10) });

    expect(screen.getByText(/^Offline – data as of/)).toBeOnTheScreen();
  });

  test('refreshes when it is empty', async () => {
    const refetch = jest.fn();
    await renderList({ refetch });

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

test.each([undefined, 'Not saved'])(
  'an error toast with the message %p explains the error',
  async message => {
    await renderScreen(() => null);

    act(() => showErrorToast({ message, error: SERVER_ERROR }));

    expect(screen.getByText(SERVER_ERROR_TEXT)).toBeOnTheScreen();
  },
);
