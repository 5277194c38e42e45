import {readCents, readText, readYear} from '../csv/cells';
import {readPlate, readSerial} from '../csv/identifierCells';
import type {FileFormat} from '../csv/readRows';
import type {ImportKind} from '../runImport';
import {applyDebts} from './applyDebts';
import {findDebtConflicts} from './findDebtConflicts';

const LINE_COLUMNS = ['ejercicio', 'concepto', 'importe'];

const format: FileFormat = {
  columns: ['placa', 'serie', 'descripcion', ...LINE_COLUMNS],
  readRow(cell) {
    const vehicle = [
      cell('placa', readPlate),
      cell('serie', readSerial),
      cell('descripcion', readText),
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
  stagedColumns: `plate text COLLATE "C", serial text COLLATE "C", description text,
    year integer, concept text COLLATE "C", amount_cents bigint`,
  findConflicts: findDebtConflicts,
  apply: applyDebts,
};
