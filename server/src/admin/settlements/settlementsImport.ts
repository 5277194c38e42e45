import {readDay, readPositiveCents, readText} from '../csv/cells';
import {readAnyReference, readCode} from '../csv/identifierCells';
import {plainName} from '../csv/plainName';
import type {FileFormat} from '../csv/readRows';
import {pesos} from '../pesos';
import {queryFaults} from '../queryFaults';
import type {ImportKind} from '../runImport';
import {applySettlements} from './applySettlements';

/** The same for a bank in capitals, and for a folio whose leading zeros a spreadsheet dropped. */
function receiptKey(bank: string, folio: string): string {
  return `${plainName(bank)}/${folio.toUpperCase().replace(/^0+/, '')}`;
}

const format: FileFormat = {
  columns: ['referencia', 'importe', 'fecha', 'banco', 'folio'],
  readRow(cell) {
    const payment = [
      cell('referencia', readAnyReference),
      cell('importe', readPositiveCents),
      cell('fecha', readDay),
    ];
    const bank = cell('banco', readText);
    const folio = cell('folio', readCode);
    return [...payment, bank, folio, bank && folio && receiptKey(bank, folio)];
  },
};

// A payment counts once, so one that comes back with other figures would be lost without a word.
const DIFFERS_WITHIN_FILE = `
  SELECT max(line), 'folio',
    format('repeats the bank, folio and reference of line %s with another amount or date', min(line))
  FROM file_rows GROUP BY reference, receipt_key
  HAVING min(amount_cents) <> max(amount_cents) OR min(paid_on) <> max(paid_on)`;

const DIFFERS_FROM_EARLIER_FILE = `
  SELECT line, 'folio',
    format('this bank, folio and reference were imported before as %s paid on %s',
      ${pesos('earlier.amount_cents')}, earlier.paid_on)
  FROM file_rows filed JOIN bank_payments earlier USING (reference, receipt_key)
  WHERE (filed.amount_cents, filed.paid_on) <> (earlier.amount_cents, earlier.paid_on)`;

export const settlementsImport: ImportKind = {
  summary: 'apply the payments that a bank took',
  format,
  stagedColumns: `reference text COLLATE "C", amount_cents bigint, paid_on date,
    bank text, folio text, receipt_key text COLLATE "C"`,
  findConflicts: async ({connection}) => [
    ...(await queryFaults(connection, DIFFERS_WITHIN_FILE)),
    ...(await queryFaults(connection, DIFFERS_FROM_EARLIER_FILE)),
  ],
  apply: applySettlements,
};
