import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';
import {getDefaultCameraDevice} from 'react-native-vision-camera';
import {camera} from './camera';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(async () => ({position: 'back'})),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('on %s asks for %s', async (system, permission) => {
  jest.replaceProperty(Platform, 'OS', system);

  await camera.requestAccess();

  expect(request.mock.calls).toEqual([[permission]]);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'absent'],
])('takes the answer "%s" as %s', async (status, access) => {
  request.mockResolvedValueOnce(status);

  expect(await camera.requestAccess()).toBe(access);
});

it('tells a phone with no back camera from one that allows it', async () => {
  getDefaultCameraDevice.mockResolvedValueOnce(undefined);

  expect(await camera.requestAccess()).toBe('absent');
});

it('looks again after Settings without asking', async () => {
  check.mockResolvedValueOnce('granted');

  expect(await camera.checkAccess()).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});
