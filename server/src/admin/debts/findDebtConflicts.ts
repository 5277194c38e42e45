import type {Fault} from '../csv/faults';
import type {StagedRow} from '../csv/readRows';
import {queryFaults} from '../queryFaults';
import type {ImportRun} from '../runImport';

const PLATE_WITH_TWO_SERIALS = `
  SELECT max(line), 'placa', format('%s has two serials, %s and %s', plate, min(serial), max(serial))
  FROM file_rows GROUP BY plate HAVING min(serial) <> max(serial)`;

const SERIAL_WITH_TWO_PLATES = `
  SELECT max(line), 'serie', format('%s has two plates, %s and %s', serial, min(plate), max(plate))
  FROM file_rows GROUP BY serial HAVING min(plate) <> max(plate)`;

const REPEATED_LINE = `
  SELECT max(line), 'concepto', format('repeats line %s', min(line))
  FROM file_rows WHERE year IS NOT NULL
  GROUP BY serial, year, concept, amount_cents HAVING count(*) > 1`;

const YEAR_BELOW_ZERO = `
  SELECT max(line), 'importe', format('the year %s of %s sums below zero', year, min(plate))
  FROM file_rows WHERE serial <> ALL($1)
  GROUP BY serial, year HAVING sum(amount_cents) < 0`;

export async function findDebtConflicts(
  {connection}: ImportRun,
  rejectedRows: StagedRow[],
): Promise<Fault[]> {
  // The sums of a vehicle that lacks a row mean nothing.
  const incomplete = rejectedRows.map(
    ([_line, _plate, serial]) => serial ?? '',
  );
  return [
    ...(await queryFaults(connection, PLATE_WITH_TWO_SERIALS)),
    ...(await queryFaults(connection, SERIAL_WITH_TWO_PLATES)),
    ...(await queryFaults(connection, REPEATED_LINE)),
    ...(await queryFaults(connection, YEAR_BELOW_ZERO, [incomplete])),
  ];
}
