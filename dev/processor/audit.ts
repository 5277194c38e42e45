import type {Payment} from '@al-corriente/contract';
import type {Queryable} from '../../server/src/database';
import type {Order} from '../../server/src/payments/cardProcessor';
import type {Ledger} from './ledger';

/** What breaks the rules that always hold. Each list should be empty. */
export interface Audit {
  /** A tax year or F7 reference, once for each capture after its first. */
  doubleCharges: string[];
  /** Captures that are not an approved payment with a folio, the exact amount and a paid debt. */
  chargesWithoutFolio: string[];
  approvalsWithoutCharge: string[];
  /** Orders that hold money, or whose checkout still works though the payment is closed. */
  holdsLeft: string[];
}

export const cleanAudit: Audit = {
  doubleCharges: [],
  chargesWithoutFolio: [],
  approvalsWithoutCharge: [],
  holdsLeft: [],
};

interface RecordedPayment extends Pick<
  Payment,
  'id' | 'status' | 'folio' | 'amountCents'
> {
  hasOrder: boolean;
  /** The F7 reference, or each of the vehicle's years. */
  debts: string[];
  isDebtPaid: boolean;
}

const RECORDED_PAYMENTS = `
  SELECT payments.id, status, payments.folio, quote.amount_cents AS "amountCents",
    processor_order_id IS NOT NULL AS "hasOrder",
    CASE WHEN vehicle_id IS NULL THEN ARRAY[reference]
      ELSE ARRAY(SELECT serial || ' ' || unnest(years)) END AS debts,
    quote.paid_at IS NOT NULL AND coalesce(paid_years @> years, true) AS "isDebtPaid"
  FROM payments
  JOIN payment_references quote USING (reference)
  LEFT JOIN vehicles ON vehicles.id = vehicle_id`;

function repeatsIn(values: string[]): string[] {
  return values
    .toSorted()
    .filter((value, index, sorted) => value === sorted[index - 1]);
}

function isRecorded(capture: Order, payment?: RecordedPayment): boolean {
  return (
    payment?.status === 'APPROVED' &&
    payment.folio !== null &&
    payment.isDebtPaid &&
    payment.amountCents === capture.amountCents &&
    capture.currency === 'MXN'
  );
}

function isHold(order: Order, payment?: RecordedPayment): boolean {
  const shouldBeVoid = payment?.hasOrder && payment.status !== 'CREATED';
  return (
    order.status === 'AUTHORIZED' ||
    (order.status === 'PENDING' && shouldBeVoid === true)
  );
}

/** Holds the database against the processor's own ledger. Let the sweep finish first. */
export async function auditMoney(
  db: Queryable,
  ledger: Ledger,
): Promise<Audit> {
  const {rows: payments} = await db.query<RecordedPayment>(RECORDED_PAYMENTS);
  const paymentsById = new Map(payments.map(payment => [payment.id, payment]));
  const orders = ledger.all().map(({order, request}) => ({
    id: request.merchantOrderId,
    order,
    payment: paymentsById.get(request.merchantOrderId),
  }));
  const captures = orders.filter(({order}) => order.status === 'CAPTURED');
  const capturedIds = new Set(captures.map(({id}) => id));

  return {
    doubleCharges: repeatsIn(
      captures.flatMap(({payment}) => payment?.debts ?? []),
    ),
    chargesWithoutFolio: captures
      .filter(({order, payment}) => !isRecorded(order, payment))
      .map(({id}) => id),
    approvalsWithoutCharge: payments
      .filter(({id, status}) => status === 'APPROVED' && !capturedIds.has(id))
      .map(({id}) => id),
    holdsLeft: orders
      .filter(({order, payment}) => isHold(order, payment))
      .map(({id}) => id),
  };
}
