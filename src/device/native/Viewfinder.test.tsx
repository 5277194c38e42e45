import {render, screen} from '@testing-library/react-native';
import {useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';
import {Viewfinder} from './Viewfinder';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: jest.fn(() => ({position: 'back'})),
  usePhotoOutput: jest.fn(),
}));

function showViewfinder(isActive = true) {
  render(<Viewfinder ref={null} isActive={isActive} onError={jest.fn()} />);
}

it('shows nothing until the camera is found', () => {
  useCameraDevice.mockReturnValueOnce(undefined);

  showViewfinder();

  expect(screen.toJSON()).toBeNull();
});

it('asks for JPEG, where iOS would give HEIC', () => {
  showViewfinder();

  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});

it('turns the photo as the screen is turned, since a voucher lies flat', () => {
  showViewfinder();

  expect(screen.root).toHaveProp('orientationSource', 'interface');
});

it('stops the camera while its screen is out of sight', () => {
  showViewfinder(false);

  expect(screen.root).toHaveProp('isActive', false);
});
