import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WideTile} from '../../Components/WideTile';
import {useAppSelector} from '../../redux/hooks';
import {selectUploads} from '../../redux/uploadsSlice';

export function UploadsTile({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const uploads = useAppSelector(selectUploads);
  const pendingCount = uploads.filter(upload => upload.state !== 'DONE').length;
  const failedCount = uploads.filter(
    upload => upload.state === 'FAILED',
  ).length;
  const tile = {title: t('uploads.title'), onPress};

  if (failedCount > 0) {
    return (
      <WideTile
        {...tile}
        icon="cloud-alert-outline"
        tone="danger"
        detail={t('uploads.failedCount', {count: failedCount})}
      />
    );
  }
  const detail =
    pendingCount === 0
      ? t('uploads.nonePending')
      : t('uploads.pendingCount', {count: pendingCount});
  return (
    <WideTile
      {...tile}
      icon="cloud-upload-outline"
      tone="info"
      detail={detail}
    />
  );
}
