import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderApp, renderScreen } from '../../../testing';
import { AddWatchesScreen } from '../screens/AddWatchesScreen';
import { createEntry, createSummary, createWatch } from './fixtures';

const BATCH_ROUTE = 'POST /watches/batch';
const ENTRIES = [
  createEntry('matched', ['澄川']),
  createEntry('ambiguous', ['远岫', '远山']),
  createEntry('conflict', ['澄川']),
  createEntry('not_found', [], { name: '砚川' }),
];

const findField = () => screen.findByLabelText('Names or credit codes');
const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

async function submitList(routes) {
  const result = await renderScreen(AddWatchesScreen, {
    routes: {
      'GET /watches': { items: [], limit: 1 },
      'GET /companies': { items: [createSummary('砚川材料')] },
      'POST /watches/matches': { items: ENTRIES, duplicateCount: 0 },
      [BATCH_ROUTE]: {
        added: ['澄川'],
        alreadyWatched: [],
        overLimit: ['远山'],
      },
      ...routes,
    },
  });
  await fireEventAsync.changeText(await findField(), '名单');
  await pressControl('button', 'Find matches');
  return result;
}

test('preselects only the exact match', async () => {
  await submitList();
  await screen.findByRole('checkbox', { name: /砚川材料/ });
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /澄川/,
  );
});

test('warns when the selection exceeds the limit', async () => {
  await submitList();
  await pressControl('checkbox', /远山/);
  expect(screen.getByText(/room for 1 more, so 1 of/)).toBeVisible();
});

test('lists the companies and entries that were not added', async () => {
  const { server } = await submitList();
  await pressControl('checkbox', /远山/);
  await pressControl('button', 'Monitor 2');
  expect(await screen.findByText('1 company added')).toBeVisible();
  expect(server.getRequests(BATCH_ROUTE)[0].body.companyCodes).toEqual([
    '澄川',
    '远山',
  ]);
  expect(screen.getByText('杭州远山有限公司')).toBeVisible();
  expect(screen.getByText('砚川')).toBeVisible();
  expect(screen.getByText('Name and code differ')).toBeVisible();
  expect(screen.queryByText('Ambiguous')).toBeNull();
});

test('keeps the text when the list is refused', async () => {
  await submitList({
    'POST /watches/matches': createErrorResponse(422, 'too_many_entries'),
  });
  expect(await screen.findByText(/more than 100 entries/)).toBeVisible();
  expect(await findField()).toHaveDisplayValue('名单');
});

test('keeps the selection when adding fails', async () => {
  await submitList({
    [BATCH_ROUTE]: createErrorResponse(500, 'internal_error'),
  });
  await pressControl('button', 'Monitor 1');
  expect(await screen.findByText(/Couldn't confirm/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Monitor 1' })).toBeEnabled();
});

test('watches a single company from the search', async () => {
  const { server } = await submitList({
    'POST /watches': createWatch('砚川材料', 'low'),
  });
  await pressControl('button', 'Edit list');
  await pressControl('radio', 'Search for one');
  await fireEventAsync.changeText(screen.getByDisplayValue(''), '砚川');
  await pressControl('button', /砚川材料/);
  await waitFor(() =>
    expect(server.getRequests('POST /watches')).toHaveLength(1),
  );
  expect(await findField()).toHaveDisplayValue('名单');
});

test('matching does not refetch the watch list', async () => {
  const { server } = await submitList();
  await screen.findByRole('checkbox', { name: /砚川材料/ });
  expect(server.getRequests('GET /watches')).toHaveLength(1);
});

test('offline, adding the selection is disabled with an explanation', async () => {
  const { setOnline } = await submitList();
  await screen.findByRole('button', { name: 'Monitor 1' });
  await setOnline(false);
  expect(screen.getByText(/Connect to add these companies/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Monitor 1' })).toBeDisabled();
});

test('offline, matching is disabled with an explanation', async () => {
  await renderScreen(AddWatchesScreen, { isOnline: false });
  await fireEventAsync.changeText(await findField(), '名单');
  expect(screen.getByText(/Connect to match your list/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Find matches' })).toBeDisabled();
});

test('offline, a search result explains why it is not added', async () => {
  const { setOnline } = await renderScreen(AddWatchesScreen, {
    routes: { 'GET /companies': { items: [createSummary('砚川材料')] } },
  });
  await pressControl('radio', 'Search for one');
  await fireEventAsync.changeText(screen.getByDisplayValue(''), '砚川');
  await screen.findByRole('button', { name: /砚川材料/ });
  await setOnline(false);
  await pressControl('button', /砚川材料/);
  expect(
    await screen.findByText(/Connect to add this company/),
  ).toBeOnTheScreen();
});

test('asks before discarding a pasted list', async () => {
  await renderApp();
  await pressControl('tab', 'Monitoring');
  await pressControl('button', 'Add companies');
  await fireEventAsync.changeText(await findField(), '名单');
  await pressControl('button', 'Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
