import {pipeline} from 'node:stream/promises';
import type {PoolClient} from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import type {Clock} from '../clock';
import {onlyRow} from '../database';
import {BadFileError, type Fault} from './csv/faults';
import {
  readRows,
  type FileFormat,
  type Rejects,
  type StagedRow,
} from './csv/readRows';
import type {ToolServices} from './toolServices';

/** What the operator reads at the end, by label. Sums of pesos are text. */
export type Counts = Record<string, number | string>;

export interface ImportRun {
  /** One connection for the whole import: its temporary tables and its lock live there. */
  connection: PoolClient;
  clock: Clock;
  dryRun: boolean;
  onProgress(message: string): void;
}

export interface ImportKind {
  summary: string;
  format: FileFormat;
  /** The SQL columns of the table `file_rows`, after `line`, in the order that the format reads them. */
  stagedColumns: string;
  /** Faults that show only when the rows are seen together. */
  findConflicts(run: ImportRun, rejectedRows: StagedRow[]): Promise<Fault[]>;
  /** A dry run answers with the same counts and changes nothing. */
  apply(run: ImportRun): Promise<Counts>;
}

export interface ImportOptions {
  dryRun?: boolean;
  encoding?: string;
  onProgress?: ImportRun['onProgress'];
}

const ROWS_BETWEEN_REPORTS = 500_000;
const IMPORT_LOCK = "hashtext('import')";

/** COPY's text format. The cell readers leave no tab or line break, so only backslashes need escaping. */
function toCopyText(rows: StagedRow[]): string {
  return rows
    .map(row => `${row.join('\t')}\n`)
    .join('')
    .replaceAll('\\', '\\\\');
}

async function stageRows(
  {connection, onProgress}: ImportRun,
  kind: ImportKind,
  chunks: AsyncIterable<StagedRow[]>,
): Promise<number> {
  let rowCount = 0;
  async function* copyText(): AsyncGenerator<string> {
    for await (const rows of chunks) {
      rowCount += rows.length;
      if (rowCount % ROWS_BETWEEN_REPORTS < rows.length) {
        onProgress(`Read ${rowCount} rows`);
      }
      yield toCopyText(rows);
    }
  }
  await connection.query(
    `CREATE TEMP TABLE file_rows (line integer, ${kind.stagedColumns})`,
  );
  await pipeline(
    copyText,
    connection.query(copyFrom("COPY file_rows FROM STDIN (NULL '')")),
  );
  await connection.query('ANALYZE file_rows');
  return rowCount;
}

async function waitForOtherImports({
  connection,
  onProgress,
}: ImportRun): Promise<void> {
  const {locked} = onlyRow(
    await connection.query<{locked: boolean}>(
      `SELECT pg_try_advisory_lock(${IMPORT_LOCK}) AS locked`,
    ),
  );
  if (!locked) {
    onProgress('Waiting for another import to finish');
    await connection.query(`SELECT pg_advisory_lock(${IMPORT_LOCK})`);
  }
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
    const run = {connection, clock, dryRun, onProgress};
    // Room to sort a whole file, and no pauses to compile each batch's queries.
    await connection.query("SET work_mem = '64MB'; SET jit = off");

    const rejects: Rejects = {faults: [], rows: []};
    const rows = readRows(file, encoding, kind.format, rejects);
    const rowCount = await stageRows(run, kind, rows);

    await waitForOtherImports(run);
    onProgress('Checking the rows against each other');
    const conflicts = await kind.findConflicts(run, rejects.rows);
    const faults = [...rejects.faults, ...conflicts];
    if (faults.length > 0) {
      throw new BadFileError(faults);
    }
    const counts = await kind.apply(run).catch((error: Error) => {
      throw new Error(
        `The import stopped (${error.message}). Run it again to finish it.`,
      );
    });
    return {'rows read': rowCount, ...counts};
  } finally {
    // Closing the connection drops its temporary tables and settings, and frees the lock.
    connection.release(true);
  }
}
