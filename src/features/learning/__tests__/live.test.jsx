import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { createErrorResponse, renderApp, renderScreen } from '../../../testing';
import { LearningScreen } from '../screens/LearningScreen';
import { LiveSessionScreen } from '../screens/LiveSessionScreen';
import { createLiveSession, pressButton } from './fixtures';

const REMINDER_ROUTE = 'PUT /live/s1/reminder';
const STREAM_URL = 'https://video.example.test/stream';

function renderLiveTab(fields, routes) {
  const session = createLiveSession(fields);
  return renderScreen(LearningScreen, {
    params: { tab: 'live' },
    routes: {
      'GET /live': () => ({ items: [{ ...session }] }),
      [REMINDER_ROUTE]: ({ body }) => {
        session.hasReminder = body.enabled;
      },
      ...routes,
    },
  });
}

const renderStream = (watchUrl = STREAM_URL) =>
  renderScreen(LiveSessionScreen, {
    params: { liveSessionId: 's1' },
    routes: { 'GET /live/s1': createLiveSession({ state: 'live', watchUrl }) },
  });

async function callWebViewProp(name, event) {
  const { props } = await screen.findByTestId('stream');
  return act(async () => props[name](event));
}

test('the reminder is saved and asks for the push permission', async () => {
  const { server, services } = await renderLiveTab();

  await fireEventAsync.press(await screen.findByRole('switch'));

  await waitFor(() => expect(services.push.register).toHaveBeenCalledWith());
  expect(server.getRequests(REMINDER_ROUTE)[0].body).toEqual({ enabled: true });
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a refused reminder is switched off again', async () => {
  const refusal = createErrorResponse(409, 'live_session_started');
  await renderLiveTab({}, { [REMINDER_ROUTE]: refusal });

  await fireEventAsync.press(await screen.findByRole('switch'));

  await screen.findByText('This course is already due to start.');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a reminder without the push permission shows a warning', async () => {
  await renderLiveTab({ hasReminder: true });

  expect(await screen.findByText(/^Your reminders can't/)).toBeOnTheScreen();
});

test.each([
  ['live', 'Watch live'],
  ['ended', 'Watch replay'],
])('a session in state %s opens its page', async (state, label) => {
  const { onNavigate } = await renderLiveTab({ state, watchUrl: STREAM_URL });

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith('LiveSession', {
    liveSessionId: 's1',
  });
});

test('the stream shows a loading state until its page loads', async () => {
  await renderStream();
  await screen.findByText('Opening the course…');

  await callWebViewProp('onLoad');

  expect(screen.queryByText('Opening the course…')).toBeNull();
});

test.each(['onError', 'onHttpError'])('%s offers a retry', async name => {
  await renderStream();
  await callWebViewProp(name);

  await pressButton('Try again');

  expect(screen.getByTestId('stream')).toHaveProp('source', {
    uri: STREAM_URL,
  });
});

test.each([
  ['https://video.example.test/next', true],
  ['http://video.example.test/next', false],
  ['intent://video', false],
  ['file:///video', false],
])('a navigation to %s is allowed: %s', async (url, expected) => {
  await renderStream();

  const request = { url };
  const result = await callWebViewProp('onShouldStartLoadWithRequest', request);

  expect(result).toBe(expected);
});

test('a stream that failed offline loads on reconnection', async () => {
  const { setOnline } = await renderStream();
  await callWebViewProp('onError');
  await setOnline(false);
  await screen.findByText(/^Connect to watch courses/);

  await setOnline(true);

  expect(screen.getByTestId('stream')).toBeOnTheScreen();
});

test('a loaded stream stays open offline', async () => {
  const { setOnline } = await renderStream();
  await callWebViewProp('onLoad');

  await setOnline(false);

  expect(screen.getByTestId('stream')).toBeOnTheScreen();
});

test('offline, a reminder is disabled with an explanation', async () => {
  const { setOnline } = await renderLiveTab();
  await screen.findByRole('switch');

  await setOnline(false);

  expect(screen.getByText(/^Connect to watch courses/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('an unannounced navigation to http closes the page', async () => {
  await renderStream();

  await callWebViewProp('onNavigationStateChange', { url: 'http://a.test' });

  expect(screen.queryByTestId('stream')).toBeNull();
});

test('an http stream address is not loaded', async () => {
  await renderStream('http://video.example.test');

  await screen.findByText(/address isn't secure/);
  expect(screen.queryByTestId('stream')).toBeNull();
});

test('a tap on the reminder opens its session', async () => {
  const { services } = await renderApp({
    routes: { 'GET /live/s1': createLiveSession() },
  });
  const [onTap] = services.push.subscribeToTaps.mock.lastCall;

  await act(async () => onTap({ type: 'live', liveSessionId: 's1' }));

  expect(await screen.findByText(/^Starts: /)).toBeOnTheScreen();
});
