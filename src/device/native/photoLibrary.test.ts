import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {request} from 'react-native-permissions';
import {photoLibrary} from './photoLibrary';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

const SLIP = 'file:///documents/kept/slip.png';

function holdPhone(system, version) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

it('saves without asking from Android 10 on', async () => {
  holdPhone('android', 29);

  expect(await photoLibrary.save(SLIP)).toBe('saved');
  expect(request).not.toHaveBeenCalled();
});

it.each([
  ['android', 28, 'android.permission.WRITE_EXTERNAL_STORAGE'],
  ['ios', '18.0', 'ios.permission.PHOTO_LIBRARY'],
])('on %s %s asks for %s alone', async (system, version, permission) => {
  holdPhone(system, version);

  await photoLibrary.save(SLIP);

  expect(request.mock.calls).toEqual([[permission]]);
});

it("saves with iOS's limited access, and into no album", async () => {
  holdPhone('ios', '18.0');
  request.mockResolvedValueOnce('limited');

  await photoLibrary.save(SLIP);

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(SLIP, {type: 'photo'});
});

it.each([
  ['android', 28, 'denied'],
  ['android', 28, 'blocked'],
  ['ios', '18.0', 'blocked'],
])(
  'on %s %s saves nothing when access is %s',
  async (system, version, status) => {
    holdPhone(system, version);
    request.mockResolvedValueOnce(status);

    expect(await photoLibrary.save(SLIP)).toBe('denied');
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  },
);
