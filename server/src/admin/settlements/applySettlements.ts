import type {Clock} from '../../clock';
import {onlyRow, type Transaction} from '../../database';
import {forEachBatch} from '../forEachBatch';
import {pesos} from '../pesos';
import type {Counts, ImportRun} from '../runImport';
import {
  applyBankPayment,
  bankPaymentColumns,
  type BankPayment,
  type Verdict,
} from './applyBankPayment';

const DEBTS_PER_BATCH = 50;

// A debt's payments share a batch, so that a dry run too sees the second one as a duplicate.
const FIND_NEW_PAYMENTS = `
  CREATE TEMP TABLE new_payments AS
  SELECT filed.*, vehicle_id, known.reference IS NOT NULL AS is_known,
    (dense_rank() OVER (ORDER BY vehicle_id, CASE WHEN vehicle_id IS NULL THEN reference END) - 1)
      / ${DEBTS_PER_BATCH} AS batch
  FROM (
    SELECT DISTINCT ON (reference, receipt_key) * FROM file_rows ORDER BY reference, receipt_key, line
  ) AS filed
  LEFT JOIN payment_references known USING (reference)
  WHERE NOT EXISTS (
    SELECT FROM bank_payments WHERE reference = filed.reference AND receipt_key = filed.receipt_key)`;

const READ_BATCH = `
  SELECT receipt_key AS "receiptKey", is_known AS "isKnown", ${bankPaymentColumns('$2')}
  FROM new_payments WHERE batch = $1
  ORDER BY vehicle_id, paid_on, line`;

const RECORD_BATCH = `
  INSERT INTO bank_payments
    (reference, amount_cents, paid_on, bank, folio, receipt_key, exception, assessed_cents)
  SELECT * FROM json_to_recordset($1) AS judged (
    reference text, "amountCents" bigint, "paidOn" date, bank text, folio text, "receiptKey" text,
    exception text, "assessedCents" bigint)`;

const SUM_UP = `
  SELECT filed.count - fresh.count AS "rows already counted",
    ${pesos('filed.cents')} AS "pesos in the file",
    ${pesos('$1::bigint')} AS "pesos applied",
    ${pesos('fresh.cents - $1')} AS "pesos in exceptions",
    ${pesos('filed.cents - fresh.cents')} AS "pesos already counted"
  FROM (SELECT count(*), coalesce(sum(amount_cents), 0) AS cents FROM file_rows) AS filed,
    (SELECT count(*), coalesce(sum(amount_cents), 0) AS cents FROM new_payments) AS fresh`;

interface NewPayment extends BankPayment {
  receiptKey: string;
  isKnown: boolean;
}

async function applyBatch(
  tx: Transaction,
  batch: number,
  clock: Clock,
): Promise<(NewPayment & Verdict)[]> {
  const {rows} = await tx.query<NewPayment>(READ_BATCH, [
    batch,
    clock.timeZone,
  ]);
  const today = clock.today();
  const judged = [];
  for (const payment of rows) {
    const verdict: Verdict = payment.isKnown
      ? await applyBankPayment(tx, payment, today)
      : {exception: 'UNKNOWN_REFERENCE', assessedCents: null};
    judged.push({...payment, ...verdict});
  }
  await tx.query(RECORD_BATCH, [JSON.stringify(judged)]);
  return judged;
}

export async function applySettlements(run: ImportRun): Promise<Counts> {
  const {connection, clock} = run;
  await connection.query(FIND_NEW_PAYMENTS);

  const tally: Record<string, number> = {'payments applied': 0};
  let appliedCents = 0;
  await forEachBatch(run, 'new_payments', async (tx, batch) => {
    for (const {exception, amountCents} of await applyBatch(tx, batch, clock)) {
      const label = exception ? `kept as ${exception}` : 'payments applied';
      tally[label] = (tally[label] ?? 0) + 1;
      appliedCents += exception ? 0 : amountCents;
    }
  });

  const sums = onlyRow(await connection.query<Counts>(SUM_UP, [appliedCents]));
  return {...tally, ...sums};
}
