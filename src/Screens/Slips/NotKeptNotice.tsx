import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../Components/Notice';

export function NotKeptNotice(): ReactNode {
  const {t} = useTranslation();
  return (
    <Notice
      tone="danger"
      icon="content-save-alert-outline"
      title={t('slips.notKept.title')}
      message={t('slips.notKept.message')}
    />
  );
}
