import {readDay, readPositiveCents, readText} from '../csv/cells';
import {isNot} from '../csv/faults';
import {readCheckedReference} from '../csv/identifierCells';
import type {FileFormat} from '../csv/readRows';
import {queryFaults} from '../queryFaults';
import type {ImportKind} from '../runImport';
import {applyReferences} from './applyReferences';

function readIsCancelled(cell: string): boolean {
  const status = cell.toLowerCase();
  if (!['', 'vigente', 'cancelada'].includes(status)) {
    throw isNot(cell, 'vigente, cancelada or empty');
  }
  return status === 'cancelada';
}

const format: FileFormat = {
  columns: [
    'referencia',
    'concepto',
    'dependencia',
    'importe',
    'vigencia',
    'estado',
  ],
  readRow: cell => [
    cell('referencia', readCheckedReference),
    cell('concepto', readText),
    cell('dependencia', readText),
    cell('importe', readPositiveCents),
    cell('vigencia', readDay),
    cell('estado', readIsCancelled),
  ],
};

// A form issued and cancelled on one day is listed twice. Two different forms cannot share a reference.
const TWO_FORMS_WITH_ONE_REFERENCE = `
  SELECT max(line), 'referencia',
    format('%s is on line %s too, with another concept, agency, amount or expiry', reference, min(line))
  FROM file_rows
  WHERE reference IN (SELECT reference FROM file_rows GROUP BY reference HAVING count(*) > 1)
  GROUP BY reference
  HAVING count(DISTINCT (concept, agency, amount_cents, expires_on)) > 1`;

export const referencesImport: ImportKind = {
  summary: "add or cancel the agencies' F7 references",
  format,
  stagedColumns: `reference text COLLATE "C", concept text, agency text,
    amount_cents bigint, expires_on date, cancelled boolean`,
  findConflicts: ({connection}) =>
    queryFaults(connection, TWO_FORMS_WITH_ONE_REFERENCE),
  apply: applyReferences,
};
