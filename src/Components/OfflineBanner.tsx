import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/usePhoneState';
import {Notice} from './Notice';

export function OfflineBanner({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title={t('offline.title')}
      message={message ?? t('offline.connect')}
    />
  );
}
