import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { createAnalysis } from '../../../testing/analysisFixtures';
import { StatementAnalysisScreen } from '../../analysis/screens/StatementAnalysisScreen';
import { StatementsScreen } from '../screens/StatementsScreen';
import { COMPANY, createStatement } from './fixtures';

const createPage = items => ({ items, nextCursor: null });
const findRow = () =>
  screen.findByRole('button', { name: new RegExp(COMPANY.name) });

const renderList = fields =>
  renderScreen(StatementsScreen, {
    routes: {
      'GET /statements': createPage([createStatement(fields)]),
      'DELETE /statements/s1': null,
    },
  });

test.each([
  ['review', 'StatementReview'],
  ['analysed', 'StatementAnalysis'],
])('a statement in state %s opens %s', async (state, routeName) => {
  const { onNavigate } = await renderList({ state });
  fireEvent.press(await findRow());
  expect(onNavigate).toHaveBeenCalledWith(routeName, { statementId: 's1' });
});

test('a deleted statement leaves the list', async () => {
  const { server } = await renderList();
  fireEvent(await findRow(), 'longPress');
  server.routes['GET /statements'] = createPage([]);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await screen.findByText('No statements yet')).toBeVisible();
  expect(server.getRequests('DELETE /statements/s1')).toHaveLength(1);
});

test('deleting a statement removes its stored analysis', async () => {
  const getStoredKeys = async () => (await AsyncStorage.getAllKeys()).join();
  await renderScreen(StatementAnalysisScreen, {
    params: { statementId: 's1' },
    routes: { 'GET /statements/s1/analysis': createAnalysis() },
  });
  await waitFor(async () =>
    expect(await getStoredKeys()).toContain('getAnalysis'),
  );
  await screen.unmountAsync();

  await renderList();
  fireEvent(await findRow(), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(async () =>
    expect(await getStoredKeys()).not.toContain('getAnalysis'),
  );
});

test('New analysis is disabled offline, with an explanation', async () => {
  const { setOnline } = await renderList();
  await findRow();
  await setOnline(false);

  expect(screen.getByRole('button', { name: 'New analysis' })).toBeDisabled();
  expect(
    screen.getByText('Connect to upload or start a statement'),
  ).toBeVisible();
});
