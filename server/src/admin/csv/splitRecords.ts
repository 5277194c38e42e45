import {pipeline} from 'node:stream';
import {parse, type CsvError} from 'csv-parse';
import type {Fault} from './faults';
import type {Header} from './header';

const RECORDS_PER_CHUNK = 1000;
const ROW_MAX_KB = 64;
const LINE_BREAKS = /\r\n|\r|\n/g;
const UNCLOSED_QUOTE = 'a quote opens here and does not close';

export interface CsvRecord {
  /** The file's line on which the record starts. */
  line: number;
  cells: string[];
}

function causeOf({code}: CsvError): string {
  switch (code) {
    case 'CSV_QUOTE_NOT_CLOSED':
      return UNCLOSED_QUOTE;
    case 'CSV_MAX_RECORD_SIZE':
      return `${UNCLOSED_QUOTE}, or the row is longer than ${ROW_MAX_KB} KB`;
    default:
      return `${UNCLOSED_QUOTE} at the end of the cell`;
  }
}

function lineBreaksIn(cell: string): number {
  return cell.match(LINE_BREAKS)?.length ?? 0;
}

/** The parser leaves the opening quote on a cell that ran on until some later row's quote. */
function swallowedRows(cell: string): boolean {
  return cell.startsWith('"') && lineBreaksIn(cell) > 0;
}

/**
 * Splits text that starts at its header into chunks of records.
 * Broken quoting ends it, since nobody can tell where the next row starts.
 */
export async function* splitRecords(
  text: AsyncIterable<string>,
  header: Header,
  onFault: (fault: Fault) => void,
): AsyncGenerator<CsvRecord[]> {
  const parser = parse({
    delimiter: header.separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: ROW_MAX_KB * 1024,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
    trim: true,
    from: 2,
  });
  // Queued behind the records before it, an error is met at its own line.
  parser.on('skip', error => parser.push(error));
  // A failure to read the text reaches the loop below through the parser.
  const parsed: AsyncIterable<string[] | CsvError> = pipeline(
    text,
    parser,
    () => {},
  );

  let records: CsvRecord[] = [];
  let line = header.line + 1;
  function report(index: number, cause: string): void {
    const column = header.names[index] || `column ${index + 1}`;
    onFault({line, column, cause});
  }

  for await (const cells of parsed) {
    if (!Array.isArray(cells)) {
      report(Number(cells.index), causeOf(cells));
      break;
    }
    if (cells.some(swallowedRows)) {
      report(cells.findIndex(swallowedRows), UNCLOSED_QUOTE);
      break;
    }
    records.push({line, cells});
    line += cells.reduce((lines, cell) => lines + lineBreaksIn(cell), 1);
    if (records.length === RECORDS_PER_CHUNK) {
      yield records;
      records = [];
    }
  }
  yield records;
}
