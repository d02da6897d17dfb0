import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

// About 350 dpi on an A4 page. A limit on area keeps long screenshots legible.
const MAX_PIXEL_COUNT = 12_000_000;
const JPEG_QUALITY = 0.85;

/**
 * Encodes the image at `uri`, HEIC included, as a JPEG of at most
 * MAX_PIXEL_COUNT pixels. Resolves to `{uri, name, mimeType}`.
 */
export async function convertToJpeg(uri, name) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      const original = image;
      image = await context
        .resize({ width: Math.floor(image.width * scale) })
        .renderAsync();
      original.release();
    }
    const result = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return {
      uri: result.uri,
      name: `${name.replace(/\.[^.]*$/, '')}.jpg`,
      mimeType: 'image/jpeg',
    };
  } finally {
    image.release();
    context.release();
  }
}

/**
 * Requests photo access and opens the library. Resolves to `{isDenied, images}`,
 * with the results of `convertToJpeg`; `images` is empty after a cancellation.
 */
export async function pickImages({ selectionLimit }) {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { isDenied: true, images: [] };

  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  const images = [];
  // Sequential conversion keeps one decoded bitmap in memory at a time.
  for (const { uri, fileName } of assets ?? []) {
    images.push(await convertToJpeg(uri, fileName ?? uri.split('/').pop()));
  }
  return { isDenied: false, images };
}
