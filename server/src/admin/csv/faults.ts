export const FAULTS_LISTED = 20;

export interface Fault {
  line: number;
  column: string;
  cause: string;
}

/** Thrown by a cell reader, with the cause as its message. */
export class BadCellError extends Error {}

export class BadFileError extends Error {
  constructor(faults: Fault[]) {
    const listed = faults
      .toSorted((a, b) => a.line - b.line)
      .slice(0, FAULTS_LISTED)
      .map(({line, column, cause}) => `line ${line}, ${column}: ${cause}`);
    super([...listed, 'Nothing was changed.'].join('\n'));
  }
}
