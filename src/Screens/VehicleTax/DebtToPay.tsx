import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Screen} from '../../Components/Screen';
import type {ScreenHeaderProps} from '../../Components/ScreenHeader';
import {useOpenPayment} from '../../hooks/useOpenPayment';
import {useIsOnline} from '../../hooks/usePhoneState';
import type {Action} from '../../types/actions';
import type {PayableDebt} from '../../types/payments';
import {AmountDue} from './AmountDue';
import {DebtLines} from './DebtLines';
import {VehicleCard} from './VehicleCard';

interface Props extends ScreenHeaderProps {
  debt: PayableDebt;
  byCard: Action;
  atBank: Action;
}

/** The debt view of citizens and of the counter. */
export function DebtToPay({debt, byCard, atBank, ...header}: Props): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  // No second way to pay is offered while a card payment of this debt may still go through.
  const hasOpenPayment = useOpenPayment(debt) !== undefined && isFocused;

  const waysToPay = (
    <>
      <Button
        haptic
        icon="credit-card-outline"
        disabled={!isOnline}
        {...byCard}
      />
      <Button haptic kind="secondary" {...atBank} />
    </>
  );
  const wayToCheck = (
    <Button
      icon="timer-sand"
      label={t('payment.open.review')}
      onPress={byCard.onPress}
    />
  );

  return (
    <Screen {...header} footer={hasOpenPayment ? wayToCheck : waysToPay}>
      <OfflineBanner message={t('offline.noCards')} />
      {hasOpenPayment && (
        <Notice
          tone="warning"
          icon="timer-sand"
          title={t('payment.open.title')}
          message={t('payment.open.message')}
        />
      )}
      <VehicleCard debt={debt} />
      <AmountDue label={t('debt.totalDue')} debt={debt} />
      <DebtLines debt={debt} />
    </Screen>
  );
}
