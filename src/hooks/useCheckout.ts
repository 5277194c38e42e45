import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useAppDispatch} from '../redux/hooks';
import {cancelRequested} from '../redux/openPaymentsSlice';
import {
  askAboutPayment,
  dropUnopenedPayment,
  finishPayment,
  startPayment,
} from '../redux/paymentThunks';
import {toFailure} from '../service/failures';
import type {Channel, Charge, OpenPayment} from '../types/payments';
import type {PaymentParams} from '../types/routes';
import {
  checkoutStep,
  type Attempt,
  type CheckoutStep,
  type Intent,
} from './checkoutStep';
import {useOnMount} from './useOnMount';
import {useOpenPayment} from './useOpenPayment';
import {useRepeat} from './useRepeat';

const POLL_PAUSE_MS = 3000;

export interface Checkout {
  step: CheckoutStep;
  /** As the server has it, once it has answered. */
  charge: Charge;
  checkNow(): Promise<void>;
  retry(): Promise<void>;
  setIntent(intent: Intent): void;
}

function newAttempt(key: string): Attempt {
  return {key, paymentId: null, payment: null, failure: null, intent: 'paying'};
}

/** A payment that is already open is asked about before any new one is offered. */
function firstAttempt(
  stored: OpenPayment | undefined,
  paymentId = stored?.id,
): Attempt {
  const attempt = newAttempt(uuid());
  if (!paymentId) {
    return attempt;
  }
  const isCancelling = stored?.id === paymentId && stored.isCancelling;
  return {
    ...attempt,
    paymentId,
    intent: isCancelling ? 'cancelling' : 'undecided',
  };
}

/** Follows one card payment. Only the server's answers end it; a return URL merely prompts the question. */
export function useCheckout(
  channel: Channel,
  {charge, paymentId}: PaymentParams,
): Checkout {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const stored = useOpenPayment(charge);
  const [attempt, setAttempt] = useState(() => firstAttempt(stored, paymentId));

  /** Slow answers can overtake each other, so a closed payment and a newer attempt are left alone. */
  function update(key: string, changes: Partial<Attempt>): void {
    setAttempt(current => {
      const isClosed =
        current.payment !== null && current.payment.status !== 'CREATED';
      return current.key === key && !isClosed
        ? {...current, ...changes}
        : current;
    });
  }

  async function start(key: string): Promise<void> {
    setAttempt(newAttempt(key));
    try {
      const payment = await dispatch(
        startPayment({channel, reference: charge.reference, key}),
      );
      if (navigation.isFocused()) {
        update(key, {payment, paymentId: payment.id});
      } else {
        dispatch(dropUnopenedPayment(payment.id));
      }
    } catch (error) {
      update(key, {failure: toFailure(error)});
    }
  }

  async function checkNow(): Promise<void> {
    if (!attempt.paymentId) {
      return;
    }
    try {
      const isCancelling = attempt.intent === 'cancelling';
      update(attempt.key, {
        payment: await dispatch(
          askAboutPayment({id: attempt.paymentId, isCancelling}),
        ),
      });
    } catch (error) {
      // Any other failure leaves the result unknown, and the next poll asks again.
      const failure = toFailure(error);
      if (failure.code === 'PAYMENT_NOT_FOUND') {
        update(attempt.key, {failure});
      }
    }
  }

  function setIntent(intent: Intent): void {
    if (intent === 'cancelling' && attempt.paymentId) {
      dispatch(cancelRequested(attempt.paymentId));
    }
    // The browser may have broken after the card was sent, so the last answer no longer counts.
    update(
      attempt.key,
      intent === 'undecided' ? {intent, payment: null} : {intent},
    );
  }

  const step = checkoutStep(attempt);
  const isOpen =
    step.name === 'paying' ||
    step.name === 'unfinished' ||
    step.name === 'checking';
  useOnMount(() => attempt.paymentId ?? start(attempt.key));
  useRepeat(isOpen ? attempt.intent : null, POLL_PAUSE_MS, checkNow);

  const {payment: answer} = attempt;
  useEffect(() => {
    if (answer && answer.status !== 'CREATED') {
      dispatch(finishPayment(answer));
    }
  }, [dispatch, answer]);

  return {
    step,
    charge: answer ?? charge,
    checkNow,
    // A payment that may exist keeps its key; one that is closed needs a new one.
    retry: () => start(attempt.paymentId ? uuid() : attempt.key),
    setIntent,
  };
}
