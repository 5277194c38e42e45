import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {getLocales} from 'react-native-localize';
import type {Device} from '../Device';
import {backButton} from './backButton';
import {camera} from './camera';
import {captureView} from './captureView';
import {CheckoutBrowser} from './CheckoutBrowser';
import {files} from './files';
import {photoLibrary} from './photoLibrary';
import {printer} from './printer';
import {sharing} from './sharing';
import {foreground, network} from './signals';
import {tokenVault} from './tokenVault';

export const nativeDevice: Device = {
  printer,
  camera,
  CheckoutBrowser,
  photoLibrary,
  captureView,
  files,
  sharing,
  storage: createAsyncStorage('al-corriente'),
  tokenVault,
  network,
  foreground,
  backButton,
  haptics: {tap: () => HapticFeedback.trigger('impactMedium')},
  clipboard: {copy: text => Clipboard.setString(text)},
  language: () => getLocales()[0]?.languageCode ?? 'es',
  openSettings: () => Linking.openSettings(),
};
