import {FAULTS_LISTED, type Fault} from '../csv/faults';
import type {ImportRun} from '../runImport';

const CONFLICTS = [
  `SELECT max(line) AS line, 'placa' AS column,
     format('%s has two serials, %s and %s', plate, min(serial), max(serial)) AS cause
   FROM file_rows GROUP BY plate HAVING min(serial) <> max(serial)`,

  `SELECT max(line) AS line, 'serie' AS column,
     format('%s has two plates, %s and %s', serial, min(plate), max(plate)) AS cause
   FROM file_rows GROUP BY serial HAVING min(plate) <> max(plate)`,

  `SELECT max(line) AS line, 'concepto' AS column, format('repeats line %s', min(line)) AS cause
   FROM file_rows WHERE year IS NOT NULL
   GROUP BY serial, year, concept, amount_cents HAVING count(*) > 1`,

  `SELECT max(line) AS line, 'importe' AS column,
     format('the year %s of %s sums below zero', year, min(plate)) AS cause
   FROM file_rows GROUP BY serial, year HAVING sum(amount_cents) < 0`,
];

export async function findDebtConflicts({
  connection,
  onProgress,
}: ImportRun): Promise<Fault[]> {
  onProgress('Checking the rows against each other');
  const faults: Fault[] = [];
  for (const conflict of CONFLICTS) {
    const {rows} = await connection.query<Fault>(
      `${conflict} ORDER BY 1 LIMIT ${FAULTS_LISTED}`,
    );
    faults.push(...rows);
  }
  return faults;
}
