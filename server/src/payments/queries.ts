import type {StaffUser} from '@al-corriente/contract';
import type {Clock} from '../clock';
import {prepared, type Database, type Queryable} from '../database';
import type {StoredReference} from '../references/queries';
import {
  HOLDS_CLAIM,
  PAYMENT_COLUMNS,
  type StoredPayment,
} from './storedPayment';

/** All of a vehicle's references pay one debt; an F7 reference is a debt of its own. */
function debtKey(reference: StoredReference): string {
  return String(reference.vehicleId ?? reference.reference);
}

export async function findPayment(
  db: Queryable,
  id: string,
): Promise<StoredPayment | undefined> {
  const {rows} = await db.query<StoredPayment>(
    prepared(`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`, [id]),
  );
  return rows[0];
}

export async function findPaymentByKey(
  db: Queryable,
  key: string,
): Promise<StoredPayment | undefined> {
  const {rows} = await db.query<StoredPayment>(
    prepared(
      `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE idempotency_key = $1`,
      [key],
    ),
  );
  return rows[0];
}

export async function isDebtClaimed(
  db: Queryable,
  reference: StoredReference,
): Promise<boolean> {
  const {rowCount} = await db.query(
    prepared(`SELECT FROM payments WHERE debt_key = $1 AND ${HOLDS_CLAIM}`, [
      debtKey(reference),
    ]),
  );
  return rowCount === 1;
}

/** Undefined when a rival request has just used the same key. */
export async function insertPayment(
  db: Queryable,
  key: string,
  reference: StoredReference,
  clerk: StaffUser | null,
  now: Date,
): Promise<StoredPayment | undefined> {
  const {rows} = await db.query<StoredPayment>(
    prepared(
      `INSERT INTO payments (idempotency_key, reference, debt_key, concept, plate, amount_cents,
       centre_id, staff_id, staff_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (idempotency_key) DO NOTHING
     RETURNING ${PAYMENT_COLUMNS}`,
      [
        key,
        reference.reference,
        debtKey(reference),
        reference.concept,
        reference.plate,
        reference.amountCents,
        clerk?.centreId,
        clerk?.id,
        clerk?.name,
        now,
      ],
    ),
  );
  return rows[0];
}

export async function listCentrePayments(
  db: Database,
  centreId: string,
  clock: Clock,
): Promise<StoredPayment[]> {
  const {rows} = await db.query<StoredPayment>(
    `SELECT ${PAYMENT_COLUMNS} FROM payments
     WHERE centre_id = $1
       AND (status = 'CREATED' OR voucher_status = 'PENDING' OR paid_at >= $2::timestamp AT TIME ZONE $3)
     ORDER BY created_at DESC`,
    [centreId, clock.today(), clock.timeZone],
  );
  return rows;
}
