import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PushPermissionBanner, usePushRegistration } from '..';
import { Button } from '../../../components';
import { renderScreen } from '../../../testing';
import { setAppState } from '../../../testing/appState';
import { useCreateReport } from '../../reports/hooks/useCreateReport';

const DEVICE = { provider: 'fcm', token: 'device-token' };

function PermissionScreen({ route }) {
  usePushRegistration();
  const [createReport] = useCreateReport();
  return (
    <>
      <PushPermissionBanner {...route.params} />
      <Button label="Generate" onPress={() => createReport({})} />
    </>
  );
}

/** `permission.status` is the system's state, and `answer` the user's reply to a prompt. */
async function renderPermission({ status, answer, ...options }) {
  const permission = { status, promptCount: 0 };
  async function register({ shouldPrompt = true } = {}) {
    if (shouldPrompt) {
      permission.promptCount += 1;
      // Android stays undetermined after the first refusal.
      if (answer === 'denied') return { status: 'denied' };
      permission.status = answer;
    }
    const device = permission.status === 'granted' ? DEVICE : undefined;
    return { status: permission.status, device };
  }
  const app = await renderScreen(PermissionScreen, {
    push: { register },
    routes: { 'PUT /me/push-token': null, 'POST /reports': { id: '1' } },
    ...options,
  });
  const getSentDevices = () =>
    app.server.getRequests('PUT /me/push-token').map(({ body }) => body);
  return { ...app, permission, getSentDevices };
}

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

test('neither prompts nor warns at the first start', async () => {
  const { permission } = await renderPermission({ status: 'undetermined' });

  expect(permission.promptCount).toBe(0);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('registers at start when the permission is already granted', async () => {
  const { getSentDevices } = await renderPermission({ status: 'granted' });

  expect(getSentDevices()).toEqual([DEVICE]);
});

test('registers after an offline start when the network returns', async () => {
  const { getSentDevices, setOnline } = await renderPermission({
    status: 'granted',
    isOnline: false,
  });

  await setOnline(true);

  expect(getSentDevices()).toEqual([DEVICE]);
});

test('registers a changed token', async () => {
  const { getSentDevices, services } = await renderPermission({
    status: 'granted',
  });
  const [onChange] = services.push.subscribeToToken.mock.lastCall;

  await act(async () => onChange({ ...DEVICE, token: 'next-token' }));

  expect(getSentDevices().at(-1).token).toBe('next-token');
});

test('prompts at the first report and registers', async () => {
  const { getSentDevices } = await renderPermission({
    status: 'undetermined',
    answer: 'granted',
  });

  await pressButton('Generate');

  expect(getSentDevices()).toEqual([DEVICE]);
});

test('does not prompt again after a refusal', async () => {
  const { permission } = await renderPermission({
    status: 'undetermined',
    answer: 'denied',
  });

  await pressButton('Generate');
  await returnToForeground();
  await pressButton('Generate');

  expect(permission.promptCount).toBe(1);
});

test('the banner opens the settings when denied', async () => {
  await renderPermission({ status: 'denied' });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a permission granted in the settings hides the banner and registers', async () => {
  const { permission, getSentDevices } = await renderPermission({
    status: 'denied',
  });

  permission.status = 'granted';
  await returnToForeground();

  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(getSentDevices()).toEqual([DEVICE]);
});

test('the banner offers the prompt on a device that was never asked', async () => {
  const { getSentDevices } = await renderPermission({
    status: 'undetermined',
    answer: 'granted',
    params: { expectsPushes: true },
  });

  await pressButton('Turn on');

  expect(getSentDevices()).toEqual([DEVICE]);
});
