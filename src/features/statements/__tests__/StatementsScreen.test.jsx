import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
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
