import type {Payment} from '@al-corriente/contract';
import {asApproved, chargeOf} from '../lib/payments';
import {receiptOf} from '../lib/slips';
import {citizenApi, type NewPayment} from '../service/citizenApi';
import {toFailure} from '../service/failures';
import {paymentClosed, paymentOpened} from './openPaymentsSlice';
import type {Thunk} from './rootReducer';
import {saveNow} from './saveNow';
import {slipKept} from './slipsSlice';

// Each of these answers with the payment as the server has it, or rejects with a Failure.

/** A citizen's approved payment is forgotten only once its receipt is safely stored. */
function recordResult(payment: Payment): Thunk<Payment> {
  return async dispatch => {
    const approved = asApproved(payment);
    let isFinished = payment.status !== 'CREATED';
    if (approved && payment.channel === 'CITIZEN') {
      dispatch(slipKept(receiptOf(approved)));
      isFinished = await dispatch(saveNow('slips'));
    }
    if (isFinished) {
      dispatch(paymentClosed(payment.id));
    }
    return payment;
  };
}

/** The payment is on the phone before its checkout opens, so a restart can ask about it. */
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
      }),
    );
    await dispatch(saveNow('openPayments'));
    return dispatch(recordResult(payment));
  };
}

export function askAboutPayment(
  id: string,
  call: 'readPayment' | 'cancelPayment' = 'readPayment',
): Thunk<Payment> {
  return async dispatch => {
    try {
      const payment = await dispatch(
        citizenApi.endpoints[call].initiate(id, {track: false}),
      ).unwrap();
      return await dispatch(recordResult(payment));
    } catch (error) {
      if (toFailure(error).code === 'PAYMENT_NOT_FOUND') {
        dispatch(paymentClosed(id));
      }
      throw error;
    }
  };
}
