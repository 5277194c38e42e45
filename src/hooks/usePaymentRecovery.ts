import type {Payment} from '@al-corriente/contract';
import {useNavigationState} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectOpenPayments} from '../redux/openPaymentsSlice';
import {askAboutPayment, finishPayment} from '../redux/paymentThunks';
import {useRepeat} from './useRepeat';

const POLL_PAUSE_MS = 10_000;

/** Keeps asking about the payments that this phone left open, and has each one's result shown. */
export function usePaymentRecovery(
  showResult: (payment: Payment) => void,
): void {
  const dispatch = useAppDispatch();
  const openPayments = useAppSelector(selectOpenPayments);
  // The checkout screen asks for itself, and must not be interrupted.
  const isInCheckout = useNavigationState(({routes}) =>
    routes.some(
      ({name}) => name === 'CardPayment' || name === 'CounterPayment',
    ),
  );
  const [result, setResult] = useState<Payment>();

  // One result a round, so that a second one does not cover the first.
  useRepeat(
    openPayments.length > 0 && !isInCheckout ? 'open payments' : null,
    POLL_PAUSE_MS,
    async () => {
      const answers = await Promise.all(
        openPayments.map(payment =>
          dispatch(askAboutPayment(payment)).catch(() => undefined),
        ),
      );
      setResult(
        answers.find(payment => payment && payment.status !== 'CREATED'),
      );
    },
  );

  const finish = useEffectEvent((payment: Payment) => {
    // The checkout screen may have taken over while the answer was on its way.
    if (!isInCheckout && openPayments.some(({id}) => id === payment.id)) {
      dispatch(finishPayment(payment));
      showResult(payment);
    }
  });
  useEffect(() => result && finish(result), [result]);
}
