import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from '../images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `file:///out.${format}` }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('a HEIC image becomes a JPEG file', async () => {
  mockImage(800, 600);
  expect(await convertToJpeg('file:///in', 'IMG_1.HEIC')).toEqual({
    uri: 'file:///out.jpeg',
    name: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
  });
});

test.each([
  [8000, 6000, [[{ width: 4000 }]]],
  [6000, 8000, [[{ width: 3000 }]]],
  [1080, 9000, []],
])('a %d by %d image is resized with %j', async (width, height, calls) => {
  const context = mockImage(width, height);
  await convertToJpeg('file:///in', 'page');
  expect(context.resize.mock.calls).toEqual(calls);
});
