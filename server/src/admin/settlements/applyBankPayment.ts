import type {Transaction} from '../../database';
import {lockDebt, payDebt, type LockedDebt} from '../../references/debt';
import type {ProofOfPayment} from '../../references/queries';

type BankException =
  'UNKNOWN_REFERENCE' | 'DUPLICATE' | 'CANCELLED' | 'WRONG_AMOUNT' | 'LATE';

export interface BankPayment extends ProofOfPayment {
  reference: string;
  amountCents: number;
  paidOn: string;
}

/** A bank payment either paid a debt that was assessed at so much, or is an exception. */
export type Verdict =
  | {exception: null; assessedCents: number}
  | {exception: BankException; assessedCents: null};

/** SQL for the fields of a BankPayment, given the placeholder that holds the time zone. */
export function bankPaymentColumns(timeZone: `$${number}`): string {
  return `reference, amount_cents AS "amountCents", bank, folio, paid_on AS "paidOn",
    (paid_on + time '12:00') AT TIME ZONE ${timeZone} AS "paidAt"`;
}

function findException(
  payment: BankPayment,
  {reference, alreadyPaid}: LockedDebt,
): BankException | null {
  if (alreadyPaid) {
    return 'DUPLICATE';
  }
  // A vehicle's slip that we replaced is still good in the hands of whoever printed it.
  if (reference.cancelled && reference.vehicleId === null) {
    return 'CANCELLED';
  }
  if (payment.amountCents !== reference.amountCents) {
    return 'WRONG_AMOUNT';
  }
  return payment.paidOn > reference.expiresAt ? 'LATE' : null;
}

/** Pays the debt of a known reference, unless the payment is an exception. */
export async function applyBankPayment(
  tx: Transaction,
  payment: BankPayment,
  today: string,
): Promise<Verdict> {
  const debt = await lockDebt(tx, payment.reference);
  const exception = findException(payment, debt);
  if (exception) {
    return {exception, assessedCents: null};
  }
  await payDebt(tx, debt, payment, today);
  return {exception: null, assessedCents: debt.assessedCents};
}
