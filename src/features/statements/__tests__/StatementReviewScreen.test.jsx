import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../../api';
import { createErrorResponse, renderScreen } from '../../../testing';
import { lightTheme } from '../../../theme';
import { StatementReviewScreen } from '../screens/StatementReviewScreen';
import { ACCOUNTS, createLineItem, createStatement } from './fixtures';

const CURRENT_ASSETS = 'Current assets, Period end';
const getButton = name => screen.getByRole('button', { name });
const findAnalyseButton = () =>
  screen.findByRole('button', { name: 'Analyse' });

function renderReview(fields, routes) {
  const statement = createStatement(fields);
  return renderScreen(StatementReviewScreen, {
    params: { statementId: 's1' },
    routes: {
      'GET /statements/accounts': { items: ACCOUNTS },
      'GET /statements/s1': statement,
      'PUT /statements/s1': statement,
      'POST /statements/s1/analysis': {},
      ...routes,
    },
  });
}

async function typeCurrentAssets(text) {
  fireEvent.changeText(await screen.findByLabelText(CURRENT_ASSETS), text);
}

describe('check 8: one item at confidence 0.6', () => {
  beforeEach(async () => {
    await renderReview({
      lineItems: [
        createLineItem('inventory', '80', ['subtotal_mismatch'], 0.6),
        createLineItem('current_assets', '200'),
      ],
    });
    await findAnalyseButton();
  });

  test('only that item is highlighted', () => {
    const highlight = { backgroundColor: lightTheme.tones.medium.fill };
    expect(screen.getByTestId('line-item-inventory')).toHaveStyle(highlight);
    expect(screen.getByTestId('line-item-current_assets')).not.toHaveStyle(
      highlight,
    );
  });

  test('the item shows its source text and the reason for the doubt', () => {
    expect(screen.getByText('Read as: inventory 80')).toBeVisible();
    expect(screen.getByText('The subtotal doesn’t add up')).toBeVisible();
  });

  test('Analyse is disabled until the item is confirmed', () => {
    expect(getButton('Analyse')).toBeDisabled();
    fireEvent.press(getButton('Confirm Inventory'));
    expect(getButton('Analyse')).toBeEnabled();
  });
});

test('an assumed unit is asked for with the amount of each answer', async () => {
  await renderReview({
    lineItems: [createLineItem('inventory', '800', ['assumed_unit'])],
  });
  expect(await findAnalyseButton()).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: '10,000 yuan, ¥8.0M' }));
  expect(getButton('Analyse')).toBeEnabled();
});

test('Analyse saves whole currency units and opens the result', async () => {
  const { server, onNavigate } = await renderReview({ unit: 1e4 });
  await typeCurrentAssets('１,２５０.５');
  fireEvent.press(getButton('Analyse'));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('StatementAnalysis', {
      statementId: 's1',
    }),
  );
  const [{ body }] = server.getRequests('PUT /statements/s1');
  expect(body.lineItems.map(({ value }) => value)).toEqual(['12505000', '100']);
  expect(server.getRequests('POST /statements/s1/analysis')).toHaveLength(1);
});

test('an ambiguous amount is an error at its field', async () => {
  await renderReview();
  await typeCurrentAssets('1.234,56');
  expect(screen.getByText(/Check the separators/)).toBeVisible();
  expect(getButton('Analyse')).toBeDisabled();
});

test('edits survive a failed save and leaving the screen', async () => {
  await renderReview(
    {},
    { 'PUT /statements/s1': createErrorResponse(500, 'internal_error') },
  );
  await typeCurrentAssets('321');
  fireEvent.press(getButton('Analyse'));
  await screen.findByText('Couldn’t analyse. Your edits are kept.');
  await screen.unmountAsync();

  await renderReview();
  expect(await screen.findByLabelText(CURRENT_ASSETS)).toHaveDisplayValue(
    '321',
  );
});

test('an item with figures is removed after a confirmation', async () => {
  await renderReview();
  await findAnalyseButton();
  fireEvent.press(getButton('Remove Current assets'));
  fireEvent.press(getButton('Remove'));
  expect(screen.queryByLabelText(CURRENT_ASSETS)).toBeNull();
});

test('an excluded file is named with its reason', async () => {
  await renderReview({
    excludedFiles: [{ index: 0, code: 'different_period' }],
  });
  expect(
    await screen.findByText('Figures left out: balance.pdf'),
  ).toBeVisible();
  expect(screen.getByText(/another period/)).toBeVisible();
});

test('a refused file gives its cause and leads to manual entry', async () => {
  await renderReview({
    state: 'failed',
    errorCode: 'encrypted_file',
    lineItems: [],
  });
  await screen.findByText(/The file has a password/);
  fireEvent.press(getButton('Type the figures'));
  expect(screen.getByLabelText(CURRENT_ASSETS)).toHaveDisplayValue('');
});

test('the table appears when recognition ends', async () => {
  const { server } = await renderReview({
    state: 'recognising',
    lineItems: [],
  });
  await screen.findByText('Reading the figures');
  server.routes['GET /statements/s1'] = createStatement();
  expect(await screen.findByLabelText(CURRENT_ASSETS)).toHaveDisplayValue(
    '200',
  );
});

test('Analyse is disabled offline', async () => {
  const { setOnline } = await renderReview();
  await findAnalyseButton();
  await setOnline(false);
  expect(getButton('Analyse')).toBeDisabled();
  expect(screen.getByText(/Connect to analyse/)).toBeVisible();
});

test('Analyse does not request the chart of accounts again', async () => {
  const { server } = await renderReview();
  fireEvent.press(await findAnalyseButton());

  await waitFor(() =>
    expect(server.getRequests('GET /statements/s1')).toHaveLength(2),
  );
  expect(server.getRequests('GET /statements/accounts')).toHaveLength(1);
});

test('Analyse keeps its response for the result screen', async () => {
  const analysis = { statementId: 's1' };
  const { store, onNavigate } = await renderReview(
    {},
    { 'POST /statements/s1/analysis': analysis },
  );
  fireEvent.press(await findAnalyseButton());
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());

  const selectAnalysis = api.endpoints.getAnalysis.select({
    statementId: 's1',
  });
  expect(selectAnalysis(store.getState()).data).toEqual(analysis);
});

test('an amount is not rewritten while it is being typed', async () => {
  await renderReview();
  const input = await screen.findByLabelText(CURRENT_ASSETS);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, '86wan');

  expect(input).toHaveDisplayValue('86wan');
  expect(screen.queryByText(/Enter an amount/)).toBeNull();
});

test('a deleted statement is reported as not found', async () => {
  await renderReview(
    {},
    { 'GET /statements/s1': createErrorResponse(404, 'statement_not_found') },
  );
  expect(await screen.findByText('Statement not found')).toBeVisible();
});
