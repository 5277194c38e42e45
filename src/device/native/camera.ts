import {Platform} from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import {getDefaultCameraDevice} from 'react-native-vision-camera';
import type {Camera, CameraAccess} from '../Device';
import {Viewfinder} from './Viewfinder';

function cameraPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

async function accessFor(status: PermissionStatus): Promise<CameraAccess> {
  if (status === 'denied' || status === 'blocked') {
    return 'denied';
  }
  // Asked here because useCameraDevice cannot tell a missing camera from one that is loading.
  return status === 'granted' && (await getDefaultCameraDevice('back'))
    ? 'granted'
    : 'absent';
}

export const camera: Camera = {
  requestAccess: async () => accessFor(await request(cameraPermission())),
  checkAccess: async () => accessFor(await check(cameraPermission())),
  Viewfinder,
};
