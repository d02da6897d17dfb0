import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { Button } from '../../../components';
import { renderScreen, simulateTimeout } from '../../../testing';
import { NewStatementScreen } from '../screens/NewStatementScreen';
import { COMPANY, createStatement } from './fixtures';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const UPLOAD_ROUTE = 'POST /statements/uploads';
const findButton = name => screen.findByRole('button', { name });

async function pressButton(name) {
  const button = await findButton(name);
  // The handler's promise is not returned: an upload can stay pending.
  await act(async () => {
    fireEvent.press(button);
  });
}

const renderSources = options =>
  renderScreen(NewStatementScreen, {
    params: { creditCode: COMPANY.creditCode },
    ...options,
  });

async function chooseFile() {
  getDocumentAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///a.pdf', name: '报表.pdf', mimeType: 'application/pdf' },
    ],
  });
  await pressButton(/Choose a file/);
  await screen.findByText('报表.pdf');
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [/Take photos/, Camera.requestCameraPermissionsAsync, 'Camera access is off'],
  [/Choose photos/, requestMediaLibraryPermissionsAsync, 'Photo access is off'],
])(
  'a denial after %s leaves the other sources enabled',
  async (name, requestPermission, title) => {
    requestPermission.mockResolvedValue({ granted: false });
    await renderSources();
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton(name);
    await screen.findByText(title);
    expect(await findButton(/Choose a file/)).toBeEnabled();
    expect(await findButton(/Type the figures/)).toBeEnabled();
  },
);

test('files over the size limit cannot be sent', async () => {
  const { services } = await renderSources();
  services.files.getSize.mockResolvedValue(40e6);
  await chooseFile();
  expect(screen.getByText(/over 30 MB/)).toBeVisible();
  expect(await findButton('Upload and read')).toBeDisabled();
});

test('a retried upload repeats its Idempotency-Key', async () => {
  const { server, onNavigate } = await renderSources({
    routes: { [UPLOAD_ROUTE]: simulateTimeout },
  });
  await chooseFile();
  await pressButton('Upload and read');
  await screen.findByText('Not uploaded');
  server.routes[UPLOAD_ROUTE] = createStatement();
  await pressButton('Upload and read');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('StatementReview', {
      statementId: 's1',
    }),
  );
  const keys = server
    .getRequests(UPLOAD_ROUTE)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('cancelling an upload keeps the files and shows no error', async () => {
  const { server } = await renderSources({
    routes: { [UPLOAD_ROUTE]: () => new Promise(() => {}) },
  });
  await chooseFile();
  await pressButton('Upload and read');
  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  await pressButton('Cancel');
  expect(await findButton('Upload and read')).toBeEnabled();
  expect(screen.queryByText('Not uploaded')).toBeNull();
});

test('the sources are disabled offline with an explanation', async () => {
  await renderSources({ isOnline: false });
  expect(await findButton(/Take photos/)).toBeDisabled();
  expect(
    screen.getByText('Connect to upload or start a statement'),
  ).toBeVisible();
});

const Stack = createNativeStackNavigator();

function PreviousScreen({ navigation }) {
  const openSources = () =>
    navigation.navigate('NewStatement', { creditCode: COMPANY.creditCode });
  return <Button label="Open" onPress={openSources} />;
}

function StackWithPreviousScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="NewStatement" component={NewStatementScreen} />
    </Stack.Navigator>
  );
}

test('going back from a change of company keeps the chosen files', async () => {
  await renderScreen(StackWithPreviousScreen);
  await pressButton('Open');
  await chooseFile();
  await pressButton('Change');
  await screen.findByText('Choose the company');
  await pressButton('Back');

  expect(await screen.findByText('报表.pdf')).toBeVisible();
});
