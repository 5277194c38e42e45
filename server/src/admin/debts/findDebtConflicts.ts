import type {Queryable} from '../../database';
import type {Fault} from '../csv/faults';
import type {StagedRow} from '../csv/readRows';
import {queryFaults} from '../queryFaults';

// A good file has few of these or none, which spares it four more sorts.
const FIND_SUSPECT_ROWS = `
  CREATE TEMP TABLE suspect_rows AS
  SELECT * FROM file_rows WHERE serial IN (
    SELECT serial FROM file_vehicles WHERE is_suspect
    UNION ALL
    SELECT unnest(array_agg(serial)) FROM file_vehicles GROUP BY plate HAVING count(*) > 1)`;

const PLATE_WITH_TWO_SERIALS = `
  SELECT max(line), 'placa', format('%s has two serials, %s and %s', plate, min(serial), max(serial))
  FROM suspect_rows GROUP BY plate HAVING min(serial) <> max(serial)`;

const SERIAL_WITH_TWO_PLATES = `
  SELECT max(line), 'serie', format('%s has two plates, %s and %s', serial, min(plate), max(plate))
  FROM suspect_rows GROUP BY serial HAVING min(plate) <> max(plate)`;

const REPEATED_LINE = `
  SELECT max(line), 'concepto', format('repeats line %s', min(line))
  FROM suspect_rows WHERE year IS NOT NULL
  GROUP BY serial, year, concept, amount_cents HAVING count(*) > 1`;

const YEAR_BELOW_ZERO = `
  SELECT max(line), 'importe', format('the year %s of %s sums below zero', year, min(plate))
  FROM suspect_rows WHERE serial <> ALL($1)
  GROUP BY serial, year HAVING sum(amount_cents) < 0`;

export async function findDebtConflicts(
  connection: Queryable,
  rejectedRows: StagedRow[],
): Promise<Fault[]> {
  await connection.query(FIND_SUSPECT_ROWS);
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
