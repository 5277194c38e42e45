import {useEffect, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useAppDispatch} from '../redux/hooks';
import {
  askAboutPayment,
  finishPayment,
  startPayment,
} from '../redux/paymentThunks';
import {toFailure} from '../service/failures';
import type {Channel, Charge} from '../types/payments';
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

function newAttempt(paymentId: string | null, key: string = uuid()): Attempt {
  return {
    key,
    paymentId,
    payment: null,
    failure: null,
    intent: paymentId ? 'undecided' : 'paying',
  };
}

/** Follows one card payment. Only the server's answers end it; a return URL merely prompts the question. */
export function useCheckout(
  channel: Channel,
  {charge, paymentId}: PaymentParams,
): Checkout {
  const dispatch = useAppDispatch();
  // A payment that is already open is asked about before any new one is offered.
  const stored = useOpenPayment(charge);
  const [attempt, setAttempt] = useState(() =>
    newAttempt(paymentId ?? stored?.id ?? null),
  );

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
    setAttempt(newAttempt(null, key));
    try {
      const payment = await dispatch(
        startPayment({channel, reference: charge.reference, key}),
      );
      update(key, {payment, paymentId: payment.id});
    } catch (error) {
      update(key, {failure: toFailure(error)});
    }
  }

  async function checkNow(): Promise<void> {
    if (!attempt.paymentId) {
      return;
    }
    try {
      const call =
        attempt.intent === 'cancelling' ? 'cancelPayment' : 'readPayment';
      update(attempt.key, {
        payment: await dispatch(askAboutPayment(attempt.paymentId, call)),
      });
    } catch (error) {
      // Any other failure leaves the result unknown, and the next poll asks again.
      const failure = toFailure(error);
      if (failure.code === 'PAYMENT_NOT_FOUND') {
        update(attempt.key, {failure});
      }
    }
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
    setIntent: intent => update(attempt.key, {intent}),
  };
}
