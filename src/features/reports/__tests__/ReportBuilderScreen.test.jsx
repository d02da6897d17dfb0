import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  renderScreen,
  simulateTimeout,
  TEST_USER,
} from '../../../testing';
import { useAccountSync } from '../../account/hooks/useAccountSync';
import { ReportBuilderScreen } from '../screens/ReportBuilderScreen';
import {
  COMPANY,
  createReadyReport,
  createUnfinishedReport,
  CREDIT_CODE,
} from './fixtures';

const QUOTA = {
  limit: 20,
  used: 3,
  remaining: 17,
  resetsAt: '2026-01-05T16:00:00Z',
};
const PHONE_USER = {
  ...TEST_USER,
  email: null,
  reportEmail: null,
  phone: '+8613800000000',
};

function SignedInBuilder(screenProps) {
  useAccountSync();
  return <ReportBuilderScreen {...screenProps} />;
}

async function renderBuilder({ routes, ...options } = {}) {
  const result = await renderScreen(SignedInBuilder, {
    params: { creditCode: CREDIT_CODE },
    routes: {
      [`GET /companies/${CREDIT_CODE}`]: COMPANY,
      'GET /reports/quota': QUOTA,
      'POST /reports': createUnfinishedReport(),
      'GET /reports/r1': createUnfinishedReport(),
      ...routes,
    },
    ...options,
  });
  await screen.findByText(/reports left today/);
  return result;
}

const getGenerateButton = () =>
  screen.getByRole('button', { name: 'Generate' });
const pressGenerate = () => fireEventAsync.press(getGenerateButton());
const typeEmail = text =>
  fireEventAsync.changeText(screen.getByLabelText('Send the PDF to'), text);
const getKeys = server =>
  server
    .getRequests('POST /reports')
    .map(({ headers }) => headers['Idempotency-Key']);
const waitForProgress = () => screen.findByText('Build the report');

test('requests every group for the account address by default', async () => {
  const { server } = await renderBuilder();
  await pressGenerate();
  await waitForProgress();

  expect(server.getRequests('POST /reports')[0].body).toEqual({
    companyCode: CREDIT_CODE,
    emailTo: TEST_USER.reportEmail,
    groups: [
      'basic',
      'risk',
      'ownership',
      'operations',
      'intellectual_property',
      'history',
    ],
    language: 'en',
  });
});

test('omits a deselected group', async () => {
  const { server } = await renderBuilder();
  await fireEventAsync.press(
    screen.getByRole('checkbox', { name: /^History/ }),
  );
  await pressGenerate();
  await waitForProgress();

  expect(server.getRequests('POST /reports')[0].body.groups).not.toContain(
    'history',
  );
});

test('requires at least one group', async () => {
  await renderBuilder();
  await fireEventAsync.press(screen.getByText('Clear all'));
  await pressGenerate();

  expect(
    await screen.findByText('Select at least one section'),
  ).toBeOnTheScreen();
});

test('asks a phone user for an address', async () => {
  const { server } = await renderBuilder({ user: PHONE_USER });
  await pressGenerate();

  expect(await screen.findByText('Enter an e-mail address')).toBeOnTheScreen();
  expect(server.getRequests('POST /reports')).toHaveLength(0);
});

test("stores a phone user's first address in the session", async () => {
  const { server, store } = await renderBuilder({ user: PHONE_USER });
  server.routes['GET /me'] = { ...PHONE_USER, reportEmail: 'new@example.com' };
  await typeEmail('new@example.com');
  await pressGenerate();

  await waitFor(() =>
    expect(store.getState().session.user.reportEmail).toBe('new@example.com'),
  );
});

test('rejects a malformed address', async () => {
  await renderBuilder();
  await typeEmail('officer@');
  await pressGenerate();

  expect(
    await screen.findByText('Enter a valid e-mail address'),
  ).toBeOnTheScreen();
});

test('repeats the idempotency key after a timeout', async () => {
  const { server } = await renderBuilder({
    routes: { 'POST /reports': simulateTimeout },
  });
  await pressGenerate();
  await screen.findByText("Couldn't start the report");
  await pressGenerate();
  await waitFor(() => expect(getKeys(server)).toHaveLength(2));

  expect(getKeys(server)[0]).toEqual(expect.any(String));
  expect(getKeys(server)[1]).toBe(getKeys(server)[0]);
});

test('uses a new idempotency key for a changed request', async () => {
  const { server } = await renderBuilder({
    routes: { 'POST /reports': simulateTimeout },
  });
  await pressGenerate();
  await screen.findByText("Couldn't start the report");
  await typeEmail('other@example.com');
  await pressGenerate();
  await waitFor(() => expect(getKeys(server)).toHaveLength(2));

  expect(getKeys(server)[1]).not.toBe(getKeys(server)[0]);
});

test('shows the daily limit when the server refuses the request', async () => {
  await renderBuilder({
    routes: {
      'POST /reports': createErrorResponse(429, 'daily_limit_reached'),
    },
  });
  await pressGenerate();

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
});

test('disables Generate when no quota remains', async () => {
  await renderBuilder({
    routes: { 'GET /reports/quota': { ...QUOTA, used: 20, remaining: 0 } },
  });

  expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
  expect(getGenerateButton()).toBeDisabled();
});

test('disables Generate offline, with an explanation', async () => {
  const { setOnline } = await renderBuilder();
  await setOnline(false);

  expect(screen.getByText('Connect to generate a report.')).toBeOnTheScreen();
  expect(getGenerateButton()).toBeDisabled();
});

test('polls until the report is ready and then opens it', async () => {
  const responses = [
    createUnfinishedReport(),
    createUnfinishedReport({ state: 'generating' }),
  ];
  const { onNavigate } = await renderBuilder({
    routes: {
      'GET /reports/r1': () => responses.shift() ?? createReadyReport(),
    },
  });
  await pressGenerate();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ReportDetail', { reportId: 'r1' }),
  );
});

test('keeps polling when the first status requests fail', async () => {
  const failure = createErrorResponse(503, 'database_unavailable');
  const responses = [failure, failure];
  const { onNavigate } = await renderBuilder({
    routes: {
      'GET /reports/r1': () => responses.shift() ?? createReadyReport(),
    },
  });
  await pressGenerate();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ReportDetail', { reportId: 'r1' }),
  );
});
