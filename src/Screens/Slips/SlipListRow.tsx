import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../Components/Badge';
import {ListRow} from '../../Components/ListRow';
import {PayByBadge} from '../../Components/PayByBadge';
import type {Tone} from '../../constants/theme';
import {formatDay} from '../../lib/dates';
import {chargeName} from '../../lib/payments';
import {slipStatus, type SlipStatus} from '../../lib/slips';
import {useAppSelector} from '../../redux/hooks';
import {selectPaidReferences} from '../../redux/slipsSlice';
import type {Slip} from '../../types/slips';

interface Props {
  slip: Slip;
  today: string;
  onPress(): void;
}

const tones: Record<SlipStatus, Tone> = {
  payable: 'info',
  paid: 'success',
  expired: 'muted',
};

export function SlipListRow({slip, today, onPress}: Props): ReactNode {
  const {t, i18n} = useTranslation();
  const status = slipStatus(slip, useAppSelector(selectPaidReferences), today);
  return (
    <ListRow
      icon={slip.kind === 'RECEIPT' ? 'receipt-text-check-outline' : 'barcode'}
      tone={tones[status]}
      title={chargeName(slip)}
      detail={`${t(`slips.kinds.${slip.kind}`)} · ${formatDay(slip.createdAt, i18n.language)}`}
      amountCents={slip.amountCents}
      badge={
        slip.kind === 'BANK_SLIP' && status !== 'paid' ? (
          <PayByBadge isShort expiresAt={slip.expiresAt} today={today} />
        ) : (
          <Badge
            tone="success"
            icon="check-circle"
            label={t(`slips.paid.${slip.kind}`)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
