import type {StaffUser} from '@al-corriente/contract';
import {ApiError} from '../http/ApiError';
import {requireReference} from '../references/lookup';
import type {StoredReference} from '../references/queries';
import {referenceStatus} from '../references/status';
import type {Services} from '../services';
import {attachOrder} from './moves';
import {findPaymentByKey, insertPayment, isDebtClaimed} from './queries';
import {returnUrlPrefix, type StoredPayment} from './storedPayment';

export interface PaymentRequest {
  key: string;
  reference: string;
  /** Null for a citizen's own payment. */
  clerk: StaffUser | null;
}

interface Creation {
  payment: StoredPayment;
  isNew: boolean;
}

async function requirePayable(
  {db, clock}: Services,
  digits: string,
): Promise<StoredReference> {
  const reference = await requireReference(db, digits);
  const status = referenceStatus(reference, clock.today());
  if (status !== 'VALID') {
    throw new ApiError(
      'REFERENCE_NOT_PAYABLE',
      `The reference is ${status.toLowerCase()}.`,
      {reason: status},
    );
  }
  if (await isDebtClaimed(db, reference)) {
    throw new ApiError(
      'PAYMENT_IN_PROGRESS',
      'Another payment of this debt is being confirmed.',
    );
  }
  return reference;
}

async function findOrInsert(
  services: Services,
  request: PaymentRequest,
): Promise<Creation> {
  const {db, clock} = services;
  const earlier = await findPaymentByKey(db, request.key);
  if (earlier) {
    const centreId = request.clerk?.centreId ?? null;
    if (
      earlier.reference !== request.reference ||
      earlier.centreId !== centreId
    ) {
      throw new ApiError(
        'KEY_REUSED',
        'This Idempotency-Key belongs to another payment.',
      );
    }
    return {payment: earlier, isNew: false};
  }
  const reference = await requirePayable(services, request.reference);
  const payment = await insertPayment(
    db,
    request.key,
    reference,
    request.clerk,
    clock.now(),
  );
  return payment ? {payment, isNew: true} : findOrInsert(services, request);
}

async function openOrder(
  {db, processor, settings, log}: Services,
  payment: StoredPayment,
): Promise<StoredPayment> {
  const prefix = returnUrlPrefix(settings);
  const order = await processor
    .createOrder({
      merchantOrderId: payment.id,
      amountCents: payment.amountCents,
      currency: 'MXN',
      description: payment.plate
        ? `${payment.concept} ${payment.plate}`
        : payment.concept,
      successUrl: `${prefix}success`,
      cancelUrl: `${prefix}cancel`,
      failureUrl: `${prefix}failure`,
    })
    .catch((error: Error) => {
      log.warn({paymentId: payment.id}, error.message);
      throw new ApiError(
        'PROCESSOR_UNAVAILABLE',
        'The card processor does not answer. Try again with the same key.',
      );
    });
  return attachOrder(db, payment.id, order);
}

/** The payment is committed before its order is asked for, so the same key can always recover both. */
export async function createPayment(
  services: Services,
  request: PaymentRequest,
): Promise<Creation> {
  const {payment, isNew} = await findOrInsert(services, request);
  const needsOrder =
    payment.status === 'CREATED' && payment.processorOrderId === null;
  return {
    payment: needsOrder ? await openOrder(services, payment) : payment,
    isNew,
  };
}
