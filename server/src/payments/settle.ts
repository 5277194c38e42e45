import {inTransaction} from '../database';
import {lockDebt, payDebt} from '../references/debt';
import {referenceStatus} from '../references/status';
import type {Services} from '../services';
import {OrderUnknownError, type Order} from './cardProcessor';
import {
  closeLikeOrder,
  closeUnclaimed,
  markApproved,
  markAuthorised,
} from './moves';
import type {StoredPayment} from './storedPayment';

const CARD_BANK_NAME = 'Pago con tarjeta';

/** The processor's answer, or null while it is not known. */
export async function answerOf(
  {log}: Services,
  payment: StoredPayment,
  call: Promise<Order>,
): Promise<Order | null> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof OrderUnknownError)) {
      throw error;
    }
    log.warn({paymentId: payment.id}, error.message);
    return null;
  }
}

function claimDebt(
  {db, clock}: Services,
  payment: StoredPayment,
  order: Order,
): Promise<StoredPayment> {
  return inTransaction(db, async tx => {
    const {reference, alreadyPaid} = await lockDebt(tx, payment.reference);
    const status = alreadyPaid
      ? 'PAID'
      : referenceStatus(reference, clock.today());
    if (status !== 'VALID') {
      return closeUnclaimed(tx, payment.id, 'CANCELLED', `REFERENCE_${status}`);
    }
    if (
      order.amountCents !== reference.amountCents ||
      order.currency !== 'MXN'
    ) {
      return closeUnclaimed(tx, payment.id, 'FAILED', 'AMOUNT_MISMATCH');
    }
    return markAuthorised(tx, payment.id, order, clock.now());
  });
}

function approve(
  {db, clock}: Services,
  {id, reference}: StoredPayment,
  order: Order,
): Promise<StoredPayment> {
  return inTransaction(db, async tx => {
    const debt = await lockDebt(tx, reference);
    const payment = await markApproved(tx, id, order, debt, clock);
    const {paidAt, folio} = payment;
    // If another settle approved it first, paying the debt again changes nothing.
    if (paidAt && folio) {
      const proof = {paidAt, bank: CARD_BANK_NAME, folio};
      await payDebt(tx, debt, proof, clock.today());
    }
    return payment;
  });
}

async function followOrder(
  services: Services,
  payment: StoredPayment,
  order: Order | null,
): Promise<StoredPayment> {
  switch (order?.status) {
    case 'CAPTURED':
      return approve(services, payment, order);
    case 'DECLINED':
    case 'CANCELLED':
    case 'FAILED':
      return closeLikeOrder(services.db, payment.id, order);
    default:
      return payment;
  }
}

/**
 * Takes a payment as far as it can go now. Any number of servers may run this at once,
 * or die in the middle of it: the claim is committed before the capture is asked for.
 */
export async function settlePayment(
  services: Services,
  payment: StoredPayment,
): Promise<StoredPayment> {
  const {processor} = services;
  if (payment.status !== 'CREATED' || payment.processorOrderId === null) {
    return payment;
  }

  const order = await answerOf(
    services,
    payment,
    processor.readOrder(payment.processorOrderId),
  );
  if (order?.status !== 'AUTHORIZED') {
    return followOrder(services, payment, order);
  }

  const authorised = payment.holdsClaim
    ? payment
    : await claimDebt(services, payment, order);
  if (!authorised.holdsClaim) {
    return authorised;
  }

  const captured = await answerOf(
    services,
    payment,
    processor.captureOrder(payment.processorOrderId),
  );
  return followOrder(services, authorised, captured);
}

/** A claim cannot be cancelled, so a payment that holds one is settled instead. */
export async function cancelPayment(
  services: Services,
  {id}: StoredPayment,
): Promise<StoredPayment> {
  const payment = await closeUnclaimed(
    services.db,
    id,
    'CANCELLED',
    'CANCELLED_BY_PAYER',
  );
  return settlePayment(services, payment);
}
