import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyReply, FastifyRequest} from 'fastify';
import helmet from 'helmet';
import type {Api} from './api';
import {ApiError} from './ApiError';

// Built once: @fastify/helmet would build this middleware again for each request.
const setHelmetHeaders = helmet({
  // The only page is the checkout's return page, which loads nothing.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'unsafe-inline'",
      frameAncestors: "'none'",
    },
  },
  xFrameOptions: {action: 'deny'},
});

export function setSecurityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  reply.header('cache-control', 'no-store');
  setHelmetHeaders(request.raw, reply.raw, done);
}

/** A whole centre shares one address, so signed-in staff are counted by token. */
function callerOf(request: FastifyRequest): string {
  // A caller who has hung up has no address.
  return request.clerk?.tokenHash ?? normalizeIP(request.ip ?? '');
}

export async function addRateLimit(api: Api, perMinute: number): Promise<void> {
  await api.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: callerOf,
    // Only a refusal needs to describe the limit.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, {after}) =>
      new ApiError('RATE_LIMITED', `Too many requests. Try again in ${after}.`),
  });
}
