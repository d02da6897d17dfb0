import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { createPushAction } from '../../notifications/utils/pushRoutes';
import { ReferralDetailScreen } from '../screens/ReferralDetailScreen';
import { ReferralsScreen } from '../screens/ReferralsScreen';
import { SUCCESS_SEQUENCE } from '../utils/statuses';
import { createReferral } from './fixtures';

const renderList = response =>
  renderScreen(ReferralsScreen, { routes: { 'GET /referrals': response } });

async function renderDetail(referral) {
  const result = await renderScreen(ReferralDetailScreen, {
    params: { referralId: '1' },
    routes: { 'GET /referrals/1': referral },
  });
  await screen.findByText('Progress');
  return result;
}

test('a failed list can be retried', async () => {
  const { server } = await renderList(createErrorResponse(503, 'unavailable'));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.routes['GET /referrals'] = { items: [], nextCursor: null };
  await fireEventAsync.press(retryButton);
  expect(await screen.findByText('No referrals yet')).toBeOnTheScreen();
});

test('the list shows the status and the reward', async () => {
  const items = [createReferral(SUCCESS_SEQUENCE, { reward: '8000.00' })];
  await renderList({ items, nextCursor: null });
  expect(
    await screen.findByRole('button', { name: /Successful.*reward ¥8,000$/ }),
  ).toBeOnTheScreen();
});

test.each(['submitted', 'reviewing', 'matched', 'closed_declined'])(
  'no reward is shown at %s',
  async status => {
    await renderDetail(createReferral([status], { reward: '8000.00' }));
    expect(screen.queryByTestId('referral-reward')).toBeNull();
  },
);

test('a success without an amount shows a pending reward', async () => {
  await renderDetail(createReferral(SUCCESS_SEQUENCE));
  expect(screen.getByText('To be confirmed')).toBeOnTheScreen();
});

test('a referral under review has upcoming steps and no edit button', async () => {
  await renderDetail(createReferral(['submitted', 'reviewing']));
  expect(screen.getAllByLabelText(/Not reached yet/)).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Edit referral' })).toBeNull();
});

test('a declined referral has no upcoming steps', async () => {
  await renderDetail(createReferral(['submitted', 'closed_declined']));
  expect(screen.queryByLabelText(/Not reached yet/)).toBeNull();
});

test('offline, a referral is readable and cannot be edited', async () => {
  const { setOnline } = await renderDetail(createReferral());
  await setOnline(false);
  expect(screen.getByText(/Offline – data as of/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit referral' })).toBeDisabled();
});

test('a referral push opens its detail', () => {
  expect(
    createPushAction({ type: 'referral', referralId: '1' }).payload,
  ).toEqual({ name: 'ReferralDetail', params: { referralId: '1' } });
});
