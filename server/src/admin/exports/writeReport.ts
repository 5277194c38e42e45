import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify/sync';
import {inTransaction, type Database, type Transaction} from '../../database';

const ROWS_PER_FETCH = 2000;

type Value = string | null;
type WriteCell = (value: string) => string;

export interface Report {
  /** The query's columns, each with the way to write its cells. */
  columns: Record<string, WriteCell>;
  query: string;
  values: unknown[];
}

/** Amounts, dates and our own words, which a spreadsheet may read as it likes. */
export const asIs: WriteCell = value => value;

/** The apostrophe keeps a spreadsheet from rounding a reference, or taking the plate MAY2015 for a date. */
export const asCode: WriteCell = value => `'${value}`;

/** Other people's words, which must not become a formula or a number. */
export const asText: WriteCell = value =>
  /^\p{Letter}/u.test(value) ? value : asCode(value);

async function* toCsv(
  tx: Transaction,
  {columns, query, values}: Report,
): AsyncGenerator<string> {
  const writers = Object.entries(columns);
  function toCells(row: Record<string, Value>): string[] {
    return writers.map(([name, write]) => (row[name] ? write(row[name]) : ''));
  }

  await tx.query(`DECLARE report CURSOR FOR ${query}`, values);
  // Excel needs the byte-order mark to show accents.
  yield stringify([Object.keys(columns)], {bom: true});
  for (;;) {
    const {rows} = await tx.query<Record<string, Value>>(
      `FETCH ${ROWS_PER_FETCH} FROM report`,
    );
    if (rows.length === 0) {
      return;
    }
    // Some spreadsheets split unquoted text at semicolons too.
    yield stringify(rows.map(toCells), {quoted_match: ';'});
  }
}

/** Streams a report as CSV, all from one moment of the database. */
export function writeReport(
  db: Database,
  report: Report,
  output: Writable,
): Promise<void> {
  return inTransaction(db, tx =>
    pipeline(toCsv(tx, report), output, {end: false}),
  );
}
