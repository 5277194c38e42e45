import type {FastifyRequest} from 'fastify';
import type {Api} from '../http/api';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';
import {redeemToken, type Clerk} from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    clerk: Clerk | null;
  }
}

/** Runs on public routes too, where a clerk's token decides how the rate limit counts. */
export function addClerkRecognition(api: Api, {db, clock}: Services): void {
  api.decorateRequest('clerk', null);
  api.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) {
      request.clerk = await redeemToken(db, token, clock.now());
    }
  });
}

export function clerkOf(request: Pick<FastifyRequest, 'clerk'>): Clerk {
  if (!request.clerk) {
    throw new ApiError('SIGN_IN_REQUIRED', 'Sign in as staff first.');
  }
  return request.clerk;
}

/** Route options that turn a stranger away before the body is read. */
export const staffOnly = {
  async preParsing(request: Pick<FastifyRequest, 'clerk'>): Promise<void> {
    clerkOf(request);
  },
};
