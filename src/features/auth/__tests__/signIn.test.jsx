import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  createErrorResponse,
  renderApp,
  simulateTimeout,
  TEST_USER,
} from '../../../testing';

const CODE = '482913';

function renderSignIn(routes, options) {
  return renderApp({
    user: null,
    routes: {
      'GET /auth/options': { isPhoneAvailable: true },
      'POST /auth/code': { expiresInSeconds: 600, resendInSeconds: 60 },
      'POST /auth/verify': ({ body }) =>
        body.code === CODE
          ? { accessToken: 'new-token', user: TEST_USER }
          : createErrorResponse(401, 'invalid_code'),
      'GET /me': TEST_USER,
      ...routes,
    },
    ...options,
  });
}

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));
const getCodeCells = () => screen.getAllByLabelText('Code digit');
const getEnteredCode = () =>
  getCodeCells()
    .map(cell => cell.props.value)
    .join('');
const findHomeTab = () =>
  screen.findByRole('tab', { name: 'Home', selected: true });

/** Emits a native edit's two events; userEvent fails when sign-in unmounts the cell. */
function enterText(cellIndex, text) {
  const cell = getCodeCells()[cellIndex];
  return act(async () => {
    fireEvent(cell, 'change', { nativeEvent: { text } });
    fireEvent.changeText(cell, text);
  });
}

async function submitEmail(email = TEST_USER.email) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send code');
}

async function submitPhone(phone) {
  await userEvent.press(await screen.findByRole('radio', { name: 'Phone' }));
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  await pressButton('Send code');
}

async function renderCodeStep(routes) {
  const result = await renderSignIn(routes);
  await submitEmail();
  await screen.findByText('Valid for 10 minutes');
  return result;
}

describe('requesting a code', () => {
  test.each([' officer@example.com ', 'officer＠example.com'])(
    'normalizes the address "%s"',
    async email => {
      const { server } = await renderSignIn();
      await submitEmail(email);

      expect(server.getRequests('POST /auth/code')[0].body).toEqual({
        identifier: 'officer@example.com',
      });
    },
  );

  test('rejects a malformed address without a request', async () => {
    const { server } = await renderSignIn();
    await submitEmail('officer@');

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code')).toHaveLength(0);
  });

  test('prefixes a phone number with +86 by default', async () => {
    const { server } = await renderSignIn();
    await submitPhone('13800138000');

    expect(server.getRequests('POST /auth/code')[0].body).toEqual({
      identifier: '+8613800138000',
    });
  });

  test('rejects an incomplete phone number', async () => {
    await renderSignIn();
    await submitPhone('1380013');

    expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
  });

  test('offers e-mail only when SMS is unavailable', async () => {
    await renderSignIn({ 'GET /auth/options': { isPhoneAvailable: false } });

    expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('is disabled offline, with "Connect to sign in"', async () => {
    await renderSignIn({}, { isOnline: false });

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  test('shows "Connect to sign in" after a timeout', async () => {
    await renderSignIn({ 'POST /auth/code': simulateTimeout });
    await submitEmail();

    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });

  test.each([
    [422, 'invalid_identifier', /can't send a code there/],
    [422, 'phone_unavailable', /Phone sign-in is unavailable/],
    [429, 'resend_too_soon', /sent a moment ago/],
    [429, 'code_limit_reached', /Too many codes requested today/],
    [429, 'sign_in_locked', /Too many wrong codes/],
    [503, 'delivery_failed', /couldn't send the code/],
  ])('explains the error %i %s', async (status, code, expectedMessage) => {
    await renderSignIn({
      'POST /auth/code': createErrorResponse(status, code),
    });
    await submitEmail();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('clears the error when the method changes', async () => {
    await renderSignIn({
      'POST /auth/code': createErrorResponse(503, 'delivery_failed'),
    });
    await submitPhone('13800138000');
    await screen.findByRole('alert');
    await userEvent.press(screen.getByRole('radio', { name: 'E-mail' }));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reuses the pending code when the address is unchanged', async () => {
    const { server } = await renderCodeStep();
    await pressButton(/Change/);
    await pressButton('Send code');

    expect(await screen.findByText('Valid for 10 minutes')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code')).toHaveLength(1);
  });
});

describe('verifying a code', () => {
  test('opens Home after the sixth digit', async () => {
    await renderCodeStep();
    for (const [index, digit] of [...CODE].entries()) {
      await enterText(index, digit);
    }

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test.each([
    CODE,
    '482 913',
    `${CODE}\n`,
    `您的验证码是 ${CODE}，10 分钟内有效`,
  ])('submits the pasted text %j once', async text => {
    const { server } = await renderCodeStep();
    await enterText(0, text);
    await findHomeTab();

    expect(
      server.getRequests('POST /auth/verify').map(({ body }) => body),
    ).toEqual([{ identifier: TEST_USER.email, code: CODE }]);
  });

  test('ignores a letter', async () => {
    await renderCodeStep();
    await enterText(0, 'a');

    expect(getEnteredCode()).toBe('');
  });

  test('stores the token', async () => {
    await renderCodeStep();
    await enterText(0, CODE);
    await findHomeTab();

    expect(JSON.parse(await AsyncStorage.getItem('session'))).toMatchObject({
      accessToken: 'new-token',
    });
  });

  test('replaces a wrong code with a field error', async () => {
    await renderCodeStep();
    await enterText(0, '000000');

    expect(
      await screen.findByText('This code is wrong or has expired.'),
    ).toBeOnTheScreen();
    await waitFor(() => expect(getEnteredCode()).toBe(''));
  });

  test('asks for a new code after too many attempts', async () => {
    await renderCodeStep({
      'POST /auth/verify': createErrorResponse(429, 'too_many_attempts'),
    });
    await enterText(0, CODE);

    expect(await screen.findByText(/Request a new code/)).toBeOnTheScreen();
  });

  test('keeps the code after a timeout', async () => {
    await renderCodeStep({ 'POST /auth/verify': simulateTimeout });
    await enterText(0, CODE);
    await screen.findByText('Connect to sign in');

    expect(getEnteredCode()).toBe(CODE);
  });
});

describe('resending a code', () => {
  test('is unavailable during the countdown', async () => {
    await renderCodeStep();

    expect(screen.getByText(/^Resend in \d:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
  });

  test('restarts the countdown', async () => {
    const { server } = await renderCodeStep({
      'POST /auth/code': { expiresInSeconds: 600, resendInSeconds: 0 },
    });
    server.routes['POST /auth/code'] = {
      expiresInSeconds: 600,
      resendInSeconds: 60,
    };
    await pressButton('Resend code');

    expect(await screen.findByText(/^Resend in/)).toBeOnTheScreen();
  });
});
