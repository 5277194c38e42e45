import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDay, formatShortDay} from '../lib/dates';
import {Badge} from './Badge';

interface Props {
  expiresAt: string;
  today: string;
  isShort?: boolean;
}

export function PayByBadge({expiresAt, today, isShort}: Props): ReactNode {
  const {t, i18n} = useTranslation();
  if (expiresAt < today) {
    return (
      <Badge tone="danger" icon="clock-outline" label={t('slips.expired')} />
    );
  }
  if (expiresAt === today) {
    return (
      <Badge
        tone="danger"
        icon="calendar-alert"
        label={t('debt.expiresToday')}
      />
    );
  }
  const day = (isShort ? formatShortDay : formatDay)(expiresAt, i18n.language);
  return (
    <Badge
      tone="warning"
      icon="calendar-clock"
      label={t(isShort ? 'debt.payByShort' : 'debt.payBy', {day})}
    />
  );
}
