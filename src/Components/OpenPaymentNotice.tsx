import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../types/actions';
import {Notice} from './Notice';

interface Props {
  message?: string;
  action?: Action;
}

export function OpenPaymentNotice({message, action}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      title={t('payment.open.title')}
      message={message ?? t('payment.open.message')}
      action={action}
    />
  );
}
