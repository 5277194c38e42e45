import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify/sync';
import type {PoolClient} from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import type {Clock} from '../clock';
import {BadFileError, type Fault} from './csv/faults';
import {readRows, type FileFormat, type StagedRow} from './csv/readRows';
import type {ToolServices} from './toolServices';

export type Counts = Record<string, number>;

export interface ImportRun {
  /** One connection for the whole import: its temporary tables and its lock live there. */
  connection: PoolClient;
  clock: Clock;
  onProgress(message: string): void;
}

export interface ImportKind {
  summary: string;
  format: FileFormat;
  /** The SQL columns of the table `file_rows`, after `line`, in the order that the format reads them. */
  stagedColumns: string;
  /** Faults that show only when the rows are seen together. */
  findConflicts(run: ImportRun): Promise<Fault[]>;
  apply(run: ImportRun): Promise<Counts>;
}

export interface ImportOptions {
  dryRun?: boolean;
  encoding?: string;
  onProgress?: ImportRun['onProgress'];
}

const ROWS_BETWEEN_REPORTS = 500_000;

async function stageRows(
  run: ImportRun,
  kind: ImportKind,
  chunks: AsyncIterable<StagedRow[]>,
): Promise<number> {
  let rowCount = 0;
  async function* toCsv(): AsyncGenerator<string> {
    for await (const rows of chunks) {
      rowCount += rows.length;
      if (
        rowCount % ROWS_BETWEEN_REPORTS < rows.length &&
        rowCount > rows.length
      ) {
        run.onProgress(`Read ${rowCount} rows`);
      }
      yield stringify(rows);
    }
  }
  await run.connection.query(
    `CREATE TEMP TABLE file_rows (line integer, ${kind.stagedColumns})`,
  );
  await pipeline(
    toCsv,
    run.connection.query(copyFrom('COPY file_rows FROM STDIN (FORMAT csv)')),
  );
  return rowCount;
}

/** Checks the whole file in a temporary table, and only then changes anything. */
export async function runImport(
  {db, clock}: ToolServices,
  kind: ImportKind,
  file: string,
  {
    dryRun = false,
    encoding = 'utf-8',
    onProgress = () => {},
  }: ImportOptions = {},
): Promise<Counts> {
  const connection = await db.connect();
  try {
    const run = {connection, clock, onProgress};
    const rowFaults: Fault[] = [];
    const rows = readRows(file, encoding, kind.format, fault =>
      rowFaults.push(fault),
    );
    const counts = {'rows read': await stageRows(run, kind, rows)};

    const faults = [...rowFaults, ...(await kind.findConflicts(run))];
    if (faults.length > 0) {
      throw new BadFileError(faults);
    }
    if (dryRun) {
      return counts;
    }

    await connection.query("SELECT pg_advisory_lock(hashtext('import'))");
    return {...counts, ...(await kind.apply(run))};
  } finally {
    // Closing the connection drops its temporary tables and frees the lock.
    connection.release(true);
  }
}
