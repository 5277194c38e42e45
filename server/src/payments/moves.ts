import type {Clock} from '../clock';
import {onlyRow, prepared, type Queryable, type Transaction} from '../database';
import type {LockedDebt} from '../references/debt';
import type {Order} from './cardProcessor';
import {
  HOLDS_CLAIM,
  PAYMENT_COLUMNS,
  type StoredPayment,
} from './storedPayment';

// Every change to a payment's state is here, each with the state that it may start from.

const OPEN = "status = 'CREATED'";
const UNCLAIMED = `${OPEN} AND claimed_at IS NULL`;
const RIVAL_HOLDS_CLAIM = `EXISTS (
  SELECT FROM payments rival WHERE rival.debt_key = payments.debt_key AND ${HOLDS_CLAIM})`;
// Seven digits, and more once those run out.
const NEXT_FOLIO_NUMBER = "to_char(nextval('folio_numbers'), 'FM999990000000')";

interface Move {
  from: string;
  set: string;
  /** Fill $2 onwards; $1 is the payment's id. */
  values: unknown[];
}

/** Answers with the payment as it now stands, also when a rival moved it first. */
async function move(
  db: Queryable,
  id: string,
  {from, set, values}: Move,
): Promise<StoredPayment> {
  const moved = await db.query<StoredPayment>(
    prepared(
      `UPDATE payments SET ${set} WHERE id = $1 AND ${from} RETURNING ${PAYMENT_COLUMNS}`,
      [id, ...values],
    ),
  );
  return (
    moved.rows[0] ??
    onlyRow(
      await db.query<StoredPayment>(
        prepared(`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`, [id]),
      ),
    )
  );
}

/** A payment that closed meanwhile takes its order too, so that the sweep voids it. */
export function attachOrder(
  db: Queryable,
  id: string,
  order: Order,
): Promise<StoredPayment> {
  return move(db, id, {
    from: 'processor_order_id IS NULL',
    set: `processor_order_id = $2, checkout_url = CASE WHEN ${OPEN} THEN $3 END`,
    values: [order.id, order.checkoutUrl],
  });
}

/** Also takes the capture claim, unless a rival holds it. The debt must be locked. */
export function markAuthorised(
  tx: Transaction,
  id: string,
  order: Order,
  now: Date,
): Promise<StoredPayment> {
  return move(tx, id, {
    from: UNCLAIMED,
    set: `checkout_url = NULL, card_brand = $2, card_last4 = $3, authorization_code = $4,
      claimed_at = CASE WHEN NOT ${RIVAL_HOLDS_CLAIM} THEN $5::timestamptz END`,
    values: [order.cardBrand, order.cardLast4, order.authorizationCode, now],
  });
}

export function markApproved(
  tx: Transaction,
  id: string,
  order: Order,
  debt: LockedDebt,
  clock: Clock,
): Promise<StoredPayment> {
  const year = clock.today().slice(0, 4);
  return move(tx, id, {
    from: OPEN,
    set: `status = 'APPROVED', order_is_final = true, checkout_url = NULL,
      card_brand = $2, card_last4 = $3, authorization_code = $4,
      folio = $5 || '-' || ${NEXT_FOLIO_NUMBER}, paid_at = $6, assessed_cents = $7, is_duplicate = $8,
      voucher_status = CASE WHEN centre_id IS NULL THEN 'NOT_NEEDED' ELSE 'PENDING' END`,
    values: [
      order.cardBrand,
      order.cardLast4,
      order.authorizationCode,
      year,
      clock.now(),
      debt.assessedCents,
      debt.alreadyPaid,
    ],
  });
}

/** The processor's final "no", which alone can end a claim without a capture. */
export function closeLikeOrder(
  db: Queryable,
  id: string,
  order: Order,
): Promise<StoredPayment> {
  return move(db, id, {
    from: OPEN,
    set: 'status = $2, reason = $3, card_brand = $4, card_last4 = $5, order_is_final = true, checkout_url = NULL',
    values: [order.status, order.reason, order.cardBrand, order.cardLast4],
  });
}

/** Our own "no". The sweep voids the order afterwards. */
export function closeUnclaimed(
  db: Queryable,
  id: string,
  status: 'CANCELLED' | 'FAILED',
  reason: string,
): Promise<StoredPayment> {
  return move(db, id, {
    from: UNCLAIMED,
    set: 'status = $2, reason = $3, checkout_url = NULL',
    values: [status, reason],
  });
}

export function markOrderFinal(
  db: Queryable,
  id: string,
): Promise<StoredPayment> {
  return move(db, id, {
    from: `NOT ${OPEN}`,
    set: 'order_is_final = true',
    values: [],
  });
}

export function markVoucherFiled(
  tx: Transaction,
  id: string,
): Promise<StoredPayment> {
  return move(tx, id, {
    from: "voucher_status = 'PENDING'",
    set: "voucher_status = 'FILED'",
    values: [],
  });
}
