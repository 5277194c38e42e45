import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import type {Checkout} from '../../hooks/useCheckout';
import {useIsOnline} from '../../hooks/usePhoneState';
import type {Action} from '../../types/actions';

export interface WaysOut {
  /** Leaves a payment whose result is not known yet. */
  exit: Action;
  /** Offered when the card did not work. */
  atBank?: Action;
  onLookUpAgain(): void;
}

export function CheckoutActions({
  checkout,
  exit,
  atBank,
  onLookUpAgain,
}: WaysOut & {checkout: Checkout}): ReactNode {
  const {t} = useTranslation();
  const isOffline = !useIsOnline();
  const {step} = checkout;

  switch (step.name) {
    case 'checking':
      return (
        <>
          <Button
            icon="refresh"
            label={t('payment.checkNow')}
            disabled={isOffline}
            onPress={checkout.checkNow}
          />
          <Button kind="secondary" {...exit} />
        </>
      );
    case 'unfinished':
      return (
        <>
          {step.canResume && (
            <Button
              icon="credit-card-outline"
              label={t('payment.resume')}
              disabled={isOffline}
              onPress={() => checkout.setIntent('paying')}
            />
          )}
          <Button
            kind="secondary"
            label={t('payment.cancel')}
            onPress={() => checkout.setIntent('cancelling')}
          />
        </>
      );
    case 'notStarted':
    case 'refused':
      return (
        <>
          <Button
            icon="refresh"
            label={t('common.retry')}
            disabled={isOffline}
            onPress={checkout.retry}
          />
          <Button kind="secondary" {...(atBank ?? exit)} />
        </>
      );
    case 'unpayable':
      return (
        <Button
          icon="magnify"
          label={t('payment.lookUpAgain')}
          onPress={onLookUpAgain}
        />
      );
    default:
      return null;
  }
}
