import type {Payment} from '@al-corriente/contract';
import {asApproved, chargeOf} from '../lib/payments';
import {receiptOf} from '../lib/slips';
import {citizenApi, type NewPayment} from '../service/citizenApi';
import {toFailure} from '../service/failures';
import type {OpenPayment} from '../types/payments';
import {paymentClosed, paymentOpened} from './openPaymentsSlice';
import type {Thunk} from './rootReducer';
import {saveNow} from './saveNow';
import {slipKept} from './slipsSlice';

/** The payment is on the phone before its checkout opens, so a restart can ask about it. Rejects with a Failure. */
export function startPayment(request: NewPayment): Thunk<Payment> {
  return async dispatch => {
    const payment = await dispatch(
      citizenApi.endpoints.createPayment.initiate(request, {track: false}),
    ).unwrap();
    dispatch(
      paymentOpened({
        ...chargeOf(payment),
        id: payment.id,
        centreId: payment.centreId,
        isCancelling: false,
      }),
    );
    await dispatch(saveNow('openPayments'));
    return payment;
  };
}

/** Reading a payment captures an authorised card, so one being cancelled is cancelled instead. Rejects with a Failure. */
export function askAboutPayment({
  id,
  isCancelling,
}: Pick<OpenPayment, 'id' | 'isCancelling'>): Thunk<Payment> {
  return async dispatch => {
    const call = isCancelling ? 'cancelPayment' : 'readPayment';
    try {
      return await dispatch(
        citizenApi.endpoints[call].initiate(id, {track: false}),
      ).unwrap();
    } catch (error) {
      if (toFailure(error).code === 'PAYMENT_NOT_FOUND') {
        dispatch(paymentClosed(id));
      }
      throw error;
    }
  };
}

/**
 * Only whoever shows a closed payment's result calls this, so no result goes unseen.
 * A citizen's approved payment is forgotten only once its receipt is safely stored.
 */
export function finishPayment(payment: Payment): Thunk {
  return async dispatch => {
    const approved = asApproved(payment);
    if (approved && payment.channel === 'CITIZEN') {
      dispatch(slipKept(receiptOf(approved)));
      if (!(await dispatch(saveNow('slips')))) {
        return;
      }
    }
    dispatch(paymentClosed(payment.id));
  };
}

/** For a payment whose checkout never opened. No card can reach it, so it is forgotten whatever the server answers. */
export function dropUnopenedPayment(id: string): Thunk {
  return async dispatch => {
    dispatch(paymentClosed(id));
    await dispatch(
      citizenApi.endpoints.cancelPayment.initiate(id, {track: false}),
    );
  };
}
