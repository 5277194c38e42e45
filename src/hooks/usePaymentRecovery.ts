import type {Payment} from '@al-corriente/contract';
import {useNavigationState} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectOpenPayments} from '../redux/openPaymentsSlice';
import {askAboutPayment} from '../redux/paymentThunks';
import {useRepeat} from './useRepeat';

const POLL_PAUSE_MS = 10_000;

/** Keeps asking about the payments that this phone left open, and reports each one's end once. */
export function usePaymentRecovery(
  onClosed?: (payment: Payment) => void,
): void {
  const dispatch = useAppDispatch();
  const openPayments = useAppSelector(selectOpenPayments);
  // The checkout screen asks for itself, and must not be interrupted.
  const isEnabled = useNavigationState(({routes}) =>
    routes.every(
      ({name}) => name !== 'CardPayment' && name !== 'CounterPayment',
    ),
  );
  // Two questions about one payment can be under way at once.
  const reportedIds = useRef(new Set<string>());
  // An answer can arrive after the checkout screen has taken the payment over.
  const mayReport = useRef(isEnabled);
  useEffect(() => {
    mayReport.current = isEnabled;
  }, [isEnabled]);

  async function recover(id: string): Promise<void> {
    const payment = await dispatch(askAboutPayment(id));
    if (
      payment.status !== 'CREATED' &&
      mayReport.current &&
      !reportedIds.current.has(id)
    ) {
      reportedIds.current.add(id);
      onClosed?.(payment);
    }
  }

  useRepeat(
    isEnabled && openPayments.length > 0 ? 'open payments' : null,
    POLL_PAUSE_MS,
    () => Promise.allSettled(openPayments.map(({id}) => recover(id))),
  );
}
