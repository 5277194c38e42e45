import type {Payment} from '@al-corriente/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../Components/Badge';
import {ListRow} from '../../Components/ListRow';
import {formatRecentTime} from '../../lib/dates';
import {chargeName} from '../../lib/payments';
import {progressEmblems, usePaymentProgress} from './paymentProgress';

interface Props {
  payment: Payment;
  today: string;
  onPress(): void;
}

export function PaymentRow({payment, today, onPress}: Props): ReactNode {
  const {t, i18n} = useTranslation();
  const progress = usePaymentProgress(payment);
  const time = formatRecentTime(
    payment.paidAt ?? payment.createdAt,
    today,
    i18n.language,
  );
  return (
    <ListRow
      {...progressEmblems[progress]}
      title={chargeName(payment)}
      detail={`${time} · ${payment.folio ?? payment.staffName}`}
      amountCents={payment.amountCents}
      badge={
        <Badge
          {...progressEmblems[progress]}
          label={t(`today.progress.${progress}`)}
        />
      }
      onPress={onPress}
    />
  );
}
