import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {Loading} from '../../Components/Loading';
import {Notice} from '../../Components/Notice';
import {Outcome} from '../../Components/Outcome';
import type {Checkout} from '../../hooks/useCheckout';
import {useFailureWords} from '../../hooks/useFailureWords';
import english from '../../i18n/en.json';
import {isKeyOf} from '../../lib/isKeyOf';
import type {Channel} from '../../types/payments';

interface Props {
  channel: Channel;
  checkout: Checkout;
  offersBank: boolean;
}

/** What the payer is told at each step outside the hosted checkout. */
export function CheckoutOutcome({
  channel,
  checkout: {step, setIntent},
  offersBank,
}: Props): ReactNode {
  const {t} = useTranslation();
  const wordsFor = useFailureWords();

  function nothingCharged(advice: string): ReactNode {
    return (
      <Notice
        tone="info"
        icon="shield-check-outline"
        title={t('payment.nothingCharged')}
        message={advice}
      />
    );
  }

  switch (step.name) {
    case 'starting':
      return <Loading message={t('payment.starting')} />;
    case 'notStarted':
      return (
        <Outcome
          tone="warning"
          icon="alert-outline"
          {...wordsFor(step.failure)}>
          {step.failure.code !== 'PAYMENT_IN_PROGRESS' &&
            nothingCharged(t('payment.notOpened'))}
        </Outcome>
      );
    case 'unfinished':
      return (
        <Outcome
          tone="warning"
          icon="credit-card-clock-outline"
          title={t('payment.unfinished.title')}
          message={t('payment.unfinished.message')}
        />
      );
    case 'checking':
      return (
        <Outcome
          tone="warning"
          icon="timer-sand"
          title={t('payment.checking.title')}
          message={t('payment.checking.message')}>
          <Notice
            tone="warning"
            icon="hand-back-right-outline"
            title={t(`payment.wait.${channel}.title`)}
            message={t(`payment.wait.${channel}.message`)}
          />
          {step.canCancel && (
            <Button
              kind="link"
              label={t('payment.tryToCancel')}
              onPress={() => setIntent('cancelling')}
            />
          )}
        </Outcome>
      );
    case 'refused': {
      const reason = isKeyOf(english.payment.reasons, step.reason)
        ? step.reason
        : 'UNKNOWN';
      return (
        <Outcome
          tone="danger"
          icon="close"
          title={t(step.isDeclined ? 'payment.declined' : 'payment.failed')}
          message={t(`payment.reasons.${reason}`)}>
          {nothingCharged(
            t(
              offersBank
                ? `payment.tryCardOrBank.${channel}`
                : 'payment.tryAnotherCard',
            ),
          )}
        </Outcome>
      );
    }
    case 'unpayable':
      return (
        <Outcome
          tone="warning"
          icon="file-alert-outline"
          title={t(`payment.unpayable.${step.status}.title`)}
          message={t(`payment.unpayable.${step.status}.message`)}>
          {nothingCharged(t('payment.lookUpAdvice'))}
        </Outcome>
      );
    default:
      return null;
  }
}
