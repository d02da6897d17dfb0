import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { StatementCameraScreen } from '../screens/StatementCameraScreen';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View testID="camera" {...props} />;
  }
  return { CameraView };
});
jest.mock('../../../media/images', () => ({
  convertToJpeg: async (uri, name) => ({
    uri,
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
  }),
}));

const getButton = name => screen.getByRole('button', { name });
const pressButton = name => fireEventAsync.press(getButton(name));
const emitCameraEvent = name =>
  fireEventAsync(screen.getByTestId('camera'), name);

async function takePhoto() {
  await emitCameraEvent('cameraReady');
  await pressButton('Take photo');
}

beforeEach(async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///page.jpg' });
  await renderScreen(StatementCameraScreen, {
    params: { files: [], parentRouteKey: 'parent' },
  });
});

test('the shutter is disabled until the camera is ready', async () => {
  expect(getButton('Take photo')).toBeDisabled();
  await emitCameraEvent('cameraReady');
  expect(getButton('Take photo')).toBeEnabled();
});

test('an accepted photo advances the page number', async () => {
  await takePhoto();
  await pressButton('Next page');
  expect(screen.getByText('Page 2')).toBeVisible();
});

test('Retake discards the photo', async () => {
  await takePhoto();
  await pressButton('Retake');
  expect(screen.queryByLabelText('Page 1.jpg')).toBeNull();
  expect(screen.getByText('Page 1')).toBeVisible();
});

test('a failed capture is reported and can be repeated', async () => {
  mockTakePicture.mockRejectedValue(new Error('Capture failed'));
  await takePhoto();
  expect(await screen.findByText(/Couldn’t take the photo/)).toBeOnTheScreen();
  expect(getButton('Take photo')).toBeEnabled();
});

test('a camera that cannot start leads to the other sources', async () => {
  await emitCameraEvent('mountError');
  expect(getButton('Choose another way')).toBeEnabled();
});
