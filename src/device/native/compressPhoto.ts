import type {Image} from 'react-native-nitro-image';
import type {Photo} from 'react-native-vision-camera';
import {toUri} from './fileUris';

const LONG_SIDE_PIXELS = 1600;
const JPEG_QUALITY_PERCENT = 80;

async function saveSmall(image: Image): Promise<string> {
  const scale = Math.min(
    1,
    LONG_SIDE_PIXELS / Math.max(image.width, image.height),
  );
  const small = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return small
    .saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT)
    .finally(() => small.dispose());
}

/**
 * Answers with the URI of an upright, temporary JPEG that is small enough for poor Wi-Fi.
 * Frees the photo and each bitmap at once, since a clerk takes 200 a day.
 */
export async function compressPhoto(photo: Photo): Promise<string> {
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  return toUri(await saveSmall(image).finally(() => image.dispose()));
}
