import type {Photo} from 'react-native-vision-camera';
import {toUri} from './fileUris';

const LONG_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 80;

/** Answers with the URI of a temporary JPEG that is small enough for poor Wi-Fi. */
export async function compressPhoto(photo: Photo): Promise<string> {
  const image = await photo.toImageAsync();
  const scale = Math.min(
    1,
    LONG_SIDE_PIXELS / Math.max(image.width, image.height),
  );
  const resized = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return toUri(await resized.saveToTemporaryFileAsync('jpg', JPEG_QUALITY));
}
