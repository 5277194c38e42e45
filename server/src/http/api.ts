import type {IncomingMessage, Server, ServerResponse} from 'node:http';
import type {ErrorCode} from '@al-corriente/contract';
import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifySchema {
    /** For docs/openapi.json, as `errors` is. */
    summary?: string;
    /** This route's own refusals, beyond those of bad input, access and limits. */
    errors?: ErrorCode[];
  }
}

/** Fastify, with routes typed by the contract's schemas. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
