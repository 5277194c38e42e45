import {useImperativeHandle, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from '../Device';
import {compressPhoto} from './compressPhoto';

export function Viewfinder({
  ref,
  isActive,
  onError,
}: ViewfinderProps): ReactNode {
  const device = useCameraDevice('back');
  // iOS would choose HEIC.
  const output = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await output.capturePhoto({}, {});
      try {
        return await compressPhoto(photo);
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={[output]}
        isActive={isActive}
        // A voucher lies flat, where the phone's sensor cannot tell which way is up.
        orientationSource="interface"
        resizeMode="contain"
        enableNativeTapToFocusGesture
        onError={onError}
      />
    )
  );
}
