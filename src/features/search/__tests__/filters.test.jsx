import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { listFoundedYearOptions } from '../filters';
import { SearchScreen } from '../screens/SearchScreen';
import { createCompany, createPage, CREDIT_CODE, ROUTE } from './fixtures';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);

const OPTIONS_ROUTE = 'GET /search/filters';
const OPTIONS = {
  provinces: [{ value: '江苏', label: { en: 'Jiangsu', zh: '江苏' } }],
  industries: [{ value: 'K', label: { en: 'Real estate', zh: '房地产业' } }],
};
const COMPANY = createCompany('澜屿');

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function openFilters(routes) {
  const { server } = await renderScreen(SearchScreen, {
    params: { query: '澜屿' },
    routes: {
      [ROUTE]: createPage([COMPANY]),
      [OPTIONS_ROUTE]: OPTIONS,
      ...routes,
    },
  });
  await screen.findByText(COMPANY.name);
  await pressControl('button', 'Filters');
  return server;
}

function expectLastSearch(server, parameters) {
  return waitFor(() =>
    expect(server.getRequests(ROUTE).at(-1).params).toEqual({
      query: '澜屿',
      ...parameters,
    }),
  );
}

test.each([
  ['Revoked', { status: 'revoked' }],
  ['Up to ¥1.0M', { maxCapital: 1_000_000 }],
  ['¥5.0M–¥10.0M', { minCapital: 5_000_000, maxCapital: 10_000_000 }],
  ['¥50.0M or more', { minCapital: 50_000_000 }],
  [/or later$/, { minFoundedYear: expect.any(Number) }],
  [/or earlier$/, { maxFoundedYear: expect.any(Number) }],
])('the choice %s is sent with the query', async (name, parameters) => {
  const server = await openFilters();
  await pressControl('radio', name);
  await expectLastSearch(server, parameters);
});

test('a province and an industry from the API combine', async () => {
  const server = await openFilters();
  await pressControl('button', 'Province, Any');
  await pressControl('radio', 'Jiangsu');
  await pressControl('button', 'Industry, Any');
  await pressControl('radio', 'Real estate');
  await expectLastSearch(server, { province: '江苏', industry: 'K' });
});

test('the Province chip opens its options directly', async () => {
  const server = await openFilters();
  await pressControl('button', 'Show results');
  await fireEventAsync.press(screen.getByLabelText('Province'));
  await pressControl('radio', 'Jiangsu');
  await expectLastSearch(server, { province: '江苏' });
});

test('removing one filter keeps the others', async () => {
  const server = await openFilters();
  await pressControl('radio', 'Revoked');
  await pressControl('radio', 'Up to ¥1.0M');
  await pressControl('button', 'Remove filter Status: Revoked');
  await expectLastSearch(server, { maxCapital: 1_000_000 });
});

test.each(['Clear filters', 'Reset'])(
  '"%s" restores the results that a filter removed',
  async name => {
    await openFilters({
      [ROUTE]: ({ params }) => createPage(params.status ? [] : [COMPANY]),
    });
    await pressControl('radio', 'Revoked');
    await screen.findByText('No company matches “澜屿” with these filters');
    await pressControl('button', name);
    expect(await screen.findByText(COMPANY.name)).toBeOnTheScreen();
  },
);

test('a match by credit code says that filters do not apply', async () => {
  const match = { kind: 'credit_code', segments: [{ text: CREDIT_CODE }] };
  await openFilters({ [ROUTE]: createPage([{ ...COMPANY, match }]) });
  await pressControl('radio', 'Revoked');
  expect(await screen.findByText(/Filters don't apply/)).toBeOnTheScreen();
});

test('options that failed to load can be retried', async () => {
  const server = await openFilters({
    [OPTIONS_ROUTE]: createErrorResponse(500, 'internal_error'),
  });
  await pressControl('button', 'Province, Any');
  await screen.findByText("Couldn't load the choices");
  server.routes[OPTIONS_ROUTE] = OPTIONS;
  await pressControl('button', 'Try again');
  expect(await screen.findByText('Jiangsu')).toBeOnTheScreen();
});

test('the founding year ranges have no gap or overlap', () => {
  expect(
    listFoundedYearOptions(2030).map(({ min, max }) => [min, max]),
  ).toEqual([
    [2029, undefined],
    [2027, 2028],
    [2025, 2026],
    [2020, 2024],
    [undefined, 2019],
  ]);
});
