import {z} from 'zod';
import type {Services} from '../services';
import type {Api} from './api';
import {ApiError} from './ApiError';

export function addHealthRoutes(api: Api, {db}: Services): void {
  api.get(
    '/health',
    {
      config: {rateLimit: false},
      schema: {
        summary: 'Check that the database answers',
        errors: ['DATABASE_UNAVAILABLE'],
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await db.query('SELECT 1').catch(() => {
        throw new ApiError(
          'DATABASE_UNAVAILABLE',
          'The database does not answer.',
        );
      });
      return {status: 'ok' as const};
    },
  );
}
