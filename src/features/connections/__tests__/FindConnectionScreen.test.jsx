import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import {
  createCompany,
  createPage,
  ROUTE as SEARCH_ROUTE,
} from '../../search/__tests__/fixtures';
import { FindConnectionScreen } from '../screens/FindConnectionScreen';
import {
  COMPANY,
  CREDIT_CODE,
  OTHER_COMPANY,
  OTHER_CREDIT_CODE,
  PERSON,
} from './fixtures';

const ROUTE = `GET /companies/${CREDIT_CODE}/connections/${OTHER_CREDIT_CODE}`;
const PATH = {
  parties: [COMPANY, PERSON, OTHER_COMPANY],
  links: [
    {
      sourceId: PERSON.id,
      targetId: COMPANY.id,
      role: 'shareholder',
      shareRatio: '42',
      position: '董事长',
    },
    {
      sourceId: PERSON.id,
      targetId: OTHER_COMPANY.id,
      role: 'representative',
      shareRatio: null,
      position: null,
    },
  ],
};

const createConnection = fields => ({
  paths: [],
  hasMorePaths: false,
  maxStepCount: 6,
  skippedParties: [],
  hasMoreSkippedParties: false,
  isLimitReached: false,
  ...fields,
});

async function searchCompanies(routes) {
  const result = await renderScreen(FindConnectionScreen, {
    params: { creditCode: CREDIT_CODE },
    routes: {
      [SEARCH_ROUTE]: createPage([
        createCompany('甲木', { creditCode: CREDIT_CODE }),
        createCompany('乙川', { creditCode: OTHER_CREDIT_CODE }),
      ]),
      ...routes,
    },
  });
  fireEvent.changeText(screen.getByRole('searchbox'), '杭州');
  await act(async () =>
    fireEvent(screen.getByRole('searchbox'), 'submitEditing'),
  );
  return result;
}

async function renderConnection(response) {
  const result = await searchCompanies({ [ROUTE]: response });
  fireEvent.press(await screen.findByText(OTHER_COMPANY.name));
  return result;
}

test('each link states its direction, stake and role', async () => {
  await renderConnection(createConnection({ paths: [PATH] }));
  expect(await screen.findByText('Connected in 2 steps')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`王磊 to ${COMPANY.name}: Holds 42% · 董事长`),
  ).toHaveTextContent(/company above/);
  expect(
    screen.getByLabelText(
      `王磊 to ${OTHER_COMPANY.name}: Legal representative`,
    ),
  ).toHaveTextContent(/company below/);
});

test('a person on a path opens the person page', async () => {
  const { onNavigate } = await renderConnection(
    createConnection({ paths: [PATH] }),
  );
  fireEvent.press(await screen.findByText(PERSON.name));
  expect(onNavigate).toHaveBeenCalledWith('Person', PERSON.person);
});

test('no path does not read as unrelated', async () => {
  await renderConnection(createConnection());
  expect(
    await screen.findByText(/doesn't mean they are unrelated/),
  ).toBeOnTheScreen();
});

test('a search that reached its limit does not claim that no path exists', async () => {
  await renderConnection(createConnection({ isLimitReached: true }));
  expect(await screen.findByText('The search stopped early')).toBeOnTheScreen();
  expect(screen.queryByText(/No connection found/)).toBeNull();
});

test('skipped intermediaries are named', async () => {
  await renderConnection(createConnection({ skippedParties: [PERSON] }));
  expect(
    await screen.findByText(/A connection may run through these/),
  ).toBeOnTheScreen();
  expect(screen.getByText(PERSON.name)).toBeOnTheScreen();
});

test('a failed search is an error, not an empty result', async () => {
  await renderConnection(createErrorResponse(500, 'internal_error'));
  expect(
    await screen.findByText("Couldn't search for a connection"),
  ).toBeOnTheScreen();
});

test('the other company can be changed', async () => {
  await renderConnection(createConnection({ paths: [PATH] }));
  await screen.findByText('Connected in 2 steps');
  fireEvent.press(screen.getByRole('button', { name: 'Change' }));
  expect(await screen.findByText('Choose the other company')).toBeOnTheScreen();
});

test('the company itself cannot be chosen', async () => {
  await searchCompanies();
  fireEvent.press(await screen.findByText(COMPANY.name));
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('the picker retries a failed search', async () => {
  const { server } = await searchCompanies({
    [SEARCH_ROUTE]: createErrorResponse(500, 'internal_error'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.routes[SEARCH_ROUTE] = createPage([]);
  fireEvent.press(retryButton);
  expect(
    await screen.findByText('No company matches “杭州”'),
  ).toBeOnTheScreen();
});
