import {pino, type DestinationStream, type Logger} from 'pino';

export type Log = Logger;

// PostgreSQL's errors carry whole rows in `detail`, so only these fields are kept.
function describeError(error: Error & {code?: string}): object {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  };
}

export function createLog(destination: DestinationStream): Log {
  return pino({serializers: {err: describeError}}, destination);
}
