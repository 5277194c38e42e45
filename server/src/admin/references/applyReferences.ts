import {onlyRow} from '../../database';
import {describeFault} from '../csv/faults';
import {forEachBatch} from '../forEachBatch';
import {queryFaults} from '../queryFaults';
import type {Counts, ImportRun} from '../runImport';
import {judgeAgain} from '../settlements/judgeAgain';

const REFERENCES_PER_BATCH = 1000;

const COMPARE_REFERENCES = `
  CREATE TEMP TABLE file_references AS
  SELECT filed.*,
    CASE
      WHEN known.reference IS NULL THEN 'add'
      WHEN filed.cancelled AND NOT known.cancelled AND vehicle_id IS NULL AND paid_at IS NULL THEN 'cancel'
    END AS change,
    CASE
      WHEN vehicle_id IS NOT NULL THEN 'it is a vehicle''s reference'
      WHEN filed.cancelled AND paid_at IS NOT NULL THEN 'it is paid, so it cannot be cancelled'
      WHEN (filed.concept, filed.agency, filed.amount_cents, filed.expires_on)
        <> (known.concept, known.agency, known.amount_cents, known.expires_on)
        THEN 'it keeps its first concept, agency, amount and expiry'
    END AS objection
  FROM (SELECT DISTINCT ON (reference) * FROM file_rows ORDER BY reference, cancelled DESC) AS filed
  LEFT JOIN payment_references known USING (reference)`;

const COUNT_REFERENCES = `
  SELECT count(*) FILTER (WHERE change = 'add') AS "references added",
    count(*) FILTER (WHERE change = 'cancel') AS "references cancelled",
    count(*) FILTER (WHERE change IS NULL) AS "references unchanged",
    count(objection) AS "changes ignored",
    (
      SELECT count(*) FROM bank_payments JOIN file_references USING (reference) WHERE change = 'add'
    ) AS "earlier bank payments judged again"
  FROM file_references`;

const OBJECTIONS = `
  SELECT line, 'referencia', 'change ignored: ' || objection
  FROM file_references WHERE objection IS NOT NULL`;

const BATCH_CHANGES = `
  CREATE TEMP TABLE changes AS
  SELECT *, (row_number() OVER (ORDER BY reference) - 1) / ${REFERENCES_PER_BATCH} AS batch
  FROM file_references WHERE change IS NOT NULL`;

const ADD_REFERENCES = `
  INSERT INTO payment_references (reference, concept, agency, amount_cents, expires_on, cancelled)
  SELECT reference, concept, agency, amount_cents, expires_on, cancelled
  FROM changes WHERE batch = $1 AND change = 'add'
  RETURNING reference`;

// A card may have paid one since the comparison.
const CANCEL_REFERENCES = `
  UPDATE payment_references SET cancelled = true
  WHERE paid_at IS NULL
    AND reference IN (SELECT reference FROM changes WHERE batch = $1 AND change = 'cancel')`;

async function applyChanges(run: ImportRun): Promise<void> {
  await run.connection.query(BATCH_CHANGES);
  await forEachBatch(run, 'changes', async (tx, batch) => {
    const added = await tx.query<{reference: string}>(ADD_REFERENCES, [batch]);
    const references = added.rows.map(row => row.reference);
    // In the same transaction, so that nobody can pay by card what a bank already took.
    await judgeAgain(tx, references, run.clock);
    await tx.query(CANCEL_REFERENCES, [batch]);
  });
  await run.connection.query('ANALYZE payment_references');
}

export async function applyReferences(run: ImportRun): Promise<Counts> {
  const {connection, dryRun, onProgress} = run;
  await connection.query(COMPARE_REFERENCES);
  const counts = onlyRow(await connection.query<Counts>(COUNT_REFERENCES));
  for (const objection of await queryFaults(connection, OBJECTIONS)) {
    onProgress(describeFault(objection));
  }
  if (!dryRun) {
    await applyChanges(run);
  }
  return counts;
}
