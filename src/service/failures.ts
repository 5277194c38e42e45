import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';
import type {Failure} from '../types/failures';

/** Whatever a call rejected with, as a Failure. */
export function toFailure(error: unknown): Failure {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? (error as Failure) : {code: 'NETWORK'};
}

/** A timeout, a dropped call and a Wi-Fi portal's page all count as NETWORK. */
export function failureOfReply(error: FetchBaseQueryError): Failure {
  // A proxy refuses a large body with a page of its own.
  const isTooLarge =
    error.status === 'PARSING_ERROR' && error.originalStatus === 413;
  return isTooLarge ? {code: 'TOO_LARGE'} : toFailure(error.data);
}
