export const FAULTS_LISTED = 20;
const CHARACTERS_SHOWN = 40;

export interface Fault {
  line: number;
  column: string;
  cause: string;
}

export function describeFault({line, column, cause}: Fault): string {
  return `line ${line}, ${column}: ${cause}`;
}

/** Thrown by a cell reader, with the cause as its message. */
export class BadCellError extends Error {}

export function isNot(cell: string, expected: string): BadCellError {
  if (cell === '') {
    return new BadCellError('is empty');
  }
  const shown =
    cell.length > CHARACTERS_SHOWN
      ? `${cell.slice(0, CHARACTERS_SHOWN)}…`
      : cell;
  return new BadCellError(`${JSON.stringify(shown)} is not ${expected}`);
}

export class BadFileError extends Error {
  constructor(faults: Fault[]) {
    const listed = faults
      .toSorted((a, b) => a.line - b.line)
      .slice(0, FAULTS_LISTED)
      .map(describeFault);
    super([...listed, 'Nothing was changed.'].join('\n'));
  }
}
