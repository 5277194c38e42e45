import {onlyRow, transact, type Transaction} from '../../database';
import {cancelStandingReferences} from '../../references/queries';
import type {Counts, ImportRun} from '../runImport';

const VEHICLES_PER_BATCH = 1000;

// One row for each vehicle, without the years that sum to zero.
const GROUP_VEHICLES = `
  CREATE TEMP TABLE file_vehicles AS
  SELECT (row_number() OVER () - 1) / ${VEHICLES_PER_BATCH} AS batch, serial, min(plate) AS plate,
    (array_agg(description ORDER BY line))[1] AS description,
    coalesce(
      jsonb_agg(
        jsonb_build_object('year', year, 'concept', concept, 'amountCents', amount_cents)
        ORDER BY year DESC, line
      ) FILTER (WHERE year_cents > 0),
      '[]') AS lines
  FROM (
    SELECT *, sum(amount_cents) OVER (PARTITION BY serial, year) AS year_cents FROM file_rows
  ) AS with_year_totals
  GROUP BY serial`;

const LOCK_VEHICLES = `
  SELECT FROM vehicles
  WHERE serial = ANY(ARRAY(SELECT serial FROM file_vehicles WHERE batch = $1))
    OR plate = ANY(ARRAY(SELECT plate FROM file_vehicles WHERE batch = $1))
  ORDER BY id
  FOR UPDATE`;

const COMPARE_DEBTS = `
  SELECT coalesce(array_agg(id) FILTER (WHERE owed_lines <> unpaid), '{}') AS "changedIds",
    coalesce(sum(jsonb_array_length(lines) - jsonb_array_length(unpaid)), 0) AS skipped
  FROM file_vehicles JOIN vehicles USING (serial), lines_without_years(lines, paid_years) AS unpaid
  WHERE batch = $1`;

const FREE_MOVED_PLATES = `
  UPDATE vehicles SET plate = NULL
  FROM file_vehicles filed
  WHERE batch = $1 AND vehicles.plate = filed.plate AND vehicles.serial <> filed.serial`;

const UPDATE_VEHICLES = `
  UPDATE vehicles
  SET plate = filed.plate, description = filed.description, owed_lines = lines_without_years(lines, paid_years)
  FROM file_vehicles filed
  WHERE batch = $1 AND vehicles.serial = filed.serial
    AND (vehicles.plate, vehicles.description, owed_lines)
      IS DISTINCT FROM (filed.plate, filed.description, lines_without_years(lines, paid_years))`;

const ADD_VEHICLES = `
  INSERT INTO vehicles (serial, plate, description, owed_lines)
  SELECT serial, plate, description, lines FROM file_vehicles filed
  WHERE batch = $1 AND NOT EXISTS (SELECT FROM vehicles WHERE serial = filed.serial)`;

interface BatchCounts {
  added: number;
  changed: number;
  skipped: number;
}

async function applyBatch(
  tx: Transaction,
  batch: number,
  today: string,
): Promise<BatchCounts> {
  await tx.query(LOCK_VEHICLES, [batch]);
  const {changedIds, skipped} = onlyRow(
    await tx.query<{changedIds: number[]; skipped: number}>(COMPARE_DEBTS, [
      batch,
    ]),
  );
  await cancelStandingReferences(tx, changedIds, today);
  await tx.query(FREE_MOVED_PLATES, [batch]);
  const changed = await tx.query(UPDATE_VEHICLES, [batch]);
  const added = await tx.query(ADD_VEHICLES, [batch]);
  return {added: added.rowCount ?? 0, changed: changed.rowCount ?? 0, skipped};
}

export async function applyDebts({
  connection,
  clock,
  onProgress,
}: ImportRun): Promise<Counts> {
  const vehicleCount = (await connection.query(GROUP_VEHICLES)).rowCount ?? 0;
  await connection.query(
    'CREATE INDEX ON file_vehicles (batch); ANALYZE file_vehicles',
  );

  const total: BatchCounts = {added: 0, changed: 0, skipped: 0};
  for (let batch = 0; batch * VEHICLES_PER_BATCH < vehicleCount; batch++) {
    if (batch % 100 === 0) {
      onProgress(
        `Applying vehicle ${batch * VEHICLES_PER_BATCH + 1} of ${vehicleCount}`,
      );
    }
    const counts = await transact(connection, tx =>
      applyBatch(tx, batch, clock.today()),
    );
    total.added += counts.added;
    total.changed += counts.changed;
    total.skipped += counts.skipped;
  }
  await connection.query('ANALYZE vehicles');

  return {
    'vehicles added': total.added,
    'vehicles changed': total.changed,
    'vehicles unchanged': vehicleCount - total.added - total.changed,
    'rows of paid years skipped': total.skipped,
  };
}
