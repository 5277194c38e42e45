import type {FeeReference} from '@al-corriente/contract';
import {
  FINANCE_AUTHORITY,
  VEHICLE_TAX_CONCEPT,
} from '@al-corriente/contract/vehicleTax';
import {onlyRow, prepared, type Queryable, type Transaction} from '../database';

export interface StoredReference extends Omit<FeeReference, 'status'> {
  /** Null for an F7 reference, as `plate` is. */
  vehicleId: number | null;
  plate: string | null;
  years: number[];
  cancelled: boolean;
}

export interface ProofOfPayment {
  paidAt: Date | string;
  bank: string;
  folio: string;
}

const SELECT_REFERENCE = `
  SELECT reference, vehicle_id AS "vehicleId", years, concept, agency,
    amount_cents AS "amountCents", expires_on AS "expiresAt", cancelled,
    paid_at AS "paidAt", bank, folio,
    (SELECT plate FROM vehicles WHERE id = vehicle_id)
  FROM payment_references
  WHERE reference = $1`;

/** SQL for "this reference stands", given the placeholder that holds today's date. */
export function isStanding(today: `$${number}`): string {
  return `(paid_at IS NULL AND NOT cancelled AND expires_on >= ${today})`;
}

export async function findReference(
  db: Queryable,
  reference: string,
): Promise<StoredReference | undefined> {
  const {rows} = await db.query<StoredReference>(
    prepared(SELECT_REFERENCE, [reference]),
  );
  return rows[0];
}

export async function lockReference(
  tx: Transaction,
  reference: string,
): Promise<StoredReference> {
  return onlyRow(
    await tx.query<StoredReference>(
      prepared(`${SELECT_REFERENCE} FOR NO KEY UPDATE`, [reference]),
    ),
  );
}

/** A reference that is paid already keeps its first proof. */
export async function markReferencePaid(
  tx: Transaction,
  reference: string,
  proof: ProofOfPayment,
): Promise<void> {
  await tx.query(
    prepared(
      `UPDATE payment_references SET paid_at = $2, bank = $3, folio = $4
     WHERE reference = $1 AND paid_at IS NULL`,
      [reference, proof.paidAt, proof.bank, proof.folio],
    ),
  );
}

export async function cancelStandingReferences(
  tx: Transaction,
  vehicleIds: number[],
  today: string,
): Promise<void> {
  await tx.query(
    prepared(
      `UPDATE payment_references SET cancelled = true
     WHERE vehicle_id = ANY($1) AND ${isStanding('$2')}`,
      [vehicleIds, today],
    ),
  );
}

export async function insertVehicleReference(
  tx: Transaction,
  quote: Pick<
    StoredReference,
    'reference' | 'vehicleId' | 'years' | 'amountCents' | 'expiresAt'
  >,
): Promise<void> {
  await tx.query(
    prepared(
      `INSERT INTO payment_references (reference, vehicle_id, years, amount_cents, expires_on, concept, agency)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        quote.reference,
        quote.vehicleId,
        quote.years,
        quote.amountCents,
        quote.expiresAt,
        VEHICLE_TAX_CONCEPT,
        FINANCE_AUTHORITY,
      ],
    ),
  );
}
