import type {ReactNode} from 'react';
import {Amount} from '../../Components/Amount';
import {AppText} from '../../Components/AppText';
import {Centred} from '../../Components/Centred';
import {PayByBadge} from '../../Components/PayByBadge';
import {useToday} from '../../hooks/useToday';
import type {PayableDebt} from '../../types/payments';

export function AmountDue({
  label,
  debt,
}: {
  label: string;
  debt: PayableDebt;
}): ReactNode {
  const today = useToday();
  return (
    <Centred>
      <AppText variant="small" color="muted">
        {label}
      </AppText>
      <Amount cents={debt.totalCents} />
      <PayByBadge expiresAt={debt.expiresAt} today={today} />
    </Centred>
  );
}
