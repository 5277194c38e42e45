import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError} from './ApiError';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError('TOO_LARGE', error.message);
  }
  if (error.statusCode === 415) {
    return new ApiError('UNSUPPORTED_MEDIA_TYPE', error.message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('INVALID_REQUEST', error.message);
  }
  return new ApiError(
    'INTERNAL_ERROR',
    'The server could not finish the request. Try again.',
  );
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {status, body} = toApiError(error);
  if (body.code === 'INTERNAL_ERROR') {
    request.log.error({err: error}, 'request failed');
  }
  reply.code(status).send(body);
}
