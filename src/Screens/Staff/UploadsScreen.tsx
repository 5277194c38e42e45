import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListScreen} from '../../Components/ListScreen';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Outcome} from '../../Components/Outcome';
import {useToday} from '../../hooks/useToday';
import {useAppSelector} from '../../redux/hooks';
import {selectStorageFault} from '../../redux/storageSlice';
import {selectUploads} from '../../redux/uploadsSlice';
import type {StaffScreenProps} from '../../types/routes';
import type {PhotoSubject} from '../../types/uploads';
import {UploadRow} from './UploadRow';

export function UploadsScreen({
  navigation,
}: StaffScreenProps<'Uploads'>): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const uploads = useAppSelector(selectUploads);
  const fault = useAppSelector(state => selectStorageFault(state, 'uploads'));

  function retake(subject: PhotoSubject): void {
    if (subject.kind === 'VOUCHER') {
      navigation.navigate('VoucherCapture', {payment: subject.payment});
    } else {
      navigation.navigate('SerialCapture', {vehicle: subject.vehicle});
    }
  }

  return (
    <ListScreen
      title={t('uploads.title')}
      subtitle={t('uploads.subtitle')}
      sections={[{data: uploads}]}
      renderRow={upload => (
        <UploadRow
          upload={upload}
          today={today}
          onRetake={() => retake(upload.subject)}
        />
      )}
      empty={
        fault !== 'unreadable' && (
          <Outcome
            tone="success"
            icon="cloud-check-outline"
            title={t('uploads.empty.title')}
            message={t('uploads.empty.message')}
          />
        )
      }>
      <OfflineBanner message={t('offline.photosWait')} />
      {fault && (
        <Notice
          tone="danger"
          icon="content-save-alert-outline"
          message={t(`uploads.faults.${fault}`)}
        />
      )}
    </ListScreen>
  );
}
