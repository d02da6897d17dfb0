import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { PersonScreen } from '../screens/PersonScreen';
import {
  COMPANY,
  CREDIT_CODE,
  OTHER_COMPANY,
  OTHER_CREDIT_CODE,
  PERSON,
} from './fixtures';

const ROUTE = `GET /companies/${CREDIT_CODE}/person`;

const createRole = fields => ({
  company: COMPANY,
  role: 'shareholder',
  position: null,
  shareRatio: '42',
  source: 'Test registry',
  asOf: '2026-01-05',
  ...fields,
});

const createPerson = fields => ({
  party: PERSON,
  isIdentified: false,
  roles: [createRole()],
  hasMoreRoles: false,
  namesakes: [],
  hasMoreNamesakes: false,
  ...fields,
});

const renderPerson = (response, options) =>
  renderScreen(PersonScreen, {
    params: PERSON.person,
    routes: { [ROUTE]: response },
    ...options,
  });

test('roles in one company share a card with their source', async () => {
  const officer = createRole({
    role: 'officer',
    position: '董事长',
    shareRatio: null,
  });
  await renderPerson(createPerson({ roles: [createRole(), officer] }));
  expect(await screen.findAllByText(COMPANY.name)).toHaveLength(1);
  expect(screen.getByText('Holds 42%')).toBeOnTheScreen();
  expect(screen.getByText('董事长')).toBeOnTheScreen();
  expect(screen.getByText('Source: Test registry')).toBeOnTheScreen();
  expect(screen.getByText('As of 2026-01-05')).toBeOnTheScreen();
});

test('an unknown stake is not shown as a number', async () => {
  await renderPerson(
    createPerson({ roles: [createRole({ shareRatio: null })] }),
  );
  expect(
    await screen.findByText('Shareholder, stake unknown'),
  ).toBeOnTheScreen();
});

test('an unidentified person gets a caveat instead of company counts', async () => {
  await renderPerson(createPerson());
  expect(
    await screen.findByText(/may have roles in other companies/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Companies by role')).toBeNull();
});

test('the counts of a truncated list are minimums', async () => {
  await renderPerson(createPerson({ isIdentified: true, hasMoreRoles: true }));
  expect(await screen.findByText('1 or more')).toBeOnTheScreen();
});

test('a company opens its profile', async () => {
  const { onNavigate } = await renderPerson(createPerson());
  fireEvent.press(await screen.findByText(COMPANY.name));
  expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
    creditCode: CREDIT_CODE,
  });
});

test('a namesake opens as another person', async () => {
  const person = { creditCode: OTHER_CREDIT_CODE, name: PERSON.name };
  const namesakes = [
    { person, company: OTHER_COMPANY, roles: ['representative'] },
  ];
  const { onNavigate } = await renderPerson(createPerson({ namesakes }));
  expect(
    await screen.findByText(/These may be different people/),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByText(OTHER_COMPANY.name));
  expect(onNavigate).toHaveBeenCalledWith('Person', person);
});

test('a person without a current role is explained', async () => {
  await renderPerson(createErrorResponse(404, 'person_not_found'));
  expect(await screen.findByText('No current role found')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const { server } = await renderPerson(
    createErrorResponse(500, 'internal_error'),
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.routes[ROUTE] = createPerson();
  fireEvent.press(retryButton);
  expect(await screen.findByText(COMPANY.name)).toBeOnTheScreen();
});

test('the page loads when the connection returns', async () => {
  const { setOnline } = await renderPerson(createPerson(), { isOnline: false });
  expect(
    await screen.findByText(/loads when you're back online/),
  ).toBeOnTheScreen();
  await setOnline(true);
  expect(await screen.findByText(COMPANY.name)).toBeOnTheScreen();
});
