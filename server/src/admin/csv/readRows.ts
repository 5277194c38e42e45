import {decodeFile} from './decodeFile';
import {BadCellError, FAULTS_LISTED, type Fault} from './faults';
import {findHeader, type Header} from './header';
import {splitRecords, type CsvRecord} from './splitRecords';

type StagedValue = string | number | boolean | null;
export type StagedRow = [line: number, ...values: StagedValue[]];

/** Reads one column of the current row. A bad cell is recorded as a fault and reads as null. */
export type ReadCell = <Value>(
  column: string,
  read: (cell: string) => Value,
) => Value | null;

export interface FileFormat {
  columns: string[];
  readRow(cell: ReadCell): StagedValue[];
}

/** The faults found so far, and what could be read of the rows that have them. */
export interface Rejects {
  faults: Fault[];
  rows: StagedRow[];
}

const QUOTING_ADVICE = 'put quotes around a value such as $1,177.50';

/** A separator inside an unquoted value pushes the rest of the row to the right. */
function findOverflow(
  {line, cells}: CsvRecord,
  {names, separator}: Header,
): Fault | undefined {
  const last = names.findLastIndex(Boolean);
  if (cells.findLastIndex(Boolean) > last) {
    const cause = `there are filled cells beyond the header; ${QUOTING_ADVICE}`;
    return {line, column: names[last] ?? '', cause};
  }
  // With an empty last column, the only sign left is an amount that goes on in the next cell.
  if (separator === ',' && cells.length > names.length) {
    const index = names.indexOf('importe');
    const amount = cells.slice(index, index + 2).join();
    if (/^[-$ \d]+,\d{1,3}(\.\d+)?$/.test(amount)) {
      const cause = `${amount} is split over two cells; ${QUOTING_ADVICE}`;
      return {line, column: 'importe', cause};
    }
  }
  return undefined;
}

/** Undefined for a blank row, and for a bad one, which goes to `rejects`. */
function readRow(
  record: CsvRecord,
  header: Header,
  format: FileFormat,
  rejects: Rejects,
): StagedRow | undefined {
  const {line, cells} = record;
  if (cells.every(cell => cell.trim() === '')) {
    return undefined;
  }
  const faults: Fault[] = [];
  const values = format.readRow((column, read) => {
    try {
      return read(cells[header.names.indexOf(column)]?.trim() ?? '');
    } catch (error) {
      if (!(error instanceof BadCellError)) {
        throw error;
      }
      faults.push({line, column, cause: error.message});
      return null;
    }
  });
  const overflow = findOverflow(record, header);
  if (!overflow && faults.length === 0) {
    return [line, ...values];
  }
  rejects.faults.push(...(overflow ? [overflow] : faults));
  rejects.rows.push([line, ...values]);
  return undefined;
}

/** Streams a spreadsheet's CSV as chunks of clean rows, and gives up once enough faults are known. */
export async function* readRows(
  file: string,
  encoding: string,
  format: FileFormat,
  rejects: Rejects,
): AsyncGenerator<StagedRow[]> {
  const text = decodeFile(file, encoding);
  async function* startingWith(start: string): AsyncGenerator<string> {
    yield start;
    yield* text;
  }
  try {
    const opening = (await text.next()).value ?? '';
    const header = findHeader(opening, format.columns);
    const chunks = splitRecords(
      startingWith(opening.slice(header.offset)),
      header,
      fault => rejects.faults.push(fault),
    );
    for await (const records of chunks) {
      yield records
        .map(record => readRow(record, header, format, rejects))
        .filter(row => row !== undefined);
      if (rejects.faults.length >= FAULTS_LISTED) {
        return;
      }
    }
  } finally {
    // Closes the file when reading stops early.
    await text.return(undefined);
  }
}
