import type {Payment, UnpayableStatus} from '@al-corriente/contract';
import {asApproved, isBeingConfirmed} from '../lib/payments';
import type {Failure} from '../types/failures';
import type {ApprovedPayment} from '../types/payments';

/** What the payer last did with an open payment. */
export type Intent = 'undecided' | 'paying' | 'returned' | 'cancelling';

export interface Attempt {
  /** The idempotency key. */
  key: string;
  paymentId: string | null;
  /** The server's last answer. */
  payment: Payment | null;
  /** Why there is no payment. */
  failure: Failure | null;
  intent: Intent;
}

export type CheckoutStep =
  | {name: 'starting'}
  | {name: 'notStarted'; failure: Failure}
  | {name: 'paying'; url: string; returnUrlPrefix: string}
  | {name: 'unfinished'; canResume: boolean}
  | {name: 'checking'; canCancel: boolean}
  | {name: 'approved'; payment: ApprovedPayment}
  | {name: 'refused'; isDeclined: boolean; reason: string | null}
  | {name: 'unpayable'; status: UnpayableStatus}
  | {name: 'cancelled'};

const unpayableReasons: Record<string, UnpayableStatus> = {
  REFERENCE_PAID: 'PAID',
  REFERENCE_EXPIRED: 'EXPIRED',
  REFERENCE_CANCELLED: 'CANCELLED',
};

function openStep(payment: Payment, intent: Intent): CheckoutStep {
  if (
    isBeingConfirmed(payment) ||
    intent === 'returned' ||
    intent === 'cancelling'
  ) {
    return {name: 'checking', canCancel: intent !== 'cancelling'};
  }
  if (intent === 'paying' && payment.checkoutUrl) {
    return {
      name: 'paying',
      url: payment.checkoutUrl,
      returnUrlPrefix: payment.returnUrlPrefix,
    };
  }
  return {name: 'unfinished', canResume: payment.checkoutUrl !== null};
}

function closedStep(payment: Payment): CheckoutStep {
  const approved = asApproved(payment);
  if (approved) {
    return {name: 'approved', payment: approved};
  }
  const status = unpayableReasons[payment.reason ?? ''];
  if (status) {
    return {name: 'unpayable', status};
  }
  if (payment.status === 'CANCELLED' && payment.reason !== 'ABANDONED') {
    return {name: 'cancelled'};
  }
  return {
    name: 'refused',
    isDeclined: payment.status === 'DECLINED',
    reason: payment.reason,
  };
}

export function checkoutStep({
  paymentId,
  payment,
  failure,
  intent,
}: Attempt): CheckoutStep {
  if (failure) {
    return failure.reason
      ? {name: 'unpayable', status: failure.reason}
      : {name: 'notStarted', failure};
  }
  if (payment) {
    return payment.status === 'CREATED'
      ? openStep(payment, intent)
      : closedStep(payment);
  }
  return paymentId
    ? {name: 'checking', canCancel: intent !== 'cancelling'}
    : {name: 'starting'};
}
