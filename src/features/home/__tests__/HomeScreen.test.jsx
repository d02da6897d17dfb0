import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { RefreshControl } from 'react-native';

import { useRecentList } from '../../../hooks/useRecentList';
import { endSession } from '../../../store/sessionThunks';
import { createErrorResponse, renderScreen } from '../../../testing';
import {
  createAlert,
  createMonitoringRoutes,
  createWatch,
} from '../../../testing/monitoringFixtures';
import { lightTheme } from '../../../theme';
import { useRecordCompanyView } from '../../companies';
import { HomeScreen } from '../screens/HomeScreen';

const COMPANY = {
  creditCode: '91330108MA2XK7LY4Q',
  name: '杭州澜屿精密科技有限公司',
};
const EMPTY_MESSAGE = 'Search a company to begin';

function HistoryRecorder() {
  const { addItem } = useRecentList('recent-searches');
  useRecordCompanyView(COMPANY);
  useEffect(() => addItem({ id: '沈知远' }), [addItem]);
  return null;
}

async function recordHistory() {
  const { store } = await renderScreen(HistoryRecorder);
  return store;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a new account sees the empty message', async () => {
  await renderScreen(HomeScreen);
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('the search box opens Search', async () => {
  const { onNavigate } = await renderScreen(HomeScreen);
  await pressButton('Company, credit code or person');
  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
});

test('a recent search opens Search with its query', async () => {
  await recordHistory();
  const { onNavigate } = await renderScreen(HomeScreen);
  await pressButton('沈知远');
  expect(onNavigate).toHaveBeenCalledWith('Search', { query: '沈知远' });
});

test('a viewed company opens offline', async () => {
  await recordHistory();
  const { onNavigate } = await renderScreen(HomeScreen, { isOnline: false });
  await pressButton(new RegExp(COMPANY.name));
  expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
    creditCode: COMPANY.creditCode,
  });
});

test('cleared history stays cleared after a restart', async () => {
  await recordHistory();
  await renderScreen(HomeScreen);
  await pressButton('Clear recent searches');
  await pressButton('Clear recently viewed companies');
  await renderScreen(HomeScreen);
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('signing out clears the history', async () => {
  const store = await recordHistory();
  await act(() => store.dispatch(endSession()));
  await renderScreen(HomeScreen);
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('offline, Home explains that search needs a connection', async () => {
  await renderScreen(HomeScreen, { isOnline: false });
  expect(
    await screen.findByText(/Search needs a connection/),
  ).toBeOnTheScreen();
});

describe('unread alerts', () => {
  const WATCHES_ROUTE = 'GET /watches';
  const SERVER_ERROR = createErrorResponse(500, 'internal_error');
  const createRoutes = watchCount =>
    createMonitoringRoutes({
      watches: Array.from({ length: watchCount }, (_, index) =>
        createWatch({
          creditCode: String(index),
          name: `Company ${index}`,
          unreadAlerts: [createAlert(index)],
        }),
      ),
    });

  const renderTile = watch =>
    renderScreen(HomeScreen, {
      routes: createMonitoringRoutes({ watches: [watch] }),
    });

  test('every company with unread alerts has a tile', async () => {
    await renderScreen(HomeScreen, { routes: createRoutes(5) });
    await pressButton('Show all 5');
    expect(screen.getAllByText('1 new')).toHaveLength(5);
  });

  test('a tile names the dimension and the kind of change', async () => {
    await renderScreen(HomeScreen, { routes: createRoutes(1) });
    expect(
      await screen.findByText('Litigation cases · Added'),
    ).toBeOnTheScreen();
  });

  test('a tile with several alerts counts those that it does not name', async () => {
    await renderTile(
      createWatch({ unreadAlerts: [createAlert(2), createAlert(1)] }),
    );
    expect(
      await screen.findByText('Latest: Litigation cases · Added (+1 more)'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['alone', 'low', []],
    ['after another alert', 'neutral', [createAlert(1, { severity: 'high' })]],
  ])(
    'a resolved record %s has the tone %s',
    async (description, expectedTone, earlierAlerts) => {
      const resolution = createAlert(2, {
        changeType: 'removed',
        removalReason: 'resolved',
      });
      await renderTile(
        createWatch({ unreadAlerts: [resolution, ...earlierAlerts] }),
      );
      expect(await screen.findByText(/· Removed/)).toHaveStyle({
        color: lightTheme.tones[expectedTone].text,
      });
    },
  );

  test("a tile shows its company's elevated risk level", async () => {
    const watch = createWatch({ unreadAlerts: [createAlert(1)] });
    watch.company.riskLevel = 'high';
    await renderTile(watch);
    expect(await screen.findByText('High risk')).toBeOnTheScreen();
  });

  test('a failed request does not read as no alerts', async () => {
    await renderScreen(HomeScreen, {
      routes: { [WATCHES_ROUTE]: SERVER_ERROR },
    });
    expect(
      await screen.findByText("Couldn't check for new alerts"),
    ).toBeOnTheScreen();
  });

  test('a failed request can be retried', async () => {
    const { server } = await renderScreen(HomeScreen, {
      routes: { [WATCHES_ROUTE]: SERVER_ERROR },
    });
    await screen.findByText('Try again');
    Object.assign(server.routes, createRoutes(1));
    await pressButton('Try again');
    expect(await screen.findByText('Company 0')).toBeOnTheScreen();
  });

  test('tiles that could not be refreshed state their time', async () => {
    const { server } = await renderScreen(HomeScreen, {
      routes: createRoutes(1),
    });
    await screen.findByText('Company 0');
    server.routes[WATCHES_ROUTE] = SERVER_ERROR;
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText(/^Last checked /)).toBeOnTheScreen();
  });
});
