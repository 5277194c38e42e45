import type {Queryable} from '../database';
import {FAULTS_LISTED, type Fault} from './csv/faults';

/** The first faults of a query that selects a line, a column's name and a cause. */
export async function queryFaults(
  db: Queryable,
  query: string,
  values: unknown[] = [],
): Promise<Fault[]> {
  const {rows} = await db.query<Fault>(
    `SELECT * FROM (${query}) AS faults (line, "column", cause) ORDER BY line LIMIT ${FAULTS_LISTED}`,
    values,
  );
  return rows;
}
