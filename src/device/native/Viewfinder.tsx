import {useImperativeHandle, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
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
  const output = usePhotoOutput({
    // iOS would choose HEIC.
    containerFormat: 'jpeg',
    // 5 megapixels. The default 12 take 49 MB as a bitmap, and as much again to turn upright.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => compressPhoto(await output.capturePhoto({}, {})),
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
        // Android's default surface supports no layering, and the panel is rounded and fades in.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        onError={onError}
      />
    )
  );
}
