import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

import { sessionExpired } from '../../../store/slices/sessionSlice';
import { createErrorResponse, renderApp, TEST_USER } from '../../../testing';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

async function renderProfile({ routes, ...options } = {}) {
  let account = options.user ?? TEST_USER;
  const result = await renderApp({
    routes: {
      'GET /me': () => account,
      'PATCH /me': ({ body }) => {
        account = { ...account, ...body };
        return account;
      },
      'POST /auth/sign-out': null,
      ...routes,
    },
    ...options,
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  return result;
}

async function editField(label, text) {
  await pressButton(/^Name, /);
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function selectPreference(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function signOut() {
  await pressButton('Sign out');
  const dialog = screen.UNSAFE_getByProps({ role: 'alertdialog' });
  await userEvent.press(
    within(dialog).getByRole('button', { name: 'Sign out' }),
  );
  await screen.findByRole('button', { name: 'Send code' });
}

test('identifies a phone account by its number', async () => {
  await renderProfile({
    user: {
      ...TEST_USER,
      email: null,
      reportEmail: null,
      phone: '+8613800138000',
    },
  });

  expect(screen.getByText('Account phone number')).toBeOnTheScreen();
  expect(screen.getAllByText('+8613800138000')).toHaveLength(2);
});

test.each([
  ['Statements', 'Financial Analysis'],
  ['Bookmarks', 'Bookmarks'],
  ['My referrals', 'My referrals'],
  ['Notifications', 'Notifications'],
  [/^Feedback/, 'Feedback'],
])('the row %s opens the screen %s', async (rowName, title) => {
  await renderProfile();
  await pressButton(rowName);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('editing the account', () => {
  test('shows the saved name on Profile', async () => {
    await renderProfile();
    await editField('Name', ' 信贷一部 ');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Name, 信贷一部' }),
    ).toBeOnTheScreen();
  });

  test('sends a blank report e-mail as null', async () => {
    const { server } = await renderProfile();
    await editField('Report e-mail', ' ');
    await pressButton('Save');

    expect(server.getRequests('PATCH /me')[0].body.reportEmail).toBeNull();
  });

  test('rejects a malformed report e-mail', async () => {
    await renderProfile();
    await editField('Report e-mail', 'reports@');
    await pressButton('Save');

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
  });

  test('keeps the input after a failed save', async () => {
    await renderProfile({
      routes: { 'PATCH /me': createErrorResponse(503, 'database_unavailable') },
    });
    await editField('Name', '信贷一部');
    await pressButton('Save');

    expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('信贷一部');
  });

  test('asks before discarding changes', async () => {
    await renderProfile();
    await editField('Name', '信贷一部');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('disables Save offline', async () => {
    await renderProfile({ isOnline: false });
    await editField('Name', '信贷一部');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('preferences', () => {
  test('translates the app into the selected language', async () => {
    await renderProfile();
    await selectPreference(/^Language/, '简体中文');

    expect(await screen.findByRole('tab', { name: '我的' })).toBeOnTheScreen();
  });

  test('sends the selected language to the server', async () => {
    const { server } = await renderProfile();
    await selectPreference(/^Language/, '简体中文');

    await waitFor(() =>
      expect(server.getRequests('PATCH /me').map(({ body }) => body)).toEqual([
        { language: 'zh' },
      ]),
    );
  });

  test('restores the selected theme after a restart', async () => {
    await renderProfile();
    await selectPreference(/^Appearance/, 'Dark');
    await screen.unmountAsync();
    await renderProfile();

    expect(
      screen.getByRole('button', { name: 'Appearance, Dark' }),
    ).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const { server } = await renderProfile();
    await signOut();

    expect(server.getRequests('POST /auth/sign-out')[0].headers).toMatchObject({
      Authorization: 'Bearer test-token',
    });
  });

  test('deletes the stored token offline', async () => {
    await renderProfile({ isOnline: false });
    await signOut();

    expect(await AsyncStorage.getItem('session')).not.toContain('test-token');
  });
});

test('asks before discarding typed feedback', async () => {
  await renderProfile();
  await pressButton(/^Feedback/);
  fireEvent.changeText(screen.getByLabelText('Your message'), '报告太慢');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('deleting the account', () => {
  async function openConfirmation(response) {
    const result = await renderProfile({ routes: { 'DELETE /me': response } });
    await AsyncStorage.setItem('user/recentSearches', '["澜屿"]');
    result.services.files.clear.mockClear();
    await pressButton('Delete account');
    await pressButton('Delete my account');
    return result;
  }

  test('sends nothing after a cancellation', async () => {
    const { server } = await openConfirmation(null);
    await pressButton('Cancel');

    expect(server.getRequests('DELETE /me')).toEqual([]);
  });

  test.each([
    ['a success', null, 'Your account has been deleted'],
    [
      'a 401',
      createErrorResponse(401, 'invalid_token'),
      /before the deletion was confirmed/,
    ],
  ])('clears the phone after %s', async (description, response, message) => {
    const { services } = await openConfirmation(response);
    await pressButton('Delete');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('user/recentSearches')).toBeNull();
    expect(await AsyncStorage.getItem('session')).not.toContain(
      TEST_USER.email,
    );
    expect(services.files.clear).toHaveBeenCalled();
  });

  test('is confirmed when the revoked token ends the session before the response', async () => {
    const { server, store } = await openConfirmation(null);
    server.routes['DELETE /me'] = () => {
      store.dispatch(sessionExpired());
      return null;
    };
    await pressButton('Delete');

    expect(
      await screen.findByText('Your account has been deleted'),
    ).toBeOnTheScreen();
  });

  test('keeps the session and the files after a failure', async () => {
    const { services } = await openConfirmation(
      createErrorResponse(503, 'database_unavailable'),
    );
    await pressButton('Delete');

    expect(await screen.findByText(/confirm the deletion/)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('session')).toContain('test-token');
    expect(services.files.clear).not.toHaveBeenCalled();
  });

  test('is disabled offline', async () => {
    await renderProfile({ isOnline: false });
    await pressButton('Delete account');

    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });
});
