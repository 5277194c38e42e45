import {finished} from 'node:stream/promises';
import {parse, type CsvError} from 'csv-parse';
import {dialect} from './dialect';
import type {Fault} from './faults';
import type {Header} from './header';

const ROW_MAX_KB = 64;
const LINE_BREAKS = /\r\n|\r|\n/g;
const UNCLOSED_QUOTE = 'a quote opens this cell and none closes it';

export interface CsvRecord {
  /** The file's line on which the record starts. */
  line: number;
  cells: string[];
}

function lineBreaksIn(cell: string): number {
  return cell.match(LINE_BREAKS)?.length ?? 0;
}

/** The parser leaves the opening quote on a cell that ran on until some later row's quote. */
function swallowedRows(cell: string): boolean {
  return cell.startsWith('"') && lineBreaksIn(cell) > 0;
}

function quotingFault(
  broken: string[] | CsvError,
  line: number,
  {names}: Header,
): Fault {
  const [index, isTooLong] = Array.isArray(broken)
    ? [broken.findIndex(swallowedRows), false]
    : [Number(broken.index), broken.code === 'CSV_MAX_RECORD_SIZE'];
  return {
    line,
    column: names[index] || `column ${index + 1}`,
    cause: isTooLong
      ? `${UNCLOSED_QUOTE}, or the row is longer than ${ROW_MAX_KB} KB`
      : UNCLOSED_QUOTE,
  };
}

async function* parseInChunks(
  text: AsyncIterable<string>,
  delimiter: string,
): AsyncGenerator<(string[] | CsvError)[]> {
  const parser = parse({
    ...dialect,
    delimiter,
    max_record_size: ROW_MAX_KB * 1024,
  });
  const parsed: (string[] | CsvError)[] = [];
  parser.on('data', cells => parsed.push(cells));
  // Queued behind the records before it, an error is met at its own line.
  parser.on('skip', error => parser.push(error));
  for await (const chunk of text) {
    parser.write(chunk);
    yield parsed.splice(0);
  }
  await finished(parser.end());
  yield parsed;
}

/**
 * Splits text that starts at its header into chunks of the records below it.
 * Broken quoting ends it, since nobody can tell where the next row starts.
 */
export async function* splitRecords(
  text: AsyncIterable<string>,
  header: Header,
  onFault: (fault: Fault) => void,
): AsyncGenerator<CsvRecord[]> {
  let line = header.line;
  for await (const parsed of parseInChunks(text, header.separator)) {
    const records: CsvRecord[] = [];
    for (const cells of parsed) {
      if (!Array.isArray(cells) || cells.some(swallowedRows)) {
        onFault(quotingFault(cells, line, header));
        yield records;
        return;
      }
      if (line > header.line) {
        records.push({line, cells});
      }
      line += cells.reduce((lines, cell) => lines + lineBreaksIn(cell), 1);
    }
    yield records;
  }
}
