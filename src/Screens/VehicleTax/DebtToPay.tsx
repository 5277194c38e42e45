import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {OpenPaymentNotice} from '../../Components/OpenPaymentNotice';
import {Screen} from '../../Components/Screen';
import type {ScreenHeaderProps} from '../../Components/ScreenHeader';
import {usePaymentToCheck} from '../../hooks/usePaymentToCheck';
import {useIsOnline} from '../../hooks/usePhoneState';
import {chargeOfDebt} from '../../lib/payments';
import type {Action} from '../../types/actions';
import type {PayableDebt} from '../../types/payments';
import type {PaymentParams} from '../../types/routes';
import {AmountDue} from './AmountDue';
import {DebtLines} from './DebtLines';
import {VehicleCard} from './VehicleCard';

interface Props extends ScreenHeaderProps {
  debt: PayableDebt;
  cardLabel: string;
  onCard(params: PaymentParams): void;
  atBank: Action;
}

/** The debt view of citizens and of the counter. */
export function DebtToPay({
  debt,
  cardLabel,
  onCard,
  atBank,
  ...header
}: Props): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  // No second way to pay is offered while a card payment of this debt may still go through.
  const paymentId = usePaymentToCheck(debt);
  const hasOpenPayment = paymentId !== undefined;

  function openCardPayment(): void {
    onCard({charge: chargeOfDebt(debt), debt, paymentId});
  }

  const waysToPay = (
    <>
      <Button
        haptic
        icon="credit-card-outline"
        disabled={!isOnline}
        label={cardLabel}
        onPress={openCardPayment}
      />
      <Button haptic kind="secondary" {...atBank} />
    </>
  );
  const wayToCheck = (
    <Button
      icon="timer-sand"
      label={t('payment.open.review')}
      onPress={openCardPayment}
    />
  );

  return (
    <Screen {...header} footer={hasOpenPayment ? wayToCheck : waysToPay}>
      <OfflineBanner message={t('offline.noCards')} />
      {hasOpenPayment && <OpenPaymentNotice />}
      <VehicleCard debt={debt} />
      <AmountDue label={t('debt.totalDue')} debt={debt} />
      <DebtLines debt={debt} />
    </Screen>
  );
}
