import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Screen} from '../../Components/Screen';
import {ScreenFrame} from '../../Components/ScreenFrame';
import {useNotify} from '../../context/ToastContext';
import {useAskBeforeLeaving} from '../../hooks/useAskBeforeLeaving';
import {useCheckout} from '../../hooks/useCheckout';
import {useDebtInDoubt} from '../../hooks/useDebtInDoubt';
import {describeCharge} from '../../lib/payments';
import type {ApprovedPayment, Channel} from '../../types/payments';
import type {PaymentParams} from '../../types/routes';
import {CheckoutActions, type WaysOut} from './CheckoutActions';
import {CheckoutOutcome} from './CheckoutOutcome';
import {HostedCheckout} from './HostedCheckout';

interface Props extends WaysOut {
  channel: Channel;
  params: PaymentParams;
  onApproved(payment: ApprovedPayment): void;
}

/** The checkout of citizens and of the counter. */
export function CardPayment({
  channel,
  params,
  onApproved,
  ...waysOut
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const notify = useNotify();
  const checkout = useCheckout(channel, params);
  const {step} = checkout;
  const atBank = useDebtInDoubt(step) ? undefined : waysOut.atBank;

  // Leaving goes through the server, whose answer may be that the card was charged.
  useAskBeforeLeaving(
    step.name === 'paying',
    {
      title: t('payment.leaving.title'),
      message: t('payment.leaving.message'),
      yes: t('payment.cancel'),
      no: t('payment.leaving.stay'),
      isDestructive: true,
    },
    () => checkout.setIntent('cancelling'),
  );

  const leaveIfEnded = useEffectEvent(() => {
    if (step.name === 'approved') {
      onApproved(step.payment);
    } else if (step.name === 'cancelled' && navigation.isFocused()) {
      notify('info', t('payment.cancelled'));
      navigation.goBack();
    }
  });
  useEffect(() => leaveIfEnded(), [step.name]);

  const header = {
    title: t('payment.title'),
    subtitle: describeCharge(checkout.charge),
  };
  if (step.name === 'paying') {
    return (
      <ScreenFrame {...header}>
        <HostedCheckout
          url={step.url}
          returnUrlPrefix={step.returnUrlPrefix}
          onEnd={checkout.setIntent}
        />
      </ScreenFrame>
    );
  }
  const isPassing =
    step.name === 'starting' ||
    step.name === 'approved' ||
    step.name === 'cancelled';
  return (
    <Screen
      {...header}
      footer={
        !isPassing && (
          <CheckoutActions checkout={checkout} {...waysOut} atBank={atBank} />
        )
      }>
      <OfflineBanner />
      <CheckoutOutcome
        channel={channel}
        checkout={checkout}
        offersBank={atBank !== undefined}
      />
    </Screen>
  );
}
