import {onlyRow, type Transaction} from '../../database';
import {cancelStandingReferences} from '../../references/queries';
import {forEachBatch} from '../forEachBatch';
import type {Counts, ImportRun} from '../runImport';

const VEHICLES_PER_BATCH = 1000;

const UNPAID_LINES = `
  CASE WHEN paid_years <> '{}' THEN lines_without_years(lines, paid_years) ELSE lines END`;

// The same lines in another order are the same debt, and must not cancel anybody's slip.
const SAME_DEBT = `(owed_lines @> ${UNPAID_LINES} AND owed_lines <@ ${UNPAID_LINES})`;

// This needs no lock: a payment takes the same years from both sides, so what is the same stays so.
const FIND_CHANGES = `
  CREATE TEMP TABLE changes AS
  SELECT id, serial, filed.plate, filed.description, lines, plate_holder_id,
    NOT ${SAME_DEBT} AS debt_differs,
    (row_number() OVER (ORDER BY id, serial) - 1) / ${VEHICLES_PER_BATCH} AS batch
  FROM file_vehicles filed
  LEFT JOIN (SELECT plate, id AS plate_holder_id FROM vehicles) AS holders USING (plate)
  LEFT JOIN vehicles USING (serial)
  WHERE (vehicles.plate = filed.plate AND vehicles.description = filed.description AND ${SAME_DEBT})
    IS NOT TRUE`;

const PLATE_MOVES =
  '(plate_holder_id IS NOT NULL AND plate_holder_id IS DISTINCT FROM id)';

const COUNT_CHANGES = `
  SELECT count(*) - count(id) AS "vehicles added",
    count(id) AS "vehicles changed",
    (SELECT count(*) FROM file_vehicles) - count(*) AS "vehicles unchanged",
    count(*) FILTER (WHERE debt_differs) AS "debts changed",
    count(*) FILTER (WHERE ${PLATE_MOVES}) AS "plates moved",
    (
      SELECT coalesce(sum(jsonb_array_length(lines) - jsonb_array_length(${UNPAID_LINES})), 0)
      FROM file_vehicles JOIN vehicles USING (serial) WHERE paid_years <> '{}'
    ) AS "rows of paid years skipped"
  FROM changes`;

const LOCK_VEHICLES = `
  SELECT FROM vehicles
  WHERE id = ANY(ARRAY(SELECT unnest(ARRAY[id, plate_holder_id]) FROM changes WHERE batch = $1))
  ORDER BY id
  FOR UPDATE`;

const FIND_CHANGED_DEBTS = `
  SELECT id FROM changes JOIN vehicles USING (id) WHERE batch = $1 AND NOT ${SAME_DEBT}`;

const FREE_MOVED_PLATES = `
  UPDATE vehicles SET plate = NULL
  WHERE plate IN (SELECT plate FROM changes WHERE batch = $1 AND ${PLATE_MOVES})`;

const UPDATE_VEHICLES = `
  UPDATE vehicles
  SET plate = changes.plate, description = changes.description, owed_lines = ${UNPAID_LINES}
  FROM changes
  WHERE batch = $1 AND vehicles.id = changes.id`;

const ADD_VEHICLES = `
  INSERT INTO vehicles (serial, plate, description, owed_lines)
  SELECT serial, plate, description, lines FROM changes WHERE batch = $1 AND id IS NULL`;

async function applyBatch(
  tx: Transaction,
  batch: number,
  today: string,
): Promise<void> {
  await tx.query(LOCK_VEHICLES, [batch]);
  const changed = await tx.query<{id: number}>(FIND_CHANGED_DEBTS, [batch]);
  const changedIds = changed.rows.map(vehicle => vehicle.id);
  await cancelStandingReferences(tx, changedIds, today);
  await tx.query(FREE_MOVED_PLATES, [batch]);
  await tx.query(UPDATE_VEHICLES, [batch]);
  await tx.query(ADD_VEHICLES, [batch]);
}

export async function applyDebts(run: ImportRun): Promise<Counts> {
  const {connection, clock, dryRun, onProgress} = run;
  onProgress('Comparing the file with the registry');
  await connection.query(FIND_CHANGES);
  const counts = onlyRow(await connection.query<Counts>(COUNT_CHANGES));
  if (!dryRun) {
    await forEachBatch(run, 'changes', (tx, batch) =>
      applyBatch(tx, batch, clock.today()),
    );
    await connection.query('ANALYZE vehicles');
  }
  return counts;
}
