import {parse} from 'csv-parse/sync';

const SEPARATORS = [',', ';', '\t'];

export interface Header {
  line: number;
  /** Where the header's row starts in the text. */
  offset: number;
  separator: string;
  names: string[];
}

function plainName(cell: string): string {
  return cell
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .trim()
    .toLowerCase();
}

function namesIn(row: string, delimiter: string): string[] {
  const [cells = []] = parse(row, {
    delimiter,
    trim: true,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  const names = cells.map(plainName);
  return names.slice(0, names.findLastIndex(Boolean) + 1);
}

/** The first row that names every column, whatever titles stand above it. */
export function findHeader(
  opening: string,
  columns: readonly string[],
): Header {
  let fewestMissing = columns;
  for (const [index, row] of [
    ...opening.matchAll(/(.*)(\r\n|\r|\n|$)/g),
  ].entries()) {
    for (const separator of SEPARATORS) {
      const names = namesIn(row[0], separator);
      const missing = columns.filter(column => !names.includes(column));
      if (missing.length === 0) {
        return requireDistinct(
          {line: index + 1, offset: row.index, separator, names},
          columns,
        );
      }
      fewestMissing =
        missing.length < fewestMissing.length ? missing : fewestMissing;
    }
  }
  throw new Error(
    `The file has no header row with these columns: ${fewestMissing.join(', ')}.`,
  );
}

function requireDistinct(header: Header, columns: readonly string[]): Header {
  const repeated = columns.find(
    column => header.names.indexOf(column) !== header.names.lastIndexOf(column),
  );
  if (repeated) {
    throw new Error(
      `line ${header.line}, ${repeated}: the header names this column twice`,
    );
  }
  return header;
}
