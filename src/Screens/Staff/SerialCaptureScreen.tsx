import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {useOpenOverHome} from '../../hooks/useOpenOverHome';
import type {StaffScreenProps} from '../../types/routes';
import {PhotoCapture} from './PhotoCapture';

export function SerialCaptureScreen({
  route,
}: StaffScreenProps<'SerialCapture'>): ReactNode {
  const {t} = useTranslation();
  const openOverHome = useOpenOverHome();
  const {vehicle} = route.params;
  return (
    <PhotoCapture
      title={t('serialPhoto.title')}
      subtitle={vehicle.plate ?? t('serialPhoto.noPlate')}
      subject={{kind: 'SERIAL_PHOTO', vehicle}}
      onQueued={() => openOverHome('Uploads')}>
      <Card>
        <AppText variant="code" centred>
          {vehicle.serial}
        </AppText>
      </Card>
    </PhotoCapture>
  );
}
