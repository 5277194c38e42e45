import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {radius} from '../../constants/theme';
import {useDevice} from '../../context/DeviceContext';
import {useColors} from '../../context/ThemeContext';
import {useIsInForeground} from '../../hooks/usePhoneState';
import type {CaptureControls} from '../../hooks/usePhotoCapture';

interface Props {
  capture: CaptureControls;
  hasAccess: boolean;
}

/** The viewfinder, or the photo that it took. */
export function CameraPanel({
  capture: {shutter, photoUri, reportCameraError},
  hasAccess,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {Viewfinder} = useDevice().camera;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  return (
    <View style={[styles.panel, {backgroundColor: useColors().viewfinder}]}>
      {photoUri ? (
        <Image
          alt={t('capture.preview')}
          source={{uri: photoUri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        hasAccess && (
          <Viewfinder
            ref={shutter}
            isActive={isFocused && isInForeground}
            onError={reportCameraError}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 180,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
