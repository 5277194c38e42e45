import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {PhotoLibrary} from '../Device';

const ANDROID_10 = 29;

async function mayAddPhotos(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (
      Platform.Version >= ANDROID_10 ||
      (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === 'granted'
    );
  }
  // The library reads the photo back, so add-only access would prompt twice or fail.
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
  return status === 'granted' || status === 'limited';
}

export const photoLibrary: PhotoLibrary = {
  async save(uri) {
    if (!(await mayAddPhotos())) {
      return 'denied';
    }
    await CameraRoll.saveAsset(uri, {type: 'photo'});
    return 'saved';
  },
};
