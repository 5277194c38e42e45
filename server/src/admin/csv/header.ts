import {parse} from 'csv-parse/sync';
import {dialect} from './dialect';
import {BadFileError} from './faults';
import {plainName} from './plainName';

const SEPARATORS = [',', ';', '\t'];
const LINES_SEARCHED = 200;

export interface Header {
  line: number;
  /** Where the header's row starts in the text. */
  offset: number;
  separator: string;
  /** Empty for a column with no name. */
  names: string[];
}

/** The names in the text's first row, which a line break inside a quoted name does not end. */
function namesIn(text: string, delimiter: string): string[] {
  const [cells = []] = parse(text, {...dialect, delimiter, to: 1});
  // A column called # has no plain name, but it is a column.
  return cells.map(cell => plainName(cell) || cell);
}

function* possibleHeaders(opening: string): Generator<Header> {
  const lines = [...opening.matchAll(/[^\r\n]*(\r\n|\r|\n|$)/g)];
  const offsets = lines.slice(0, LINES_SEARCHED).map(line => line.index);
  for (const [index, offset] of offsets.entries()) {
    for (const separator of SEPARATORS) {
      const names = namesIn(opening.slice(offset), separator);
      yield {line: index + 1, offset, separator, names};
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
