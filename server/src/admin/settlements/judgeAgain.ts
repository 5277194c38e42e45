import type {Clock} from '../../clock';
import type {Transaction} from '../../database';
import {
  applyBankPayment,
  bankPaymentColumns,
  type BankPayment,
} from './applyBankPayment';

/** Judges the bank payments that arrived before these references did, earliest first. */
export async function judgeAgain(
  tx: Transaction,
  newReferences: string[],
  clock: Clock,
): Promise<void> {
  const {rows} = await tx.query<BankPayment & {id: number}>(
    `SELECT id, ${bankPaymentColumns('$2')} FROM bank_payments
     WHERE reference = ANY($1) AND exception = 'UNKNOWN_REFERENCE'
     ORDER BY paid_on, id`,
    [newReferences, clock.timeZone],
  );
  for (const payment of rows) {
    const verdict = await applyBankPayment(tx, payment, clock.today());
    await tx.query(
      'UPDATE bank_payments SET exception = $2, assessed_cents = $3 WHERE id = $1',
      [payment.id, verdict.exception, verdict.assessedCents],
    );
  }
}
