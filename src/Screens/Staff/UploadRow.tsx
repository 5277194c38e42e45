import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/AppText';
import {Badge} from '../../Components/Badge';
import {Button} from '../../Components/Button';
import {ListRow} from '../../Components/ListRow';
import {useShift} from '../../context/ShiftContext';
import {formatRecentTime} from '../../lib/dates';
import {chargeName} from '../../lib/payments';
import {useAppDispatch} from '../../redux/hooks';
import {uploadRetried} from '../../redux/uploadsSlice';
import type {PhotoSubject, Upload} from '../../types/uploads';
import {uploadEmblems} from './uploadEmblems';

interface Props {
  upload: Upload;
  today: string;
  onRetake(): void;
}

function subjectName(subject: PhotoSubject): string {
  return subject.kind === 'VOUCHER'
    ? `${chargeName(subject.payment)} · ${subject.payment.folio}`
    : subject.vehicle.serial;
}

export function UploadRow({upload, today, onRetake}: Props): ReactNode {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const {subject, state, refusal} = upload;
  // Another centre's photo is listed, so that nobody thinks the phone is empty, but not described.
  const isOurs = upload.centreId === useShift().centre.id;

  return (
    <ListRow
      icon={
        subject.kind === 'VOUCHER' ? 'signature-freehand' : 'camera-outline'
      }
      tone={uploadEmblems[state].tone}
      title={isOurs ? subjectName(subject) : t('uploads.otherCentre')}
      detail={`${t(`uploads.kinds.${subject.kind}`)} · ${formatRecentTime(upload.createdAt, today, i18n.language)}`}
      badge={
        <Badge {...uploadEmblems[state]} label={t(`uploads.states.${state}`)} />
      }>
      {!isOurs && state !== 'DONE' && (
        <AppText variant="small" color="muted">
          {t('uploads.waitsForItsCentre')}
        </AppText>
      )}
      {isOurs && state === 'QUEUED' && (
        <AppText variant="small" color="muted">
          {t(upload.failedTries > 0 ? 'uploads.willRetry' : 'uploads.pending')}
        </AppText>
      )}
      {isOurs && state === 'FAILED' && (
        <>
          <AppText variant="small" color="danger">
            {t(refusal ? `uploads.refusals.${refusal}` : 'uploads.outOfTries')}
          </AppText>
          {refusal ? (
            <Button
              kind="secondary"
              icon="camera-retake-outline"
              label={t('capture.retake')}
              onPress={onRetake}
            />
          ) : (
            <Button
              kind="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => dispatch(uploadRetried(upload.id))}
            />
          )}
        </>
      )}
    </ListRow>
  );
}
