import type {DebtLine, LastPayment} from '@al-corriente/contract';
import {prepared, type Queryable, type Transaction} from '../database';
import {isStanding} from '../references/queries';

export interface VehicleAccount {
  id: number;
  serial: string;
  description: string;
  lines: DebtLine[];
  /** The standing reference and its expiry, if there is one. */
  reference: string | null;
  expiresAt: string | null;
  lastPayment: LastPayment | null;
}

interface VehicleYears {
  lines: DebtLine[];
  paidYears: number[];
}

const FIND_ACCOUNT = `
  SELECT id, serial, description, owed_lines AS lines,
    standing.reference, standing.expires_on AS "expiresAt",
    (
      SELECT json_build_object(
        'reference', reference, 'amountCents', amount_cents, 'bank', bank, 'folio', folio,
        'paidAt', to_char(paid_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
      FROM payment_references
      WHERE vehicle_id = vehicles.id AND paid_at IS NOT NULL
      ORDER BY paid_at DESC
      LIMIT 1
    ) AS "lastPayment"
  FROM vehicles
  LEFT JOIN payment_references standing ON vehicle_id = vehicles.id AND ${isStanding('$2')}
  WHERE plate = $1`;

export async function findAccount(
  db: Queryable,
  plate: string,
  today: string,
): Promise<VehicleAccount | undefined> {
  const {rows} = await db.query<VehicleAccount>(
    prepared(FIND_ACCOUNT, [plate, today]),
  );
  return rows[0];
}

export async function lockVehicle(tx: Transaction, id: number): Promise<void> {
  await tx.query(
    prepared('SELECT FROM vehicles WHERE id = $1 FOR NO KEY UPDATE', [id]),
  );
}

/** Undefined for an F7 reference, which has no vehicle. */
export async function lockVehicleOfReference(
  tx: Transaction,
  reference: string,
): Promise<VehicleYears | undefined> {
  const {rows} = await tx.query<VehicleYears>(
    prepared(
      `SELECT owed_lines AS lines, paid_years AS "paidYears"
     FROM vehicles
     WHERE id = (SELECT vehicle_id FROM payment_references WHERE reference = $1)
     FOR NO KEY UPDATE`,
      [reference],
    ),
  );
  return rows[0];
}

/** Answers false when every one of these years was paid before. */
export async function markYearsPaid(
  tx: Transaction,
  vehicleId: number,
  years: number[],
): Promise<boolean> {
  const {rowCount} = await tx.query(
    prepared(
      `UPDATE vehicles
     SET paid_years = ARRAY(SELECT DISTINCT unnest(paid_years || $2::int[])),
       owed_lines = lines_without_years(owed_lines, $2)
     WHERE id = $1 AND NOT paid_years @> $2`,
      [vehicleId, years],
    ),
  );
  return rowCount === 1;
}
