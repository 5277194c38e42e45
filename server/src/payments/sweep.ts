import {setTimeout as sleep} from 'node:timers/promises';
import {addMinutes} from '../clock';
import {onlyRow, type Database} from '../database';
import type {Services} from '../services';
import {closeUnclaimed, markOrderFinal} from './moves';
import {answerOf, settlePayment} from './settle';
import {PAYMENT_COLUMNS, type StoredPayment} from './storedPayment';

const BATCH_SIZE = 10;
const ABANDONED_AFTER_MINUTES = 30;

/** Stamping the batch lets several servers share a pass, and keeps a stuck payment from starving the rest. */
async function takeBatch(
  db: Database,
  passStartedAt: string,
): Promise<StoredPayment[]> {
  const {rows} = await db.query<StoredPayment>(
    `UPDATE payments SET swept_at = now()
     WHERE id = ANY(ARRAY(
       SELECT id FROM payments
       WHERE (status = 'CREATED' OR (processor_order_id IS NOT NULL AND NOT order_is_final))
         AND swept_at < $1
       ORDER BY claimed_at IS NULL, swept_at
       LIMIT $2
       FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${PAYMENT_COLUMNS}`,
    [passStartedAt, BATCH_SIZE],
  );
  return rows;
}

async function releaseHold(
  services: Services,
  payment: StoredPayment,
  orderId: string,
): Promise<void> {
  const order = await answerOf(
    services,
    payment,
    services.processor.voidOrder(orderId),
  );
  if (order?.status === 'CAPTURED') {
    throw new Error('The processor captured an order that was never claimed.');
  }
  if (order && order.status !== 'PENDING' && order.status !== 'AUTHORIZED') {
    await markOrderFinal(services.db, payment.id);
  }
}

async function sweepPayment(
  services: Services,
  unfinished: StoredPayment,
): Promise<void> {
  const {db, clock} = services;
  let payment = await settlePayment(services, unfinished);

  const abandonedAt = addMinutes(
    new Date(payment.createdAt),
    ABANDONED_AFTER_MINUTES,
  );
  if (payment.status === 'CREATED' && clock.now() > abandonedAt) {
    payment = await closeUnclaimed(db, payment.id, 'CANCELLED', 'ABANDONED');
  }

  const mayHoldMoney =
    payment.status === 'CANCELLED' || payment.status === 'FAILED';
  if (mayHoldMoney && payment.processorOrderId) {
    await releaseHold(services, payment, payment.processorOrderId);
  }
}

/** One pass over the payments that are open or may still hold money as it starts, claims first. */
export async function sweep(
  services: Services,
  stop?: AbortSignal,
): Promise<void> {
  const {db, log} = services;
  const {startedAt} = onlyRow(
    await db.query<{startedAt: string}>('SELECT now()::text AS "startedAt"'),
  );
  while (!stop?.aborted) {
    const batch = await takeBatch(db, startedAt);
    if (batch.length === 0) {
      return;
    }
    await Promise.all(
      batch.map(payment =>
        sweepPayment(services, payment).catch((error: unknown) =>
          log.error(
            {err: error, paymentId: payment.id},
            'could not sweep a payment',
          ),
        ),
      ),
    );
  }
}

/** Sweeps until the returned function is called. The pause follows a pass, so passes never overlap. */
export function startSweeping(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const {signal} = stopping;

  async function keepSweeping(): Promise<void> {
    while (!signal.aborted) {
      await sweep(services, signal).catch((error: unknown) =>
        services.log.error({err: error}, 'the sweep failed'),
      );
      // Stopping ends the pause early by rejecting it.
      await sleep(services.settings.SWEEP_SECONDS * 1000, undefined, {
        signal,
      }).catch(() => {});
    }
  }

  const finished = keepSweeping();
  return () => {
    stopping.abort();
    return finished;
  };
}
