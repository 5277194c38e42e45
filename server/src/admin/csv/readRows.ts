import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {parse} from 'csv-parse';
import {BadCellError, FAULTS_LISTED, type Fault} from './faults';
import {findHeader, type Header} from './header';

const CHUNK_BYTES = 64 * 1024;
const ROWS_PER_CHUNK = 1000;
const ROW_MAX_BYTES = 64 * 1024;

type StagedValue = string | number | boolean | null;
export type StagedRow = [line: number, ...values: StagedValue[]];

/** Reads one column of the current row with a reader from cells.ts. */
export type ReadCell = <Value>(
  column: string,
  read: (cell: string) => Value,
) => Value;

export interface FileFormat {
  columns: readonly string[];
  readRow(cell: ReadCell): StagedValue[];
}

async function* decode(
  file: string,
  encoding: string,
): AsyncGenerator<string, undefined> {
  const decoder = new TextDecoder(encoding, {fatal: true});
  try {
    for await (const bytes of createReadStream(file, {
      highWaterMark: CHUNK_BYTES,
    })) {
      yield decoder.decode(bytes, {stream: true});
    }
    yield decoder.decode();
  } catch (error) {
    if (
      (error as NodeJS.ErrnoException).code ===
      'ERR_ENCODING_INVALID_ENCODED_DATA'
    ) {
      throw new Error(
        `The file is not ${encoding}. If Excel saved it, add --encoding windows-1252.`,
      );
    }
    throw error;
  }
}

function readRow(
  cells: string[],
  line: number,
  {names}: Header,
  format: FileFormat,
): StagedRow | Fault {
  if (cells.length > names.length && cells.slice(names.length).some(Boolean)) {
    const cause =
      'there are filled cells beyond the header; put quotes around a value such as $1,177.50';
    return {line, column: names.at(-1) ?? '', cause};
  }
  let column = '';
  try {
    const values = format.readRow((name, read) => {
      column = name;
      return read(cells[names.indexOf(name)]?.trim() ?? '');
    });
    return [line, ...values];
  } catch (error) {
    if (error instanceof BadCellError) {
      return {line, column, cause: error.message};
    }
    throw error;
  }
}

/** Streams a spreadsheet's CSV as chunks of clean rows, and gives up once enough faults are known. */
export async function* readRows(
  file: string,
  encoding: string,
  format: FileFormat,
  onFault: (fault: Fault) => void,
): AsyncGenerator<StagedRow[]> {
  const text = decode(file, encoding);
  const opening = (await text.next()).value ?? '';
  const header = findHeader(opening, format.columns);

  async function* fromHeaderOn(): AsyncGenerator<string> {
    yield opening.slice(header.offset);
    yield* text;
  }
  const parser = parse({
    delimiter: header.separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: ROW_MAX_BYTES,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    from: 2,
  });
  // A failure reaches the loop below through the parser.
  const records: AsyncIterable<string[]> = pipeline(
    fromHeaderOn,
    parser,
    () => {},
  );

  let rows: StagedRow[] = [];
  let faultCount = 0;
  let line = header.line + 1;
  for await (const cells of records) {
    if (cells.some(Boolean)) {
      const row = readRow(cells, line, header, format);
      if (Array.isArray(row)) {
        rows.push(row);
      } else {
        onFault(row);
        faultCount += 1;
      }
    }
    if (faultCount === FAULTS_LISTED) {
      return;
    }
    if (rows.length === ROWS_PER_CHUNK) {
      yield rows;
      rows = [];
    }
    line += cells.join('').split('\n').length;
  }
  yield rows;
}
