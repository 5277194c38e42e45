import {
  errorStatuses,
  type ErrorBody,
  type ErrorCode,
} from '@al-corriente/contract';

/** A refusal that the caller is meant to read. Any other error is a 500. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.status = errorStatuses[code];
    this.body = {code, message, ...details};
  }
}
