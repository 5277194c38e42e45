import {z} from 'zod';
import {instant} from './fields';
import {unpayableStatusSchema} from './references';

/** Every error that the API can answer, with its HTTP status. */
export const errorStatuses = {
  INVALID_REQUEST: 400,
  INVALID_CHECK_DIGIT: 400,
  INVALID_CREDENTIALS: 401,
  SIGN_IN_REQUIRED: 401,
  ROUTE_NOT_FOUND: 404,
  VEHICLE_NOT_FOUND: 404,
  REFERENCE_NOT_FOUND: 404,
  PAYMENT_NOT_FOUND: 404,
  FILE_NOT_FOUND: 404,
  TURN_NOT_FOUND: 404,
  SERIAL_MISMATCH: 409,
  PAYMENT_IN_PROGRESS: 409,
  KEY_REUSED: 409,
  ILLEGAL_TURN_MOVE: 409,
  TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  REFERENCE_NOT_PAYABLE: 422,
  PAYMENT_NOT_APPROVED: 422,
  SIGN_IN_LOCKED: 423,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  PROCESSOR_UNAVAILABLE: 503,
  DATABASE_UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
  reason: unpayableStatusSchema
    .optional()
    .describe('With REFERENCE_NOT_PAYABLE'),
  lockedUntil: instant.optional().describe('With SIGN_IN_LOCKED'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
