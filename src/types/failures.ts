import type {ErrorBody, ErrorCode} from '@al-corriente/contract';

/** A call that did not succeed. NETWORK means that no answer came from our server. */
export interface Failure extends Pick<ErrorBody, 'reason' | 'lockedUntil'> {
  code: ErrorCode | 'NETWORK';
}
