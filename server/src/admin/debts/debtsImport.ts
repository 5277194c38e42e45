import {readCents, readText, readYear} from '../csv/cells';
import {readPlate, readSerial} from '../csv/identifierCells';
import type {FileFormat} from '../csv/readRows';
import type {ImportKind} from '../runImport';
import {applyDebts} from './applyDebts';
import {findDebtConflicts} from './findDebtConflicts';
import {groupVehicles} from './groupVehicles';

const LINE_COLUMNS = ['ejercicio', 'concepto', 'importe'];

/** A vehicle's rows mostly stand together, and start with the same three cells. */
function rememberingLast(read: (cell: string) => string): typeof read {
  let last: {cell: string; value: string} | undefined;
  return cell => {
    if (last?.cell !== cell) {
      last = {cell, value: read(cell)};
    }
    return last.value;
  };
}

const plateReader = rememberingLast(readPlate);
const serialReader = rememberingLast(readSerial);
const descriptionReader = rememberingLast(readText);

const format: FileFormat = {
  columns: ['placa', 'serie', 'descripcion', ...LINE_COLUMNS],
  readRow(cell) {
    const vehicle = [
      cell('placa', plateReader),
      cell('serie', serialReader),
      cell('descripcion', descriptionReader),
    ];
    const hasDebt = LINE_COLUMNS.some(column => cell(column, Boolean));
    return hasDebt
      ? [
          ...vehicle,
          cell('ejercicio', readYear),
          cell('concepto', readText),
          cell('importe', readCents),
        ]
      : [...vehicle, null, null, null];
  },
};

export const debtsImport: ImportKind = {
  summary: 'load vehicles and replace the years that they owe',
  format,
  stagedColumns: `plate text COLLATE "C", serial text COLLATE "C", description text COLLATE "C",
    year integer, concept text COLLATE "C", amount_cents bigint`,
  async findConflicts({connection}, rejectedRows) {
    await groupVehicles(connection);
    return findDebtConflicts(connection, rejectedRows);
  },
  apply: applyDebts,
};
