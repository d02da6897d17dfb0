import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { endSession } from '../../../store/sessionThunks';
import { createUserStorage } from '../../../store/userStorage';
import {
  createErrorResponse,
  renderScreen,
  simulateTimeout,
} from '../../../testing';
import { ReferralFormScreen } from '../screens/ReferralFormScreen';
import { createReferral, REQUEST } from './fixtures';

const LABELS = {
  projectName: 'Project name',
  companyName: 'Company',
  industry: 'Industry',
  amountCny: 'Funding need (CNY)',
  description: 'Description',
  contactPhone: 'Contact phone',
};

const readDraft = () =>
  createUserStorage('user-1', () => true).getItem('referralDraft');
const getInput = name => screen.getByLabelText(LABELS[name]);
const getButton = name => screen.getByRole('button', { name });
const enterText = (name, text) =>
  fireEventAsync.changeText(getInput(name), text);
const submitForm = () => fireEventAsync.press(getButton('Submit referral'));
const listKeys = server =>
  server
    .getRequests('POST /referrals')
    .map(({ headers }) => headers['Idempotency-Key']);

async function renderForm({ routes, ...options } = {}) {
  const result = await renderScreen(ReferralFormScreen, {
    routes: { 'POST /referrals': createReferral(), ...routes },
    ...options,
  });
  await screen.findByLabelText(LABELS.projectName);
  return result;
}

async function fillForm(fields) {
  const values = { ...REQUEST, ...fields };
  for (const name of Object.keys(LABELS)) await enterText(name, values[name]);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Growth' }));
}

describe('a new referral', () => {
  test('shows an error at every empty field and sends nothing', async () => {
    const { server } = await renderForm();
    await submitForm();
    expect(await screen.findAllByRole('alert')).toHaveLength(7);
    expect(server.getRequests('POST /referrals')).toEqual([]);
  });

  test('names the invalid fields beside the button', async () => {
    await renderForm();
    await fillForm({ industry: '', description: 'Too short' });
    await submitForm();
    expect(
      await screen.findByText('Please check: Industry, Description'),
    ).toBeOnTheScreen();
  });

  test('reads the amount back in 万 and 亿', async () => {
    await renderForm();
    await enterText('amountCny', '50000000');
    expect(screen.getByText('¥50,000,000 · 5,000万元')).toBeOnTheScreen();
    await enterText('amountCny', '500000000');
    expect(screen.getByText('¥500,000,000 · 5亿元')).toBeOnTheScreen();
  });

  test('is sent, removes the draft and opens the list', async () => {
    const { server, onNavigate } = await renderForm();
    await fillForm({ amountCny: '500万' });
    await submitForm();
    await waitFor(() => expect(onNavigate.mock.lastCall[0]).toBe('Referrals'));
    expect(server.getRequests('POST /referrals')[0].body).toEqual(REQUEST);
    expect(await readDraft()).toBeNull();
  });

  test('asks for push permission only after it is submitted', async () => {
    const { services } = await renderForm();
    await fillForm();
    expect(services.push.register).not.toHaveBeenCalled();
    await submitForm();
    await waitFor(() => expect(services.push.register).toHaveBeenCalled());
  });

  test('drops the credit code when the picked name is edited', async () => {
    const company = { name: '砚川', creditCode: '91330212MA5NQ72J6J' };
    await renderForm({ params: { company } });
    await screen.findByText(/91330212MA5NQ72J6J/);
    await enterText('companyName', '另一家公司');
    expect(screen.queryByText(/91330212MA5NQ72J6J/)).toBeNull();
  });

  test('cannot be submitted offline', async () => {
    await renderForm({ isOnline: false });
    expect(getButton('Submit referral')).toBeDisabled();
    expect(screen.getByText(/Your draft is kept/)).toBeOnTheScreen();
  });

  test('repeats the stored key after a timeout', async () => {
    const { server } = await renderForm({
      routes: { 'POST /referrals': simulateTimeout },
    });
    await fillForm();
    await submitForm();
    await screen.findByText(/taking too long/);
    await submitForm();
    const { idempotencyKey } = await readDraft();
    await waitFor(() =>
      expect(listKeys(server)).toEqual([idempotencyKey, idempotencyKey]),
    );
  });

  test('warns that an earlier version arrived, then uses a new key', async () => {
    const { server } = await renderForm({
      routes: {
        'POST /referrals': createErrorResponse(409, 'idempotency_key_reused'),
      },
    });
    await fillForm();
    await submitForm();
    await screen.findByText(/An earlier version was already received/);
    await submitForm();
    await waitFor(() => expect(new Set(listKeys(server)).size).toBe(2));
  });

  test('loses its draft at sign-out', async () => {
    const { store } = await renderForm();
    await enterText('industry', '物流');
    expect((await readDraft()).values.industry).toBe('物流');
    await act(() => store.dispatch(endSession()));
    await waitFor(async () => expect(await readDraft()).toBeNull());
  });
});

test('an edit that loses the race with staff keeps the text and says why', async () => {
  const { server } = await renderForm({
    params: { referralId: '1' },
    routes: {
      'GET /referrals/1': createReferral(),
      'PUT /referrals/1': createErrorResponse(409, 'referral_not_editable'),
    },
  });
  await enterText('industry', '物流');
  server.routes['GET /referrals/1'] = createReferral([
    'submitted',
    'reviewing',
  ]);

  await fireEventAsync.press(getButton('Save changes'));

  await waitFor(() =>
    expect(screen.getAllByText(/can no longer be edited/)).toHaveLength(2),
  );
  expect(getButton('Save changes')).toBeDisabled();
  expect(getInput('industry')).toHaveDisplayValue('物流');
});
