import {parse} from 'csv-parse/sync';
import {BadFileError} from './faults';
import {plainName} from './plainName';

const SEPARATORS = [',', ';', '\t'];

export interface Header {
  line: number;
  /** Where the header's row starts in the text. */
  offset: number;
  separator: string;
  /** Empty for a column with no name. */
  names: string[];
}

function namesIn(row: string, delimiter: string): string[] {
  const [cells = []] = parse(row, {
    delimiter,
    trim: true,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  return cells.map(cell => plainName(cell) || cell);
}

function* possibleHeaders(opening: string): Generator<Header> {
  let line = 0;
  for (const row of opening.matchAll(/[^\r\n]*(\r\n|\r|\n|$)/g)) {
    line += 1;
    for (const separator of SEPARATORS) {
      const names = namesIn(row[0], separator);
      yield {line, offset: row.index, separator, names};
    }
  }
}

function refuse({line}: Header, columns: string[], cause: string): never {
  throw new BadFileError(columns.map(column => ({line, column, cause})));
}

/** The first row that names every column, whatever titles stand above it. */
export function findHeader(opening: string, columns: string[]): Header {
  let closest: Header | undefined;
  let fewestMissing = columns;
  for (const header of possibleHeaders(opening)) {
    const {names} = header;
    const missing = columns.filter(column => !names.includes(column));
    if (missing.length === 0) {
      const repeated = columns.filter(
        column => names.indexOf(column) !== names.lastIndexOf(column),
      );
      return repeated.length === 0
        ? header
        : refuse(header, repeated, 'the header names this column twice');
    }
    if (missing.length < fewestMissing.length) {
      closest = header;
      fewestMissing = missing;
    }
  }
  if (closest) {
    refuse(closest, fewestMissing, 'the header lacks this column');
  }
  throw new Error(
    `The file has no header row. It must name ${columns.join(', ')}, separated by commas, semicolons or tabs.`,
  );
}
