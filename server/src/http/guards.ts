import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import helmet from 'helmet';
import type {Api} from './api';
import {ApiError} from './ApiError';

export function addSecurityHeaders(api: Api): void {
  // Built once: @fastify/helmet would build this middleware again for each request.
  const setHelmetHeaders = helmet();
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}

export async function addRateLimit(api: Api, perMinute: number): Promise<void> {
  await api.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    // A whole centre shares one address, so signed-in staff are counted by token.
    keyGenerator: request =>
      request.clerk?.tokenHash ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, {after}) =>
      new ApiError('RATE_LIMITED', `Too many requests. Try again in ${after}.`),
  });
}
