import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pickImages } from '../../../media/images';
import {
  createErrorResponse,
  renderScreen,
  simulateTimeout,
} from '../../../testing';
import { MAX_FEEDBACK_LENGTH, MAX_SCREENSHOT_BYTES } from '../feedbackSchema';
import { FeedbackScreen } from '../screens/FeedbackScreen';

jest.mock('../../../media/images', () => ({ pickImages: jest.fn() }));

const ROUTE = 'POST /feedback';
const IMAGE = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));
const getSentFields = server =>
  Object.fromEntries(server.getRequests(ROUTE)[0].body);

async function renderForm({
  text = '报告太慢',
  response = { id: '1' },
  ...options
} = {}) {
  const result = await renderScreen(FeedbackScreen, {
    routes: { [ROUTE]: response },
    ...options,
  });
  await fireEvent.changeText(screen.getByLabelText('Your message'), text);
  return result;
}

async function addScreenshot(selection = { isDenied: false, images: [IMAGE] }) {
  pickImages.mockResolvedValue(selection);
  await pressButton(/^Add a screenshot/);
}

test('sends the category, the text and the screenshot', async () => {
  const { server } = await renderForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Bug' }));
  await addScreenshot();
  await pressButton('Send feedback');

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  expect(getSentFields(server)).toEqual({
    category: 'bug',
    text: '报告太慢',
    screenshot: IMAGE.uri,
  });
});

test('omits a removed screenshot', async () => {
  const { server } = await renderForm();
  await addScreenshot();
  await pressButton('Remove screenshot');
  await pressButton('Send feedback');

  expect(getSentFields(server)).not.toHaveProperty('screenshot');
});

test.each([
  ['blank', ' \n', 'Write your message'],
  ['excessive', 'a'.repeat(MAX_FEEDBACK_LENGTH + 1), /^Use at most 2,000/],
])('rejects %s text at the field', async (description, text, message) => {
  const { server } = await renderForm({ text });
  await pressButton('Send feedback');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('keeps the text at the daily limit', async () => {
  await renderForm({
    response: createErrorResponse(429, 'feedback_limit_reached'),
  });
  await pressButton('Send feedback');

  expect(await screen.findByText(/feedback limit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('报告太慢');
});

test('repeats the Idempotency-Key after a timeout', async () => {
  const { server } = await renderForm({ response: simulateTimeout });
  await pressButton('Send feedback');
  await screen.findByText(/taking too long/);
  await pressButton('Send feedback');

  const keys = server
    .getRequests(ROUTE)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('explains denied photo access', async () => {
  await renderForm();
  await addScreenshot({ isDenied: true, images: [] });

  expect(screen.getByText(/^Photo access is off/)).toBeOnTheScreen();
});

test('rejects an oversized screenshot before sending', async () => {
  const { services } = await renderForm();
  services.files.getSize.mockResolvedValue(MAX_SCREENSHOT_BYTES + 1);
  await addScreenshot();

  expect(screen.getByText(/too large/)).toBeOnTheScreen();
  expect(screen.queryByText('Screenshot attached')).toBeNull();
});

test('disables sending offline', async () => {
  await renderForm({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
});
