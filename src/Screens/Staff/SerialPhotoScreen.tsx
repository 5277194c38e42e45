import {SERIAL_LENGTH} from '@al-corriente/contract/identifiers';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {CodeField} from '../../Components/CodeField';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Screen} from '../../Components/Screen';
import {useIdentifierInput} from '../../hooks/useIdentifierInput';
import type {StaffScreenProps} from '../../types/routes';

export function SerialPhotoScreen({
  navigation,
}: StaffScreenProps<'SerialPhoto'>): ReactNode {
  const {t} = useTranslation();
  const serial = useIdentifierInput('serial');
  const plate = useIdentifierInput('optionalPlate');

  function openCamera(): void {
    if ([serial.check(), plate.check()].every(Boolean)) {
      navigation.navigate('SerialCapture', {
        vehicle: {serial: serial.value, plate: plate.value || null},
      });
    }
  }

  return (
    <Screen
      title={t('serialPhoto.title')}
      subtitle={t('serialPhoto.detail')}
      footer={
        <Button
          icon="camera-outline"
          label={t('serialPhoto.openCamera')}
          onPress={openCamera}
        />
      }>
      <OfflineBanner message={t('offline.photosWait')} />
      <CodeField
        {...serial.field}
        label={t('serialPhoto.serial')}
        length={SERIAL_LENGTH}
        autoFocus
        returnKeyType="done"
      />
      <CodeField
        {...plate.field}
        label={t('serialPhoto.plate')}
        returnKeyType="go"
        onSubmitEditing={openCamera}
      />
      <Notice
        tone="info"
        icon="information-outline"
        message={t('serialPhoto.hint')}
      />
    </Screen>
  );
}
