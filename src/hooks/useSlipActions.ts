import {useNavigation} from '@react-navigation/native';
import {useRef, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useAsk} from '../context/DialogContext';
import {useNotify} from '../context/ToastContext';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {deleteSlip} from '../redux/slipThunks';
import {selectStorageFault} from '../redux/storageSlice';
import type {Action} from '../types/actions';
import type {Slip} from '../types/slips';

interface SlipActions {
  /** Goes on the drawing that becomes the image. */
  drawing: RefObject<View | null>;
  /** False while the phone cannot store My Slips. */
  isKept: boolean;
  saveToPhotos(): Promise<void>;
  share(): Promise<void>;
  deletion: Required<Action>;
}

export function useSlipActions(slip: Slip): SlipActions {
  const {t} = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const notify = useNotify();
  const drawing = useRef<View>(null);
  const storageFault = useAppSelector(state =>
    selectStorageFault(state, 'slips'),
  );

  /** Drawn afresh each time, so that a missing or outdated file never matters. */
  async function drawImage(): Promise<string> {
    if (!drawing.current) {
      throw new Error('The slip is not on screen.');
    }
    await device.files.keep(
      await device.captureView(drawing.current),
      slip.imageUri,
    );
    return device.files.uriOf(slip.imageUri);
  }

  async function explainPermission(): Promise<void> {
    const wantsSettings = await ask({
      title: t('slips.photosDenied.title'),
      message: t('slips.photosDenied.message'),
      yes: t('common.openSettings'),
      no: t('common.notNow'),
    });
    if (wantsSettings) {
      await device.openSettings();
    }
  }

  async function saveToPhotos(): Promise<void> {
    try {
      if ((await device.photoLibrary.save(await drawImage())) === 'saved') {
        notify('success', t('slips.savedToPhotos'));
      } else {
        await explainPermission();
      }
    } catch {
      notify('danger', t('slips.imageFailed'));
    }
  }

  async function share(): Promise<void> {
    try {
      await device.sharing.share({
        uri: await drawImage(),
        name: slip.imageUri,
        type: 'image/png',
      });
    } catch {
      notify('danger', t('common.shareFailed'));
    }
  }

  async function askToDelete(): Promise<void> {
    const isSure = await ask({
      title: t(`slips.deleting.${slip.kind}.title`),
      message: t(`slips.deleting.${slip.kind}.message`),
      yes: t('slips.confirmDelete'),
      no: t('slips.keep'),
      isDestructive: true,
    });
    if (isSure) {
      await dispatch(deleteSlip(slip)).then(
        () => navigation.goBack(),
        () => notify('danger', t('slips.deleteFailed')),
      );
    }
  }

  return {
    drawing,
    isKept: storageFault === undefined,
    saveToPhotos,
    share,
    deletion: {
      label: t('slips.delete'),
      icon: 'trash-can-outline',
      onPress: askToDelete,
    },
  };
}
